import { memberRecord, type Member } from "@domain/schemas/accounts";
import { readerOf, type Stored } from "./rows";

export interface AccountRow {
  id: string;
  email: string;
  passwordHash: string;
  /** Null for a password from before this was recorded. */
  passwordSetAt: string | null;
}

export interface MemberRow extends Stored<Member> {
  codeHash: string | null;
  codeExpiresAt: string | null;
  /** An admin's id, or "operator". Null for a code from before issuers were recorded. */
  codeIssuedBy: string | null;
  setupDismissed: 1 | null;
  createdAt: string;
}

interface SessionRow {
  /** The hash of the bearer token. */
  id: string;
  memberId: string;
  pushToken: string | null;
  /** Null for a sign-in from before this was recorded. */
  startedAt: string | null;
  lastUsedAt: string;
}

interface FailureCountRow {
  /** A hash of who was guessing at what. */
  key: string;
  count: number;
  since: string;
}

export interface TeamTables {
  accounts: AccountRow;
  members: MemberRow;
  sessions: SessionRow;
  signInFailures: FailureCountRow;
  /** A row to lock, for work that has no other. */
  locks: { name: "firstVenue" };
}

export const memberOf: (row: MemberRow) => Member = readerOf(memberRecord);
