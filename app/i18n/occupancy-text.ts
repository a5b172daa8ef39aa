import type { DayOccupancy, TableLoad } from "@domain/occupancy";
import type { TypeAvailability } from "@domain/tables/free";
import { TABLE_TYPES } from "@domain/vocabulary";
import type { Translator } from "./translator";

export const NO_FIGURE = "—";

export function percentText(t: Translator, { percent }: TableLoad): string {
  return percent === null ? NO_FIGURE : t("percent", { value: percent });
}

export function tablesText({ occupied, capacity }: TableLoad): string {
  return `${occupied} / ${capacity}`;
}

/** What follows the guest count. Only the running night has guests who are here. */
export function guestsLabel(t: Translator, day: DayOccupancy, isRunning: boolean): string {
  const word = t("guestsWord", { count: day.guests });
  return isRunning ? `${word} · ${t("guestsHere", { count: day.guestsHere })}` : word;
}

/** "Full" or "1 over". What is left of the day's count is never called free: only the clock knows. */
export function roomText(t: Translator, { over, free, capacity }: TableLoad): string | null {
  if (over > 0) return t("tablesOver", { count: over });
  if (free > 0) return null;
  return t(capacity > 0 ? "tablesFull" : "tablesNone");
}

/** "3 free", or "from 23:00" when none is. */
export function freeText(t: Translator, { free, nextFree }: TypeAvailability): string {
  if (free > 0) return t("tablesFree", { count: free });
  return nextFree ? t("freeFrom", { time: nextFree.time }) : t("freeNever");
}

export function overbookedText(t: Translator, { overbookedTypes, byType }: DayOccupancy): string {
  return overbookedTypes
    .map((type) => `${t(`type_${type}`)} ${roomText(t, byType[type])}`)
    .join(", ");
}

/** The whole card as a screen reader says it. */
export function occupancySentence(
  t: Translator,
  occupancy: DayOccupancy,
  isRunning: boolean
): string {
  const { total, byType, guests, guestsHere } = occupancy;
  const spoken = (load: TableLoad): string =>
    [t("spokenTables", load), roomText(t, load)].filter(Boolean).join(", ");
  const clauses = [
    total.percent === null ? t("noCapacities") : `${t("occupancy")} ${percentText(t, total)}`,
    spoken(total),
    t(isRunning ? "spokenGuests" : "guests", { count: guests, here: guestsHere }),
    ...TABLE_TYPES.map((type) => `${t(`type_${type}`)}: ${spoken(byType[type])}`),
  ];
  return `${clauses.join("; ")}.`;
}
