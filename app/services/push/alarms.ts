import * as Notifications from "expo-notifications";
import { ONE_HOUR_MS } from "@domain/days";
import { readStored, writeStored } from "../storage";
import { schedule } from "./requests";
import { toldKeys } from "./told-keys";
import type { PushAlarm } from "./types";

const CLOCK_JITTER_MS = 2000;
/** An alarm that is pending this long after its time is one that Android may hold for an hour. */
const OVERDUE_MS = 30_000;

/** When each alarm rings or rang, and what it tells. The system forgets one once it has rung. */
type AlarmRecords = Record<string, { at: number; tells: string[] }>;

const armed = new Map<string, PushAlarm>();

async function readAlarmRecords(): Promise<AlarmRecords> {
  const stored = Object.entries((await readStored<AlarmRecords>("alarms")) ?? {});
  return Object.fromEntries(stored.filter(([, { at }]) => at > Date.now() - ONE_HOUR_MS));
}

async function pendingKeys(): Promise<Set<string>> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  return new Set(pending.map(({ identifier }) => identifier));
}

async function disarm(key: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(key);
  armed.delete(key);
}

function isArmed(alarm: PushAlarm): boolean {
  const known = armed.get(alarm.key);
  return (
    known?.title === alarm.title &&
    known.body === alarm.body &&
    toldKeys(known).join() === toldKeys(alarm).join() &&
    Math.abs(known.at - alarm.at) < CLOCK_JITTER_MS
  );
}

/** Android drops alarms on a forced stop, and keeps them inexact after exact ones are allowed. */
export function distrustAlarms(): void {
  armed.clear();
}

async function setAlarm(
  alarm: PushAlarm,
  records: AlarmRecords,
  isPending: boolean
): Promise<void> {
  const { key, at } = alarm;
  const lateMs = Date.now() - Math.min(at, records[key]?.at ?? at);
  if (lateMs < 0) {
    if (isArmed(alarm)) return;
    await schedule(alarm, at);
    armed.set(key, alarm);
    records[key] = { at, tells: toldKeys(alarm) };
  } else if (isPending && (lateMs > OVERDUE_MS || !isArmed(alarm))) {
    await disarm(key);
    await schedule(alarm);
    records[key] = { at: Date.now(), tells: toldKeys(alarm) };
  }
}

export async function setAlarms(alarms: PushAlarm[]): Promise<void> {
  const records = await readAlarmRecords();
  const before = JSON.stringify(records);
  const pending = await pendingKeys();
  const wanted = new Set(alarms.map(({ key }) => key));
  try {
    for (const key of [...pending].filter((each) => !wanted.has(each))) {
      await disarm(key);
      delete records[key];
    }
    for (const alarm of alarms) await setAlarm(alarm, records, pending.has(alarm.key));
  } finally {
    if (JSON.stringify(records) !== before) await writeStored("alarms", records);
  }
}

export async function takeOverAlarm(key: string): Promise<string[]> {
  const records = await readAlarmRecords();
  const entry = records[key];
  if (entry && entry.at <= Date.now() + CLOCK_JITTER_MS && !(await pendingKeys()).has(key))
    return entry.tells;
  await disarm(key);
  await writeStored("alarms", {
    ...records,
    [key]: { at: Date.now(), tells: [] },
  } satisfies AlarmRecords);
  return [];
}

export async function clearAlarms(): Promise<void> {
  armed.clear();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await writeStored("alarms", {});
}
