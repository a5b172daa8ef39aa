import { onTestFinished } from "vitest";
import { openStore, storePlaceOf } from "@server/infrastructure/database/open-store";
import { signUp } from "@server/services/accounts/accounts";
import { callerOf } from "@server/services/accounts/sessions";
import { editSelf } from "@server/services/accounts/team";
import { readSettings } from "@server/settings";
import { OWNER, PASSWORD } from "@testing/fixtures";
import { ownDatabase } from "./lounge";

export async function ownStore(database) {
  const settings = readSettings(database ?? (await ownDatabase()));
  const store = await openStore(storePlaceOf(settings), Date);
  onTestFinished(() => store.close());
  return store;
}

/**
 * The use cases on a real database with no timer, so that a test can run the scheduler for every
 * minute of an evening. `sent` holds what the sender was given.
 */
export async function withoutTimers(now) {
  const sent = [];
  const faults = [];
  const context = {
    store: await ownStore(),
    clock: { now: () => now },
    live: { publish() {} },
    sender: { send: (_sessionIds, notification) => sent.push({ ...notification, at: now }) },
    report: (error) => faults.push(error),
  };
  const { token } = await signUp(context, {
    email: OWNER,
    password: PASSWORD,
    venueName: "Lale",
  });
  const actor = await callerOf(context, token);
  await editSelf(context, actor, { pushToken: "the-phone" });
  return { context, actor, sent, faults, setClock: (instant) => (now = instant) };
}
