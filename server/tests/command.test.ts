import { once } from "node:events";
import { copyFileSync, existsSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { readSettings } from "@server/settings";
import manifest from "../../package.json";
import { guest, OWNER, PASSWORD, realTomorrow } from "@testing/fixtures";
import { until } from "@testing/processes";
import { runLounge, serveLounge } from "@testing/vitest/command";
import {
  openLounge,
  outcome,
  ownDatabase,
  POSTGRES_URL,
  FRIDAY_LIST,
  queryDatabase,
  querySqlite,
  scratchFolder,
} from "@testing/vitest/lounge";

const failure = (line) => ({
  exitCode: 1,
  output: expect.stringMatching(new RegExp(`^.*${line}.*$`)),
});

test("the command has a version and help", async () => {
  expect(await runLounge(["--version"])).toEqual({ exitCode: 0, output: manifest.version });
  expect((await runLounge(["--help"])).output).toMatch(
    /serve.*demo.*backup.*restore.*code.*DATA_DIR/s
  );
});

describe("settings", () => {
  test("default to a server that only its own machine reaches", () => {
    expect(readSettings({ PORT: "" })).toMatchObject({
      port: 3000,
      host: "127.0.0.1",
      dataDir: join(process.cwd(), "data"),
      signUp: "first",
      trustedProxies: [],
      rateLimit: 600,
    });
  });

  test.each([
    ["PORT", "65536"],
    ["HOST", "http://lounge"],
    ["DATABASE_URL", "mysql://user:secret@db"],
    ["SIGNUP", "no"],
    ["TRUST_PROXY", "true"],
    ["TRUST_PROXY", "0.0.0.0/0"],
    ["RATE_LIMIT", "-1"],
  ])("refuse %s=%s by name", (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(
      new RegExp(`^${name} must be (?!.*secret)`)
    );
  });

  test("that cannot work end the command with one line", async () => {
    const { nobody } = await openLounge();
    const { port } = new URL(nobody.url);
    const file = join(scratchFolder(), "file");
    writeFileSync(file, "");
    expect(await runLounge(["serve"], { PORT: "http" })).toEqual(failure("PORT must be"));
    expect(await runLounge(["serve"], { ...(await ownDatabase()), PORT: port })).toEqual(
      failure(`PORT ${port} is already in use`)
    );
    expect(await runLounge(["serve"], { DATA_DIR: file })).toEqual(
      failure("DATA_DIR .* cannot be used")
    );
  });
});

test("SIGTERM finishes an open request", async () => {
  const server = await serveLounge(await ownDatabase());
  const { token } = await server.nobody.signUp(OWNER);
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const slow = request(`${server.url}/reservations`, { method: "POST", headers });
  await once(slow, "continue");
  const ended = server.stop("SIGTERM");
  await until(() =>
    server.nobody.send("GET /health", undefined, { connection: "close" }).then(
      () => false,
      () => true
    )
  );
  const [response] = await once(
    slow.end(JSON.stringify(guest({ date: realTomorrow() }))),
    "response"
  );
  expect(response.statusCode).toBe(201);
  expect(await ended).toBe(0);
});

test("the log tells of a fault, and holds no guest data, code or token", async () => {
  const database = await ownDatabase();
  const server = await serveLounge(database);
  const admin = await server.nobody.signUp(OWNER);
  const { code } = await admin.ask("POST /members", { email: "mia@example.com", role: "staff" });
  await queryDatabase(
    database,
    `create unique index sabotage on reservations ("guestName", phone)`
  );
  await admin.book({ date: realTomorrow() });
  expect(await outcome(admin.send("POST /reservations", guest({ date: realTomorrow() })))).toBe(
    "500 internal"
  );
  await server.stop();
  expect(server.output()).toMatch(/unique constraint/i);
  for (const secret of ["Yılmaz", "3920012", "example.com", PASSWORD, code, admin.token]) {
    expect(server.output()).not.toContain(secret);
  }
});

test("`lounge code` lets a locked-out admin set a new password while the server runs", async () => {
  const { database, nobody } = await openLounge({ now: Date.now() });
  expect(await runLounge(["code", "mia@example.com"], database)).toEqual(failure("not a member"));
  const { output } = await runLounge(["code", "Owner@Example.com"], database);
  const [code] = /^\w{8}$/m.exec(output);
  expect((await nobody.signIn(OWNER, { code, password: "a new password" })).member.role).toBe(
    "admin"
  );
});

test("`lounge demo` prints sign-ins that work, and stores nothing", async () => {
  const database = await ownDatabase();
  const demo = await serveLounge(database, "demo");
  const [, email, password] = await until(() => /staff +(\S+) +(\S+)\n/.exec(demo.output()));
  expect((await demo.nobody.signIn(email, { password })).member.role).toBe("staff");
  expect(existsSync(database.DATA_DIR)).toBe(false);
});

test.runIf(POSTGRES_URL)("backup and restore leave PostgreSQL to its own tools", async () => {
  const database = await ownDatabase();
  expect(await runLounge(["backup", "file"], database)).toEqual(failure("pg_dump"));
  expect(await runLounge(["restore", "file"], database)).toEqual(failure("pg_restore"));
});

describe.skipIf(POSTGRES_URL)("backup and restore", () => {
  async function withBackup() {
    const lounge = await openLounge();
    const saved = await lounge.admin.book();
    const file = join(scratchFolder(), "friday.db");
    expect(await runLounge(["backup", file], lounge.database)).toMatchObject({ exitCode: 0 });
    return { ...lounge, saved, file };
  }

  test("bring back the saved state once the server is stopped, and set the other aside", async () => {
    const { admin, database, saved, file, stop, startAgain } = await withBackup();
    await admin.book();
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(await runLounge(["backup", file], database)).toEqual(failure("exists already"));
    expect(await runLounge(["restore", file], database)).toEqual(failure("A server is running"));
    await stop();
    const { output } = await runLounge(["restore", file], database);
    await startAgain();
    expect(await admin.ask(FRIDAY_LIST)).toEqual([saved]);
    const replaced = join(/is in (.+)/.exec(output)[1], "lounge.db");
    expect(querySqlite(replaced, "select id from reservations")).toHaveLength(2);
  });

  test("mend a database that no longer opens", async () => {
    const { admin, database, saved, file, stop, startAgain } = await withBackup();
    await stop();
    writeFileSync(join(database.DATA_DIR, "lounge.db"), "overwritten by accident");
    await expect(startAgain()).rejects.toThrow(/DATA_DIR .* cannot be opened/);
    await runLounge(["restore", file], database);
    await startAgain();
    expect(await admin.ask(FRIDAY_LIST)).toEqual([saved]);
  });

  test.each([
    ["is no database", (file) => copyFileSync("package.json", file), "not a usable backup"],
    [
      "is cut off",
      (file) => writeFileSync(file, readFileSync(file).subarray(0, -8192)),
      "not a usable backup",
    ],
    [
      "is another program's",
      (file) => querySqlite(file, "drop table kysely_migration"),
      "not a usable backup",
    ],
    [
      "is too new",
      (file) => querySqlite(file, "insert into kysely_migration values ('9999', '')"),
      "newer release",
    ],
  ])("refuse a file that %s", async (_, spoil, line) => {
    const { database, saved, file, stop, query } = await withBackup();
    await stop();
    spoil(file);
    expect(await runLounge(["restore", file], database)).toEqual(failure(line));
    expect(await query("select id from reservations")).toEqual([{ id: saved.id }]);
  });
});
