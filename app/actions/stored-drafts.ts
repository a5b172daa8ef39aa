import { failureCodeOf } from "@/api/client";
import { reservationRequests } from "@/api/reservations";
import type { StackRoutes } from "@/navigation/routes";
import { readStored, writeStored } from "@/services/storage";
import type { Session } from "@/sync/session";
import { coalesced } from "@/utils/coalesced";
import { reportFault } from "@/utils/faults";
import { oneAtATime } from "@/utils/one-at-a-time";
import type { ReservationDraft } from "./reservation-draft";

/** The page of a form. */
export type FormPlace =
  | { name: "NewReservation"; params: StackRoutes["NewReservation"] }
  | { name: "EditReservation"; params: StackRoutes["EditReservation"] };

interface StoredDraft {
  place: FormPlace;
  draft: ReservationDraft;
}

const KEY = "guests.drafts";
const inOrder = oneAtATime();

/** "+" finds its draft from any day. A form opened for one guest or table has a draft of its own. */
export function keyOfPlace({ name, params }: FormPlace): string {
  if (name === "EditReservation") return params.id;
  const { like, date, time, tableType, tableNumber } = params ?? {};
  return [like, time && date, time, tableType, tableNumber].join();
}

/** The latest last. */
export function storedDrafts(): Promise<StoredDraft[]> {
  return inOrder(readAll);
}

async function readAll(): Promise<StoredDraft[]> {
  const stored = await readStored<StoredDraft[]>(KEY);
  return Array.isArray(stored) ? stored.filter((entry) => entry?.place && entry.draft?.base) : [];
}

export async function draftAt(place: FormPlace): Promise<ReservationDraft | undefined> {
  return (await storedDrafts()).find((entry) => keyOfPlace(entry.place) === keyOfPlace(place))
    ?.draft;
}

/** Null forgets the draft. */
export function keepDraft(place: FormPlace, draft: ReservationDraft | null): Promise<void> {
  return inOrder(async () => {
    const all = await readAll();
    const others = all.filter((entry) => keyOfPlace(entry.place) !== keyOfPlace(place));
    if (draft || others.length < all.length)
      await writeStored(KEY, draft ? [...others, { place, draft }] : others);
  });
}

async function namesGoneGuest({ id, isEdit, base }: ReservationDraft): Promise<boolean> {
  if (!isEdit) return false;
  try {
    const { guestName } = await reservationRequests.read(id);
    return guestName === "" && base.guestName !== "";
  } catch (failure) {
    if (failureCodeOf(failure) === "not_found") return true;
    throw failure;
  }
}

/** An edit's draft is a copy of its reservation, so it leaves when that is deleted or erased. */
export function watchDrafts(session: Session): void {
  async function dropGone(): Promise<void> {
    for (const { place, draft } of await storedDrafts())
      if (!session.hasEnded && (await namesGoneGuest(draft))) await keepDraft(place, null);
  }
  const check = coalesced(() => dropGone().catch(reportFault));
  session.on("caughtUp", check);
  session.on("days:changed", check);
  session.on("reservation:changed", ({ reservation }) => reservation || check());
  session.onSettle(check);
}
