import { comingReminders, reminderMoment } from "./reminders";
import type { Member } from "./schemas/accounts";
import type { Reservation } from "./schemas/records";
import { meaningOf } from "./statuses";
import type { NotificationKind, ReminderKind } from "./vocabulary";

export interface TeamNotification {
  key: string;
  kind: NotificationKind;
  reservation: Reservation;
}

export const TOGGLE_OF_NOTIFICATION = {
  new: "notifyNew",
  cancelled: "notifyCancel",
  reminder30: "notifyReminders",
  reminder15: "notifyReminders",
} as const satisfies Record<NotificationKind, keyof Member>;

/** The server and a phone's own alarm name one reminder alike, so that it shows once. */
export function notificationKey(
  kind: NotificationKind,
  { id, version, startsAt }: Pick<Reservation, "id" | "version" | "startsAt">
): string {
  const occasion = kind === "new" || kind === "cancelled" ? version : Date.parse(startsAt);
  return `${kind}:${id}:${occasion}`;
}

/** `reservation` is the record as it stands now, which may be later than the notification. */
export function isStillTrue({ key, kind, reservation }: TeamNotification, now: number): boolean {
  if (kind === "cancelled") return meaningOf(reservation).isCalledOff;
  if (meaningOf(reservation).isCalledOff) return false;
  if (kind === "new") return true;
  return key === notificationKey(kind, reservation) && now < Date.parse(reservation.startsAt);
}

/** What a device keeps of a notification. It lies in the system's tray, so it has no number or note. */
export interface BriefNotification {
  key: string;
  kind: NotificationKind;
  party: Pick<
    Reservation,
    | "id"
    | "guestName"
    | "date"
    | "time"
    | "startsAt"
    | "partySize"
    | "tableType"
    | "status"
    | "seriesId"
  >;
}

export function briefOf({ key, kind, reservation }: TeamNotification): BriefNotification {
  const { id, guestName, date, time, startsAt, partySize, tableType, status, seriesId } =
    reservation;
  return {
    key,
    kind,
    party: { id, guestName, date, time, startsAt, partySize, tableType, status, seriesId },
  };
}

export const isReminder = (kind: NotificationKind): kind is ReminderKind =>
  kind !== "new" && kind !== "cancelled";

/** A reminder for a party that is already here is shown, but doesn't ring. */
export const deservesSound = ({ kind, party }: BriefNotification): boolean =>
  !isReminder(kind) || !meaningOf(party).isPresent;

/** Whether the reservation was since erased, moved, cancelled, restored or seated. */
export function isOutdated({ kind, party }: BriefNotification, current: Reservation): boolean {
  if (!current.guestName || current.startsAt !== party.startsAt) return true;
  if (kind === "cancelled") return !meaningOf(current).isCalledOff;
  return current.status !== party.status && !meaningOf(current).isAwaited;
}

/** The reminders that are due after an instant, by their moment, soonest first. */
export function remindersByMoment(
  reservations: readonly Reservation[],
  after: number
): Map<number, BriefNotification[]> {
  const moments = new Map<number, BriefNotification[]>();
  for (const reservation of reservations) {
    for (const kind of comingReminders(reservation, after)) {
      const moment = reminderMoment(reservation.startsAt, kind);
      const brief = briefOf({ key: notificationKey(kind, reservation), kind, reservation });
      moments.set(moment, [...(moments.get(moment) ?? []), brief]);
    }
  }
  return new Map([...moments].sort(([a], [b]) => a - b));
}
