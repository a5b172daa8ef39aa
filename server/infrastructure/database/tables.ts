import type { Kysely } from "kysely";
import type { Member, Reservation, StatusChange, Venue } from "@domain/schemas/records";
import type { NotificationKind } from "@domain/vocabulary";

/** SQLite takes no booleans, so both databases store them as 0 and 1. */
type Stored<Fields> = {
  [Name in keyof Fields]: NonNullable<Fields[Name]> extends boolean ? 0 | 1 : Fields[Name];
};

export interface AccountRow {
  id: string;
  email: string;
  passwordHash: string;
}

export interface MemberRow extends Stored<Member> {
  codeHash: string | null;
  codeExpiresAt: string | null;
  createdAt: string;
}

interface SessionRow {
  /** The hash of the bearer token. */
  id: string;
  memberId: string;
  pushToken: string | null;
  lastUsedAt: string;
}

export type StoredReservation = Stored<Reservation>;

interface StatusChangeRow extends Omit<StatusChange, "byName"> {
  /** The reservation's version after the change. It orders changes made in one millisecond. */
  version: number;
}

/** A notification that one device has not acknowledged yet. */
interface NotificationRow {
  sessionId: string;
  key: string;
  kind: NotificationKind;
  reservationId: string;
  createdAt: string;
}

export interface Tables {
  venues: Venue;
  accounts: AccountRow;
  members: MemberRow;
  sessions: SessionRow;
  reservations: StoredReservation;
  statusChanges: StatusChangeRow;
  notifications: NotificationRow;
}

export type Db = Kysely<Tables>;

export function rowOf<Fields extends object>(fields: Fields): Stored<Fields> {
  const row: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(fields)) {
    row[name] = typeof value === "boolean" ? Number(value) : value;
  }
  return row as Stored<Fields>;
}

export function reservationOf(row: StoredReservation): Reservation {
  return { ...row, reminded30: row.reminded30 === 1, reminded15: row.reminded15 === 1 };
}

export function memberOf(row: MemberRow): Member {
  const { codeHash, codeExpiresAt, createdAt, ...shown } = row;
  return {
    ...shown,
    notifyNew: row.notifyNew === 1,
    notifyCancel: row.notifyCancel === 1,
    notifyReminders: row.notifyReminders === 1,
  };
}
