import { ONE_DAY_MS } from "@domain/days";

export const HOURLY_KEPT = 24;
export const DAILY_KEPT = 14;
const MOST_KEPT = 2 * (HOURLY_KEPT + DAILY_KEPT);

export interface DatedCopy {
  date: string;
  isBeforeUpgrade: boolean;
}

function spansClockLeap(newestFirst: DatedCopy[]): boolean {
  const days = newestFirst.map(({ date }) => Date.parse(date) / ONE_DAY_MS);
  return days.some((day, index) => {
    const step = day - (days[index + 1] ?? day);
    return step < 0 || step > DAILY_KEPT;
  });
}

/**
 * All but the newest 24, the last of each of 14 days, and the last before an upgrade. It counts
 * copies and never asks the time, and it waits a while after the dates have leapt, so a wrong
 * clock pushes nothing out.
 */
export function surplusOf<Copy extends DatedCopy>(newestFirst: Copy[]): Copy[] {
  const regular = newestFirst.filter(({ isBeforeUpgrade }) => !isBeforeUpgrade);
  const hourly = regular.slice(0, HOURLY_KEPT);
  if (spansClockLeap(hourly) && newestFirst.length <= MOST_KEPT) return [];
  const daily = regular
    .filter((copy) => copy === regular.find(({ date }) => date === copy.date))
    .slice(0, DAILY_KEPT);
  const kept = [...hourly, ...daily, newestFirst.find(({ isBeforeUpgrade }) => isBeforeUpgrade)];
  return newestFirst.filter((copy) => !kept.includes(copy));
}
