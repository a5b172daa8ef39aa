import type { ReactNode, RefObject } from "react";
import type { ListFilter } from "@domain/day-list";
import { Columns } from "@/components/common/Columns";
import { Box } from "@/components/common/Elements";
import { DayList } from "@/components/day-list/DayList";
import { NightSheetLink } from "@/components/day-list/NightSheetLink";
import { QueueLine } from "@/components/floor/QueueLine";
import { CapacityCard } from "@/components/occupancy/CapacityCard";
import { OccupancyLine } from "@/components/occupancy/OccupancyLine";
import { laterPart } from "@/components/shell/later-part";
import { ShiftOffer } from "@/components/shift/ShiftOffer";
import type { DayListHandle } from "@/hooks/use-list-scroll";
import { usePermission } from "@/hooks/use-permission";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { useVisitState } from "@/hooks/use-visit-state";
import { useWindowShape } from "@/hooks/use-window-shape";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";
import { ListTools } from "./ListTools";
import type { ViewChoice } from "./ViewSwitch";

const SetupChecklist = laterPart("SetupChecklist", { isUnasked: true });

// The line takes over as the card's figures, which stand at its top, leave the screen.
const FIGURES_GONE_AT = 48;

interface ListBoardProps extends ViewChoice {
  head: ReactNode;
  date: string;
  visit: number;
  list: RefObject<DayListHandle | null>;
}

/** The card above the list, or beside it where there is room. */
export function ListBoard({ head, date, visit, list, ...choice }: ListBoardProps): ReactNode {
  const t = useTranslator();
  const isNarrow = useWindowShape() === "narrow";
  const isRunning = useIsRunningList(date);
  const isKnown = useReservations(({ days }) => date in days);
  const isPast = useClock(({ today }) => date < today);
  const mayAdd = usePermission("editReservations") && !isPast;
  const [isScrolled, setScrolled] = useVisitState(visit, false);
  const [filter, setFilter] = useVisitState<ListFilter | undefined>(visit, undefined);

  const overview = (
    <Box className="gap-1">
      <CapacityCard date={date} />
      <ShiftOffer />
      {isRunning && <QueueLine onPress={() => choice.onChooseView("floor")} />}
    </Box>
  );
  const tools = isKnown && (
    <ListTools
      {...choice}
      date={date}
      filter={filter}
      onFilter={setFilter}
      onShowNow={() => list.current?.showNow()}
    />
  );
  const footer = isKnown && (
    <Box className="pt-1">
      {isRunning && <NightSheetLink date={date} />}
      <SetupChecklist />
    </Box>
  );
  return (
    <Columns head={head} side={!isNarrow && overview}>
      {!isNarrow && <Box className="px-3">{tools}</Box>}
      <DayList
        ref={list}
        date={date}
        visit={visit}
        header={
          isNarrow && (
            <>
              {overview}
              {tools}
            </>
          )
        }
        footer={footer}
        emptyHint={mayAdd ? t("emptyDayHint") : undefined}
        filter={filter}
        onShowAll={() => setFilter(undefined)}
        onScroll={(offset) => setScrolled(offset > FIGURES_GONE_AT)}
      />
      {isNarrow && isScrolled && (
        <Box className="absolute inset-x-0 top-0 bg-floor px-3 pb-1.5">
          <OccupancyLine date={date} onPress={() => list.current?.showTop()} />
        </Box>
      )}
    </Columns>
  );
}
