import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm } from "node:fs/promises";
import { basename, join } from "node:path";
import Sqlite from "better-sqlite3";
import { DEFAULT_MIGRATION_TABLE } from "kysely";
import { isoOf } from "@domain/venue-time";
import { OperatorError } from "@server/operator-error";
import { databaseFileIn, lockDataDir, privateFile } from "./data-dir";
import { refuseNewerSchema } from "./migrate";

const BACKUPS_KEPT = 14;
const AUTOMATIC_BACKUP = /^\d{4}-\d\d-\d\d-(daily|upgrade)\.db$/;
const JOURNAL_SUFFIXES = ["-wal", "-shm"];

/** Copies one moment of a database that may be in use. `target` appears only when it is whole. */
export async function copyDatabase(source: string, target: string): Promise<void> {
  const unfinished = `${target}.partial`;
  const reader = new Sqlite(source, { readonly: true, fileMustExist: true });
  try {
    // An open read pins the snapshot. Without one, each new write would start the copy again.
    reader.exec("begin; select count(*) from sqlite_schema");
    await rm(unfinished, { force: true });
    await reader.backup(privateFile(unfinished));
    new Sqlite(unfinished).exec("pragma journal_mode = DELETE").close();
    await rename(unfinished, target);
  } finally {
    reader.close();
    await rm(unfinished, { force: true });
  }
}

/** One file for each day and occasion, so a server that keeps restarting pushes no backup out. */
export async function keepBackup(
  dataDir: string,
  occasion: "daily" | "upgrade",
  now: number
): Promise<void> {
  const folder = join(dataDir, "backups");
  const target = join(folder, `${isoOf(now).slice(0, 10)}-${occasion}.db`);
  if (occasion === "daily" && existsSync(target)) return;
  await copyDatabase(databaseFileIn(dataDir), target);
  const backups = (await readdir(folder)).filter((name) => AUTOMATIC_BACKUP.test(name)).sort();
  for (const name of backups.slice(0, -BACKUPS_KEPT)) await rm(join(folder, name));
}

function migrationsOfSoundBackup(file: string): string[] {
  let backup: Sqlite.Database | undefined;
  try {
    backup = new Sqlite(file, { readonly: true, fileMustExist: true });
    const isWhole = backup.pragma("integrity_check", { simple: true }) === "ok";
    if (!isWhole || backup.pragma("foreign_key_check", { simple: true })) {
      throw new Error("it is damaged");
    }
    return backup.prepare<[], string>(`select name from ${DEFAULT_MIGRATION_TABLE}`).pluck().all();
  } catch (error) {
    throw new OperatorError(`${file} is not a usable backup: ${(error as Error).message}.`);
  } finally {
    backup?.close();
  }
}

async function setAside(dataDir: string, now: number): Promise<string | null> {
  const live = databaseFileIn(dataDir);
  const files = [live, ...JOURNAL_SUFFIXES.map((suffix) => live + suffix)].filter(existsSync);
  if (files.length === 0) return null;
  const folder = join(dataDir, `replaced-${isoOf(now).replaceAll(":", "-")}`);
  await mkdir(folder, { mode: 0o700 });
  for (const file of files) await rename(file, join(folder, basename(file)));
  return folder;
}

/** Gives the folder that now holds the replaced database, if there was one. */
export async function restoreBackup(
  file: string,
  dataDir: string,
  now: number
): Promise<string | null> {
  refuseNewerSchema(migrationsOfSoundBackup(file));
  const unlock = lockDataDir(dataDir);
  try {
    const incoming = join(dataDir, "incoming.db");
    await copyDatabase(file, incoming);
    const replaced = await setAside(dataDir, now);
    await rename(incoming, databaseFileIn(dataDir));
    return replaced;
  } finally {
    unlock();
  }
}
