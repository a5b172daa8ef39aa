import type { PropsWithChildren, ReactNode } from "react";
import { Box } from "./Elements";

export function ButtonGroup({ children }: PropsWithChildren): ReactNode {
  return <Box className="flex-row flex-wrap justify-end gap-2">{children}</Box>;
}
