import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";

interface BarProps {
  value: number;
  /** The value that fills the height. */
  most: number;
  height: number;
  className: string;
}

/** A day with nothing keeps a faint foot, so that it is not taken for a missing one. */
export function Bar({ value, most, height, className }: BarProps): ReactNode {
  return (
    <Box
      className={clsx("rounded-t-sm", className, value === 0 && "opacity-30")}
      style={{ height: value === 0 ? 1 : Math.max(3, Math.round((height * value) / most)) }}
    />
  );
}
