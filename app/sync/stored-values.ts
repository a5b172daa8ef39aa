// Every value that is read from the device passes through here: upgraded from the layout of the
// release that wrote it, and then checked. zod would check it too, but is not in the first bundle.
import type { SignedIn } from "@domain/schemas/accounts";
import type { Reservation, WaitingParty, WalkIn } from "@domain/schemas/records";
import type { ZoneOffset } from "@domain/venue-time";
import { STATUSES, TABLE_TYPES } from "@domain/vocabulary";

/** The token is kept with its server's address, so that it is never sent to another. */
export type StoredSession = SignedIn & { address: string };

export interface StoredClock {
  offsets: ZoneOffset[];
  skewMs: number;
  /** The latest instant that the app has seen. */
  latest: number;
}

export interface StoredDay {
  memberId: string;
  rightAt: number;
  reservations: readonly Reservation[];
  /** Null if they had not been read yet. */
  walkIns: readonly WalkIn[] | null;
}

/** Says that days were still right later than their own value says, which spares writing them. */
export interface StoredIndex {
  memberId: string;
  rightAt: Record<string, number>;
}

export interface StoredWaiting {
  memberId: string;
  parties: readonly WaitingParty[];
}

/** What a record gets that was stored before the field existed. The next read brings the real value. */
const ADDED_TO_RESERVATION = {
  minutes: null,
  tableNumbers: [],
  leftAt: null,
  guestId: null,
  seriesId: null,
} satisfies Partial<Reservation>;

const ADDED_TO_VENUE = {
  stayNormal: null,
  stayOkey: null,
  stayGame: null,
  tableNames: { normal: [], okey: [], game: [] },
  hoursByWeekday: null,
  hoursByDate: [],
  closures: [],
  keepGuestsMonths: null,
} satisfies Partial<SignedIn["venue"]>;

type Check = (value: unknown) => boolean;

const isText: Check = (value) => typeof value === "string";
const isNumber: Check = Number.isFinite;
const isInstant: Check = (value) => isText(value) && !Number.isNaN(Date.parse(value as string));
const isTime: Check = (value) => /^\d\d:\d\d$/.test(value as string);
const oneOf =
  (choices: readonly unknown[]): Check =>
  (value) =>
    choices.includes(value);
const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);
const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);

function shapeOf<Value>(checks: Partial<Record<keyof Value, Check>>): Check {
  const fields = Object.entries(checks) as [string, Check][];
  return (value) => fields.every(([name, check]) => check(Object(value)[name]));
}

const PARTY = { id: isText, tableType: oneOf(TABLE_TYPES), partySize: isNumber, version: isNumber };

const STAY = {
  date: isText,
  time: isTime,
  startsAt: isInstant,
  minutes: orNull(isNumber),
  tableNumbers: listOf(isNumber),
  leftAt: orNull(isInstant),
};

const isDay = shapeOf<StoredDay>({
  memberId: isText,
  rightAt: isNumber,
  reservations: listOf(
    shapeOf<Reservation>({
      ...PARTY,
      ...STAY,
      guestName: isText,
      phone: isText,
      note: orNull(isText),
      status: oneOf(STATUSES),
      createdAt: isText,
    })
  ),
  walkIns: orNull(listOf(shapeOf<WalkIn>({ ...PARTY, ...STAY, guestName: orNull(isText) }))),
});

const isWaiting = shapeOf<StoredWaiting>({
  parties: listOf(
    shapeOf<WaitingParty>({
      ...PARTY,
      guestName: isText,
      phone: orNull(isText),
      joinedAt: isInstant,
    })
  ),
});

const hasId = shapeOf<{ id: string }>({ id: isText });
const isSession = shapeOf<StoredSession>({
  token: isText,
  address: isText,
  member: hasId,
  venue: hasId,
});

const isClock = shapeOf<StoredClock>({
  skewMs: isNumber,
  latest: isNumber,
  offsets: listOf(shapeOf<ZoneOffset>({ from: isText, minutes: isNumber })),
});

export function checkedSession(value: unknown): StoredSession | null {
  if (!isSession(value)) return null;
  const session = value as StoredSession;
  return { ...session, venue: { ...ADDED_TO_VENUE, ...session.venue } };
}

export function checkedClock(value: unknown): StoredClock | null {
  const clock = { latest: 0, ...Object(value) };
  return isClock(clock) ? clock : null;
}

export function checkedIndex(value: unknown): StoredIndex {
  const { memberId, rightAt } = Object(value);
  const stamps = Object.entries(Object(rightAt)).filter(([, stamp]) => isNumber(stamp));
  return { memberId, rightAt: Object.fromEntries(stamps) as StoredIndex["rightAt"] };
}

/** 0.1.0 stored a day as the bare list of its reservations, and named the member in the index alone. */
export function checkedDay(value: unknown, date: string, index: StoredIndex): StoredDay | null {
  const stored = Array.isArray(value)
    ? { memberId: index.memberId, rightAt: index.rightAt[date], reservations: value, walkIns: [] }
    : Object(value);
  if (!Array.isArray(stored.reservations)) return null;
  const day: StoredDay = {
    ...stored,
    reservations: stored.reservations.map((row: object) => ({ ...ADDED_TO_RESERVATION, ...row })),
  };
  const isOfDate = (record: { date: string }): boolean => record.date === date;
  return isDay(day) && [...day.reservations, ...(day.walkIns ?? [])].every(isOfDate) ? day : null;
}

export function checkedWaiting(value: unknown): StoredWaiting | null {
  return isWaiting(value) ? (value as StoredWaiting) : null;
}

export function checkedTexts(value: unknown): string[] {
  return listOf(isText)(value) ? (value as string[]) : [];
}
