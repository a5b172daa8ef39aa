import { MINUTE_MS, shiftDay } from "./days";
import { meaningOf } from "./statuses";
import type { Reservation } from "./schemas/records";
import { isoOf, type WallClock } from "./venue-time";

const SHIFT_ENDS_AT = "06:00";

type Ordered = Pick<Reservation, "id" | "date" | "time" | "createdAt">;

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export function inListOrder(a: Ordered, b: Ordered): number {
  return (
    compareText(a.date, b.date) ||
    compareText(a.time, b.time) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

/** Such a time belongs to the shift that began the evening before. */
export function isAfterMidnight(time: string): boolean {
  return time < SHIFT_ENDS_AT;
}

/** Today, and until the night ends the evening before as well. */
export function isInShift(date: string, now: WallClock): boolean {
  return date === now.date || (isAfterMidnight(now.time) && date === shiftDay(now.date, -1));
}

export function afterMidnightOf(nextDay: readonly Reservation[]): Reservation[] {
  return nextDay.filter((entry) => isAfterMidnight(entry.time) && meaningOf(entry).isCounted);
}

/** Whole minutes on the clock face; negative once the start has passed. */
export function minutesToStart({ startsAt }: Pick<Reservation, "startsAt">, now: number): number {
  return Math.floor(Date.parse(startsAt) / MINUTE_MS) - Math.floor(now / MINUTE_MS);
}

export function minutesOverdue(reservation: Reservation, now: number): number {
  return reservation.status === "not_arrived" ? Math.max(0, -minutesToStart(reservation, now)) : 0;
}

/** How many of a day's reservations, in list order, stand above the "now" line. */
export function countStarted(day: readonly Reservation[], now: number): number {
  const thisMinute = isoOf(now - (now % MINUTE_MS));
  const firstAhead = day.findIndex(({ startsAt }) => startsAt >= thisMinute);
  return firstAhead === -1 ? day.length : firstAhead;
}

/** Every party still expected at the earliest time that has not passed. */
export function nextArrivals(day: readonly Reservation[], now: number): Reservation[] {
  const expected = day
    .slice(countStarted(day, now))
    .filter(({ status }) => status === "not_arrived");
  return expected.filter(({ startsAt }) => startsAt === expected[0]?.startsAt);
}
