import type { PropsWithChildren, ReactNode } from "react";
import { Box } from "./Elements";
import { AppText } from "./AppText";

interface PanelProps extends PropsWithChildren {
  title?: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
}

export function Panel({ title, aside, children }: PanelProps): ReactNode {
  return (
    <Box className="gap-3 rounded-panel border border-divider bg-panel p-3">
      {title && (
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText role="heading" aria-level={2} size="heading" weight="heavy" className="shrink">
            {title}
          </AppText>
          {aside}
        </Box>
      )}
      {children}
    </Box>
  );
}
