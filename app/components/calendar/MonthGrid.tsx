import type { ReactNode } from "react";
import { covers, monthOf, weeksIn } from "@domain/days";
import { meaningOf } from "@domain/statuses";
import { DayButton, type ChoosableDay } from "@/components/common/DayButton";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { WeekdayLabels } from "@/components/common/WeekdayLabels";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { useOffline } from "@/hooks/use-offline";
import { useIsClosed } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { useReservations } from "@/stores/reservations";

function MonthDay({ date, isChosen, onChoose }: ChoosableDay): ReactNode {
  const t = useTranslator();
  const isClosed = useIsClosed(date);
  const offline = useOffline();
  const isBooked = useReservations(
    ({ days }) => days[date]?.some((each) => meaningOf(each).isCounted) === true
  );
  const isUnknown = useReservations(
    ({ days, reads }) => !days[date] && (offline || reads[date] === "failed")
  );
  return (
    <DayButton
      testID={`calendar-${date}`}
      date={date}
      isChosen={isChosen}
      isClosed={isClosed}
      onChoose={onChoose}
      remarks={[isBooked && t("hasReservations"), isUnknown && t("dayNotCached")]}
    >
      <Box className="h-2 justify-center">
        {isBooked && <Box testID="calendar-dot" className="size-1.5 rounded-full bg-accent-ink" />}
        {isUnknown && <AppIcon name="cloud-offline-outline" size="tiny" />}
      </Box>
    </DayButton>
  );
}

export function MonthGrid({ date, onChoose }: DayChoice): ReactNode {
  const month = monthOf(date);
  return (
    <Box className="-mx-2 rounded-panel border border-divider bg-panel py-2 min-[350px]:mx-0 min-[350px]:px-1.5">
      <WeekdayLabels className="pb-1" />
      {weeksIn(month).map((week) => (
        <Box key={week[0]} className="flex-row">
          {week.map((day) =>
            covers(month, day) ? (
              <MonthDay key={day} date={day} isChosen={day === date} onChoose={onChoose} />
            ) : (
              <Box key={day} className="flex-1 border-2 border-transparent" />
            )
          )}
        </Box>
      ))}
    </Box>
  );
}
