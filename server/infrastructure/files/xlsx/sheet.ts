import { ONE_DAY_MS, ONE_MINUTE_MS } from "@domain/days";
import { SPREADSHEET_EPOCH } from "@domain/files/dates";
import { findHeadings, ROWS_ABOVE_HEADINGS } from "@domain/files/headings";
import type { Sheet } from "@domain/files/layout";
import { remembering } from "@domain/files/row-texts";
import { LAST_HOUR } from "@domain/files/times";
import { COLUMNS_PER_FILE, FileRefused, ROWS_PER_FILE } from "@domain/files/vocabulary";
import type { FileRow } from "@domain/files/vocabulary";
import { DAY_IN_MINUTES, timeAt } from "@domain/nights";
import { chunksOf, unescaped, visit, type Attributes } from "./xml";

/** Day 0 in a workbook from an old Mac. */
const MAC_EPOCH = Date.UTC(1904, 0, 1);
const LAST_INSTANT = Date.UTC(9999, 11, 31);
const ISO_MIDNIGHT = /T00:00(:00(\.0+)?)?$/;
const LETTER_A = 65;

/** What the cells of all sheets refer to. */
export interface Workbook {
  sharedTexts: string[];
  dateStyles: boolean[];
  countsFrom1904: boolean;
}

type Cells = Omit<Sheet, "name">;

/** A spreadsheet counts days, and may be a millisecond early. */
function textOfDate(days: number, epoch: number): string {
  const minutes = Math.round(days * DAY_IN_MINUTES);
  const instant = epoch + minutes * ONE_MINUTE_MS;
  if (!(days > -1 && instant <= LAST_INSTANT)) return "#VALUE!";
  if (instant >= epoch + 2 * ONE_DAY_MS) {
    return new Date(instant).toISOString().slice(0, 16).replace("T", " ");
  }
  // A time alone stands on day 0 or, from some writers, the day before, and a typed 24:30 on day 1.
  const hour = Math.floor(minutes / 60);
  const time = timeAt(minutes + DAY_IN_MINUTES);
  return hour >= 24 && hour <= LAST_HOUR ? hour + time.slice(2) : time;
}

function textOfValue(value: string, type: string, { sharedTexts }: Workbook): string {
  if (type === "n") return String(Number(value));
  if (type === "b") return String(value === "1");
  const text = type === "s" ? sharedTexts[Number(value)] : unescaped(value).trim();
  if (text === undefined) throw new FileRefused("damaged");
  return text;
}

/** "AB12" gives 27. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= LETTER_A; at++) {
    column = column * 26 + address.charCodeAt(at) - LETTER_A + 1;
  }
  if (column === 0) throw new FileRefused("damaged");
  return column - 1;
}

function cellsOf(xml: Buffer, workbook: Workbook, mostRows: number): Cells {
  const epoch = workbook.countsFrom1904 ? MAC_EPOCH : SPREADSHEET_EPOCH;
  const dateOf = remembering((days) => textOfDate(Number(days), epoch));
  const sheet: Cells & { width: number } = { rows: [], width: 0 };
  const [timedColumns, datedColumns] = [new Set<number>(), new Set<number>()];
  const line = Array<string>(COLUMNS_PER_FILE + 1).fill("");
  let [number, column, length] = [0, -1, 0];
  let cell: Attributes = {};

  function textOf(value: string): string {
    const { t: type = "n", s: style = 0 } = cell;
    const isDate = type === "d" || (type === "n" && workbook.dateStyles[Number(style)]);
    if (!isDate) return textOfValue(value, type, workbook);
    const text =
      type === "d" ? value.replace(/Z$/, "").replace(ISO_MIDNIGHT, " 00:00") : dateOf(value);
    (text.endsWith(" 00:00") ? datedColumns : timedColumns).add(column);
    return text;
  }

  visit(xml, {
    open(name, attributes) {
      if (name === "c") {
        cell = attributes();
        column = Math.min(cell.r ? columnOf(cell.r) : column + 1, COLUMNS_PER_FILE);
      } else if (name === "row") {
        number = Number(attributes().r) || number + 1;
        column = -1;
      }
    },
    close(name, value) {
      const text = name === "c" && value && textOf(value);
      if (text) {
        line[column] = text;
        length = Math.max(length, column + 1);
      }
      if (name !== "row" || length === 0) return;
      sheet.rows.push({ number, cells: line.slice(0, length) });
      sheet.width = Math.max(sheet.width, length);
      line.fill("", 0, length);
      length = 0;
      if (sheet.width > COLUMNS_PER_FILE || sheet.rows.length === mostRows) return "stop";
    },
  });
  // Midnight is a time only in a column that has other times.
  for (const dated of datedColumns) {
    if (!timedColumns.has(dated)) dropMidnight(sheet.rows, dated);
  }
  return sheet;
}

function dropMidnight(rows: FileRow[], column: number): void {
  const dayOf = remembering((text) => text.replace(/ 00:00$/, ""));
  for (const { cells } of rows) cells[column] &&= dayOf(cells[column]);
}

/** Many times as fast as parsing them, so that too many are refused at once. */
function countFilledRows(xml: Buffer): number {
  const value = /[^>]<\/(?:\w+:)?[vt]>/g;
  let count = 0;
  for (const text of chunksOf(xml, "row>")) {
    while (value.test(text)) {
      count++;
      value.lastIndex = text.indexOf("row>", value.lastIndex) + 1 || text.length;
    }
  }
  return count;
}

export function readSheet(xml: Buffer, workbook: Workbook): Cells {
  const height = countFilledRows(xml);
  if (height > ROWS_PER_FILE) {
    const top = cellsOf(xml, workbook, ROWS_ABOVE_HEADINGS);
    const aboveBookings = top.rows.indexOf(findHeadings(top.rows)!) + 1;
    if (height - aboveBookings > ROWS_PER_FILE) return { ...top, isTooLong: true };
  }
  return cellsOf(xml, workbook, Infinity);
}
