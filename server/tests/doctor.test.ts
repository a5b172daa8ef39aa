import { once } from "node:events";
import { existsSync, utimesSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { ONE_DAY_MS } from "@domain/days";
import { checkAddress } from "@server/commands/doctor/address";
import { backupsIn } from "@server/infrastructure/backups/folders";
import { damageTable } from "@testing/damage";
import { freePort, until } from "@testing/processes";
import { runLounge } from "@testing/vitest/command";
import { openLounge, ownDatabase, POSTGRES_URL, scratchFolder } from "@testing/vitest/lounge";

async function healthyLounge(now = Date.now()) {
  const lounge = await openLounge({ now });
  await until(async () => POSTGRES_URL || (await lounge.admin.ask("GET /backups")).lastAt);
  return lounge;
}

test("the doctor passes a running server, and advice alone exits 0", async () => {
  const { database, nobody } = await healthyLounge();
  const { exitCode, output } = await runLounge(["doctor", nobody.url], {
    ...database,
    SIGNUP: "open",
  });
  expect(output).toMatch(/ok +Database.*ok +Clock.*advice +Sign-up.*advice +HTTPS.*ok +WebSocket/s);
  expect(exitCode).toBe(0);
});

test("the doctor finds a clock that is behind the data", async () => {
  const { database } = await healthyLounge(Date.now() + 30 * ONE_DAY_MS);
  expect(await runLounge(["doctor"], database)).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/fault +Clock.*timedatectl/),
  });
});

test("the doctor fails where there is no data, and makes none", async () => {
  const database = await ownDatabase();
  expect(await runLounge(["doctor"], database)).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/fault +Database.*Start the server/),
  });
  expect(existsSync(database.DATA_DIR)).toBe(false);
});

test.skipIf(POSTGRES_URL)(
  "the doctor finds damage, an old backup and an empty second folder",
  async () => {
    const { database, stop } = await healthyLounge();
    await stop();
    const [{ file }] = await backupsIn(join(database.DATA_DIR, "backups"));
    utimesSync(file, 0, new Date(Date.now() - ONE_DAY_MS));
    damageTable(join(database.DATA_DIR, "lounge.db"), "statusChanges");
    const { exitCode, output } = await runLounge(["doctor"], {
      ...database,
      BACKUP_DIR: scratchFolder(),
    });
    expect(output).toMatch(new RegExp(`fault +Database +It is damaged.*lounge restore ${file}`));
    expect(output).toMatch(/fault +Last backup.*hours behind.*fault +Second folder/s);
    expect(exitCode).toBe(1);
  }
);

test("the doctor names what is wrong with an address", async () => {
  const withoutUpgrades = createServer((_, reply) =>
    reply.setHeader("content-type", "application/json").end("{}")
  ).listen(0, "127.0.0.1");
  await once(withoutUpgrades, "listening");
  onTestFinished(() => withoutUpgrades.close());
  const host = `127.0.0.1:${withoutUpgrades.address().port}`;
  const fault = (text) => ({ level: "fault", text: expect.stringContaining(text) });

  expect((await checkAddress(`http://${host}`)).WebSocket).toEqual(fault("pass on Upgrade"));
  for (const [address, text] of [
    [host, "Give the address"],
    [`http://${host}/lounge`, "own host name"],
    [`https://${host}`, "No valid certificate"],
    [`https://127.0.0.1:${await freePort()}`, "does not answer"],
  ]) {
    expect(await checkAddress(address)).toEqual({ HTTPS: fault(text) });
  }
});
