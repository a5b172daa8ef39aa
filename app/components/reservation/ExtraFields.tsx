import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { Keyboard } from "react-native";
import { SERIES_WEEKS } from "@domain/limits";
import { CAPACITY_FIELD } from "@domain/occupancy";
import type { Venue } from "@domain/schemas/records";
import { FormTextField } from "@/components/common/FormTextField";
import { LinkLine } from "@/components/common/LinkLine";
import { Panel } from "@/components/common/Panel";
import { Stepper } from "@/components/common/Stepper";
import { Toggle } from "@/components/common/Toggle";
import { TableSheet } from "@/components/tables/TableSheet";
import { USUAL_WEEKS, type DraftChange } from "@/actions/reservation-draft";
import { useDraftChange, useDraftValues } from "@/hooks/use-draft";
import { useDraftParty } from "@/hooks/use-draft-night";
import { useField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";
import { stayAndEndText, valueText } from "@/i18n/draft-text";
import { useClock } from "@/stores/clock";
import { StaySheet } from "./StaySheet";

function StayAndTables({ venue }: { venue: Venue }): ReactNode {
  const t = useTranslator();
  const party = useDraftParty();
  const change = useDraftChange();
  const offsets = useClock((clock) => clock.offsets);
  const { disabled } = useFormState({ name: "minutes" });
  const [sheet, setSheet] = useState<"stay" | "tables" | null>(null);
  if (!party) return null;
  const hasTables = venue[CAPACITY_FIELD[party.tableType]] > 0 || party.tableNumbers.length > 0;

  function open(wanted: typeof sheet): void {
    Keyboard.dismiss();
    setSheet(wanted);
  }
  function choose(chosen: DraftChange): void {
    setSheet(null);
    change(() => chosen);
  }
  return (
    <>
      <LinkLine
        icon="hourglass-outline"
        title={t("stay")}
        detail={stayAndEndText(t, venue, party, offsets)}
        disabled={disabled}
        onPress={() => open("stay")}
      />
      {hasTables && (
        <LinkLine
          icon="location-outline"
          title={t("tableNumbers")}
          detail={valueText(t, venue, "tableNumbers", party)}
          disabled={disabled}
          onPress={() => open("tables")}
        />
      )}
      {sheet === "stay" && (
        <StaySheet
          venue={venue}
          party={party}
          onChoose={(minutes) => choose({ minutes })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "tables" && (
        <TableSheet
          party={party}
          onChoose={(tableNumbers) => choose({ tableNumbers })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

function RepeatField(): ReactNode {
  const t = useTranslator();
  const { value, ...weeks } = useField<string | null>("weeks");
  return (
    <>
      <Toggle
        label={t("repeatWeekly")}
        isOn={value !== null}
        disabled={weeks.disabled}
        onChange={(isOn) => weeks.onChange(isOn ? USUAL_WEEKS : null)}
      />
      {value !== null && (
        <Stepper label={t("weeks")} bounds={SERIES_WEEKS} value={value} {...weeks} />
      )}
    </>
  );
}

/** What most reservations do without. */
export function ExtraFields({ venue }: { venue: Venue }): ReactNode {
  const t = useTranslator();
  const { isEdit } = useDraftValues("isEdit");
  return (
    <Panel>
      <FormTextField
        name="note"
        label={t("optional", { label: t("note") })}
        multiline
        textAlignVertical="top"
      />
      <StayAndTables venue={venue} />
      {!isEdit && <RepeatField />}
    </Panel>
  );
}
