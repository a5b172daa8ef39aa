import { readFileSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { databaseFileIn, privateFile } from "@server/infrastructure/database/data-dir";
import { hashOfCode } from "@server/infrastructure/secrets";
import { Client } from "@testing/client";
import { PASSWORD } from "@testing/fixtures";
import { queryPostgres } from "@testing/postgres";
import { TestServer } from "@testing/server";
import { outcome, ownDatabase, POSTGRES_URL } from "@testing/vitest/lounge";

const FIXTURE = readFileSync(new URL("fixtures/release-0.1.0.sql", import.meta.url), "utf8");
const CODE = "ABCD2345";
const PUNYCODE = "mia@xn--mller-kva.example";

test.each([
  ["staff", "200"],
  ["admin", "401 wrong_code"],
])("an invitation of 0.1.0, in a venue that removed its %s, gives %s", async (role, expected) => {
  const data = `${FIXTURE}
    update members set role = '${role}', status = 'removed' where role = 'staff';
    insert into members select '${crypto.randomUUID()}', id, null, '${PUNYCODE}', 'mia', 'staff',
      'invited', 1, 1, 1, '${await hashOfCode(CODE, PUNYCODE)}', '2027-01-20', "createdAt" from venues;`;
  const env = await ownDatabase();
  if (POSTGRES_URL) await queryPostgres(env.DATABASE_URL, data);
  else new Sqlite(privateFile(databaseFileIn(env.DATA_DIR))).exec(data).close();
  const server = new TestServer({ env });
  await server.start();
  onTestFinished(() => server.dispose());

  const body = { email: "mia@müller.example", password: PASSWORD, code: CODE };
  expect(await outcome(new Client(server.url).send("POST /auth/signin", body))).toBe(expected);
});
