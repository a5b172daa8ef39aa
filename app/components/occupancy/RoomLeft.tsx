import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { TableLoad } from "@domain/occupancy";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { roomText } from "@/i18n/occupancy-text";

/** "3 free" or "full" as plain words, and "1 over" as a solid amber tag with a triangle. */
export function RoomLeft({ load }: { load: TableLoad }): ReactNode {
  const t = useTranslator();
  const isOver = load.over > 0;
  const calmInk = load.capacity === 0 ? "quiet" : load.free > 0 ? "good" : "plain";
  return (
    <Box className={clsx("flex-row items-center gap-1 rounded-full", isOver && "bg-over px-1.5")}>
      {isOver && <AppIcon name="warning" size="tiny" ink="onOver" />}
      <AppText figure size="label" weight="strong" ink={isOver ? "onOver" : calmInk}>
        {roomText(t, load)}
      </AppText>
    </Box>
  );
}
