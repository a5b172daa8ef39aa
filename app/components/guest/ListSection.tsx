import { Children, type PropsWithChildren, type ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";

/** A heading over one card of divided lines. With no line it draws nothing. */
export function ListSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Box className="gap-1.5">
      <AppText
        role="heading"
        aria-level={2}
        size="label"
        weight="strong"
        ink="quiet"
        className="px-1"
      >
        {title}
      </AppText>
      <Box className="overflow-hidden rounded-panel border border-divider bg-panel">
        {Children.map(
          children,
          (line, index) =>
            line && <Box className={index > 0 ? "border-t border-divider" : undefined}>{line}</Box>
        )}
      </Box>
    </Box>
  );
}
