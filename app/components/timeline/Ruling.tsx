import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { extentOf } from "./rows";
import type { Period } from "@domain/tables/profile";

/** The HH:mm of each quarter hour shown, joined by commas so that equal ones draw nothing anew. */
interface Times {
  times: string;
}

const isFullHour = (time: string): boolean => time.endsWith(":00");

/** Leaves out an hour that is partly scrolled away, since "7:00" of 17:00 would be another time. */
export const HourLabels = memo(function HourLabels({
  times,
  hidden,
}: Times & { hidden: number }): ReactNode {
  const all = times.split(",");
  return all.map(
    (time, index) =>
      index >= hidden &&
      isFullHour(time) && (
        <Box
          key={index}
          className="absolute inset-y-0 justify-center border-l border-divider pl-1"
          style={{ left: `${(100 * index) / all.length}%` }}
        >
          <AppText figure size="gridLabel" weight="strong" ink="quiet">
            {time}
          </AppText>
        </Box>
      )
  );
});

export const QuarterLines = memo(function QuarterLines({ times }: Times): ReactNode {
  return (
    <Box className="absolute inset-0 flex-row">
      {times.split(",").map((time, index) => (
        <Box
          key={index}
          className={clsx(
            "flex-1 border-l",
            isFullHour(time) ? "border-divider" : "border-quiet-wash"
          )}
        />
      ))}
    </Box>
  );
});

export function NowMark({ now, shown }: { now: number; shown: Period }): ReactNode {
  if (now < shown.from || now >= shown.until) return null;
  return (
    <Box
      testID="timeline-now"
      className="pointer-events-none absolute inset-y-0 w-0.5 bg-accent-ink opacity-50"
      style={{ left: extentOf({ from: now, until: now }, shown).left }}
    />
  );
}
