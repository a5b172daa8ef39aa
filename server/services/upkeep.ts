import { transact, type Context } from "./context";
import { dropOldNotices } from "./notices";
import { endUnusedSignIns } from "./sign-ins";

export function dropExpired(context: Context): Promise<void> {
  return transact(context, async (work) => {
    await dropOldNotices(work);
    await endUnusedSignIns(work);
  });
}

export async function probeDatabase({ store }: Context): Promise<{ status: "ok" }> {
  await store.db.selectFrom("venues").select("id").limit(1).execute();
  return { status: "ok" };
}
