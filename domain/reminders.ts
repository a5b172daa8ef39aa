import { ONE_MINUTE_MS } from "./days";
import { meaningOf } from "./statuses";
import type { Reservation } from "./schemas/records";
import { REMINDER_KINDS, type ReminderKind } from "./vocabulary";

export const REMINDER_LEAD_MINUTES = { reminder30: 30, reminder15: 15 } as const;
export const REMINDER_FLAG = { reminder30: "reminded30", reminder15: "reminded15" } as const;

export type ReminderFlags = Pick<Reservation, "reminded30" | "reminded15">;
type Remindable = ReminderFlags & Pick<Reservation, "startsAt" | "status">;

export function reminderMoment(startsAt: string, kind: ReminderKind): number {
  return Date.parse(startsAt) - REMINDER_LEAD_MINUTES[kind] * ONE_MINUTE_MS;
}

/**
 * The flags of a reservation that is created, moved or restored at `now`. A raised flag means
 * that the reminder was sent or skipped.
 */
export function flagsOnScheduling(
  startsAt: string,
  now: number,
  stored?: Remindable
): ReminderFlags {
  const kept = stored && startsAt <= stored.startsAt ? stored : undefined;
  const isSettled = (kind: ReminderKind): boolean =>
    kept?.[REMINDER_FLAG[kind]] === true || reminderMoment(startsAt, kind) < now;
  return { reminded30: isSettled("reminder30"), reminded15: isSettled("reminder15") };
}

/** The one reminder to send now: the latest whose moment has come, and none after the start. */
export function dueReminder(reservation: Remindable, now: number): ReminderKind | null {
  if (!meaningOf(reservation).isReminded || now >= Date.parse(reservation.startsAt)) return null;
  const latest = REMINDER_KINDS.findLast(
    (kind) => reminderMoment(reservation.startsAt, kind) <= now
  );
  return latest && !reservation[REMINDER_FLAG[latest]] ? latest : null;
}

export function comingReminders(reservation: Remindable, now: number): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => {
    const moment = reminderMoment(reservation.startsAt, kind);
    return moment > now && dueReminder(reservation, moment) === kind;
  });
}
