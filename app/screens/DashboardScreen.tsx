import { useRef, type ReactNode } from "react";
import { weekOf, withNeighbours } from "@domain/days";
import { Box } from "@/components/common/Elements";
import { DashboardBar } from "@/components/dashboard/DashboardBar";
import { DayBoard } from "@/components/dashboard/DayBoard";
import { WeekStrip } from "@/components/dashboard/WeekStrip";
import { useChosenDay } from "@/hooks/use-chosen-day";
import { useWatchedDays } from "@/hooks/use-day";
import type { DayListHandle } from "@/hooks/use-list-scroll";

export function DashboardScreen(): ReactNode {
  const { date, onChoose, followToday } = useChosenDay();
  const list = useRef<DayListHandle>(null);
  useWatchedDays(withNeighbours(weekOf(date)));

  function returnToNow(): void {
    followToday();
    list.current?.showNow();
  }

  return (
    <Box className="w-full max-w-page flex-1 self-center">
      <DashboardBar date={date} onChoose={onChoose} onToday={returnToNow} />
      <WeekStrip date={date} onChoose={onChoose} />
      <DayBoard date={date} onChoose={onChoose} list={list} />
    </Box>
  );
}
