import * as z from "zod";
import { MEMBER_ROLES, MEMBER_STATUSES, STATUSES, TABLE_TYPES } from "../vocabulary";

const instant = z.iso.datetime();

export const venueRecord = z.object({
  id: z.string(),
  name: z.string(),
  capacityNormal: z.int(),
  capacityOkey: z.int(),
  capacityGame: z.int(),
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

export const memberRecord = z.object({
  id: z.string(),
  venueId: z.string(),
  authUid: z.string().nullable(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(MEMBER_ROLES),
  status: z.enum(MEMBER_STATUSES),
  notifyNew: z.boolean(),
  notifyCancel: z.boolean(),
  notifyReminders: z.boolean(),
});
export type Member = z.infer<typeof memberRecord>;

export const codeRecord = z.object({ code: z.string() });
export type IssuedCode = z.infer<typeof codeRecord>;

export const invitationRecord = memberRecord.extend(codeRecord.shape);
export type Invitation = z.infer<typeof invitationRecord>;

export const signedInRecord = z.object({
  token: z.string(),
  member: memberRecord,
  venue: venueRecord,
});
export type SignedIn = z.infer<typeof signedInRecord>;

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
  status: z.enum(STATUSES),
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

export const reservationWithHistoryRecord = reservationRecord.extend({
  history: z.array(statusChangeRecord),
});
export type ReservationWithHistory = z.infer<typeof reservationWithHistoryRecord>;
