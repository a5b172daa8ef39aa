import {
  chownSync,
  copyFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { restoreFrom } from "@server/commands/restore";
import { copyDatabase } from "@server/infrastructure/backups/copies";
import { readSettings } from "@server/settings";
import { damageIndex, damageTable, filesHolding } from "@testing/damage";
import { guest, OWNER, PASSWORD } from "@testing/fixtures";
import { failure, runLounge } from "@testing/vitest/command";
import {
  FRIDAY_LIST,
  openLounge,
  outcome,
  ownDatabase,
  POSTGRES_URL,
  querySqlite,
  scratchFolder,
} from "@testing/vitest/lounge";

test.runIf(POSTGRES_URL)("backup and restore leave PostgreSQL to its own tools", async () => {
  const database = await ownDatabase();
  expect(await runLounge(["backup", "file"], database)).toEqual(failure("pg_dump"));
  expect(await runLounge(["restore", "file"], database)).toEqual(failure("pg_restore"));
});

describe.skipIf(POSTGRES_URL)("backup and restore", () => {
  async function withBackup(prepare) {
    const lounge = await openLounge();
    const saved = await lounge.admin.book();
    const { code } = await lounge.admin.ask("POST /members", {
      email: "mia@example.com",
      role: "staff",
    });
    const team = await prepare?.(lounge.admin);
    const file = join(scratchFolder(), "friday.db");
    await copyDatabase(join(lounge.database.DATA_DIR, "lounge.db"), file);
    return { ...lounge, saved, code, team, file };
  }

  test("bring back the saved state once the server is stopped, and set the other aside", async () => {
    const { admin, database, saved, file, stop, startAgain } = await withBackup();
    rmSync(file);
    expect(await runLounge(["backup", file], database)).toMatchObject({ exitCode: 0 });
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

  test("mend a database that no longer opens, and end every sign-in and code", async () => {
    const { admin, nobody, code, database, saved, file, stop, startAgain } = await withBackup();
    await stop();
    writeFileSync(join(database.DATA_DIR, "lounge.db"), "overwritten by accident");
    await expect(startAgain()).rejects.toThrow(/cannot be opened.*lounge restore /);
    const { output } = await runLounge(["restore", file], database);
    expect(output).toMatch(/every sign-in and code has ended.*Check the team/);
    await startAgain();
    expect(await outcome(admin.send(FRIDAY_LIST))).toBe("401 unauthenticated");
    const invited = { email: "mia@example.com", password: PASSWORD, code };
    expect(await outcome(nobody.send("POST /auth/signin", invited))).toBe("401 wrong_code");
    expect(await (await nobody.signIn(OWNER)).ask(FRIDAY_LIST)).toEqual([saved]);
  });

  test.each([
    ["is no database", (file) => copyFileSync("package.json", file), "not a usable backup"],
    [
      "is cut off",
      (file) => writeFileSync(file, readFileSync(file).subarray(0, -8192)),
      "not a usable backup",
    ],
    ["has a damaged page", (file) => damageTable(file, "reservations"), "not a usable backup"],
    [
      "has a wrong index",
      (file) => damageIndex(file, "membersByEmail", OWNER),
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
    await expect(restoreFrom(file, readSettings(database))).rejects.toThrow(line);
    expect(await query("select id from reservations")).toEqual([{ id: saved.id }]);
  });

  test.each([
    ["a sound database", () => {}],
    ["one whose reservations are damaged", (file) => damageTable(file, "reservations")],
  ])("carry removals, demotions, passwords and sign-outs over from %s", async (_, spoil) => {
    const { admin, nobody, code, team, database, file, stop, startAgain } = await withBackup(
      async (owner) => ({
        removed: await owner.hire("coadmin"),
        demoted: await owner.hire("admin"),
        forgetful: await owner.hire("staff"),
        signedOut: await owner.signIn(OWNER),
      })
    );
    await admin.ask(`DELETE /members/${team.removed.member.id}`);
    await admin.ask(`PATCH /members/${team.demoted.member.id}`, { role: "staff" });
    const renewal = await admin.ask(`POST /members/${team.forgetful.member.id}/code`);
    await nobody.signIn("staff@example.com", { ...renewal, password: "a new password" });
    await team.signedOut.ask("POST /auth/signout");
    await nobody.signIn("mia@example.com", { code });
    await stop();
    spoil(join(database.DATA_DIR, "lounge.db"));

    const { output } = await runLounge(["restore", file], database);
    expect(output).toContain("coadmin@example.com stays removed.");
    expect(output).toContain("admin@example.com stays demoted to staff.");
    expect(output).toContain("staff@example.com keeps the newer password.");
    expect(output).toContain("mia@example.com joined after the backup");
    await startAgain();
    for (const gone of [team.removed, team.forgetful, team.signedOut]) {
      expect(await outcome(gone.send(FRIDAY_LIST))).toBe("401 unauthenticated");
    }
    expect((await team.demoted.ask("GET /members/me")).role).toBe("staff");
    expect(await outcome(admin.send(FRIDAY_LIST))).toBe("200");
    await expect(nobody.signIn("coadmin@example.com")).rejects.toThrow("no_venue");
    await expect(nobody.signIn("staff@example.com")).rejects.toThrow("wrong_password");
    await expect(nobody.signIn("mia@example.com", { code })).rejects.toThrow("wrong_code");
    await nobody.signIn("staff@example.com", { password: "a new password" });
  });

  test("bring no erased guest back", async () => {
    const { admin, database, saved, file, stop, startAgain } = await withBackup();
    await admin.ask(`DELETE /guests/${saved.guestId}`);
    await stop();
    expect((await runLounge(["restore", file], database)).output).toContain("stay erased: 1.");
    const holding = filesHolding(database.DATA_DIR, [saved.guestName, saved.phone]);
    expect(holding.filter((name) => !name.startsWith("backups"))).toEqual([]);
    await startAgain();
    expect(await admin.ask(FRIDAY_LIST)).toEqual([]);
  });

  test.each([
    ["a sound database", () => {}],
    ["one whose guests are damaged", (file) => damageTable(file, "guests")],
  ])("know a guest who was deleted, booked again and was erased, from %s", async (_, spoil) => {
    const {
      admin,
      database,
      saved,
      team: mistake,
      file,
      stop,
      startAgain,
    } = await withBackup((admin) => admin.book({ guestName: "Can", phone: "0171 3920002" }));
    await Promise.all([admin.remove(saved), admin.remove(mistake)]);
    await admin.ask(`DELETE /guests/${(await admin.book()).guestId}`);
    await stop();
    spoil(join(database.DATA_DIR, "lounge.db"));
    for (const how of ["at first", "over its own result"]) {
      expect((await runLounge(["restore", file], database)).output, how).toContain("erased: 1.");
    }
    const holding = filesHolding(database.DATA_DIR, [saved.guestName, saved.phone]);
    expect(holding.filter((name) => !name.startsWith("backups"))).toEqual([]);
    await startAgain();
    expect(await admin.ask(FRIDAY_LIST)).toEqual([mistake]);
  });

  test("erase one who was only waiting then, or booked with a wrong number", async () => {
    const [waiter, phone] = [{ guestName: "Xaver", phone: "+491713920077" }, "0171 3920078"];
    const { admin, database, saved, file, stop, query } = await withBackup((admin) =>
      admin.ask("POST /waiting", { ...waiter, tableType: "okey", partySize: 2 })
    );
    for (const { guestId } of [await admin.book(waiter), await admin.edit(saved, { phone })]) {
      await admin.ask(`DELETE /guests/${guestId}`);
    }
    await stop();
    expect((await runLounge(["restore", file], database)).output).toContain("stay erased: 2.");
    expect(
      await query(`select id from reservations union select id from "waitingParties"`)
    ).toEqual([]);
  });

  test("spare a guest who was erased before the backup, and had booked again", async () => {
    const {
      admin,
      database,
      team: again,
      file,
      stop,
      startAgain,
    } = await withBackup(async (admin) => {
      await admin.ask(`DELETE /guests/${(await admin.list())[0].guestId}`);
      return admin.book();
    });
    await admin.remove(again);
    await stop();
    await runLounge(["restore", file], database);
    await startAgain();
    expect(await admin.ask(FRIDAY_LIST)).toEqual([again]);
  });

  test("clear an erased guest's walk-in, and spare a booking that has had a new guest since", async () => {
    const { admin, database, saved, team, file, stop, startAgain } = await withBackup(
      async (admin) => {
        const past = await admin.book({ phone: "0171 3920001", time: "10:00" });
        await admin.ask(`DELETE /guests/${past.guestId}`);
        const { guestName, phone, tableType, partySize } = guest();
        const party = await admin.ask("POST /waiting", { guestName, phone, tableType, partySize });
        await admin.ask(`POST /waiting/${party.id}/seat`);
        return admin.edit(past, { guestName: "Can", phone: "0171 3920002" });
      }
    );
    await admin.ask(`DELETE /guests/${saved.guestId}`);
    await stop();
    await runLounge(["restore", file], database);
    const holding = filesHolding(database.DATA_DIR, [saved.guestName, saved.phone]);
    expect(holding.filter((name) => !name.startsWith("backups"))).toEqual([]);
    await startAgain();
    expect(await admin.ask(FRIDAY_LIST)).toEqual([team]);
  });

  test("leave a venue its new admin when the backup's only one has gone", async () => {
    const { admin, nobody, database, file, stop, startAgain } = await withBackup();
    const successor = await admin.hire("admin");
    await successor.ask(`DELETE /members/${admin.member.id}`);
    await stop();
    await runLounge(["restore", file], database);
    await startAgain();
    expect(await outcome(admin.send(FRIDAY_LIST))).toBe("401 unauthenticated");
    expect((await nobody.signIn("admin@example.com")).member.role).toBe("admin");
  });

  test("need a server's folder or a named one", async () => {
    const { saved, file } = await withBackup();
    const elsewhere = scratchFolder();
    const unnamed = { ...readSettings({}), dataDir: join(elsewhere, "data") };
    await expect(restoreFrom(file, unnamed)).rejects.toThrow("holds no server's data");
    expect(readdirSync(elsewhere)).toEqual([]);
    expect(await runLounge(["restore", file], { DATA_DIR: elsewhere })).toMatchObject({
      exitCode: 0,
    });
    expect(querySqlite(join(elsewhere, "lounge.db"), "select id from reservations")).toEqual([
      { id: saved.id },
    ]);
  });

  test.runIf(process.getuid() === 0)("run as root leave all to the folder's owner", async () => {
    const { file } = await withBackup();
    const DATA_DIR = scratchFolder();
    chownSync(DATA_DIR, 4321, 4321);
    for (const how of ["into an empty folder", "over a database"]) {
      expect(await runLounge(["restore", file], { DATA_DIR }), how).toMatchObject({ exitCode: 0 });
    }
    const owners = readdirSync(DATA_DIR, { recursive: true }).map((name) => {
      const { uid, gid } = statSync(join(DATA_DIR, name));
      return `${uid}:${gid}`;
    });
    expect(new Set(owners)).toEqual(new Set(["4321:4321"]));
  });
});
