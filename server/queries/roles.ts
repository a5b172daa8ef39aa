import type { MemberRole } from "@domain/vocabulary";
import type { Db } from "@server/infrastructure/database/tables";

export async function roleOfSession(db: Db, sessionId: string): Promise<MemberRole | undefined> {
  const found = await db
    .selectFrom("sessions")
    .innerJoin("members", "members.id", "sessions.memberId")
    .select("role")
    .where("sessions.id", "=", sessionId)
    .where("status", "=", "active")
    .executeTakeFirst();
  return found?.role;
}
