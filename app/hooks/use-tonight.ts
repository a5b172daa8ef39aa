import { useShallow } from "zustand/shallow";
import { isRunningList } from "@domain/day-list";
import { shiftDay } from "@domain/days";
import { isClosedNight } from "@domain/hours";
import { nightOf } from "@domain/nights";
import type { Reservation } from "@domain/schemas/records";
import { afterMidnightOf, nextArrivals } from "@domain/timeline";
import { useClock } from "@/stores/clock";
import { useReservations, type ReservationsState } from "@/stores/reservations";
import { useSession } from "@/stores/session";

// Every mounted row asks on every change of the store, so the answer is kept.
const answers = new WeakMap<object, { now: number; next: Reservation[] }>();

function nextTonight({ days }: ReservationsState, today: string, now: number): Reservation[] {
  const known = answers.get(days);
  if (known?.now === now) return known.next;
  const night = [...(days[today] ?? []), ...afterMidnightOf(days[shiftDay(today, 1)] ?? [])];
  const next = nextArrivals(night, now);
  answers.set(days, { now, next });
  return next;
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

export function useIsRunningList(date: string): boolean {
  return useClock(({ today, time }) => isRunningList(date, { date: today, time }));
}

/** The night that a day's screen is about. Until 06:00, today's is that of the evening before. */
export function useNightOfDay(date: string): string {
  return useClock(({ today, time }) => (date === today ? nightOf({ date, time }) : date));
}

export function useIsClosed(night: string): boolean {
  return useSession(({ venue }) => venue !== undefined && isClosedNight(venue, night));
}
