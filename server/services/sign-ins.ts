import { sql, type ExpressionOrFactory, type SqlBool } from "kysely";
import { DAY_MS, MINUTE_MS } from "@domain/days";
import type { SignedIn } from "@domain/schemas/records";
import { isoOf } from "@domain/venue-time";
import type { MemberRole } from "@domain/vocabulary";
import { preparedRead } from "@server/infrastructure/database/prepared-read";
import { memberOf, type MemberRow, type Tables } from "@server/infrastructure/database/tables";
import { hashOfToken, randomToken } from "@server/infrastructure/secrets";
import { transactInVenue, type Actor, type Context, type Work } from "./context";
import { venueById } from "./venues";

const UNUSED_LIFETIME_MS = 90 * DAY_MS;
const USE_RECORDED_EVERY_MS = MINUTE_MS;

export interface Caller extends Actor {
  role: MemberRole;
}

export async function startSignIn({ db, now }: Work, member: MemberRow): Promise<SignedIn> {
  const token = randomToken();
  await db
    .insertInto("signIns")
    .values({ id: hashOfToken(token), memberId: member.id, lastUsedAt: isoOf(now) })
    .execute();
  return { token, member: memberOf(member), venue: await venueById(db, member.venueId) };
}

/** Their sockets are closed, and their waiting notices go with them. */
async function endSignIns(
  { db, live }: Work,
  which: ExpressionOrFactory<Tables, "signIns", SqlBool>
): Promise<void> {
  const ended = await db.deleteFrom("signIns").where(which).returning("id").execute();
  live.disconnect(ended.map(({ id }) => id));
}

export function endSignInsOfMember(work: Work, memberId: string): Promise<void> {
  return endSignIns(work, (eb) => eb("memberId", "=", memberId));
}

export function endOwnSignIn(context: Context, { signInId, venueId }: Actor): Promise<void> {
  return transactInVenue(context, venueId, (work) =>
    endSignIns(work, (eb) => eb("id", "=", signInId))
  );
}

export function endUnusedSignIns(work: Work): Promise<void> {
  return endSignIns(work, (eb) => eb("lastUsedAt", "<=", isoOf(work.now - UNUSED_LIFETIME_MS)));
}

// Nothing waits for this, so reads go on while the database takes no writes.
function recordUse({ store, report }: Context, signInId: string, now: number): void {
  store
    .write((db) =>
      db
        .updateTable("signIns")
        .set({ lastUsedAt: isoOf(now) })
        .where("id", "=", signInId)
        .execute()
    )
    .catch(report);
}

const findSignIn = preparedRead<"signInId", Omit<Caller, "signInId"> & { lastUsedAt: string }>(
  ({ db }, argument) =>
    db
      .selectFrom("signIns")
      .innerJoin("members", "members.id", "signIns.memberId")
      .select(["memberId", "venueId", "role", "lastUsedAt"])
      .where("signIns.id", "=", argument("signInId"))
      .where("status", "=", sql.lit("active" as const))
);

export async function callerOf(context: Context, token: string): Promise<Caller | null> {
  const signInId = hashOfToken(token);
  const found = await findSignIn(context.store, { signInId });
  if (!found) return null;
  const now = context.clock.now();
  const unusedMs = now - Date.parse(found.lastUsedAt);
  if (unusedMs >= UNUSED_LIFETIME_MS) return null;
  if (unusedMs >= USE_RECORDED_EVERY_MS) recordUse(context, signInId, now);
  return { signInId, memberId: found.memberId, venueId: found.venueId, role: found.role };
}
