import type { ReactNode } from "react";
import type { TableLoad } from "@domain/occupancy";
import type { TableType } from "@domain/vocabulary";
import { Box } from "@/components/common/Elements";
import { GlyphTile } from "@/components/common/GlyphTile";
import { Words } from "@/components/common/Words";
import { useTranslator } from "@/hooks/use-translator";
import { percentText, tablesText } from "@/i18n/occupancy-text";
import { TABLE_GLYPHS } from "@/theme/symbols";
import { Meter } from "./Meter";
import { RoomLeft } from "./RoomLeft";

export function TypeLoad({ type, load }: { type: TableType; load: TableLoad }): ReactNode {
  const t = useTranslator();
  const isOver = load.over > 0;
  return (
    <Box className="flex-row items-center gap-2">
      <GlyphTile name={TABLE_GLYPHS[type]} tone={isOver ? "over" : "quiet"} />
      <Box className="flex-1 gap-0.5">
        <Box className="flex-row flex-wrap items-center justify-end gap-x-0.5 min-[360px]:gap-x-1.5">
          <Words size="label" weight="strong" className="grow">
            {t(`type_${type}`)}
          </Words>
          <Words
            testID={`occupancy-${type}`}
            figure
            size="label"
            weight="heavy"
            ink={isOver ? "over" : "plain"}
          >
            {tablesText(load)}
          </Words>
          <Box className="max-w-full flex-row flex-wrap justify-end gap-x-1">
            <Words
              figure
              size="label"
              ink={isOver ? "over" : "quiet"}
              className="min-w-[2.75rem] text-right"
            >
              {load.percent !== null && percentText(t, load)}
            </Words>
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
