import { timeIn } from "@domain/nights";
import { freeAt, nextFreeAt } from "@domain/tables/free";
import { countUnassigned, stateOfHold } from "@domain/tables/floor";
import type { Hold, NightContext, NightTables } from "@domain/tables/holds";
import type { Wait } from "@domain/tables/waits";
import type { TableType } from "@domain/vocabulary";
import { partyNameText, periodText, type NamedParty } from "./table-text";
import type { Translator } from "./translator";

export type SizedHold = Hold<NamedParty & { partySize: number }>;

/** What fits on a tile: "ab 21:00", "bis 22:00". */
export function tileStateText(t: Translator, { night, now }: NightContext, hold: Hold): string {
  const state = stateOfHold(hold, now);
  if (state === "over") return t("floorEmpty");
  if (state === "inUse" && hold.end === night.end) return t("floorInUse");
  const instant = state === "booked" || state === "late" ? hold.start : hold.end;
  return t(`floorTile_${state}`, { time: timeIn(night, instant) });
}

/** A party that has left shows when it did. */
export function holdPeriodText(t: Translator, { night }: NightContext, hold: Hold): string {
  return periodText(t, night, hold.start, hold.party.leftAt === null ? hold.end : hold.until);
}

/** A tile's or a bar's party as a screen reader says it. */
export function holdSentence(t: Translator, context: NightContext, hold: SizedHold): string {
  return [
    t(`floorState_${stateOfHold(hold, context.now)}`),
    holdPeriodText(t, context, hold),
    partyNameText(t, hold.party),
    t("people", { count: hold.party.partySize }),
  ].join(", ");
}

/** "3 frei · 2 ohne Tisch" */
export function typeSummaryText(t: Translator, tables: NightTables, tableType: TableType): string {
  const wanted = { tableType, at: tables.now };
  const free = freeAt(tables, wanted);
  const next = free > 0 ? null : nextFreeAt(tables, wanted);
  const unassigned = countUnassigned(tables.byType[tableType], tables.now);
  return [
    free > 0 ? t("tablesFree", { count: free }) : t("floorNoneFree"),
    next && t("floorFreeFrom", next),
    unassigned > 0 && t("floorUnassigned", { count: unassigned }),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function waitText(t: Translator, { expected, ready }: Wait, stay: number | null): string {
  if (ready) return t("waitReady");
  if (expected) return t("waitExpected", expected);
  return t(stay === null ? "waitUnknown" : "waitNoTable");
}
