import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { Glyph } from "@/components/common/Glyph";
import { Words } from "@/components/common/Words";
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
      <Glyph name="cloud-offline-outline" ink="plain" />
      <Words size="label" weight="heavy">
        {t("offline")}
      </Words>
      <Words size="caption" className="shrink">
        {t("offlineDetail")}
      </Words>
    </Box>
  );
}
