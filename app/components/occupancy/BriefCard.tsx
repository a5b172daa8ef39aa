import type { ReactNode } from "react";
import { TABLE_TYPES } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useOccupancy } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";
import { occupancySentence, percentText, tablesText } from "@/i18n/occupancy-text";
import { TABLE_ICONS } from "@/theme/symbols";
import { AsOfLine } from "./AsOfLine";
import { FreeTables } from "./FreeTables";
import { READ_AS_ONE } from "./read-as-one";
import { UnknownDay } from "./UnknownDay";

/** The card's figures without its meters, over a view that needs the room. */
export function BriefCard({ date, withFree }: { date: string; withFree: boolean }): ReactNode {
  const t = useTranslator();
  const occupancy = useOccupancy(date);
  if (!occupancy) return <UnknownDay date={date} />;
  const { total, guests, byType } = occupancy;
  const ink = total.over > 0 ? "over" : "plain";
  return (
    <Box
      testID="capacity-card"
      className="gap-1 rounded-panel border border-divider bg-panel px-3 py-1.5"
    >
      <Box
        accessible
        role={READ_AS_ONE}
        aria-label={occupancySentence(t, occupancy)}
        className="gap-0.5"
      >
        <Box className="flex-row flex-wrap items-baseline gap-x-3">
          <AppText testID="occupancy-percent" figure size="title" weight="heavy" ink={ink}>
            {percentText(t, total)}
          </AppText>
          <AppText testID="occupancy-tables" figure weight="heavy" ink={ink} className="grow">
            {tablesText(total)}
          </AppText>
          <AppText size="label" ink="quiet">
            {t("guests", { count: guests })}
          </AppText>
        </Box>
        <Box className="flex-row flex-wrap gap-x-2.5">
          {TABLE_TYPES.map((type) => {
            const tone = byType[type].over > 0 ? "over" : undefined;
            return (
              <Box key={type} className="grow basis-[5rem] flex-row items-center gap-1">
                <AppIcon name={TABLE_ICONS[type]} ink={tone} />
                <AppText testID={`occupancy-${type}`} figure size="label" weight="heavy" ink={tone}>
                  {tablesText(byType[type])}
                </AppText>
                {tone && <AppIcon name="warning" size="tiny" ink={tone} />}
              </Box>
            );
          })}
        </Box>
      </Box>
      {withFree && total.capacity > 0 && <FreeTables />}
      <AsOfLine date={date} />
    </Box>
  );
}
