import { covers, weekdayIndexOf, type DayRange } from "./days";
import {
  minuteOfNight,
  DAY_IN_MINUTES,
  NIGHT_STARTS_AT,
  nightOf,
  type Night,
  type Quarter,
} from "./nights";
import type { WallClock } from "./venue-time";

/** HH:mm. A time before 06:00 lies after midnight, and closing at 06:00 is the night's end. */
export interface Hours {
  opens: string;
  closes: string;
}

export interface DatedHours extends Hours {
  date: string;
}

/** Every date here names a night by its evening. */
export interface OpeningTimes {
  /** From Monday, with null for a closed night. Null as a whole while no hours are set. */
  hoursByWeekday: readonly (Hours | null)[] | null;
  hoursByDate: readonly DatedHours[];
  closures: readonly DayRange[];
}

export const ALL_NIGHT: Hours = { opens: NIGHT_STARTS_AT, closes: NIGHT_STARTS_AT };

const closingMinute = (closes: string): number => minuteOfNight(closes) || DAY_IN_MINUTES;

export function closesAfterOpening({ opens, closes }: Hours): boolean {
  return minuteOfNight(opens) < closingMinute(closes);
}

/** Null for a closed night, and `ALL_NIGHT` itself for one that has no hours set. */
export function hoursOfNight(venue: OpeningTimes, night: string): Hours | null {
  const own = venue.hoursByDate.find(({ date }) => date === night);
  if (own) return own;
  if (venue.closures.some((closure) => covers(closure, night))) return null;
  return venue.hoursByWeekday ? (venue.hoursByWeekday[weekdayIndexOf(night)] ?? null) : ALL_NIGHT;
}

export function isClosedNight(venue: OpeningTimes, night: string): boolean {
  return hoursOfNight(venue, night) === null;
}

function isWithinHours(hours: Hours | null, time: string): boolean {
  const minute = minuteOfNight(time);
  return !!hours && minute >= minuteOfNight(hours.opens) && minute < closingMinute(hours.closes);
}

/** Closing time itself is no longer open. */
export function isOpenAt(venue: OpeningTimes, wallClock: WallClock): boolean {
  return isWithinHours(hoursOfNight(venue, nightOf(wallClock)), wallClock.time);
}

/** The quarter hours of a night that are open and can be booked. */
export function openQuarters(venue: OpeningTimes, night: Night): Quarter[] {
  const hours = hoursOfNight(venue, night.date);
  return night.quarters.filter(({ time, repeats }) => !repeats && isWithinHours(hours, time));
}
