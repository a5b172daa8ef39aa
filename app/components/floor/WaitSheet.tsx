import { useState, type ReactNode } from "react";
import { FormProvider, useFormState, useWatch } from "react-hook-form";
import { changedFields } from "@domain/changed-fields";
import { PARTY_SIZE } from "@domain/limits";
import { check } from "@domain/schemas/check";
import type { WaitingParty } from "@domain/schemas/records";
import { waitingFields, type WaitingFields } from "@domain/schemas/requests";
import { waitsOf } from "@domain/tables/waits";
import { countOf, tidyLine } from "@domain/text";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { addWaiting, editWaiting } from "@/actions/waiting";
import { AppButton } from "@/components/common/AppButton";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { Confirmation } from "@/components/common/Confirmation";
import { FormTextField } from "@/components/common/FormTextField";
import { Segments } from "@/components/common/Segments";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/common/Stepper";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useWaiting } from "@/hooks/use-day";
import { useField } from "@/hooks/use-field";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { waitText } from "@/i18n/floor-text";
import { StayPrompt, type StayPromptProps } from "./StayPrompt";

interface WaitSheetProps {
  tableType: TableType;
  /** The party to edit. Without it, a new one joins the end of the queue. */
  party?: WaitingParty;
  onClose: () => void;
}

interface Typed extends Record<"guestName" | "partySize" | "phone", string> {
  tableType: TableType;
}

function ExpectedTime({ id, ...prompt }: StayPromptProps & { id?: string }): ReactNode {
  const t = useTranslator();
  const tables = useNightTables(useRunningNight());
  const queue = useWaiting();
  const tableType: TableType = useWatch({ name: "tableType" });
  if (!tables || !queue) return null;
  const place = queue.findIndex((party) => party.id === id);
  const ahead = place === -1 ? queue : queue.slice(0, place);
  const wait = waitsOf(tables, [...ahead, { tableType }])[ahead.length]!;
  const { usualStay } = tables.byType[tableType];
  if (usualStay === null && !wait.ready) return <StayPrompt {...prompt} />;
  const tone = wait.ready ? "good" : wait.expected ? "accent" : "over";
  return <Callout tone={tone} icon="hourglass-outline" text={waitText(t, wait, usualStay)} />;
}

function WaitFields(): ReactNode {
  const t = useTranslator();
  const type = useField<TableType>("tableType");
  const size = useField("partySize");
  return (
    <>
      <Segments
        label={t("tableType")}
        options={TABLE_TYPES}
        value={type.value}
        onChange={type.onChange}
        nameOf={(option) => t(`type_${option}`)}
      />
      <FormTextField
        name="guestName"
        next="phone"
        label={t("guestName")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        name="phone"
        label={t("optional", { label: t("phone") })}
        inputMode="tel"
        autoComplete="off"
      />
      <Stepper label={t("partySize")} bounds={PARTY_SIZE} {...size} />
    </>
  );
}

/** Shows the time to tell the party before it is saved. */
export function WaitSheet({ tableType, party, onClose }: WaitSheetProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [opened] = useState(party);
  const [isDiscarding, setDiscarding] = useState(false);
  const { form, submit } = useCheckedForm<Typed, WaitingFields>({
    initial: {
      tableType,
      guestName: party?.guestName ?? "",
      partySize: String(party?.partySize ?? 2),
      phone: party?.phone ?? "",
    },
    read: (typed) =>
      check(waitingFields, {
        ...typed,
        partySize: countOf(typed.partySize),
        phone: tidyLine(typed.phone) || null,
      }),
    async send(fields) {
      onClose();
      if (opened) editWaiting(opened.id, changedFields(fields, [opened]));
      else addWaiting(fields);
    },
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const hasText = dirtyFields.guestName || dirtyFields.phone;

  if (isDiscarding) {
    return (
      <Sheet title={t("discardQuestion")} onClose={() => setDiscarding(false)}>
        <Confirmation
          detail={t("discardDetail")}
          label={t("discard")}
          onPress={onClose}
          onCancel={() => setDiscarding(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("waitlist")} onClose={hasText ? () => setDiscarding(true) : onClose}>
      <FormProvider {...form}>
        <ExpectedTime id={party?.id} mayLeave={!hasText} onLeave={onClose} />
        <WaitFields />
        <ButtonGroup>
          <AppButton
            testID="wait-save"
            weight="filled"
            label={t(party ? "save" : "waitAdd")}
            disabled={offline}
            onPress={submit}
          />
        </ButtonGroup>
      </FormProvider>
    </Sheet>
  );
}
