import type { ReactNode } from "react";
import type { WalkIn } from "@domain/schemas/records";
import { AppIcon } from "@/components/common/AppIcon";
import { Box } from "@/components/common/Elements";
import { Spinner } from "@/components/common/Spinner";
import { useIsSaving } from "@/hooks/use-day";
import { useTiming } from "@/hooks/use-timing";
import { useTranslator } from "@/hooks/use-translator";
import { openWalkIn } from "@/stores/walk-in-choice";
import { PartyRow } from "./PartyRow";

export function WalkInRow({ walkIn }: { walkIn: WalkIn }): ReactNode {
  const t = useTranslator();
  const timing = useTiming(walkIn);
  const isSaving = useIsSaving(walkIn.id);
  return (
    <PartyRow
      testID="walk-in-row"
      party={walkIn}
      timing={timing}
      caption={t("rowWalkIn")}
      status={t("rowWalkIn")}
      onOpen={() => openWalkIn(walkIn.id)}
    >
      <Box className="w-touch items-center">
        {isSaving ? (
          <Spinner isDue />
        ) : (
          <AppIcon name="walk-outline" size="large" ink={walkIn.leftAt ? "quiet" : "good"} />
        )}
      </Box>
    </PartyRow>
  );
}
