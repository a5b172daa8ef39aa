import { ONE_MINUTE_MS } from "./days";
import { isAfterMidnight, startOfMinute } from "./nights";
import type { Reservation } from "./schemas/records";
import { meaningOf } from "./statuses";
import { isoOf } from "./venue-time";

type Ordered = Pick<Reservation, "id" | "date" | "time" | "createdAt">;

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export function inListOrder(a: Ordered, b: Ordered): number {
  return (
    compareText(a.date, b.date) ||
    compareText(a.time, b.time) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

export function afterMidnightOf(nextDay: readonly Reservation[]): Reservation[] {
  return nextDay.filter((entry) => isAfterMidnight(entry.time) && meaningOf(entry).isCounted);
}

/** Not here yet, and their table has not been released. */
export function isExpected(reservation: Pick<Reservation, "status" | "leftAt">): boolean {
  return meaningOf(reservation).isAwaited && !reservation.leftAt;
}

/** Whole minutes on the clock face; negative once the start has passed. */
export function minutesToStart({ startsAt }: Pick<Reservation, "startsAt">, now: number): number {
  return Math.floor(Date.parse(startsAt) / ONE_MINUTE_MS) - Math.floor(now / ONE_MINUTE_MS);
}

export function minutesOverdue(reservation: Reservation, now: number): number {
  return isExpected(reservation) ? Math.max(0, -minutesToStart(reservation, now)) : 0;
}

/** How many parties, in list order, started before this minute. */
export function countStarted(parties: readonly { startsAt: string }[], now: number): number {
  const thisMinute = isoOf(startOfMinute(now));
  const firstAhead = parties.findIndex(({ startsAt }) => startsAt >= thisMinute);
  return firstAhead === -1 ? parties.length : firstAhead;
}

/** Every party still expected at the earliest time that has not passed. */
export function nextArrivals(day: readonly Reservation[], now: number): Reservation[] {
  const expected = day.slice(countStarted(day, now)).filter(isExpected);
  return expected.filter(({ startsAt }) => startsAt === expected[0]?.startsAt);
}
