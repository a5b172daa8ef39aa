import type { ReactNode } from "react";
import type { TableLoad } from "@domain/occupancy";
import type { TableType } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { percentText, tablesText } from "@/i18n/occupancy-text";
import { TABLE_ICONS } from "@/theme/symbols";
import { Meter } from "./Meter";
import { RoomLeft } from "./RoomLeft";

/** One of the card's three columns. */
export function TypeLoad({ type, load }: { type: TableType; load: TableLoad }): ReactNode {
  const t = useTranslator();
  const isOver = load.over > 0;
  return (
    <Box className="grow basis-[4.5rem] gap-0.5">
      <Box className="flex-row items-center gap-1">
        <AppIcon name={TABLE_ICONS[type]} ink={isOver ? "over" : "quiet"} />
        <AppText size="label" weight="strong" numberOfLines={1} className="shrink">
          {t(`type_${type}`)}
        </AppText>
      </Box>
      <Box className="flex-row flex-wrap items-baseline justify-between gap-x-1">
        <AppText testID={`occupancy-${type}`} figure weight="heavy" ink={isOver ? "over" : "plain"}>
          {tablesText(load)}
        </AppText>
        <AppText figure size="caption" ink={isOver ? "over" : "quiet"}>
          {load.percent !== null && percentText(t, load)}
        </AppText>
      </Box>
      <Meter load={load} size="type" />
      <Box className="items-start">
        {(isOver || load.occupied === load.capacity) && <RoomLeft load={load} />}
      </Box>
    </Box>
  );
}
