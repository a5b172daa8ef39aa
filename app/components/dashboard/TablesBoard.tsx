import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Columns } from "@/components/common/Columns";
import { Box } from "@/components/common/Elements";
import { NightSheetLink } from "@/components/day-list/NightSheetLink";
import { CapacityCard } from "@/components/occupancy/CapacityCard";
import { laterPart } from "@/components/shell/later-part";
import { useNightOfDay } from "@/hooks/use-tonight";
import { useWindowShape } from "@/hooks/use-window-shape";
import { ViewSwitch, type ViewChoice } from "./ViewSwitch";

const Timeline = laterPart("Timeline");
const Floor = laterPart("Floor");

// With large text the card would leave the tables no room, so past this share it scrolls.
const CARD_SHARE = 0.25;

interface TablesBoardProps extends ViewChoice {
  head: ReactNode;
  date: string;
}

/** The timeline or the floor, under the day's figures. */
export function TablesBoard({ head, date, ...choice }: TablesBoardProps): ReactNode {
  const night = useNightOfDay(date);
  const { height } = useWindowDimensions();
  const shape = useWindowShape();
  const isWide = shape === "wide";
  const isFloor = choice.view === "floor";
  const top = (
    <>
      {head}
      <Box className={clsx("px-3", isWide && "flex-row items-end justify-between gap-3 pb-2")}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className={isWide ? "max-w-form flex-1" : "grow-0"}
          style={shape === "low" ? undefined : { maxHeight: CARD_SHARE * height }}
        >
          <CapacityCard date={date} isOverTables />
        </ScrollView>
        <Box className="flex-row justify-end">
          <NightSheetLink date={date} iconOnly />
          <ViewSwitch {...choice} />
        </Box>
      </Box>
    </>
  );
  return <Columns head={top}>{isFloor ? <Floor /> : <Timeline night={night} />}</Columns>;
}
