import { shiftDay } from "@domain/days";
import {
  briefOf,
  deservesSound,
  isReminder,
  remindersByMoment,
  type BriefNotification,
  type TeamNotification,
} from "@domain/notifications";
import { reminderMoment } from "@domain/reminders";
import { wallClockAt } from "@domain/venue-time";
import { toldKeys } from "@/services/push/told-keys";
import type { PushMessage } from "@/services/push/types";
import { readStored, writeStored } from "@/services/storage";
import { serverNow, useClock } from "@/stores/clock";
import type { Session } from "@/sync/session";
import { checkedTexts } from "@/sync/stored-values";
import { confirmedIn } from "./confirmed";
import { headingOfMoment, messageOf } from "./messages";
import { pushGateway } from "./registration";
import type { Tray } from "./tray";

/** What comes this soon after a message joins it without a second sound. */
const BURST_MS = 1500;
const KEYS_REMEMBERED = 1000;
/** As 0.1.0 named it. */
const TOLD_KEY = "guests.notices";

const NEWS = ["new", "cancelled"] as const;
type News = (typeof NEWS)[number];

/** The last of each key. */
const distinct = (briefs: BriefNotification[]): BriefNotification[] => [
  ...new Map(briefs.map((brief) => [brief.key, brief])).values(),
];

const momentOf = ({ kind, party }: BriefNotification): number | undefined =>
  isReminder(kind) ? reminderMoment(party.startsAt, kind) : undefined;

/** Turns the server's notifications into as few messages and sounds as tell them all. */
export class Inbox {
  private readonly waiting: { brief: BriefNotification; acknowledge: () => void }[] = [];
  /** Timed by the device's clock: the venue's is corrected on connecting, just as missed ones come. */
  private readonly bursts = new Map<News, { message: PushMessage; since: number }>();
  private told = new Set<string>();

  constructor(
    private readonly session: Session,
    private readonly tray: Tray
  ) {}

  receive(notification: TeamNotification, acknowledge: () => void): void {
    // A missed one comes before the days are read again, and must not be judged by the old ones.
    this.session.reservations.hear(notification.reservation.id, notification.reservation);
    this.waiting.push({ brief: briefOf(notification), acknowledge });
  }

  /** Shows each waiting notification once. One that fails stays unacknowledged, and comes again. */
  async showWaiting(): Promise<void> {
    if (this.waiting.length === 0) return;
    // Another tab may have added to it.
    this.told = new Set(checkedTexts(await readStored(TOLD_KEY)));
    const batch = this.waiting.splice(0);
    const briefs = distinct(batch.map(({ brief }) => brief));
    for (const channel of NEWS) await this.tellNews(channel, briefs);
    for (const moment of new Set(briefs.flatMap((brief) => momentOf(brief) ?? []))) {
      const ofMoment = briefs.filter((brief) => momentOf(brief) === moment);
      await this.tellReminders(moment, ofMoment);
    }
    if (!this.session.hasEnded) batch.forEach(({ acknowledge }) => acknowledge());
  }

  private fresh(briefs: BriefNotification[]): BriefNotification[] {
    return this.tray.stillCurrent(briefs.filter(({ key }) => !this.told.has(key)));
  }

  private async tellNews(channel: News, arrived: BriefNotification[]): Promise<void> {
    const fresh = this.fresh(arrived.filter(({ kind }) => kind === channel));
    if (!fresh[0]) return;
    const burst = this.bursts.get(channel);
    const isOn = burst && Math.abs(Date.now() - burst.since) < BURST_MS;
    const joined = isOn ? this.tray.stillCurrent(burst.message.briefs) : [];
    const joins = isOn && joined.length > 0;
    const message = joins
      ? messageOf(burst.message, [...joined, ...fresh], true)
      : messageOf({ key: fresh[0].key, channel, toldAt: serverNow() }, fresh);
    await this.tell(message);
    this.bursts.set(channel, { message, since: joins ? burst.since : Date.now() });
  }

  /** The first of a moment's reminders brings all that the device knows of, so it rings only once. */
  private async tellReminders(moment: number, arrived: BriefNotification[]): Promise<void> {
    const { told, tray } = this;
    const heading = headingOfMoment(moment);
    for (const key of await pushGateway.takeOverAlarm(heading.key)) told.add(key);
    if (arrived.every(({ key }) => told.has(key))) return;
    const showing = (await tray.find(heading.key))?.briefs ?? [];
    const { date } = wallClockAt(moment, useClock.getState().offsets);
    const around = confirmedIn(this.session, { from: date, to: shiftDay(date, 1) });
    const known = remindersByMoment(around, moment - 1).get(moment) ?? [];
    const fresh = this.fresh(distinct([...known, ...arrived]));
    if (fresh.length === 0) return;
    const isSilent = told.has(heading.key) || !fresh.some(deservesSound);
    await this.tell(messageOf(heading, [...tray.stillCurrent(showing), ...fresh], isSilent));
  }

  private async tell(message: PushMessage): Promise<void> {
    await this.tray.post(message);
    for (const key of toldKeys(message)) this.told.add(key);
    if (!this.session.hasEnded) await writeStored(TOLD_KEY, [...this.told].slice(-KEYS_REMEMBERED));
  }
}
