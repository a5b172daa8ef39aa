import { ONE_HOUR_MS } from "../days";
import { openQuarters, type OpeningTimes } from "../hours";
import { QUARTER_MS, startOfQuarter } from "../nights";
import { allHolds, type Hold, type NightTables, type Party } from "./holds";
import type { Period } from "./profile";

const endOfQuarter = (instant: number): number => startOfQuarter(instant + QUARTER_MS - 1);

/** Spreads holds over the fewest lanes in which none overlap. */
export function lanesOf<P extends Party>(holds: readonly Hold<P>[]): Hold<P>[][] {
  const lanes: Hold<P>[][] = [];
  for (const hold of holds.filter((h) => h.from < h.until).sort((a, b) => a.from - b.from)) {
    const lane = lanes.find((others) => others[others.length - 1]!.until <= hold.from);
    if (lane) lane.push(hold);
    else lanes.push([hold]);
  }
  return lanes;
}

/** The whole quarter hours within a period that no hold touches. */
export function gapsBetween(holds: readonly Period[], within: Period): Period[] {
  const gaps: Period[] = [];
  let from = within.from;
  for (const hold of [...holds].sort((a, b) => a.from - b.from)) {
    gaps.push({ from, until: Math.min(startOfQuarter(hold.from), within.until) });
    from = Math.max(from, endOfQuarter(hold.until));
  }
  return [...gaps, { from, until: within.until }].filter((gap) => gap.from < gap.until);
}

/**
 * The opening hours, widened for the parties outside them. A stay with no end of its own widens
 * them by its first hour only. Null for a closed night with no party.
 */
export function shownPeriod(tables: NightTables, venue: OpeningTimes): Period | null {
  const { night } = tables;
  const open = openQuarters(venue, night);
  let from = open[0]?.at ?? Infinity;
  let until = (open.at(-1)?.at ?? -Infinity) + QUARTER_MS;
  for (const hold of allHolds(tables)) {
    if (hold.from === hold.until) continue;
    const end =
      hold.until === night.end ? Math.min(hold.start + ONE_HOUR_MS, night.end) : hold.until;
    from = Math.min(from, startOfQuarter(hold.from));
    until = Math.max(until, endOfQuarter(end));
  }
  return from < until ? { from, until } : null;
}
