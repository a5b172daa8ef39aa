import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { TableLoad } from "@domain/occupancy";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { FILLS, type Tone } from "@/theme/tones";
import { Meter } from "./Meter";
import { RoomLeft } from "./RoomLeft";

function LegendEntry({ tone, text }: { tone: Tone; text: string }): ReactNode {
  return (
    <Box className="flex-row items-center gap-1">
      <Box className={clsx("size-2 rounded-full", FILLS[tone])} />
      <AppText size="caption" ink="quiet">
        {text}
      </AppText>
    </Box>
  );
}

export function TotalMeter({ load }: { load: TableLoad }): ReactNode {
  const t = useTranslator();
  return (
    <Box className="gap-0.5">
      <Meter load={load} size="total" />
      <Box className="flex-row flex-wrap items-center gap-x-2.5">
        <LegendEntry tone="good" text={t("tablesArrived", { count: load.arrived })} />
        <LegendEntry tone="accent" text={t("tablesExpected", { count: load.expected })} />
        <Box className="grow items-end">{load.over > 0 && <RoomLeft load={load} />}</Box>
      </Box>
    </Box>
  );
}
