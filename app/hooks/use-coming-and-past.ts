import { isFoldable } from "@domain/day-list";
import { nightOf } from "@domain/nights";
import type { Reservation } from "@domain/schemas/records";
import { startOf } from "@domain/tables/stays";
import { inListOrder } from "@domain/timeline";
import { useClock } from "@/stores/clock";
import { useRunningNight } from "./use-night-tables";

export interface ComingAndPast {
  coming: Reservation[];
  past: Reservation[];
}

/** Tonight's count as coming, until they have begun and left the day's list. The nearest are on top. */
export function useComingAndPast(reservations: readonly Reservation[]): ComingAndPast {
  const tonight = useRunningNight();
  const now = useClock(({ minute }) => minute);
  const isPast = (reservation: Reservation): boolean =>
    nightOf(reservation) < tonight || (startOf(reservation) <= now && isFoldable(reservation, now));
  const inOrder = [...reservations].sort(inListOrder);
  return {
    coming: inOrder.filter((reservation) => !isPast(reservation)),
    past: inOrder.filter(isPast).reverse(),
  };
}
