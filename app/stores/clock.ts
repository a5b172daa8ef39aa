import { create } from "zustand";
import { startOfMinute } from "@domain/nights";
import { wallClockAt, type ZoneOffset } from "@domain/venue-time";

/** The venue's clock, moved on once a minute. */
interface ClockState {
  offsets: ZoneOffset[];
  /** How far the server's clock is ahead of the device's. */
  skewMs: number;
  /** How far it is ahead of `performance.now()`, which nobody can set, but which may pause in sleep. */
  steadySkewMs: number;
  minute: number;
  today: string;
  time: string;
}

export function clockAt(now: number, offsets: ZoneOffset[]): ClockState {
  const { date, time } = wallClockAt(now, offsets);
  return {
    offsets,
    skewMs: now - Date.now(),
    steadySkewMs: now - performance.now(),
    minute: startOfMinute(now),
    today: date,
    time,
  };
}

export const useClock = create(() => clockAt(Date.now(), []));

/** The later of two estimates, so that a device clock that is set back moves nothing. */
export function serverNow(): number {
  const { skewMs, steadySkewMs } = useClock.getState();
  return Math.max(Date.now() + skewMs, Math.floor(performance.now() + steadySkewMs));
}
