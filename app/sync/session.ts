import { shiftDay } from "@domain/days";
import { nightAt, nightOf } from "@domain/nights";
import { RequestFailure } from "@/api/client";
import { afterFrame } from "@/services/after-frame";
import { endHeadStart } from "@/services/head-start";
import { updateStored } from "@/services/storage";
import { onForeground, onNetworkChange } from "@/services/wake-ups";
import { useClock } from "@/stores/clock";
import { forgetReservations } from "@/stores/reservations";
import { useSession } from "@/stores/session";
import { reportFault } from "@/utils/faults";
import { Account } from "./account";
import { ClockKeeper } from "./clock";
import { Connection, type ConnectionEvents } from "./connection";
import { DayCache, type CachedRecords } from "./day-cache";
import { DayReads } from "./day-reads";
import { RESERVATIONS, TONIGHT, WAITING, WALK_INS } from "./record-kinds";
import { Records } from "./records";
import type { StoredSession } from "./stored-values";
import { Writes } from "./writes";

let current: Session | undefined;

export const currentSession = (): Session | undefined => current;

/** For an action, which only a signed-in member can start. */
export function requireSession(): Session {
  if (!current) throw new RequestFailure("unauthenticated");
  return current;
}

/**
 * All that runs for one sign-in: the connection, the replicas, the cache and the timers. It is made
 * at sign-in or launch and disposed of at sign-out, so nothing of it can reach the next member.
 */
export class Session {
  readonly token: string;
  readonly address: string;
  readonly reservations = new Records(RESERVATIONS);
  readonly walkIns = new Records(WALK_INS);
  readonly waiting = new Records(WAITING);
  readonly days = new DayReads(this.reservations, this.walkIns);
  readonly writes = new Writes();
  readonly account = new Account();
  readonly cache: DayCache;
  readonly connection: Connection;
  /** True while only a background task needs it. */
  isUnattended = false;
  hasEnded = false;
  private readonly clock = new ClockKeeper();
  private readonly endings: (() => void)[] = [];
  private readonly chores: (() => Promise<void>)[] = [];

  /** Ends the session before it, if there is one. */
  static start(signIn: StoredSession, cached?: CachedRecords): Session {
    current?.dispose();
    current = new Session(signIn, cached);
    return current;
  }

  private constructor({ address, ...signedIn }: StoredSession, cached?: CachedRecords) {
    this.token = signedIn.token;
    this.address = address;
    this.cache = new DayCache(signedIn.member.id, this);
    if (cached) this.cache.restore(cached);
    this.dropFormerNights();
    useSession.setState(signedIn, true);
    this.connection = new Connection(address, this.token, (hasSocket) => [
      this.days.catchUp(hasSocket),
      this.waiting.read([TONIGHT]),
      this.account.refreshSelf(),
      this.account.refreshVenue(),
      this.clock.refresh(),
    ]);
    this.followServer();
    this.followDevice();
    const firstRows = this.readTonight().then(afterFrame);
    if (this.reservations.replica.day(useClock.getState().today)) endHeadStart();
    else void firstRows.then(endHeadStart);
  }

  /** Listens until the returned function is called, or the session ends. */
  on<Event extends keyof ConnectionEvents>(
    event: Event,
    listener: ConnectionEvents[Event]
  ): () => void {
    return this.connection.on(event, listener);
  }

  onEnd(...endings: (() => void)[]): void {
    this.endings.push(...endings);
  }

  /** For work that a background task has to finish before it lets the system stop the app. */
  onSettle(chore: () => Promise<void>): void {
    this.chores.push(chore);
  }

  /** Resolves once the storage, the tray and the alarms agree with what the device knows. */
  async settle(): Promise<void> {
    await this.days.confirming;
    for (const chore of [...this.chores, this.cache.save]) if (!this.hasEnded) await chore();
  }

  dispose(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    current = undefined;
    for (const end of this.endings.splice(0).reverse()) end();
    const { connection, writes, days, reservations, walkIns, waiting } = this;
    for (const part of [connection, writes, days, reservations, walkIns, waiting]) part.stop();
    forgetReservations();
  }

  private followServer(): void {
    const { connection, account, cache, days, waiting } = this;
    this.on("connecting", () => void this.readTonight());
    this.on("alive", () => days.confirmFollowed());
    this.on("disconnected", () => days.stopFollowing());
    this.on("caughtUp", () => {
      this.writes.askAboutDoubts();
      cache.sweep();
    });
    this.on("reservation:changed", ({ id, reservation }) => {
      this.reservations.hear(id, reservation);
      if (!reservation) cache.sweep();
    });
    this.on("walkIn:changed", ({ id, walkIn }) => this.walkIns.hear(id, walkIn));
    this.on("waiting:changed", ({ id, party }) => waiting.hear(id, party));
    this.on("days:changed", (range) => {
      cache.sweep();
      connection.insistOn(days.readAgain(range));
      connection.insistOn(waiting.read([TONIGHT]));
    });
    this.on("venue:changed", ({ venue }) => {
      account.acceptVenue(venue);
      connection.insistOn(this.clock.refresh());
    });
    this.on("member:changed", ({ id }) => {
      if (id === useSession.getState().member?.id) connection.insistOn(account.refreshSelf());
    });
  }

  private followDevice(): void {
    const reconnect = (): void => this.connection.reconnect();
    this.onEnd(
      this.cache.start(),
      this.clock.start(),
      onForeground(reconnect),
      onNetworkChange(reconnect),
      useClock.subscribe(({ today }, before) => {
        this.dropFormerNights();
        if (today !== before.today) void this.connection.catchUp();
      }),
      useSession.subscribe(({ token, member, venue }) => {
        // Another tab may have signed out, or in as someone else.
        void updateStored<StoredSession>("session", (stored) =>
          member && venue && stored && stored.token === token
            ? { ...stored, member, venue }
            : undefined
        );
      })
    );
  }

  // Tonight's list doesn't wait for the socket, and its timeout finds a silent server.
  private readTonight(): Promise<void> {
    const { today, time } = useClock.getState();
    const from = nightOf({ date: today, time });
    return this.days.read({ from, to: shiftDay(today, 1) }).catch(reportFault);
  }

  /** A waiting party's name and number leave with its night, on a device that is offline too. */
  private dropFormerNights(): void {
    const { minute, offsets } = useClock.getState();
    const tonight = nightAt(minute, offsets);
    for (const { id, joinedAt } of this.waiting.replica.day(TONIGHT) ?? [])
      if (nightAt(Date.parse(joinedAt), offsets) < tonight) this.waiting.hear(id, null);
  }
}
