import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { useReservations } from "@/stores/reservations";

export function EmptyDay({ date, hint }: { date: string; hint?: string }): ReactNode {
  const t = useTranslator();
  const isKnownEmpty = useReservations(({ days }) => days[date]?.length === 0);
  if (!isKnownEmpty) return null;
  return (
    <Box className="items-center gap-2 rounded-panel border border-divider bg-panel px-4 py-8">
      <IconTile name="calendar-outline" tone="quiet" />
      <AppText weight="strong" className="text-center">
        {t("emptyDay")}
      </AppText>
      {hint !== undefined && (
        <AppText size="label" ink="quiet" className="text-center">
          {hint}
        </AppText>
      )}
    </Box>
  );
}
