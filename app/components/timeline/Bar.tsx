import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { BarePress, Box } from "@/components/common/Elements";
import { BORDERS, WASHES, type Tone } from "@/theme/tones";
import type { Extent } from "./rows";

interface BarProps extends Extent {
  id: string;
  name: string;
  /** "20:00–22:00" or "ab 20:00" */
  period: string;
  people: string;
  spoken: string;
  tone: Tone;
  hasWarning: boolean;
  /** How much of it is scrolled out of view, which its words keep clear of. */
  inset: number;
  /** The width that is left for them. */
  room: number;
  onOpen: (id: string) => void;
}

const PADDING = 4;
/** Widths that hold a time and a period at any text size, and the least for the people beside them. */
const ROOM_FOR = { time: 56, period: 112, people: 150 };

function partsFor(room: number, period: string, people: string): string[] {
  if (room < ROOM_FOR.time) return [];
  if (room < ROOM_FOR.period) return period.split(/(?=–)/);
  return room < ROOM_FOR.people ? [period] : [period, `\u00a0· ${people}`];
}

export const Bar = memo(function Bar({
  id,
  name,
  period,
  people,
  spoken,
  tone,
  hasWarning,
  inset,
  room,
  onOpen,
  ...extent
}: BarProps): ReactNode {
  const title = (className: string): ReactNode => (
    <AppText size="gridLabel" weight="strong" numberOfLines={1} className={className}>
      {name}
    </AppText>
  );
  return (
    <BarePress
      testID="timeline-bar"
      role="button"
      aria-label={spoken}
      onPress={() => onOpen(id)}
      className={clsx(
        "absolute inset-y-[1px] flex-row flex-wrap content-start overflow-hidden rounded-md border pt-0.5 active:opacity-60",
        WASHES[tone],
        BORDERS[hasWarning ? "over" : tone]
      )}
      style={{ ...extent, paddingLeft: inset + PADDING }}
    >
      {hasWarning ? (
        <Box className="h-[21px] w-full flex-row items-center gap-0.5">
          <AppIcon name="warning" size="small" ink="over" />
          {title("shrink")}
        </Box>
      ) : (
        title("h-[21px] w-full pt-[1px]")
      )}
      {/* A part that doesn't fit wraps out of sight, so that no time is cut in half. */}
      {partsFor(room, period, people).map((part) => (
        <AppText key={part} figure size="gridLabel" ink={tone} className="h-[21px] shrink-0">
          {part}
        </AppText>
      ))}
    </BarePress>
  );
});
