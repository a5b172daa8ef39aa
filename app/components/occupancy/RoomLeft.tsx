import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { TableLoad } from "@domain/occupancy";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { roomText } from "@/i18n/occupancy-text";

/** "Full" as a plain word, and "1 over" as a solid amber tag with a triangle. */
export function RoomLeft({ load }: { load: TableLoad }): ReactNode {
  const text = roomText(useTranslator(), load);
  if (text === null) return null;
  const isOver = load.over > 0;
  return (
    <Box
      className={clsx(
        "max-w-full flex-row items-center gap-0.5 rounded-full",
        isOver && "bg-over px-1.5"
      )}
    >
      {isOver && <AppIcon name="warning" size="tiny" ink="onOver" />}
      <AppText size="caption" weight="strong" ink={isOver ? "onOver" : "quiet"} className="shrink">
        {text}
      </AppText>
    </Box>
  );
}
