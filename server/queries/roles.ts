import type { MemberRole } from "@domain/vocabulary";
import { preparedQuery, type Place } from "@server/infrastructure/database/prepared-read";

const findRole = preparedQuery<{ sessionId: string }, { role: MemberRole }>(({ db }, argument) =>
  db
    .selectFrom("sessions")
    .innerJoin("members", "members.id", "sessions.memberId")
    .select("role")
    .where("sessions.id", "=", argument("sessionId"))
    .where("status", "=", "active")
);

export async function roleOfSession(
  place: Place,
  sessionId: string
): Promise<MemberRole | undefined> {
  return (await findRole(place, { sessionId }))[0]?.role;
}
