import type { ReactNode } from "react";
import { timeIn } from "@domain/nights";
import { totalCapacityOf } from "@domain/occupancy";
import { peakOf } from "@domain/tables/free";
import { AppText } from "@/components/common/AppText";
import { useNightTables } from "@/hooks/use-night-tables";
import { useNightOfDay } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";

/** Where tables are given more than once a night, says why the percentage is not how full it gets. */
export function PeakLine({ date }: { date: string }): ReactNode {
  const t = useTranslator();
  const tables = useNightTables(useNightOfDay(date));
  const peak = tables && peakOf(tables);
  if (!peak) return null;
  return (
    <AppText testID="peak-line" size="caption" ink="quiet" className="text-center">
      {t("peakLine", {
        held: peak.held,
        capacity: totalCapacityOf(tables.venue),
        time: timeIn(tables.night, peak.at),
      })}
    </AppText>
  );
}
