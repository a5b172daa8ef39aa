import type { ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { guestsLabel, tablesText } from "@/i18n/occupancy-text";
import { Percentage, type FiguresProps } from "./KeyFigures";
import { Meter } from "./Meter";

/** The tables, the guests and the meter, all in the height of the percentage beside them. */
export function BriefFigures({ occupancy, isRunning }: FiguresProps): ReactNode {
  const t = useTranslator();
  const { total, guests } = occupancy;
  const ink = total.over > 0 ? "over" : "plain";
  return (
    <Box className="flex-row flex-wrap items-center gap-x-3 px-1">
      <Percentage load={total} className="-my-0.5" />
      <Box className="shrink grow basis-[8rem]">
        <Box className="flex-row flex-wrap items-center gap-x-1">
          <AppText testID="occupancy-tables" figure size="label" weight="heavy" ink={ink}>
            {tablesText(total)}
          </AppText>
          <AppText size="caption" ink="quiet">
            {t("tables")}
          </AppText>
          {total.over > 0 && <AppIcon name="warning" size="small" ink="over" />}
        </Box>
        <Box className="flex-row flex-wrap items-center gap-x-1">
          <AppText testID="occupancy-guests" figure size="label" weight="heavy">
            {guests}
          </AppText>
          <AppText size="caption" ink="quiet">
            {guestsLabel(t, occupancy, isRunning)}
          </AppText>
        </Box>
        <Meter load={total} size="brief" />
      </Box>
    </Box>
  );
}
