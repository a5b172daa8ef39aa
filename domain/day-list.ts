import { ONE_MINUTE_MS, shiftDay } from "./days";
import { isAfterMidnight, nightOf } from "./nights";
import type { Reservation, WalkIn } from "./schemas/records";
import { meaningOf } from "./statuses";
import { isInRoom } from "./tables/holds";
import { compareText, countStarted, isExpected } from "./timeline";
import type { WallClock } from "./venue-time";
import type { TableType } from "./vocabulary";

export type ListedParty = Reservation | WalkIn;

/**
 * After the colon stands a row's id, a divider's date, or how many rows a line stands for. As text,
 * two lists are quick to compare.
 */
export type ListEntry = `${EntryKind}:${string}`;
export type EntryKind =
  "reservation" | "walkIn" | "now" | "night" | "midnight" | "morning" | "folded" | "filtered";

export const NOW_ENTRY: ListEntry = "now:";

export interface ListFilter {
  presence?: "expected" | "here";
  tableType?: TableType;
}

export interface ListSource {
  days: Record<string, readonly Reservation[] | undefined>;
  walkInDays: Record<string, readonly WalkIn[] | undefined>;
}

export interface ListView {
  date: string;
  /** The venue's clock, for a list that holds the running night. */
  now?: WallClock & { minute: number };
  filter?: ListFilter;
  isUnfolded?: boolean;
}

const JUST_CHANGED_MS = 2 * ONE_MINUTE_MS;

export const isReservation = (party: ListedParty): party is Reservation => "status" in party;

export function isRowEntry(entry: ListEntry): boolean {
  return entry.startsWith("reservation:") || entry.startsWith("walkIn:");
}

/** How many entries it takes to show this many rows, with the lines among them. */
export function lengthOfRows(entries: readonly ListEntry[], rows: number): number {
  let seen = 0;
  const beyond = entries.findIndex((entry) => isRowEntry(entry) && ++seen > rows);
  return beyond === -1 ? entries.length : beyond;
}

export function partsOf(entry: ListEntry): [EntryKind, string] {
  return entry.split(":") as [EntryKind, string];
}

/** Today's list, and until 06:00 that of the evening before as well. */
export function isRunningList(date: string, now: WallClock): boolean {
  return date === now.date || date === nightOf(now);
}

/** The day on whose list a host looks for this time. */
export function listDateOf(party: WallClock, now: WallClock): string {
  const night = nightOf(party);
  return party.date === now.date || night === nightOf(now) ? now.date : night;
}

export function isFinished(party: ListedParty): boolean {
  return party.leftAt !== null || (isReservation(party) && meaningOf(party).isCalledOff);
}

export function isFoldable(party: ListedParty, minute: number): boolean {
  if (!isFinished(party)) return false;
  const changedAt = isReservation(party) ? party.updatedAt : party.leftAt!;
  return minute - Date.parse(changedAt) >= JUST_CHANGED_MS;
}

function passes(party: ListedParty, { presence, tableType }: ListFilter): boolean {
  if (tableType && party.tableType !== tableType) return false;
  if (presence === "expected") return isReservation(party) && isExpected(party);
  return presence !== "here" || isInRoom(party);
}

const minuteOf = ({ startsAt }: ListedParty): string => startsAt.slice(0, 16);

function partiesOn({ days, walkInDays }: ListSource, date: string): readonly ListedParty[] {
  const [reservations = [], walkIns = []] = [days[date], walkInDays[date]];
  if (walkIns.length === 0) return reservations;
  return [...walkIns, ...reservations].sort((a, b) => compareText(minuteOf(a), minuteOf(b)));
}

function partiesOf(source: ListSource, { date, now }: ListView): ListedParty[] {
  const beginsLastNight = now?.date === date && isAfterMidnight(now.time);
  const dayBefore = beginsLastNight ? partiesOn(source, shiftDay(date, -1)) : [];
  return [
    ...dayBefore.filter(({ time }) => !isAfterMidnight(time)),
    ...partiesOn(source, date),
    ...partiesOn(source, shiftDay(date, 1)).filter(({ time }) => isAfterMidnight(time)),
  ];
}

function dividerBetween(
  above: WallClock | undefined,
  below: WallClock,
  date: string
): ListEntry | null {
  if (!above && nightOf(below) < date) return `night:${nightOf(below)}`;
  if (below.date !== (above?.date ?? date)) return `midnight:${below.date}`;
  const isMorning = above && isAfterMidnight(above.time) && !isAfterMidnight(below.time);
  return isMorning ? `morning:${below.date}` : null;
}

function withDividers(parties: ListedParty[], { date, now }: ListView): ListEntry[] {
  const lines: (ListedParty | WallClock)[] = [...parties];
  if (now) {
    // A walk-in of this very minute is in the room already.
    const lastWalkIn = parties.findLastIndex((party) => !isReservation(party));
    lines.splice(Math.max(countStarted(parties, now.minute), lastWalkIn + 1), 0, now);
  }
  const entries: ListEntry[] = [];
  lines.forEach((line, index) => {
    const divider = dividerBetween(lines[index - 1], line, date);
    if (divider) entries.push(divider);
    if (!("id" in line)) entries.push(NOW_ENTRY);
    else entries.push(`${isReservation(line) ? "reservation" : "walkIn"}:${line.id}`);
  });
  return entries;
}

/** A day's list, which never splits a night. It is empty while the day is not known. */
export function listEntriesOf(source: ListSource, view: ListView): ListEntry[] {
  const { date, now, filter = {}, isUnfolded } = view;
  const parties = source.days[date] ? partiesOf(source, view) : [];
  if (parties.length === 0) return [];
  const wanted = parties.filter((party) => passes(party, filter));
  const open = now ? wanted.filter((party) => !isFoldable(party, now.minute)) : wanted;
  const entries = withDividers(isUnfolded ? wanted : open, view);
  if (open.length < wanted.length) entries.unshift(`folded:${wanted.length - open.length}`);
  if (wanted.length < parties.length) entries.push(`filtered:${parties.length - wanted.length}`);
  return entries;
}
