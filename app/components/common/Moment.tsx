import type { ReactNode } from "react";
import { wallClockAt } from "@domain/venue-time";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { useClock } from "@/stores/clock";
import { ClockTime } from "./ClockTime";
import { Box } from "./Elements";
import { AppText } from "./AppText";

/** An instant on the venue's clock, with its day unless that is today. */
export function Moment({ instant }: { instant: number }): ReactNode {
  const t = useTranslator();
  const { offsets, today } = useClock();
  const { date, time } = wallClockAt(instant, offsets);
  return (
    <Box className="shrink flex-row flex-wrap gap-x-1">
      {date !== today && (
        <AppText size="label" weight="strong">
          {dateText(t, date, "short")}
        </AppText>
      )}
      <ClockTime time={time} size="label" weight="strong" />
    </Box>
  );
}
