import { create } from "zustand";
import type { Reservation } from "@domain/schemas/records";
import { Ledger } from "./ledger";

export type DayReservations = readonly Reservation[];
export type ReadProgress = "reading" | "done" | "failed";

export interface ReservationsState {
  ledger: Ledger;
  /** Each day that is known whole, in list order. Every list and figure is derived from these. */
  days: Record<string, DayReservations>;
  /** How the latest read of each day went. A day from the cache has had none. */
  reads: Record<string, ReadProgress>;
  /** The last instant at which each day was known to be right. */
  rightAt: Record<string, number>;
}

const emptyState = (): ReservationsState => ({
  ledger: new Ledger(),
  days: {},
  reads: {},
  rightAt: {},
});

export const useReservations = create(emptyState);

export function forgetReservations(): void {
  useReservations.setState(emptyState());
}

export function updateLedger(change: (ledger: Ledger) => void): void {
  const { ledger, days } = useReservations.getState();
  change(ledger);
  useReservations.setState({ days: { ...days, ...ledger.takeChangedDays() } });
}

export function markDays<Field extends "reads" | "rightAt">(
  field: Field,
  dates: string[],
  value: ReservationsState[Field][string]
): void {
  const marks = Object.fromEntries(dates.map((date) => [date, value]));
  useReservations.setState((state) => ({ [field]: { ...state[field], ...marks } }));
}
