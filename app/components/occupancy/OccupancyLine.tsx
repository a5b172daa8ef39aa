import { Fragment, type ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { Tappable } from "@/components/common/Tappable";
import { AppText } from "@/components/common/AppText";
import { useOccupancy } from "@/hooks/use-day";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { occupancySentence, percentText, tablesText } from "@/i18n/occupancy-text";
import { TABLE_ICONS } from "@/theme/symbols";

/** The card in one line, for when it has scrolled away. */
export function OccupancyLine({ date, onPress }: { date: string; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const occupancy = useOccupancy(date);
  const isRunning = useIsRunningList(date);
  if (!occupancy) return null;
  const { total, guests, byType, overbookedTypes } = occupancy;
  const ink = total.over > 0 ? "over" : "plain";
  const isOneType = overbookedTypes.length === 1;
  return (
    <Tappable
      testID="occupancy-line"
      aria-label={occupancySentence(t, occupancy, isRunning)}
      accessibilityHint={t("showCard")}
      onPress={onPress}
      className="flex-row flex-wrap content-center items-center gap-x-1.5 rounded-panel border border-divider bg-panel px-2"
    >
      <AppText figure size="heading" weight="heavy" ink={ink}>
        {percentText(t, total)}
      </AppText>
      <AppText figure size="label" weight="strong" ink={ink}>
        {tablesText(total)}
      </AppText>
      <AppText size="label" ink="quiet" className="grow">
        {t("guests", { count: guests })}
      </AppText>
      {overbookedTypes.length > 0 && (
        <Box className="max-w-full flex-row flex-wrap items-center gap-x-0.5 rounded-panel bg-over pl-1.5">
          {overbookedTypes.map((type) => (
            <Fragment key={type}>
              <AppIcon name={isOneType ? "warning" : TABLE_ICONS[type]} size="tiny" ink="onOver" />
              <AppText figure size="label" weight="strong" ink="onOver" className="pr-1.5">
                {isOneType && `${t(`type_${type}`)} `}+{byType[type].over}
              </AppText>
            </Fragment>
          ))}
        </Box>
      )}
    </Tappable>
  );
}
