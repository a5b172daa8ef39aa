import { nightOf } from "@domain/nights";
import { wordsOfName } from "@domain/search";
import type { Generated } from "kysely";
import {
  editRecord,
  reservationRecord,
  venueRecord,
  waitingPartyRecord,
  walkInRecord,
  type Reservation,
  type ReservationEdit,
  type StatusChange,
  type Venue,
  type WaitingParty,
  type WalkIn,
} from "@domain/schemas/records";
import type { NotificationKind } from "@domain/vocabulary";
import { readerOf, rowOf, type Stored } from "./rows";

type WithDefault = "tableNames" | "hoursByDate" | "closures";

interface VenueRow
  extends Omit<Stored<Venue>, WithDefault>, Record<WithDefault, Generated<string>> {
  /** Counts the venue's writes, so that a process or a cache can tell that it has missed one. */
  changes: Generated<number>;
  /** Guests with no reservation from this date on are erased. Null without a period. */
  erasedBefore: string | null;
}

export interface StoredReservation extends Stored<Reservation> {
  night: string;
  /** The words by which a search finds its name, each after a space. */
  nameWords: string;
}

interface ReservationRow extends StoredReservation {
  /** Whether a member has changed it. A change of zone and an erasure raise only its version. */
  edited: Generated<0 | 1>;
}

interface WalkInRow extends Stored<WalkIn> {
  /** For a party from the waitlist, its phone or "". Its name goes with this at the night's end. */
  waitedAs: string | null;
}

interface StatusChangeRow extends Omit<StatusChange, "byName"> {
  /** The reservation's version after the change. It orders changes made in one millisecond. */
  version: number;
}

/** A notification that one device has not acknowledged yet. */
interface WaitingNotificationRow {
  sessionId: string;
  key: string;
  kind: NotificationKind;
  reservationId: string;
  createdAt: string;
}

interface EditRow extends Stored<Omit<ReservationEdit, "byName">> {
  reservationId: string;
  version: number;
}

export interface BookingTables {
  venues: VenueRow;
  reservations: ReservationRow;
  statusChanges: StatusChangeRow;
  edits: EditRow;
  notifications: WaitingNotificationRow;
  walkIns: WalkInRow;
  waitingParties: Stored<WaitingParty>;
  /** Of every kind of record, so that a late retry does not create one again. */
  deletedIds: { id: string };
  /** Of erased reservations, so that a restore can erase them again. */
  erasedIds: { id: string };
  /** For the same end. See `markOf`. */
  erasedGuests: { id: string; mark: number };
  /** A change of zone that is under way, and the last reservation that it has reached. */
  retimings: { venueId: string; reached: string | null };
  guests: { id: string; venueId: string; phone: string; note: string | null };
  guestWords: { venueId: string; word: string; guestId: string };
}

export const venueOf = readerOf(venueRecord);
export const reservationOf = readerOf(reservationRecord);
export const editOf = readerOf(editRecord);
export const walkInOf = readerOf(walkInRecord);
export const waitingPartyOf = readerOf(waitingPartyRecord);

export function reservationRowOf(reservation: Reservation): StoredReservation {
  const nameWords = ` ${wordsOfName(reservation.guestName).join(" ")}`;
  return { night: nightOf(reservation), nameWords, ...rowOf(reservation) };
}
