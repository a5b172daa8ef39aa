import { useState, type ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { Panel } from "@/components/common/Panel";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { usePushToken } from "@/stores/push-token";
import { checkPushPermission, pushGateway } from "@/sync/notifications/registration";

export function PermissionWarning(): ReactNode {
  const t = useTranslator();
  const isAllowed = usePushToken(({ token }) => Boolean(token));
  const [needsDirections, setNeedsDirections] = useState(false);

  async function allow(): Promise<void> {
    setNeedsDirections(!(await pushGateway.openPermissionSettings()));
    await checkPushPermission();
  }

  if (!isAllowed) {
    return (
      <Callout tone="over" icon="notifications-off-outline" text={t("notificationsOff")}>
        {needsDirections && <AppText size="label">{t("allowInBrowser")}</AppText>}
        <AppButton label={t("allowNotifications")} onPress={allow} />
      </Callout>
    );
  }
  return (
    pushGateway.openAlarmSettings && (
      <Panel>
        <AppText size="label" ink="quiet">
          {t("exactAlarmsHint")}
        </AppText>
        <AppButton label={t("allowExactAlarms")} onPress={pushGateway.openAlarmSettings} />
      </Panel>
    )
  );
}
