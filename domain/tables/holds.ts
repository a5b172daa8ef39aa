import {
  isDuring,
  QUARTER_MS,
  startOfMinute,
  startOfQuarter,
  type Night,
  type NightBounds,
} from "../nights";
import { CAPACITY_FIELD, type Capacities } from "../occupancy";
import { meaningOf, type StatusMeaning } from "../statuses";
import type { Status, TableType } from "../vocabulary";
import { profileOf, type Profile, type Span } from "./profile";
import { endOfStay, startOf, stayOf, usualStayOf, type Staying, type UsualStays } from "./stays";

/** A reservation, or a walk-in, which has no status. */
export interface Party extends Staying {
  id: string;
  tableNumbers: readonly number[];
  leftAt: string | null;
  status?: Status;
}

/** `from` and `until` are what the party really holds; `start` and `end` are its stay. */
export interface Hold<P extends Party = Party> extends Span {
  party: P;
  start: number;
  end: number;
}

export interface NightContext {
  night: Night;
  venue: Capacities & UsualStays;
  now: number;
}

export interface TypeTables<P extends Party = Party> {
  capacity: number;
  usualStay: number | null;
  /** In order of their stays' starts. */
  holds: readonly Hold<P>[];
  profile: Profile;
}

/** One night's tables as they stand in the minute `now`. */
export interface NightTables<P extends Party = Party> extends NightContext {
  byType: Record<TableType, TypeTables<P>>;
}

/** A walk-in holds tables as an arrived guest does. */
export const meaningOfParty = ({ status = "arrived" }: Party): StatusMeaning =>
  meaningOf({ status });

const hasCome = (party: Party): boolean => meaningOfParty(party).isPresent;

export function isInRoom(party: Party): boolean {
  return hasCome(party) && party.leftAt === null;
}

/** Left can be set on an arrived guest or a walk-in, and on a late guest, to release the table. */
export function mayLeave(party: Party, now: number): boolean {
  return hasCome(party) || (meaningOfParty(party).isAwaited && startOf(party) <= now);
}

// A device's clock can trail the server's, and whoever has left is gone already.
function endOnLeaving(party: Party, end: number, night: NightBounds, now: number): number {
  const left = startOfMinute(Math.min(Date.parse(party.leftAt!), now));
  return hasCome(party) && left < night.end ? left : Math.min(left, end);
}

/** Whatever its status: the caller leaves out the cancelled. */
export function holdOf<P extends Party>(party: P, { night, venue, now }: NightContext): Hold<P> {
  const start = startOf(party);
  const end = endOfStay(start, stayOf(party, venue), night);
  let [from, until] = [start, end];
  if (party.leftAt !== null) {
    until = Math.max(start, endOnLeaving(party, end, night, now));
  } else if (hasCome(party) && isDuring(night, now)) {
    from = Math.min(start, startOfMinute(now));
    until = Math.max(end, startOfQuarter(now) + QUARTER_MS);
  }
  return { party, start, end, from, until, tables: Math.max(1, party.tableNumbers.length) };
}

/** `parties` may hold whole days: the cancelled and those of other nights are passed over. */
export function nightTablesOf<P extends Party>(
  parties: readonly P[],
  { night, venue, now }: NightContext
): NightTables<P> {
  const context = { night, venue, now: startOfMinute(now) };
  const holds: Record<TableType, Hold<P>[]> = { normal: [], okey: [], game: [] };
  for (const party of parties) {
    if (isDuring(night, startOf(party)) && meaningOfParty(party).holdsTable)
      holds[party.tableType].push(holdOf(party, context));
  }
  const tablesOf = (type: TableType): TypeTables<P> => ({
    capacity: venue[CAPACITY_FIELD[type]],
    usualStay: usualStayOf(venue, type),
    holds: holds[type].sort((a, b) => a.start - b.start),
    profile: profileOf(holds[type]),
  });
  return {
    ...context,
    byType: { normal: tablesOf("normal"), okey: tablesOf("okey"), game: tablesOf("game") },
  };
}

export function allHolds<P extends Party>({ byType }: NightTables<P>): Hold<P>[] {
  return [...byType.normal.holds, ...byType.okey.holds, ...byType.game.holds];
}

/** For an edit, since a reservation never counts against itself. */
export function withoutParty<P extends Party>(tables: NightTables<P>, id: string): NightTables<P> {
  const others = allHolds(tables).flatMap(({ party }) => (party.id === id ? [] : [party]));
  return nightTablesOf(others, tables);
}
