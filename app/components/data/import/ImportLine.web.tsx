import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { covers } from "@domain/days";
import type { Import } from "@domain/schemas/data";
import { undoImport } from "@/actions/data-files.web";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Confirmation } from "@/components/common/Confirmation";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { Moment } from "@/components/common/Moment";
import { Sheet } from "@/components/common/Sheet";
import { useAttempt } from "@/hooks/use-attempt";
import { isUnderWay } from "@/hooks/use-import.web";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { counted, numberText, rangeText } from "@/i18n/data-text";
import type { Translator } from "@/i18n/translator";
import { useClock } from "@/stores/clock";
import { Remark } from "../Remark";

function stateText(t: Translator, { state, added, total }: Import): string {
  if (state === "done") return t("importState_done", counted(added));
  if (state !== "adding") return t(`importState_${state}`);
  return total === 0
    ? t("importReading")
    : t("importState_adding", { added: numberText(added), total: numberText(total) });
}

function StateTile({ record }: { record: Import }): ReactNode {
  if (isUnderWay(record)) return <IconTile name="hourglass-outline" />;
  if (record.state === "done") return <IconTile name="checkmark" tone="good" />;
  if (record.state === "failed") return <IconTile name="alert-circle" tone="alert" />;
  return <IconTile name="arrow-undo-outline" tone="quiet" />;
}

function UndoSheet({ record, onClose }: { record: Import; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const { run, isBusy, failure } = useAttempt();
  return (
    <Sheet title={t("importUndoTitle")} onClose={onClose} isLocked={isBusy}>
      <Confirmation
        label={t("importUndo")}
        detail={t("importUndoDetail", counted(record.added))}
        isBusy={isBusy}
        failure={failure}
        onCancel={onClose}
        onPress={() => run(() => undoImport(record.id).then(onClose))}
      />
    </Sheet>
  );
}

export function ImportLine({ record }: { record: Import }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const offline = useOffline();
  const today = useClock((clock) => clock.today);
  const [isAsking, setAsking] = useState(false);
  const { state, from, to, added, total, kept } = record;
  const range = from && to ? { from, to } : null;

  function show(): void {
    const date = range && !covers(range, today) ? range.from : today;
    navigation.navigate("Tabs", { screen: "Dashboard", params: { date } }, { pop: true });
  }

  return (
    <Box testID="import-line" className="gap-2">
      <Box className="flex-row items-start gap-2.5">
        <StateTile record={record} />
        <Box aria-live="polite" className="flex-1">
          <AppText weight="strong">{stateText(t, record)}</AppText>
          {kept > 0 && <AppText size="label">{t("importKept", counted(kept))}</AppText>}
          {range && <Remark>{rangeText(t, range)}</Remark>}
        </Box>
        <Moment instant={Date.parse(record.createdAt)} />
      </Box>
      {state === "adding" && (
        <Box aria-hidden className="h-2 overflow-hidden rounded-full bg-track">
          <Box className="h-2 bg-accent" style={{ width: `${(100 * added) / (total || 1)}%` }} />
        </Box>
      )}
      {state === "done" && range && (
        <ButtonGroup>
          <AppButton
            icon="arrow-undo-outline"
            label={t("importUndo")}
            disabled={offline}
            onPress={() => setAsking(true)}
          />
          <AppButton label={t("importShowDay")} onPress={show} />
        </ButtonGroup>
      )}
      {isAsking && <UndoSheet record={record} onClose={() => setAsking(false)} />}
    </Box>
  );
}
