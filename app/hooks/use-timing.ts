import { useShallow } from "zustand/shallow";
import { isReservation, type ListedParty } from "@domain/day-list";
import { nightOf } from "@domain/nights";
import { meaningOf } from "@domain/statuses";
import { mayLeave } from "@domain/tables/holds";
import { minutesOverdue, minutesToStart } from "@domain/timeline";
import { wallClockAt } from "@domain/venue-time";
import { overdueText, startsInText } from "@/i18n/row-text";
import { useClock } from "@/stores/clock";
import { useIsNextArrival } from "./use-tonight";
import { useTranslator } from "./use-translator";

export interface Timing {
  isNext: boolean;
  isLate: boolean;
  isNightOver: boolean;
  /** Its table can be given back now. */
  canLeave: boolean;
  /** "In 18 min" for the next arrival, "12 min late" for an overdue one, or when they left. */
  text?: string;
}

/** What the clock adds to a party. It renders its row only when that changes. */
export function useTiming(party: ListedParty): Timing {
  const t = useTranslator();
  const isNext = useIsNextArrival(party.id);
  const night = nightOf(party);
  return useClock(
    useShallow(({ today, time, minute, offsets }) => {
      const runningNight = nightOf({ date: today, time });
      const isTonight = night === runningNight;
      const overdue = isTonight && isReservation(party) ? minutesOverdue(party, minute) : 0;

      function textOf({ leftAt }: ListedParty): string | undefined {
        if (isNext) return startsInText(t, minutesToStart(party, minute));
        if (leftAt === null) return overdue > 0 ? overdueText(t, overdue) : undefined;
        if (isReservation(party) && meaningOf(party).isAwaited) return t("rowReleased");
        return t("rowLeftAt", { time: wallClockAt(Date.parse(leftAt), offsets).time });
      }
      return {
        isNext,
        isLate: overdue > 0,
        isNightOver: night < runningNight,
        canLeave: isTonight && !isNext && party.leftAt === null && mayLeave(party, minute),
        text: textOf(party),
      };
    })
  );
}
