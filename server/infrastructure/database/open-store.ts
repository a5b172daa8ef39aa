import { codeOfError, OperatorError } from "@server/operator-error";
import type { Settings } from "@server/settings";
import type { Clock } from "../clock";
import { keepBackup } from "./backups";
import { databaseFileIn, privateFile } from "./data-dir";
import { migrate } from "./migrate";
import { openSqlite } from "./sqlite";
import type { Store } from "./store";

/** PostgreSQL, or SQLite in a folder, or with neither, SQLite in memory. */
export type StorePlace = Partial<Pick<Settings, "databaseUrl" | "dataDir">>;

export function storePlaceOf({ databaseUrl, dataDir }: Settings): StorePlace {
  return databaseUrl ? { databaseUrl } : { dataDir };
}

async function connect({ databaseUrl, dataDir }: StorePlace): Promise<Store> {
  if (databaseUrl) return (await import("./postgres")).openPostgres(databaseUrl);
  return openSqlite(dataDir ? privateFile(databaseFileIn(dataDir)) : ":memory:");
}

/** Opens the database and brings its schema up to date. */
export async function openStore(place: StorePlace, clock: Clock): Promise<Store> {
  const { dataDir } = place;
  const beforeUpgrade = dataDir ? () => keepBackup(dataDir, "upgrade", clock.now()) : undefined;
  let store: Store | undefined;
  try {
    store = await connect(place);
    await migrate(store.db, { beforeUpgrade });
    return store;
  } catch (error) {
    await store?.close();
    if (error instanceof OperatorError) throw error;
    const setting = dataDir ? `DATA_DIR ${dataDir}` : "DATABASE_URL";
    const reason = (error as Error).message || codeOfError(error);
    throw new OperatorError(`The database at ${setting} cannot be opened: ${reason}.`);
  }
}
