import { quarterAt, quartersFrom, startOfQuarter, type Quarter } from "../nights";
import type { WallClock } from "../venue-time";
import type { TableType } from "../vocabulary";
import { allHolds, type NightContext, type NightTables, type TypeTables } from "./holds";
import { mostHeld, profileOf, type Period, type Step } from "./profile";
import { endOfStay } from "./stays";

export interface Wanted {
  tableType: TableType;
  at: number;
  /** Without it, the type's usual stay. */
  minutes?: number | null;
}

export interface TypeAvailability {
  /** Negative when the type is overbooked. */
  free: number;
  nextFree: WallClock | null;
}
export type Availability = Record<TableType, TypeAvailability>;

/** A time in the running quarter hour means now. */
export function stayFrom(at: number, minutes: number | null, { night, now }: NightContext): Period {
  const from = startOfQuarter(at) === startOfQuarter(now) ? now : at;
  return { from, until: endOfStay(from, minutes, night) };
}

export function freeDuring(
  { capacity, profile }: Pick<TypeTables, "capacity" | "profile">,
  stay: Period
): number {
  return capacity - mostHeld(profile, stay);
}

/** The capacity less the most tables held at any one moment of a stay from `at`. */
export function freeAt(tables: NightTables, { tableType, at, minutes }: Wanted): number {
  const type = tables.byType[tableType];
  return freeDuring(type, stayFrom(at, minutes ?? type.usualStay, tables));
}

/** The first quarter hour from `at` on with a table free. The running one stands for now. */
export function nextFreeAt(tables: NightTables, wanted: Wanted): Quarter | null {
  const running = startOfQuarter(tables.now);
  const isFree = ({ at }: Quarter): boolean =>
    (at >= wanted.at || at === running) && freeAt(tables, { ...wanted, at }) > 0;
  return quartersFrom(tables.night, wanted.at).find(isFree) ?? null;
}

export function availabilityAt(
  tables: NightTables,
  at: number,
  minutes?: number | null
): Availability {
  const answerFor = (tableType: TableType): TypeAvailability => {
    const next = nextFreeAt(tables, { tableType, at, minutes });
    return {
      free: freeAt(tables, { tableType, at, minutes }),
      nextFree: next && { date: next.date, time: next.time },
    };
  };
  return { normal: answerFor("normal"), okey: answerFor("okey"), game: answerFor("game") };
}

/** The closest free time before the wanted one and the closest after it, none in the past. */
export function nearestFree(
  tables: NightTables,
  wanted: Wanted,
  among: readonly Quarter[] = tables.night.quarters
): Quarter[] {
  const running = quarterAt(tables.night, tables.now)?.at ?? tables.now;
  const isFree = ({ at, repeats }: Quarter): boolean =>
    !repeats && at >= running && freeAt(tables, { ...wanted, at }) > 0;
  return [
    among.findLast((quarter) => quarter.at < wanted.at && isFree(quarter)),
    among.find((quarter) => quarter.at > wanted.at && isFree(quarter)),
  ].filter((quarter) => quarter !== undefined);
}

/** The most tables of all types that are held at once, and when that first happens. */
export function peakOf(tables: NightTables): Step | null {
  let peak: Step | null = null;
  for (const step of profileOf(allHolds(tables))) if (step.held > (peak?.held ?? 0)) peak = step;
  return peak;
}
