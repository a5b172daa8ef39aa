import { datesIn, type DayRange } from "@domain/days";
import type { Reservation } from "@domain/schemas/records";
import type { Session } from "@/sync/session";

/** As the server has them, with no unanswered tap laid over. */
export function confirmedIn(session: Session, range: DayRange): Reservation[] {
  return datesIn(range).flatMap((date) => session.reservations.replica.day(date) ?? []);
}
