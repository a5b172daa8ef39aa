import { create } from "zustand";
import type { Reservation, WaitingParty, WalkIn } from "@domain/schemas/records";

export type DayReservations = readonly Reservation[];
export type DayWalkIns = readonly WalkIn[];
export type ReadProgress = "reading" | "done" | "failed";

/** What the screens show: the server's records, with this device's unanswered taps laid over them. */
export interface ReservationsState {
  /** Each day that is known whole, in list order. Every list and figure is derived from these. */
  days: Record<string, DayReservations>;
  walkInDays: Record<string, DayWalkIns>;
  /** Tonight's, in the order of joining. Undefined until known. */
  waiting: readonly WaitingParty[] | undefined;
  /** These two change in place, so select a record and never the map. */
  reservationsById: ReadonlyMap<string, Reservation>;
  walkInsById: ReadonlyMap<string, WalkIn>;
  /** The records with a write that has been waiting for a second or more. */
  slowIds: readonly string[];
  /** How the latest read of each day went. A day from the cache has had none. */
  reads: Record<string, ReadProgress>;
  /** The last instant at which each day was known to be right. */
  rightAt: Record<string, number>;
}

export const useReservations = create<ReservationsState>(() => ({
  days: {},
  walkInDays: {},
  waiting: undefined,
  reservationsById: new Map(),
  walkInsById: new Map(),
  slowIds: [],
  reads: {},
  rightAt: {},
}));

export function forgetReservations(): void {
  useReservations.setState(useReservations.getInitialState());
}

/** Undefined takes the mark away. */
export function markDays<Field extends "reads" | "rightAt">(
  field: Field,
  dates: string[],
  value: ReservationsState[Field][string] | undefined
): void {
  if (dates.length === 0) return;
  const marks: Record<string, unknown> = { ...useReservations.getState()[field] };
  for (const date of dates) {
    if (value === undefined) delete marks[date];
    else marks[date] = value;
  }
  useReservations.setState({ [field]: marks });
}
