import { datesIn } from "@domain/days";
import { noticeKey } from "@domain/notices";
import { comingReminders, reminderMoment } from "@domain/reminders";
import { wallClockAt } from "@domain/venue-time";
import { noticeMessage } from "@/i18n/notice-text";
import type { PushAlarm } from "@/services/push/types";
import { onBackground } from "@/services/wake-ups";
import { serverNow, useClock } from "./clock";
import { homeRange } from "./day-reads";
import { currentTranslator, usePreferences } from "./preferences";
import { pushGateway, usePushToken } from "./push-registration";
import { useReservations } from "./reservations";
import { useSession } from "./session";
import { shortlyAfter } from "./shortly-after";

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
      const notice = { key: noticeKey(kind, reservation), kind, reservation };
      const message = noticeMessage(currentTranslator(), notice, wallClockAt(moment, offsets).date);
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
