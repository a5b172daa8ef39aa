import type {
  Invitation,
  Member,
  InviteBody,
  MemberEditBody,
  SelfEditBody,
} from "@domain/schemas/accounts";
import { may } from "@domain/permissions";
import { memberOf, rowOf, type MemberRow } from "@server/infrastructure/database/tables";
import { Refusal } from "@server/refusal";
import { storedSpelling } from "./addresses";
import { endCodesIssuedBy, freshCode, NO_CODE } from "./codes";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { addMember } from "./memberships";
import { teamMember, teamOf } from "@server/queries/members";
import { assignPushToken } from "@server/services/notifications/notifications";
import { endSessionsOfMember } from "./sessions";

export async function listTeam({ store }: Context, { venueId }: Actor): Promise<Member[]> {
  const rows = await teamOf(store.db, venueId).orderBy("createdAt").orderBy("email").execute();
  return rows.map(memberOf);
}

export async function readSelf({ store }: Context, { venueId, memberId }: Actor): Promise<Member> {
  return memberOf(await teamMember(store.db, venueId, memberId));
}

export async function invite(
  context: Context,
  actor: Actor,
  body: InviteBody
): Promise<Invitation> {
  const { venueId } = actor;
  const email = await storedSpelling(context.store.db, body.email);
  const { code, columns } = await freshCode(email, actor.memberId, context.clock.now());
  return transactInVenue(context, actor, async (work) => {
    const taken = await teamOf(work.db, venueId).where("email", "=", email).executeTakeFirst();
    if (taken) throw new Refusal("email_in_use");
    const invited = await addMember(work, {
      ...body,
      ...columns,
      email,
      venueId,
      status: "invited",
    });
    work.live.announce(venueId, "member:changed", { id: invited.id });
    return { ...memberOf(invited), code };
  });
}

const mayIssueCodes = ({ role, status }: MemberRow): boolean =>
  status === "active" && may(role, "editTeam");

/** Whatever the change, it is undone if it leaves the venue with no active admin. */
async function changeMember(
  { db, live }: Work,
  venueId: string,
  id: string,
  changes: Partial<MemberRow>
): Promise<Member> {
  const stored = await teamMember(db, venueId, id);
  const changed = { ...stored, ...changes };
  if (Object.keys(changes).length > 0) {
    await db.updateTable("members").set(changes).where("id", "=", id).execute();
    await teamOf(db, venueId)
      .where("role", "=", "admin")
      .where("status", "=", "active")
      .executeTakeFirstOrThrow(() => new Refusal("last_admin"));
    if (mayIssueCodes(stored) && !mayIssueCodes(changed)) await endCodesIssuedBy(db, venueId, id);
    live.announce(venueId, "member:changed", { id });
  }
  return memberOf(changed);
}

export function editMember(
  context: Context,
  actor: Actor,
  id: string,
  body: MemberEditBody
): Promise<Member> {
  const { venueId } = actor;
  return transactInVenue(context, actor, (work) => changeMember(work, venueId, id, rowOf(body)));
}

export function removeMember(context: Context, actor: Actor, id: string): Promise<void> {
  const { venueId } = actor;
  return transactInVenue(context, actor, async (work) => {
    await changeMember(work, venueId, id, { status: "removed", ...NO_CODE });
    await endSessionsOfMember(work, id);
  });
}

export function editSelf(
  context: Context,
  actor: Actor,
  { pushToken, ...toggles }: SelfEditBody
): Promise<Member> {
  return transactInVenue(context, actor, async (work) => {
    if (pushToken !== undefined) await assignPushToken(work, actor.sessionId, pushToken);
    return changeMember(work, actor.venueId, actor.memberId, rowOf(toggles));
  });
}
