import { useState, type ReactNode } from "react";
import { TABLE_NAME_LENGTH } from "@domain/limits";
import { CAPACITY_FIELD } from "@domain/occupancy";
import type { Venue } from "@domain/schemas/records";
import { tableNameOf } from "@domain/tables/names";
import { textProblem, tidyLine } from "@domain/text";
import type { TableType } from "@domain/vocabulary";
import { saveVenue } from "@/actions/settings";
import { AppButton } from "@/components/common/AppButton";
import { FailureNote } from "@/components/common/FailureNote";
import { Labelled } from "@/components/common/Labelled";
import { Panel } from "@/components/common/Panel";
import { SavedMark } from "@/components/common/SavedMark";
import { TextField } from "@/components/common/TextField";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { useTypedSettings, type TypedSettings } from "@/hooks/use-typed-settings";
import { useSession } from "@/stores/session";

const FIELDS_AT_A_TIME = 30;

const problemOf = (typed: string): ReturnType<typeof textProblem> =>
  textProblem(tidyLine(typed), TABLE_NAME_LENGTH);

// Laid over the names as they are when it is sent, which keeps what a colleague has just named.
function saveNames(type: TableType, typed: TypedSettings): Promise<void> {
  const stored = useSession.getState().venue?.tableNames[type] ?? [];
  const length = Math.max(stored.length, ...Object.keys(typed).map(Number));
  const names = Array.from({ length }, (_, index) => typed[index + 1] ?? stored[index] ?? "");
  return saveVenue({ tableNames: { [type]: names } });
}

export function TableNames({ type, venue }: { type: TableType; venue: Venue }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [shown, setShown] = useState(FIELDS_AT_A_TIME);
  // A stored name is trimmed, and would take back the space that was just typed.
  const [editing, setEditing] = useState<TypedSettings>({});
  const { unsaved, change, retry, failure, ...saving } = useTypedSettings(
    (typed) => problemOf(typed) === null,
    (typed) => saveNames(type, typed)
  );
  const capacity = venue[CAPACITY_FIELD[type]];
  if (capacity === 0) return null;
  const numbers = Array.from({ length: Math.min(shown, capacity) }, (_, index) => index + 1);
  return (
    <Panel title={t(`table_${type}`)} aside={<SavedMark {...saving} />}>
      <FailureNote failure={failure} onRetry={retry} />
      {numbers.map((number) => {
        const label = t("tableNumbered", { number });
        const value = editing[number] ?? unsaved[number] ?? tableNameOf(venue, type, number) ?? "";
        const fault = problemOf(value);
        const problem =
          fault === "too_long"
            ? t("problem_too_long", TABLE_NAME_LENGTH)
            : fault && t("problem_invalid_characters");
        return (
          <Labelled inline key={number} label={label} problem={problem ?? undefined}>
            <TextField
              testID={`name-${type}-${number}`}
              label={`${t(`type_${type}`)}, ${label}`}
              problem={problem ?? undefined}
              value={value}
              readOnly={offline}
              autoComplete="off"
              onChangeText={(text) => {
                setEditing({ [number]: text });
                change(String(number), text);
              }}
              onBlur={() => setEditing({})}
              className="min-w-0 shrink grow-[3] basis-[8rem]"
            />
          </Labelled>
        );
      })}
      {shown < capacity && (
        <AppButton label={t("tablesShowMore")} onPress={() => setShown(shown + FIELDS_AT_A_TIME)} />
      )}
    </Panel>
  );
}
