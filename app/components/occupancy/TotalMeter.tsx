import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { TableLoad } from "@domain/occupancy";
import { Words } from "@/components/common/Words";
import { useTranslator } from "@/hooks/use-translator";
import { FILLS, type Tone } from "@/theme/tones";
import { Meter } from "./Meter";
import { RoomLeft } from "./RoomLeft";

function LegendEntry({ tone, text }: { tone: Tone; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <View className={clsx("size-2 rounded-full", FILLS[tone])} />
      <Words size="caption" ink="quiet">
        {text}
      </Words>
    </View>
  );
}

export function TotalMeter({ load }: { load: TableLoad }): ReactNode {
  const t = useTranslator();
  return (
    <View className="gap-1 border-b border-hairline pb-1.5">
      <Meter load={load} size="total" />
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <LegendEntry tone="good" text={t("tablesArrived", { count: load.arrived })} />
        <LegendEntry tone="accent" text={t("tablesExpected", { count: load.expected })} />
        <View className="grow items-end">{load.capacity > 0 && <RoomLeft load={load} />}</View>
      </View>
    </View>
  );
}
