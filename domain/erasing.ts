import type { Reservation } from "./schemas/records";
import { meaningOf } from "./statuses";

/** Erasing a guest deletes what is still to come. The rest goes on counting, without a name. */
export function isDeletedByErasing(
  reservation: Pick<Reservation, "startsAt" | "status">,
  now: number
): boolean {
  return Date.parse(reservation.startsAt) > now && !meaningOf(reservation).isPresent;
}
