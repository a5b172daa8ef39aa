import type { FileLayout } from "../schemas/data";
import { tidyLine, tidyText } from "../text";
import { readDate, type DateCell } from "./dates";
import { readTime } from "./times";
import type { ColumnField, FileRow } from "./vocabulary";

/** A row's cells by what they hold. A field without a column or a value is missing. */
export interface RowTexts extends FileRow {
  texts: Partial<Record<ColumnField, string>>;
  day: DateCell;
  /** From the time's column, or else the date's. Undefined without one, null if unreadable. */
  minutes?: number | null;
}

/** How spreadsheets and databases write that a cell is empty. */
const NOTHING = /^(?:[-–—]|#?n\/a|#nv|null|\\n)$/i;
const MAY_BE_A_DASH: readonly ColumnField[] = ["guestName", "note"];

export const headingOf = ({ columns }: FileLayout, wanted: ColumnField): string =>
  columns.find(({ field }) => field === wanted)?.heading ?? "";

export function addToNote(texts: RowTexts["texts"], text: string, heading = ""): void {
  const line = heading ? `${heading}: ${text}` : text;
  texts.note = texts.note ? `${texts.note}\n${line}` : line;
}

function textsOf(cells: string[], { columns }: FileLayout): RowTexts["texts"] {
  const texts: RowTexts["texts"] = {};
  columns.forEach(({ field, heading }, index) => {
    const cell = cells[index];
    if (!field || !cell) return;
    const text = field === "note" ? tidyText(cell) : tidyLine(cell);
    if (!text || (NOTHING.test(text) && !MAY_BE_A_DASH.includes(field))) return;
    if (field === "note") addToNote(texts, text);
    else if (texts[field] === undefined) texts[field] = text;
    else if (texts[field] !== text) addToNote(texts, text, heading);
  });
  return texts;
}

/** A file has few different dates and times, so each is read once. */
export function remembering<Value, Cell = string>(
  read: (cell: Cell) => Value
): (cell: Cell) => Value {
  const known = new Map<Cell, Value>();
  return (cell) => {
    if (!known.has(cell)) known.set(cell, read(cell));
    return known.get(cell)!;
  };
}

export function readTexts(rows: FileRow[], layout: FileLayout): RowTexts[] {
  const dayOf = remembering(readDate);
  const minutesOf = remembering((text) => readTime(text) ?? readDate(text).minutes ?? null);
  const hasTimeColumn = layout.columns.some(({ field }) => field === "time");
  return rows.map(({ number, cells }) => {
    const texts = textsOf(cells, layout);
    const day = dayOf(texts.date ?? "");
    // Beside a column of times, the 00:00 in a date is only how the date was stored.
    const inDate = hasTimeColumn ? day.minutes || undefined : day.minutes;
    return { number, cells, texts, day, minutes: texts.time ? minutesOf(texts.time) : inDate };
  });
}
