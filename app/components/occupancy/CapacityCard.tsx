import type { ReactNode } from "react";
import { hasUsualStays } from "@domain/tables/stays";
import { TABLE_TYPES } from "@domain/vocabulary";
import { Box } from "@/components/common/Elements";
import { useOccupancy } from "@/hooks/use-day";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { occupancySentence } from "@/i18n/occupancy-text";
import { useSession } from "@/stores/session";
import { AsOfLine } from "./AsOfLine";
import { CapacityPrompt } from "./CapacityPrompt";
import { FreeTables } from "./FreeTables";
import { KeyFigures } from "./KeyFigures";
import { PeakLine } from "./PeakLine";
import { READ_AS_ONE } from "./read-as-one";
import { TotalMeter } from "./TotalMeter";
import { TypeLoad } from "./TypeLoad";
import { UnknownDay } from "./UnknownDay";

export function CapacityCard({ date }: { date: string }): ReactNode {
  const t = useTranslator();
  const occupancy = useOccupancy(date);
  const isRunning = useIsRunningList(date);
  const hasStays = useSession(({ venue }) => venue !== undefined && hasUsualStays(venue));
  if (!occupancy) return <UnknownDay date={date} />;
  const hasTables = occupancy.total.capacity > 0;
  return (
    <Box
      testID="capacity-card"
      className="gap-1 rounded-panel border border-divider bg-panel px-3 py-2"
    >
      <Box
        accessible
        role={READ_AS_ONE}
        aria-label={occupancySentence(t, occupancy)}
        className="gap-1"
      >
        <KeyFigures occupancy={occupancy} />
        <TotalMeter load={occupancy.total} />
        <Box className="flex-row flex-wrap gap-x-2.5 gap-y-1 border-t border-divider pt-1">
          {TABLE_TYPES.map((type) => (
            <TypeLoad key={type} type={type} load={occupancy.byType[type]} />
          ))}
        </Box>
      </Box>
      {!hasTables && <CapacityPrompt />}
      {hasTables && isRunning && <FreeTables />}
      {hasTables && hasStays && <PeakLine date={date} />}
      <AsOfLine date={date} />
    </Box>
  );
}
