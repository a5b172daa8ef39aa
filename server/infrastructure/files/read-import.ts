// The entry of a child process that reads one file and ends. See `readInChild`.
import type { Sheet } from "@domain/files/layout";
import { FileQuestions } from "@domain/files/questions";
import { readSheets, type ReadRow } from "@domain/files/read-rows";
import { FileRefused } from "@domain/files/vocabulary";
import type { ReadAnswer, ReadOrder } from "./read-in-child";

const ROWS_PER_SLICE = 250;

async function sheetsOf({ bytes, options }: ReadOrder): Promise<Sheet[]> {
  const start = Buffer.from(bytes.subarray(0, 4)).toString("latin1");
  if (start === "%PDF") throw new FileRefused("pdf");
  if (start === "\xd0\xcf\x11\xe0") throw new FileRefused("old_excel");
  if (start === "PK\x03\x04") return (await import("./read-xlsx")).readXlsx(bytes);
  return [{ name: "", rows: (await import("./read-csv")).readCsv(bytes, options.charset) }];
}

async function answerTo(order: ReadOrder): Promise<ReadAnswer> {
  try {
    const slices: Buffer[] = [];
    const rows: ReadRow[] = [];
    const closeSlice = (): number => slices.push(Buffer.from(JSON.stringify(rows.splice(0))));
    const { problems, rejected, ...reading } = readSheets(
      await sheetsOf(order),
      order.options,
      order.calendar,
      (row) => rows.push(row) === ROWS_PER_SLICE && closeSlice()
    );
    closeSlice();
    const findings = { problems, rejected: order.options.dryRun ? rejected : undefined };
    return { ...reading, slices, findings: JSON.stringify(findings) };
  } catch (error) {
    if (error instanceof FileRefused) return { fault: error.fault };
    if (error instanceof FileQuestions) return { questions: error.questions, layout: error.layout };
    // A cell of megabytes overflows the stack of a regular expression.
    if (error instanceof RangeError) return { fault: "damaged" };
    throw error;
  }
}

process.once("message", async (order: ReadOrder) => process.send!(await answerTo(order)));
