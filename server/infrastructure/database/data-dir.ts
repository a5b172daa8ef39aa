import {
  chmodSync,
  existsSync,
  lchownSync,
  mkdirSync,
  readdirSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { codeOfError, OperatorError } from "@server/operator-error";

const MARK_OF_USE = "lounge.used";
export const REPLACED_PREFIX = "replaced-";

export const databaseFileIn = (dataDir: string): string => join(dataDir, "lounge.db");

const hasContent = (file: string): boolean => existsSync(file) && statSync(file).size > 0;

export const hasDatabase = (dataDir: string): boolean => hasContent(databaseFileIn(dataDir));

export function markAsUsed(dataDir: string): void {
  privateFile(join(dataDir, MARK_OF_USE));
}

export function showsEarlierUse(dataDir: string): boolean {
  if (!existsSync(dataDir)) return false;
  return (
    hasDatabase(dataDir) ||
    hasContent(`${databaseFileIn(dataDir)}-wal`) ||
    readdirSync(dataDir).some((name) => name === MARK_OF_USE || name.startsWith(REPLACED_PREFIX))
  );
}

/** What root makes in the service's folder has to be the service's, or it could not open it. */
function giveToFolderOwner(path: string): void {
  if (process.getuid?.() !== 0) return;
  const { uid, gid } = statSync(dirname(path));
  if (uid !== 0) lchownSync(path, uid, gid);
}

export function privateFolder(folder: string): string {
  if (existsSync(folder)) return folder;
  privateFolder(dirname(folder));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  giveToFolderOwner(folder);
  return folder;
}

/** SQLite gives its journal files the mode and the owner of the database. */
export function privateFile(file: string): string {
  privateFolder(dirname(file));
  // Opening and closing an existing file would drop this process's locks on it.
  if (existsSync(file)) {
    chmodSync(file, 0o600);
  } else {
    writeFileSync(file, "", { mode: 0o600, flag: "wx" });
    giveToFolderOwner(file);
  }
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
        : `DATA_DIR ${dataDir} cannot be used (${codeOfError(error) || error}).`
    );
  }
}
