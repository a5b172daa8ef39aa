import type { ReactNode } from "react";
import { saveSelf } from "@/actions/settings";
import { Panel } from "@/components/common/Panel";
import { SavedMark } from "@/components/common/SavedMark";
import { useAttempt } from "@/hooks/use-attempt";
import { useTranslator } from "@/hooks/use-translator";
import { useSession } from "@/stores/session";
import { NotificationToggles } from "./NotificationToggles";

export function NotificationSettings(): ReactNode {
  const t = useTranslator();
  const attempt = useAttempt();
  const member = useSession((session) => session.member);
  if (!member) return null;
  return (
    <Panel title={t("notifications")} aside={<SavedMark {...attempt} />}>
      <NotificationToggles stored={member} attempt={attempt} save={saveSelf} />
    </Panel>
  );
}
