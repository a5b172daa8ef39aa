import { CAPACITY_FIELD, type Capacities } from "../occupancy";
import type { TableType } from "../vocabulary";

/** A table's name stands at its number less one. An empty or missing one is no name. */
export type TableNames = Record<TableType, readonly string[]>;

export function tableNameOf(
  { tableNames }: { tableNames: TableNames },
  type: TableType,
  number: number
): string | null {
  return tableNames[type][number - 1] || null;
}

/** Such a number stays on its booking when the capacity is lowered, and is flagged. */
export function isAboveCapacity(venue: Capacities, type: TableType, number: number): boolean {
  return number > venue[CAPACITY_FIELD[type]];
}
