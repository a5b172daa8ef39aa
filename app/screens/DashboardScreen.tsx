import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { weekOf, withNeighbours } from "@domain/days";
import { Box } from "@/components/common/Elements";
import { DashboardBar } from "@/components/dashboard/DashboardBar";
import { ListBoard } from "@/components/dashboard/ListBoard";
import { TablesBoard } from "@/components/dashboard/TablesBoard";
import type { DayView } from "@/components/dashboard/ViewSwitch";
import { WeekStrip } from "@/components/dashboard/WeekStrip";
import { laterPart } from "@/components/shell/later-part";
import { useChosenDay } from "@/hooks/use-chosen-day";
import { useWatchedDays } from "@/hooks/use-day";
import type { DayListHandle } from "@/hooks/use-list-scroll";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useWindowShape } from "@/hooks/use-window-shape";
import type { TabRoutes } from "@/navigation/routes";
import { guardAgainstDoubleTap } from "@/services/tap-guard";

const Rehearsal = laterPart("Rehearsal", { isUnasked: true });

const DAY_VIEWS: DayView[] = ["list", "timeline"];
const TONIGHT_VIEWS: DayView[] = [...DAY_VIEWS, "floor"];

const isDate = (text: string): boolean => new Date(text).toJSON()?.slice(0, 10) === text;

export function DashboardScreen({
  route,
  navigation,
}: Pick<BottomTabScreenProps<TabRoutes, "Dashboard">, "route" | "navigation">): ReactNode {
  const { date, visit, onChoose, followToday } = useChosenDay();
  const list = useRef<DayListHandle>(null);
  const [chosenView, setView] = useState<DayView>("list");
  const views = useIsRunningList(date) ? TONIGHT_VIEWS : DAY_VIEWS;
  const view = views.includes(chosenView) ? chosenView : "list";
  const isLow = useWindowShape() === "low";
  useWatchedDays(withNeighbours(weekOf(date)));

  const askedDate = route.params?.date;
  useEffect(() => {
    if (askedDate === undefined) return;
    if (isDate(askedDate)) onChoose(askedDate);
    navigation.setParams({ date: undefined });
  }, [askedDate, onChoose, navigation]);

  function returnToNow(): void {
    followToday();
    list.current?.showNow();
  }

  function onChooseView(next: DayView): void {
    guardAgainstDoubleTap();
    setView(next);
  }

  const head = (
    <>
      <DashboardBar date={date} onChoose={onChoose} onToday={returnToNow} />
      {view !== "floor" && <WeekStrip date={date} onChoose={onChoose} />}
    </>
  );
  // The head stays drawn from view to view, except on a phone on its side, where it is part of each.
  const board = { head: isLow && head, date, view, views, onChooseView };
  return (
    <Box className="w-full max-w-page flex-1 self-center">
      {!isLow && head}
      {view === "list" ? (
        <ListBoard {...board} visit={visit} list={list} />
      ) : (
        <TablesBoard {...board} />
      )}
      <Rehearsal />
    </Box>
  );
}
