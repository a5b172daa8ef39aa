import { createHash } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { ReadRow } from "@domain/files/read-rows";
import {
  COLUMNS_PER_FILE,
  FILE_MEGABYTES,
  ROWS_PER_FILE,
  UNPACKED_MEGABYTES,
  type FileFault,
} from "@domain/files/vocabulary";
import type { ImportOptions, ImportQuestion, ImportRefusal } from "@domain/schemas/data";
import { wallClockAt } from "@domain/venue-time";
import { readInChild, type EncodedReading } from "@server/infrastructure/files/read-in-child";
import { offsetsOfVenue, venueById } from "@server/queries/venues";
import { Refusal } from "@server/refusal";
import type { Context } from "@server/services/context";

const FAULTS: Record<FileFault, [code: "too_large" | "invalid", message: string]> = {
  too_large: ["too_large", `The file is larger than ${FILE_MEGABYTES} MB`],
  too_large_unpacked: [
    "too_large",
    `Unpacked, the file is larger than ${UNPACKED_MEGABYTES} MB, or too large to read`,
  ],
  too_many_rows: ["too_large", `The file has more than ${ROWS_PER_FILE.toLocaleString("en")} rows`],
  too_many_columns: ["too_large", `The file has more than ${COLUMNS_PER_FILE} columns`],
  pdf: ["invalid", "This is a PDF; export the list as CSV or XLSX"],
  old_excel: ["invalid", "This is an old .xls file, or has a password; save it as plain XLSX"],
  damaged: ["invalid", "The file is damaged, or is neither CSV nor XLSX"],
  empty: ["invalid", "The file has no rows"],
};

function textOfQuestion({ option, word, examples, choices }: ImportQuestion): string {
  const values = choices.map(({ value }) => value).join(", ");
  const row = `Row ${examples[0]?.row}`;
  return {
    charset: `The file is not UTF-8. Name its encoding with charset, such as ${values}`,
    sheet: `Choose a sheet with sheet: ${values}`,
    columns: `No column was found for ${values}. Name each column's field with columns`,
    dateOrder: `${row} may have the day or the month first. Answer with dateOrder: ${values}`,
    afterMidnight: `${row} is after midnight, in either of two nights. Answer with afterMidnight: ${values}`,
    status: `${row} has an unclear status. Answer with status=${word}:MEANING, one of ${values}`,
  }[option];
}

function refusalWith(body: ImportRefusal): Refusal {
  const refusal = new Refusal(body.error);
  Object.assign(refusal.body, body);
  return refusal;
}

export function fileRefusal(fault: FileFault): Refusal {
  const [error, message] = FAULTS[fault];
  const fields = { file: error === "too_large" ? "too_long" : "invalid" } as const;
  return refusalWith({ error, message, fields, fault });
}

export interface ReadFile extends EncodedReading {
  fingerprint: string;
  today: string;
}

/** A slice at a time, with other requests served between them. */
export async function* rowsOf({ slices }: ReadFile): AsyncGenerator<ReadRow[]> {
  for (const slice of slices) {
    yield JSON.parse(slice.toString()) as ReadRow[];
    await nextTurn();
  }
}

export async function readFile(
  { store, clock }: Context,
  venueId: string,
  bytes: Buffer,
  options: ImportOptions
): Promise<ReadFile> {
  const offsets = offsetsOfVenue(await venueById(store.db, venueId), clock.now());
  const today = wallClockAt(clock.now(), offsets).date;
  const answer = await readInChild({ bytes, options, calendar: { today, offsets } });
  if ("fault" in answer) throw fileRefusal(answer.fault);
  if ("questions" in answer) {
    throw refusalWith({
      error: "invalid",
      message: answer.questions.map(textOfQuestion).join(". "),
      fields: Object.fromEntries(answer.questions.map(({ option }) => [option, "required"])),
      ...answer,
    });
  }
  const hash = createHash("sha256").update(bytes).update(`${answer.layout.sheet}`);
  return { ...answer, today, fingerprint: hash.digest("hex") };
}
