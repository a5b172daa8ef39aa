import type { ReactNode } from "react";
import { figureOf, type Figure } from "@domain/review";
import type { ReviewDay } from "@domain/schemas/data";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useTranslator } from "@/hooks/use-translator";
import { figureText } from "@/i18n/data-text";
import { dateText, dayOfMonth } from "@/i18n/date-text";
import { Bar } from "./Bar";

const BAR_HEIGHT = 28;
const LONGEST_MONTH = 31;

interface YearChartProps {
  days: ReviewDay[];
  figure: Figure;
  capacity: number;
  onOpenMonth: (date: string) => void;
}

export function YearChart({ days, figure, capacity, onOpenMonth }: YearChartProps): ReactNode {
  const t = useTranslator();
  const valueOf = (day: ReviewDay): number => figureOf([day], figure, capacity) ?? 0;
  const most = Math.max(...days.map(valueOf));
  return (
    <Box className="gap-2 px-3">
      {days
        .filter(({ date }) => dayOfMonth(date) === 1)
        .map(({ date: first }) => {
          const month = days.filter(({ date }) => date.startsWith(first.slice(0, 7)));
          const name = dateText(t, first, "month");
          const total = figureText(t, figure, figureOf(month, figure, capacity));
          return (
            <Tappable
              key={first}
              aria-label={`${name}: ${total}`}
              onPress={() => onOpenMonth(first)}
            >
              <Box className="flex-row items-center gap-1">
                <AppText size="label" ink="quiet" className="flex-1">
                  {name}
                </AppText>
                <AppText figure size="label" weight="strong">
                  {total}
                </AppText>
                <AppIcon name="chevron-forward" size="small" />
              </Box>
              <Box
                className="flex-row items-end gap-0.5"
                style={{ height: BAR_HEIGHT, width: `${(100 * month.length) / LONGEST_MONTH}%` }}
              >
                {month.map((day) => (
                  <Bar
                    key={day.date}
                    value={valueOf(day)}
                    most={most}
                    height={BAR_HEIGHT}
                    className="flex-1 bg-accent-ink"
                  />
                ))}
              </Box>
            </Tappable>
          );
        })}
    </Box>
  );
}
