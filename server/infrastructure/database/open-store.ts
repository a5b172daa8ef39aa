import { codeOfError, OperatorError } from "@server/operator-error";
import type { Settings } from "@server/settings";
import { isDamage } from "../backups/copies";
import { allBackups, keepBackup, restoreAdvice, type BackupPlace } from "../backups/folders";
import type { Clock } from "../clock";
import { databaseFileIn, hasDatabase, markAsUsed, privateFile, showsEarlierUse } from "./data-dir";
import { migrate } from "./migrate";
import { rewriteFile } from "./rewrite";
import { openSqlite } from "./sqlite";
import type { Store } from "./store";

/** PostgreSQL, or SQLite in a folder, or with neither, SQLite in memory. */
export type StorePlace = Partial<Pick<Settings, "databaseUrl" | "dataDir" | "backupDir">>;

export function storePlaceOf({ databaseUrl, dataDir, backupDir }: Settings): StorePlace {
  return databaseUrl ? { databaseUrl } : { dataDir, backupDir };
}

export async function hasHeldDatabase(place: BackupPlace): Promise<boolean> {
  return showsEarlierUse(place.dataDir) || (await allBackups(place)).length > 0;
}

/** A server that started as new would sign every phone out, and so wipe their copy of tonight. */
export async function refuseLostDatabase(place: BackupPlace): Promise<void> {
  if (hasDatabase(place.dataDir) || !(await hasHeldDatabase(place))) return;
  throw new OperatorError(
    `${databaseFileIn(place.dataDir)} is missing or empty, but this server has had a database. ` +
      `To begin anew, name empty folders instead. ${await restoreAdvice(place)}`
  );
}

async function migrated(store: Store, beforeUpgrade?: () => Promise<void>): Promise<Store> {
  try {
    await migrate(store.db, { beforeUpgrade });
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}

async function openFolder(place: BackupPlace, clock: Clock): Promise<Store> {
  await refuseLostDatabase(place);
  const file = privateFile(databaseFileIn(place.dataDir));
  const store = await migrated(openSqlite(file), async () => {
    await keepBackup(place, "upgrade", clock.now());
    // An older release may have left deleted guests in the free pages.
    await rewriteFile(file);
  });
  markAsUsed(place.dataDir);
  return store;
}

/** Opens the database and brings its schema up to date. */
export async function openStore(place: StorePlace, clock: Clock): Promise<Store> {
  const { databaseUrl, dataDir, backupDir } = place;
  try {
    if (databaseUrl) return await migrated((await import("./postgres")).openPostgres(databaseUrl));
    if (dataDir) return await openFolder({ dataDir, backupDir }, clock);
    return await migrated(openSqlite(":memory:"));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const setting = dataDir ? `DATA_DIR ${dataDir}` : "DATABASE_URL";
    const reason = (error as Error).message || codeOfError(error);
    const advice = dataDir && isDamage(error) ? await restoreAdvice({ dataDir, backupDir }) : "";
    throw new OperatorError(
      `The database at ${setting} cannot be opened: ${reason}. ${advice}`.trim()
    );
  }
}
