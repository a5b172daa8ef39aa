import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { onTestFinished } from "vitest";
import { Client, connected } from "@testing/client";
import { FRIDAY, OWNER } from "@testing/fixtures";
import { emptyDatabase, queryPostgres } from "@testing/postgres";
import { deleteFolder, newFolder, until } from "@testing/processes";
import { TestServer } from "@testing/server";

/** Set by `npm run test:postgres`, which runs the same tests on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

export const FRIDAY_LIST = `GET /reservations?from=${FRIDAY}&to=${FRIDAY}`;

/** "403 forbidden", or "200". */
export async function outcome(reply) {
  const { status, body } = await reply;
  return body.error ? `${status} ${body.error}` : String(status);
}

export const fieldsOf = async (reply) => (await reply).body.fields;

export function scratchFolder() {
  const folder = newFolder();
  onTestFinished(() => deleteFolder(folder));
  return folder;
}

/** The settings of a database that only this test uses. */
export async function ownDatabase() {
  return {
    DATA_DIR: join(scratchFolder(), "data"),
    DATABASE_URL: POSTGRES_URL && (await emptyDatabase(POSTGRES_URL)),
  };
}

export function querySqlite(file, query) {
  const database = new Sqlite(file);
  try {
    const statement = database.prepare(query);
    return statement.reader ? statement.all() : statement.run();
  } finally {
    database.close();
  }
}

export async function queryDatabase({ DATA_DIR, DATABASE_URL }, query) {
  return DATABASE_URL
    ? queryPostgres(DATABASE_URL, query)
    : querySqlite(join(DATA_DIR, "lounge.db"), query);
}

/** A real server with one venue, whose clock stands at noon on Friday until the test sets it. */
export async function openLounge({ now, env = {}, webRoot } = {}) {
  const database = await ownDatabase();
  const server = new TestServer({ now, env: { ...database, ...env }, webRoot });
  await server.start();
  onTestFinished(() => server.dispose());
  const nobody = new Client(server.url);
  return {
    database,
    nobody,
    admin: env.SIGNUP === "closed" ? undefined : await nobody.signUp(OWNER),
    setClock: (instant) => server.setClock(instant),
    query: (query) => queryDatabase(database, query),
    stop: () => server.stop(),
    startAgain: () => server.start(),
  };
}

/** Connects a device, and records what it hears. */
export async function listen(client, { acknowledge = true, ...options } = {}) {
  const socket = client.socket(options);
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload, answer) => {
    events.push({ name, payload });
    if (acknowledge) answer?.();
  });
  await connected(socket);
  const heard = (wanted) =>
    events.filter(({ name }) => name === wanted).map(({ payload }) => payload);
  return {
    socket,
    heard,
    async hears(name, count = 1) {
      await until(() => heard(name).length >= count);
      return heard(name);
    },
    /** Waits for an event that is caused now. Whatever has not come before it is not coming. */
    async catchUp() {
      const { notifyNew } = await client.ask("GET /members/me");
      const before = heard("member:changed").length;
      await client.ask("PATCH /members/me", { notifyNew });
      await until(() => heard("member:changed").length > before);
    },
    async notificationKinds() {
      await this.catchUp();
      return heard("notification").map(({ kind }) => kind);
    },
  };
}

export async function allowNotifications(client, pushToken = crypto.randomUUID()) {
  await client.ask("PATCH /members/me", { pushToken });
  return client;
}
