import type { Reservation } from "@domain/schemas/records";
import { isInShift, minutesOverdue, minutesToStart } from "@domain/timeline";
import { overdueText, startsInText } from "@/i18n/row-text";
import { useClock } from "@/stores/clock";
import { useIsNextArrival } from "./use-tonight";
import { useTranslator } from "./use-translator";

export interface Timing {
  isNext: boolean;
  /** "in 18 min" for the next arrival, and "12 min late" for an overdue one. */
  text?: string;
}

export function useTiming(reservation: Reservation): Timing {
  const t = useTranslator();
  const isNext = useIsNextArrival(reservation.id);
  const text = useClock(({ today, time, minute }) => {
    if (isNext) return startsInText(t, minutesToStart(reservation, minute));
    const overdue = isInShift(reservation.date, { date: today, time })
      ? minutesOverdue(reservation, minute)
      : 0;
    return overdue > 0 ? overdueText(t, overdue) : undefined;
  });
  return { isNext, text };
}
