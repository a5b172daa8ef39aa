import * as z from "zod";
import { dayCountOf } from "../days";
import { DAYS_PER_READ, PARTY_SIZE, PASSWORD_LENGTH, TABLES_PER_TYPE } from "../limits";
import { textProblem, tidyCode } from "../text";
import { MEMBER_ROLES, STATUSES, TABLE_TYPES } from "../vocabulary";
import {
  countField,
  dateField,
  emailField,
  idField,
  nameField,
  noteField,
  passwordField,
  phoneField,
  timeField,
  zoneField,
} from "./fields";

export const signUpBody = z.strictObject({
  email: emailField,
  password: passwordField(PASSWORD_LENGTH),
  venueName: nameField,
  timezone: zoneField.optional(),
});
export type SignUpBody = z.infer<typeof signUpBody>;

/** With a code the password is a new one, so only then does its minimum length apply. */
export const signInBody = z
  .strictObject({
    email: emailField,
    password: passwordField({ ...PASSWORD_LENGTH, min: 1 }),
    code: z.string().overwrite(tidyCode).optional(),
  })
  .superRefine(({ password, code }, context) => {
    const problem = code ? textProblem(password, PASSWORD_LENGTH) : null;
    if (problem) context.addIssue({ code: "custom", path: ["password"], message: problem });
  });
export type SignInBody = z.infer<typeof signInBody>;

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
});
export type ReservationFields = z.infer<typeof reservationFields>;

export const newReservationBody = reservationFields.extend({ id: idField.optional() });
export type NewReservationBody = z.infer<typeof newReservationBody>;

export const reservationEditBody = reservationFields.partial();
export type ReservationEditBody = z.infer<typeof reservationEditBody>;

export const statusBody = z.strictObject({ status: z.enum(STATUSES) });

const capacityField = countField(TABLES_PER_TYPE);

export const venueEditBody = z
  .strictObject({
    name: nameField,
    timezone: zoneField,
    capacityNormal: capacityField,
    capacityOkey: capacityField,
    capacityGame: capacityField,
  })
  .partial();
export type VenueEditBody = z.infer<typeof venueEditBody>;

export const inviteBody = z.strictObject({
  email: emailField,
  role: z.enum(MEMBER_ROLES),
  displayName: nameField.optional(),
});
export type InviteBody = z.infer<typeof inviteBody>;

export const memberEditBody = inviteBody.omit({ email: true }).partial();
export type MemberEditBody = z.infer<typeof memberEditBody>;

export const selfEditBody = z
  .strictObject({
    pushToken: z
      .string()
      .regex(/^[ -~]{1,200}$/)
      .nullable(),
    notifyNew: z.boolean(),
    notifyCancel: z.boolean(),
    notifyReminders: z.boolean(),
  })
  .partial();
export type SelfEditBody = z.infer<typeof selfEditBody>;
