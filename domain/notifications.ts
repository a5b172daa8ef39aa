import { meaningOf } from "./statuses";
import type { Reservation } from "./schemas/records";
import type { Member } from "./schemas/accounts";
import type { NotificationKind } from "./vocabulary";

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
