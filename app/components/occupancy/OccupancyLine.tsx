import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { Glyph } from "@/components/common/Glyph";
import { Touch } from "@/components/common/Touch";
import { Words } from "@/components/common/Words";
import { useOccupancy } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";
import { occupancySentence, percentText, tablesText } from "@/i18n/occupancy-text";
import { TABLE_GLYPHS } from "@/theme/symbols";

/** The card in one line, for when it has scrolled away. */
export function OccupancyLine({ date, onPress }: { date: string; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const occupancy = useOccupancy(date);
  if (!occupancy) return null;
  const { total, guests, byType, overbookedTypes } = occupancy;
  const ink = total.over > 0 ? "over" : "plain";
  return (
    <Touch
      testID="occupancy-line"
      aria-label={occupancySentence(t, occupancy)}
      accessibilityHint={t("showCard")}
      onPress={onPress}
      className="flex-row flex-wrap content-center items-center gap-x-3 rounded-panel border border-hairline bg-panel px-3"
    >
      <Words figure size="heading" weight="heavy" ink={ink}>
        {percentText(t, total)}
      </Words>
      <Words figure size="label" weight="strong" ink={ink}>
        {tablesText(total)}
      </Words>
      <Words size="label" ink="quiet" className="grow">
        {t("guests", { count: guests })}
      </Words>
      {overbookedTypes.map((type) => (
        <Box key={type} className="flex-row items-center gap-1 rounded-full bg-over px-1.5">
          <Glyph
            name={overbookedTypes.length === 1 ? "warning" : TABLE_GLYPHS[type]}
            size="tiny"
            ink="onOver"
          />
          <Words figure size="label" weight="strong" ink="onOver">
            {overbookedTypes.length === 1 && `${t(`type_${type}`)} `}+{byType[type].over}
          </Words>
        </Box>
      ))}
    </Touch>
  );
}
