import { useEffect } from "react";
import type { DayRange } from "@domain/days";
import { occupancyOf, type DayOccupancy } from "@domain/occupancy";
import type { Reservation } from "@domain/schemas/records";
import { watchDays } from "@/sync/day-reads";
import { useReservations, type DayReservations } from "@/stores/reservations";
import { useSession } from "@/stores/session";

export function useWatchedDays({ from, to }: DayRange): void {
  useEffect(() => watchDays({ from, to }), [from, to]);
}

/** Undefined until the day is known, which is not the same as empty. */
export function useDay(date: string): DayReservations | undefined {
  return useReservations(({ days }) => days[date]);
}

export function useOccupancy(date: string): DayOccupancy | undefined {
  const day = useDay(date);
  const venue = useSession((session) => session.venue);
  return day && venue && occupancyOf(day, venue);
}

export function useReservation(id: string): Reservation | undefined {
  return useReservations(({ replica }) => replica.find(id));
}
