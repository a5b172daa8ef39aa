import { useRef, useState, type ReactNode, type Ref } from "react";
import type { TextInput } from "react-native";
import { isWithin, TABLES_PER_TYPE } from "@domain/limits";
import { CAPACITY_FIELD } from "@domain/occupancy";
import { countOf } from "@domain/text";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { FailureNote } from "@/components/common/FailureNote";
import { Panel } from "@/components/common/Panel";
import { SavedMark } from "@/components/common/SavedMark";
import { Stepper } from "@/components/common/Stepper";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { saveVenue, useSession } from "@/stores/session";

// Long enough that the team doesn't see the 1 of a 12 being typed.
const TYPING_PAUSE_MS = 500;

type Unsaved = Partial<Record<TableType, string>>;

const isValid = (typed = ""): boolean => isWithin(countOf(typed), TABLES_PER_TYPE);

export function CapacitySettings({ firstField }: { firstField: Ref<TextInput> }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const venue = useSession((session) => session.venue);
  const [unsaved, setUnsaved] = useState<Unsaved>({});
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { run, isBusy, hasSucceeded, failure } = useAttempt();

  async function save(typed: Unsaved): Promise<void> {
    const types = TABLE_TYPES.filter((type) => isValid(typed[type]));
    if (types.length === 0) return;
    await saveVenue(
      Object.fromEntries(types.map((type) => [CAPACITY_FIELD[type], countOf(typed[type] ?? "")]))
    );
    const isStillUnsaved = ([type, text]: [string, string]): boolean =>
      !isValid(text) || text !== typed[type as TableType];
    setUnsaved((latest) => Object.fromEntries(Object.entries(latest).filter(isStillUnsaved)));
  }

  function change(type: TableType, text: string): void {
    const typed = { ...unsaved, [type]: text };
    setUnsaved(typed);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => run(() => save(typed)), TYPING_PAUSE_MS);
  }

  return (
    <Panel
      title={t("capacities")}
      aside={
        <SavedMark
          isBusy={isBusy}
          hasSucceeded={hasSucceeded && Object.keys(unsaved).length === 0}
        />
      }
    >
      {TABLE_TYPES.map((type, index) => {
        const value = unsaved[type] ?? String(venue?.[CAPACITY_FIELD[type]]);
        return (
          <Stepper
            key={type}
            attach={index === 0 ? firstField : undefined}
            label={t(`table_${type}`)}
            bounds={TABLES_PER_TYPE}
            value={value}
            onChange={(text) => change(type, text)}
            problem={isValid(value) ? undefined : t("problem_range", TABLES_PER_TYPE)}
            disabled={offline}
          />
        );
      })}
      <FailureNote failure={failure} onRetry={() => run(() => save(unsaved))} />
    </Panel>
  );
}
