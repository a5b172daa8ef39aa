import { expect, test } from "vitest";
import { findZones } from "@domain/zone-search";
import { CITY_NAMES, FORMER_IDS } from "@server/services/zones/names";
import { openLounge } from "@testing/vitest/lounge";

test("each zone is listed once, by its present name, with its offset at that moment", async () => {
  const { admin, setClock } = await openLounge();
  const find = async (wanted) =>
    (await admin.ask("GET /zones")).filter(({ id }) => wanted.test(id));
  expect(await find(/Kyiv|Kiev/)).toEqual([
    {
      id: "Europe/Kyiv",
      formerIds: ["Europe/Kiev", "Europe/Uzhgorod", "Europe/Zaporozhye"],
      city: { de: "Kiew", tr: "Kiev" },
      country: { de: "Ukraine", tr: "Ukrayna" },
      minutes: 120,
    },
  ]);
  expect(await find(/Kathmandu|Johns/)).toMatchObject([{ minutes: -210 }, { minutes: 345 }]);
  setClock("2027-03-28T01:00:00Z");
  expect(await find(/Berlin/)).toMatchObject([{ minutes: 120, country: { tr: "Almanya" } }]);
  expect(await admin.ask("GET /venue/timezones")).toContain("Europe/Kyiv");
  expect((await admin.ask("PATCH /venue", { timezone: "Europe/Kyiv" })).timezone).toBe(
    "Europe/Kyiv"
  );
});

test("the tables of names speak only of zones that are listed", async () => {
  const { admin } = await openLounge();
  const ids = (await admin.ask("GET /zones")).map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(Object.keys(FORMER_IDS)));
  expect(ids.map((id) => id.split("/").at(-1))).toEqual(
    expect.arrayContaining(Object.keys(CITY_NAMES))
  );
});

test("a zone is found by its present and former names, in German and Turkish too", async () => {
  const { admin } = await openLounge();
  const zones = await admin.ask("GET /zones");
  const searches = {
    "Europe/Kyiv": ["Kyiv", "kiev", "Kiew", "Ukraine", "UKRAYNA", "Uzhgorod", "europe/kiev"],
    "Europe/Istanbul": ["İSTANBUL", "ıstanbul", "Türkei", "turkiye"],
    "Europe/Zurich": ["Zürich", "zuerich", "Zürih", "İsviçre"],
    "Europe/Vienna": ["Wien", "Viyana", "Österreich"],
    "Europe/Berlin": ["Deutschland", "Almanya"],
    "Europe/Rome": ["Rom"],
    "Asia/Kolkata": ["Kolkata", "Calcutta", "Kalküta"],
    "America/New_York": ["new york"],
  };
  for (const [id, texts] of Object.entries(searches))
    for (const text of texts) expect(findZones(zones, text)[0]?.id, text).toBe(id);
  expect(findZones(zones, "%")).toEqual([]);
});
