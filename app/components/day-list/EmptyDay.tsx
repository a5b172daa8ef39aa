import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { GlyphTile } from "@/components/common/GlyphTile";
import { Words } from "@/components/common/Words";
import { useTranslator } from "@/hooks/use-translator";
import { useReservations } from "@/stores/reservations";

export function EmptyDay({ date, hint }: { date: string; hint?: string }): ReactNode {
  const t = useTranslator();
  const isKnownEmpty = useReservations(({ days }) => days[date]?.length === 0);
  if (!isKnownEmpty) return null;
  return (
    <Box className="items-center gap-2 rounded-panel border border-hairline bg-panel px-4 py-8">
      <GlyphTile name="calendar-outline" tone="quiet" />
      <Words weight="strong" className="text-center">
        {t("emptyDay")}
      </Words>
      {hint !== undefined && (
        <Words size="label" ink="quiet" className="text-center">
          {hint}
        </Words>
      )}
    </Box>
  );
}
