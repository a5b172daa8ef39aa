import { ONE_DAY_MS } from "@domain/days";
import { CODE_VALID_DAYS } from "@domain/limits";
import type { IssuedCode } from "@domain/schemas/accounts";
import { isoOf } from "@domain/venue-time";
import type { Db, MemberRow } from "@server/infrastructure/database/tables";
import { hashOfCode, randomCode } from "@server/infrastructure/secrets";
import { membershipsOf, teamMember } from "@server/queries/members";
import { Refusal } from "@server/refusal";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { storedSpelling } from "./addresses";

type CodeColumns = Pick<MemberRow, "codeHash" | "codeExpiresAt" | "codeIssuedBy">;

export const NO_CODE: CodeColumns = { codeHash: null, codeExpiresAt: null, codeIssuedBy: null };

export async function freshCode(
  email: string,
  codeIssuedBy: string,
  now: number
): Promise<IssuedCode & { columns: CodeColumns }> {
  const code = randomCode();
  const codeHash = await hashOfCode(code, email);
  const codeExpiresAt = isoOf(now + CODE_VALID_DAYS * ONE_DAY_MS);
  return { code, columns: { codeHash, codeExpiresAt, codeIssuedBy } };
}

export async function storeCode(db: Db, memberId: string, columns: CodeColumns): Promise<void> {
  await db.updateTable("members").set(columns).where("id", "=", memberId).execute();
}

export async function issueCode(context: Context, actor: Actor, id: string): Promise<IssuedCode> {
  const { email } = await teamMember(context.store.db, actor.venueId, id);
  const { code, columns } = await freshCode(email, actor.memberId, context.clock.now());
  await transactInVenue(context, actor, ({ db }) => storeCode(db, id, columns));
  return { code };
}

/** For the server's operator: the address's active membership, or else its only invitation. */
export async function issueCodeByAddress(
  { store, clock }: Pick<Context, "store" | "clock">,
  email: string
): Promise<IssuedCode | null> {
  const members = await membershipsOf(store.db, await storedSpelling(store.db, email)).execute();
  const member = members.find(({ status }) => status === "active" || members.length === 1);
  if (!member) return null;
  const { code, columns } = await freshCode(member.email, "operator", clock.now());
  await store.write((db) => storeCode(db, member.id, columns));
  return { code };
}

/** A code whose issuer was not recorded may be theirs too. */
export async function endCodesIssuedBy(db: Db, venueId: string, adminId: string): Promise<void> {
  await db
    .updateTable("members")
    .set(NO_CODE)
    .where("venueId", "=", venueId)
    .where((eb) => eb("codeIssuedBy", "=", adminId).or("codeIssuedBy", "is", null))
    .execute();
}

/** Gives the code's holder, whose venue is locked from here on. */
export async function spendCode(work: Work, email: string, codeHash: string): Promise<MemberRow> {
  const findHolder = (): Promise<MemberRow> =>
    membershipsOf(work.db, email)
      .where("codeHash", "=", codeHash)
      .where("codeExpiresAt", ">", isoOf(work.now))
      .executeTakeFirstOrThrow(() => new Refusal("wrong_code"));
  await work.lockVenue((await findHolder()).venueId);
  // The code may have ended while this waited for the lock.
  const holder = await findHolder();
  await storeCode(work.db, holder.id, NO_CODE);
  return holder;
}
