import { ONE_DAY_MS, ONE_MINUTE_MS } from "./days";

export const DEFAULT_VENUE_ZONE = "Europe/Berlin";

/** The venue's UTC offset from the instant `from` (as `toISOString` writes it) onwards. */
export interface ZoneOffset {
  from: string;
  minutes: number;
}

/** A reading of the venue's wall clock: YYYY-MM-DD and HH:mm. */
export interface WallClock {
  date: string;
  time: string;
}

export const isoOf = (instant: number): string => new Date(instant).toISOString();

const asIfUtc = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}:00Z`);

const startsOfOffsets = new WeakMap<readonly ZoneOffset[], number[]>();

// Offsets come from the server, oldest first, because Hermes has no dependable zone database.
function offsetMsAt(instant: number, offsets: readonly ZoneOffset[]): number {
  let starts = startsOfOffsets.get(offsets);
  if (!starts) startsOfOffsets.set(offsets, (starts = offsets.map(({ from }) => Date.parse(from))));
  const inForce = offsets[starts.findLastIndex((start) => start <= instant)] ?? offsets[0];
  return (inForce?.minutes ?? 0) * ONE_MINUTE_MS;
}

export function wallClockAt(instant: number, offsets: readonly ZoneOffset[]): WallClock {
  const shifted = isoOf(instant + offsetMsAt(instant, offsets));
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/**
 * A time that occurs twice gives its first occurrence. A skipped time gives the instant at which
 * a clock that was not put forward would show it.
 */
export function instantOf(wallClock: WallClock, offsets: readonly ZoneOffset[]): number {
  const asUtc = asIfUtc(wallClock);
  const before = offsetMsAt(asUtc - ONE_DAY_MS, offsets);
  const after = offsetMsAt(asUtc + ONE_DAY_MS, offsets);
  const fitting = [before, after].find((offset) => offsetMsAt(asUtc - offset, offsets) === offset);
  return asUtc - (fitting ?? before);
}

export function isSkipped(wallClock: WallClock, offsets: readonly ZoneOffset[]): boolean {
  const instant = instantOf(wallClock, offsets);
  return instant + offsetMsAt(instant, offsets) !== asIfUtc(wallClock);
}
