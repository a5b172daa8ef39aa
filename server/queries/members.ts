import type { SelectQueryBuilder } from "kysely";
import type { MemberStatus } from "@domain/vocabulary";
import type { Db, MemberRow, Tables } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";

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
