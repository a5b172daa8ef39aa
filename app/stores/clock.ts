import { create } from "zustand";
import { MINUTE_MS } from "@domain/days";
import { wallClockAt, type ZoneOffset } from "@domain/venue-time";
import { venueRequests } from "@/api/venue";
import { readStored, writeStored } from "@/services/storage";

interface ClockSetting {
  offsets: ZoneOffset[];
  /** How far the server's clock is ahead of the device's. */
  skewMs: number;
}

/** The venue's clock, moved on once a minute. */
interface ClockFace {
  minute: number;
  today: string;
  time: string;
}

function faceOf({ offsets, skewMs }: ClockSetting): ClockSetting & ClockFace {
  const now = Date.now() + skewMs;
  const { date, time } = wallClockAt(now, offsets);
  return { offsets, skewMs, minute: now - (now % MINUTE_MS), today: date, time };
}

export const useClock = create(() => faceOf({ offsets: [], skewMs: 0 }));

export const serverNow = (): number => Date.now() + useClock.getState().skewMs;

export async function restoreClock(): Promise<void> {
  const setting = await readStored<ClockSetting>("clock");
  if (setting) useClock.setState(faceOf(setting));
}

let readings = 0;

export async function refreshClock(): Promise<void> {
  const number = ++readings;
  const sentAt = Date.now();
  const { now, offsets } = await venueRequests.clock();
  if (number !== readings) return;
  // The server read its clock somewhere between sending and arrival. A skew that fits stays, so
  // that a slow reply doesn't spoil a good one.
  const least = Date.parse(now) - Date.now();
  const most = Date.parse(now) - sentAt;
  const setting = { offsets, skewMs: Math.min(most, Math.max(least, useClock.getState().skewMs)) };
  useClock.setState(faceOf(setting));
  void writeStored("clock", setting);
}

export function startClock(): () => void {
  const timer = setInterval(() => {
    const face = faceOf(useClock.getState());
    if (face.minute !== useClock.getState().minute) useClock.setState(face);
  }, 1000);
  return () => clearInterval(timer);
}
