import { clsx } from "clsx";
import type { ReactNode } from "react";
import { datesIn, weekOf } from "@domain/days";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { AppText } from "./AppText";
import { Box } from "./Elements";

const ANY_WEEK = datesIn(weekOf("2001-01-01"));

/** Heads seven equal columns, from Monday. Their cells say their weekday to a screen reader. */
export function WeekdayLabels({ className }: { className?: string }): ReactNode {
  const t = useTranslator();
  return (
    <Box aria-hidden className={clsx("flex-row", className)}>
      {ANY_WEEK.map((date) => (
        <AppText
          key={date}
          size="gridLabel"
          weight="strong"
          ink="quiet"
          className="flex-1 text-center"
        >
          {dateText(t, date, "weekdayShort")}
        </AppText>
      ))}
    </Box>
  );
}
