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
  onOpen: (id: string) => void;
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
  onOpen,
  ...extent
}: BarProps): ReactNode {
  return (
    <BarePress
      testID="timeline-bar"
      role="button"
      aria-label={spoken}
      onPress={() => onOpen(id)}
      className="absolute inset-y-0 py-[1px] pr-[1px] active:opacity-60"
      style={extent}
    >
      <Box
        className={clsx(
          "flex-1 overflow-hidden rounded-md border px-1",
          WASHES[tone],
          BORDERS[hasWarning ? "over" : tone]
        )}
      >
        <Box className="flex-1" style={{ marginLeft: inset }}>
          <Box className="h-1/2 flex-row items-end gap-0.5">
            {hasWarning && <AppIcon name="warning" size="small" ink="over" />}
            <AppText size="gridLabel" weight="strong" numberOfLines={1} className="shrink">
              {name}
            </AppText>
          </Box>
          {/* A part that doesn't fit wraps out of sight, so that no time is cut in half. */}
          <Box className="h-1/2 flex-row flex-wrap content-start gap-y-8">
            <Box />
            {[...period.split(/(?=–)/), `\u00a0· ${people}`].map((part) => (
              <AppText key={part} figure size="gridLabel" ink={tone} className="shrink-0">
                {part}
              </AppText>
            ))}
          </Box>
        </Box>
      </Box>
    </BarePress>
  );
});
