import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Glyph, type GlyphName } from "./Glyph";
import { Spinner } from "./Spinner";
import { FILLS } from "@/theme/tones";
import { Touch } from "./Touch";
import { Words } from "./Words";

export interface ActionProps {
  label: string;
  onPress: () => void;
  /** How much it asks for the eye. A group has one filled button, placed last. */
  weight?: "filled" | "outlined" | "bare";
  tone?: "accent" | "alert";
  glyph?: GlyphName;
  /** Draws the glyph alone, and leaves the label to screen readers. */
  glyphOnly?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Action({
  label,
  onPress,
  weight = "outlined",
  tone = "accent",
  glyph,
  glyphOnly,
  isBusy,
  disabled,
  testID,
}: ActionProps): ReactNode {
  const isFilled = weight === "filled";
  const ink = isFilled ? "onFill" : tone;
  return (
    <Touch
      testID={testID}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        "max-w-full flex-row items-center justify-center gap-2 rounded-field border",
        !glyphOnly && (weight === "bare" ? "px-1.5" : "px-3 py-1"),
        weight === "outlined" ? "border-hairline bg-panel" : "border-transparent",
        isFilled && FILLS[tone],
        disabled && "opacity-40"
      )}
    >
      {isBusy && <Spinner shade={isFilled ? "on-fill" : "accent-ink"} />}
      {glyph && <Glyph name={glyph} ink={ink} size={glyphOnly ? "large" : "medium"} />}
      {!glyphOnly && (
        <Words weight="strong" ink={ink} className="shrink text-center">
          {label}
        </Words>
      )}
    </Touch>
  );
}
