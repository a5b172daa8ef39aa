import { ONE_MINUTE_MS, type DayRange } from "@domain/days";
import type { ExportQuery, Import, ImportResult, Review } from "@domain/schemas/data";
import { askServer } from "./client";

const slow = { timeoutMs: 3 * ONE_MINUTE_MS };

/** An import's options as they stand in the address. A list gives its option once for each entry. */
export type ImportAnswers = Record<string, string | string[] | undefined>;

function queryOf(options: ImportAnswers): string {
  return Object.entries(options)
    .flatMap(([name, values = []]) =>
      [values].flat().map((value) => `${name}=${encodeURIComponent(value)}`)
    )
    .join("&");
}

export const dataRequests = {
  importFile: (file: Blob, options: ImportAnswers): Promise<ImportResult> =>
    askServer("POST", `/imports?${queryOf(options)}`, file, slow),
  listImports: (): Promise<Import[]> => askServer("GET", "/imports"),
  undoImport: (id: string): Promise<void> => askServer("DELETE", `/imports/${id}`, undefined, slow),
  exportFile: (query: ExportQuery): Promise<Blob> =>
    askServer("GET", `/export?${queryOf(query)}`, undefined, { ...slow, reply: "blob" }),
  review: ({ from, to }: DayRange): Promise<Review> =>
    askServer("GET", `/review?from=${from}&to=${to}`),
};
