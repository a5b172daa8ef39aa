import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";

export function Stripes({ count }: { count: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Box key={index} className="w-0.5 bg-on-over opacity-50" />
  ));
}
