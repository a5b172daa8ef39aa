import { randomUUID } from "node:crypto";
import type { PasswordChangeBody } from "@domain/schemas/accounts";
import { isoOf } from "@domain/venue-time";
import type { AccountRow, Db } from "@server/infrastructure/database/tables";
import { hashOfPassword, passwordMatches } from "@server/infrastructure/secrets";
import { Refusal } from "@server/refusal";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { NO_CODE, storeCode } from "./codes";
import { failureKey, takeTry, returnTry } from "./failure-counts";
import { endOtherSessions } from "./sessions";

/** Creates the account if there is none. Work on one address takes turns from here on. */
export function lockAccount(db: Db, email: string, passwordHash: string): Promise<AccountRow> {
  return db
    .insertInto("accounts")
    .values({ id: randomUUID(), email, passwordHash })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function storePassword(work: Work, id: string, passwordHash: string): Promise<void> {
  const changes = { passwordHash, passwordSetAt: isoOf(work.now) };
  await work.db.updateTable("accounts").set(changes).where("id", "=", id).execute();
}

export async function storedHash(db: Db, email: string): Promise<string | undefined> {
  const account = await db
    .selectFrom("accounts")
    .select("passwordHash")
    .where("email", "=", email)
    .executeTakeFirst();
  return account?.passwordHash;
}

/**
 * The stored hash, if the password fits it. Hashing is too slow for a transaction, which compares
 * this with the hash that it finds.
 */
export async function provenHash(
  db: Db,
  { email, password }: { email: string; password: string }
): Promise<string | undefined> {
  const stored = await storedHash(db, email);
  return (await passwordMatches(password, stored)) ? stored : undefined;
}

const wrongPassword = (): Refusal => new Refusal("invalid", { fields: { password: "invalid" } });

/** Every other way into the account ends with the old password: sign-ins, and an open code. */
export async function replaceOwnPassword(
  context: Context,
  actor: Actor,
  { password, newPassword }: PasswordChangeBody
): Promise<void> {
  const { email, passwordHash: stored } = await context.store.db
    .selectFrom("members")
    .innerJoin("accounts", "accounts.id", "members.authUid")
    .select(["accounts.email", "passwordHash"])
    .where("members.id", "=", actor.memberId)
    .executeTakeFirstOrThrow(() => new Refusal("unauthenticated"));
  const key = failureKey("change", email, stored);
  await takeTry(context, key);
  if (!(await passwordMatches(password, stored))) throw wrongPassword();
  await returnTry(context, key);
  const passwordHash = await hashOfPassword(newPassword);
  await transactInVenue(context, actor, async (work) => {
    const account = await lockAccount(work.db, email, stored);
    if (account.passwordHash !== stored) throw wrongPassword();
    await storePassword(work, account.id, passwordHash);
    await storeCode(work.db, actor.memberId, NO_CODE);
    await endOtherSessions(work, actor);
  });
}
