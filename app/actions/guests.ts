import type { Guest } from "@domain/schemas/guests";
import type { Reservation } from "@domain/schemas/records";
import { failureCodeOf } from "@/api/client";
import { guestRequests } from "@/api/guests";
import { currentTranslator } from "@/stores/preferences";
import { showToast } from "@/stores/toast";
import { queryClient } from "@/sync/server-reads";
import { currentSession } from "@/sync/session";

/** Adds a found record to those that the device knows, unless it knows that day or a later version. */
export function noteReservation(found: Reservation): void {
  const records = currentSession()?.reservations;
  if (records && !records.replica.day(found.date)) records.hear(found.id, found);
}

export async function saveGuestNote(id: string, note: string): Promise<void> {
  const saved = await guestRequests.edit(id, { note });
  queryClient.setQueryData<Guest>(["guests", id], (shown) => shown && { ...shown, ...saved });
}

export async function eraseGuest(id: string): Promise<void> {
  await guestRequests.erase(id).catch((failure: unknown) => {
    // An earlier try, whose reply was lost, has done it.
    if (failureCodeOf(failure) !== "not_found") throw failure;
  });
  showToast({ text: currentTranslator()("guestWasErased") });
}
