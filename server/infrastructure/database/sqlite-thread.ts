import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";

/** Runs one statement on a connection of its own, and gives the first column of its rows. */
export type Read = (statement: string, ...values: string[]) => Promise<string[]>;

export const SQLITE_DRIVER = createRequire(import.meta.url).resolve("better-sqlite3");

// Text, so that it runs alike from the source, under the test runner and from the bundle.
const THREAD = `
  const { parentPort, workerData: { driver, file } } = require("node:worker_threads");
  const Sqlite = require(driver);
  parentPort.on("message", ({ statement, values }) => {
    let db;
    try {
      db = new Sqlite(file, { readonly: true, fileMustExist: true });
      const query = db.prepare(statement);
      const rows = query.reader ? query.pluck().all(values) : (query.run(values), []);
      db.close();
      parentPort.postMessage({ rows });
    } catch ({ code, message }) {
      db?.close();
      parentPort.postMessage({ failure: { code, message } });
    }
  });`;

/** For statements that read a whole file, and would hold up every request on the main thread. */
export async function inSqliteThread<Result>(
  file: string,
  work: (read: Read) => Promise<Result>
): Promise<Result> {
  const workerData = { driver: SQLITE_DRIVER, file };
  const thread = new Worker(THREAD, { eval: true, execArgv: [], workerData });
  try {
    return await work(async (statement, ...values) => {
      thread.postMessage({ statement, values });
      const [{ rows, failure }] = await once(thread, "message");
      if (failure) throw Object.assign(new Error(failure.message), { code: failure.code });
      return rows;
    });
  } finally {
    await thread.terminate();
  }
}
