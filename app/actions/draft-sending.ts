import { changedFields } from "@domain/changed-fields";
import type { Reservation } from "@domain/schemas/records";
import type { ReservationFields } from "@domain/schemas/requests";
import { failureCodeOf, RequestFailure } from "@/utils/request-failure";
import { savedText } from "@/i18n/draft-text";
import { currentTranslator } from "@/stores/preferences";
import { useReservations } from "@/stores/reservations";
import { showToast } from "@/stores/toast";
import { refreshReads } from "@/sync/server-reads";
import { disputesOf } from "./draft-merge";
import { checkFields, pickFields, roundDates, type ReservationDraft } from "./reservation-draft";
import { createReservation, createRound, editReservation } from "./reservations";

type Records = ReturnType<typeof useReservations.getState>;

/** The record that a draft edits or has turned out to create. A round is found by its first date. */
export function storedFor(
  { id, tries }: Pick<ReservationDraft, "id" | "tries">,
  { reservationsById, days }: Records = useReservations.getState()
): Reservation | undefined {
  const sentDays = tries.flatMap(({ date }) => days[date] ?? []);
  return reservationsById.get(id) ?? sentDays.find(({ seriesId }) => seriesId === id);
}

/** A colleague's change that the form has not seen yet stops it only where both changed a field. */
async function sendEdit(
  draft: ReservationDraft,
  wanted: Partial<ReservationFields>,
  later?: boolean
): Promise<Reservation> {
  const stored = storedFor(draft);
  if (!stored) throw new RequestFailure("not_found");
  if (disputesOf(draft, stored).length > 0) throw new RequestFailure("changed");
  const changes = changedFields(wanted, [stored]);
  if (Object.keys(changes).length === 0) return stored;
  return editReservation(draft.id, { ...changes, later }, stored.version).catch((failure) => {
    const isNewer = storedFor(draft)?.version !== stored.version;
    if (failureCodeOf(failure) === "changed" && isNewer) return sendEdit(draft, wanted, later);
    throw failure;
  });
}

export async function sendRound(
  id: string,
  like: ReservationFields,
  dates: string[]
): Promise<Reservation[]> {
  const { date, ...fields } = pickFields(like) as ReservationFields;
  const round = await createRound(id, { ...fields, dates });
  // A detail that is open says how many dates come later.
  refreshReads(["reservation"]);
  return round;
}

/** `wanted` is what `readDraft` made of the draft: all fields of a new reservation. */
export async function sendDraft(
  draft: ReservationDraft,
  wanted: Partial<ReservationFields>,
  later?: boolean
): Promise<Reservation> {
  if (draft.isEdit) return sendEdit(draft, wanted, later);
  const fields = wanted as ReservationFields;
  const tries = draft.tries.map((sent) => checkFields(sent).value as ReservationFields);
  if (draft.weeks === null) return createReservation(draft.id, fields, tries);
  const [first] = await sendRound(draft.id, fields, roundDates(draft));
  return first!;
}

export function announceSaved(saved: Reservation): void {
  showToast({ text: savedText(currentTranslator(), saved) });
}
