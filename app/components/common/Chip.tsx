import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AppIcon, type AppIconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Box } from "./Elements";
import { Tappable } from "./Tappable";

interface ChipProps {
  label: string;
  isOn: boolean;
  onPress: () => void;
  icon?: AppIconName;
  /** Draws the icon alone, and leaves the label to screen readers. */
  iconOnly?: boolean;
  testID?: string;
}

/** A small choice that stays on, in a target as large as any other. */
export function Chip({ label, isOn, onPress, icon, iconOnly, testID }: ChipProps): ReactNode {
  const ink = isOn ? "accent" : "quiet";
  return (
    <Tappable
      testID={testID}
      aria-label={label}
      aria-selected={isOn}
      onPress={onPress}
      className="max-w-full justify-center"
    >
      <Box
        className={clsx(
          "flex-row items-center justify-center gap-1 rounded-full border px-2.5 py-1.5",
          isOn ? "border-accent-ink bg-accent-wash" : "border-divider bg-panel"
        )}
      >
        {icon && <AppIcon name={icon} ink={ink} />}
        {!iconOnly && (
          <AppText size="label" weight="strong" ink={ink} className="shrink">
            {label}
          </AppText>
        )}
      </Box>
    </Tappable>
  );
}
