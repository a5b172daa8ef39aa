import { existsSync } from "node:fs";
import { readdir, rm, utimes } from "node:fs/promises";
import { join } from "node:path";
import { isoOf } from "@domain/venue-time";
import { codeOfError } from "@server/operator-error";
import { databaseFileIn } from "../database/data-dir";
import { checkDatabase, copyBackup, copyDatabase } from "./copies";
import { surplusOf, type DatedCopy } from "./retention";

export interface BackupPlace {
  dataDir: string;
  backupDir?: string;
}

export interface Backup extends DatedCopy {
  name: string;
  file: string;
  /** Counts up, and so orders copies whatever the clock said. Those of 0.1.0 have 0. */
  number: number;
}

const BACKUP_NAME = /^(\d{4}-\d\d-\d\d)(?:T\d\d-\d\d)?-(hourly|daily|upgrade)(?:-(\d+))?\.db$/;
const UNFINISHED = /\.partial(-journal)?$/;

export const backupsFolderIn = (dataDir: string): string => join(dataDir, "backups");

async function namesIn(folder: string): Promise<string[]> {
  return readdir(folder).catch((error: unknown) => {
    if (["ENOENT", "ENOTDIR"].includes(codeOfError(error))) return [];
    throw error;
  });
}

/** The automatic ones, newest first. */
export async function backupsIn(folder: string): Promise<Backup[]> {
  return (await namesIn(folder))
    .flatMap((name) => {
      const [, date, occasion, number = 0] = BACKUP_NAME.exec(name) ?? [];
      if (!date) return [];
      const isBeforeUpgrade = occasion === "upgrade";
      return { name, file: join(folder, name), date, isBeforeUpgrade, number: Number(number) };
    })
    .sort((a, b) => b.number - a.number || b.name.localeCompare(a.name));
}

/** Those of both folders, newest first. A second folder that can't be read counts as empty. */
export async function allBackups({ dataDir, backupDir }: BackupPlace): Promise<Backup[]> {
  const second = backupDir ? await backupsIn(backupDir).catch(() => []) : [];
  return [...(await backupsIn(backupsFolderIn(dataDir))), ...second].sort(
    (a, b) => b.number - a.number
  );
}

/** What an operator whose database is lost or damaged should do. */
export async function restoreAdvice(place: BackupPlace): Promise<string> {
  const quoted = (path: string): string =>
    /^[\w/.-]+$/.test(path) ? path : `'${path.replaceAll("'", "'\\''")}'`;
  for (const { file } of await allBackups(place)) {
    if (!(await checkDatabase(file).catch(() => null))) continue;
    const command = `DATA_DIR=${quoted(place.dataDir)} lounge restore ${quoted(file)}`;
    return `With the server stopped, restore the newest sound backup: ${command}`;
  }
  return "No sound automatic backup was found. Restore one of your own with: lounge restore FILE";
}

/** Removes the surplus, and what a killed process left unfinished. */
async function thinOut(folder: string, spared: Backup[] = []): Promise<void> {
  const surplus = surplusOf(await backupsIn(folder)).map(({ name }) => name);
  const unfinished = (await namesIn(folder)).filter(
    (name) => UNFINISHED.test(name) && BACKUP_NAME.test(name.replace(UNFINISHED, ""))
  );
  for (const name of [...surplus, ...unfinished]) {
    if (!spared.some((backup) => backup.name === name)) await rm(join(folder, name));
  }
}

/**
 * Adds a checked copy, unless the last one holds the same data. Either way, the time of the newest
 * file says when it was last known to be current. With a damaged database it throws, and no backup
 * is touched.
 */
export async function keepBackup(
  place: BackupPlace,
  occasion: "hourly" | "upgrade",
  now: number
): Promise<void> {
  const folder = backupsFolderIn(place.dataDir);
  const backups = await backupsIn(folder);
  // On a new machine, the numbers go on from those in the second folder.
  const [newest] = backups.length > 0 ? backups : await allBackups(place);
  const stamp = isoOf(now).slice(0, 16).replace(":", "-");
  const target = join(folder, `${stamp}-${occasion}-${(newest?.number ?? 0) + 1}.db`);
  const isUpgrade = occasion === "upgrade";
  const last = backups[0]?.isBeforeUpgrade === isUpgrade ? backups[0].file : undefined;
  const isNew = await copyDatabase(databaseFileIn(place.dataDir), target, last);
  await utimes(isNew || !last ? target : last, new Date(now), new Date(now));
  await thinOut(folder);
}

/** Gives the second folder each backup that it lacks, newest first, and thins it out alike. */
export async function fillSecondFolder(dataDir: string, backupDir: string): Promise<void> {
  const backups = await backupsIn(backupsFolderIn(dataDir));
  const there = await namesIn(backupDir);
  for (const { name, file } of backups) {
    // One may have been thinned out meanwhile.
    if (!there.includes(name) && existsSync(file)) await copyBackup(file, join(backupDir, name));
  }
  await thinOut(backupDir, backups);
}
