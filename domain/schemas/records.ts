import * as z from "zod";
import { STATUSES, TABLE_TYPES } from "../vocabulary";

const instant = z.iso.datetime();

const openingHours = z.object({ opens: z.string(), closes: z.string() });

export const venueRecord = z.object({
  id: z.string(),
  name: z.string(),
  capacityNormal: z.int(),
  capacityOkey: z.int(),
  capacityGame: z.int(),
  stayNormal: z.int().nullable(),
  stayOkey: z.int().nullable(),
  stayGame: z.int().nullable(),
  /** For each type, the names from table 1 on. An empty or missing one leaves the number. */
  tableNames: z.record(z.enum(TABLE_TYPES), z.array(z.string())),
  /** Seven nights from Monday's, with null for a closed one. Null while no hours are set. */
  hoursByWeekday: z.array(openingHours.nullable()).nullable(),
  hoursByDate: z.array(openingHours.extend({ date: z.iso.date() })),
  closures: z.array(z.object({ from: z.iso.date(), to: z.iso.date() })),
  keepGuestsMonths: z.int().nullable(),
  timezone: z.string(),
  createdAt: instant,
  version: z.int(),
});
export type Venue = z.infer<typeof venueRecord>;

export const venueClockRecord = z.object({
  now: instant,
  offsets: z.array(z.object({ from: instant, minutes: z.int() })),
});
export type VenueClock = z.infer<typeof venueClockRecord>;

export const reservationRecord = z.object({
  id: z.string(),
  venueId: z.string(),
  tableType: z.enum(TABLE_TYPES),
  guestName: z.string(),
  phone: z.string(),
  partySize: z.int(),
  date: z.iso.date(),
  time: z.string(),
  startsAt: instant,
  note: z.string().nullable(),
  minutes: z.int().nullable(),
  tableNumbers: z.array(z.int()),
  status: z.enum(STATUSES),
  leftAt: instant.nullable(),
  /** Null once the guest is erased, which also empties the name, the phone and the note. */
  guestId: z.string().nullable(),
  /** The same on all reservations of a weekly round. */
  seriesId: z.string().nullable(),
  createdBy: z.string(),
  createdAt: instant,
  updatedAt: instant,
  reminded30: z.boolean(),
  reminded15: z.boolean(),
  version: z.int(),
});
export type Reservation = z.infer<typeof reservationRecord>;

export const statusChangeRecord = z.object({
  id: z.string(),
  reservationId: z.string(),
  from: z.enum(STATUSES),
  to: z.enum(STATUSES),
  byMemberId: z.string(),
  byName: z.string(),
  at: instant,
});
export type StatusChange = z.infer<typeof statusChangeRecord>;

/** The fields whose edits are kept. */
export const trackedFields = reservationRecord.pick({
  date: true,
  time: true,
  partySize: true,
  tableType: true,
  tableNumbers: true,
});
export type TrackedFields = z.infer<typeof trackedFields>;

/** `from` and `to` hold the fields that one edit changed. */
export const editRecord = z.object({
  from: trackedFields.partial(),
  to: trackedFields.partial(),
  byMemberId: z.string(),
  byName: z.string(),
  at: instant,
});
export type ReservationEdit = z.infer<typeof editRecord>;

export const reservationWithHistoryRecord = reservationRecord.extend({
  history: z.array(statusChangeRecord),
  edits: z.array(editRecord),
  createdByName: z.string(),
  /** How many reservations of its weekly round come later. */
  laterInSeries: z.int(),
});
export type ReservationWithHistory = z.infer<typeof reservationWithHistoryRecord>;

const partyRecord = reservationRecord.pick({
  id: true,
  venueId: true,
  tableType: true,
  partySize: true,
  version: true,
});

export const walkInRecord = partyRecord.extend({
  guestName: z.string().nullable(),
  date: z.iso.date(),
  /** The minute at which it was entered, which need not be a quarter hour. */
  time: z.string(),
  startsAt: instant,
  minutes: z.int().nullable(),
  tableNumbers: z.array(z.int()),
  leftAt: instant.nullable(),
  createdBy: z.string(),
});
export type WalkIn = z.infer<typeof walkInRecord>;

export const waitingPartyRecord = partyRecord.extend({
  guestName: z.string(),
  phone: z.string().nullable(),
  joinedAt: instant,
});
export type WaitingParty = z.infer<typeof waitingPartyRecord>;

const wallClockRecord = reservationRecord.pick({ date: true, time: true });

export const queuedPartyRecord = waitingPartyRecord.extend({
  expected: wallClockRecord.nullable(),
});
export type QueuedParty = z.infer<typeof queuedPartyRecord>;

export const availabilityRecord = z.record(
  z.enum(TABLE_TYPES),
  z.object({ free: z.int(), nextFree: wallClockRecord.nullable() })
);
export type AvailabilityReply = z.infer<typeof availabilityRecord>;
