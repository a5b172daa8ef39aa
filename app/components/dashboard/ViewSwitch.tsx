import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useWaiting } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";

const ICONS = { list: "list-outline", timeline: "time-outline", floor: "apps-outline" } as const;

export type DayView = keyof typeof ICONS;

export interface ViewChoice {
  view: DayView;
  /** The floor is the room as it is now, so only the running night has one. */
  views: readonly DayView[];
  onChooseView: (view: DayView) => void;
}

function WaitingMark(): ReactNode {
  const t = useTranslator();
  const count = useWaiting()?.length;
  if (!count) return null;
  return (
    <Box
      testID="waiting-mark"
      role="img"
      aria-label={t("waitCount", { count })}
      className="absolute right-0 top-0 min-w-4 items-center rounded-full bg-accent px-1"
    >
      <AppText figure size="gridLabel" weight="strong" ink="onFill">
        {count}
      </AppText>
    </Box>
  );
}

export function ViewSwitch({ view, views, onChooseView }: ViewChoice): ReactNode {
  const t = useTranslator();
  return (
    <Box role="tablist" aria-label={t("viewChoice")} className="flex-row">
      {views.map((option) => {
        const ink = option === view ? "accent" : "quiet";
        return (
          <Tappable
            key={option}
            testID={`open-${option}`}
            role="tab"
            isEager
            aria-selected={option === view}
            onPress={() => onChooseView(option)}
            className="relative justify-center"
          >
            <Box
              className={clsx(
                "items-center rounded-field border px-1 pt-0.5",
                option === view ? "border-accent-ink bg-panel" : "border-transparent"
              )}
            >
              <AppIcon name={ICONS[option]} ink={ink} />
              <AppText figure size="gridLabel" weight="strong" ink={ink}>
                {t(`view_${option}`)}
              </AppText>
            </Box>
            {option === "floor" && view !== "floor" && <WaitingMark />}
          </Tappable>
        );
      })}
    </Box>
  );
}
