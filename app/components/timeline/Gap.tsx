import { useRef, type ReactNode } from "react";
import { Pressable } from "react-native";
import type { Extent } from "./rows";

export interface GapProps extends Extent {
  label: string;
  /** How far along the gap the tap was, from 0 to 1. A screen reader's tap is at 0. */
  onPress: (share: number) => void;
}

export function Gap({ label, onPress, ...extent }: GapProps): ReactNode {
  const width = useRef(Infinity);
  return (
    <Pressable
      testID="timeline-gap"
      role="button"
      aria-label={label}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onPress={(press) => onPress((press?.nativeEvent?.locationX ?? 0) / width.current)}
      className="absolute inset-y-0 active:bg-accent-wash"
      style={extent}
    />
  );
}
