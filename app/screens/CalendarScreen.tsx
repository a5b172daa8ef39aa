import { useNavigationState } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { monthOf, shiftMonth, withNeighbours } from "@domain/days";
import { DayHeading } from "@/components/calendar/DayHeading";
import { MonthGrid } from "@/components/calendar/MonthGrid";
import { AppButton } from "@/components/common/AppButton";
import { Columns } from "@/components/common/Columns";
import { Box } from "@/components/common/Elements";
import { TopBar } from "@/components/common/TopBar";
import { DayList } from "@/components/day-list/DayList";
import { useChosenDay } from "@/hooks/use-chosen-day";
import { useWatchedDays } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";
import { useWindowShape } from "@/hooks/use-window-shape";
import { dateText } from "@/i18n/date-text";

export function CalendarScreen(): ReactNode {
  const t = useTranslator();
  const { date, visit, onChoose, followToday } = useChosenDay();
  const isNarrow = useWindowShape() === "narrow";
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === "Calendar");
  const [paging, setPaging] = useState({ from: date, months: 0 });
  useWatchedDays(withNeighbours(monthOf(date)));

  // Months count from the day that was chosen, or the 31st would stay the 28th after February.
  function turnMonth(by: number): void {
    const isPaging = shiftMonth(paging.from, paging.months) === date;
    const next = isPaging ? { ...paging, months: paging.months + by } : { from: date, months: by };
    setPaging(next);
    onChoose(shiftMonth(next.from, next.months));
  }

  const head = (
    <TopBar title={dateText(t, date, "month")}>
      <AppButton weight="bare" label={t("today")} onPress={followToday} />
      <AppButton
        iconOnly
        icon="chevron-back"
        weight="bare"
        label={t("previousMonth")}
        onPress={() => turnMonth(-1)}
      />
      <AppButton
        iconOnly
        icon="chevron-forward"
        weight="bare"
        label={t("nextMonth")}
        onPress={() => turnMonth(1)}
      />
    </TopBar>
  );
  const grid = <MonthGrid date={date} onChoose={onChoose} />;
  const header = (
    <Box className="pb-1">
      {isNarrow && grid}
      {isOpenTab && <DayHeading date={date} />}
    </Box>
  );
  return (
    <Columns head={head} side={!isNarrow && grid}>
      <DayList date={date} visit={visit} header={header} isOutOfSight={!isOpenTab} />
    </Columns>
  );
}
