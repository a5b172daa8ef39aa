import { clsx } from "clsx";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import type { TableType } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { BORDERS, WASHES } from "@/theme/tones";
import type { TileFacts } from "./tile-facts";

interface TileProps extends TileFacts {
  type: TableType;
  number: number;
  testID: string;
  isChosen?: boolean;
  onPress: (type: TableType, number: number) => void;
}

// The basis is in rem, so that large text gets fewer tiles to a line.
const SHARE = "min-w-0 shrink grow basis-[4.75rem]";

export const Tile = memo(function Tile({
  type,
  number,
  label,
  state,
  detail,
  spoken,
  tone,
  hasWarning,
  fits,
  isChosen,
  testID,
  onPress,
}: TileProps): ReactNode {
  const ink = isChosen ? "onFill" : undefined;
  const plainFill = fits === false ? "bg-quiet-wash" : "bg-panel";
  return (
    <Tappable
      testID={testID}
      aria-label={spoken}
      aria-selected={isChosen}
      onPress={() => onPress(type, number)}
      className={clsx(
        SHARE,
        "mb-1.5 rounded-field border py-1 pl-1.5 pr-0.5",
        BORDERS[tone],
        isChosen ? "bg-accent" : tone === "quiet" ? plainFill : WASHES[tone]
      )}
    >
      <Box className="flex-row items-center gap-0.5">
        <AppText size="label" weight="heavy" ink={ink} numberOfLines={2} className="flex-1">
          {label}
        </AppText>
        {hasWarning && <AppIcon name="warning" size="small" ink={ink ?? "over"} />}
        {isChosen && <AppIcon name="checkmark" size="small" ink={ink} />}
      </Box>
      <AppText size="caption" weight="strong" ink={ink ?? tone}>
        {state}
      </AppText>
      <AppText size="caption" ink={ink ?? "quiet"} numberOfLines={1}>
        {detail ?? "\u00a0"}
      </AppText>
    </Tappable>
  );
});

/** `fillers` keeps the tiles of a short last line as wide as the others. */
export function TileLine({ fillers, children }: PropsWithChildren<{ fillers: number }>): ReactNode {
  return (
    <Box className="flex-row flex-wrap gap-x-1.5">
      {children}
      {Array.from({ length: fillers }, (_, index) => (
        <Box key={index} className={clsx(SHARE, "border-x border-transparent pl-1.5 pr-0.5")} />
      ))}
    </Box>
  );
}
