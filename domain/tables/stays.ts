import { ONE_MINUTE_MS } from "../days";
import { STAY_MINUTES, TIME_STEP_MINUTES } from "../limits";
import { boundsOfNight, nightAt, startOfMinute, type NightBounds } from "../nights";
import { wallClockAt, type ZoneOffset } from "../venue-time";
import type { TableType } from "../vocabulary";

const EXTENSION_MINUTES = 30;

export const STAY_FIELD = {
  normal: "stayNormal",
  okey: "stayOkey",
  game: "stayGame",
} as const satisfies Record<TableType, string>;

export type UsualStays = Record<(typeof STAY_FIELD)[TableType], number | null>;

export interface Staying {
  tableType: TableType;
  startsAt: string;
  minutes: number | null;
}

export function usualStayOf(venue: UsualStays, type: TableType): number | null {
  return venue[STAY_FIELD[type]];
}

export function hasUsualStays({ stayNormal, stayOkey, stayGame }: UsualStays): boolean {
  return (stayNormal ?? stayOkey ?? stayGame) !== null;
}

/** Elapsed minutes, or null for the rest of the night. */
export function stayOf(party: Omit<Staying, "startsAt">, venue: UsualStays): number | null {
  return party.minutes ?? usualStayOf(venue, party.tableType);
}

// A night's parties come in order, so most start when the one before does, and parsing is slow.
let lastStart = { text: "", instant: NaN };

export function startOf({ startsAt }: Pick<Staying, "startsAt">): number {
  if (startsAt !== lastStart.text)
    lastStart = { text: startsAt, instant: startOfMinute(Date.parse(startsAt)) };
  return lastStart.instant;
}

export function endOfStay(start: number, minutes: number | null, night: NightBounds): number {
  return minutes === null ? night.end : Math.min(start + minutes * ONE_MINUTE_MS, night.end);
}

/** HH:mm, or null for a party that has the rest of the night. */
export function stayEndTime(
  party: Staying,
  venue: UsualStays,
  offsets: readonly ZoneOffset[]
): string | null {
  const minutes = stayOf(party, venue);
  if (minutes === null) return null;
  const start = startOf(party);
  const night = boundsOfNight(nightAt(start, offsets), offsets);
  return wallClockAt(endOfStay(start, minutes, night), offsets).time;
}

/**
 * The stay after "30 minutes more", or null when it can't grow. Time that a party has already
 * stayed on is added first, so that the new end lies ahead.
 */
export function extendedStay(
  party: Staying,
  { venue, night, now }: { venue: UsualStays; night: NightBounds; now: number }
): number | null {
  const minutes = stayOf(party, venue);
  const start = startOf(party);
  if (minutes === null || endOfStay(start, minutes, night) === night.end) return null;
  const elapsed = now < night.end ? (now - start) / ONE_MINUTE_MS : 0;
  const stayed = Math.max(minutes, elapsed - (elapsed % TIME_STEP_MINUTES));
  const longer = Math.min(stayed + EXTENSION_MINUTES, STAY_MINUTES.max);
  return longer > minutes ? longer : null;
}
