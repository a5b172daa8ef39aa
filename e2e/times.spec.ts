import { BOOKABLE_TIMES } from "@domain/booking-window";
import { FRIDAY, SATURDAY } from "@testing/fixtures";
import { button, pickStatus } from "@testing/screens";
import { expect, expectFigures, scrollListTo, test } from "./support/fixtures";

const entriesOf = (page) => page.getByTestId(/^(reservation-time|now-line)$/);
const chosenDay = (page) => page.getByRole("button", { pressed: true });

test("today and its times are the venue's, on a phone with another zone and a wrong clock", async ({
  device,
  owner,
  server,
}) => {
  await owner.book({ time: "23:00" });
  server.setClock("2027-01-15T21:30Z");
  const page = await device({
    timezoneId: "Europe/Istanbul",
    locale: "en-US",
    prepare: ({ clock }) => clock.install({ time: "2031-07-04T09:00Z" }),
  });
  await expect(chosenDay(page)).toHaveAttribute("data-testid", `day-${FRIDAY}`);
  await expect(entriesOf(page)).toHaveText(["Jetzt22:30", "23:00"]);
});

for (const [night, date, times, now, entries, countdown] of [
  [
    "spring",
    "2027-03-28",
    ["01:45", "03:00"],
    "00:50Z",
    ["01:45", "Jetzt01:50", "03:00"],
    "in 10 Min.",
  ],
  [
    "autumn",
    "2027-10-31",
    ["02:30", "03:00"],
    "01:10Z",
    ["02:30", "Jetzt02:10", "03:00"],
    "in 50 Min.",
  ],
]) {
  test(`times are right in the night of the ${night} clock change`, async ({
    device,
    owner,
    server,
  }) => {
    for (const time of times) await owner.book({ date, time });
    server.setClock(`${date}T${now}`);
    const page = await device({ timezoneId: "America/Los_Angeles" });
    await expect(entriesOf(page)).toHaveText(entries);
    await expect(page.getByTestId("reservation-row").last()).toContainText(countdown);
  });
}

test("the now line moves on, and rows keep their place when a status changes", async ({
  device,
  owner,
  server,
}) => {
  for (const [time, guestName] of [
    ["19:30", "Zeynep"],
    ["19:30", "Anna"],
    ["21:00", "Can"],
    ["19:00", "Bora"],
  ]) {
    await owner.book({ time, guestName });
  }
  const page = await device({ prepare: ({ clock }) => clock.install() });
  const rows = page.getByTestId("reservation-row");
  await expect(entriesOf(page)).toHaveText(["19:00", "Jetzt19:20", "19:30", "19:30", "21:00"]);
  await expect(rows).toContainText([
    "Bora20 Min. zu spät",
    "Zeynepin 10 Min.",
    "Annain 10 Min.",
    "Can",
  ]);
  await expect(page.getByTestId("next-up")).toContainText("19:30Zeynep+1");
  await expect(rows.first().getByRole("button").first()).toHaveAccessibleName(
    "19:00, Bora, 4 Personen, Normaler Tisch, Noch nicht da, 20 Min. zu spät, +49 171 3920012"
  );

  await pickStatus(page, "arrived", 1);
  // A leap of the clock would time the request out.
  await expect(page.getByTestId("toast")).toContainText("Zeynep: Angekommen");
  server.setClock(`${FRIDAY}T19:35+01:00`);
  await page.clock.fastForward("15:00");
  await expect(entriesOf(page)).toHaveText(["19:00", "19:30", "19:30", "Jetzt19:35", "21:00"]);
  await expect(rows).toContainText([
    "Bora35 Min.",
    /Zeynep\D/,
    "Anna5 Min. zu spät",
    "Canin 85 Min.",
  ]);
});

test("a 00:30 guest stays in sight, and today moves on at midnight", async ({
  device,
  owner,
  server,
}) => {
  await owner.book({ time: "23:30" });
  await owner.book({ date: SATURDAY, time: "00:30", guestName: "İlker" });
  await owner.book({ date: SATURDAY, time: "06:00" });
  server.setClock(`${FRIDAY}T23:58+01:00`);
  const page = await device({ prepare: ({ clock }) => clock.install() });
  await expect(entriesOf(page)).toHaveText(["23:30", "Jetzt23:58", "00:30"]);
  await expect(page.getByTestId("after-midnight")).toContainText("Nach Mitternacht · Samstag");
  await expect(page.getByTestId("next-up")).toContainText("00:30İlker");
  await expect(page.getByTestId("evening-before")).toBeHidden();

  server.setClock(`${SATURDAY}T00:01+01:00`);
  await page.clock.fastForward("03:00");
  await expect(entriesOf(page)).toHaveText(["23:30", "Jetzt00:01", "00:30", "06:00"]);
  await expect(page.getByTestId("evening-before")).toContainText("Nacht von Freitag auf Samstag");
  await expect(page.getByTestId("reservation-row").first()).toContainText(
    "23:30Ayşe Öz31 Min. zu spät"
  );
  await expect(chosenDay(page)).toHaveAttribute("data-testid", `day-${SATURDAY}`);
});

test("at midnight the rows in view stay where they are", async ({ device, owner, server }) => {
  await owner.book({ time: "02:00" });
  for (let hour = 12; hour < 24; hour++) await owner.book({ time: `${hour}:30` });
  for (const time of ["00:30", "01:00", "01:30", "02:00"])
    await owner.book({ date: SATURDAY, time });
  server.setClock(`${FRIDAY}T23:58+01:00`);
  const page = await device({ prepare: ({ clock }) => clock.install() });
  const time = page.getByTestId("reservation-time").filter({ hasText: "20:30" });
  await time.waitFor();
  await scrollListTo(page, 900);
  await time.click({ trial: true });
  const { y } = await time.boundingBox();

  server.setClock(`${SATURDAY}T00:01+01:00`);
  await page.clock.fastForward("03:00");
  await expect(chosenDay(page)).toHaveAttribute("data-testid", `day-${SATURDAY}`);
  // The leap times the socket out, and the banner moves the whole page until it is back.
  await expect(page.getByTestId("offline-banner")).toBeHidden();
  await time.click({ trial: true });
  expect(Math.abs((await time.boundingBox()).y - y)).toBeLessThan(1.5);
});

test("600 rows are virtualised, and Today finds the now line among them from another week", async ({
  device,
  owner,
}) => {
  for (let round = 0; round < 10; round++)
    await Promise.all(BOOKABLE_TIMES.slice(-60).map((time) => owner.book({ time })));
  const page = await device();
  await expectFigures(page, { tables: "600 / 14", guests: "2400" });
  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: 760 });
    await button(page, "Nächste Woche").click();
    await page.getByTestId("go-to-now").click();
    await page.waitForTimeout(1500);
    await expect(page.getByTestId("now-line")).toBeInViewport();
    expect(await page.getByTestId("reservation-row").count()).toBeLessThan(70);
  }
});

test("at 200 % text, Today finds the now line from another busy day", async ({ device, owner }) => {
  for (const time of ["17:00", "18:00", "19:00", "20:00", "21:00"]) {
    await Promise.all(
      [FRIDAY, FRIDAY, SATURDAY].map((date) => owner.book({ date, time, status: "arrived" }))
    );
  }
  const page = await device();
  await page.getByTestId(`day-${SATURDAY}`).click();
  await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
  await page.getByTestId("go-to-now").click();
  await page.waitForTimeout(1500);
  await expect(page.getByTestId("now-line")).toBeInViewport();
});
