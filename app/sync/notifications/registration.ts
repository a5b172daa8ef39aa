import { create } from "zustand";
import { createPushGateway } from "@/services/push/gateway";
import type { PushGateway } from "@/services/push/types";
import { onForeground } from "@/services/wake-ups";
import { useConnection } from "@/stores/connection";
import { currentTranslator } from "@/stores/preferences";
import { saveSelf } from "@/stores/session";

export const pushGateway: PushGateway = createPushGateway(() =>
  currentTranslator()("reservations")
);

/** Null while notifications are not allowed, and undefined until the device has said. */
export const usePushToken = create<{ token?: string | null }>(() => ({}));

export async function checkPushPermission(): Promise<void> {
  usePushToken.setState({ token: await pushGateway.register().catch(() => null) });
}

export function startPushRegistration(): () => void {
  let reported: string | null | undefined;

  function report(): void {
    const { token } = usePushToken.getState();
    if (token === reported || token === undefined) return;
    reported = token;
    saveSelf({ pushToken: token }).catch(() => (reported = undefined));
  }

  const listeners = [
    usePushToken.subscribe(report),
    useConnection.subscribe(({ offline }) => offline || report()),
    onForeground(checkPushPermission),
  ];
  void checkPushPermission();
  return () => listeners.forEach((remove) => remove());
}
