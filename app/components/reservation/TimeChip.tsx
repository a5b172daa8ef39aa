import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Tappable } from "@/components/common/Tappable";
import type { Ink } from "@/theme/tones";

interface TimeChipProps {
  time: string;
  remark?: string;
  remarkInk?: Ink;
  /** What a screen reader says after the time. */
  spoken?: string;
  isChosen: boolean;
  disabled?: boolean;
  testID?: string;
  className?: string;
  onPress: () => void;
}

export function TimeChip({
  time,
  remark,
  remarkInk = "quiet",
  spoken,
  isChosen,
  className,
  ...button
}: TimeChipProps): ReactNode {
  return (
    <Tappable
      {...button}
      isEager
      aria-label={[time, spoken, remark].filter(Boolean).join(", ")}
      aria-selected={isChosen}
      className={clsx(
        "items-center justify-center rounded-field border px-1.5 py-0.5",
        isChosen ? "border-accent bg-accent" : "border-divider bg-well",
        className
      )}
    >
      <AppText figure weight="heavy" ink={isChosen ? "onFill" : "plain"}>
        {time}
      </AppText>
      {remark !== undefined && (
        <AppText figure size="caption" weight="strong" ink={isChosen ? "onFill" : remarkInk}>
          {remark}
        </AppText>
      )}
    </Tappable>
  );
}
