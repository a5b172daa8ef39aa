import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { Moment } from "@/components/common/Moment";
import { AppText } from "@/components/common/AppText";
import { useOffline } from "@/hooks/use-offline";
import { useSlow } from "@/hooks/use-slow";
import { useTranslator } from "@/hooks/use-translator";
import { useReservations } from "@/stores/reservations";

/** Says how old the day's figures are, whenever they may not be the server's. */
export function AsOfLine({ date }: { date: string }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const isUnconfirmed = useSlow(useReservations(({ reads }) => reads[date] !== "done"));
  const rightAt = useReservations((state) =>
    offline || isUnconfirmed ? state.rightAt[date] : undefined
  );
  if (rightAt === undefined) return null;
  return (
    <Box
      testID="as-of"
      accessible
      className="flex-row items-center justify-center gap-1 rounded-field bg-quiet-wash p-1"
    >
      <AppIcon name="time-outline" size="small" />
      <AppText size="label" ink="quiet" className="shrink">
        {t("asOf")}
      </AppText>
      <Moment instant={rightAt} />
    </Box>
  );
}
