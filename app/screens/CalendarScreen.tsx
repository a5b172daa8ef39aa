import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { monthOf, shiftMonth, withNeighbours } from "@domain/days";
import { DayHeading } from "@/components/calendar/DayHeading";
import { MonthGrid } from "@/components/calendar/MonthGrid";
import { AppButton } from "@/components/common/AppButton";
import { Box } from "@/components/common/Elements";
import { TopBar } from "@/components/common/TopBar";
import { DayList } from "@/components/day-list/DayList";
import { useChosenDay } from "@/hooks/use-chosen-day";
import { useWatchedDays } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";

export function CalendarScreen(): ReactNode {
  const t = useTranslator();
  const { date, onChoose, followToday } = useChosenDay();
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === "Calendar");
  useWatchedDays(withNeighbours(monthOf(date)));

  const header = (
    <Box className="gap-2 pb-2">
      <MonthGrid date={date} onChoose={onChoose} />
      {isOpenTab && <DayHeading date={date} />}
    </Box>
  );
  return (
    <Box className="w-full max-w-form flex-1 self-center">
      <TopBar title={dateText(t, date, "month")}>
        <AppButton weight="bare" label={t("today")} onPress={followToday} />
        <AppButton
          iconOnly
          icon="chevron-back"
          weight="bare"
          label={t("previousMonth")}
          onPress={() => onChoose(shiftMonth(date, -1))}
        />
        <AppButton
          iconOnly
          icon="chevron-forward"
          weight="bare"
          label={t("nextMonth")}
          onPress={() => onChoose(shiftMonth(date, 1))}
        />
      </TopBar>
      <DayList date={date} onChoose={onChoose} header={header} isOutOfSight={!isOpenTab} />
    </Box>
  );
}
