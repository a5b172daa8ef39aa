import { clsx } from "clsx";
import type { ReactNode } from "react";
import { FIGURES, figureOf, type Figure } from "@domain/review";
import type { ReviewDay } from "@domain/schemas/data";
import { AppIcon, type AppIconName } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { Tappable } from "@/components/common/Tappable";
import { useTranslator } from "@/hooks/use-translator";
import { figureText } from "@/i18n/data-text";

const ICONS: Record<Figure, AppIconName> = {
  reservations: "calendar-outline",
  guests: "people-outline",
  occupancy: "speedometer-outline",
  walkIns: "walk-outline",
  cancelled: "close",
  noShows: "person-remove-outline",
};

interface FigureTilesProps {
  days: ReviewDay[];
  before: ReviewDay[];
  capacity: number;
  chosen: Figure;
  onChoose: (figure: Figure) => void;
}

export function FigureTiles({
  days,
  before,
  capacity,
  chosen,
  onChoose,
}: FigureTilesProps): ReactNode {
  const t = useTranslator();
  return (
    <Box role="radiogroup" aria-label={t("dataReview")} className="flex-row flex-wrap gap-2">
      {FIGURES.map((figure) => {
        const value = figureOf(days, figure, capacity);
        const earlier = figureOf(before, figure, capacity);
        const change = (value ?? 0) - (earlier ?? 0);
        const name = t(`reviewFigure_${figure}`);
        const comparison =
          change === 0
            ? t("reviewSame")
            : t("reviewBefore", { value: figureText(t, figure, earlier) });
        return (
          <Tappable
            key={figure}
            testID={`review-${figure}`}
            role="radio"
            aria-checked={figure === chosen}
            aria-label={`${name}: ${figureText(t, figure, value)}, ${comparison}`}
            accessibilityHint={t(`reviewRule_${figure}`)}
            onPress={() => onChoose(figure)}
            className={clsx(
              "shrink grow basis-[8.75rem] gap-0.5 rounded-panel border bg-panel p-2.5",
              figure === chosen ? "border-2 border-accent-ink" : "m-[1px] border-divider"
            )}
          >
            <Box className="flex-row flex-wrap items-center gap-x-2">
              <IconTile name={ICONS[figure]} size="small" />
              <AppText figure size="title" weight="heavy">
                {figureText(t, figure, value)}
              </AppText>
            </Box>
            <AppText size="label" weight="strong">
              {name}
            </AppText>
            <Box className="flex-row items-center gap-1">
              {change !== 0 && (
                <AppIcon name={change > 0 ? "arrow-up" : "arrow-down"} size="tiny" />
              )}
              <AppText size="caption" ink="quiet" className="shrink">
                {comparison}
              </AppText>
            </Box>
          </Tappable>
        );
      })}
    </Box>
  );
}
