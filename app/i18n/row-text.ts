import type { Reservation } from "@domain/schemas/records";
import { readablePhone } from "./phone-text";
import type { Translator } from "./translator";

const MINUTES_ALONE_UP_TO = 99;

function spanText(t: Translator, minutes: number): string {
  if (minutes <= MINUTES_ALONE_UP_TO) return t("minutes", { minutes });
  return t("hours", { hours: Math.round(minutes / 60) });
}

export function startsInText(t: Translator, minutes: number): string {
  return minutes === 0 ? t("now") : t("startsIn", { span: spanText(t, minutes) });
}

export function overdueText(t: Translator, minutes: number): string {
  return t("overdueBy", { span: t("minutes", { minutes }) });
}

/** The whole row as a screen reader says it. */
export function rowSentence(t: Translator, reservation: Reservation, timing?: string): string {
  const { time, guestName, partySize, tableType, status, phone, note } = reservation;
  const parts = [
    time,
    guestName,
    t("people", { count: partySize }),
    t(`table_${tableType}`),
    t(`status_${status}`),
    timing,
    readablePhone(phone),
    note && t("hasNote"),
  ];
  return parts.filter(Boolean).join(", ");
}
