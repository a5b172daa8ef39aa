import { MEMBER_ROLES } from "@domain/vocabulary";
import type { AccountRow, Db, MemberRow } from "@server/infrastructure/database/tables";
import { NO_CODE } from "@server/services/accounts/codes";

/** Who may get in, as the replaced database has it. */
export interface Access {
  members: MemberRow[];
  accounts: AccountRow[];
  sessionIds: Set<string>;
}

export const ACCESS_TABLES = ["members", "accounts", "sessions"];

export async function readAccess(db: Db): Promise<Access> {
  const sessions = await db.selectFrom("sessions").select("id").execute();
  return {
    members: await db.selectFrom("members").selectAll().execute(),
    accounts: await db.selectFrom("accounts").selectAll().execute(),
    sessionIds: new Set(sessions.map(({ id }) => id)),
  };
}

export async function endAllAccess(db: Db): Promise<void> {
  await db.deleteFrom("sessions").execute();
  await db.updateTable("members").set(NO_CODE).execute();
}

/** What has to change for a member of the backup, and how the operator is told. */
function changeFor(then: MemberRow, now?: MemberRow): [Partial<MemberRow>, string?] {
  if (then.status === "removed") return [{}];
  if (!now) return [NO_CODE, "is unknown to the replaced database, and is signed out. Check them"];
  if (now.status === "removed") return [{ ...NO_CODE, status: "removed" }, "stays removed"];
  const code = now.codeHash === then.codeHash ? {} : NO_CODE;
  if (MEMBER_ROLES.indexOf(now.role) > MEMBER_ROLES.indexOf(then.role)) {
    return [{ ...code, role: now.role }, `stays demoted to ${now.role}`];
  }
  const hasJoined = then.status === "invited" && now.status === "active";
  return [code, hasJoined ? "joined after the backup, and needs a new code" : undefined];
}

async function carryMembers(db: Db, then: Access, now: Access): Promise<string[]> {
  const present = new Map(now.members.map((member) => [member.id, member]));
  const notes = [];
  for (const member of then.members) {
    const [change, note] = changeFor(member, present.get(member.id));
    if (Object.keys(change).length > 0) {
      await db.updateTable("members").set(change).where("id", "=", member.id).execute();
    }
    if (note) notes.push(`${member.email} ${note}.`);
  }
  return notes;
}

async function carryPasswords(db: Db, then: Access, now: Access): Promise<string[]> {
  const present = new Map(now.accounts.map((account) => [account.email, account]));
  const notes = [];
  for (const { id, email, ...old } of then.accounts) {
    const { passwordHash, passwordSetAt } = present.get(email) ?? old;
    const isOlder = (passwordSetAt ?? "") < (old.passwordSetAt ?? "");
    if (passwordHash === old.passwordHash || isOlder) continue;
    await db
      .updateTable("accounts")
      .set({ passwordHash, passwordSetAt })
      .where("id", "=", id)
      .execute();
    notes.push(`${email} keeps the newer password.`);
  }
  return notes;
}

async function carrySignOuts(db: Db, then: Access, now: Access): Promise<string[]> {
  const ended = [...then.sessionIds].filter((id) => !now.sessionIds.has(id));
  for (const id of ended) await db.deleteFrom("sessions").where("id", "=", id).execute();
  return ended.length > 0 ? [`Sign-ins that stay ended: ${ended.length}.`] : [];
}

/** Where every admin of the backup has gone since, the venue needs their successors. */
async function carrySuccessors(db: Db, now: Access): Promise<string[]> {
  const isAdmin = ({ role, status }: MemberRow): boolean => role === "admin" && status === "active";
  const { members, accounts } = await readAccess(db);
  const leaderless = new Set(members.map(({ venueId }) => venueId));
  for (const { venueId } of members.filter(isAdmin)) leaderless.delete(venueId);
  const notes = [];
  for (const admin of now.members.filter((one) => isAdmin(one) && leaderless.has(one.venueId))) {
    const { id, email } = admin;
    if (members.some((one) => one.email === email && one.id !== id && one.status === "active")) {
      notes.push(
        `${email} is in another venue in the backup, so their present one lacks an admin.`
      );
      continue;
    }
    const known = accounts.find((one) => one.email === email);
    const newcomer = now.accounts.find((one) => one.email === email);
    if (!known && newcomer) await db.insertInto("accounts").values(newcomer).execute();
    const row = { ...admin, authUid: known?.id ?? admin.authUid };
    await db
      .insertInto("members")
      .values(row)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .execute();
    notes.push(`${email} stays an admin, since the venue would have none.`);
  }
  return notes;
}

/** Access that was taken away after the backup stays away. Gives a line for each thing carried. */
export async function carryAccess(restored: Db, now: Access): Promise<string[]> {
  const then = await readAccess(restored);
  return [
    ...(await carryMembers(restored, then, now)),
    ...(await carryPasswords(restored, then, now)),
    ...(await carrySignOuts(restored, then, now)),
    ...(await carrySuccessors(restored, now)),
  ];
}
