import { dayCountOf, shiftDay, shiftMonth } from "./days";
import type { FieldProblems } from "./errors";
import { YEARS_AHEAD } from "./limits";
import { NIGHT_TIMES } from "./nights";
import { isSkipped, type WallClock, type ZoneOffset } from "./venue-time";

export const BOOKABLE_TIMES: readonly string[] = [...NIGHT_TIMES].sort();

interface BookingContext {
  today: string;
  offsets: readonly ZoneOffset[];
  /** What an edited reservation has now, and may keep. */
  stored?: WallClock;
}

export function bookingProblems(
  wanted: WallClock,
  { today, offsets, stored }: BookingContext
): FieldProblems | null {
  if (wanted.date !== stored?.date) {
    if (wanted.date < today) return { date: "past_date" };
    if (wanted.date > shiftMonth(today, 12 * YEARS_AHEAD)) return { date: "too_far_ahead" };
  } else if (wanted.time === stored.time) {
    return null;
  }
  return isSkipped(wanted, offsets) ? { time: "skipped_time" } : null;
}

export function weeklyDates(first: string, weeks: number): string[] {
  return Array.from({ length: weeks }, (_, week) => shiftDay(first, 7 * week));
}

/** The first date after `last` that falls on its weekday and is not past. */
export function nextWeeklyDate(last: string, today: string): string {
  const daysSince = dayCountOf({ from: last, to: today }) - 1;
  return shiftDay(last, 7 * Math.max(1, Math.ceil(daysSince / 7)));
}
