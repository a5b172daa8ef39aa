import type { ReactNode } from "react";
import type { Reservation, Venue } from "@domain/schemas/records";
import { meaningOf } from "@domain/statuses";
import { disputesOf, followedBy, type Subject } from "@/actions/draft-merge";
import { fieldsOf } from "@/actions/reservation-draft";
import { failureCodeOf } from "@/utils/request-failure";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { FailureNote } from "@/components/common/FailureNote";
import { useIsDeleted } from "@/hooks/use-day";
import { useDraftChange, useWholeDraft } from "@/hooks/use-draft";
import { useTranslator } from "@/hooks/use-translator";
import { labelsText, valuesText } from "@/i18n/draft-text";
import { randomId } from "@/services/random-id";

/** These notes stay in view over the keyboard, so they have little room. */
const LONGEST_VALUE = 80;
const shortened = (text: string): string =>
  text.length > LONGEST_VALUE ? `…${Array.from(text).slice(-LONGEST_VALUE).join("")}` : text;

interface FormNotesProps {
  venue: Venue;
  stored?: Reservation;
  /** The form opened for a new reservation. */
  wasNew: boolean;
  isBusy: boolean;
  failure: unknown;
}

/** What has happened to the reservation since its form opened. */
export function FormNotes(props: FormNotesProps): ReactNode {
  const { venue, stored, wasNew, isBusy, failure } = props;
  const t = useTranslator();
  const draft = useWholeDraft();
  const change = useDraftChange();
  const isDeleted = useIsDeleted(draft.id);
  if (isDeleted && draft.isEdit) {
    const asNew = (): void => change(() => ({ id: randomId(), isEdit: false, tries: [] }));
    return (
      <Callout tone="alert" icon="trash-outline" text={t("wasDeleted")}>
        <AppButton label={t("keepAsNew")} onPress={asNew} />
      </Callout>
    );
  }
  const disputes = stored && draft.isEdit ? disputesOf(draft, stored) : [];
  const followed = followedBy(draft);
  const storedText = (subjects: Subject[]): string =>
    subjects
      .map((subject) => {
        const values = valuesText(t, venue, subject, fieldsOf(stored!));
        return `${labelsText(t, subject)}: ${shortened(values)}`;
      })
      .join("; ");
  const hasNoAnswer = failureCodeOf(failure) === "unsure";
  const isCreated = wasNew && draft.isEdit;
  return (
    <Box className="gap-1">
      {!(isCreated && hasNoAnswer) && <FailureNote failure={failure} />}
      {!failure && !isBusy && draft.isUnsure && (
        <Callout tone="over" icon="help-circle-outline" text={t("draftUnsure")} />
      )}
      {isCreated && <Callout tone="good" icon="checkmark" text={t("savedAsSent")} />}
      {stored && meaningOf(stored).isCalledOff && (
        <Callout tone="over" icon="warning" text={t("wasCancelled")} />
      )}
      {stored && followed.length > 0 && (
        <Callout
          tone="accent"
          icon="information-circle-outline"
          text={t("changeFollowed", { change: storedText(followed) })}
        />
      )}
      {disputes.length > 0 && (
        <Callout
          tone="over"
          icon="warning"
          text={t("changeDisputed", { change: storedText(disputes) })}
        />
      )}
    </Box>
  );
}
