import { keepScreenOn } from "@/services/screen-lock";
import { shiftService, type ShiftService } from "@/services/shift-service";
import { onForeground } from "@/services/wake-ups";
import { useClock } from "@/stores/clock";
import { useConnection } from "@/stores/connection";
import { usePreferences } from "@/stores/preferences";
import { usePushToken } from "@/stores/push-token";
import { useReservations } from "@/stores/reservations";
import { useSession } from "@/stores/session";
import type { Session } from "@/sync/session";
import { coalesced } from "@/utils/coalesced";
import { reportFault } from "@/utils/faults";
import { planAlarms } from "./alarms";
import { Inbox } from "./inbox";
import { startPushRegistration } from "./registration";
import { Shift } from "./shift";
import { Tray } from "./tray";

function startKeepingScreenOn(session: Session): void {
  const isWanted = (): boolean =>
    !session.hasEnded && usePreferences.getState().keepsScreenOn === true;
  const apply = coalesced(() => keepScreenOn(isWanted()).catch(reportFault));
  session.onEnd(
    apply,
    onForeground(apply),
    usePreferences.subscribe((now, before) => now.keepsScreenOn !== before.keepsScreenOn && apply())
  );
  void apply();
}

function startShift(session: Session, service: ShiftService, onSwitch: () => void): Shift {
  const shift = new Shift(session, service);
  session.onEnd(
    onSwitch,
    onForeground(() => {
      shift.allow();
      onSwitch();
    }),
    service.onEndAsked(() => {
      shift.endUntilOpened();
      onSwitch();
    })
  );
  return shift;
}

/**
 * Keeps the tray, the alarms and the shift in step with a session. Android stops timers in the
 * background while the socket goes on, so nothing here waits for one.
 */
export function startDeviceDuties(session: Session): void {
  const tray = new Tray(session);
  const inbox = new Inbox(session, tray);
  const attend = coalesced(async () => {
    for (const duty of [() => inbox.showWaiting(), () => tray.tidy(), () => planAlarms(session)])
      if (!session.hasEnded) await duty().catch(reportFault);
    await shift?.keep().catch(reportFault);
  });
  const shift: Shift | null = shiftService && startShift(session, shiftService, attend);
  const reread = coalesced(() => tray.rereadNamedDays().catch(reportFault).then(attend));

  session.on("notification", (notification, acknowledge) => {
    inbox.receive(notification, acknowledge);
    void attend();
  });
  session.on("reservation:changed", attend);
  session.on("days:changed", reread);
  session.on("caughtUp", reread);
  session.onSettle(reread);
  session.onEnd(
    useReservations.subscribe(({ days }, before) => days !== before.days && attend()),
    ...[useSession, useClock, useConnection, usePreferences, usePushToken].map((store) =>
      store.subscribe(attend)
    ),
    onForeground(attend)
  );
  startPushRegistration(session);
  startKeepingScreenOn(session);
}
