import { domainToASCII, domainToUnicode } from "node:url";
import type { Db } from "@server/infrastructure/database/tables";

const INTERNATIONAL = /(^|\.)xn--|\P{ASCII}/u;

/** The readable spelling first. A plain address has only its own. */
function spellingsOf(email: string): string[] {
  const [mailbox, domain = ""] = email.split("@");
  const punycode = INTERNATIONAL.test(domain) && domainToASCII(domain);
  if (!punycode) return [email];
  return [`${mailbox}@${domainToUnicode(punycode)}`, `${mailbox}@${punycode}`, email];
}

/**
 * "müller.de" and "xn--mller-kva.de" are one domain, so either leads to the spelling that is
 * stored. Old data may hold a member under each, and each then keeps its own.
 */
export async function storedSpelling(db: Db, typed: string): Promise<string> {
  const spellings = spellingsOf(typed);
  if (spellings.length === 1) return typed;
  const member = await db
    .selectFrom("members")
    .select("email")
    .where("email", "in", spellings)
    // Active, invited, removed.
    .orderBy("status")
    .orderBy((eb) => eb("email", "=", typed), "desc")
    .executeTakeFirst();
  return member?.email ?? spellings[0] ?? typed;
}
