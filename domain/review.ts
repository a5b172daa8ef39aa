import { monthOf, shiftDay, weekOf, type DayRange } from "./days";
import { minuteOfNight } from "./nights";
import { percentOf } from "./occupancy";
import type { ReviewDay, ReviewHour } from "./schemas/data";

export const PERIODS = ["week", "month", "year"] as const;
export type Period = (typeof PERIODS)[number];

export const FIGURES = [
  "reservations",
  "guests",
  "occupancy",
  "walkIns",
  "cancelled",
  "noShows",
] as const;
export type Figure = (typeof FIGURES)[number];

export function periodOf(period: Period, date: string): DayRange {
  if (period === "week") return weekOf(date);
  if (period === "month") return monthOf(date);
  return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
}

export function periodBefore(period: Period, { from }: DayRange): DayRange {
  return periodOf(period, shiftDay(from, -1));
}

/** The occupancy is the card's formula over all of these days, and null without a capacity. */
export function figureOf(days: ReviewDay[], figure: Figure, capacity: number): number | null {
  const counted = figure === "occupancy" ? "reservations" : figure;
  const total = days.reduce((sum, day) => sum + day[counted], 0);
  return figure === "occupancy" ? percentOf(total, capacity * days.length) : total;
}

/**
 * The days of two periods that can be compared. Of a running period these are the days up to
 * today, against as many of the one before: a whole month would always beat a begun one.
 */
export function comparableDays(
  days: ReviewDay[],
  before: ReviewDay[],
  today: string
): [days: ReviewDay[], before: ReviewDay[]] {
  const elapsed = days.findIndex(({ date }) => date === today) + 1;
  if (elapsed === 0 || elapsed === days.length) return [days, before];
  return [days.slice(0, elapsed), before.slice(0, elapsed)];
}

const hourOfNight = (hour: number): number => minuteOfNight(`${hour}:00`.padStart(5, "0")) / 60;

/** Every hour from the earliest start of any night to the latest, in the night's order. */
export function hoursInUse(hours: ReviewHour[]): number[] {
  const used = [...new Set(hours.map(({ hour }) => hour))].sort(
    (a, b) => hourOfNight(a) - hourOfNight(b)
  );
  const [first] = used;
  if (first === undefined) return [];
  const length = hourOfNight(used.at(-1)!) - hourOfNight(first) + 1;
  return Array.from({ length }, (_, step) => (first + step) % 24);
}
