import { StackActions, useNavigation, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { PARTY_SIZE } from "@domain/limits";
import type { Reservation } from "@domain/schemas/records";
import type { ReservationFields } from "@domain/schemas/requests";
import { AppButton } from "@/components/common/AppButton";
import { FailureNote } from "@/components/common/FailureNote";
import { FormTextField } from "@/components/common/FormTextField";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { Stepper } from "@/components/common/Stepper";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useReservation } from "@/hooks/use-day";
import { useField } from "@/hooks/use-field";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { randomId } from "@/services/random-id";
import { saveEdit, saveNew } from "@/actions/reservations";
import { blankDraft, draftOf, readDraft, type ReservationDraft } from "@/actions/reservation-draft";
import { showToast } from "@/stores/toast";
import { DeleteReservation } from "./DeleteReservation";
import { LeaveGuard } from "./LeaveGuard";
import { PhoneField } from "./PhoneField";
import { TableTypeField } from "./TableTypeField";
import { WhenFields } from "./WhenFields";

interface ReservationFormProps {
  /** The reservation as it was when the edit began. A new one has none. */
  original?: Reservation;
  /** The day that the user came from. */
  date?: string;
}

function PartySizeField(): ReactNode {
  const t = useTranslator();
  return <Stepper label={t("partySize")} bounds={PARTY_SIZE} {...useField("partySize")} />;
}

export function ReservationForm({ original, date }: ReservationFormProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const offline = useOffline();
  const [id] = useState(() => original?.id ?? randomId());
  const stored = useReservation(id);
  const earlier = useRef<ReservationFields[]>(original ? [original] : []);
  const [exit, setExit] = useState<NavigationAction | null>(null);

  async function send(wanted: ReservationFields): Promise<void> {
    earlier.current.push(wanted);
    await (original ? saveEdit : saveNew)(id, wanted, earlier.current);
    if (!original && wanted.date !== date)
      showToast({ text: t("savedFor", { day: dateText(t, wanted.date, "full") }) });
    setExit(StackActions.pop());
  }

  const { form, submit, isBusy, failure } = useCheckedForm<ReservationDraft, ReservationFields>({
    initial: original ? draftOf(original) : blankDraft(date),
    read: (draft) => readDraft(draft, original ?? stored),
    send,
  });

  return (
    <FormProvider {...form}>
      <ScrollingPage
        title={t(original ? "edit" : "newReservation")}
        onBack={navigation.goBack}
        actions={
          <AppButton
            weight="filled"
            label={t("save")}
            disabled={offline}
            isBusy={isBusy}
            onPress={submit}
          />
        }
        pinned={<FailureNote failure={failure} />}
      >
        <Panel>
          <WhenFields stored={original} />
          <TableTypeField stored={stored} />
        </Panel>
        <Panel>
          <FormTextField
            name="guestName"
            next="phone"
            label={t("guestName")}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
          />
          <PhoneField />
          <PartySizeField />
          <FormTextField
            name="note"
            label={t("optional", { label: t("note") })}
            multiline
            textAlignVertical="top"
          />
        </Panel>
        {original && (
          <DeleteReservation
            reservation={original}
            onDeleted={() => setExit(StackActions.popToTop())}
          />
        )}
      </ScrollingPage>
      <LeaveGuard exit={exit} />
    </FormProvider>
  );
}
