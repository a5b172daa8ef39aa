import { isAfterMidnight, nightOf } from "@domain/nights";
import type { Reservation, ReservationEdit, TrackedFields, Venue } from "@domain/schemas/records";
import type { ReservationFields } from "@domain/schemas/requests";
import { stayEndTime, stayOf, type Staying } from "@domain/tables/stays";
import type { WallClock, ZoneOffset } from "@domain/venue-time";
import { dateText, nightText } from "./date-text";
import { stayText, tableNamesText } from "./table-text";
import type { Translator } from "./translator";

type FieldName = keyof ReservationFields;
type Values = Pick<ReservationFields, "tableType"> & Partial<Record<FieldName, unknown>>;

/** The day, and for a time before 06:00 also its night. */
export function dayAndNightText(t: Translator, moment: WallClock, style: "full" | "short"): string {
  const day = dateText(t, moment.date, style);
  return isAfterMidnight(moment.time) ? `${day} (${nightText(t, nightOf(moment))})` : day;
}

export function savedText(t: Translator, saved: Reservation): string {
  return t("savedFor", { name: saved.guestName, day: dayAndNightText(t, saved, "full") });
}

export function freeText(t: Translator, free: number): string {
  return free > 0 ? t("tablesFree", { count: free }) : t("tablesFull");
}

export function stayAndEndText(
  t: Translator,
  venue: Venue,
  party: Staying,
  offsets: readonly ZoneOffset[]
): string {
  const time = stayEndTime(party, venue, offsets);
  const stay = stayText(t, stayOf(party, venue));
  return time === null ? stay : `${stay}, ${t("untilTime", { time })}`;
}

export function valueText(t: Translator, venue: Venue, field: FieldName, values: Values): string {
  const { date, tableType, tableNumbers = [], minutes } = values as ReservationFields;
  switch (field) {
    case "date":
      return date ? dateText(t, date, "short") : t("noValue");
    case "tableType":
      return t(`table_${tableType}`);
    case "tableNumbers":
      return tableNamesText(t, venue, { tableType, tableNumbers }) ?? t("tableNone");
    case "minutes":
      return minutes ? stayText(t, minutes) : t("stayUsual");
    default:
      return String(values[field] || t("noValue"));
  }
}

export function valuesText(
  t: Translator,
  venue: Venue,
  fields: readonly FieldName[],
  values: Values
): string {
  return fields.map((field) => valueText(t, venue, field, values)).join(", ");
}

export function labelsText(t: Translator, fields: readonly FieldName[]): string {
  return fields.map((field) => t(field === "minutes" ? "stay" : field)).join(", ");
}

/** A line for each field of an edit. `type` is the party's table type when it was made. */
export function editLines(
  t: Translator,
  venue: Venue,
  { from, to }: ReservationEdit,
  tableType: Values["tableType"]
): string[] {
  return (Object.keys(to) as (keyof TrackedFields)[]).map((field) =>
    t("editLine", {
      label: labelsText(t, [field]),
      from: valueText(t, venue, field, { tableType, ...from }),
      to: valueText(t, venue, field, { tableType, ...to }),
    })
  );
}
