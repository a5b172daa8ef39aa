import type { ReactNode } from "react";
import type { TableLoad } from "@domain/occupancy";
import type { TableType } from "@domain/vocabulary";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { percentText, tablesText } from "@/i18n/occupancy-text";
import { TABLE_ICONS } from "@/theme/symbols";
import { Meter } from "./Meter";
import { RoomLeft } from "./RoomLeft";

export function TypeLoad({ type, load }: { type: TableType; load: TableLoad }): ReactNode {
  const t = useTranslator();
  const isOver = load.over > 0;
  return (
    <Box className="flex-row items-center gap-2">
      <IconTile name={TABLE_ICONS[type]} tone={isOver ? "over" : "quiet"} />
      <Box className="flex-1 gap-0.5">
        <Box className="flex-row flex-wrap items-center justify-end gap-x-0.5 min-[360px]:gap-x-1.5">
          <AppText size="label" weight="strong" className="grow">
            {t(`type_${type}`)}
          </AppText>
          <AppText
            testID={`occupancy-${type}`}
            figure
            size="label"
            weight="heavy"
            ink={isOver ? "over" : "plain"}
          >
            {tablesText(load)}
          </AppText>
          <Box className="max-w-full flex-row flex-wrap justify-end gap-x-1">
            <AppText
              figure
              size="label"
              ink={isOver ? "over" : "quiet"}
              className="min-w-[2.75rem] text-right"
            >
              {load.percent !== null && percentText(t, load)}
            </AppText>
            <Box className="min-w-[5.125rem] items-end">
              <RoomLeft load={load} />
            </Box>
          </Box>
        </Box>
        <Meter load={load} size="type" />
      </Box>
    </Box>
  );
}
