import {
  STATUS_OF_ERROR,
  type FieldProblems,
  type RefusalBody,
  type RefusalCode,
} from "@domain/errors";

const MESSAGES: Record<RefusalCode, string> = {
  bad_request: "The request could not be read",
  wrong_password: "Wrong e-mail address or password",
  wrong_code: "The code is wrong, used or expired",
  code_required: "This address is invited and needs its invitation code",
  unauthenticated: "Sign in first",
  forbidden: "You are not allowed to do this",
  no_venue: "No venue yet",
  signup_closed: "This server takes no new venues",
  not_found: "Not found",
  email_in_use: "This e-mail address is already in use",
  id_in_use: "This id is already in use",
  changed: "The record has changed since that version",
  too_large: "The body is larger than 64 KiB",
  unsupported_type: "The body must be application/json",
  invalid: "Some fields are wrong",
  last_admin: "At least one admin is required",
  rate_limited: "Too many requests",
  internal: "The server failed",
  unavailable: "The database is not available",
};

interface RefusalDetails {
  fields?: FieldProblems;
  retryAfterSeconds?: number;
}

/** An expected "no", which the caller receives as an error reply. */
export class Refusal extends Error {
  readonly httpStatus: number;
  readonly body: RefusalBody;
  readonly retryAfterSeconds?: number;

  constructor(error: RefusalCode, { fields, retryAfterSeconds }: RefusalDetails = {}) {
    super(MESSAGES[error]);
    this.httpStatus = STATUS_OF_ERROR[error];
    this.body = { error, message: this.message, fields };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const notFound = (): Refusal => new Refusal("not_found");

export function refuseIfChanged({ version }: { version: number }, ifVersion?: number): void {
  if (ifVersion !== undefined && ifVersion !== version) throw new Refusal("changed");
}
