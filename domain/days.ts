import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const ONE_MINUTE_MS = 60_000;
export const ONE_HOUR_MS = 60 * ONE_MINUTE_MS;
export const ONE_DAY_MS = 24 * ONE_HOUR_MS;

/** Both ends are YYYY-MM-DD and inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

const dateAt = (instant: number): string => new Date(instant).toISOString().slice(0, 10);

export function shiftDay(date: string, days: number): string {
  return dateAt(Date.parse(date) + days * ONE_DAY_MS);
}

export function shiftMonth(date: string, months: number): string {
  return dateAt(dayjs.utc(date).add(months, "month").valueOf());
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayIndexOf(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function weekOf(date: string): DayRange {
  const monday = shiftDay(date, -weekdayIndexOf(date));
  return { from: monday, to: shiftDay(monday, 6) };
}

export function monthOf(date: string): DayRange {
  const first = `${date.slice(0, 7)}-01`;
  return { from: first, to: shiftDay(shiftMonth(first, 1), -1) };
}

/** The seven dates of each week that the range touches. */
export function weeksIn({ from, to }: DayRange): string[][] {
  const dates = datesIn({ from: weekOf(from).from, to: weekOf(to).to });
  return Array.from({ length: dates.length / 7 }, (_, week) => dates.slice(7 * week, 7 * week + 7));
}

/** Adds the day on either side, which the links across midnight need. */
export function withNeighbours({ from, to }: DayRange): DayRange {
  return { from: shiftDay(from, -1), to: shiftDay(to, 1) };
}

export function dayCountOf({ from, to }: DayRange): number {
  return (Date.parse(to) - Date.parse(from)) / ONE_DAY_MS + 1;
}

export function datesIn(range: DayRange): string[] {
  return Array.from({ length: dayCountOf(range) }, (_, index) => shiftDay(range.from, index));
}

export function covers({ from, to }: DayRange, date: string): boolean {
  return date >= from && date <= to;
}

/** The fewest ranges that hold exactly these dates, which are in order. */
export function runsOf(dates: string[]): DayRange[] {
  const runs: DayRange[] = [];
  for (const date of dates) {
    const last = runs.at(-1);
    if (last && shiftDay(last.to, 1) === date) last.to = date;
    else runs.push({ from: date, to: date });
  }
  return runs;
}
