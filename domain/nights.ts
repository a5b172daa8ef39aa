import { ONE_DAY_MS, ONE_MINUTE_MS, shiftDay, type DayRange } from "./days";
import { TIME_STEP_MINUTES } from "./limits";
import { instantOf, wallClockAt, type WallClock, type ZoneOffset } from "./venue-time";

export const NIGHT_STARTS_AT = "06:00";
export const QUARTER_MS = TIME_STEP_MINUTES * ONE_MINUTE_MS;
export const DAY_IN_MINUTES = ONE_DAY_MS / ONE_MINUTE_MS;

/** Instants in milliseconds. `end` is the next night's `start`. */
export interface NightBounds {
  start: number;
  end: number;
}

export interface Quarter extends WallClock {
  at: number;
  /** In the hour that autumn repeats, the second time. Nothing can be booked for it. */
  repeats: boolean;
}

export interface Night extends NightBounds {
  /** The date of its evening. */
  date: string;
  /** Every quarter hour that elapses: 96, or 92 and 100 when the clocks change. */
  quarters: readonly Quarter[];
}

export const twoDigits = (value: number): string => String(value).padStart(2, "0");
const minuteOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
/** HH:mm of the minutes since a midnight, which may run past the next. */
export const timeAt = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

const FIRST_MINUTE = minuteOfDay(NIGHT_STARTS_AT);

/** The quarter hours on the clock face, from 06:00 to 05:45. */
export const NIGHT_TIMES: readonly string[] = Array.from(
  { length: ONE_DAY_MS / QUARTER_MS },
  (_, step) => timeAt(FIRST_MINUTE + step * TIME_STEP_MINUTES)
);

/** Such a time belongs to the night that began the evening before. */
export function isAfterMidnight(time: string): boolean {
  return time < NIGHT_STARTS_AT;
}

/** Minutes on the clock face since 06:00, which orders the times of one night. */
export function minuteOfNight(time: string): number {
  return (minuteOfDay(time) - FIRST_MINUTE + DAY_IN_MINUTES) % DAY_IN_MINUTES;
}

/** The date of the night's evening: Saturday 00:30 gives Friday. */
export function nightOf({ date, time }: WallClock): string {
  return isAfterMidnight(time) ? shiftDay(date, -1) : date;
}

export function nightAt(instant: number, offsets: readonly ZoneOffset[]): string {
  return nightOf(wallClockAt(instant, offsets));
}

/** The reverse of `nightOf`: Friday's 00:30 gives Saturday 00:30. */
export function wallClockIn(night: string, time: string): WallClock {
  return { date: isAfterMidnight(time) ? shiftDay(night, 1) : night, time };
}

/** The two calendar days that hold a night's records. */
export function daysOfNight(night: string): DayRange {
  return { from: night, to: shiftDay(night, 1) };
}

export function boundsOfNight(night: string, offsets: readonly ZoneOffset[]): NightBounds {
  const startOf = (date: string): number => instantOf({ date, time: NIGHT_STARTS_AT }, offsets);
  return { start: startOf(night), end: startOf(shiftDay(night, 1)) };
}

function plainQuarters(date: string, start: number): Quarter[] {
  const morning = shiftDay(date, 1);
  return NIGHT_TIMES.map((time, step) => ({
    date: isAfterMidnight(time) ? morning : date,
    time,
    at: start + step * QUARTER_MS,
    repeats: false,
  }));
}

function changingQuarters({ start, end }: NightBounds, offsets: readonly ZoneOffset[]): Quarter[] {
  const seen = new Set<string>();
  return Array.from({ length: (end - start) / QUARTER_MS }, (_, step) => {
    const at = start + step * QUARTER_MS;
    const { date, time } = wallClockAt(at, offsets);
    const repeats = seen.has(time);
    seen.add(time);
    return { date, time, at, repeats };
  });
}

export function nightOn(date: string, offsets: readonly ZoneOffset[]): Night {
  const bounds = boundsOfNight(date, offsets);
  const quarters =
    bounds.end - bounds.start === ONE_DAY_MS
      ? plainQuarters(date, bounds.start)
      : changingQuarters(bounds, offsets);
  return { date, ...bounds, quarters };
}

export function isDuring({ start, end }: NightBounds, instant: number): boolean {
  return instant >= start && instant < end;
}

export const startOfMinute = (instant: number): number => instant - (instant % ONE_MINUTE_MS);
export const startOfQuarter = (instant: number): number => instant - (instant % QUARTER_MS);

/** The quarter hour that holds the instant, if the night does. */
export function quarterAt(night: Night, instant: number): Quarter | undefined {
  return night.quarters[Math.floor((instant - night.start) / QUARTER_MS)];
}

/** HH:mm of an instant of the night, or of its end. It formats no date, so loops can afford it. */
export function timeIn(night: Night, instant: number): string {
  const quarter = quarterAt(night, instant);
  if (!quarter) return NIGHT_STARTS_AT;
  return timeAt(minuteOfDay(quarter.time) + Math.floor((instant - quarter.at) / ONE_MINUTE_MS));
}

/**
 * The quarter hours that can be named from an instant on, beginning with the one that holds it.
 * "02:15" means the first of autumn's two, so the second is named only once it has begun.
 */
export function quartersFrom(night: Night, instant: number): Quarter[] {
  const first = startOfQuarter(instant);
  const clockWentBack = quarterAt(night, instant)?.repeats === true;
  return night.quarters.filter(({ at, repeats }) => at >= first && (clockWentBack || !repeats));
}
