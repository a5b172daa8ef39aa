import { LRUCache } from "lru-cache";
import { ONE_DAY_MS } from "@domain/days";
import { QUARTER_MS } from "@domain/nights";
import { isoOf, type ZoneOffset } from "@domain/venue-time";

const WEEK_MS = 7 * ONE_DAY_MS;

const offsetLists = new LRUCache<string, ZoneOffset[]>({ max: 1000 });

const formatIn = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longOffset" });

export function zoneNames(): string[] {
  return [...new Set([...Intl.supportedValuesOf("timeZone"), "UTC"])];
}

/** Mends the case, and keeps a name that Node would swap for an older one (Kyiv for Kiev). */
export function knownZone(name: string): string | null {
  try {
    const { timeZone } = formatIn(name).resolvedOptions();
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return null;
  }
}

function minutesAt(format: Intl.DateTimeFormat, instant: number): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d+):(\d+)/.exec(format.format(instant)) ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** The first quarter hour of the week from `from` at which the offset is no longer `minutes`. */
function changeAfter(format: Intl.DateTimeFormat, from: number, minutes: number): number {
  let [before, after] = [from / QUARTER_MS, (from + WEEK_MS) / QUARTER_MS];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (minutesAt(format, middle * QUARTER_MS) === minutes) before = middle;
    else after = middle;
  }
  return after * QUARTER_MS;
}

function scanOffsets(zone: string, end: number): ZoneOffset[] {
  const format = formatIn(zone);
  let minutes = minutesAt(format, 0);
  const offsets = [{ from: isoOf(0), minutes }];
  for (let week = 0; week < end; week += WEEK_MS) {
    if (minutesAt(format, week + WEEK_MS) === minutes) continue;
    const change = changeAfter(format, week, minutes);
    minutes = minutesAt(format, change);
    offsets.push({ from: isoOf(change), minutes });
  }
  return offsets;
}

/** From 1970, since an import may bring any past, to the end of that instant's year. */
export function offsetsUntil(zone: string, instant: number): ZoneOffset[] {
  const end = Date.UTC(new Date(instant).getUTCFullYear() + 1);
  const key = `${zone} ${end}`;
  const offsets = offsetLists.get(key) ?? scanOffsets(zone, end);
  offsetLists.set(key, offsets);
  return offsets;
}
