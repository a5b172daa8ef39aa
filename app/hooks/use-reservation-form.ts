import { useEffect, useEffectEvent, useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import type { Reservation } from "@domain/schemas/records";
import type { ReservationFields } from "@domain/schemas/requests";
import { asEditOf, disputesOf, follow, isSavedAs, tryOf } from "@/actions/draft-merge";
import { nightChoices } from "@/actions/draft-nights";
import { announceSaved, sendDraft, storedFor } from "@/actions/draft-sending";
import { readDraft, type ReservationDraft } from "@/actions/reservation-draft";
import { failureCodeOf, UnsureWrite } from "@/utils/request-failure";
import { randomId } from "@/services/random-id";
import { useReservations } from "@/stores/reservations";
import { reportFault } from "@/utils/faults";
import { useLockingForm } from "./use-checked-form";
import { changeDraft } from "./use-draft";

type Wanted = Partial<ReservationFields>;

/** What Save asks before it sends, in this order. */
export type Question = "dispute" | "night" | "scope" | "round";

export interface Answers {
  later?: boolean;
  hasSeenRound?: boolean;
}

interface FormPlan {
  initial: ReservationDraft;
  /** False once it is known that no later date of the reservation's round exists. */
  mayHaveLater: boolean;
  onSaved: (saved: Reservation) => void;
}

export interface ReservationFormState {
  form: UseFormReturn<ReservationDraft, unknown, Wanted>;
  stored?: Reservation;
  question: Question | null;
  save: (answers?: Answers) => void;
  stopAsking: () => void;
  isBusy: boolean;
  failure: unknown;
}

export function useReservationForm({
  initial,
  mayHaveLater,
  onSaved,
}: FormPlan): ReservationFormState {
  const { form, attempt, isBusy, failure } = useLockingForm<ReservationDraft, Wanted>({
    initial,
    read: readDraft,
  });
  const [id, tries] = useWatch({ control: form.control, name: ["id", "tries"] });
  const stored = useReservations((records) => storedFor({ id, tries }, records));
  const [question, setQuestion] = useState<Question | null>(null);

  // The record's event can tell what a lost reply would have, and often sooner.
  const heed = useEffectEvent((record: Reservation) => {
    if (isSavedAs(form.getValues(), record)) {
      if (!isBusy && form.getValues().isUnsure) announceSaved(record);
      return onSaved(record);
    }
    if (isBusy) return;
    if (!form.getValues().isEdit) changeDraft(form, asEditOf(form.getValues(), record));
    changeDraft(form, follow(form.getValues(), record));
  });
  useEffect(() => stored && heed(stored), [stored, isBusy]);

  function hasDispute(draft: ReservationDraft): boolean {
    const record = draft.isEdit && storedFor(draft);
    return !!record && disputesOf(draft, record).length > 0;
  }

  function questionFor(draft: ReservationDraft, wanted: Wanted, answers: Answers): Question | null {
    if (hasDispute(draft)) return "dispute";
    if (nightChoices(draft).length > 0) return "night";
    if (!draft.isEdit) return draft.weeks !== null && !answers.hasSeenRound ? "round" : null;
    const changesRound = mayHaveLater && !!stored?.seriesId && Object.keys(wanted).length > 0;
    return changesRound && answers.later === undefined ? "scope" : null;
  }

  function learnOutcome(sent: ReservationDraft, isSaved: boolean): void {
    const record = isSaved && storedFor({ ...sent, tries: [tryOf(sent)] });
    if (record) announceSaved(record);
    changeDraft(form, { isUnsure: false });
  }

  function heedReply(saved: Reservation): void {
    changeDraft(form, { isUnsure: false });
    onSaved(saved);
  }

  function heedFailure(sent: ReservationDraft, thrown: unknown): void {
    if (thrown instanceof UnsureWrite) {
      thrown.isSaved.then((isSaved) => learnOutcome(sent, isSaved)).catch(reportFault);
      throw thrown;
    }
    changeDraft(form, { tries: sent.tries, isUnsure: sent.isUnsure });
    if (failureCodeOf(thrown) === "changed" && hasDispute(sent)) return setQuestion("dispute");
    if (failureCodeOf(thrown) === "id_in_use") changeDraft(form, { id: randomId(), tries: [] });
    throw thrown;
  }

  function proceed(wanted: Wanted, answers: Answers): Promise<void> | void {
    const draft = form.getValues();
    const next = questionFor(draft, wanted, answers);
    setQuestion(next);
    Keyboard.dismiss();
    if (next) return;
    // Noted before it is sent, since the app may be closed while it is under way.
    changeDraft(form, { tries: [...draft.tries, tryOf(draft)], isUnsure: true });
    return attempt(() =>
      sendDraft(draft, wanted, answers.later).then(heedReply, (thrown) =>
        heedFailure(draft, thrown)
      )
    );
  }

  const stopAsking = (): void => setQuestion(null);

  function save(answers: Answers = {}): void {
    if (!isBusy) void form.handleSubmit((wanted) => proceed(wanted, answers), stopAsking)();
  }

  return { form, stored, question, save, stopAsking, isBusy, failure };
}
