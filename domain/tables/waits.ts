import { isDuring, quartersFrom, startOfQuarter, type Quarter } from "../nights";
import { TABLE_TYPES, type TableType } from "../vocabulary";
import { freeDuring, stayFrom } from "./free";
import type { NightTables } from "./holds";
import { profileOf } from "./profile";

export interface Wait {
  /** Null without a usual stay, and when the night has no table left for the party. */
  expected: Quarter | null;
  /** A table is free for it now, even after those ahead have taken theirs. */
  ready: boolean;
}

function turnsOf(tables: NightTables, type: TableType, count: number): Quarter[] {
  const { capacity, usualStay } = tables.byType[type];
  let { profile } = tables.byType[type];
  const turns: Quarter[] = [];
  for (const quarter of quartersFrom(tables.night, tables.now)) {
    if (turns.length === count) break;
    const stay = stayFrom(quarter.at, usualStay, tables);
    const seated = Math.min(freeDuring({ capacity, profile }, stay), count - turns.length);
    if (seated <= 0) continue;
    turns.push(...Array.from({ length: seated }, () => quarter));
    profile = profileOf([{ ...stay, tables: seated }], profile);
  }
  return turns;
}

/** The wait of each party, in the order of the queue. `tables` is the running night's. */
export function waitsOf(tables: NightTables, queue: readonly { tableType: TableType }[]): Wait[] {
  const waits = queue.map((): Wait => ({ expected: null, ready: false }));
  if (!isDuring(tables.night, tables.now)) return waits;
  for (const type of TABLE_TYPES) {
    const places = queue.flatMap(({ tableType }, place) => (tableType === type ? [place] : []));
    turnsOf(tables, type, places.length).forEach((turn, index) => {
      waits[places[index]!] = {
        expected: tables.byType[type].usualStay === null ? null : turn,
        ready: turn.at === startOfQuarter(tables.now),
      };
    });
  }
  return waits;
}
