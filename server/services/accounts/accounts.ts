import { randomUUID } from "node:crypto";
import type { SignedIn, SignInBody, SignUpBody } from "@domain/schemas/accounts";
import type { AccountRow, Db, MemberRow } from "@server/infrastructure/database/tables";
import { hashOfCode, hashOfPassword, passwordMatches } from "@server/infrastructure/secrets";
import { Refusal } from "@server/refusal";
import { spendCode } from "./codes";
import { transact, type Context, type Work } from "@server/services/context";
import { addMember } from "./memberships";
import { membershipOf } from "@server/queries/members";
import { endSessionsOfMember, startSession } from "./sessions";
import { addVenue, isUnusedVenue } from "@server/services/venues/venues";

/** Creates the account if there is none. Work on one address takes turns from here on. */
function lockAccount(db: Db, email: string, passwordHash: string): Promise<AccountRow> {
  return db
    .insertInto("accounts")
    .values({ id: randomUUID(), email, passwordHash })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function storePassword(db: Db, accountId: string, passwordHash: string): Promise<void> {
  await db.updateTable("accounts").set({ passwordHash }).where("id", "=", accountId).execute();
}

/**
 * The stored hash, if the password fits it. Hashing is too slow for a transaction, which compares
 * this with the hash that it finds.
 */
async function provenHash(db: Db, { email, password }: SignInBody): Promise<string | undefined> {
  const account = await db
    .selectFrom("accounts")
    .select("passwordHash")
    .where("email", "=", email)
    .executeTakeFirst();
  return (await passwordMatches(password, account?.passwordHash))
    ? account?.passwordHash
    : undefined;
}

export async function signUp(context: Context, body: SignUpBody): Promise<SignedIn> {
  const { email, venueName, timezone } = body;
  const passwordHash = await hashOfPassword(body.password);
  return transact(context, async (work) => {
    const venueId = await addVenue(work, venueName, timezone);
    const account = await lockAccount(work.db, email, passwordHash);
    if (await membershipOf(work.db, email, "active")) throw new Refusal("email_in_use");
    await storePassword(work.db, account.id, passwordHash);
    const founder = await addMember(work, {
      venueId,
      email,
      role: "admin",
      status: "active",
      authUid: account.id,
    });
    return startSession(work, founder);
  });
}

async function signInByPassword(context: Context, body: SignInBody): Promise<SignedIn> {
  const { db } = context.store;
  const proven = await provenHash(db, body);
  const isActive = await membershipOf(db, body.email, "active");
  if (!isActive && (await membershipOf(db, body.email, "invited")))
    throw new Refusal("code_required");
  if (!proven) throw new Refusal("wrong_password");
  return transact(context, async (work) => {
    const account = await lockAccount(work.db, body.email, proven);
    if (account.passwordHash !== proven) throw new Refusal("wrong_password");
    const member = await membershipOf(work.db, body.email, "active");
    if (!member) throw new Refusal("no_venue");
    return startSession(work, member);
  });
}

async function giveUpMistakenVenue(work: Work, founder: MemberRow): Promise<void> {
  if (!(await isUnusedVenue(work, founder))) throw new Refusal("email_in_use");
  await endSessionsOfMember(work, founder.id);
  await work.db.deleteFrom("venues").where("id", "=", founder.venueId).execute();
}

async function join({ db, live }: Work, invited: MemberRow, authUid: string): Promise<MemberRow> {
  const changes = { status: "active", authUid } as const;
  await db.updateTable("members").set(changes).where("id", "=", invited.id).execute();
  live.announce(invited.venueId, "member:changed", { id: invited.id });
  return { ...invited, ...changes };
}

async function signInByCode(context: Context, body: SignInBody, code: string): Promise<SignedIn> {
  const [codeHash, passwordHash, proven] = await Promise.all([
    hashOfCode(code, body.email),
    hashOfPassword(body.password),
    provenHash(context.store.db, body),
  ]);
  return transact(context, async (work) => {
    const account = await lockAccount(work.db, body.email, passwordHash);
    const holder = await spendCode(work, body.email, codeHash);
    const active = await membershipOf(work.db, body.email, "active");
    if (active && active.id !== holder.id) {
      if (account.passwordHash !== proven) throw new Refusal("email_in_use");
      await giveUpMistakenVenue(work, active);
    } else {
      await storePassword(work.db, account.id, passwordHash);
      await endSessionsOfMember(work, holder.id);
    }
    const member = holder.status === "invited" ? await join(work, holder, account.id) : holder;
    return startSession(work, member);
  });
}

export function signIn(context: Context, body: SignInBody): Promise<SignedIn> {
  return body.code ? signInByCode(context, body, body.code) : signInByPassword(context, body);
}
