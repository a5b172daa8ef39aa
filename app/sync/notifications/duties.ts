import { keepScreenOn } from "@/services/screen-lock";
import { shiftService } from "@/services/shift-service";
import { onForeground } from "@/services/wake-ups";
import { useClock } from "@/stores/clock";
import { useConnection } from "@/stores/connection";
import { usePreferences } from "@/stores/preferences";
import { useReservations } from "@/stores/reservations";
import { useSession } from "@/stores/session";
import type { Session } from "@/sync/session";
import { coalesced } from "@/utils/coalesced";
import { reportFault } from "@/utils/faults";
import { planAlarms } from "./alarms";
import { createInbox } from "./inbox";
import { pushGateway, startPushRegistration, usePushToken } from "./registration";
import { allowShift, endShift, endShiftUntilOpened, keepShift } from "./shift";
import { forgetTray, rereadNotifiedDays, tidyTray } from "./tray";

let attend = async (): Promise<void> => {};

function startKeepingScreenOn(): () => void {
  let isStopped = false;
  const apply = coalesced(() =>
    keepScreenOn(!isStopped && usePreferences.getState().keepsScreenOn === true).catch(reportFault)
  );
  const listeners = [
    onForeground(apply),
    usePreferences.subscribe(
      (now, before) => now.keepsScreenOn !== before.keepsScreenOn && apply()
    ),
  ];
  void apply();
  return () => {
    isStopped = true;
    listeners.forEach((remove) => remove());
    void apply();
  };
}

/**
 * Keeps the tray, the alarms and the shift in step with a session. Android stops timers in the
 * background while the socket goes on, so nothing here waits for one.
 */
export function startDeviceDuties(session: Session): () => void {
  let isStopped = false;
  const inbox = createInbox(session, () => void request());
  const request = coalesced(async () => {
    for (const duty of [inbox.showWaiting, tidyTray, planAlarms, keepShift])
      if (!isStopped) await duty(session).catch(reportFault);
  });
  const reread = (): void => void rereadNotifiedDays(session).then(request, reportFault);
  const whenSwitched = (change: () => void) => (): void => {
    change();
    void request();
  };

  const stops = [
    session.on("notification", inbox.receive),
    session.on("reservation:changed", request),
    session.on("days:changed", reread),
    session.on("caughtUp", reread),
    useReservations.subscribe(({ days }, before) => days !== before.days && request()),
    ...[useSession, useClock, useConnection, usePreferences, usePushToken].map((store) =>
      store.subscribe(request)
    ),
    onForeground(whenSwitched(allowShift)),
    shiftService?.onEndAsked(whenSwitched(endShiftUntilOpened)),
    inbox.stop,
    startPushRegistration(session),
    startKeepingScreenOn(),
  ];
  attend = request;
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop?.());
  };
}

/** Resolves once the tray and the alarms agree with what the device knows. */
export const settleDeviceDuties = (): Promise<void> => attend();

/** For after the session has stopped. It waits for a duty that was under way. */
export async function forgetDeviceDuties(): Promise<void> {
  await attend();
  forgetTray();
  allowShift();
  await Promise.all([pushGateway.clear(), endShift()]);
}
