import { shiftDay } from "@domain/days";
import type { LiveEvents } from "@domain/events";
import {
  deservesSound,
  isReminder,
  noticeOf,
  remindersByMoment,
  type Notice,
} from "@domain/notifications";
import { reminderMoment } from "@domain/reminders";
import { wallClockAt } from "@domain/venue-time";
import { toldKeys } from "@/services/push/told-keys";
import type { PushMessage } from "@/services/push/types";
import { readStored, writeStored } from "@/services/storage";
import { serverNow, useClock } from "@/stores/clock";
import type { Session } from "@/sync/session";
import { confirmedIn } from "./confirmed";
import { headingOfMoment, messageOf } from "./messages";
import { pushGateway } from "./registration";
import { latestOn, post, stillCurrent, trayMessages } from "./tray";

/** What comes this soon after a message joins it without a second sound. */
const BURST_MS = 1500;
const KEYS_REMEMBERED = 1000;

export interface NotificationInbox {
  receive: LiveEvents["notification"];
  /** Shows each waiting notification once. One that fails stays unacknowledged, and comes again. */
  showWaiting(): Promise<void>;
  stop(): void;
}

/** The last of each key. */
const distinct = (notices: Notice[]): Notice[] => [
  ...new Map(notices.map((notice) => [notice.key, notice])).values(),
];

/** The first of a moment's reminders brings all that the device knows of, so it rings only once. */
async function reminderMessage(
  session: Session,
  moment: number,
  arrived: Notice[],
  told: Set<string>
): Promise<PushMessage | undefined> {
  const heading = headingOfMoment(moment);
  for (const key of await pushGateway.takeOverAlarm(heading.key)) told.add(key);
  if (arrived.every(({ key }) => told.has(key))) return;
  const messages = [latestOn("reminders"), ...(await trayMessages())];
  const showing = messages.find((message) => message?.key === heading.key)?.notices ?? [];
  const { date } = wallClockAt(moment, useClock.getState().offsets);
  const around = confirmedIn(session, { from: date, to: shiftDay(date, 1) });
  const known = remindersByMoment(around, moment - 1).get(moment) ?? [];
  const untold = distinct([...known, ...arrived]).filter(({ key }) => !told.has(key));
  const fresh = stillCurrent(session, untold);
  if (fresh.length === 0) return;
  const isSilent = told.has(heading.key) || !fresh.some(deservesSound);
  return messageOf(heading, [...stillCurrent(session, showing), ...fresh], isSilent);
}

function newsMessage(
  session: Session,
  channel: "new" | "cancelled",
  arrived: Notice[],
  told: Set<string>
): PushMessage | undefined {
  const untold = distinct(arrived).filter(({ kind, key }) => kind === channel && !told.has(key));
  const fresh = stillCurrent(session, untold);
  if (!fresh[0]) return;
  const before = latestOn(channel);
  const isBurst = before && Math.abs(serverNow() - before.toldAt) < BURST_MS;
  const joined = isBurst ? stillCurrent(session, before.notices) : [];
  return before && joined.length > 0
    ? messageOf(before, [...joined, ...fresh], true)
    : messageOf({ key: fresh[0].key, channel, toldAt: serverNow() }, fresh);
}

const momentOf = ({ kind, party }: Notice): number | undefined =>
  isReminder(kind) ? reminderMoment(party.startsAt, kind) : undefined;

export function createInbox(session: Session, onWaiting: () => void): NotificationInbox {
  const waiting: { notice: Notice; acknowledge: () => void }[] = [];
  let isStopped = false;

  async function showWaiting(): Promise<void> {
    if (waiting.length === 0) return;
    const told = new Set(await readStored<string[]>("guests.notices"));
    const batch = waiting.splice(0);
    const notices = batch.map(({ notice }) => notice);

    async function tell(message?: PushMessage): Promise<void> {
      if (!message || isStopped) return;
      await post(message);
      for (const key of toldKeys(message)) told.add(key);
      if (!isStopped) await writeStored("guests.notices", [...told].slice(-KEYS_REMEMBERED));
    }

    await tell(newsMessage(session, "new", notices, told));
    await tell(newsMessage(session, "cancelled", notices, told));
    for (const moment of new Set(notices.flatMap((notice) => momentOf(notice) ?? []))) {
      const ofMoment = notices.filter((notice) => momentOf(notice) === moment);
      await tell(await reminderMessage(session, moment, ofMoment, told));
    }
    if (!isStopped) batch.forEach(({ acknowledge }) => acknowledge());
  }

  return {
    receive(notification, acknowledge) {
      // A missed one comes before the days are read again, and must not be judged by the old ones.
      session.reservations.hear(notification.reservation.id, notification.reservation);
      waiting.push({ notice: noticeOf(notification), acknowledge });
      onWaiting();
    },
    showWaiting,
    stop: () => void (isStopped = true),
  };
}
