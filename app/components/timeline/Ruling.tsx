import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { Quarter } from "@domain/nights";
import type { Period } from "@domain/tables/profile";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { leftOf } from "./rows";

interface RulingProps {
  quarters: Quarter[];
  shown: Period;
}

const isFullHour = ({ time }: Quarter): boolean => time.endsWith(":00");

export function HourLabels({ quarters, shown }: RulingProps): ReactNode {
  return quarters.filter(isFullHour).map(({ at, time }) => (
    <Box
      key={at}
      className="absolute inset-y-0 justify-center border-l border-divider pl-1"
      style={{ left: leftOf(at, shown) }}
    >
      <AppText figure size="gridLabel" weight="strong" ink="quiet">
        {time}
      </AppText>
    </Box>
  ));
}

export function QuarterLines({ quarters, shown }: RulingProps): ReactNode {
  return quarters.map((quarter) => (
    <Box
      key={quarter.at}
      className={clsx(
        "absolute inset-y-0 w-[1px]",
        isFullHour(quarter) ? "bg-divider" : "bg-quiet-wash"
      )}
      style={{ left: leftOf(quarter.at, shown) }}
    />
  ));
}

export function NowMark({ now, shown }: { now: number; shown: Period }): ReactNode {
  if (now < shown.from || now >= shown.until) return null;
  return (
    <Box
      testID="timeline-now"
      className="pointer-events-none absolute inset-y-0 w-0.5 bg-accent-ink opacity-50"
      style={{ left: leftOf(now, shown) }}
    />
  );
}
