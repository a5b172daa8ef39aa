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
  /** "20:00–22:00 · 4 Personen", or empty for a bar that is too short for a time. */
  detail: string;
  spoken: string;
  tone: Tone;
  hasWarning: boolean;
  /** How much of it is scrolled out of view, which its words keep clear of. */
  inset: number;
  onOpen: (id: string) => void;
}

const PADDING = 4;

export const Bar = memo(function Bar({
  id,
  name,
  detail,
  spoken,
  tone,
  hasWarning,
  inset,
  onOpen,
  ...extent
}: BarProps): ReactNode {
  const facts = detail.split(/(?=[–\u00a0])/).filter(Boolean);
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
        "absolute inset-y-[1px] flex-row flex-wrap content-start overflow-hidden rounded-md border active:opacity-60",
        WASHES[tone],
        BORDERS[hasWarning ? "over" : tone]
      )}
      style={{ ...extent, paddingLeft: inset + PADDING }}
    >
      {hasWarning ? (
        <Box className="h-1/2 w-full flex-row items-center gap-0.5">
          <AppIcon name="warning" size="small" ink="over" />
          {title("shrink")}
        </Box>
      ) : (
        title("h-1/2 w-full pt-0.5")
      )}
      {/* A part that doesn't fit wraps out of sight, so that no time is cut in half. */}
      {facts.map((part) => (
        <AppText key={part} figure size="gridLabel" ink={tone} className="h-1/2 shrink-0">
          {part}
        </AppText>
      ))}
    </BarePress>
  );
});
