import Papa from "papaparse";
import { withoutFormulaGuard } from "@domain/files/csv";
import { headingScore, ROWS_ABOVE_HEADINGS } from "@domain/files/headings";
import { asExample, FileQuestions } from "@domain/files/questions";
import { COLUMNS_PER_FILE, FileRefused, ROWS_PER_FILE } from "@domain/files/vocabulary";
import type { FileRow } from "@domain/files/vocabulary";

const SEPARATORS = [";", ",", "\t", "|"];
/** What Excel saves on Windows in Germany and Turkey, as "Unicode text", and on an old Mac. */
const OFFERED_CHARSETS = ["windows-1254", "utf-16le", "macintosh"];
const TOP_LENGTH = 64 * 1024;

function charsetQuestion(bytes: Uint8Array): FileQuestions {
  const choices = OFFERED_CHARSETS.map((value) => {
    const text = new TextDecoder(value).decode(bytes.subarray(0, TOP_LENGTH));
    const words = text.split(/[;,\t|\r\n"]/).filter((word) => /[^ -~]/.test(word));
    return {
      value,
      example: asExample(
        words
          .slice(0, 3)
          .join(", ")
          .replace(/\p{Cc}/gu, "")
      ),
    };
  });
  return new FileQuestions([{ option: "charset", examples: [], choices }]);
}

function textOf(bytes: Uint8Array, charset = "utf-8"): string {
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    throw charsetQuestion(bytes);
  }
}

/** Papa Parse would let a cell such as `"VIP" Fenster` swallow the rows after it. */
function withStrayQuotesKept(text: string, separator: string): string {
  const end = `[${separator}\\n]`;
  const cell = `(?<=^|${end}) *(?:("[^"]*(?:""[^"]*)*") *(?=${end}|$)|("[^${separator}\\n]*))`;
  return text.replace(
    new RegExp(cell, "g"),
    (_, quoted?: string, stray = "") => quoted ?? `"${stray.replaceAll('"', '""')}"`
  );
}

function rowsOf(text: string, separator: string, limit: number): FileRow[] {
  const rows: FileRow[] = [];
  let number = 0;
  Papa.parse<string[]>(withStrayQuotesKept(text, separator), {
    delimiter: separator,
    newline: "\n",
    // The fast mode splits the whole text into lines first, however many empty ones it has.
    fastMode: false,
    step({ data }, parser) {
      number++;
      if (!data.some((cell) => cell.trim())) return;
      if (rows.push({ number, cells: data.map(withoutFormulaGuard) }) > limit) parser.abort();
    },
  });
  return rows;
}

/** The separator that shows headings, since a title above them misleads a count of cells. */
function separatorOf(text: string): string {
  const scores = SEPARATORS.map((separator) => {
    const rows = rowsOf(text.slice(0, TOP_LENGTH), separator, ROWS_ABOVE_HEADINGS);
    if (rows.some(({ cells }) => cells.length > TOP_LENGTH / 2)) {
      throw new FileRefused("too_many_columns");
    }
    const headings = Math.max(0, ...rows.map(({ cells }) => headingScore(cells)));
    const cellCount = rows.reduce((sum, { cells }) => sum + cells.length, 0);
    return (headings > 1 ? headings : 0) * COLUMNS_PER_FILE * ROWS_ABOVE_HEADINGS + cellCount;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!;
}

export function readCsv(bytes: Uint8Array, charset?: string): FileRow[] {
  // Excel takes a first line `sep=;` as an order, and does not count it as a row.
  const text = textOf(bytes, charset)
    .trimEnd()
    .replace(/\r\n?/g, "\n")
    .replace(/^"?sep=."?\n/i, "");
  if (text.includes("\0")) throw charset ? new FileRefused("damaged") : charsetQuestion(bytes);
  const limit = ROWS_PER_FILE + ROWS_ABOVE_HEADINGS;
  const rows = rowsOf(text, separatorOf(text), limit);
  if (rows.length > limit) throw new FileRefused("too_many_rows");
  return rows;
}
