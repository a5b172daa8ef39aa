import { nightOf } from "@domain/nights";
import type { Reservation } from "@domain/schemas/records";
import { inListOrder } from "@domain/timeline";
import { useClock } from "@/stores/clock";

export interface ComingAndPast {
  coming: Reservation[];
  past: Reservation[];
}

/** Tonight's count as coming. Both lists have the nearest on top. */
export function useComingAndPast(reservations: readonly Reservation[]): ComingAndPast {
  const tonight = useClock(({ today, time }) => nightOf({ date: today, time }));
  const inOrder = [...reservations].sort(inListOrder);
  return {
    coming: inOrder.filter((reservation) => nightOf(reservation) >= tonight),
    past: inOrder.filter((reservation) => nightOf(reservation) < tonight).reverse(),
  };
}
