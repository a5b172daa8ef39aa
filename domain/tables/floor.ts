import { ONE_HOUR_MS } from "../days";
import { QUARTER_MS } from "../nights";
import { isoOf } from "../venue-time";
import { TABLE_TYPES, type TableType } from "../vocabulary";
import { freeAt, freeDuring } from "./free";
import {
  allHolds,
  holdOf,
  isInRoom,
  meaningOfParty,
  withoutParty,
  type Hold,
  type NightTables,
  type Party,
  type TypeTables,
} from "./holds";

export type HoldState = "booked" | "late" | "inUse" | "overStay" | "over";

export const URGENCIES = ["late", "due", "soon"] as const;
export type Urgency = (typeof URGENCIES)[number];

export function stateOfHold({ party, start, end, until }: Hold, now: number): HoldState {
  if (party.leftAt !== null || until <= now) return "over";
  if (isInRoom(party)) return end <= now ? "overStay" : "inUse";
  return start < now ? "late" : "booked";
}

/** Those that a table has now or still to come: whoever sits at it first, then by their starts. */
export function runningHolds<P extends Party>(holds: readonly Hold<P>[], now: number): Hold<P>[] {
  const sits = ({ party }: Hold): number => Number(isInRoom(party));
  return holds
    .filter((hold) => stateOfHold(hold, now) !== "over")
    .sort((a, b) => sits(b) - sits(a) || a.start - b.start);
}

export function countUnassigned({ holds }: TypeTables, now: number): number {
  return runningHolds(holds, now).filter(({ party }) => party.tableNumbers.length === 0).length;
}

/** From 1 to the capacity, and then those above it that a party still has. */
export function tableNumbersOf({ capacity, holds }: TypeTables): number[] {
  const above = holds.flatMap(({ party }) => party.tableNumbers).filter((n) => n > capacity);
  return [
    ...Array.from({ length: capacity }, (_, index) => index + 1),
    ...Array.from(new Set(above)).sort((a, b) => a - b),
  ];
}

/** Its hold has begun, or does within a quarter of an hour. */
export function isDue({ from }: Hold, now: number): boolean {
  return from <= now + QUARTER_MS;
}

/** The late, those due now, and those of the next hour. */
export function arrivalsOf<P extends Party>(tables: NightTables<P>): Record<Urgency, Hold<P>[]> {
  const { now } = tables;
  const arrivals: Record<Urgency, Hold<P>[]> = { late: [], due: [], soon: [] };
  const awaited = allHolds(tables).filter(
    ({ party, start }) => meaningOfParty(party).isAwaited && start <= now + ONE_HOUR_MS
  );
  for (const hold of runningHolds(awaited, now)) {
    arrivals[hold.start < now ? "late" : isDue(hold, now) ? "due" : "soon"].push(hold);
  }
  return arrivals;
}

/** The type with the least free now, among those that the venue has. */
export function fullestType(tables: NightTables): TableType {
  const offered = TABLE_TYPES.filter((type) => tables.byType[type].capacity > 0);
  const free = (tableType: TableType): number => freeAt(tables, { tableType, at: tables.now });
  return offered.sort((a, b) => free(a) - free(b))[0] ?? "normal";
}

/** What a walk-in or a waiting party would be if it sat down now. */
export function walkingIn(tableType: TableType, now: number, id = ""): Party {
  return { id, tableType, startsAt: isoOf(now), minutes: null, tableNumbers: [], leftAt: null };
}

/** Whether its type has a table free for the rest of the party's stay, itself not counted. */
export function hasRoomFor(tables: NightTables, party: Party): boolean {
  const { from, until } = holdOf(party, tables);
  const others = withoutParty(tables, party.id).byType[party.tableType];
  return freeDuring(others, { from: Math.max(from, tables.now), until }) > 0;
}
