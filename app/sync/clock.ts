import { ONE_MINUTE_MS } from "@domain/days";
import type { ZoneOffset } from "@domain/venue-time";
import { venueRequests } from "@/api/venue";
import { readStored, writeStored } from "@/services/storage";
import { clockAt, serverNow, useClock } from "@/stores/clock";
import { reportFault } from "@/utils/faults";
import { checkedClock, type StoredClock } from "./stored-values";

const TICK_MS = 1000;

function setClock(now: number, offsets: ZoneOffset[]): void {
  const clock = clockAt(now, offsets);
  useClock.setState(clock);
  void writeStored("clock", { offsets, skewMs: clock.skewMs, latest: now } satisfies StoredClock);
}

export async function restoreClock(): Promise<void> {
  const stored = checkedClock(await readStored("clock"));
  if (!stored) return;
  // The device's clock may have been set back while the app was closed.
  const now = Math.max(Date.now() + stored.skewMs, stored.latest);
  useClock.setState(clockAt(now, stored.offsets));
}

/** Keeps the venue's clock going, and right by the server's. */
export class ClockKeeper {
  private readings = 0;

  async refresh(): Promise<void> {
    const reading = ++this.readings;
    const sentAt = performance.now();
    const { now, offsets } = await venueRequests.clock();
    if (reading !== this.readings) return;
    // The server read its clock somewhere between sending and arrival. An estimate that fits stays,
    // so that a slow reply doesn't spoil a good one.
    const earliest = Date.parse(now);
    const latest = earliest + Math.ceil(performance.now() - sentAt);
    setClock(Math.min(latest, Math.max(earliest, serverNow())), offsets);
  }

  start(): () => void {
    const timer = setInterval(() => this.tick(), TICK_MS);
    return () => clearInterval(timer);
  }

  private tick(): void {
    const { minute, skewMs, offsets } = useClock.getState();
    const now = serverNow();
    const wasSetBack = now - Date.now() - skewMs > TICK_MS;
    if (wasSetBack || now - minute >= ONE_MINUTE_MS) setClock(now, offsets);
    // Perhaps it was wrong before, and not now.
    if (wasSetBack) this.refresh().catch(reportFault);
  }
}
