import * as Notifications from "expo-notifications";
import { HOUR_MS } from "@domain/days";
import { readStored, writeStored } from "../storage";
import type { PushAlarm, PushMessage } from "./types";

export const CHANNEL_ID = "reservations";

const CLOCK_JITTER_MS = 2000;

/** When each alarm rings or rang. The system forgets an alarm once it has rung. */
type RingTimes = Record<string, number>;

const armed = new Map<string, PushAlarm>();

export function contentOf({
  key,
  title,
  body,
  reservationId,
}: PushMessage): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { key, title, body, reservationId } };
}

async function readRingTimes(): Promise<RingTimes> {
  const stored = Object.entries((await readStored<RingTimes>("alarms")) ?? {});
  return Object.fromEntries(stored.filter(([, at]) => at > Date.now() - HOUR_MS));
}

async function pendingKeys(): Promise<string[]> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  return pending.map(({ identifier }) => identifier);
}

function isArmed({ key, title, body, at }: PushAlarm): boolean {
  const known = armed.get(key);
  return known?.title === title && known.body === body && Math.abs(known.at - at) < CLOCK_JITTER_MS;
}

/** Android drops alarms on a forced stop, and keeps them inexact after exact ones are allowed. */
export function distrustAlarms(): void {
  armed.clear();
}

export async function setAlarms(alarms: PushAlarm[]): Promise<void> {
  const ringTimes = await readRingTimes();
  const wanted = alarms.filter(({ key, at }) => Math.min(at, ringTimes[key] ?? at) > Date.now());
  const wantedKeys = new Set(wanted.map(({ key }) => key));
  try {
    for (const key of await pendingKeys()) {
      if (wantedKeys.has(key)) continue;
      await Notifications.cancelScheduledNotificationAsync(key);
      armed.delete(key);
      delete ringTimes[key];
    }
    for (const alarm of wanted.filter((each) => !isArmed(each))) {
      await Notifications.scheduleNotificationAsync({
        identifier: alarm.key,
        content: contentOf(alarm),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: alarm.at,
          channelId: CHANNEL_ID,
        },
      });
      armed.set(alarm.key, alarm);
      ringTimes[alarm.key] = alarm.at;
    }
  } finally {
    await writeStored("alarms", ringTimes);
  }
}

export async function takeOverAlarm(key: string): Promise<boolean> {
  const ringTimes = await readRingTimes();
  const ringTime = ringTimes[key] ?? Infinity;
  if (ringTime <= Date.now() + CLOCK_JITTER_MS && !(await pendingKeys()).includes(key))
    return false;
  await Notifications.cancelScheduledNotificationAsync(key);
  armed.delete(key);
  await writeStored("alarms", { ...ringTimes, [key]: Date.now() });
  return true;
}

export async function clearAlarms(): Promise<void> {
  armed.clear();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await writeStored("alarms", {});
}
