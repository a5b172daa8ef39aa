import { ONE_DAY_MS, ONE_MINUTE_MS } from "../days";
import { readTime } from "./times";
import { twoDigits } from "../nights";
import type { DateOrder } from "./vocabulary";
import { plainWord } from "./words";

const MONTHS = [
  "january januar jänner ocak jan oca",
  "february februar şubat feb şub",
  "march märz mart mar mrz",
  "april nisan apr nis",
  "may mai mayıs",
  "june juni haziran jun haz",
  "july juli temmuz jul tem",
  "august ağustos aug ağu",
  "september eylül sep sept eyl",
  "october oktober ekim oct okt eki",
  "november kasım nov kas",
  "december dezember aralık dec dez ara",
].map((names) => names.split(" ").map(plainWord));

const WEEKDAYS = new Set(
  `monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat sun
  montag dienstag mittwoch donnerstag freitag samstag sonnabend sonntag mo di mi do fr sa so
  pazartesi salı çarşamba perşembe cuma cumartesi pazar pzt sal çar per cum cmt paz`
    .split(/\s+/)
    .map(plainWord)
);
const FILLERS = new Set(["den", "der", "am", "the", "of"]);

/** Day 0 of a spreadsheet's dates. */
export const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const CLOCK_AT_END =
  /^(.{6,}?)(?:t|,? (?:um |at |- )?)(\d{1,2}(?:[:.]\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?(?:[ap]\.?m\.?|uhr|h))?| ?(?:[ap]m|uhr)))(?: ?(z|utc|[+-]\d{2}(?::?\d{2})?))?$/i;
const YEAR_FIRST = /^(\d{4})(?:([-/.])(\d{1,2})\2(\d{1,2})|(\d{2})(\d{2}))\.?$/;
const YEAR_LAST = /^(\d{1,2}) ?([-/., ]) ?(\d{1,2}) ?\2 ?(\d{4}|\d{2})\.?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*(\p{L}+)[-/., ]*(\d{4}|\d{2})$/iu;
const NAME_THEN_DAY = /^(\p{L}+)[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/iu;
const LONGEST_DATE = 60;

export interface DateCell {
  /** The date under each order, or null where that gives none. */
  readings: Record<DateOrder, string | null>;
  /** Written with slashes or dashes, as both Americans and Europeans do. */
  needsOrder?: boolean;
  /** The time that stands in the same cell, and its offset from UTC if it names one. */
  minutes?: number | null;
  offset?: number;
}

function dateOf(year: string, month: string | number, day: string): string | null {
  const date = `${year.padStart(4, "20")}-${twoDigits(Number(month))}-${twoDigits(Number(day))}`;
  return new Date(date).getUTCDate() === Number(day) ? date : null;
}

const certain = (date: string | null): DateCell => ({ readings: { dmy: date, mdy: date } });

function named(year: string, name: string, day: string): DateCell {
  const month = MONTHS.findIndex((names) => names.includes(plainWord(name))) + 1;
  return certain(dateOf(year, month, day));
}

function withoutWeekday(text: string): string {
  const isNoise = (word: string): boolean => WEEKDAYS.has(word) || FILLERS.has(word);
  return text
    .replace(/\p{L}+/gu, (word) => (isNoise(plainWord(word)) ? "" : word))
    .replace(/^[ ,.()-]+|[ ,()-]+$/g, "");
}

function readDay(text: string): DateCell {
  let match = YEAR_FIRST.exec(text);
  if (match) return certain(dateOf(match[1]!, match[3] ?? match[5]!, match[4] ?? match[6]!));
  if ((match = DAY_THEN_NAME.exec(text))) return named(match[3]!, match[2]!, match[1]!);
  if ((match = NAME_THEN_DAY.exec(text))) return named(match[3]!, match[1]!, match[2]!);
  if (!(match = YEAR_LAST.exec(text))) return certain(null);
  const [, first = "", separator, second = "", year = ""] = match;
  const dmy = dateOf(year, second, first);
  if (separator === ".") return certain(dmy);
  return { readings: { dmy, mdy: dateOf(year, first, second) }, needsOrder: true };
}

function offsetOf(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d{2}):?(\d{2})?/.exec(zone) ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function readDate(cell: string): DateCell {
  if (cell.length > LONGEST_DATE) return certain(null);
  if (SERIAL.test(cell)) {
    const days = Number(cell.replace(",", "."));
    const date = new Date(SPREADSHEET_EPOCH + Math.floor(days) * ONE_DAY_MS)
      .toISOString()
      .slice(0, 10);
    const minutes = Math.round(((days % 1) * ONE_DAY_MS) / ONE_MINUTE_MS);
    return { ...certain(date), minutes: minutes || undefined };
  }
  const [, day = cell, clock, zone] = CLOCK_AT_END.exec(cell) ?? [];
  return {
    ...readDay(withoutWeekday(day)),
    minutes: clock === undefined ? undefined : readTime(clock),
    offset: zone === undefined ? undefined : offsetOf(zone),
  };
}

/** The one order under which all dates of a file make sense, or null if the file does not tell. */
export function provenOrder(cells: DateCell[]): DateOrder | null {
  const open = cells.filter(({ needsOrder }) => needsOrder).map(({ readings }) => readings);
  if (!open.some(({ dmy, mdy }) => dmy && mdy && dmy !== mdy)) {
    const count = (order: DateOrder): number => open.filter((dates) => dates[order]).length;
    return count("mdy") > count("dmy") ? "mdy" : "dmy";
  }
  const isDayFirst = open.some(({ dmy, mdy }) => dmy && !mdy);
  const isMonthFirst = open.some(({ dmy, mdy }) => mdy && !dmy);
  return isDayFirst === isMonthFirst ? null : isDayFirst ? "dmy" : "mdy";
}
