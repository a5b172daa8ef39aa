import type { JSXElementConstructor, PropsWithChildren, ReactNode } from "react";
import type { Role } from "react-native";

type Length = number | `${number}%`;
type Side = "Top" | "Right" | "Bottom" | "Left";
type Measure = "width" | "height" | "minWidth" | "minHeight" | "flexBasis" | Lowercase<Side>;

/** What both React Native and CSS read the same way. All else is a class. */
export type BoxStyle = Partial<Record<Measure | `margin${Side}` | `padding${Side}`, Length>>;

interface ElementProps extends PropsWithChildren {
  className?: string;
  testID?: string;
  role?: Role;
  /** Makes it one stop for a phone's screen reader. */
  accessible?: boolean;
  "aria-label"?: string;
  "aria-hidden"?: boolean;
  "aria-live"?: "polite" | "assertive";
}

export interface BoxProps extends ElementProps {
  style?: BoxStyle;
}

export interface BareTextProps extends ElementProps {
  "aria-level"?: number;
  numberOfLines?: 1 | 2;
  selectable?: boolean;
  maxFontSizeMultiplier?: number;
  style?: { fontVariant: "tabular-nums"[] };
}

export interface BarePressProps extends BoxProps {
  onPress: () => void;
  /** Acts as the finger lifts, as a phone does, and not at the browser's click after it. */
  isEager?: boolean;
  disabled?: boolean;
  accessibilityHint?: string;
  accessibilityValue?: { text: string };
  "aria-busy"?: boolean;
  "aria-checked"?: boolean;
  "aria-expanded"?: boolean;
  /** For a button that stays pressed, such as the chosen day. */
  "aria-selected"?: boolean;
}

/** The one type of both twins, so that no prop works on one platform alone. */
export interface Elements {
  Box: JSXElementConstructor<BoxProps>;
  BarePress: JSXElementConstructor<BarePressProps>;
  /** These two are called, which spares each text and button a second component. */
  drawText: (props: BareTextProps) => ReactNode;
  drawPress: (props: BarePressProps) => ReactNode;
}
