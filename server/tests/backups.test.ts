import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { ONE_DAY_MS, ONE_HOUR_MS } from "@domain/days";
import { isoOf } from "@domain/venue-time";
import { backupsIn } from "@server/infrastructure/backups/folders";
import { surplusOf } from "@server/infrastructure/backups/retention";
import { schedule } from "@server/infrastructure/scheduler";
import { damageIndex, damageTable } from "@testing/damage";
import { fridayAt, OWNER } from "@testing/fixtures";
import { until } from "@testing/processes";
import {
  openLounge,
  outcome,
  POSTGRES_URL,
  querySqlite,
  scratchFolder,
} from "@testing/vitest/lounge";

const NOON = fridayAt("12:00");
const YEARS = 3650 * ONE_DAY_MS;

describe("thinning out", () => {
  const hours = (from, count) =>
    Array.from({ length: count }, (_, hour) => from + hour * ONE_HOUR_MS);

  /** Makes a copy at each instant, and thins out after each. */
  function keptAfter(instants, earlier = []) {
    return instants.reduce((kept, at) => {
      const all = [{ at, date: isoOf(at).slice(0, 10), isBeforeUpgrade: false }, ...kept];
      const surplus = surplusOf(all);
      return all.filter((copy) => !surplus.includes(copy));
    }, earlier);
  }

  test("keeps 24 hourly and 14 daily copies, and the last before an upgrade", () => {
    const upgrades = ["2026-12-01", "2026-11-01"].map((date) => ({ date, isBeforeUpgrade: true }));
    const instants = hours(NOON, 30 * 24);
    const kept = keptAfter(instants, upgrades);
    expect(kept.slice(0, 24).map(({ at }) => at)).toEqual(instants.slice(-24).toReversed());
    expect(kept.slice(24, -1).map(({ at }) => isoOf(at).slice(8, 13))).toEqual(
      Array.from({ length: 12 }, (_, day) => `${String(12 - day).padStart(2, "0")}T23`)
    );
    expect(kept.at(-1)).toBe(upgrades[0]);
  });

  test.each([YEARS, -YEARS])("loses nothing to a clock that leaps by %i ms and returns", (leap) => {
    const before = keptAfter(hours(NOON - 20 * ONE_DAY_MS, 20 * 24));
    const after = keptAfter(
      [...hours(NOON + leap, 3), ...hours(NOON + 3 * ONE_HOUR_MS, 3)],
      before
    );
    expect(after).toEqual(expect.arrayContaining(before));
    expect(keptAfter(hours(NOON + ONE_DAY_MS, 15 * 24), after)).toHaveLength(24 + 12);
  });

  test("stays bounded under a clock that never settles", () => {
    const instants = hours(NOON, 500).map((at, index) => at + (index % 2) * YEARS);
    expect(keptAfter(instants).length).toBeLessThanOrEqual(76);
  });
});

test("a job still runs after the clock has leapt ahead and come back", async () => {
  let now = NOON + YEARS;
  const runs = [];
  const job = { everyMs: ONE_HOUR_MS, run: async () => void runs.push(now) };
  onTestFinished(schedule(job, { now: () => now }, expect.unreachable));
  now = NOON;
  await until(() => runs.length === 2);
  expect(runs).toEqual([NOON + YEARS, NOON]);
});

test.runIf(POSTGRES_URL)("on PostgreSQL the server says that it makes no backups", async () => {
  const { admin } = await openLounge();
  expect(await admin.ask("GET /backups")).toEqual({ state: "off", lastAt: null });
});

describe.skipIf(POSTGRES_URL)("automatic backups", () => {
  async function withFirstBackup(env) {
    const lounge = await openLounge({ env });
    const status = () => lounge.admin.ask("GET /backups");
    const folder = join(lounge.database.DATA_DIR, "backups");
    await until(async () => (await status()).lastAt);
    return {
      ...lounge,
      folder,
      names: () => readdirSync(folder).sort(),
      stateBecomes: (wanted) => until(async () => (await status()).state === wanted),
      async backUpAt(instant) {
        lounge.setClock(instant);
        await until(async () => (await status()).lastAt === isoOf(instant));
      },
    };
  }

  test("come each hour in which something changed, and are shown to admins alone", async () => {
    const { admin, folder, names, backUpAt, setClock, stop, startAgain } = await withFirstBackup();
    const coadmin = await admin.hire("coadmin");
    expect(await outcome(coadmin.send("GET /backups"))).toBe("403 forbidden");
    const { id } = await admin.book({ date: "2027-02-01" });
    await backUpAt(NOON + ONE_HOUR_MS);
    expect(names()).toEqual(["2027-01-15T11-00-hourly-1.db", "2027-01-15T12-00-hourly-2.db"]);
    expect(querySqlite(join(folder, names()[1]), "select id from reservations")).toEqual([{ id }]);

    // A restart adds none within the hour, and a later one adds none of unchanged data.
    await admin.book({ date: "2027-02-01" });
    const counts = [];
    for (const hour of [1, 2, 3]) {
      await stop();
      setClock(NOON + hour * ONE_HOUR_MS);
      await startAgain();
      await stop();
      counts.push(names().length);
    }
    expect(counts).toEqual([2, 3, 3]);
  });

  test("are thinned out, with those of 0.1.0 and never the operator's own", async () => {
    const { admin, folder, names, backUpAt } = await withFirstBackup();
    const old = Array.from(
      { length: 30 },
      (_, day) => `${isoOf(NOON - (day + 1) * ONE_DAY_MS).slice(0, 10)}-daily.db`
    );
    for (const name of [...old, "mine.db", `${old[0]}.partial`])
      writeFileSync(join(folder, name), "");
    await admin.book();
    await backUpAt(NOON + ONE_HOUR_MS);
    expect(names()).toHaveLength(24 + 1);
    expect(names()).toEqual(expect.arrayContaining([...old.slice(0, 22), "mine.db"]));
  });

  test("stay in the order of their making when the clock leaps", async () => {
    const { admin, folder, backUpAt } = await withFirstBackup();
    await admin.book();
    await backUpAt(NOON + 60 * ONE_DAY_MS);
    await admin.book({ date: "2027-06-01" });
    await backUpAt(NOON + ONE_HOUR_MS);
    const dates = (await backupsIn(folder)).map(({ date }) => date);
    expect(dates).toEqual(["2027-01-15", "2027-03-16", "2027-01-15"]);
  });

  test.each([
    ["table", (file) => damageTable(file, "statusChanges")],
    ["index", (file) => damageIndex(file, "membersByEmail", OWNER)],
  ])("of a damaged %s are not kept, push none out, and fail /health", async (_, damage) => {
    const { nobody, database, names, stop, startAgain, setClock, stateBecomes } =
      await withFirstBackup();
    await stop();
    const before = names();
    damage(join(database.DATA_DIR, "lounge.db"));
    setClock(NOON + ONE_DAY_MS);
    await startAgain();
    await stateBecomes("damaged");
    expect(await nobody.send("GET /health")).toMatchObject({
      status: 503,
      body: { status: "damaged" },
    });
    await stop();
    expect(names()).toEqual(before);
  });

  test("that fail are reported, and tried again", async () => {
    const { nobody, folder, setClock, stateBecomes, names } = await withFirstBackup();
    rmSync(folder, { recursive: true });
    writeFileSync(folder, "in the way");
    setClock(NOON + ONE_HOUR_MS);
    await stateBecomes("failing");
    expect(await nobody.ask("GET /health")).toEqual({ status: "ok" });
    rmSync(folder);
    setClock(NOON + 1.25 * ONE_HOUR_MS);
    await stateBecomes("ok");
    expect(names()).toHaveLength(1);
  });

  test("reach BACKUP_DIR, whose failure stops nothing, and guard an emptied first disk", async () => {
    const BACKUP_DIR = join(scratchFolder(), "second");
    writeFileSync(BACKUP_DIR, "in the way");
    const { admin, database, names, backUpAt, stateBecomes, stop, startAgain } =
      await withFirstBackup({ BACKUP_DIR });
    await stateBecomes("second_folder_failing");
    await admin.book();
    await backUpAt(NOON + ONE_HOUR_MS);
    rmSync(BACKUP_DIR);
    await admin.book();
    await backUpAt(NOON + 2 * ONE_HOUR_MS);
    await until(async () => (await backupsIn(BACKUP_DIR)).length === 3);
    await stateBecomes("ok");
    expect(readdirSync(BACKUP_DIR).sort()).toEqual(names());

    await stop();
    const newest = join(BACKUP_DIR, names()[2]);
    rmSync(database.DATA_DIR, { recursive: true });
    await expect(startAgain()).rejects.toThrow(`lounge restore ${newest}`);
  });
});
