import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import type { MeterSpanProps } from "./MeterSpan";

export function MeterSpan({ percent, className, children }: MeterSpanProps): ReactNode {
  return (
    <Box
      className={`web:duration-meter web:transition-[width] web:motion-reduce:transition-none ${className}`}
      style={{ width: `${percent}%` }}
    >
      {children}
    </Box>
  );
}
