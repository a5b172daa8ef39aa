import { accessSync, constants, existsSync, readdirSync, statfsSync, statSync } from "node:fs";
import { join } from "node:path";
import { ONE_HOUR_MS } from "@domain/days";
import { checkDatabase, isDamage } from "@server/infrastructure/backups/copies";
import {
  backupsFolderIn,
  backupsIn,
  restoreAdvice,
  type BackupPlace,
} from "@server/infrastructure/backups/folders";
import { databaseFileIn, hasDatabase } from "@server/infrastructure/database/data-dir";
import { refuseNewerSchema } from "@server/infrastructure/database/migrate";
import { refuseLostDatabase } from "@server/infrastructure/database/open-store";
import { advice, fault, ok, type Finding } from "./findings";

const MEGABYTE = 1024 * 1024;
const SPARE_BYTES = 50 * MEGABYTE;
const BACKUP_LAG_MS = 3 * ONE_HOUR_MS;
/** A backup, and a rewrite of the database with its journal. */
const COPIES_AT_ONCE = 3;
const COPIES_IN_TIME = 40;

export function checkFolder({ dataDir }: BackupPlace): Finding {
  if (!existsSync(dataDir)) {
    return fault(`${dataDir} does not exist. Set DATA_DIR to the folder that the server prints.`);
  }
  accessSync(dataDir, constants.R_OK | constants.W_OK);
  const { uid, mode } = statSync(dataDir);
  const foreign = readdirSync(dataDir)
    .filter((name) => /^(lounge\.|backups$)/.test(name))
    .find((name) => uid !== 0 && statSync(join(dataDir, name)).uid !== uid);
  if (foreign) {
    return fault(`${foreign} is not the folder's owner's. Run: chown -R ${uid} ${dataDir}`);
  }
  return mode & 0o077 ? advice(`Others can look in. Run: chmod 700 ${dataDir}`) : ok(dataDir);
}

export async function checkSqlite(place: BackupPlace): Promise<Finding> {
  await refuseLostDatabase(place);
  if (!hasDatabase(place.dataDir)) {
    return fault("There is none. Start the server, or set DATA_DIR to its folder.");
  }
  try {
    refuseNewerSchema(await checkDatabase(databaseFileIn(place.dataDir)));
    return ok("Read whole, with no damage");
  } catch (error) {
    if (!isDamage(error)) throw error;
    return fault(`It is damaged (${(error as Error).message}). ${await restoreAdvice(place)}`);
  }
}

export async function checkLastBackup({ dataDir }: BackupPlace): Promise<Finding> {
  const [newest] = await backupsIn(backupsFolderIn(dataDir));
  if (!newest) return fault("There is none. Start the server, and see its log if none appears.");
  const problem = await checkDatabase(newest.file).then(
    () => null,
    (error: Error) => error.message
  );
  if (problem) {
    return fault(`${newest.file} is not usable (${problem}). Delete it, and restart the server.`);
  }
  const { mtime } = statSync(newest.file);
  const changedAt = hasDatabase(dataDir) ? statSync(databaseFileIn(dataDir)).mtimeMs : 0;
  const lagMs = changedAt - mtime.getTime();
  if (lagMs > BACKUP_LAG_MS) {
    const hours = Math.floor(lagMs / ONE_HOUR_MS);
    return fault(`${newest.name} is ${hours} hours behind the data. The server's log says why.`);
  }
  return ok(`${newest.name} is sound, and was current at ${mtime.toISOString()}`);
}

export async function checkSecondFolder({ dataDir, backupDir }: BackupPlace): Promise<Finding> {
  if (!backupDir) return advice("Backups share the data's disk. Set BACKUP_DIR to another one.");
  // The very newest may still be on its way.
  const latest = (await backupsIn(backupsFolderIn(dataDir))).slice(0, 2);
  const copy = latest.map(({ name }) => join(backupDir, name)).find(existsSync);
  if (!copy) {
    return fault(
      `${backupDir} lacks the latest backups. Mount it, and let the server write there.`
    );
  }
  await checkDatabase(copy);
  return statSync(backupDir).dev === statSync(dataDir).dev
    ? advice(`${backupDir} is on the data's disk. Mount another disk there.`)
    : ok(`${copy} is sound`);
}

export function checkFreeSpace({ dataDir }: BackupPlace): Finding {
  const { bavail, bsize } = statfsSync(dataDir);
  const size = hasDatabase(dataDir) ? statSync(databaseFileIn(dataDir)).size : 0;
  const hasRoomFor = (copies: number): boolean => bavail * bsize > copies * size + SPARE_BYTES;
  const free = `${Math.floor((bavail * bsize) / MEGABYTE)} MB are free`;
  if (!hasRoomFor(COPIES_AT_ONCE)) return fault(`${free}, too little for a backup. Make room now.`);
  return hasRoomFor(COPIES_IN_TIME)
    ? ok(free)
    : advice(`${free}, which a full set of backups may use up. Make room.`);
}
