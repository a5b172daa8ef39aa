import type { SelectQueryBuilder } from "kysely";
import type { MemberStatus } from "@domain/vocabulary";
import type { Db, MemberRow, Tables } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";

type Members = SelectQueryBuilder<Tables, "members", MemberRow>;

const invitedOrActive = (db: Db): Members =>
  db.selectFrom("members").selectAll().where("status", "!=", "removed");

export function teamOf(db: Db, venueId: string): Members {
  return invitedOrActive(db).where("venueId", "=", venueId);
}

export function teamMember(db: Db, venueId: string, id: string): Promise<MemberRow> {
  return teamOf(db, venueId).where("id", "=", id).executeTakeFirstOrThrow(notFound);
}

/** Looks in every venue. */
export function membershipsOf(db: Db, email: string): Members {
  return invitedOrActive(db).where("email", "=", email);
}

export function membershipOf(
  db: Db,
  email: string,
  status: MemberStatus
): Promise<MemberRow | undefined> {
  return membershipsOf(db, email).where("status", "=", status).limit(1).executeTakeFirst();
}
