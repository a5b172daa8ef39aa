import type { SignedIn, SignInBody, SignUpBody } from "@domain/schemas/accounts";
import type { Db, MemberRow } from "@server/infrastructure/database/tables";
import { hashOfCode, hashOfPassword } from "@server/infrastructure/secrets";
import { membershipOf } from "@server/queries/members";
import { Refusal } from "@server/refusal";
import { transact, type Context, type Work } from "@server/services/context";
import { addVenue, isUnusedVenue } from "@server/services/venues/venues";
import { storedSpelling } from "./addresses";
import { spendCode } from "./codes";
import { addMember } from "./memberships";
import { lockAccount, provenHash, storePassword } from "./passwords";
import { endSessionsOfMember, startSession } from "./sessions";

/** Which venue a caller may create. */
export type SignUpRight = "any" | "first" | "none";

export async function maySignUp(db: Db, right: SignUpRight): Promise<boolean> {
  if (right !== "first") return right === "any";
  return !(await db.selectFrom("venues").select("id").limit(1).executeTakeFirst());
}

async function claimFirstVenue(db: Db): Promise<void> {
  const lock = { name: "firstVenue" } as const;
  await db
    .insertInto("locks")
    .values(lock)
    .onConflict((conflict) => conflict.column("name").doUpdateSet(lock))
    .execute();
  if (!(await maySignUp(db, "first"))) throw new Refusal("signup_closed");
}

export async function signUp(
  context: Context,
  body: SignUpBody,
  right: SignUpRight = "any"
): Promise<SignedIn> {
  if (!(await maySignUp(context.store.db, right))) throw new Refusal("signup_closed");
  const email = await storedSpelling(context.store.db, body.email);
  const passwordHash = await hashOfPassword(body.password);
  return transact(context, async (work) => {
    if (right === "first") await claimFirstVenue(work.db);
    const venueId = await addVenue(work, body.venueName, body.timezone);
    const account = await lockAccount(work.db, email, passwordHash);
    if (await membershipOf(work.db, email, "active")) throw new Refusal("email_in_use");
    await storePassword(work, account.id, passwordHash);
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
    const holder = await spendCode(work, body.email, codeHash);
    // That venue may be given up below, and a venue is locked before an account.
    const present = await membershipOf(work.db, body.email, "active");
    if (present && present.id !== holder.id) await work.lockVenue(present.venueId);
    const account = await lockAccount(work.db, body.email, passwordHash);
    const active = await membershipOf(work.db, body.email, "active");
    if (active && active.id !== holder.id) {
      if (account.passwordHash !== proven) throw new Refusal("email_in_use");
      await giveUpMistakenVenue(work, active);
    } else {
      await storePassword(work, account.id, passwordHash);
      await endSessionsOfMember(work, holder.id);
    }
    const member = holder.status === "invited" ? await join(work, holder, account.id) : holder;
    return startSession(work, member);
  });
}

/** Takes the address in its stored spelling, and counts no failure: see `guardedSignIn`. */
export function signIn(context: Context, body: SignInBody): Promise<SignedIn> {
  return body.code ? signInByCode(context, body, body.code) : signInByPassword(context, body);
}
