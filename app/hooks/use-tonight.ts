import { useShallow } from "zustand/shallow";
import { shiftDay } from "@domain/days";
import type { Reservation } from "@domain/schemas/records";
import { afterMidnightOf, nextArrivals } from "@domain/timeline";
import { useClock } from "@/stores/clock";
import { useReservations, type ReservationsState } from "@/stores/reservations";

// Every mounted row asks on every change of the store, so the answer is kept.
let latest: { days: object; today: string; now: number; next: Reservation[] } | undefined;

function nextTonight({ days }: ReservationsState, today: string, now: number): Reservation[] {
  if (latest?.days !== days || latest.today !== today || latest.now !== now) {
    const night = [...(days[today] ?? []), ...afterMidnightOf(days[shiftDay(today, 1)] ?? [])];
    latest = { days, today, now, next: nextArrivals(night, now) };
  }
  return latest.next;
}

function useNext<Part>(pick: (next: Reservation[]) => Part): Part {
  const today = useClock((clock) => clock.today);
  const now = useClock((clock) => clock.minute);
  return useReservations(useShallow((state) => pick(nextTonight(state, today, now))));
}

export function useNextArrivals(): Reservation[] {
  return useNext((next) => next);
}

export function useIsNextArrival(id: string): boolean {
  return useNext((next) => next.some((reservation) => reservation.id === id));
}
