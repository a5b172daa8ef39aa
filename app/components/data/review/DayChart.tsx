import { clsx } from "clsx";
import type { ReactNode } from "react";
import { shiftDay, weeksIn, type DayRange } from "@domain/days";
import type { Figure } from "@domain/review";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { WeekdayLabels } from "@/components/common/WeekdayLabels";
import { useTranslator } from "@/hooks/use-translator";
import { figureText } from "@/i18n/data-text";
import { dateText, dayOfMonth } from "@/i18n/date-text";
import { useClock } from "@/stores/clock";
import { Bar } from "./Bar";

const BAR_HEIGHTS = { week: 104, month: 32 };

interface DayChartProps {
  range: DayRange;
  figure: Figure;
  values: Map<string, number | null>;
  /** Given for a week, whose days stand beside those of the week before. */
  weekBefore?: Map<string, number | null>;
  onOpen: (date: string) => void;
}

/** A row of bars for each week, which leaves every day wide enough for a thumb. */
export function DayChart({ range, figure, values, weekBefore, onOpen }: DayChartProps): ReactNode {
  const t = useTranslator();
  const today = useClock((clock) => clock.today);
  const all = [...values.values(), ...(weekBefore?.values() ?? [])].map((value) => value ?? 0);
  const scale = { most: Math.max(...all), height: BAR_HEIGHTS[weekBefore ? "week" : "month"] };

  function dayOf(date: string): ReactNode {
    const value = values.get(date);
    if (value === undefined) return <Box key={date} className="flex-1" />;
    const earlier = weekBefore?.get(shiftDay(date, -7));
    const label = [
      `${dateText(t, date, "full")}: ${figureText(t, figure, value)}`,
      earlier !== undefined && t("reviewBefore", { value: figureText(t, figure, earlier) }),
    ];
    return (
      <Tappable
        key={date}
        testID={`review-day-${date}`}
        aria-label={label.filter(Boolean).join(", ")}
        onPress={() => onOpen(date)}
        className="flex-1 items-center justify-end"
      >
        <Box className="items-center justify-end" style={{ minHeight: scale.height + 18 }}>
          <AppText figure size="gridLabel" weight="strong" ink={value ? "plain" : "quiet"}>
            {figureText(t, figure, value)}
          </AppText>
          <Box className="flex-row items-end gap-0.5">
            {weekBefore && <Bar {...scale} value={earlier ?? 0} className="w-1.5 bg-quiet" />}
            <Bar {...scale} value={value ?? 0} className="w-5 bg-accent-ink" />
          </Box>
        </Box>
        <Box className="w-full items-center border-t border-divider pt-0.5">
          <AppText
            figure
            size="gridLabel"
            ink={date === today ? "onFill" : "quiet"}
            className={clsx("overflow-hidden rounded-full px-1.5", date === today && "bg-accent")}
          >
            {`${dayOfMonth(date)}.`}
          </AppText>
        </Box>
      </Tappable>
    );
  }

  return (
    <Box className="gap-1.5">
      <WeekdayLabels />
      {weeksIn(range).map((week) => (
        <Box key={week[0]} className="flex-row">
          {week.map(dayOf)}
        </Box>
      ))}
    </Box>
  );
}
