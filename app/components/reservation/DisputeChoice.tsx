import type { ReactNode } from "react";
import type { Reservation, Venue } from "@domain/schemas/records";
import { settle, type Subject } from "@/actions/draft-merge";
import { fieldsOf, type DraftChange, type ReservationDraft } from "@/actions/reservation-draft";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Tappable } from "@/components/common/Tappable";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useTranslator } from "@/hooks/use-translator";
import { labelsText, valuesText } from "@/i18n/draft-text";

interface DisputeChoiceProps {
  venue: Venue;
  subject: Subject;
  draft: ReservationDraft;
  stored: Reservation;
  onAnswer: (change: DraftChange) => void;
}

/** Both additions, where each only added to the note as it was. */
function joinedNotes(before: string, theirs: string, mine: string): string {
  const isAddedTo = theirs.startsWith(before) && mine.startsWith(before);
  return [theirs, isAddedTo ? mine.slice(before.length) : mine]
    .map((part) => part.trim())
    .join("\n");
}

/** Shows both values of what the host and a colleague have both changed, and asks. */
export function DisputeChoice({
  venue,
  subject,
  draft,
  stored,
  onAnswer,
}: DisputeChoiceProps): ReactNode {
  const t = useTranslator();
  useDoubleTapGuard(subject);
  const theirs = fieldsOf(stored);
  const keepMine = settle(draft, stored, subject, []);
  const choices = [
    { whose: "theirs", values: theirs, change: settle(draft, stored, subject, subject) },
    { whose: "mine", values: draft, change: keepMine },
  ] as const;
  const note = joinedNotes(draft.base.note, theirs.note, draft.note);
  return (
    <>
      <AppText>{t("disputeDetail", { label: labelsText(t, subject) })}</AppText>
      {choices.map(({ whose, values, change }) => (
        <Tappable
          key={whose}
          testID={`keep-${whose}`}
          onPress={() => onAnswer(change)}
          className="items-start gap-0.5 rounded-field border border-divider bg-well p-3"
        >
          <AppText size="label" weight="strong" ink="accent">
            {t(`keep_${whose}`)}
          </AppText>
          <AppText className="max-w-full web:text-left">
            {valuesText(t, venue, subject, values)}
          </AppText>
        </Tappable>
      ))}
      {subject.includes("note") && theirs.note !== "" && draft.note !== "" && (
        <AppButton
          weight="filled"
          label={t("keep_both")}
          onPress={() => onAnswer({ ...keepMine, note })}
        />
      )}
    </>
  );
}
