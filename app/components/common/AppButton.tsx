import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AppIcon, type AppIconName } from "./AppIcon";
import { Spinner } from "./Spinner";
import { FILLS } from "@/theme/tones";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  /** How much it asks for the eye. A group has one filled button, placed last. */
  weight?: "filled" | "outlined" | "bare";
  tone?: "accent" | "alert";
  icon?: AppIconName;
  /** Draws the icon alone, and leaves the label to screen readers. */
  iconOnly?: boolean;
  isBusy?: boolean;
  isEager?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function AppButton({
  label,
  onPress,
  weight = "outlined",
  tone = "accent",
  icon,
  iconOnly,
  isBusy,
  isEager,
  disabled,
  testID,
}: AppButtonProps): ReactNode {
  const isFilled = weight === "filled";
  const ink = isFilled ? "onFill" : tone;
  return (
    <Tappable
      testID={testID}
      aria-label={label}
      isEager={isEager}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        "max-w-full flex-row items-center justify-center gap-2 rounded-field border",
        !iconOnly && (weight === "bare" ? "px-1.5" : "px-3 py-1"),
        weight === "outlined" ? "border-divider bg-panel" : "border-transparent",
        isFilled && FILLS[tone],
        disabled && "opacity-40"
      )}
    >
      {isBusy && <Spinner shade={isFilled ? "on-fill" : "accent-ink"} />}
      {icon && <AppIcon name={icon} ink={ink} size={iconOnly ? "large" : "medium"} />}
      {!iconOnly && (
        <AppText weight="strong" ink={ink} className="shrink text-center">
          {label}
        </AppText>
      )}
    </Tappable>
  );
}
