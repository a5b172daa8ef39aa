import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { unzipSync } from "fflate";
import { describe, expect, onTestFinished, test } from "vitest";
import { backupsIn } from "@server/infrastructure/backups/folders";
import { privateFile } from "@server/infrastructure/database/data-dir";
import { Client } from "@testing/client";
import { filesHolding } from "@testing/damage";
import { emptyDatabase } from "@testing/postgres";
import { TestServer } from "@testing/server";
import { runLounge } from "@testing/vitest/command";
import { FRIDAY_LIST, POSTGRES_URL, scratchFolder } from "@testing/vitest/lounge";

// Written by release 0.1.0 itself: the data folder of a killed server, a backup from `lounge
// backup`, and what that server answered. One guest was deleted. Never change it.
const ARCHIVE = unzipSync(readFileSync(new URL("fixtures/release-0.1.0.zip", import.meta.url)));
const answers = JSON.parse(Buffer.from(ARCHIVE["answers.json"]).toString());
const DELETED_GUEST = ["Gelöschter Gast", "3920099"];

function unpack() {
  const folder = scratchFolder();
  for (const [name, bytes] of Object.entries(ARCHIVE)) {
    writeFileSync(privateFile(join(folder, name)), bytes);
  }
  return { DATA_DIR: join(folder, "data"), backup: join(folder, "friday.db") };
}

async function expectWhole(env) {
  const server = new TestServer({ env });
  onTestFinished(() => server.dispose());
  await server.start();
  for (const token of answers.tokens) {
    expect(await new Client(server.url, token).ask(FRIDAY_LIST)).toMatchObject(
      answers.reservations
    );
  }
  const nobody = new Client(server.url);
  await nobody.signIn("staff@example.com");
  expect((await nobody.signIn("mia@example.com", { code: answers.code })).member.role).toBe(
    "coadmin"
  );
  await server.stop();
}

describe.skipIf(POSTGRES_URL)("from release 0.1.0", () => {
  test("a data folder opens whole, with its tokens, and without its deleted guest", async () => {
    const { DATA_DIR } = unpack();
    expect(filesHolding(DATA_DIR, DELETED_GUEST)).not.toEqual([]);
    await expectWhole({ DATA_DIR });
    expect(filesHolding(DATA_DIR, DELETED_GUEST)).toEqual([]);
    const backups = await backupsIn(join(DATA_DIR, "backups"));
    expect(backups.map(({ name }) => /[a-z]+/.exec(name)[0])).toEqual([
      "hourly",
      "upgrade",
      "daily",
    ]);
  });

  test("a backup restores whole, with its tokens", async () => {
    const { DATA_DIR, backup } = unpack();
    expect(await runLounge(["restore", backup], { DATA_DIR })).toMatchObject({ exitCode: 0 });
    await expectWhole({ DATA_DIR });
  });
});

test.runIf(POSTGRES_URL)("a data folder of release 0.1.0 moves to PostgreSQL whole", async () => {
  const env = { DATA_DIR: unpack().DATA_DIR, DATABASE_URL: await emptyDatabase(POSTGRES_URL) };
  expect(await runLounge(["copy-to-postgres"], env)).toMatchObject({ exitCode: 0 });
  await expectWhole(env);
});
