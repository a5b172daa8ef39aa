import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";

export function OfflineStrip(): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  useAnnouncement(offline ? t("offline") : undefined);
  if (!offline) return null;
  return (
    <Box
      testID="offline-banner"
      role="alert"
      className="flex-row items-center justify-center gap-1.5 bg-track px-3 py-1"
    >
      <AppIcon name="cloud-offline-outline" ink="plain" />
      <AppText size="label" weight="heavy">
        {t("offline")}
      </AppText>
      <AppText size="caption" className="shrink">
        {t("offlineDetail")}
      </AppText>
    </Box>
  );
}
