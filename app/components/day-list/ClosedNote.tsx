import type { ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useIsClosed } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";

export function ClosedNote({ date }: { date: string }): ReactNode {
  const t = useTranslator();
  if (!useIsClosed(date)) return null;
  return (
    <Box testID="closed-note" className="flex-row items-center gap-1 px-1">
      <AppIcon name="lock-closed-outline" size="small" />
      <AppText size="label" weight="strong" ink="quiet" className="shrink">
        {t("hoursClosed")}
      </AppText>
    </Box>
  );
}
