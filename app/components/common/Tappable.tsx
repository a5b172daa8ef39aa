import { clsx } from "clsx";
import type { ReactNode } from "react";
import { drawPress, type BarePressProps } from "./Elements";

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ className, ...pressable }: BarePressProps): ReactNode {
  return drawPress({
    role: "button",
    className: clsx("min-h-touch min-w-touch active:opacity-60", className),
    ...pressable,
  });
}
