import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ONE_DAY_MS, ONE_HOUR_MS, ONE_MINUTE_MS } from "@domain/days";
import type { BackupStatus as Status } from "@domain/schemas/backups";
import { backupRequests } from "@/api/backups";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { Panel } from "@/components/common/Panel";
import { ReadProgress } from "@/components/common/ReadProgress";
import { useServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import type { Translator } from "@/i18n/translator";
import { useClock } from "@/stores/clock";

const READ_AGAIN_MS = 5 * ONE_MINUTE_MS;

const WARNINGS = {
  ok: null,
  off: null,
  failing: "backupsFailing",
  second_folder_failing: "backupsSecondFolderFailing",
  damaged: "backupsDamaged",
} as const;

function ageText(t: Translator, { state, lastAt }: Status, now: number): string {
  if (!lastAt) return t(state === "off" ? "backupsOff" : "backupNoneYet");
  const ageMs = now - Date.parse(lastAt);
  if (ageMs >= ONE_DAY_MS) return t("backupDaysAgo", { count: Math.floor(ageMs / ONE_DAY_MS) });
  if (ageMs >= ONE_HOUR_MS) return t("backupHoursAgo", { count: Math.floor(ageMs / ONE_HOUR_MS) });
  if (ageMs >= ONE_MINUTE_MS)
    return t("backupMinutesAgo", { count: Math.floor(ageMs / ONE_MINUTE_MS) });
  return t("backupJustNow");
}

export function BackupStatus(): ReactNode {
  const t = useTranslator();
  const now = useClock(({ minute }) => minute);
  const read = useServerRead({
    key: ["backups", Math.floor(now / READ_AGAIN_MS)],
    read: backupRequests.status,
    enabled: useIsFocused(),
    keepsPrevious: true,
  });
  const status = read.value;
  const warning = status && WARNINGS[status.state];
  return (
    <Panel>
      <Box className="flex-row items-center gap-2.5">
        <IconTile name="server-outline" tone={warning ? "alert" : "accent"} />
        <Box className="flex-1">
          <AppText weight="strong">{t("backupsTitle")}</AppText>
          {status && (
            <AppText size="label" ink="quiet">
              {ageText(t, status, now)}
            </AppText>
          )}
        </Box>
      </Box>
      {warning && <Callout tone="alert" icon="warning" text={t(warning)} />}
      <ReadProgress read={read} />
    </Panel>
  );
}
