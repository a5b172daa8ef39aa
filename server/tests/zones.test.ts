import { expect, test } from "vitest";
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
