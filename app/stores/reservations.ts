import { create } from "zustand";
import type { Reservation } from "@domain/schemas/records";
import { Replica } from "@/sync/replica";

export type DayReservations = readonly Reservation[];
export type ReadProgress = "reading" | "done" | "failed";

export interface ReservationsState {
  replica: Replica;
  /** Each day that is known whole, in list order. Every list and figure is derived from these. */
  days: Record<string, DayReservations>;
  /** How the latest read of each day went. A day from the cache has had none. */
  reads: Record<string, ReadProgress>;
  /** The last instant at which each day was known to be right. */
  rightAt: Record<string, number>;
}

const emptyState = (): ReservationsState => ({
  replica: new Replica(),
  days: {},
  reads: {},
  rightAt: {},
});

export const useReservations = create(emptyState);

export function forgetReservations(): void {
  useReservations.setState(emptyState());
}

export function updateReplica(change: (replica: Replica) => void): void {
  const { replica, days } = useReservations.getState();
  change(replica);
  useReservations.setState({ days: { ...days, ...replica.takeChangedDays() } });
}

export function markDays<Field extends "reads" | "rightAt">(
  field: Field,
  dates: string[],
  value: ReservationsState[Field][string]
): void {
  const marks = Object.fromEntries(dates.map((date) => [date, value]));
  useReservations.setState((state) => ({ [field]: { ...state[field], ...marks } }));
}
