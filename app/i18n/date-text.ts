import dayjs from "dayjs";
import de from "dayjs/locale/de";
import tr from "dayjs/locale/tr";
import utc from "dayjs/plugin/utc.js";
import { shiftDay } from "@domain/days";
import type { Translator } from "./translator";

dayjs.extend(utc);

// dayjs has "Pts" and "Cts", which Turkish calendars don't use.
const LOCALES = { de, tr: { ...tr, weekdaysShort: "Paz Pzt Sal Çar Per Cum Cmt".split(" ") } };

const PATTERNS = {
  weekday: { de: "dddd", tr: "dddd" },
  weekdayShort: { de: "dd", tr: "ddd" },
  date: { de: "D. MMMM YYYY", tr: "D MMMM YYYY" },
  short: { de: "ddd, D. MMM", tr: "D MMM ddd" },
  full: { de: "dddd, D. MMMM YYYY", tr: "D MMMM YYYY dddd" },
  month: { de: "MMMM YYYY", tr: "MMMM YYYY" },
};

// The strip, the calendar and the form name the same few days again and again.
const written: Record<string, string> = {};

export function dateText(
  { language }: Translator,
  date: string,
  style: keyof typeof PATTERNS
): string {
  return (written[language + style + date] ??= dayjs
    .utc(date)
    .locale(LOCALES[language])
    .format(PATTERNS[style][language]));
}

export const dayOfMonth = (date: string): number => Number(date.slice(8));

/** "Night from Friday to Saturday", for the night of Friday's date. */
export function nightText(t: Translator, night: string): string {
  return t("nightBetween", {
    evening: dateText(t, night, "weekday"),
    morning: dateText(t, shiftDay(night, 1), "weekday"),
  });
}
