import { randomUUID } from "node:crypto";
import { NAME_LENGTH } from "@domain/limits";
import { isoOf } from "@domain/venue-time";
import type { MemberRow } from "@server/infrastructure/database/tables";
import type { Work } from "@server/services/context";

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
