import { TABLE_TYPES } from "../vocabulary";
import { freeDuring } from "./free";
import { holdOf, meaningOfParty, type Hold, type NightTables, type Party } from "./holds";
import { overlap, type Period } from "./profile";

export interface Clash<P extends Party = Party> {
  tableNumber: number;
  other: Hold<P>;
}

/** One type's holds under each table number that they are assigned, in the order given. */
export function holdsByTable<P extends Party>(holds: readonly Hold<P>[]): Map<number, Hold<P>[]> {
  const byTable = new Map<number, Hold<P>[]>();
  for (const hold of holds) {
    for (const number of hold.party.tableNumbers) {
      const onTable = byTable.get(number);
      if (onTable) onTable.push(hold);
      else byTable.set(number, [hold]);
    }
  }
  return byTable;
}

/** The others in the way of a hold. An overlap that is over needs nobody's attention. */
export function inTheWay<P extends Party>(
  others: readonly Hold<P>[],
  { party, from, until }: Period & { party: Pick<Party, "id"> },
  now: number
): Hold<P>[] {
  const ahead = { from: Math.max(from, now), until };
  return others.filter((other) => other.party.id !== party.id && overlap(other, ahead));
}

/** Every party that shares a table with another, by its id. */
export function clashesOf<P extends Party>(tables: NightTables<P>): Map<string, Clash<P>[]> {
  const clashes = new Map<string, Clash<P>[]>();
  for (const type of TABLE_TYPES) {
    holdsByTable(tables.byType[type].holds).forEach((onTable, tableNumber) => {
      for (const hold of onTable) {
        for (const other of inTheWay(onTable, hold, tables.now)) {
          const { id } = hold.party;
          clashes.set(id, [...(clashes.get(id) ?? []), { tableNumber, other }]);
        }
      }
    });
  }
  return clashes;
}

/** The clashes that a party has or would have: it need not be saved, or saved like this. */
export function clashesWith<P extends Party>(tables: NightTables<P>, party: Party): Clash<P>[] {
  if (!meaningOfParty(party).holdsTable) return [];
  const { holds } = tables.byType[party.tableType];
  return inTheWay(holds, holdOf(party, tables), tables.now).flatMap((other) =>
    party.tableNumbers
      .filter((number) => other.party.tableNumbers.includes(number))
      .map((tableNumber) => ({ tableNumber, other }))
  );
}

/**
 * Whom a longer stay runs into: those next on its tables, or else those who have no table yet and
 * would find none of the type left.
 */
export function runsInto<P extends Party>(
  tables: NightTables<P>,
  party: Party,
  minutes: number
): Hold<P>[] {
  const type = tables.byType[party.tableType];
  const before = holdOf(party, tables);
  const after = holdOf({ ...party, minutes }, tables);
  const added = { party, from: before.until, until: after.until };
  const met = inTheWay(type.holds, added, tables.now);
  const onItsTables = met.filter((other) =>
    other.party.tableNumbers.some((number) => party.tableNumbers.includes(number))
  );
  if (onItsTables.length > 0) return onItsTables;
  const crowded = met.filter(
    ({ from }) => from >= added.from && freeDuring(type, { from, until: from + 1 }) < after.tables
  );
  const unassigned = crowded.filter((other) => other.party.tableNumbers.length === 0);
  return unassigned.length > 0 ? unassigned : crowded;
}
