import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from "kysely";
import { ONE_MINUTE_MS } from "@domain/days";
import { isoOf } from "@domain/venue-time";
import type { Tables } from "@server/infrastructure/database/tables";
import { hashOfToken } from "@server/infrastructure/secrets";
import { Refusal } from "@server/refusal";
import type { Context, Work } from "@server/services/context";

const WINDOW_MS = 15 * ONE_MINUTE_MS;
const TRIES_PER_SECRET = 10;

export interface FailureCount {
  count: number;
  since: string;
}

/** The database holds no network address or e-mail of a failed attempt in clear. */
export const failureKey = (...parts: unknown[]): string => hashOfToken(JSON.stringify(parts));

/** A count from the future is over too: the clock had leapt ahead, and has come back. */
const isOver =
  (now: number) =>
  (
    eb: ExpressionBuilder<Tables, "signInFailures">
  ): ExpressionWrapper<Tables, "signInFailures", SqlBool> =>
    eb.or([eb("since", "<=", isoOf(now - WINDOW_MS)), eb("since", ">", isoOf(now + WINDOW_MS))]);

export function tooManyFailures({ clock }: Context, { since }: FailureCount): Refusal {
  const retryAfterSeconds = Math.ceil((Date.parse(since) + WINDOW_MS - clock.now()) / 1000);
  return new Refusal("rate_limited", { retryAfterSeconds: Math.max(1, retryAfterSeconds) });
}

export function failuresOf(
  { store, clock }: Context,
  key: string
): Promise<FailureCount | undefined> {
  return store.db
    .selectFrom("signInFailures")
    .select(["count", "since"])
    .where("key", "=", key)
    .where((eb) => eb.not(isOver(clock.now())(eb)))
    .executeTakeFirst();
}

export function countFailure({ store, clock }: Context, key: string): Promise<FailureCount> {
  const now = clock.now();
  return store.write(async (db) => {
    await db.deleteFrom("signInFailures").where("key", "=", key).where(isOver(now)).execute();
    return db
      .insertInto("signInFailures")
      .values({ key, count: 1, since: isoOf(now) })
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet((eb) => ({ count: eb("signInFailures.count", "+", 1) }))
      )
      .returning(["count", "since"])
      .executeTakeFirstOrThrow();
  });
}

/**
 * A try counts as failed until it is returned, so requests that arrive together, in however many
 * processes, get no extra ones. Gives the number of this try.
 */
export async function takeTry(context: Context, key: string): Promise<number> {
  const earlier = await failuresOf(context, key);
  if (earlier && earlier.count >= TRIES_PER_SECRET) throw tooManyFailures(context, earlier);
  const taken = await countFailure(context, key);
  if (taken.count > TRIES_PER_SECRET) throw tooManyFailures(context, taken);
  return taken.count;
}

export function returnTry({ store }: Context, key: string): Promise<void> {
  return store.write(async (db) => {
    await db
      .updateTable("signInFailures")
      .set((eb) => ({ count: eb("count", "-", 1) }))
      .where("key", "=", key)
      .execute();
    await db.deleteFrom("signInFailures").where("key", "=", key).where("count", "<=", 0).execute();
  });
}

export async function dropOldFailures({ db, now }: Work): Promise<void> {
  await db.deleteFrom("signInFailures").where(isOver(now)).execute();
}
