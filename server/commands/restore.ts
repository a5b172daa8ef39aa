import { existsSync } from "node:fs";
import { copyFile, rename, rm } from "node:fs/promises";
import { basename, join } from "node:path";
import { isoOf } from "@domain/venue-time";
import { copyDatabase, isDamage, migrationsIn } from "@server/infrastructure/backups/copies";
import { machineClock } from "@server/infrastructure/clock";
import {
  databaseFileIn,
  hasDatabase,
  lockDataDir,
  markAsUsed,
  privateFolder,
  REPLACED_PREFIX,
} from "@server/infrastructure/database/data-dir";
import { refuseNewerSchema } from "@server/infrastructure/database/migrate";
import { hasHeldDatabase } from "@server/infrastructure/database/open-store";
import { OperatorError } from "@server/operator-error";
import { carryOver } from "@server/services/restore/carry-over";
import type { Settings } from "@server/settings";
import { refusePostgres } from "./maintenance";

function databaseFilesIn(dataDir: string): string[] {
  return ["", "-wal", "-shm"].map((end) => databaseFileIn(dataDir) + end).filter(existsSync);
}

function refuseBackup(file: string, { message }: Error): never {
  throw new OperatorError(`${file} is not a usable backup: ${message}.`);
}

/** Copies byte for byte, since SQLite could not copy a damaged database. */
async function workingCopyOf(dataDir: string, workFolder: string): Promise<string | null> {
  if (!hasDatabase(dataDir)) return null;
  try {
    for (const file of databaseFilesIn(dataDir)) {
      await copyFile(file, join(workFolder, basename(file)));
    }
    return databaseFileIn(workFolder);
  } catch (error) {
    console.error(`The present database cannot be read: ${(error as Error).message}`);
    return null;
  }
}

async function setAside(dataDir: string): Promise<string[]> {
  const files = databaseFilesIn(dataDir);
  if (files.length === 0) return [];
  const name = REPLACED_PREFIX + isoOf(machineClock.now()).replaceAll(":", "-");
  const folder = privateFolder(join(dataDir, name));
  for (const file of files) await rename(file, join(folder, basename(file)));
  return [`The replaced database is in ${folder}`];
}

/** Nothing in the data folder moves until the new database is ready. */
async function restore(file: string, dataDir: string): Promise<string[]> {
  const workFolder = join(dataDir, "restoring");
  const draft = join(workFolder, "draft.db");
  const tidy = (): Promise<void> => rm(workFolder, { recursive: true, force: true });
  await tidy();
  try {
    await copyDatabase(file, draft).catch((error: Error) => {
      if (isDamage(error)) refuseBackup(file, error);
      throw error;
    });
    const present = await workingCopyOf(dataDir, workFolder);
    const carried = await carryOver(draft, present, machineClock.now());
    const replaced = await setAside(dataDir);
    await rename(draft, databaseFileIn(dataDir));
    markAsUsed(dataDir);
    return [...replaced, ...carried];
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The restore into ${dataDir} failed: ${(error as Error).message}`);
  } finally {
    await tidy();
  }
}

export async function restoreFrom(file: string, settings: Settings): Promise<void> {
  const { dataDir, isDataDirNamed } = settings;
  refusePostgres(settings, "pg_restore");
  if (!isDataDirNamed && !(await hasHeldDatabase({ dataDir }))) {
    throw new OperatorError(
      `${dataDir} holds no server's data. Set DATA_DIR to the server's folder, or to a new one.`
    );
  }
  refuseNewerSchema(await migrationsIn(file).catch((error: Error) => refuseBackup(file, error)));
  const unlock = lockDataDir(dataDir);
  const notes = await restore(file, dataDir).finally(unlock);
  console.log([`Restored ${dataDir} from ${file}`, ...notes].join("\n"));
}
