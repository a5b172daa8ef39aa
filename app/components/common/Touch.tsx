import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ className, ...pressable }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={clsx("min-h-touch min-w-touch active:opacity-60", className)}
      {...pressable}
    />
  );
}
