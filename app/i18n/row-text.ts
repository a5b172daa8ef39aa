import { isReservation, type ListedParty } from "@domain/day-list";
import { meaningOf } from "@domain/statuses";
import type { Status } from "@domain/vocabulary";
import { readablePhone } from "./phone-text";
import { partyNameText } from "./table-text";
import type { Translator } from "./translator";

const MINUTES_ALONE_UP_TO = 90;

/** Minutes, and past an hour and a half, hours to the nearest half. */
export function spanText(t: Translator, minutes: number): string {
  if (minutes <= MINUTES_ALONE_UP_TO) return t("minutes", { minutes });
  return t("hours", { hours: String(Math.round(minutes / 30) / 2).replace(".", ",") });
}

export function startsInText(t: Translator, minutes: number): string {
  return minutes === 0 ? t("now") : t("startsIn", { span: spanText(t, minutes) });
}

export function overdueText(t: Translator, minutes: number): string {
  return t("overdueBy", { span: spanText(t, minutes) });
}

/** "Not here yet" fits only a night that can still bring them. */
export function statusText(t: Translator, status: Status, isNightOver?: boolean): string {
  return t(isNightOver && meaningOf({ status }).isAwaited ? "neverCame" : `status_${status}`);
}

/** The whole row as a screen reader says it. `remarks` are what its state adds. */
export function rowSentence(
  t: Translator,
  party: ListedParty,
  remarks: (string | null | undefined)[]
): string {
  const parts = [
    party.time,
    partyNameText(t, party),
    t("people", { count: party.partySize }),
    t(`table_${party.tableType}`),
    ...remarks,
    ...(isReservation(party) ? [readablePhone(party.phone), party.note && t("hasNote")] : []),
  ];
  return parts.filter(Boolean).join(", ");
}
