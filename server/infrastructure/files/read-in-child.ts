import { fork } from "node:child_process";
import { extname } from "node:path";
import type { Reading, VenueCalendar } from "@domain/files/read-rows";
import type { FileFault } from "@domain/files/vocabulary";
import type { FileLayout, ImportOptions, ImportQuestion } from "@domain/schemas/data";

const HEAP_LIMITS = ["--max-old-space-size=192", "--max-semi-space-size=4"];
const PATIENCE_MS = 60_000;

export interface ReadOrder {
  bytes: Buffer;
  options: ImportOptions;
  calendar: VenueCalendar;
}

/** The large parts are JSON, which the server unpacks a slice at a time, or not at all. */
export interface EncodedReading extends Pick<Reading, "layout" | "unknownTypes"> {
  /** Each is a `ReadRow[]`. */
  slices: Buffer[];
  rowCount: number;
  /** The reply's `problems` and `rejected`, as one object. */
  findings: string;
}

type NoReading = { fault: FileFault } | { questions: ImportQuestion[]; layout?: FileLayout };

/** Each slice is a message of its own, so that neither process holds the rows twice. */
export type LastMessage = Omit<EncodedReading, "slices"> | NoReading;

type ReadAnswer = EncodedReading | NoReading;

const extension = extname(import.meta.url);
const loader = extension === ".ts" ? ["--import", "tsx"] : [];

/**
 * A process, not a thread: a file that exhausts a thread's heap can take the server with it, and
 * only a process gives all of its memory back.
 */
export function readInChild(order: ReadOrder): Promise<ReadAnswer> {
  const child = fork(new URL(`./read-import${extension}`, import.meta.url), {
    execArgv: [...loader, ...HEAP_LIMITS],
    serialization: "advanced",
    // What a crash prints could quote the file.
    stdio: ["ignore", "ignore", "ignore", "ipc"],
    timeout: PATIENCE_MS,
  });
  return new Promise<ReadAnswer>((resolve, reject) => {
    const slices: Buffer[] = [];
    child.on("message", (message: Buffer | LastMessage) => {
      if (Buffer.isBuffer(message)) slices.push(message);
      else resolve("findings" in message ? { slices, ...message } : message);
    });
    child.on("error", reject);
    child.once("close", (status, signal) => {
      if (signal) resolve({ fault: "too_large_unpacked" });
      else reject(new Error(`The process that reads imports ended with status ${status}`));
    });
    child.send(order);
  }).finally(() => child.kill());
}
