// The entry of a child process that reads one file and ends. See `readInChild`.
// What only some files need is loaded when they do, so that a refusal waits for none of it.
import { tableOf, type Sheet } from "@domain/files/layout";
import { FileQuestions } from "@domain/files/questions";
import type { ReadRow } from "@domain/files/read-rows";
import { FileRefused } from "@domain/files/vocabulary";
import type { LastMessage, ReadOrder } from "./read-in-child";

const ROWS_PER_SLICE = 500;

async function sheetsOf({ bytes, options }: ReadOrder): Promise<Sheet[]> {
  const start = bytes.toString("latin1", 0, 4);
  if (start === "%PDF") throw new FileRefused("pdf");
  if (start === "\xd0\xcf\x11\xe0") throw new FileRefused("old_excel");
  if (start === "PK\x03\x04") return (await import("./xlsx/read")).readXlsx(bytes);
  return [{ name: "", rows: (await import("./read-csv")).readCsv(bytes, options.charset) }];
}

async function answerTo(order: ReadOrder): Promise<LastMessage> {
  const { options, calendar } = order;
  try {
    const table = tableOf(await sheetsOf(order), options);
    const { readRows } = await import("@domain/files/read-rows");
    const rows: ReadRow[] = [];
    const sendSlice = (): boolean => process.send!(Buffer.from(JSON.stringify(rows.splice(0))));
    const { problems, rejected, ...reading } = readRows(
      table,
      options,
      calendar,
      (row) => rows.push(row) === ROWS_PER_SLICE && sendSlice()
    );
    sendSlice();
    const findings = { problems, rejected: options.dryRun ? rejected : undefined };
    const rowCount = table.rows.length - rejected.length;
    return { ...reading, rowCount, findings: JSON.stringify(findings) };
  } catch (error) {
    if (error instanceof FileRefused) return { fault: error.fault };
    if (error instanceof FileQuestions) return { questions: error.questions, layout: error.layout };
    // A cell of megabytes overflows the stack of a regular expression.
    if (error instanceof RangeError) return { fault: "damaged" };
    throw error;
  }
}

process.once("message", async (order: ReadOrder) => process.send!(await answerTo(order)));
