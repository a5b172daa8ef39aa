import { expect, onTestFinished, test, vi } from "vitest";
import { FRIDAY, fridayAt } from "@testing/fixtures";
import { fieldsOf, FRIDAY_LIST, listen, openLounge } from "@testing/vitest/lounge";
import { BERLIN, CAPACITIES, fc } from "@testing/vitest/records";
import { wallClockAt } from "@domain/venue-time";
import { offsetsUntil, zoneNames } from "@server/infrastructure/zones";

test("capacities are 0 to 999, and each change raises the version", async () => {
  const { admin } = await openLounge();
  await admin.ask("PATCH /venue", CAPACITIES);
  const venue = await admin.ask("PATCH /venue", { capacityGame: 999, name: "Lale" });
  expect(venue).toEqual({
    ...admin.venue,
    ...CAPACITIES,
    capacityGame: 999,
    name: "Lale",
    version: 3,
  });
  expect(
    await fieldsOf(admin.send("PATCH /venue", { capacityGame: 1000, capacityOkey: -1 }))
  ).toEqual({ capacityGame: "out_of_range", capacityOkey: "out_of_range" });
  expect(await fieldsOf(admin.send("PATCH /venue", { timezone: "Europe/Atlantis" }))).toEqual({
    timezone: "unknown_zone",
  });
  expect(await admin.ask("GET /venue")).toEqual(venue);
});

test("the clock gives the server's time, and offsets from the venue's creation to three years ahead", async () => {
  const { admin, setClock } = await openLounge({ now: Date.parse("2026-12-01") });
  setClock(fridayAt("12:00"));
  const { now, offsets } = await admin.ask("GET /venue/clock");
  expect(now).toBe("2027-01-15T11:00:00.000Z");
  expect(offsets).toEqual(
    expect.arrayContaining([...BERLIN, { from: "2029-10-28T01:00:00.000Z", minutes: 60 }])
  );
  const starts = offsets.map(({ from }) => from);
  expect(starts).toEqual(starts.toSorted());
});

test("a new zone keeps wall-clock times, derives each start again, and tells the devices", async () => {
  const { admin, nobody } = await openLounge({ now: fridayAt("17:40") });
  const rival = await nobody.signUp("rival@example.com");
  const [booked, untouched] = [await admin.book(), await rival.book()];
  const device = await listen(admin);
  expect(await admin.ask("GET /venue/timezones")).toContain("Europe/Istanbul");

  await admin.ask("PATCH /venue", { timezone: "Europe/Istanbul" });
  const moved = { ...booked, startsAt: "2027-01-15T17:00:00.000Z", reminded30: true, version: 2 };
  expect(await admin.ask(FRIDAY_LIST)).toEqual([moved]);
  expect(await device.hears("days:changed")).toEqual([{ from: FRIDAY, to: FRIDAY }]);
  expect(await rival.ask(FRIDAY_LIST)).toEqual([untouched]);

  await admin.ask("PATCH /venue", { timezone: "Europe/Berlin" });
  expect(await admin.ask(FRIDAY_LIST)).toEqual([{ ...booked, version: 3 }]);
});

test("offsets agree with the zone database on both sides of each change, in any process zone", () => {
  vi.stubEnv("TZ", "America/Sao_Paulo");
  onTestFinished(() => vi.unstubAllEnvs());
  const unusual = [
    "Australia/Lord_Howe",
    "Africa/Casablanca",
    "America/St_Johns",
    "Pacific/Chatham",
    "Asia/Kathmandu",
    "UTC",
  ];
  fc.assert(
    fc.property(fc.constantFrom(...zoneNames()), (timeZone) => {
      const offsets = offsetsUntil(timeZone, Date.parse("2028-01-01"));
      for (const instant of offsets
        .filter(({ from }, place) => from > "2012" || place === offsets.length - 1)
        .flatMap(({ from }) => [
          Math.max(0, Date.parse(from) - 1),
          Date.parse(from),
          Date.parse("2028-07-01"),
        ])) {
        const { date, time } = wallClockAt(instant, offsets);
        expect(`${date} ${time}`).toBe(
          new Date(instant).toLocaleString("sv", { timeZone }).slice(0, 16)
        );
      }
    }),
    { numRuns: 60, examples: unusual.map((zone) => [zone]) }
  );
});
