import { unzipSync } from "fflate";
import readWorkbook, { type SheetData } from "read-excel-file/universal";
import { ONE_DAY_MS, ONE_MINUTE_MS } from "@domain/days";
import { SPREADSHEET_EPOCH } from "@domain/files/dates";
import type { Sheet } from "@domain/files/layout";
import { remembering } from "@domain/files/row-texts";
import { LAST_HOUR } from "@domain/files/times";
import { FileRefused, MEGABYTE, UNPACKED_MEGABYTES } from "@domain/files/vocabulary";
import type { FileRow } from "@domain/files/vocabulary";

/** Day 0 in a workbook from an old Mac. */
const MAC_EPOCH = Date.UTC(1904, 0, 1);
/** Packing can make a small part somewhat larger, never this much. */
const PACKING_OVERHEAD = 1024;

/** The reader gives each part no more room than the archive declares, so these sizes bind it. */
function checkUnpackedSize(bytes: Uint8Array): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (size > 2 * originalSize + PACKING_OVERHEAD) throw new FileRefused("damaged");
      if (/\.(xml|rels)$/.test(name)) unpacked += Math.max(size, originalSize);
      return false;
    },
  });
  if (unpacked > UNPACKED_MEGABYTES * MEGABYTE) throw new FileRefused("too_large_unpacked");
}

/** The wall clock is in the UTC fields, and may be a millisecond early. */
function textOfDate(cell: number): string {
  const instant = Math.round(cell / ONE_MINUTE_MS) * ONE_MINUTE_MS;
  if (Number.isNaN(new Date(instant).getTime())) return "#VALUE!";
  if (instant >= MAC_EPOCH + 2 * ONE_DAY_MS) {
    return new Date(instant).toISOString().slice(0, 16).replace("T", " ");
  }
  // A time alone stands on day 0, and a typed 24:30 on day 1.
  const minutes = (instant - (instant < MAC_EPOCH ? SPREADSHEET_EPOCH : MAC_EPOCH)) / ONE_MINUTE_MS;
  const hour = Math.floor(minutes / 60);
  const time = new Date(instant).toISOString().slice(11, 16);
  return hour >= 24 && hour <= LAST_HOUR ? hour + time.slice(2) : time;
}

function rowsOf(data: SheetData): FileRow[] {
  const rows: FileRow[] = [];
  const textOf = remembering(textOfDate);
  const timedColumns = new Set<number>();
  const datedColumns = new Set<number>();
  data.forEach((values, index) => {
    if (values.every((value) => value === null)) return;
    const cells = values.map((value, column) => {
      if (!(value instanceof Date)) return String(value ?? "");
      const text = textOf(value.getTime());
      (text.endsWith(" 00:00") ? datedColumns : timedColumns).add(column);
      return text;
    });
    rows.push({ number: index + 1, cells });
  });
  // Midnight is a time only in a column that has other times.
  for (const column of datedColumns) {
    if (timedColumns.has(column)) continue;
    for (const { cells } of rows) cells[column] = cells[column]!.replace(/ 00:00$/, "");
  }
  return rows;
}

export async function readXlsx(bytes: Uint8Array<ArrayBuffer>): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readWorkbook(new Blob([bytes]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: rowsOf(data) }));
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused("damaged");
  }
}
