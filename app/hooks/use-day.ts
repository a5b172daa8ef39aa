import { useEffect } from "react";
import type { DayRange } from "@domain/days";
import { occupancyOf, type DayOccupancy } from "@domain/occupancy";
import type { Reservation, Venue, WaitingParty, WalkIn } from "@domain/schemas/records";
import { useReservations, type DayReservations, type DayWalkIns } from "@/stores/reservations";
import { useSession } from "@/stores/session";
import { currentSession } from "@/sync/session";

export function useWatchedDays({ from, to }: DayRange): void {
  const token = useSession((session) => session.token);
  useEffect(() => currentSession()?.days.watch({ from, to }), [from, to, token]);
}

/** Undefined until the day is known, which is not the same as empty. */
export function useDay(date: string): DayReservations | undefined {
  return useReservations(({ days }) => days[date]);
}

// The card and the week strip ask for the same day.
const counted = new WeakMap<DayReservations, { venue: Venue; occupancy: DayOccupancy }>();

function countOnce(day: DayReservations, venue: Venue): DayOccupancy {
  if (counted.get(day)?.venue !== venue)
    counted.set(day, { venue, occupancy: occupancyOf(day, venue) });
  return counted.get(day)!.occupancy;
}

export function useOccupancy(date: string): DayOccupancy | undefined {
  const day = useDay(date);
  const venue = useSession((session) => session.venue);
  return day && venue && countOnce(day, venue);
}

export function useReservation(id: string): Reservation | undefined {
  return useReservations(({ reservationsById }) => reservationsById.get(id));
}

export function useWalkIns(date: string): DayWalkIns | undefined {
  return useReservations(({ walkInDays }) => walkInDays[date]);
}

export function useWalkIn(id: string): WalkIn | undefined {
  return useReservations(({ walkInsById }) => walkInsById.get(id));
}

export function useWaiting(): readonly WaitingParty[] | undefined {
  return useReservations(({ waiting }) => waiting);
}

/** Of a reservation, which may also be absent because it isn't loaded. */
export function useIsDeleted(id: string): boolean {
  return useReservations(() => currentSession()?.reservations.replica.isDeleted(id) ?? false);
}

/** True once a write to this record has been waiting long enough for a spinner. */
export function useIsSaving(id: string): boolean {
  return useReservations(({ slowIds }) => slowIds.includes(id));
}
