import { Readable } from "node:stream";
import { BYTE_ORDER_MARK, csvLine } from "@domain/files/csv";
import {
  EXPORT_COLUMNS,
  exportFileName,
  EXPORT_TITLES,
  textOfCell,
} from "@domain/files/export-table";
import type { ExportCell } from "@domain/files/export-table";
import type { ExportQuery } from "@domain/schemas/data";
import { writeXlsx, XLSX_TYPE } from "@server/infrastructure/files/xlsx/write";
import { offsetsOfVenue, venueById } from "@server/queries/venues";
import type { Actor, Context } from "@server/services/context";
import { reservationPages } from "./pages";

export interface ExportFile {
  name: string;
  type: string;
  content: Readable;
}

async function* writeCsv(
  headings: string[],
  pages: AsyncIterable<ExportCell[][]>
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + csvLine(headings);
  for await (const rows of pages)
    yield rows.map((cells) => csvLine(cells.map(textOfCell))).join("");
}

export async function exportReservations(
  { store: { db }, clock }: Context,
  { venueId }: Actor,
  query: ExportQuery
): Promise<ExportFile> {
  const { format, language } = query;
  const offsets = offsetsOfVenue(await venueById(db, venueId), clock.now());

  async function* pages(): AsyncGenerator<ExportCell[][]> {
    for await (const page of reservationPages(db, venueId, query)) {
      yield page.map((row) => EXPORT_COLUMNS.map(({ cell }) => cell(row, language, offsets)));
    }
  }

  const columns = EXPORT_COLUMNS.map(({ width, [language]: heading }) => ({ heading, width }));
  const headings = columns.map(({ heading }) => heading);
  const isCsv = format === "csv";
  const chunks = isCsv
    ? writeCsv(headings, pages())
    : writeXlsx(EXPORT_TITLES[language], columns, pages());
  return {
    name: exportFileName(query),
    type: isCsv ? "text/csv; charset=utf-8" : XLSX_TYPE,
    content: Readable.from(chunks, { objectMode: false }),
  };
}
