import { readFileSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { databaseFileIn, privateFile } from "@server/infrastructure/database/data-dir";
import { migrate, MIGRATIONS } from "@server/infrastructure/database/migrate";
import { queryPostgres } from "@testing/postgres";
import { ownDatabase, POSTGRES_URL, queryDatabase } from "@testing/vitest/lounge";
import { ownStore } from "@testing/vitest/use-cases";

const FIXTURE = readFileSync(new URL("fixtures/release-0.1.0.sql", import.meta.url), "utf8");

const TABLES_OF_FIXTURE = [
  "venues",
  "accounts",
  "members",
  "sessions",
  "reservations",
  "statusChanges",
  "notifications",
];

const DEFINITIONS = POSTGRES_URL
  ? `select indexdef from pg_indexes where schemaname = 'public' union
     select conname || pg_get_constraintdef(oid) from pg_constraint order by 1`
  : "select sql from sqlite_schema order by name";

async function storeFromFixture() {
  const database = await ownDatabase();
  if (POSTGRES_URL) await queryPostgres(database.DATABASE_URL, FIXTURE);
  else new Sqlite(privateFile(databaseFileIn(database.DATA_DIR))).exec(FIXTURE).close();
  return ownStore(database);
}

const schemaOf = async ({ db }) => ({
  tables: await db.introspection.getTables(),
  definitions: (await sql.raw(DEFINITIONS).execute(db)).rows,
});

const withNext = (up) => ({ ...MIGRATIONS, "9999-next": { up } });
const addTable = (db) => db.schema.createTable("rooms").addColumn("id", "text").execute();

test("an upgraded database has the schema of a fresh one, and rows in every old table", async () => {
  const upgraded = await storeFromFixture();
  const schema = await schemaOf(upgraded);
  expect(schema).toEqual(await schemaOf(await ownStore()));
  for (const name of TABLES_OF_FIXTURE) {
    expect(await upgraded.db.selectFrom(name).selectAll().execute(), name).not.toEqual([]);
  }
});

test("a migration that fails leaves the schema and the data as they were", async () => {
  const store = await storeFromFixture();
  const before = await schemaOf(store);
  const migrations = withNext(async (db) => {
    await addTable(db);
    await db.deleteFrom("reservations").execute();
    throw new Error("halfway");
  });
  await expect(migrate(store.db, { migrations })).rejects.toThrow(
    "the data is as it was: Error: halfway"
  );
  expect(await schemaOf(store)).toEqual(before);
  expect(await store.db.selectFrom("reservations").select("guestName").execute()).toEqual([
    { guestName: "Ayşe Yılmaz" },
  ]);
});

test("a migration runs only after its backup, and an up-to-date database needs none", async () => {
  const store = await storeFromFixture();
  const before = await schemaOf(store);
  const beforeUpgrade = vi.fn().mockRejectedValueOnce(new Error("no room"));
  const plan = { migrations: withNext(addTable), beforeUpgrade };
  await expect(migrate(store.db, plan)).rejects.toThrow("no room");
  expect(await schemaOf(store)).toEqual(before);
  await migrate(store.db, plan);
  await migrate(store.db, plan);
  expect(await store.db.selectFrom("rooms").selectAll().execute()).toEqual([]);
  expect(beforeUpgrade).toHaveBeenCalledTimes(2);
});

test("a database from a newer release is refused", async () => {
  const database = await ownDatabase();
  await ownStore(database);
  await queryDatabase(database, "insert into kysely_migration values ('9999-next', '2030-01-01')");
  await expect(ownStore(database)).rejects.toThrow("from a newer release (9999-next)");
});
