import { LRUCache } from "lru-cache";
import { DAY_MS, MINUTE_MS } from "@domain/days";
import { isoOf, type ZoneOffset } from "@domain/venue-time";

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

function scanOffsets(zone: string, start: number, end: number): ZoneOffset[] {
  const format = formatIn(zone);
  let minutes = minutesAt(format, start);
  const offsets = [{ from: isoOf(start), minutes }];
  for (let day = start; day < end; day += DAY_MS) {
    if (minutesAt(format, day + DAY_MS) === minutes) continue;
    let change = day;
    while (minutesAt(format, change) === minutes) change += 15 * MINUTE_MS;
    minutes = minutesAt(format, change);
    offsets.push({ from: isoOf(change), minutes });
  }
  return offsets;
}

/** Oldest first, for the whole years around both instants. The process's own zone plays no part. */
export function offsetsBetween(zone: string, from: number, to: number): ZoneOffset[] {
  const start = Date.UTC(new Date(from).getUTCFullYear());
  const end = Date.UTC(new Date(to).getUTCFullYear() + 1);
  const key = `${zone} ${start} ${end}`;
  const offsets = offsetLists.get(key) ?? scanOffsets(zone, start, end);
  offsetLists.set(key, offsets);
  return offsets;
}
