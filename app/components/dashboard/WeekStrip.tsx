import type { ReactNode } from "react";
import { datesIn, weekOf } from "@domain/days";
import { DayButton, type ChoosableDay } from "@/components/common/DayButton";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { Meter } from "@/components/occupancy/Meter";
import { useOccupancy } from "@/hooks/use-day";
import { useIsClosed } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { overbookedText } from "@/i18n/occupancy-text";

function StripDay({ date, isChosen, onChoose }: ChoosableDay): ReactNode {
  const t = useTranslator();
  const isClosed = useIsClosed(date);
  const occupancy = useOccupancy(date);
  const remarks = occupancy
    ? [t("spokenTables", occupancy.total), overbookedText(t, occupancy)]
    : [];
  return (
    <DayButton
      withWeekday
      testID={`day-${date}`}
      date={date}
      isChosen={isChosen}
      isClosed={isClosed}
      onChoose={onChoose}
      remarks={remarks}
    >
      <Box className="h-1 w-3/4">{occupancy && <Meter load={occupancy.total} size="day" />}</Box>
      {occupancy !== undefined && occupancy.overbookedTypes.length > 0 && (
        <Box
          testID="overbooked-mark"
          className="absolute -right-1 -top-1.5 rounded-full bg-over p-0.5"
        >
          <AppIcon name="warning" size="tiny" ink="onOver" />
        </Box>
      )}
    </DayButton>
  );
}

export function WeekStrip({ date, onChoose }: DayChoice): ReactNode {
  return (
    <Box className="flex-row px-1.5 pb-1 min-[340px]:px-2">
      {datesIn(weekOf(date)).map((day) => (
        <StripDay key={day} date={day} isChosen={day === date} onChoose={onChoose} />
      ))}
    </Box>
  );
}
