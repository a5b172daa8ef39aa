import { existsSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { describe, expect, test } from "vitest";
import { datesIn, DAY_MS } from "@domain/days";
import { fridayAt, guest } from "@testing/fixtures";
import { until } from "@testing/processes";
import {
  FRIDAY_LIST,
  openLounge,
  outcome,
  POSTGRES_URL,
  querySqlite,
} from "@testing/vitest/lounge";

describe.skipIf(POSTGRES_URL)("on SQLite", () => {
  async function withFirstBackup() {
    const lounge = await openLounge();
    const backups = join(lounge.database.DATA_DIR, "backups");
    await until(() => existsSync(join(backups, "2027-01-15-daily.db")));
    return { ...lounge, backups };
  }

  test("a locked database gives 503 for writes, still reads, and recovers by itself", async () => {
    const { admin, database } = await openLounge();
    const booked = await admin.book();
    const intruder = new Sqlite(join(database.DATA_DIR, "lounge.db")).exec("begin immediate");
    expect(await outcome(admin.send("POST /reservations", guest()))).toBe("503 unavailable");
    expect(await admin.ask(FRIDAY_LIST)).toEqual([booked]);
    intruder.close();
    expect(await outcome(admin.send("POST /reservations", guest()))).toBe("201");
  });

  test("each day gets a backup, and the last 14 are kept", async () => {
    const { admin, setClock, stop, backups } = await withFirstBackup();
    const namesFor = (from, to) => datesIn({ from, to }).map((date) => `${date}-daily.db`);
    for (const name of [...namesFor("2027-01-01", "2027-01-14"), "mine.db"])
      writeFileSync(join(backups, name), "");
    const { id } = await admin.book();
    setClock(fridayAt("12:00") + DAY_MS);
    const saturday = join(backups, "2027-01-16-daily.db");
    await until(() => existsSync(saturday));
    await stop();
    expect(readdirSync(backups).sort()).toEqual([
      ...namesFor("2027-01-03", "2027-01-16"),
      "mine.db",
    ]);
    expect(querySqlite(saturday, "select id from reservations")).toEqual([{ id }]);
  });

  test("data and backups are readable by their owner alone", async () => {
    const { database } = await withFirstBackup();
    const names = [".", ...readdirSync(database.DATA_DIR, { recursive: true })];
    expect(names).toContain("lounge.db-wal");
    expect(names.filter((name) => statSync(join(database.DATA_DIR, name)).mode & 0o077)).toEqual(
      []
    );
  });
});
