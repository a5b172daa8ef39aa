import type { LiveEvents } from "@domain/events";
import type { LiveChannel, NotificationSender, VenueChange, VenueEvent } from "./channels";

/** Keeps what a transaction has to say until it has committed. */
export class Outbox {
  private readonly changes: VenueChange[] = [];
  private readonly notifications: Parameters<NotificationSender["send"]>[] = [];

  readonly live = {
    announce: <Event extends VenueEvent>(
      venueId: string,
      event: Event,
      payload: Parameters<LiveEvents[Event]>[0]
    ): void => {
      this.changeOf(venueId).events.push([event, payload]);
    },
    disconnect: (venueId: string, sessionIds: string[]): void => {
      this.changeOf(venueId).endedSessionIds.push(...sessionIds);
    },
  };

  readonly sender: NotificationSender = {
    send: (...notification) => this.notifications.push(notification),
  };

  /** Each number is published, even with nothing to say, since a gap means a lost change. */
  count(venueId: string, number: number): void {
    const change = this.changeOf(venueId);
    if (change.number === 0) change.number = number;
    else this.changes.push({ venueId, number, events: [], endedSessionIds: [] });
  }

  uncountedVenues(): string[] {
    return this.changes.flatMap(({ venueId, number }) => (number === 0 ? [venueId] : [])).sort();
  }

  send(live: LiveChannel, sender: NotificationSender): void {
    for (const change of this.changes) live.publish(change);
    for (const notification of this.notifications) sender.send(...notification);
  }

  private changeOf(venueId: string): VenueChange {
    const known = this.changes.find((change) => change.venueId === venueId);
    if (!known) this.changes.push({ venueId, number: 0, events: [], endedSessionIds: [] });
    return known ?? this.changes.at(-1)!;
  }
}
