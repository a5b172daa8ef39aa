import { QUARTER_MS } from "@domain/nights";
import { remindersByMoment } from "@domain/notifications";
import type { PushAlarm } from "@/services/push/types";
import { serverNow, useClock } from "@/stores/clock";
import { usePushToken } from "@/stores/push-token";
import { useSession } from "@/stores/session";
import { homeRange } from "@/sync/day-reads";
import type { Session } from "@/sync/session";
import { confirmedIn } from "./confirmed";
import { headingOfMoment, messageOf } from "./messages";
import { pushGateway } from "./registration";

/** One for each moment. The running quarter hour's is among them, since Android's can be late. */
function wantedAlarms(session: Session): PushAlarm[] {
  if (usePushToken.getState().token === null || !useSession.getState().member?.notifyReminders)
    return [];
  const { today, skewMs } = useClock.getState();
  const now = serverNow();
  const reservations = confirmedIn(session, { from: today, to: homeRange().to });
  const moments = [...remindersByMoment(reservations, now - QUARTER_MS)];
  const passed = moments.filter(([moment]) => moment <= now).length;
  return moments.slice(0, passed + pushGateway.mostAlarms).map(([moment, briefs]) => ({
    ...messageOf(headingOfMoment(moment), briefs),
    at: moment - skewMs,
  }));
}

/** A sleeping phone has no socket, so it rings for the reminders that it knew of. */
export async function planAlarms(session: Session): Promise<void> {
  if (pushGateway.mostAlarms > 0) await pushGateway.setAlarms(wantedAlarms(session));
}
