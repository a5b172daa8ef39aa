import { useSyncExternalStore } from "react";
import { shiftDay } from "@domain/days";
import { nightOf, nightOn } from "@domain/nights";
import type { Reservation, Venue, WalkIn } from "@domain/schemas/records";
import { clashesOf, type Clash } from "@domain/tables/clashes";
import { nightTablesOf, type NightTables } from "@domain/tables/holds";
import { tableWarningText } from "@/i18n/table-text";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";
import { useSession } from "@/stores/session";
import { useTranslator } from "./use-translator";

export type NightParty = Reservation | WalkIn;

export interface VenueTables extends NightTables<NightParty> {
  venue: Venue;
  clashes: Map<string, Clash<NightParty>[]>;
}

interface Remembered {
  morning: string;
  inputs: unknown[];
  tables: VenueTables | null;
}

// Kept under the venue's record, so that the guests in it go when the member signs out.
const remembered = new WeakMap<Venue, Map<string, Remembered>>();

function currentTables(date: string): VenueTables | null {
  const { venue } = useSession.getState();
  if (!venue) return null;
  const nights = remembered.get(venue) ?? new Map<string, Remembered>();
  const known = nights.get(date);
  const morning = known?.morning ?? shiftDay(date, 1);
  const { days, walkInDays } = useReservations.getState();
  const { offsets, minute } = useClock.getState();
  const lists = [days[date], days[morning], walkInDays[date], walkInDays[morning]];
  const inputs = [...lists, offsets, minute];
  if (known?.inputs.every((input, index) => input === inputs[index])) return known.tables;

  let tables: VenueTables | null = null;
  if (lists.every((list) => list !== undefined)) {
    const parties = lists.flatMap((list): readonly NightParty[] => list);
    const counted = nightTablesOf(parties, { night: nightOn(date, offsets), venue, now: minute });
    tables = { ...counted, venue, clashes: clashesOf(counted) };
  }
  remembered.set(venue, nights.set(date, { morning, inputs, tables }));
  return tables;
}

function subscribe(listener: () => void): () => void {
  const stops = [useReservations, useSession, useClock].map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/**
 * A night's tables as they stand this minute, worked out once for all who ask. Null until both of
 * its days are known; the screen watches them.
 */
export function useNightTables(night: string): VenueTables | null {
  return useSyncExternalStore(subscribe, () => currentTables(night));
}

export function useRunningNight(): string {
  return useClock(({ today, time }) => nightOf({ date: today, time }));
}

/** What is wrong with a party's table. It renders its row only when that changes. */
export function useTableWarning(party: NightParty): string | undefined {
  const t = useTranslator();
  const night = party.tableNumbers.length > 0 ? nightOf(party) : null;
  return useSyncExternalStore(subscribe, () => {
    const tables = night && currentTables(night);
    return tables ? tableWarningText(t, tables, party, tables.clashes.get(party.id)) : undefined;
  });
}
