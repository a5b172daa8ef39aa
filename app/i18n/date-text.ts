import dayjs from "dayjs";
import de from "dayjs/locale/de";
import tr from "dayjs/locale/tr";
import utc from "dayjs/plugin/utc.js";
import type { Translator } from "./translator";

dayjs.extend(utc);

const LOCALES = { de, tr };

const PATTERNS = {
  weekday: { de: "dddd", tr: "dddd" },
  weekdayShort: { de: "dd", tr: "ddd" },
  date: { de: "D. MMMM YYYY", tr: "D MMMM YYYY" },
  short: { de: "ddd, D. MMM", tr: "D MMM ddd" },
  full: { de: "dddd, D. MMMM YYYY", tr: "D MMMM YYYY dddd" },
  month: { de: "MMMM YYYY", tr: "MMMM YYYY" },
};

export function dateText(t: Translator, date: string, style: keyof typeof PATTERNS): string {
  return dayjs.utc(date).locale(LOCALES[t.language]).format(PATTERNS[style][t.language]);
}

export const dayOfMonth = (date: string): number => Number(date.slice(8));
