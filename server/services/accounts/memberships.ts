import { randomUUID } from "node:crypto";
import type { SelectQueryBuilder } from "kysely";
import { NAME_LENGTH } from "@domain/limits";
import { isoOf } from "@domain/venue-time";
import type { MemberStatus } from "@domain/vocabulary";
import type { Db, MemberRow, Tables } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";
import type { Work } from "@server/services/context";

/** The invited and the active members. */
export function teamOf(db: Db, venueId: string): SelectQueryBuilder<Tables, "members", MemberRow> {
  return db
    .selectFrom("members")
    .selectAll()
    .where("venueId", "=", venueId)
    .where("status", "!=", "removed");
}

export function teamMember(db: Db, venueId: string, id: string): Promise<MemberRow> {
  return teamOf(db, venueId).where("id", "=", id).executeTakeFirstOrThrow(notFound);
}

/** Looks in every venue. */
export function membershipOf(
  db: Db,
  email: string,
  status: MemberStatus
): Promise<MemberRow | undefined> {
  return db
    .selectFrom("members")
    .selectAll()
    .where("email", "=", email)
    .where("status", "=", status)
    .limit(1)
    .executeTakeFirst();
}

function nameFromAddress(email: string): string {
  return Array.from(email.slice(0, email.indexOf("@")))
    .slice(0, NAME_LENGTH.max)
    .join("");
}

type Newcomer = Pick<MemberRow, "venueId" | "email" | "role" | "status"> & Partial<MemberRow>;

export function addMember({ db, now }: Work, newcomer: Newcomer): Promise<MemberRow> {
  return db
    .insertInto("members")
    .values({
      ...newcomer,
      id: randomUUID(),
      displayName: newcomer.displayName ?? nameFromAddress(newcomer.email),
      notifyNew: 1,
      notifyCancel: 1,
      notifyReminders: 1,
      createdAt: isoOf(now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
