import { DAY_IN_MINUTES } from "../nights";

/** Some venues write the hours after midnight as 24:30 or 26:00. */
export const LAST_HOUR = 29;

const CLOCK =
  /^(?:(?:ab|um|ca\.?|at|saat) ?)?(\d{1,2})(?:(?: ?[:.,h] ?)?(\d{2})(?::(\d{2}(?:\.\d+)?))?)? ?(?:([ap])\.? ?m\.?|uhr|h)?$/;
const UHR_BETWEEN = /^(\d{1,2}) ?uhr (\d{2})$/;
/** A spreadsheet keeps a typed 19.30 as the number 19.3. */
const LOST_ZERO = /^(\d{1,2})[.,]([03])$/;
const DAY_FRACTION = /^0[.,](?!(?:00|15|30|45)$)\d+$/;

/** Minutes from the start of the day, which may run past its end. Null if this is no time. */
export function readTime(cell: string): number | null {
  const text = cell.toLowerCase().replace(UHR_BETWEEN, "$1:$2").replace(LOST_ZERO, "$1:$20");
  if (DAY_FRACTION.test(text)) return Math.round(Number(text.replace(",", ".")) * DAY_IN_MINUTES);
  const match = CLOCK.exec(text);
  if (!match) return null;
  const [hour = 0, minute = 0, second = 0] = match.slice(1, 4).map((part) => Number(part ?? 0));
  const half = match[4];
  if (minute > 59 || second >= 60 || hour > (half ? 12 : LAST_HOUR)) return null;
  const hours = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return hours * 60 + minute + Math.round(second / 60);
}
