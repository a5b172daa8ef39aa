import type { LiveEvents } from "@domain/events";
import type { Notice } from "@domain/notices";
import { summaryMessage } from "@/i18n/notice-text";
import { oneAtATime } from "@/services/one-at-a-time";
import { readStored, writeStored } from "@/services/storage";
import { useClock } from "./clock";
import { currentTranslator } from "./preferences";
import { pushGateway } from "./push-registration";
import { shortlyAfter } from "./shortly-after";

const GATHER_MS = 200;
const KEYS_REMEMBERED = 1000;

export interface NoticeInbox {
  receive: LiveEvents["notification"];
  stop(): void;
}

/** Shows each of the server's notices once, and those that come together as one summary. */
export function startNoticeInbox(): NoticeInbox {
  const inOrder = oneAtATime();
  const waiting: { notice: Notice; acknowledge: () => void }[] = [];
  let isStopped = false;

  async function showWaiting(): Promise<void> {
    const batch = waiting.splice(0);
    const seen = new Set(await readStored<string[]>("guests.notices"));
    const unseen: Notice[] = [];
    for (const { notice } of batch) {
      if (!seen.has(notice.key) && (await pushGateway.takeOverAlarm(notice.key)))
        unseen.push(notice);
      seen.add(notice.key);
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
    receive(notice, acknowledge) {
      waiting.push({ notice, acknowledge });
      showing.request();
    },
    stop() {
      isStopped = true;
      showing.stop();
    },
  };
}
