import { timeIn, type Night } from "@domain/nights";
import type { Venue } from "@domain/schemas/records";
import type { Clash } from "@domain/tables/clashes";
import type { Hold, Party } from "@domain/tables/holds";
import { isAboveCapacity, tableNameOf } from "@domain/tables/names";
import type { TableType } from "@domain/vocabulary";
import type { Translator } from "./translator";

export interface NamedParty extends Party {
  guestName: string | null;
}

type Assigned = Pick<Party, "tableType" | "tableNumbers">;

export function tableText(t: Translator, venue: Venue, type: TableType, number: number): string {
  return tableNameOf(venue, type, number) ?? t("tableNumbered", { number });
}

/** "Tisch 3 + 4" or "Terrasse 2", and null for a party with no table. */
export function tableNamesText(t: Translator, venue: Venue, party: Assigned): string | null {
  const [first, ...others] = party.tableNumbers;
  if (first === undefined) return null;
  const isNamed = party.tableNumbers.some((n) => tableNameOf(venue, party.tableType, n));
  const textOf = (number: number): string => tableText(t, venue, party.tableType, number);
  return [textOf(first), ...(isNamed ? others.map(textOf) : others)].join(" + ");
}

/** A walk-in may have no name, and an erased guest has none left. */
export function partyNameText(
  t: Translator,
  { guestName, status }: Pick<NamedParty, "guestName" | "status">
): string {
  return guestName || t(status === undefined ? "unnamedWalkIn" : "unnamedGuest");
}

export function stayText(t: Translator, stay: number | null): string {
  if (stay === null) return t("stayAllNight");
  const [hours, minutes] = [Math.floor(stay / 60), stay % 60];
  return [hours > 0 && t("hours", { hours }), minutes > 0 && t("minutes", { minutes })]
    .filter(Boolean)
    .join(" ");
}

/** "20:00–22:00", or "ab 20:00" for the rest of the night. */
export function periodText(t: Translator, night: Night, from: number, until: number): string {
  const time = timeIn(night, from);
  return until === night.end ? t("stayFrom", { time }) : `${time}–${timeIn(night, until)}`;
}

export function holdsText(t: Translator, night: Night, holds: Hold<NamedParty>[]): string {
  return holds
    .map(({ party, start }) => `${partyNameText(t, party)} (${timeIn(night, start)})`)
    .join(", ");
}

export function tableWarningText(
  t: Translator,
  { night, venue }: { night: Night; venue: Venue },
  party: Assigned,
  clashes: Clash<NamedParty>[] = []
): string | undefined {
  const textOf = (number: number): string => tableText(t, venue, party.tableType, number);
  const warnings = [
    ...clashes.map(({ tableNumber, other }) =>
      t("tableClash", { table: textOf(tableNumber), party: holdsText(t, night, [other]) })
    ),
    ...party.tableNumbers
      .filter((number) => isAboveCapacity(venue, party.tableType, number))
      .map((number) => t("tableGone", { table: textOf(number) })),
  ];
  return warnings.join(" ") || undefined;
}
