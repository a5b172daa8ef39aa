import { chmodSync, existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { codeOfError, OperatorError } from "@server/operator-error";

export const databaseFileIn = (dataDir: string): string => join(dataDir, "lounge.db");

/** SQLite gives its journal files the mode of the database, so they are private too. */
export function privateFile(file: string): string {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // Opening and closing an existing file would drop this process's locks on it.
  if (existsSync(file)) chmodSync(file, 0o600);
  else writeFileSync(file, "", { mode: 0o600 });
  return file;
}

/**
 * Keeps a second server or a restore out of the folder until the result is called. The system
 * drops the lock when the process dies, so a crash leaves nothing to clean up.
 */
export function lockDataDir(dataDir: string): () => void {
  let lock: Sqlite.Database | undefined;
  try {
    lock = new Sqlite(privateFile(join(dataDir, "lounge.lock")), { timeout: 0 });
    lock.exec("pragma journal_mode = MEMORY; begin exclusive");
    return () => lock?.close();
  } catch (error) {
    lock?.close();
    throw new OperatorError(
      codeOfError(error) === "SQLITE_BUSY"
        ? `A server is running on DATA_DIR ${dataDir}. Stop it first.`
        : `DATA_DIR ${dataDir} cannot be used (${codeOfError(error)}).`
    );
  }
}
