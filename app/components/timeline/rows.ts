import { QUARTER_MS } from "@domain/nights";
import { holdsByTable } from "@domain/tables/clashes";
import { tableNumbersOf } from "@domain/tables/floor";
import type { Hold } from "@domain/tables/holds";
import { lanesOf } from "@domain/tables/lanes";
import type { Period } from "@domain/tables/profile";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import type { NightParty, VenueTables } from "@/hooks/use-night-tables";
import { TOUCH_SIZE } from "@/theme/tokens";

/** Every row is as high as the next, so that only those in view need to be drawn. */
export const ROW_HEIGHT = TOUCH_SIZE + 4;

export interface Row {
  key: string;
  type: TableType;
  /** A type's first row is its heading. Lanes hold those who have no table. */
  kind: "heading" | "lane" | "table";
  number?: number;
  holds: Hold<NightParty>[];
  /** All the holds of its table or lane, on the one row that offers the gaps between them. */
  taken?: Hold<NightParty>[];
}

// Two parties on one table get a row each, so that neither hides the other.
function rowsOfType(tables: VenueTables, type: TableType): Row[] {
  const { holds } = tables.byType[type];
  const byTable = holdsByTable(holds);
  const lanes = lanesOf(holds.filter(({ party }) => party.tableNumbers.length === 0)).map(
    (lane, index): Row => ({
      key: `${type}-lane-${index}`,
      type,
      kind: "lane",
      holds: lane,
      taken: lane,
    })
  );
  const tableRows = tableNumbersOf(tables.byType[type]).flatMap((number) => {
    const [first = [], ...others] = lanesOf(byTable.get(number) ?? []);
    return [first, ...others].map((lane, index, all): Row => ({
      key: `${type}-${number}-${index}`,
      type,
      kind: "table",
      number,
      holds: lane,
      taken: index === 0 ? all.flat() : undefined,
    }));
  });
  if (lanes.length + tableRows.length === 0) return [];
  return [{ key: type, type, kind: "heading", holds: [] }, ...lanes, ...tableRows];
}

export function rowsOf(tables: VenueTables): Row[] {
  return TABLE_TYPES.flatMap((type) => rowsOfType(tables, type));
}

export const quartersIn = ({ from, until }: Period): number => (until - from) / QUARTER_MS;

export interface Extent {
  left: `${number}%`;
  width: `${number}%`;
}

const shareOf = (span: number, { from, until }: Period): `${number}%` =>
  `${(100 * span) / (until - from)}%`;

/** Where an instant lies along the shown period, as a share of whatever width the window gives it. */
export const leftOf = (instant: number, shown: Period): `${number}%` =>
  shareOf(instant - shown.from, shown);

export function extentOf({ from, until }: Period, shown: Period): Extent {
  return { left: leftOf(from, shown), width: shareOf(Math.min(until, shown.until) - from, shown) };
}
