import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SQLITE_DRIVER } from "./sqlite-thread";

// It speaks when it has committed. Moving the journal into the file then holds up no write.
const PROGRAM = `
  const [, driver, file] = process.argv;
  try {
    const db = new (require(driver))(file, { fileMustExist: true });
    db.exec("pragma synchronous = FULL; pragma wal_autocheckpoint = 0; vacuum");
    console.log("committed");
    db.pragma("wal_checkpoint(passive)");
    db.close();
  } catch ({ code, message }) {
    console.error(code, message);
    process.exitCode = 1;
  }`;

/**
 * Builds the file again from its rows. Reads go on meanwhile, and writes can't. So it runs in a
 * process, which unlike a thread can be ended in the middle of a statement: after `giveWay` the file
 * is free at once and as it was, and the result is false.
 */
export async function rewriteFile(file: string, giveWay?: AbortSignal): Promise<boolean> {
  const child = spawn(process.execPath, ["--eval", PROGRAM, SQLITE_DRIVER, file]);
  const end = (): boolean => child.kill("SIGKILL");
  giveWay?.addEventListener("abort", end);
  child.stdout.once("data", () => giveWay?.removeEventListener("abort", end));
  const [failure, [status]] = await Promise.all([text(child.stderr), once(child, "close")]);
  // A signal that stops the server may reach its children too.
  if (status === 0 || (giveWay && status === null)) return status === 0;
  const code = /^SQLITE_\w+/.exec(failure)?.[0];
  throw Object.assign(new Error(`The rewrite failed: ${failure.trim()}`), { code });
}
