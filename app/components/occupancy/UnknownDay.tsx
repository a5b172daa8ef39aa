import type { ReactNode } from "react";
import { Action } from "@/components/common/Action";
import { Box } from "@/components/common/Elements";
import { GlyphTile } from "@/components/common/GlyphTile";
import { Spinner } from "@/components/common/Spinner";
import { Words } from "@/components/common/Words";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { useReservations } from "@/stores/reservations";
import { reconnectNow } from "@/stores/sign-in";

/** Stands in for a day that isn't loaded, which must never read as empty or 0 %. */
export function UnknownDay({ date }: { date: string }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const hasFailed = useReservations(({ reads }) => reads[date] === "failed");
  const isMissing = offline || hasFailed;
  return (
    <Box className="min-h-[14rem] items-center justify-center gap-3 rounded-panel border border-hairline bg-panel p-4">
      {isMissing ? (
        <GlyphTile
          name={offline ? "cloud-offline-outline" : "alert-circle"}
          tone={offline ? "quiet" : "alert"}
        />
      ) : (
        <Spinner />
      )}
      <Words weight="strong" ink="quiet" className="text-center">
        {t(offline ? "dayNotCached" : hasFailed ? "dayFailed" : "loading")}
      </Words>
      {isMissing && <Action label={t("retry")} onPress={reconnectNow} />}
    </Box>
  );
}
