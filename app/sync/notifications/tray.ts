import { covers, ONE_HOUR_MS, runsOf } from "@domain/days";
import { isOutdated, type Notice } from "@domain/notifications";
import type { Channel, PushMessage } from "@/services/push/types";
import { serverNow } from "@/stores/clock";
import { homeRange } from "@/sync/day-reads";
import type { Session } from "@/sync/session";
import { messageOf } from "./messages";
import { pushGateway } from "./registration";

/** Android drops what comes after an app's fiftieth, and alarms must find room. */
const MOST_MESSAGES = 25;
const LIFETIME_MS = 12 * ONE_HOUR_MS;

/** Both systems show a message a little after they take it, so the tray may not list these yet. */
const latest = new Map<Channel, PushMessage>();

export const latestOn = (channel: Channel): PushMessage | undefined => latest.get(channel);

export const forgetTray = (): void => latest.clear();

/** A notice stays while the device knows nothing of its reservation. */
export function stillCurrent({ reservations: { replica } }: Session, notices: Notice[]): Notice[] {
  return notices.filter((notice) => {
    const { id, date } = notice.party;
    const current = replica.find(id);
    return current ? !isOutdated(notice, current) : !replica.isDeleted(id) && !replica.day(date);
  });
}

export async function post(message: PushMessage): Promise<void> {
  await pushGateway.show(message);
  if (message.toldAt >= (latest.get(message.channel)?.toldAt ?? 0))
    latest.set(message.channel, message);
}

/** Newest first. */
export async function trayMessages(): Promise<PushMessage[]> {
  return (await pushGateway.readTray())
    .map((listed) => [...latest.values()].find(({ key }) => key === listed.key) ?? listed)
    .sort((a, b) => b.toldAt - a.toldAt);
}

/** Takes out of the tray what is no longer true, what a later reminder replaces, and the oldest. */
export async function tidyTray(session: Session): Promise<void> {
  const messages = await trayMessages();
  const lastMoment = Math.max(
    ...[...messages, ...latest.values()].map(({ channel, toldAt }) =>
      channel === "reminders" ? toldAt : 0
    )
  );
  let kept = 0;
  for (const message of messages) {
    const isReplaced = message.channel === "reminders" && message.toldAt < lastMoment;
    const isOld = kept === MOST_MESSAGES || message.toldAt < serverNow() - LIFETIME_MS;
    const notices = isReplaced || isOld ? [] : stillCurrent(session, message.notices);
    if (notices.length === 0) await pushGateway.dismiss(message.key);
    else kept += 1;
    if (notices.length > 0 && notices.length < message.notices.length)
      await post(messageOf(message, notices, true));
  }
}

/** Nothing else reads the far days that the tray names, after their events were missed. */
export async function rereadNotifiedDays(session: Session): Promise<void> {
  const notices = (await trayMessages()).flatMap((message) => message.notices);
  const dates = new Set(notices.map(({ party }) => party.date));
  const far = [...dates].filter((date) => !covers(homeRange(), date)).sort();
  await Promise.all(runsOf(far).map((range) => session.days.read(range)));
}
