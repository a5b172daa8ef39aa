import type { ReactNode } from "react";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";

export function NowLine(): ReactNode {
  const t = useTranslator();
  const time = useClock((clock) => clock.time);
  return (
    <Box
      testID="now-line"
      accessible
      className="flex-row items-center gap-1 bg-accent-wash py-0.5 pl-2.5"
    >
      <AppText size="caption" weight="strong" ink="accent">
        {t("now")}
      </AppText>
      <ClockTime time={time} size="caption" weight="heavy" ink="accent" />
      <Box className="ml-1 h-0.5 flex-1 bg-accent-ink" />
    </Box>
  );
}
