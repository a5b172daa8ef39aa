import { holdsTable } from "./occupancy";
import type { Member, Reservation } from "./schemas/records";
import type { NoticeKind } from "./vocabulary";

export interface Notice {
  key: string;
  kind: NoticeKind;
  reservation: Reservation;
}

export const TOGGLE_OF_NOTICE = {
  new: "notifyNew",
  cancelled: "notifyCancel",
  reminder30: "notifyReminders",
  reminder15: "notifyReminders",
} as const satisfies Record<NoticeKind, keyof Member>;

/** The server and a phone's own alarm name one reminder alike, so that it shows once. */
export function noticeKey(
  kind: NoticeKind,
  { id, version, startsAt }: Pick<Reservation, "id" | "version" | "startsAt">
): string {
  const occasion = kind === "new" || kind === "cancelled" ? version : Date.parse(startsAt);
  return `${kind}:${id}:${occasion}`;
}

/** `reservation` is the record as it stands now, which may be later than the notice. */
export function isStillTrue({ key, kind, reservation }: Notice, now: number): boolean {
  if (kind === "cancelled") return !holdsTable(reservation);
  if (!holdsTable(reservation)) return false;
  if (kind === "new") return true;
  return key === noticeKey(kind, reservation) && now < Date.parse(reservation.startsAt);
}
