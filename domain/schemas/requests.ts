import * as z from "zod";
import { dayCountOf } from "../days";
import { DAYS_PER_READ, PARTY_SIZE, SERIES_WEEKS } from "../limits";
import { STATUSES, TABLE_TYPES } from "../vocabulary";
import {
  countField,
  dateField,
  idField,
  nameField,
  noteField,
  phoneField,
  stayField,
  tableNumbersField,
  timeField,
} from "./fields";

export const dayRangeQuery = z
  .object({ from: dateField, to: dateField })
  .superRefine((range, context) => {
    const days = dayCountOf(range);
    const problem = days < 1 ? "before_from" : days > DAYS_PER_READ ? "range_too_long" : null;
    if (problem) context.addIssue({ code: "custom", path: ["to"], message: problem });
  });

export const reservationFields = z.strictObject({
  tableType: z.enum(TABLE_TYPES),
  guestName: nameField,
  phone: phoneField,
  partySize: countField(PARTY_SIZE),
  date: dateField,
  time: timeField,
  note: noteField.optional(),
  minutes: stayField.optional(),
  tableNumbers: tableNumbersField.optional(),
});
export type ReservationFields = z.infer<typeof reservationFields>;

export const newReservationBody = reservationFields.extend({ id: idField.optional() });
export type NewReservationBody = z.infer<typeof newReservationBody>;

/** `id` names the weekly round. With that of an existing one, the dates extend it. */
export const seriesBody = reservationFields.omit({ date: true }).extend({
  id: idField.optional(),
  dates: z.array(dateField).min(SERIES_WEEKS.min, "required").max(SERIES_WEEKS.max, "too_long"),
});
export type SeriesBody = z.infer<typeof seriesBody>;

/** Also changes the later reservations of its weekly round. */
const later = z.boolean().optional();

export const reservationEditBody = reservationFields
  .partial()
  .extend({ ifVersion: z.int().optional(), later });
export type ReservationEditBody = z.infer<typeof reservationEditBody>;

/** With `tableNumbers`, a party is marked arrived and given its table in one write. */
export const statusBody = z.strictObject({
  status: z.enum(STATUSES),
  tableNumbers: tableNumbersField.optional(),
  later,
});
export type StatusBody = z.infer<typeof statusBody>;

export const leftBody = z.strictObject({ left: z.boolean() });

export const walkInFields = reservationFields
  .pick({ tableType: true, partySize: true, minutes: true, tableNumbers: true })
  .extend({ guestName: nameField.nullable().optional() });
export type WalkInFields = z.infer<typeof walkInFields>;

export const newWalkInBody = walkInFields.extend({ id: idField.optional() });
export type NewWalkInBody = z.infer<typeof newWalkInBody>;

export const walkInEditBody = walkInFields.partial().extend({ ifVersion: z.int().optional() });
export type WalkInEditBody = z.infer<typeof walkInEditBody>;

export const waitingFields = reservationFields
  .pick({ tableType: true, partySize: true, guestName: true })
  .extend({ phone: phoneField.nullable().optional() });
export type WaitingFields = z.infer<typeof waitingFields>;

/** `joinedAt` gives a party its place back, under a new id, when its removal is undone. */
export const newWaitingBody = waitingFields.extend({
  id: idField.optional(),
  joinedAt: z.iso.datetime().optional(),
});
export type NewWaitingBody = z.infer<typeof newWaitingBody>;

export const waitingEditBody = waitingFields.partial().extend({ ifVersion: z.int().optional() });
export type WaitingEditBody = z.infer<typeof waitingEditBody>;

export const seatBody = reservationFields.pick({ tableNumbers: true });
export type SeatBody = z.infer<typeof seatBody>;

export const availabilityQuery = z.object({
  date: dateField,
  time: timeField,
  minutes: z.coerce.number<string>().pipe(stayField.unwrap()).optional(),
});
export type AvailabilityQuery = z.infer<typeof availabilityQuery>;
