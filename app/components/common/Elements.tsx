import type { PropsWithChildren } from "react";
import type { Role } from "react-native";

export { Pressable as BarePress, Text as BareText, View as Box } from "react-native";

// The props below are those that the web's twins of these three pass on.
interface ElementProps extends PropsWithChildren {
  className?: string;
  testID?: string;
  role?: Role;
  accessible?: boolean;
  "aria-label"?: string;
  "aria-hidden"?: boolean;
}

export interface BoxProps extends ElementProps {
  style?: object;
}

export interface BareTextProps extends ElementProps {
  "aria-level"?: number;
  numberOfLines?: 1 | 2;
  selectable?: boolean;
  maxFontSizeMultiplier?: number;
  style?: { fontVariant: "tabular-nums"[] };
}

export interface BarePressProps extends ElementProps {
  onPress: () => void;
  disabled?: boolean;
  accessibilityHint?: string;
  accessibilityValue?: { text: string };
  "aria-busy"?: boolean;
  "aria-checked"?: boolean;
}
