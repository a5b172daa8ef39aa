import pg from "pg";
import { describe, expect, onTestFinished, test } from "vitest";
import { SignedInClient } from "@testing/client";
import { emptyDatabase, queryPostgres } from "@testing/postgres";
import { launch, LOUNGE_FROM_SOURCE, until } from "@testing/processes";
import { TestServer } from "@testing/server";
import { failure, runLounge } from "@testing/vitest/command";
import { allowNotifications, listen, openLounge, POSTGRES_URL } from "@testing/vitest/lounge";
import { ownStore } from "@testing/vitest/use-cases";

const copy = (env) => runLounge(["copy-to-postgres"], env);

test("copy-to-postgres needs a database to copy into", async () => {
  expect(await copy({})).toEqual(failure("Set DATABASE_URL"));
});

describe.runIf(POSTGRES_URL)("copy-to-postgres", () => {
  async function onSqlite() {
    const lounge = await openLounge({ env: { DATABASE_URL: undefined } });
    const staff = await allowNotifications(await lounge.admin.hire("staff"));
    await lounge.admin.book({ note: "Şömine 🎲 \\ '" });
    await lounge.admin.book({ status: "arrived" });
    const env = { ...lounge.database, DATABASE_URL: await emptyDatabase(POSTGRES_URL) };
    return { ...lounge, staff, env, list: await staff.list() };
  }

  test("moves a stopped server's bookings, sign-ins and waiting notifications, once", async () => {
    const { env, staff, list, stop } = await onSqlite();
    expect(await copy(env)).toEqual(failure("A server is running"));
    await stop();
    expect(await copy(env)).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/reservations: 2 of 2 rows.*both sides are the same/s),
    });
    expect(await copy(env)).toEqual(failure("not empty: it has a venue"));

    const server = new TestServer({ env: { DATABASE_URL: env.DATABASE_URL } });
    onTestFinished(() => server.dispose());
    await server.start();
    const moved = new SignedInClient(server.url, staff);
    expect(await moved.list()).toEqual(list);
    expect(await (await listen(moved)).hears("notification")).toContainEqual(
      expect.objectContaining({ kind: "new" })
    );
  });

  test("leaves another program's database as it is", async () => {
    const { env, stop } = await onSqlite();
    await stop();
    await queryPostgres(env.DATABASE_URL, "create table invoices (id text)");
    expect(await copy(env)).toEqual(failure("not empty: it has the table invoices"));
    const tables = "select tablename from pg_tables where schemaname = 'public'";
    expect(await queryPostgres(env.DATABASE_URL, tables)).toEqual([{ tablename: "invoices" }]);
  });

  test("keeps nothing after a kill or a difference, and then works", async () => {
    const { env, stop } = await onSqlite();
    await stop();
    await ownStore(env);
    const database = new pg.Client(env.DATABASE_URL);
    await database.connect();
    onTestFinished(() => database.end());
    const venues = async () => (await database.query("select from venues")).rowCount;
    await database.query(`
      select pg_advisory_lock(7);
      create function meddle() returns trigger language plpgsql as
        $$ begin perform pg_advisory_xact_lock(7); new."partySize" = 1; return new; end $$;
      create trigger meddle before insert on reservations for each row execute function meddle()`);

    const held = launch([...LOUNGE_FROM_SOURCE, "copy-to-postgres"], env);
    await until(() => held.output().includes("venues: 1 of 1"));
    await held.stop("SIGKILL");
    await database.query("select pg_advisory_unlock(7)");
    expect(await venues()).toBe(0);

    expect((await copy(env)).output).toContain("The copy of reservations differs");
    expect(await venues()).toBe(0);
    await database.query("drop trigger meddle on reservations");
    expect(await copy(env)).toMatchObject({ exitCode: 0 });
    expect(await venues()).toBe(1);
  });
});
