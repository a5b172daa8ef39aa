import { covers, ONE_HOUR_MS, runsOf } from "@domain/days";
import { isOutdated, type BriefNotification } from "@domain/notifications";
import type { Channel, PushMessage } from "@/services/push/types";
import { serverNow } from "@/stores/clock";
import { homeRange } from "@/sync/day-reads";
import type { Session } from "@/sync/session";
import { messageOf } from "./messages";
import { pushGateway } from "./registration";

/** Android drops what comes after an app's fiftieth, and alarms must find room. */
const MOST_MESSAGES = 25;
const LIFETIME_MS = 12 * ONE_HOUR_MS;

/** The system's list of notifications, kept true to what a session knows. */
export class Tray {
  /** Both systems show a message a little after they take it, so the tray may not list these yet. */
  private readonly latest = new Map<Channel, PushMessage>();

  constructor(private readonly session: Session) {}

  /** One stays while the device knows nothing of its reservation. */
  stillCurrent(briefs: BriefNotification[]): BriefNotification[] {
    const { replica } = this.session.reservations;
    return briefs.filter((brief) => {
      const { id, date } = brief.party;
      const current = replica.find(id);
      return current ? !isOutdated(brief, current) : !replica.isDeleted(id) && !replica.day(date);
    });
  }

  async post(message: PushMessage): Promise<void> {
    if (this.session.hasEnded) return;
    await pushGateway.show(message);
    if (message.toldAt >= (this.latest.get(message.channel)?.toldAt ?? 0))
      this.latest.set(message.channel, message);
  }

  async find(key: string): Promise<PushMessage | undefined> {
    return [...this.latest.values(), ...(await this.messages())].find((each) => each.key === key);
  }

  /** Takes out what is no longer true, what a later reminder replaces, and the oldest. */
  async tidy(): Promise<void> {
    const messages = await this.messages();
    const lastMoment = Math.max(
      ...[...messages, ...this.latest.values()].map(({ channel, toldAt }) =>
        channel === "reminders" ? toldAt : 0
      )
    );
    let kept = 0;
    for (const message of messages) {
      const isReplaced = message.channel === "reminders" && message.toldAt < lastMoment;
      const isOld = kept === MOST_MESSAGES || message.toldAt < serverNow() - LIFETIME_MS;
      const briefs = isReplaced || isOld ? [] : this.stillCurrent(message.briefs);
      if (briefs.length === 0) await pushGateway.dismiss(message.key);
      else kept += 1;
      if (briefs.length > 0 && briefs.length < message.briefs.length)
        await this.post(messageOf(message, briefs, true));
    }
  }

  /** Nothing else reads the far days that the tray names, after their events were missed. */
  async rereadNamedDays(): Promise<void> {
    const briefs = (await this.messages()).flatMap((message) => message.briefs);
    if (this.session.hasEnded) return;
    const dates = new Set(briefs.map(({ party }) => party.date));
    const far = [...dates].filter((date) => !covers(homeRange(), date)).sort();
    await Promise.all(runsOf(far).map((range) => this.session.days.read(range)));
  }

  /** Newest first. One that 0.1.0 showed doesn't say whom it names, and so counts as old. */
  private async messages(): Promise<PushMessage[]> {
    return (await pushGateway.readTray())
      .map((listed) => [...this.latest.values()].find(({ key }) => key === listed.key) ?? listed)
      .map((message) => (message.briefs ? message : { ...message, briefs: [], toldAt: 0 }))
      .sort((a, b) => b.toldAt - a.toldAt);
  }
}
