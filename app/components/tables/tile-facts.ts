import { inTheWay } from "@domain/tables/clashes";
import { runningHolds, stateOfHold, type HoldState } from "@domain/tables/floor";
import { isInRoom, type Hold } from "@domain/tables/holds";
import { isAboveCapacity } from "@domain/tables/names";
import type { TableType } from "@domain/vocabulary";
import type { NightParty, VenueTables } from "@/hooks/use-night-tables";
import { holdSentence, tileStateText } from "@/i18n/floor-text";
import { partyNameText, tableText } from "@/i18n/table-text";
import type { Translator } from "@/i18n/translator";
import type { Tone } from "@/theme/tones";

export const HOLD_TONES: Record<HoldState, Tone> = {
  booked: "accent",
  late: "alert",
  inUse: "good",
  overStay: "over",
  over: "quiet",
};

export interface Table {
  type: TableType;
  number: number;
  holds: readonly Hold<NightParty>[];
}

/** Plain values, so that a tile is drawn again only when one of them changes. */
export interface TileFacts {
  label: string;
  state: string;
  detail?: string;
  spoken: string;
  tone: Tone;
  hasWarning: boolean;
  /** Set while a party is being placed. */
  fits?: boolean;
}

function factsOf(
  t: Translator,
  tables: VenueTables,
  { type, number }: Table,
  hold?: Hold<NightParty>
): TileFacts {
  const label = tableText(t, tables.venue, type, number);
  const clashes = (hold && tables.clashes.get(hold.party.id)) ?? [];
  const warning = isAboveCapacity(tables.venue, type, number)
    ? t("tableGoneShort")
    : clashes.some(({ tableNumber }) => tableNumber === number) && t("tableShared");
  const sentence = hold ? holdSentence(t, tables, hold) : t("floorEmpty");
  return {
    label,
    state: hold ? tileStateText(t, tables, hold) : t("floorEmpty"),
    detail: hold ? partyNameText(t, hold.party) : warning || undefined,
    spoken: [label, sentence, warning].filter(Boolean).join(", "),
    tone: hold ? HOLD_TONES[stateOfHold(hold, tables.now)] : "quiet",
    hasWarning: warning !== false,
  };
}

/** The table as it is now. */
export function presentFacts(t: Translator, tables: VenueTables, table: Table): TileFacts {
  return factsOf(t, tables, table, runningHolds(table.holds, tables.now)[0]);
}

/** Whether the table stays clear for a party's stay, and if not, who is in the way. */
export function fitFacts(
  t: Translator,
  tables: VenueTables,
  table: Table,
  wanted: Hold
): TileFacts {
  const [obstacle] = inTheWay(table.holds, wanted, tables.now);
  const facts = factsOf(t, tables, table, obstacle);
  if (obstacle || facts.hasWarning) return { ...facts, tone: "quiet", fits: false };
  const { tableType, tableNumbers } = wanted.party;
  const isOwn = tableType === table.type && tableNumbers.includes(table.number);
  const state = t(isOwn ? "tableOwn" : "tableFits");
  const sitting = table.holds.find(({ party }) => isInRoom(party) && party.id !== wanted.party.id);
  const detail = sitting && t("tableUsedNow", { name: partyNameText(t, sitting.party) });
  const spoken = [facts.label, state, detail].filter(Boolean).join(", ");
  return { ...facts, state, detail, spoken, tone: "accent", fits: true };
}
