import type { ReactNode } from "react";
import { datesIn, shiftDay } from "@domain/days";
import { isClosedNight, type OpeningTimes } from "@domain/hours";
import { DayButton } from "@/components/common/DayButton";
import { Box } from "@/components/common/Elements";
import { useRunningNight } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";
import { ChipStrip } from "./ChipStrip";

interface DayChipsProps {
  venue: OpeningTimes;
  night?: string;
  onChoose: (night: string) => void;
}

/** The nights of the coming week, which until 06:00 begin with the running one. */
export function DayChips({ venue, night, onChoose }: DayChipsProps): ReactNode {
  const t = useTranslator();
  const from = useRunningNight();
  const to = useClock(({ today }) => shiftDay(today, 6));
  return (
    <ChipStrip label={t("dayChips")}>
      <Box className="grow flex-row">
        {datesIn({ from, to }).map((date) => (
          <DayButton
            key={date}
            withWeekday
            testID={`form-day-${date}`}
            date={date}
            isChosen={date === night}
            onChoose={onChoose}
            isClosed={isClosedNight(venue, date)}
            remarks={[]}
          />
        ))}
      </Box>
    </ChipStrip>
  );
}
