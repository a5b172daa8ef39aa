import type { ReactNode } from "react";
import type { DayOccupancy } from "@domain/occupancy";
import { Box } from "@/components/common/Elements";
import type { AppIconName } from "@/components/common/AppIcon";
import { IconTile } from "@/components/common/IconTile";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { percentText, tablesText } from "@/i18n/occupancy-text";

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

export function KeyFigures({ occupancy }: { occupancy: DayOccupancy }): ReactNode {
  const t = useTranslator();
  const { total, guests, guestsArrived } = occupancy;
  const isOver = total.over > 0;
  return (
    <Box className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <AppText
        testID="occupancy-percent"
        figure
        size="hero"
        weight="heavy"
        ink={total.percent === null ? "quiet" : isOver ? "over" : "plain"}
      >
        {percentText(t, total)}
      </AppText>
      <Box className="max-w-full gap-0.5">
        <Figure
          testID="occupancy-tables"
          icon="grid-outline"
          value={tablesText(total)}
          label={t("tables")}
          isOver={isOver}
        />
        <Figure
          testID="occupancy-guests"
          icon="people-outline"
          value={String(guests)}
          label={t("guestsHere", { count: guests, arrived: guestsArrived })}
        />
      </Box>
    </Box>
  );
}
