import type { Generated } from "kysely";
import {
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
import { readerOf, type Stored } from "./rows";

type WithDefault = "tableNames" | "hoursByDate" | "closures";

interface VenueRow
  extends Omit<Stored<Venue>, WithDefault>, Record<WithDefault, Generated<string>> {
  /** Counts the venue's writes, so that a process or a cache can tell that it has missed one. */
  changes: Generated<number>;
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

interface EditRow extends Stored<Omit<ReservationEdit, "byName">> {
  reservationId: string;
  version: number;
}

export interface BookingTables {
  venues: VenueRow;
  reservations: StoredReservation;
  statusChanges: StatusChangeRow;
  edits: EditRow;
  notifications: NotificationRow;
  walkIns: Stored<WalkIn>;
  waitingParties: Stored<WaitingParty>;
  /** Of every kind of record, so that a late retry does not create one again. */
  deletedIds: { id: string };
  bulkJobs: { id: string; venueId: string; kind: string; progress: string; createdAt: string };
}

export const venueOf = readerOf(venueRecord);
export const reservationOf = readerOf(reservationRecord);
export const walkInOf = readerOf(walkInRecord);
export const waitingPartyOf = readerOf(waitingPartyRecord);
