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

async function readAlarmRecords(): Promise<AlarmRecords> {
  const stored = Object.entries((await readStored<AlarmRecords>("alarms")) ?? {});
  return Object.fromEntries(stored.filter(([, record]) => record?.at > Date.now() - ONE_HOUR_MS));
}

async function pendingKeys(): Promise<Set<string>> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  return new Set(pending.map(({ identifier }) => identifier));
}

/** The notifications that the system shows by itself, with the app closed. */
export class Alarms {
  private readonly armed = new Map<string, PushAlarm>();

  /** Android drops alarms on a forced stop, and keeps them inexact after exact ones are allowed. */
  distrust(): void {
    this.armed.clear();
  }

  async replaceAll(alarms: PushAlarm[]): Promise<void> {
    const records = await readAlarmRecords();
    const before = JSON.stringify(records);
    const pending = await pendingKeys();
    const wanted = new Set(alarms.map(({ key }) => key));
    try {
      for (const key of [...pending].filter((each) => !wanted.has(each))) {
        await this.disarm(key);
        delete records[key];
      }
      for (const alarm of alarms) await this.set(alarm, records, pending.has(alarm.key));
    } finally {
      if (JSON.stringify(records) !== before) await writeStored("alarms", records);
    }
  }

  async takeOver(key: string): Promise<string[]> {
    const records = await readAlarmRecords();
    const entry = records[key];
    if (entry && entry.at <= Date.now() + CLOCK_JITTER_MS && !(await pendingKeys()).has(key))
      return entry.tells;
    await this.disarm(key);
    records[key] = { at: Date.now(), tells: [] };
    await writeStored("alarms", records);
    return [];
  }

  async clear(): Promise<void> {
    this.armed.clear();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await writeStored("alarms", {});
  }

  private async set(alarm: PushAlarm, records: AlarmRecords, isPending: boolean): Promise<void> {
    const { key, at } = alarm;
    const lateMs = Date.now() - Math.min(at, records[key]?.at ?? at);
    if (lateMs < 0) {
      if (this.isArmed(alarm)) return;
      await schedule(alarm, at);
      this.armed.set(key, alarm);
      records[key] = { at, tells: toldKeys(alarm) };
    } else if (isPending && (lateMs > OVERDUE_MS || !this.isArmed(alarm))) {
      await this.disarm(key);
      await schedule(alarm);
      records[key] = { at: Date.now(), tells: toldKeys(alarm) };
    }
  }

  private async disarm(key: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(key);
    this.armed.delete(key);
  }

  private isArmed(alarm: PushAlarm): boolean {
    const known = this.armed.get(alarm.key);
    return (
      known?.title === alarm.title &&
      known.body === alarm.body &&
      toldKeys(known).join() === toldKeys(alarm).join() &&
      Math.abs(known.at - alarm.at) < CLOCK_JITTER_MS
    );
  }
}
