// For tests of what a phone does while nobody looks at it.
import { waitFor } from "@testing-library/react-native";
import { ONE_MINUTE_MS } from "@domain/days";
import { notificationKey } from "@domain/notifications";
import { wallClockAt } from "@domain/venue-time";
import { serverNow, useClock } from "@/stores/clock";
import { currentSession } from "@/sync/session";
import { pendingInOrder, trayTexts } from "./notification-centre";
import { hear } from "./phone";

const realNow = Date.now;

afterEach(() => (Date.now = realNow));

/** Moves the device's clock on, until it is this instant at the venue. */
export function passTimeUntil(instant) {
  const ahead = Date.now() - realNow() + (instant - serverNow());
  Date.now = () => realNow() + ahead;
}

export const settle = () => currentSession().settle();

export function alarmTimes() {
  const { skewMs, offsets } = useClock.getState();
  const nearestMinute = ({ trigger }) =>
    wallClockAt(trigger.date + skewMs + ONE_MINUTE_MS / 2, offsets);
  return pendingInOrder().map((alarm) => nearestMinute(alarm).time);
}

export const expectAlarms = (...times) => waitFor(() => expect(alarmTimes()).toEqual(times));

export const expectTray = (...texts) => waitFor(() => expect(trayTexts()).toEqual(texts));

/** Resolves once the app has acknowledged it. */
export const notify = (kind, reservation) =>
  new Promise((acknowledge) =>
    hear(
      "notification",
      { key: notificationKey(kind, reservation), kind, reservation },
      acknowledge
    )
  );
