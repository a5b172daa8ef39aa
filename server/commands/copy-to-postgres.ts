import Sqlite from "better-sqlite3";
import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE } from "kysely";
import pg from "pg";
import { checkDatabase } from "@server/infrastructure/backups/copies";
import { machineClock } from "@server/infrastructure/clock";
import {
  compareTable,
  copyTable,
  tablesOf,
  type Progress,
  type Table,
} from "@server/infrastructure/database/copy-tables";
import { lockDataDir } from "@server/infrastructure/database/data-dir";
import { openStore } from "@server/infrastructure/database/open-store";
import { postgresPool } from "@server/infrastructure/database/postgres";
import { codeOfError, OperatorError } from "@server/operator-error";
import type { Settings } from "@server/settings";
import { existingDatabase } from "./maintenance";

const PROGRESS_EVERY_MS = 1000;

const notEmpty = (why: string): OperatorError =>
  new OperatorError(`The database at DATABASE_URL is not empty: ${why}. Name an empty one.`);

/** Our own tables may be there, from a first start or a copy that was cut off, but no venue. */
async function refuseUsed(target: pg.ClientBase): Promise<void> {
  const { rows } = await target.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = current_schema()"
  );
  const names = rows.map(({ name }) => name);
  const [foreign] = names.filter(
    (name) => ![DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE].includes(name)
  );
  if (!foreign) return;
  if (!names.includes("venues") || !names.includes(DEFAULT_MIGRATION_TABLE)) {
    throw notEmpty(`it has the table ${foreign}`);
  }
  if ((await target.query("select from venues limit 1")).rowCount) throw notEmpty("it has a venue");
}

function printingProgress(): Progress {
  let printedAt = -Infinity;
  return ({ name, rowCount }, rowsDone) => {
    if (rowsDone < rowCount && performance.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = performance.now();
    console.log(`${name}: ${rowsDone} of ${rowCount} rows`);
  };
}

/** One transaction, which PostgreSQL undoes by itself if this process dies. */
async function copyAll(source: Sqlite.Database, target: pg.ClientBase): Promise<Table[]> {
  const tables = tablesOf(source);
  const names = tables.map(({ name }) => pg.escapeIdentifier(name)).join();
  await target.query(`begin; lock table ${names}`);
  await refuseUsed(target);
  // A migration or an idle server may have left rows of its own.
  await target.query(`truncate ${names}`);
  const onProgress = printingProgress();
  for (const table of tables) await copyTable(source, target, table, onProgress);
  console.log("Comparing both sides");
  for (const table of tables) await compareTable(source, target, table);
  await target.query(`analyze ${names}; commit`);
  return tables;
}

async function copy(file: string, dataDir: string, databaseUrl: string): Promise<Table[]> {
  await checkDatabase(file);
  const pool = postgresPool(databaseUrl);
  let target: pg.PoolClient | undefined;
  let source: Sqlite.Database | undefined;
  try {
    target = await pool.connect();
    await refuseUsed(target);
    for (const place of [{ dataDir }, { databaseUrl }]) {
      await (await openStore(place, machineClock)).close();
    }
    source = new Sqlite(file);
    return await copyAll(source, target);
  } finally {
    source?.close();
    target?.release(true);
    await pool.end();
  }
}

export async function copyToPostgres(settings: Settings): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl) throw new OperatorError("Set DATABASE_URL to the empty database to copy into.");
  const file = await existingDatabase(settings);
  const unlock = lockDataDir(dataDir);
  const tables = await copy(file, dataDir, databaseUrl)
    .catch((error: Error) => {
      if (error instanceof OperatorError) throw error;
      throw new OperatorError(`Nothing was copied: ${error.message || codeOfError(error)}.`);
    })
    .finally(unlock);
  const rowCount = tables.reduce((sum, table) => sum + table.rowCount, 0);
  console.log(`Copied ${rowCount} rows of ${tables.length} tables, and both sides are the same.`);
  console.log(`Start the server with this DATABASE_URL. ${dataDir} still holds the old data.`);
}
