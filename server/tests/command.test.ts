import { once } from "node:events";
import { existsSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join, relative } from "node:path";
import jsQR from "jsqr";
import { describe, expect, test } from "vitest";
import { addressLines } from "@server/commands/serve";
import { readSettings } from "@server/settings";
import manifest from "../../package.json";
import { guest, OWNER, PASSWORD, realTomorrow } from "@testing/fixtures";
import { until } from "@testing/processes";
import { failure, runLounge, serveLounge } from "@testing/vitest/command";
import {
  openLounge,
  outcome,
  ownDatabase,
  POSTGRES_URL,
  queryDatabase,
  scratchFolder,
} from "@testing/vitest/lounge";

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

test.each(["SIGTERM", "SIGHUP"])("%s finishes an open request", async (signal) => {
  const server = await serveLounge(await ownDatabase());
  const { token } = await server.nobody.signUp(OWNER);
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const slow = request(`${server.url}/reservations`, { method: "POST", headers });
  await once(slow, "continue");
  const ended = server.stop(signal);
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

test.skipIf(POSTGRES_URL)("each start prints the data folder's full path", async () => {
  const database = await ownDatabase();
  const server = await serveLounge({ DATA_DIR: relative(".", database.DATA_DIR) });
  expect(server.output()).toContain(`Its data is in ${database.DATA_DIR}\n`);
});

test("an address on the network is printed with a QR code that reads back", () => {
  const url = "http://192.0.2.7:3000";
  const [, text, code] = addressLines(url, "192.0.2.7");
  expect(text).toContain(url);
  const scale = 4;
  const rows = code
    .split("\n")
    .flatMap((line) => ["█▀", "█▄"].map((lit) => [...line].map((cell) => lit.includes(cell))));
  const pixels = rows
    .flatMap((row) => Array(scale).fill(row).flat())
    .flatMap((isLit) => Array(scale * 4).fill(isLit ? 255 : 0));
  const size = [rows[0].length * scale, rows.length * scale];
  expect(jsQR(Uint8ClampedArray.from(pixels), ...size).data).toBe(url);
  expect(addressLines("http://127.0.0.1:3000", "127.0.0.1").join()).not.toContain("█");
});
