import { setImmediate as nextTurn } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { ONE_MINUTE_MS } from "@domain/days";
import { QUARTER_MS } from "@domain/nights";
import type { Zone } from "@domain/schemas/zones";
import { zoneNames } from "@server/infrastructure/zones";
import { CITY_NAMES, FORMER_IDS } from "./names";

const LETTERS = Array.from("ABCDEFGHIJKLMNOPQRSTUVWXYZ");

const presentIdOf = (id: string): string =>
  Object.entries(FORMER_IDS).find(([, former]) => former.includes(id))?.[0] ?? id;

/** Each zone under its present name, and under the one that Node knows it by. */
export function zoneIds(): string[] {
  return [...new Set(zoneNames().flatMap((id) => [id, presentIdOf(id)]))];
}

// Node 20 has the property, and later releases the method.
type Region = Intl.Locale & { timeZones?: string[] };

function countriesByZone(): Map<string, Zone["country"]> {
  const de = new Intl.DisplayNames("de", { type: "region" });
  const tr = new Intl.DisplayNames("tr", { type: "region" });
  const countries = new Map<string, Zone["country"]>();
  for (const code of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    const region: Region = new Intl.Locale("und", { region: code });
    for (const id of region.getTimeZones?.() ?? region.timeZones ?? [])
      countries.set(presentIdOf(id), { de: de.of(code) ?? code, tr: tr.of(code) ?? code });
  }
  return countries;
}

function minutesAhead(timeZone: string, instant: number): number {
  const wallClock = new Date(instant).toLocaleString("sv", { timeZone });
  return (Date.parse(`${wallClock.replace(" ", "T")}Z`) - instant) / ONE_MINUTE_MS;
}

async function describeZones(instant: number): Promise<Zone[]> {
  const countries = countriesByZone();
  const zones: Zone[] = [];
  for (const id of new Set(zoneNames().map(presentIdOf))) {
    const place = id.slice(id.lastIndexOf("/") + 1);
    const english = place.replaceAll("_", " ");
    zones.push({
      id,
      formerIds: FORMER_IDS[id] ?? [],
      city: { de: english, tr: english, ...CITY_NAMES[place] },
      country: countries.get(id) ?? null,
      minutes: minutesAhead(id, instant),
    });
    // Together the zones take Intl long enough to hold up other requests.
    await nextTurn();
  }
  return zones;
}

const directories = new LRUCache<number, Promise<Zone[]>>({ max: 1, memoMethod: describeZones });

/** Clocks change on the quarter hour. */
export const listZones = (now: number): Promise<Zone[]> =>
  directories.memo(now - (now % QUARTER_MS));
