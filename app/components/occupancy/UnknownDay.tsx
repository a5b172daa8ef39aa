import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { Spinner } from "@/components/common/Spinner";
import { AppText } from "@/components/common/AppText";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { useReservations } from "@/stores/reservations";
import { reconnectNow } from "@/actions/session";

/** Stands in for a day that isn't loaded, which must never read as empty or 0 %. */
export function UnknownDay({ date, isBrief }: { date: string; isBrief?: boolean }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const hasFailed = useReservations(({ reads }) => reads[date] === "failed");
  const isMissing = offline || hasFailed;
  return (
    <Box
      className={clsx(
        "items-center justify-center gap-3 rounded-panel border border-divider bg-panel p-4",
        isBrief ? "min-h-[6rem]" : "min-h-[14rem]"
      )}
    >
      {isMissing ? (
        <IconTile
          name={offline ? "cloud-offline-outline" : "alert-circle"}
          tone={offline ? "quiet" : "alert"}
        />
      ) : (
        <Spinner />
      )}
      <AppText weight="strong" ink="quiet" className="text-center">
        {t(offline ? "dayNotCached" : hasFailed ? "dayFailed" : "loading")}
      </AppText>
      {isMissing && <AppButton label={t("retry")} onPress={reconnectNow} />}
    </Box>
  );
}
