import { onTestFinished } from "vitest";
import { openStore, storePlaceOf } from "@server/infrastructure/database/open-store";
import { foundVenue } from "@server/services/accounts";
import { callerOf } from "@server/services/sign-ins";
import { editSelf } from "@server/services/team";
import { readSettings } from "@server/settings";
import { ownDatabase, OWNER, PASSWORD } from "./lounge";

export async function ownStore(database) {
  const settings = readSettings(database ?? (await ownDatabase()));
  const store = await openStore(storePlaceOf(settings), Date);
  onTestFinished(() => store.close());
  return store;
}

/**
 * The use cases on a real database with no timer, so that a test can run the scheduler for every
 * minute of an evening. `sent` holds what the courier was given.
 */
export async function withoutTimers(now) {
  const sent = [];
  const faults = [];
  const context = {
    store: await ownStore(),
    clock: { now: () => now },
    live: { announce() {}, disconnect() {} },
    courier: { send: (_signInIds, notice) => sent.push({ ...notice, at: now }) },
    report: (error) => faults.push(error),
  };
  const { token } = await foundVenue(context, {
    email: OWNER,
    password: PASSWORD,
    venueName: "Lale",
  });
  const actor = await callerOf(context, token);
  await editSelf(context, actor, { pushToken: "the-phone" });
  return { context, actor, sent, faults, setClock: (instant) => (now = instant) };
}
