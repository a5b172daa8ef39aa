import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Columns } from "@/components/common/Columns";
import { Box } from "@/components/common/Elements";
import { NightSheetLink } from "@/components/day-list/NightSheetLink";
import { BriefCard } from "@/components/occupancy/BriefCard";
import { laterPart } from "@/components/shell/later-part";
import { useNightOfDay } from "@/hooks/use-tonight";
import { useWindowShape } from "@/hooks/use-window-shape";
import { ViewSwitch, type ViewChoice } from "./ViewSwitch";

const Timeline = laterPart("Timeline");
const Floor = laterPart("Floor");

interface TablesBoardProps extends ViewChoice {
  head: ReactNode;
  date: string;
}

/** The timeline or the floor, under the day's figures. */
export function TablesBoard({ head, date, ...choice }: TablesBoardProps): ReactNode {
  const night = useNightOfDay(date);
  const isWide = useWindowShape() === "wide";
  const isFloor = choice.view === "floor";
  const top = (
    <>
      {head}
      <Box className={clsx("px-3", isWide && "flex-row items-end gap-3 pb-2")}>
        <Box className={isWide ? "flex-1" : undefined}>
          <BriefCard date={date} withFree={isFloor} />
        </Box>
        <Box className="flex-row justify-end">
          <NightSheetLink date={date} iconOnly />
          <ViewSwitch {...choice} />
        </Box>
      </Box>
    </>
  );
  return <Columns head={top}>{isFloor ? <Floor /> : <Timeline night={night} />}</Columns>;
}
