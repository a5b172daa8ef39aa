import {
  covers,
  datesIn,
  runsOf,
  shiftDay,
  weekOf,
  withNeighbours,
  type DayRange,
} from "@domain/days";
import { DAYS_PER_READ } from "@domain/limits";
import type { Reservation, WalkIn } from "@domain/schemas/records";
import { serverNow, useClock } from "@/stores/clock";
import { markDays, useReservations } from "@/stores/reservations";
import { reportFault } from "@/utils/faults";
import type { Records } from "./records";

/** A day that is only browsed may name a guest who is gone, so it is read again or dropped by then. */
const CONFIRM_WITHIN_MS = 9000;
/** What is spent on such days at each connecting. Those nearest to today come first. */
const CONFIRMED_RECORDS = 2000;
const CONFIRMING_READS = 4;

/** This week and the next are always loaded, whatever is on screen. */
export function homeRange(): DayRange {
  const { from, to } = weekOf(useClock.getState().today);
  return withNeighbours({ from, to: shiftDay(to, 7) });
}

export function nearestFirst(dates: string[]): string[] {
  const today = Date.parse(useClock.getState().today);
  const distanceOf = (date: string): number => Math.abs(Date.parse(date) - today);
  return [...dates].sort((a, b) => distanceOf(a) - distanceOf(b));
}

/** Decides which days are read, and when. */
export class DayReads {
  /** Resolves when the browsed days of the latest catch-up are confirmed or dropped. */
  confirming: Promise<void> = Promise.resolve();
  private readonly watched = new Set<DayRange>();
  /** The days asked for since the last catch-up, with that read. The socket's events keep them right. */
  private followed: Map<string, object> | null = null;
  private readonly deadlines = new Set<ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(
    private readonly reservations: Records<Reservation>,
    private readonly walkIns: Records<WalkIn>
  ) {}

  /** Keeps these days loaded and live until the returned function is called. */
  watch(range: DayRange): () => void {
    this.watched.add(range);
    this.readUnfollowed(range).catch(reportFault);
    return () => this.watched.delete(range);
  }

  async read(range: DayRange): Promise<void> {
    const dates = datesIn(range);
    const { followed } = this;
    const read = {};
    const unsuperseded = (): string[] =>
      this.isStopped || followed !== this.followed
        ? []
        : dates.filter((date) => !followed || followed.get(date) === read);
    for (const date of dates) followed?.set(date, read);
    markDays("reads", dates, "reading");
    try {
      await Promise.all([this.reservations.read(dates), this.walkIns.read(dates)]);
    } catch (failure) {
      const failed = unsuperseded();
      for (const date of failed) followed?.delete(date);
      markDays("reads", failed, "failed");
      throw failure;
    }
    const { days } = useReservations.getState();
    markDays(
      "rightAt",
      dates.filter((date) => date in days),
      serverNow()
    );
    markDays("reads", unsuperseded(), "done");
  }

  /** Without a socket this runs every few seconds, so browsed days are then dropped unread. */
  catchUp(hasSocket: boolean): Promise<void> {
    this.followed = new Map();
    return this.renew(this.reservations.replica.knownDays(), hasSocket);
  }

  /** For a bulk change, whose range may span years. */
  readAgain(range: DayRange): Promise<void> {
    const held = [...this.reservations.replica.knownDays(), ...(this.followed?.keys() ?? [])];
    const stale = [...new Set(held)].filter((date) => covers(range, date));
    for (const date of stale) this.followed?.delete(date);
    return this.renew(stale, true);
  }

  /** The socket has shown that it is alive, so nothing was missed. Screens show only the minute. */
  confirmFollowed(): void {
    const { reads, rightAt } = useReservations.getState();
    const { minute } = useClock.getState();
    const dates = [...(this.followed?.keys() ?? [])].filter(
      (date) => reads[date] === "done" && (rightAt[date] ?? 0) < minute
    );
    markDays("rightAt", dates, serverNow());
  }

  stopFollowing(): void {
    this.followed = null;
  }

  stop(): void {
    this.isStopped = true;
    this.deadlines.forEach(clearTimeout);
  }

  private wanted(): DayRange[] {
    return [...this.watched, homeRange()];
  }

  private async readUnfollowed(range: DayRange): Promise<void> {
    const missing = datesIn(range).filter((date) => this.followed?.has(date) === false);
    await Promise.all(runsOf(missing).map((run) => this.read(run)));
  }

  /** What is on screen has the network first. The other stale days follow. */
  private async renew(stale: string[], confirms: boolean): Promise<void> {
    const deadline = performance.now() + CONFIRM_WITHIN_MS;
    await Promise.all(this.wanted().map((range) => this.readUnfollowed(range)));
    if (this.isStopped) return;
    const browsed = stale.filter((date) => this.followed?.has(date) === false);
    const runs = confirms ? this.worthConfirming(browsed) : [];
    const isRead = (date: string): boolean => runs.some((run) => covers(run, date));
    this.drop(browsed.filter((date) => !isRead(date)));
    this.confirming = Promise.all(runs.map((run) => this.confirm(run, deadline))).then(() => {});
  }

  private worthConfirming(dates: string[]): DayRange[] {
    let records = 0;
    const nearest = nearestFirst(dates)
      .slice(0, DAYS_PER_READ)
      .filter(
        (date) => (records += this.reservations.replica.day(date)?.length ?? 0) <= CONFIRMED_RECORDS
      );
    const rankOf = (run: DayRange): number => nearest.findIndex((date) => covers(run, date));
    return runsOf([...nearest].sort())
      .sort((a, b) => rankOf(a) - rankOf(b))
      .slice(0, CONFIRMING_READS);
  }

  private async confirm(run: DayRange, deadline: number): Promise<void> {
    const drop = (): void => this.drop(datesIn(run));
    const timer = setTimeout(drop, deadline - performance.now());
    this.deadlines.add(timer);
    await this.read(run).catch((failure: unknown) => {
      drop();
      reportFault(failure);
    });
    clearTimeout(timer);
    this.deadlines.delete(timer);
  }

  private drop(dates: string[]): void {
    const wanted = this.wanted();
    const unwanted = dates.filter((date) => !wanted.some((range) => covers(range, date)));
    if (unwanted.length === 0 || this.isStopped) return;
    for (const date of unwanted) this.followed?.delete(date);
    this.reservations.forget(unwanted);
    this.walkIns.forget(unwanted);
    markDays("reads", unwanted, undefined);
    markDays("rightAt", unwanted, undefined);
  }
}
