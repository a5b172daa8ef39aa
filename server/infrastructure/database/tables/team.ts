import { memberRecord, type Member } from "@domain/schemas/accounts";
import { readerOf, type Stored } from "./rows";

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

export interface TeamTables {
  accounts: AccountRow;
  members: MemberRow;
  sessions: SessionRow;
}

export const memberOf: (row: MemberRow) => Member = readerOf(memberRecord);
