import { walkingIn } from "@domain/tables/floor";
import { allHolds, isInRoom, type Party } from "@domain/tables/holds";
import type { TableType } from "@domain/vocabulary";
import { assignTables, setStatus } from "@/actions/parties";
import { seatWaiting } from "@/actions/waiting";
import type { VenueTables } from "@/hooks/use-night-tables";
import type { Queued } from "@/hooks/use-queue";
import type { NamedParty } from "@/i18n/table-text";

/** The party that the next tap on a tile is for. */
export interface PickedParty {
  id: string;
  purpose: "seat" | "move";
}

export interface Placing {
  /** As it would be once it is placed. */
  party: NamedParty & { partySize: number };
  /** Only a move can change the type, since arriving is one write. */
  takesAnyType: boolean;
  place: (tableNumbers: number[], type: TableType) => void;
}

/** Null once the party is gone, or a colleague has seated it. */
export function placingOf(pick: PickedParty, tables: VenueTables, queue: Queued[]): Placing | null {
  const { id } = pick;
  const waiting = queue.find(({ party }) => party.id === id)?.party;
  if (waiting) {
    return {
      party: { ...waiting, ...walkingIn(waiting.tableType, tables.now, id) },
      takesAnyType: false,
      place: (tableNumbers) => seatWaiting(id, tableNumbers),
    };
  }
  const party = allHolds(tables).find((hold) => hold.party.id === id)?.party;
  if (!party || party.leftAt !== null) return null;
  if (pick.purpose === "move") {
    return { party, takesAnyType: true, place: (numbers, type) => assignTables(id, numbers, type) };
  }
  if (isInRoom(party)) return null;
  return {
    party: { ...party, status: "arrived" },
    takesAnyType: false,
    place: (tableNumbers) => setStatus(id, "arrived", tableNumbers),
  };
}

/** A tap on one of a party's joined tables keeps them all. */
export function tablesOnTap(party: Party, type: TableType, number: number): number[] {
  const isOwn = party.tableType === type && party.tableNumbers.includes(number);
  return isOwn ? [...party.tableNumbers] : [number];
}
