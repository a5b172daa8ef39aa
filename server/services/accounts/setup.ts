import type { Setup } from "@domain/schemas/accounts";
import { teamOf } from "@server/queries/members";
import { transactInVenue, type Actor, type Context } from "@server/services/context";

/** What the setup checklist can't see in the venue's own record. */
export async function readSetup({ store }: Context, { venueId, memberId }: Actor): Promise<Setup> {
  const team = await teamOf(store.db, venueId).execute();
  const imported = await store.db
    .selectFrom("imports")
    .select("id")
    .where("venueId", "=", venueId)
    .where("state", "=", "done")
    .where("added", ">", 0)
    .limit(1)
    .executeTakeFirst();
  return {
    isDismissed: team.some(({ id, setupDismissed }) => id === memberId && setupDismissed),
    hasTeam: team.length > 1,
    hasImport: imported !== undefined,
  };
}

export function dismissSetup(context: Context, actor: Actor): Promise<void> {
  return transactInVenue(context, actor, async ({ db }) => {
    await db
      .updateTable("members")
      .set({ setupDismissed: 1 })
      .where("id", "=", actor.memberId)
      .execute();
  });
}
