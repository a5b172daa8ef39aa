import type { ReactNode } from "react";
import { shiftDay } from "@domain/days";
import { isCalendarDate } from "@domain/schemas/fields";
import { isAfterMidnight } from "@domain/timeline";
import type { WallClock } from "@domain/venue-time";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { useField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { useClock } from "@/stores/clock";
import { DayField, QuarterHourField } from "./WhenPickers";

export function WhenFields({ stored }: { stored?: WallClock }): ReactNode {
  const t = useTranslator();
  const date = useField("date");
  const time = useField("time");
  const isUnchanged = stored?.date === date.value && stored.time === time.value;
  const hasPassed = useClock((now) => date.value === now.today && time.value < now.time);
  const spelledOut = isCalendarDate(date.value) ? dateText(t, date.value, "full") : undefined;
  return (
    <>
      <Box className="flex-row flex-wrap gap-3">
        <Box className="shrink grow-[2] basis-[10rem]">
          <Labelled label={t("date")} hint={spelledOut} problem={date.problem}>
            <DayField label={t("date")} {...date} />
          </Labelled>
        </Box>
        <Box className="shrink grow basis-[6rem]">
          <Labelled label={t("time")} problem={time.problem}>
            <QuarterHourField label={t("time")} {...time} />
          </Labelled>
        </Box>
      </Box>
      {hasPassed && !isUnchanged && (
        <Callout tone="over" icon="time-outline" text={t("timeHasPassed")}>
          {isAfterMidnight(time.value) && (
            <AppButton
              label={t("useNextDay", { weekday: dateText(t, shiftDay(date.value, 1), "weekday") })}
              onPress={() => date.onChange(shiftDay(date.value, 1))}
            />
          )}
        </Callout>
      )}
    </>
  );
}
