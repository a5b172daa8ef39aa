import { memberRequests } from "@/api/members";
import { afterHeadStart } from "@/services/head-start";
import { createPushGateway } from "@/services/push/gateway";
import type { PushGateway } from "@/services/push/types";
import { onForeground } from "@/services/wake-ups";
import { currentTranslator } from "@/stores/preferences";
import { usePushToken } from "@/stores/push-token";
import type { Session } from "@/sync/session";
import { reportFault } from "@/utils/faults";

export const pushGateway: PushGateway = createPushGateway((channel) =>
  currentTranslator()(`channel_${channel}`)
);

export async function checkPushPermission(): Promise<void> {
  usePushToken.setState({ token: (await pushGateway.register().catch(reportFault)) ?? null });
}

export function startPushRegistration(session: Session): void {
  let reported: string | null | undefined;

  function report(): void {
    const { token } = usePushToken.getState();
    if (token === reported || token === undefined) return;
    reported = token;
    session.account
      .acceptSelf(memberRequests.editSelf({ pushToken: token }))
      .catch((failure: unknown) => {
        reported = undefined;
        reportFault(failure);
      });
  }

  session.on("caughtUp", report);
  session.onEnd(usePushToken.subscribe(report), onForeground(checkPushPermission));
  void afterHeadStart.then(checkPushPermission);
}
