import type { VenueChange } from "./channels";

interface Feed {
  /** The last change that the devices have been told. Unknown until the counter has been read. */
  told?: number;
  early: Map<number, VenueChange>;
  /** What the counter read at the last check. */
  awaited: number;
  isIdle: boolean;
}

interface Devices {
  tell(change: VenueChange): void;
  drop(venueId: string): void;
  areConnected(venueId: string): boolean;
}

/**
 * Changes from several processes come late, out of order or never. This hands on each venue's in
 * order, and drops its devices when one stays away, so that they read everything again.
 */
export class ChangeOrder {
  private readonly feeds = new Map<string, Feed>();

  constructor(
    private readonly devices: Devices,
    private readonly readCounters: (venueIds: string[]) => Promise<Map<string, number>>
  ) {}

  async follow(venueId: string): Promise<void> {
    const feed: Feed = this.feeds.get(venueId) ?? { early: new Map(), awaited: 0, isIdle: false };
    this.feeds.set(venueId, feed);
    feed.isIdle = false;
    if (feed.told !== undefined) return;
    const counter = (await this.readCounters([venueId])).get(venueId) ?? 0;
    if (feed.told === undefined) this.resumeAfter(feed, counter);
  }

  accept(change: VenueChange): void {
    const feed = this.feeds.get(change.venueId);
    if (!feed) return;
    feed.early.set(change.number, change);
    if (feed.told !== undefined) this.resumeAfter(feed, feed.told);
  }

  /** One query, however many sockets there are. A change that two checks in a row miss is lost. */
  async check(): Promise<void> {
    for (const [venueId, feed] of this.feeds) {
      const isIdle = !this.devices.areConnected(venueId);
      if (isIdle && feed.isIdle) this.feeds.delete(venueId);
      feed.isIdle = isIdle;
    }
    const followed = [...this.feeds].filter(([, { told }]) => told !== undefined);
    if (followed.length === 0) return;
    const counters = await this.readCounters(followed.map(([venueId]) => venueId));
    for (const [venueId, feed] of followed) {
      const counter = counters.get(venueId) ?? -1;
      if (feed.told! < feed.awaited || counter < feed.awaited) {
        this.devices.drop(venueId);
        this.resumeAfter(feed, counter);
      }
      feed.awaited = counter;
    }
  }

  private resumeAfter(feed: Feed, told: number): void {
    for (let next; (next = feed.early.get(told + 1)); told++) this.devices.tell(next);
    for (const number of feed.early.keys()) if (number <= told) feed.early.delete(number);
    feed.told = told;
  }
}
