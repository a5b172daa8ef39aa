import { readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { describe, expect, test } from "vitest";
import { backupsIn } from "@server/infrastructure/backups/folders";
import { filesHolding } from "@testing/damage";
import { fridayAt, guest, OWNER, realTomorrow } from "@testing/fixtures";
import { until } from "@testing/processes";
import { runLounge, serveLounge } from "@testing/vitest/command";
import {
  FRIDAY_LIST,
  openLounge,
  outcome,
  ownDatabase,
  POSTGRES_URL,
} from "@testing/vitest/lounge";

const firstBackup = ({ DATA_DIR }) =>
  until(async () => (await backupsIn(join(DATA_DIR, "backups"))).length);

describe.skipIf(POSTGRES_URL)("on SQLite", () => {
  test("a locked database gives 503 for writes, still reads, and recovers by itself", async () => {
    const { admin, database } = await openLounge();
    const booked = await admin.book();
    const intruder = new Sqlite(join(database.DATA_DIR, "lounge.db")).exec("begin immediate");
    expect(await outcome(admin.send("POST /reservations", guest()))).toBe("503 unavailable");
    expect(await admin.ask(FRIDAY_LIST)).toEqual([booked]);
    intruder.close();
    expect(await outcome(admin.send("POST /reservations", guest()))).toBe("201");
  });

  test("data and backups are readable by their owner alone", async () => {
    const { database } = await openLounge();
    await firstBackup(database);
    const names = [".", ...readdirSync(database.DATA_DIR, { recursive: true })];
    expect(names).toContain("lounge.db-wal");
    expect(names.filter((name) => statSync(join(database.DATA_DIR, name)).mode & 0o077)).toEqual(
      []
    );
  });

  test.each([
    ["missing", (file) => rmSync(file)],
    ["empty", (file) => writeFileSync(file, "")],
  ])(
    "a database that is %s stops the start, which names the newest sound backup",
    async (_, lose) => {
      const { database, stop, startAgain } = await openLounge();
      await stop();
      const folder = join(database.DATA_DIR, "backups");
      const [sound] = await backupsIn(folder);
      writeFileSync(join(folder, "2027-01-15T12-00-hourly-2.db"), "damaged");
      lose(join(database.DATA_DIR, "lounge.db"));
      await expect(startAgain()).rejects.toThrow(
        `DATA_DIR=${database.DATA_DIR} lounge restore ${sound.file}`
      );
      rmSync(folder, { recursive: true });
      await expect(startAgain()).rejects.toThrow(/missing or empty.*No sound automatic backup/);
    }
  );

  test("deleted guests leave the journal while serving, and the whole file at a stop", async () => {
    const database = await ownDatabase();
    const server = await serveLounge({ ...database, RATE_LIMIT: "0" });
    // It runs beside the first requests, and rightly keeps whoever is booked at its moment.
    await firstBackup(database);
    const admin = await server.nobody.signUp(OWNER);
    const book = (number) =>
      admin.book({
        guestName: `Gast${number}Ende`,
        phone: `+49171${5550000 + number}`,
        date: realTomorrow(),
      });
    const tracesOf = ({ guestName, phone }) => [guestName, phone];
    const single = await book(0);
    expect(filesHolding(database.DATA_DIR, tracesOf(single))).not.toEqual([]);
    await admin.remove(single);
    await until(() => filesHolding(database.DATA_DIR, tracesOf(single)).length === 0);

    // Rows that grow move between pages, and leave copies which a deletion doesn't reach.
    const many = await Promise.all(Array.from({ length: 400 }, (_, index) => book(index + 1)));
    const kept = many.filter((_, index) => index % 3 === 0);
    const gone = many.filter((one) => !kept.includes(one));
    await Promise.all(kept.map((one) => admin.edit(one, { note: "x".repeat(300) })));
    await Promise.all(gone.map((one) => admin.remove(one)));
    await runLounge(["backup", join(database.DATA_DIR, "later.db")], database);
    await server.stop();
    expect(filesHolding(database.DATA_DIR, gone.flatMap(tracesOf))).toEqual([]);
    expect(filesHolding(database.DATA_DIR, tracesOf(kept[0]))).toContain("later.db");
  });

  test("a quiet server rewrites its file, which leaves no free page", async () => {
    const { admin, query, setClock } = await openLounge();
    const many = await Promise.all(Array.from({ length: 60 }, () => admin.book()));
    await Promise.all(many.map((one) => admin.remove(one)));
    const freePages = async () => (await query("pragma freelist_count"))[0].freelist_count;
    expect(await freePages()).toBeGreaterThan(0);
    let now = fridayAt("12:00");
    await until(async () => {
      setClock((now += 1000));
      return (await freePages()) === 0;
    });
    expect(await outcome(admin.send("POST /reservations", guest()))).toBe("201");
  });
});
