import { shiftMonth } from "./days";
import type { FieldProblems } from "./errors";
import { TIME_STEP_MINUTES, YEARS_AHEAD } from "./limits";
import { isSkipped, type WallClock, type ZoneOffset } from "./venue-time";

const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const BOOKABLE_TIMES: readonly string[] = Array.from(
  { length: (24 * 60) / TIME_STEP_MINUTES },
  (_, step) => {
    const minutes = step * TIME_STEP_MINUTES;
    return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  }
);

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
