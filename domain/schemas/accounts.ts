import * as z from "zod";
import { PASSWORD_LENGTH } from "../limits";
import { textProblem, tidyCode } from "../text";
import { MEMBER_ROLES, MEMBER_STATUSES } from "../vocabulary";
import { emailField, nameField, passwordField, zoneField } from "./fields";
import { venueRecord } from "./records";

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

export const signUpBody = z.strictObject({
  email: emailField,
  password: passwordField(PASSWORD_LENGTH),
  venueName: nameField,
  timezone: zoneField.optional(),
});
export type SignUpBody = z.infer<typeof signUpBody>;

const knownPasswordField = passwordField({ ...PASSWORD_LENGTH, min: 1 });

/** With a code the password is a new one, so only then does its minimum length apply. */
export const signInBody = z
  .strictObject({
    email: emailField,
    password: knownPasswordField,
    code: z.string().overwrite(tidyCode).optional(),
  })
  .superRefine(({ password, code }, context) => {
    const problem = code ? textProblem(password, PASSWORD_LENGTH) : null;
    if (problem) context.addIssue({ code: "custom", path: ["password"], message: problem });
  });
export type SignInBody = z.infer<typeof signInBody>;

export const passwordChangeBody = z.strictObject({
  password: knownPasswordField,
  newPassword: passwordField(PASSWORD_LENGTH),
});
export type PasswordChangeBody = z.infer<typeof passwordChangeBody>;

export const authOptionsRecord = z.object({ signUp: z.boolean(), now: z.iso.datetime() });
export type AuthOptions = z.infer<typeof authOptionsRecord>;

export const setupRecord = z.object({
  isDismissed: z.boolean(),
  hasTeam: z.boolean(),
  hasImport: z.boolean(),
});
export type Setup = z.infer<typeof setupRecord>;

const toggles = { notifyNew: z.boolean(), notifyCancel: z.boolean(), notifyReminders: z.boolean() };

export const inviteBody = z.strictObject({
  email: emailField,
  role: z.enum(MEMBER_ROLES),
  displayName: nameField.optional(),
});
export type InviteBody = z.infer<typeof inviteBody>;

export const memberEditBody = inviteBody.omit({ email: true }).extend(toggles).partial();
export type MemberEditBody = z.infer<typeof memberEditBody>;

export const selfEditBody = z
  .strictObject({
    pushToken: z
      .string()
      .regex(/^[ -~]{1,200}$/)
      .nullable(),
    ...toggles,
  })
  .partial();
export type SelfEditBody = z.infer<typeof selfEditBody>;
