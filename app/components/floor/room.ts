import { URGENCIES, type Urgency } from "@domain/tables/floor";
import { TABLE_TYPES } from "@domain/vocabulary";
import type { Queued } from "@/hooks/use-queue";

export type NextGroup = Urgency | "waiting";
export type Counts = Record<NextGroup, number>;

/** From this width, who is next stands beside the tiles. It takes in a tablet held upright. */
export const BESIDE_FROM = 700;
export const COLUMN_WIDTH = 304;

const HEADING_HEIGHT = 26;
const WAITLIST_HEAD_HEIGHT = 54;
const LINE_HEIGHTS: Counts = { late: 48, due: 48, soon: 48, waiting: 69 };
/** A late party has a line to itself, for its Call button. */
const TO_A_LINE: Counts = { late: 1, due: 2, soon: 2, waiting: 1 };
const PRESSING = ["waiting", "due", "late"] as const;

/** On a phone the arrivals share one line that scrolls sideways. */
export const PLACES_ON_PHONE: Counts = { late: 8, due: 8, soon: 8, waiting: 3 };

/** The least height that who is next takes above a phone's tiles. */
export function heightOnPhone(counts: Counts): number {
  const arrivals = URGENCIES.some((urgency) => counts[urgency] > 0) ? LINE_HEIGHTS.due : 0;
  const waiting = Math.min(counts.waiting, PLACES_ON_PHONE.waiting) * LINE_HEIGHTS.waiting;
  return HEADING_HEIGHT + arrivals + WAITLIST_HEAD_HEIGHT + waiting;
}

/**
 * How many parties each group shows in a column of this height. Every group has a line, those who
 * stand at the door or should take turns at the rest, and the next hour gets what is left.
 */
export function placesIn(height: number, counts: Counts): Counts {
  const places: Counts = { late: 0, due: 0, soon: 0, waiting: 0 };
  const headings = URGENCIES.filter((urgency) => counts[urgency] > 0).length;
  let left = height - WAITLIST_HEAD_HEIGHT - Math.max(1, headings) * HEADING_HEIGHT;
  const wantsLine = (group: NextGroup): boolean =>
    places[group] < counts[group] && (places[group] === 0 || left >= LINE_HEIGHTS[group]);
  function giveLine(group: NextGroup): void {
    if (!wantsLine(group)) return;
    places[group] += TO_A_LINE[group];
    left -= LINE_HEIGHTS[group];
  }
  giveLine("soon");
  while (PRESSING.some(wantsLine)) PRESSING.forEach(giveLine);
  while (wantsLine("soon")) giveLine("soon");
  return places;
}

/** Those of a queue that get the places, in its order. The first of a type whose table is free always does. */
export function foremost(queue: Queued[], places: number): Queued[] {
  const called = TABLE_TYPES.flatMap(
    (type) => queue.find(({ party, ready }) => ready && party.tableType === type) ?? []
  );
  const others = queue.filter((queued) => !called.includes(queued));
  const chosen = [...called, ...others].slice(0, Math.max(places, called.length));
  return queue.filter((queued) => chosen.includes(queued));
}
