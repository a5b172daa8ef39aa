import { useState, type ReactNode, type RefObject } from "react";
import { ScrollView } from "react-native";
import { Box } from "@/components/common/Elements";
import { DayList } from "@/components/day-list/DayList";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { CapacityCard } from "@/components/occupancy/CapacityCard";
import { OccupancyLine } from "@/components/occupancy/OccupancyLine";
import type { DayListHandle } from "@/hooks/use-list-scroll";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { useWideWindow } from "@/hooks/use-wide-window";
import { useClock } from "@/stores/clock";
import { NextUp } from "./NextUp";

// The line takes over as the card's figures, which stand at its top, leave the screen.
const FIGURES_GONE_AT = 48;

/** The card above the list, or beside it in a wide window. */
export function DayBoard({
  date,
  onChoose,
  list,
}: DayChoice & { list: RefObject<DayListHandle | null> }): ReactNode {
  const t = useTranslator();
  const isWide = useWideWindow();
  const isPast = useClock(({ today }) => date < today);
  const mayAdd = usePermission("editReservations") && !isPast;
  const [scrolledDate, setScrolledDate] = useState<string | null>(null);
  if (scrolledDate !== null && scrolledDate !== date) setScrolledDate(null);

  const overview = (
    <>
      <CapacityCard date={date} />
      <NextUp date={date} onPress={() => list.current?.showNow()} />
    </>
  );
  return (
    <Box className="flex-1 flex-row">
      {isWide && (
        <ScrollView tabIndex={0} className="w-[24rem] max-w-[45%] shrink-0 grow-0 pl-3">
          {overview}
        </ScrollView>
      )}
      <Box className="relative flex-1">
        <DayList
          ref={list}
          date={date}
          onChoose={onChoose}
          header={!isWide && overview}
          emptyHint={mayAdd ? t("emptyDayHint") : undefined}
          onScroll={(offset) => setScrolledDate(offset > FIGURES_GONE_AT ? date : null)}
        />
        {!isWide && scrolledDate === date && (
          <Box className="absolute inset-x-0 top-0 bg-floor px-3 pb-1.5">
            <OccupancyLine date={date} onPress={() => list.current?.showTop()} />
          </Box>
        )}
      </Box>
    </Box>
  );
}
