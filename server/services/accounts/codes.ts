import { DAY_MS } from "@domain/days";
import { CODE_VALID_DAYS } from "@domain/limits";
import type { IssuedCode } from "@domain/schemas/accounts";
import { isoOf } from "@domain/venue-time";
import type { MemberRow } from "@server/infrastructure/database/tables";
import { hashOfCode, randomCode } from "@server/infrastructure/secrets";
import { Refusal } from "@server/refusal";
import type { Actor, Context, Work } from "@server/services/context";
import { teamMember } from "@server/queries/members";

type CodeColumns = Pick<MemberRow, "codeHash" | "codeExpiresAt">;
type Issuer = Pick<Context, "store" | "clock">;

export const NO_CODE: CodeColumns = { codeHash: null, codeExpiresAt: null };

export async function freshCode(
  email: string,
  now: number
): Promise<IssuedCode & { columns: CodeColumns }> {
  const code = randomCode();
  const codeExpiresAt = isoOf(now + CODE_VALID_DAYS * DAY_MS);
  return { code, columns: { codeHash: await hashOfCode(code, email), codeExpiresAt } };
}

async function replaceCode({ store, clock }: Issuer, member: MemberRow): Promise<IssuedCode> {
  const { code, columns } = await freshCode(member.email, clock.now());
  await store.write((db) =>
    db.updateTable("members").set(columns).where("id", "=", member.id).execute()
  );
  return { code };
}

export async function issueCode(
  issuer: Issuer,
  { venueId }: Actor,
  memberId: string
): Promise<IssuedCode> {
  return replaceCode(issuer, await teamMember(issuer.store.db, venueId, memberId));
}

/** For the server's operator: the address's active membership, or else its only invitation. */
export async function issueCodeByAddress(
  issuer: Issuer,
  email: string
): Promise<IssuedCode | null> {
  const members = await issuer.store.db
    .selectFrom("members")
    .selectAll()
    .where("email", "=", email)
    .where("status", "!=", "removed")
    .execute();
  const member = members.find(({ status }) => status === "active" || members.length === 1);
  return member ? replaceCode(issuer, member) : null;
}

export function spendCode({ db, now }: Work, email: string, codeHash: string): Promise<MemberRow> {
  return db
    .updateTable("members")
    .set(NO_CODE)
    .where("email", "=", email)
    .where("codeHash", "=", codeHash)
    .where("codeExpiresAt", ">", isoOf(now))
    .where("status", "!=", "removed")
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal("wrong_code"));
}
