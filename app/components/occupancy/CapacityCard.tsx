import type { ReactNode } from "react";
import { Platform } from "react-native";
import { TABLE_TYPES } from "@domain/vocabulary";
import { Box } from "@/components/common/Elements";
import { useOccupancy } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";
import { occupancySentence } from "@/i18n/occupancy-text";
import { AsOfLine } from "./AsOfLine";
import { CapacityPrompt } from "./CapacityPrompt";
import { KeyFigures } from "./KeyFigures";
import { TotalMeter } from "./TotalMeter";
import { TypeLoad } from "./TypeLoad";
import { UnknownDay } from "./UnknownDay";

// Only the image role makes a browser's screen reader say the label in place of the parts.
const READ_AS_ONE = Platform.OS === "web" ? "img" : "summary";

export function CapacityCard({ date }: { date: string }): ReactNode {
  const t = useTranslator();
  const occupancy = useOccupancy(date);
  if (!occupancy) return <UnknownDay date={date} />;
  return (
    <Box
      testID="capacity-card"
      className="gap-2 rounded-panel border border-divider bg-panel px-3 pb-3 pt-2"
    >
      <Box
        accessible
        role={READ_AS_ONE}
        aria-label={occupancySentence(t, occupancy)}
        className="gap-1.5"
      >
        <KeyFigures occupancy={occupancy} />
        <TotalMeter load={occupancy.total} />
        {TABLE_TYPES.map((type) => (
          <TypeLoad key={type} type={type} load={occupancy.byType[type]} />
        ))}
      </Box>
      {occupancy.total.capacity === 0 && <CapacityPrompt />}
      <AsOfLine date={date} />
    </Box>
  );
}
