import { datesIn } from "@domain/days";
import { notificationKey } from "@domain/notifications";
import { comingReminders, reminderMoment } from "@domain/reminders";
import { wallClockAt } from "@domain/venue-time";
import { notificationMessage } from "@/i18n/notification-text";
import type { PushAlarm } from "@/services/push/types";
import { onBackground } from "@/services/wake-ups";
import { serverNow, useClock } from "@/stores/clock";
import { homeRange } from "@/sync/day-reads";
import { currentTranslator, usePreferences } from "@/stores/preferences";
import { pushGateway, usePushToken } from "./registration";
import { useReservations } from "@/stores/reservations";
import { useSession } from "@/stores/session";
import { shortlyAfter } from "@/utils/shortly-after";

const PLAN_DELAY_MS = 300;

function comingAlarms(): PushAlarm[] {
  if (usePushToken.getState().token === null || !useSession.getState().member?.notifyReminders)
    return [];
  const { today, offsets, skewMs } = useClock.getState();
  const { days } = useReservations.getState();
  const now = serverNow();
  return datesIn({ from: today, to: homeRange().to })
    .flatMap((date) => days[date] ?? [])
    .flatMap((reservation) =>
      comingReminders(reservation, now).map((kind) => ({
        kind,
        reservation,
        moment: reminderMoment(reservation.startsAt, kind),
      }))
    )
    .sort((a, b) => a.moment - b.moment)
    .slice(0, pushGateway.mostAlarms)
    .map(({ kind, reservation, moment }) => {
      const notification = { key: notificationKey(kind, reservation), kind, reservation };
      const message = notificationMessage(
        currentTranslator(),
        notification,
        wallClockAt(moment, offsets).date
      );
      return { ...message, at: moment - skewMs };
    });
}

/** A sleeping phone has no socket, so it rings for the reminders that it knew of. */
export function startReminderAlarms(): () => void {
  if (pushGateway.mostAlarms === 0) return () => {};
  const plan = (): Promise<void> => pushGateway.setAlarms(comingAlarms()).catch(() => {});
  const planning = shortlyAfter(PLAN_DELAY_MS, plan);
  const listeners = [
    ...[useSession, useClock, usePreferences, usePushToken].map((store) =>
      store.subscribe(planning.request)
    ),
    useReservations.subscribe(({ days }, before) => days !== before.days && planning.request()),
    onBackground(plan),
    planning.stop,
  ];
  return () => listeners.forEach((remove) => remove());
}
