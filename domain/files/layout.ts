import type { FileLayout, ImportOptions } from "../schemas/data";
import { tidyLine } from "../text";
import { readDate } from "./dates";
import { columnsOf, findHeadings, missingFields } from "./headings";
import { asExample, EXAMPLES_SHOWN, FileQuestions } from "./questions";
import { COLUMNS_PER_FILE, FileRefused, ROWS_PER_FILE } from "./vocabulary";
import type { ColumnField, Columns, FileRow } from "./vocabulary";
import { plainWord, TYPE_WORDS } from "./words";

export interface Sheet {
  name: string;
  rows: FileRow[];
  /** Of a workbook's longest row. There, a cell beyond the headings has not slipped. */
  width?: number;
  /** Then only its first rows were read. */
  isTooLong?: boolean;
}

/** One sheet's rows below the headings, and what each column holds. */
export interface Table {
  layout: FileLayout;
  rows: FileRow[];
}

function chosenSheet(sheets: Sheet[], wanted?: number): Sheet {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new FileRefused("empty");
  const headed = filled.filter(({ rows }) => findHeadings(rows));
  const likely = headed.length > 0 ? headed : filled;
  const chosen = wanted ? sheets[wanted - 1] : likely.length === 1 && likely[0];
  if (chosen) return chosen;
  const choices = filled.map((sheet) => ({
    value: String(sheets.indexOf(sheet) + 1),
    example: sheet.name,
  }));
  throw new FileQuestions([{ option: "sheet", examples: [], choices }]);
}

function examplesOf(rows: FileRow[], column: number): string[] {
  const examples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[column]?.trim();
    if (cell && examples.push(asExample(cell)) === EXAMPLES_SHOWN) break;
  }
  return examples;
}

/** A column headed "Tisch" that says "OKEY" and "Normal" holds types. */
function withTypesByValue(columns: Columns, rows: FileRow[]): Columns {
  const tables = columns.indexOf("tableNumbers");
  if (tables < 0 || columns.includes("tableType")) return columns;
  const values = rows.flatMap(({ cells }) => cells[tables]?.trim() || []);
  const holdsTypes = values.length > 0 && values.every((cell) => TYPE_WORDS.has(plainWord(cell)));
  return columns.map((field, index) => (holdsTypes && index === tables ? "tableType" : field));
}

function isComplete(columns: Columns, rows: FileRow[]): boolean {
  const date = columns.indexOf("date");
  const standsInDate = (field: ColumnField): boolean =>
    field === "time" && rows.some(({ cells }) => readDate(tidyLine(cells[date] ?? "")).minutes);
  return missingFields(columns).every(standsInDate);
}

export function tableOf(sheets: Sheet[], options: ImportOptions): Table {
  const sheet = chosenSheet(sheets, options.sheet);
  if (sheet.isTooLong) throw new FileRefused("too_many_rows");
  const headingRow = options.headingRow ?? findHeadings(sheet.rows)?.number ?? 0;
  const headings = sheet.rows.find(({ number }) => number === headingRow)?.cells;
  // A list that was made for printing repeats its headings on each page.
  const isHeadings = (cells: string[]): boolean =>
    headings?.every((heading, index) => heading === cells[index]) === true;
  const rows = sheet.rows.filter(({ number, cells }) => number > headingRow && !isHeadings(cells));
  const width =
    sheet.width ??
    headings?.length ??
    rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  if (width > COLUMNS_PER_FILE) throw new FileRefused("too_many_columns");
  if (rows.length === 0) throw new FileRefused("empty");
  if (rows.length > ROWS_PER_FILE) throw new FileRefused("too_many_rows");

  const columns = (options.columns ?? withTypesByValue(columnsOf(headings ?? []), rows)).slice(
    0,
    width
  );
  const layout: FileLayout = {
    sheet: sheets.indexOf(sheet) + 1,
    sheets: sheets.map(({ name }) => name),
    headingRow,
    columns: Array.from({ length: width }, (_, index) => ({
      heading: asExample(tidyLine(headings?.[index] ?? "")),
      examples: examplesOf(rows, index),
      field: columns[index] ?? null,
    })),
  };
  if (isComplete(columns, rows)) return { layout, rows };
  const choices = missingFields(columns).map((value) => ({ value }));
  throw new FileQuestions([{ option: "columns", examples: [], choices }], layout);
}
