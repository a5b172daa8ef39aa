import { create } from "zustand";
import { memberRequests } from "@/api/members";
import { createPushGateway } from "@/services/push/gateway";
import type { PushGateway } from "@/services/push/types";
import { onForeground } from "@/services/wake-ups";
import { currentTranslator } from "@/stores/preferences";
import type { Session } from "@/sync/session";
import { reportFault } from "@/utils/faults";

export const pushGateway: PushGateway = createPushGateway((channel) =>
  currentTranslator()(`channel_${channel}`)
);

/** Null while notifications are not allowed, and undefined until the device has said. */
export const usePushToken = create<{ token?: string | null }>(() => ({}));

export async function checkPushPermission(): Promise<void> {
  usePushToken.setState({ token: (await pushGateway.register().catch(reportFault)) ?? null });
}

export function startPushRegistration(session: Session): () => void {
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

  const listeners = [
    usePushToken.subscribe(report),
    session.on("caughtUp", report),
    onForeground(checkPushPermission),
  ];
  void checkPushPermission();
  return () => listeners.forEach((remove) => remove());
}
