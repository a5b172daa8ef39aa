import fc from "fast-check";
import { strFromU8, unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { describe, expect, onTestFinished, test } from "vitest";
import { shiftDay } from "@domain/days";
import { MEGABYTE } from "@domain/files/vocabulary";
import { NIGHT_TIMES } from "@domain/nights";
import { occupancyOf } from "@domain/occupancy";
import { STATUSES, TABLE_TYPES } from "@domain/vocabulary";
import { Client, openVenueAt, SignedInClient } from "@testing/client";
import { fetchExport, HEADINGS, manyRows, sendFile } from "@testing/files";
import { FRIDAY, fridayAt, SATURDAY } from "@testing/fixtures";
import { launchServer, LOUNGE_FROM_SOURCE, until } from "@testing/processes";
import {
  allowNotifications,
  listen,
  openLounge,
  outcome,
  ownDatabase,
  queryDatabase,
} from "@testing/vitest/lounge";

const FILE = `${HEADINGS};Tischart;Status
15.01.2027;20:00;Gül Öztürk;0171 3920001;4;OKEY;
15.01.2027;21:00;Käthe Strauß;0171 3920002;2;;Storniert
18.07.2025;19:00;Gül Öztürk;0171 3920001;6;;Angekommen
15.01.2027;22:00;Emre Yılmaz;12;2;;`;

const importInto = async (...request) => (await sendFile(...request)).body;
const namesOn = async (client, ...days) => (await client.list(...days)).map((r) => r.guestName);

describe("importing", () => {
  test("a dry run adds nothing, and the import adds what it showed, quietly", async () => {
    const { admin, setClock } = await openLounge();
    const device = await listen(await allowNotifications(await admin.hire("staff")));
    const problems = [{ row: 5, field: "phone", problem: "too_short" }];
    expect(await importInto(admin, FILE, "dryRun=true")).toMatchObject({
      id: null,
      added: 3,
      problems,
      preview: { past: 1, range: { from: "2025-07-18", to: FRIDAY } },
      rejected: [{ number: 5 }],
    });
    expect(await admin.list()).toEqual([]);

    const { id, ...counts } = await importInto(admin, FILE);
    expect(counts).toEqual({ added: 3, repeated: 0, problems });
    const [past] = await admin.list("2025-07-18");
    const [coming] = await admin.list();
    expect(past).toMatchObject({ startsAt: "2025-07-18T17:00:00.000Z", guestId: coming.guestId });
    expect(await admin.ask("GET /imports")).toMatchObject([{ id, state: "done", added: 3 }]);
    expect(await device.notificationKinds()).toEqual([]);
    expect(device.heard("days:changed")).toEqual([{ from: "2025-07-18", to: FRIDAY }]);
    expect(device.heard("reservation:changed")).toEqual([]);

    setClock(fridayAt("19:30"));
    expect(await device.hears("notification")).toMatchObject([{ kind: "reminder30" }]);
  });

  test("nothing is added twice: not at once, not after a move, not what was typed in", async () => {
    const { admin } = await openLounge();
    await admin.book({ guestName: "GÜL ÖZTÜRK", phone: "+491713920001" });
    const both = await Promise.all([importInto(admin, FILE), importInto(admin, FILE)]);
    expect(both.map(({ added }) => added).sort()).toEqual([0, 2]);

    await admin.edit((await admin.list())[1], { time: "23:00" });
    expect(await importInto(admin, FILE)).toMatchObject({ added: 0, repeated: 3 });

    const row = "16.01.2027;20:00;Mert;0171 3920001;4";
    const other = [
      `${HEADINGS};Notiz`,
      row,
      row,
      `${row};zweiter Tisch`,
      row.replace("Mert", "Ayşe"),
    ];
    expect(await importInto(admin, other.join("\n"))).toMatchObject({ added: 3, repeated: 1 });
  });

  test("a question names the option that answers it", async () => {
    const { admin } = await openLounge();
    const file = `${HEADINGS};Status\n02/03/2027;20:00;Mert;0171 3920001;4;Closed`;
    const { status, body } = await sendFile(admin, file);
    expect([status, body.fields]).toEqual([422, { dateOrder: "required", status: "required" }]);
    await sendFile(admin, file, "dateOrder=mdy&status=Closed:cancelled");
    expect(await admin.list("2027-02-03")).toMatchObject([{ status: "cancelled" }]);
  });

  test("a file of no use is refused with its cause", { timeout: 180_000 }, async () => {
    const { admin } = await openLounge();
    const workbook = await fetchExport(admin, `from=${FRIDAY}&to=${FRIDAY}&format=xlsx`);
    const bomb = zipSync(
      { "xl/worksheets/sheet1.xml": new Uint8Array(41 * MEGABYTE) },
      { level: 1 }
    );
    const lyingBomb = Buffer.from(bomb);
    lyingBomb.writeUInt32LE(100, lyingBomb.lastIndexOf("PK\x01\x02") + 24);
    const files = [
      [413, "too_large", new Uint8Array(10 * MEGABYTE + 1)],
      [413, "too_many_rows", `${HEADINGS}\n${"a;b\n".repeat(50_001)}`],
      [413, "too_many_columns", "a;".repeat(MEGABYTE)],
      [413, "too_large_unpacked", bomb],
      [422, "damaged", lyingBomb],
      [422, "damaged", workbook.subarray(0, 900)],
      [422, "damaged", '"'.repeat(10 * MEGABYTE)],
      [422, "pdf", "%PDF-1.7"],
      [422, "old_excel", Buffer.from("d0cf11e0a1b11ae1", "hex")],
      [422, "empty", HEADINGS],
      [422, "empty", ""],
    ];
    for (const [status, fault, file] of files) {
      expect(await sendFile(admin, file)).toMatchObject({ status, body: { fault } });
    }
    expect(await outcome(admin.send("POST /imports", {}))).toBe("415 unsupported_type");
    expect(await admin.ask("GET /imports")).toEqual([]);
  });

  test("undo keeps what was changed, says so, and leaves no guest behind", async () => {
    const { admin, query } = await openLounge({ env: { SIGNUP: "open" } });
    const { id } = await importInto(admin, FILE);
    await admin.setStatus((await admin.list())[0], "arrived");
    const stranger = await admin.signUp("other@example.com");
    expect(await outcome(stranger.send(`DELETE /imports/${id}`))).toBe("404 not_found");

    await Promise.all([admin.ask(`DELETE /imports/${id}`), admin.ask(`DELETE /imports/${id}`)]);
    expect(await namesOn(admin)).toEqual(["Gül Öztürk"]);
    expect(await admin.list("2025-07-18")).toEqual([]);
    expect(await admin.ask("GET /imports")).toMatchObject([{ state: "undone", kept: 1 }]);
    expect(await query("select phone from guests")).toEqual([{ phone: "+491713920001" }]);
    expect(await importInto(admin, FILE)).toMatchObject({ added: 2, repeated: 1 });
  });

  test("a kill leaves all of an import or none of it", async () => {
    const database = await ownDatabase();
    const start = async () => {
      const server = await launchServer(LOUNGE_FROM_SOURCE, { ...database, RATE_LIMIT: "0" });
      onTestFinished(() => server.stop());
      return server;
    };
    const first = await start();
    const owner = await openVenueAt(first.url);
    const sending = Promise.allSettled([sendFile(owner, manyRows(10_000, 2025))]);
    await until(async () => (await owner.ask("GET /imports"))[0]?.added);
    await first.stop("SIGKILL");
    await sending;
    // PostgreSQL may be shared, so its lease has to run out first.
    if (database.DATABASE_URL)
      await queryDatabase(database, `update imports set "touchedAt" = '2020'`);

    const again = new SignedInClient((await start()).url, owner);
    const { state } = await until(async () =>
      (await again.ask("GET /imports")).find(({ state }) => ["done", "failed"].includes(state))
    );
    const [{ count }] = await queryDatabase(database, "select count(*) as count from reservations");
    expect(Number(count)).toBe(state === "done" ? 10_000 : 0);
  });
});

describe("exporting", () => {
  test("Excel gets letters, dates and numbers whole, and no formula", async () => {
    const { admin } = await openLounge();
    await admin.book({ guestName: "Işık Müller", date: "2027-01-17", time: "23:30" });
    await admin.book({ guestName: "=1+1", note: "<b> & _x0041_" });
    await admin.book({ date: "2027-01-18" });
    const range = "from=2027-01-11&to=2027-01-17";

    const lines = (await fetchExport(admin, `${range}&language=tr`)).toString().split("\r\n");
    expect(lines).toEqual([
      expect.stringMatching(/^\ufeffTarih;Saat;Ad Soyad;Telefon;Kişi Sayısı;/),
      expect.stringContaining("15.01.2027;20:00;'=1+1;'+491713920012;4;Normal;Gelmedi;"),
      expect.stringContaining("17.01.2027;23:30;Işık Müller;"),
      "",
    ]);

    const workbook = await fetchExport(admin, `${range}&format=xlsx`);
    const [{ data }] = await readWorkbook(workbook);
    expect(data[1].slice(0, 5)).toEqual([new Date(FRIDAY), "20:00", "=1+1", "+491713920012", 4]);
    expect(data[1]).toContain("<b> & _x0041_");
    expect(strFromU8(unzipSync(workbook)["xl/worksheets/sheet1.xml"])).not.toContain("<f>");
  });

  const text = (maxLength) =>
    fc.oneof(
      fc.string({ unit: "grapheme", minLength: 1, maxLength }),
      fc.string({ unit: fc.constantFrom(..."=+-@'\";,\n\t aİ0"), minLength: 1, maxLength }),
      fc.constantFrom("-", "NULL", "007", "Datum", "_x000D_", "sep=;")
    );
  const booking = fc.record({
    guestName: text(8),
    note: fc.option(text(30)),
    phone: fc.constantFrom("+491713920012", "+905320000002", "+390600000001", "+999123456"),
    partySize: fc.integer({ min: 1, max: 20 }),
    tableType: fc.constantFrom(...TABLE_TYPES),
    status: fc.constantFrom(...STATUSES),
    date: fc.integer({ min: 0, max: 3 }).map((days) => shiftDay(FRIDAY, days)),
    time: fc.constantFrom(...NIGHT_TIMES),
    minutes: fc.option(fc.constantFrom(15, 120, 720)),
    tableNumbers: fc.uniqueArray(fc.integer({ min: 1, max: 999 }), { maxLength: 3 }),
  });

  test("our own export imports again with nothing lost", async () => {
    const { admin, nobody, setClock } = await openLounge({
      env: { SIGNUP: "open", RATE_LIMIT: "0" },
    });
    const samples = fc.sample(booking, { seed: 2027, numRuns: 150 });
    const booked = await Promise.allSettled(
      [...samples, ...samples.slice(0, 5)].map((b) => admin.book(b))
    );
    expect(booked.filter(({ status }) => status === "fulfilled").length).toBeGreaterThan(100);
    const left = await admin.book({ time: "11:00", status: "arrived" });
    await admin.ask(`POST /reservations/${left.id}/left`, { left: true });
    const erased = await admin.book({ time: "10:00", phone: "0171 3920099", status: "arrived" });
    setClock(fridayAt("12:00") + 10 * 86_400_000);
    await admin.ask(`DELETE /guests/${erased.guestId}`);

    const contentOf = async (client) =>
      (await client.list(FRIDAY, "2027-01-20"))
        .map((stored) => JSON.stringify(stored, [...Object.keys(samples[0]), "leftAt", "startsAt"]))
        .sort();
    for (const options of ["format=csv&language=de", "format=xlsx&language=tr"]) {
      const file = await fetchExport(admin, `from=2000-01-01&to=2030-01-01&${options}`);
      const other = await new Client(nobody.url).signUp(`${crypto.randomUUID()}@example.com`);
      expect(await importInto(other, file)).toMatchObject({ repeated: 0, problems: [] });
      expect(await contentOf(other)).toEqual(await contentOf(admin));
      expect(await importInto(admin, file)).toMatchObject({ added: 0, problems: [] });
    }
  });

  test("a range longer than a page comes whole", async () => {
    const { admin } = await openLounge();
    await sendFile(admin, manyRows(2500, 2025));
    const file = await fetchExport(admin, "from=2025-01-01&to=2025-12-31&format=xlsx");
    const [{ data }] = await readWorkbook(file);
    expect(new Set(data.slice(1).map((cells) => cells.at(-1))).size).toBe(2500);
    expect(data).toHaveLength(2501);
  });
});

test("the review counts as the card does, and no-shows by the night", async () => {
  const { admin, setClock } = await openLounge();
  await admin.book({ status: "arrived", tableType: "okey", time: "20:15" });
  await admin.book({ status: "cancelled" });
  await admin.book({ partySize: 2, tableType: "okey" });
  await admin.book({ date: SATURDAY, time: "00:30" });
  await admin.book({ date: SATURDAY });
  await admin.ask("POST /walk-ins", { tableType: "game", partySize: 3 });
  const review = (from = FRIDAY) => admin.ask(`GET /review?from=${from}&to=${SATURDAY}`);

  const { total, guests } = occupancyOf(await admin.list(), admin.venue);
  const { days, hours } = await review();
  expect(days).toEqual([
    { date: FRIDAY, reservations: total.occupied, guests, cancelled: 1, noShows: 0, walkIns: 1 },
    { date: SATURDAY, reservations: 2, guests: 8, cancelled: 0, noShows: 0, walkIns: 0 },
  ]);
  expect(hours.map((each) => Object.values(each).join(" ")).sort()).toEqual([
    "game 4 12 1",
    "normal 4 0 1",
    "normal 5 20 1",
    "okey 4 20 2",
  ]);

  // Nobody was marked arrived on Saturday night, so its guest is no no-show.
  setClock("2027-01-18T12:00Z");
  expect((await review()).days.map(({ noShows }) => noShows)).toEqual([1, 1]);
  expect((await review(SATURDAY)).days[0].noShows).toBe(1);
  const tooLong = await admin.send("GET /review?from=2026-01-01&to=2027-01-02");
  expect(tooLong.body.fields).toEqual({ to: "range_too_long" });
});
