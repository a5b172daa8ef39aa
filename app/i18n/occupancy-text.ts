import type { DayOccupancy, TableLoad } from "@domain/occupancy";
import { TABLE_TYPES } from "@domain/vocabulary";
import type { Translator } from "./translator";

export const NO_FIGURE = "—";

export function percentText(t: Translator, { percent }: TableLoad): string {
  return percent === null ? NO_FIGURE : t("percent", { value: percent });
}

export function tablesText({ occupied, capacity }: TableLoad): string {
  return `${occupied} / ${capacity}`;
}

/** "3 free", "full" or "1 over". */
export function roomText(t: Translator, { over, free, capacity }: TableLoad): string {
  if (over > 0) return t("tablesOver", { count: over });
  if (free > 0) return t("tablesFree", { count: free });
  return t(capacity > 0 ? "tablesFull" : "tablesNone");
}

export function overbookedText(t: Translator, { overbookedTypes, byType }: DayOccupancy): string {
  return overbookedTypes
    .map((type) => `${t(`type_${type}`)} ${roomText(t, byType[type])}`)
    .join(", ");
}

/** The whole card as a screen reader says it. */
export function occupancySentence(t: Translator, occupancy: DayOccupancy): string {
  const { total, byType, guests, guestsArrived } = occupancy;
  const spoken = (load: TableLoad): string => `${t("spokenTables", load)}, ${roomText(t, load)}`;
  const clauses = [
    total.percent === null ? t("noCapacities") : `${t("occupancy")} ${percentText(t, total)}`,
    spoken(total),
    t("spokenGuests", { count: guests, arrived: guestsArrived }),
    ...TABLE_TYPES.map((type) => `${t(`type_${type}`)}: ${spoken(byType[type])}`),
  ];
  return `${clauses.join("; ")}.`;
}
