import { transact, type Context } from "./context";
import { dropOldNotifications } from "@server/services/notifications/notifications";
import { dropOldFailures } from "@server/services/accounts/failure-counts";
import { endUnusedSessions } from "@server/services/accounts/sessions";

export function dropExpired(context: Context): Promise<void> {
  return transact(context, async (work) => {
    await dropOldNotifications(work);
    await endUnusedSessions(work);
    await dropOldFailures(work);
  });
}

export async function probeDatabase({ store }: Context): Promise<{ status: "ok" }> {
  await store.db.selectFrom("venues").select("id").limit(1).execute();
  return { status: "ok" };
}
