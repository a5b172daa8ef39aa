import { clsx } from "clsx";
import type { ReactNode } from "react";
import { hasUsualStays } from "@domain/tables/stays";
import { TABLE_TYPES } from "@domain/vocabulary";
import { Box } from "@/components/common/Elements";
import { useOccupancy } from "@/hooks/use-day";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { useIsShortWindow } from "@/hooks/use-window-shape";
import { occupancySentence } from "@/i18n/occupancy-text";
import { useSession } from "@/stores/session";
import { AsOfLine } from "./AsOfLine";
import { BriefFigures } from "./BriefFigures";
import { CapacityPrompt } from "./CapacityPrompt";
import { FreeTables } from "./FreeTables";
import { KeyFigures } from "./KeyFigures";
import { PeakLine } from "./PeakLine";
import { READ_AS_ONE } from "./read-as-one";
import { TotalMeter } from "./TotalMeter";
import { NamedCounts } from "./TypeCount";
import { TypeLoad } from "./TypeLoad";
import { UnknownDay } from "./UnknownDay";

interface CapacityCardProps {
  date: string;
  /** Over the timeline or the floor, which need the room and show the night themselves. */
  isOverTables?: boolean;
}

/** Where height is short it is brief: each type is one tile, with its count and what is free. */
export function CapacityCard({ date, isOverTables }: CapacityCardProps): ReactNode {
  const t = useTranslator();
  const occupancy = useOccupancy(date);
  const isRunning = useIsRunningList(date);
  const isBrief = useIsShortWindow() || isOverTables === true;
  const hasStays = useSession(({ venue }) => venue !== undefined && hasUsualStays(venue));
  if (!occupancy) return <UnknownDay date={date} isBrief={isBrief} />;
  const { total, byType } = occupancy;
  const hasTables = total.capacity > 0;
  const withFree = hasTables && isRunning;
  const summary = {
    accessible: true,
    role: READ_AS_ONE,
    "aria-label": occupancySentence(t, occupancy, isRunning),
  } as const;
  return (
    <Box
      testID="capacity-card"
      className={clsx(
        "rounded-panel border border-divider bg-panel",
        isBrief ? "gap-0.5 px-1.5 py-1" : "gap-1 px-3 py-2"
      )}
    >
      {isBrief ? (
        <Box {...summary} className="gap-0.5">
          <BriefFigures occupancy={occupancy} isRunning={isRunning} />
          {!withFree && <NamedCounts byType={byType} />}
        </Box>
      ) : (
        <Box {...summary} className="gap-1">
          <KeyFigures occupancy={occupancy} isRunning={isRunning} />
          <TotalMeter load={total} />
          <Box className="flex-row flex-wrap gap-x-2.5 gap-y-1 border-t border-divider pt-1">
            {TABLE_TYPES.map((type) => (
              <TypeLoad key={type} type={type} load={byType[type]} />
            ))}
          </Box>
        </Box>
      )}
      {withFree && <FreeTables counts={isBrief ? byType : undefined} />}
      {!isOverTables && !hasTables && <CapacityPrompt />}
      {!isOverTables && hasTables && hasStays && <PeakLine date={date} />}
      <AsOfLine date={date} />
    </Box>
  );
}
