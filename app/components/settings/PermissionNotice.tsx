import { useState, type ReactNode } from "react";
import { Action } from "@/components/common/Action";
import { Callout } from "@/components/common/Callout";
import { Panel } from "@/components/common/Panel";
import { Words } from "@/components/common/Words";
import { useTranslator } from "@/hooks/use-translator";
import { checkPushPermission, pushGateway, usePushToken } from "@/stores/push-registration";

export function PermissionNotice(): ReactNode {
  const t = useTranslator();
  const isAllowed = usePushToken(({ token }) => Boolean(token));
  const [needsDirections, setNeedsDirections] = useState(false);

  async function allow(): Promise<void> {
    setNeedsDirections(!(await pushGateway.openPermissionSettings()));
    await checkPushPermission();
  }

  if (!isAllowed) {
    return (
      <Callout tone="over" glyph="notifications-off-outline" text={t("notificationsOff")}>
        {needsDirections && <Words size="label">{t("allowInBrowser")}</Words>}
        <Action label={t("allowNotifications")} onPress={allow} />
      </Callout>
    );
  }
  return (
    pushGateway.openAlarmSettings && (
      <Panel>
        <Words size="label" ink="quiet">
          {t("exactAlarmsHint")}
        </Words>
        <Action label={t("allowExactAlarms")} onPress={pushGateway.openAlarmSettings} />
      </Panel>
    )
  );
}
