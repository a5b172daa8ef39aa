import type { LiveEvents } from "@domain/events";
import type { TeamNotification } from "@domain/notifications";
import { summaryMessage } from "@/i18n/notification-text";
import { oneAtATime } from "@/utils/one-at-a-time";
import { readStored, writeStored } from "@/services/storage";
import { useClock } from "@/stores/clock";
import { currentTranslator } from "@/stores/preferences";
import { pushGateway } from "./registration";
import { shortlyAfter } from "@/utils/shortly-after";

const GATHER_MS = 200;
const KEYS_REMEMBERED = 1000;

export interface NotificationInbox {
  receive: LiveEvents["notification"];
  stop(): void;
}

/** Shows each of the server's notifications once, and those that come together as one summary. */
export function startNotificationInbox(): NotificationInbox {
  const inOrder = oneAtATime();
  const waiting: { notification: TeamNotification; acknowledge: () => void }[] = [];
  let isStopped = false;

  async function showWaiting(): Promise<void> {
    const batch = waiting.splice(0);
    const seen = new Set(await readStored<string[]>("guests.notices"));
    const unseen: TeamNotification[] = [];
    for (const { notification } of batch) {
      if (!seen.has(notification.key) && (await pushGateway.takeOverAlarm(notification.key)))
        unseen.push(notification);
      seen.add(notification.key);
    }
    if (isStopped) return;
    const message = summaryMessage(currentTranslator(), unseen, useClock.getState().today);
    if (message) await pushGateway.show(message);
    if (!isStopped) await writeStored("guests.notices", [...seen].slice(-KEYS_REMEMBERED));
    batch.forEach(({ acknowledge }) => acknowledge());
  }

  // What could not be shown stays unacknowledged, and the server sends it again.
  const showing = shortlyAfter(GATHER_MS, () => inOrder(showWaiting).catch(() => {}));

  return {
    receive(notification, acknowledge) {
      waiting.push({ notification, acknowledge });
      showing.request();
    },
    stop() {
      isStopped = true;
      showing.stop();
    },
  };
}
