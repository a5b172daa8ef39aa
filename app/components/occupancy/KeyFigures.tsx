import type { ReactNode } from "react";
import type { DayOccupancy, TableLoad } from "@domain/occupancy";
import { Box } from "@/components/common/Elements";
import type { AppIconName } from "@/components/common/AppIcon";
import { IconTile } from "@/components/common/IconTile";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { guestsLabel, percentText, tablesText } from "@/i18n/occupancy-text";

interface FigureProps {
  testID: string;
  icon: AppIconName;
  value: string;
  label: string;
  isOver?: boolean;
}

function Figure({ testID, icon, value, label, isOver }: FigureProps): ReactNode {
  return (
    <Box className="flex-row items-center gap-1.5">
      <IconTile size="small" name={isOver ? "warning" : icon} tone={isOver ? "over" : "accent"} />
      <Box className="shrink flex-row flex-wrap items-baseline gap-x-1">
        <AppText
          testID={testID}
          figure
          size="heading"
          weight="heavy"
          ink={isOver ? "over" : "plain"}
        >
          {value}
        </AppText>
        <AppText size="caption" ink="quiet">
          {label}
        </AppText>
      </Box>
    </Box>
  );
}

export function Percentage({
  load,
  className,
}: {
  load: TableLoad;
  className?: string;
}): ReactNode {
  const t = useTranslator();
  return (
    <AppText
      testID="occupancy-percent"
      figure
      size="hero"
      weight="heavy"
      ink={load.percent === null ? "quiet" : load.over > 0 ? "over" : "plain"}
      className={className}
    >
      {percentText(t, load)}
    </AppText>
  );
}

export interface FiguresProps {
  occupancy: DayOccupancy;
  isRunning: boolean;
}

export function KeyFigures({ occupancy, isRunning }: FiguresProps): ReactNode {
  const t = useTranslator();
  const { total, guests } = occupancy;
  return (
    <Box className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Percentage load={total} />
      <Box className="max-w-full gap-0.5">
        <Figure
          testID="occupancy-tables"
          icon="grid-outline"
          value={tablesText(total)}
          label={t("tables")}
          isOver={total.over > 0}
        />
        <Figure
          testID="occupancy-guests"
          icon="people-outline"
          value={String(guests)}
          label={guestsLabel(t, occupancy, isRunning)}
        />
      </Box>
    </Box>
  );
}
