import assert from "node:assert/strict";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ONE_DAY_MS, ONE_HOUR_MS } from "@domain/days";
import type { Reservation } from "@domain/schemas/records";
import { backupsFolderIn } from "@server/infrastructure/backups/folders";
import { databaseFileIn } from "@server/infrastructure/database/data-dir";
import { Client, openVenueAt, SignedInClient } from "@testing/client";
import { damageTable } from "@testing/damage";
import { OWNER, realTomorrow } from "@testing/fixtures";
import {
  runBuilt,
  serveBuilt,
  throwawayFolder,
  until,
  type ServerProcess,
} from "@testing/processes";

interface BackedUpVenue {
  dataDir: string;
  owner: SignedInClient;
  booked: Reservation;
}

/** The production build, on a machine whose clock has moved on. */
function serveLater(dataDir: string, laterMs: number): Promise<ServerProcess> {
  const clock = join(throwawayFolder(), "clock.cjs");
  writeFileSync(clock, `const { now } = Date; Date.now = () => now() + ${laterMs};`);
  return serveBuilt(dataDir, { NODE_OPTIONS: `--require ${clock}` });
}

async function backedUpVenue(): Promise<BackedUpVenue> {
  const dataDir = throwawayFolder();
  const server = await serveBuilt(dataDir);
  const owner = await openVenueAt(server.url);
  const booked = await owner.book({ date: realTomorrow(), status: "arrived" });
  await server.stop();
  await (await serveLater(dataDir, ONE_HOUR_MS)).stop();
  return { dataDir, owner, booked };
}

/** Runs the restore that the server has named, and starts it again. */
async function followAdvice(output: string): Promise<ServerProcess> {
  const [, dataDir = "", backup = ""] =
    /DATA_DIR=(\S+) lounge restore (\S+\.db)/.exec(output) ?? [];
  assert(backup, output);
  await runBuilt(dataDir, "restore", backup);
  return serveBuilt(dataDir);
}

export async function damagedDrill(days: number): Promise<string> {
  const { dataDir, owner, booked } = await backedUpVenue();
  const backups = readdirSync(backupsFolderIn(dataDir));
  damageTable(databaseFileIn(dataDir), "statusChanges");
  let log = "";
  for (let day = 1; day <= days; day++) {
    const server = await serveLater(dataDir, day * ONE_DAY_MS);
    await until(() => server.output().includes("The database is damaged"));
    assert.equal((await fetch(`${server.url}/health`)).status, 503);
    await server.stop();
    assert.deepEqual(readdirSync(backupsFolderIn(dataDir)), backups);
    log = server.output();
  }
  const restored = await followAdvice(log);
  const [served] = await new SignedInClient(restored.url, owner).list(booked.date);
  assert.equal(served?.status, "arrived");
  assert.equal((await fetch(`${restored.url}/health`)).status, 200);
  await restored.stop();
  return `reported on each of ${days} days, with no backup lost; the named one restored, with its sign-in`;
}

export async function missingDrill(): Promise<string> {
  const { dataDir, booked } = await backedUpVenue();
  for (const lose of [rmSync, (file: string) => writeFileSync(file, "")]) {
    lose(databaseFileIn(dataDir));
    const refusal = await serveBuilt(dataDir).then(
      () => assert.fail("It started as new"),
      ({ message }: Error) => message
    );
    const restored = await followAdvice(refusal);
    const [served] = await (await new Client(restored.url).signIn(OWNER)).list(booked.date);
    assert.equal(served?.id, booked.id);
    await restored.stop();
  }
  return "a deleted and an emptied database each stopped the start, and the named backup restored";
}
