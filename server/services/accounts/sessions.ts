import type { ExpressionOrFactory, SqlBool } from "kysely";
import { ONE_DAY_MS, ONE_MINUTE_MS } from "@domain/days";
import type { SignedIn } from "@domain/schemas/accounts";
import { isoOf } from "@domain/venue-time";
import type { MemberRole } from "@domain/vocabulary";
import { memberOf, type MemberRow, type Tables } from "@server/infrastructure/database/tables";
import { hashOfToken, randomToken } from "@server/infrastructure/secrets";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { activeSession } from "@server/queries/sessions";
import { venueById } from "@server/queries/venues";

const UNUSED_LIFETIME_MS = 90 * ONE_DAY_MS;
const USE_RECORDED_EVERY_MS = ONE_MINUTE_MS;

export interface Caller extends Actor {
  role: MemberRole;
  /** The venue's change counter as the request began. */
  venueChanges: number;
}

export async function startSession({ db, now }: Work, member: MemberRow): Promise<SignedIn> {
  const token = randomToken();
  await db
    .insertInto("sessions")
    .values({
      id: hashOfToken(token),
      memberId: member.id,
      startedAt: isoOf(now),
      lastUsedAt: isoOf(now),
    })
    .execute();
  return { token, member: memberOf(member), venue: await venueById(db, member.venueId) };
}

/** Their sockets are closed, and their waiting notifications go with them. */
async function endSessions(
  { db, live }: Work,
  which: ExpressionOrFactory<Tables, "sessions", SqlBool>
): Promise<void> {
  const ended = await db
    .deleteFrom("sessions")
    .where(which)
    .returning(({ selectFrom }) => [
      "id",
      selectFrom("members")
        .select("venueId")
        .whereRef("members.id", "=", "memberId")
        .$asScalar()
        .$notNull()
        .as("venueId"),
    ])
    .execute();
  for (const { id, venueId } of ended) live.disconnect(venueId, [id]);
}

export function endSessionsOfMember(work: Work, memberId: string): Promise<void> {
  return endSessions(work, (eb) => eb("memberId", "=", memberId));
}

export function endOtherSessions(work: Work, { memberId, sessionId }: Actor): Promise<void> {
  return endSessions(work, (eb) => eb("memberId", "=", memberId).and("id", "!=", sessionId));
}

export function endOwnSession(context: Context, actor: Actor): Promise<void> {
  const { sessionId } = actor;
  return transactInVenue(context, actor, (work) =>
    endSessions(work, (eb) => eb("id", "=", sessionId))
  );
}

/**
 * The clock may have leapt ahead and be about to come back, so it does not decide this. An old
 * sign-in does: its last use moves on by less than a lifetime at once, and so no leap puts it two
 * lifetimes past a sign-in that was valid.
 */
export async function endUnusedSessions(work: Work): Promise<void> {
  const { reached } = await work.db
    .selectFrom("sessions")
    .select(({ fn }) => fn.max<string | null>("lastUsedAt").as("reached"))
    .where((eb) =>
      eb("startedAt", "is", null).or("startedAt", "<=", isoOf(work.now - UNUSED_LIFETIME_MS))
    )
    .executeTakeFirstOrThrow();
  if (!reached) return;
  const longOver = Math.min(Date.parse(reached), work.now) - 2 * UNUSED_LIFETIME_MS;
  await endSessions(work, (eb) => eb("lastUsedAt", "<=", isoOf(longOver)));
}

// Nothing waits for this, so reads go on while the database takes no writes.
function recordUse({ store, report }: Context, sessionId: string, now: number): void {
  store
    .write((db) =>
      db
        .updateTable("sessions")
        .set({ lastUsedAt: isoOf(now) })
        .where("id", "=", sessionId)
        .execute()
    )
    .catch(report);
}

export async function callerOf(context: Context, token: string): Promise<Caller | null> {
  const sessionId = hashOfToken(token);
  const found = await activeSession(context.store, sessionId);
  if (!found) return null;
  const now = context.clock.now();
  const unusedMs = now - Date.parse(found.lastUsedAt);
  if (unusedMs >= UNUSED_LIFETIME_MS) return null;
  if (unusedMs >= USE_RECORDED_EVERY_MS) recordUse(context, sessionId, now);
  const { memberId, venueId, role, venueChanges } = found;
  return { sessionId, memberId, venueId, role, venueChanges };
}
