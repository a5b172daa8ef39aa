import AxeBuilder from "@axe-core/playwright";
import { fridayAt, SATURDAY } from "@testing/fixtures";
import { button, field, openTab, pickStatus, saveForm, shown } from "@testing/screens";
import { NOTIFIED } from "./support/browser-state";
import { expect, expectFigures, test } from "./support/fixtures";

const YILMAZ = { guestName: "Ayşe Yılmaz", phone: "0171 3920012" };

async function search(page, text) {
  await page.getByTestId("open-search").click();
  await page.getByTestId("search-field").fill(text);
}

async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("a caller's booking is found, moved and cancelled, and found offline too", async ({
  device,
  owner,
  server,
}) => {
  const party = await owner.book({ ...YILMAZ, date: "2027-03-06" });
  await owner.book({
    guestName: "Jörg Müller",
    phone: "0151 5550000",
    date: SATURDAY,
    time: "21:00",
  });
  const page = await device();
  const addresses = [];
  page.on("request", (request) => addresses.push(request.url()));

  await search(page, "yilmaz");
  await expect(page.getByTestId("search-field")).toBeFocused();
  await expect(shown(page, "reservation-row")).toHaveText([/20:00.*Ayşe Yılmaz.*6\. März/s]);
  await expectAccessible(page);
  await shown(page, "reservation-time").click();
  await button(page, "Bearbeiten").click();
  await page.getByTestId("form-time-21:30").click();
  await saveForm(page);
  expect(await owner.list(party.date)).toMatchObject([{ time: "21:30" }]);

  await page.goto("/");
  await search(page, "0012");
  await expect(shown(page, "reservation-time")).toHaveText(["21:30"]);
  await pickStatus(page, "cancelled");
  await expect(shown(page, "reservation-status")).toContainText("Storniert");
  await expect(shown(page, "guest-link")).toContainText("1× storniert");
  expect(addresses.join()).not.toMatch(/yilmaz|3920012/i);

  await server.stop();
  await page.getByTestId("search-field").fill("mueller");
  await expect(page.getByText(/Gesucht wird nur in den Tagen/)).toBeVisible();
  await expect(shown(page, "reservation-row")).toHaveText([/21:00.*Jörg Müller/s]);
});

test("those who have left tonight don't stand above the coming bookings", async ({
  device,
  owner,
  server,
}) => {
  const { id } = await owner.book({ ...YILMAZ, time: "17:00", status: "arrived" });
  await owner.ask(`POST /reservations/${id}/left`, { left: true });
  await owner.book({ ...YILMAZ, time: "18:00", status: "cancelled" });
  await owner.book({ ...YILMAZ, time: "19:00" });
  await owner.book({ ...YILMAZ, time: "22:00", status: "cancelled" });
  server.setClock(fridayAt("19:30"));
  const page = await device();
  await search(page, "yilmaz");
  await expect(shown(page, "reservation-time")).toHaveText(["19:00", "22:00", "18:00", "17:00"]);
});

test("an erased guest leaves every device and its tray, and the counts stay", async ({
  device,
  owner,
}) => {
  const { guestId } = await owner.book({ ...YILMAZ, time: "18:00", status: "arrived" });
  const { member } = await owner.hire("staff");
  const colleague = await device({ as: member.email, ...NOTIFIED });
  await owner.book({ ...YILMAZ, date: SATURDAY });
  await colleague.waitForFunction(() => window.lastNotification);
  await colleague.evaluate(() => (window.lastNotification.close = () => (window.wasClosed = true)));

  const page = await device();
  await search(page, "yil");
  await shown(page, "guest-link").click();
  await field(page, "Notiz zum Gast").fill("Nussallergie");
  await button(page, "Notiz speichern").click();
  await expect(shown(colleague, "guest-mark-note")).toHaveCount(1);
  await expect.poll(() => stored(colleague)).toContain("Nussallergie");
  await expectAccessible(page);

  await button(page, "Gast löschen").click();
  await expect(page.getByRole("dialog")).toContainText(/1 kommende .*1 frühere/s);
  await button(page, "Endgültig löschen").click();
  for (const each of [page, colleague]) {
    await expect.poll(() => stored(each)).not.toMatch(/Yılmaz|3920012|Nussallergie/);
    await expect(each.locator("body")).not.toContainText("Yılmaz");
    await expectFigures(each, { percent: "7 %" });
  }
  await colleague.waitForFunction(() => window.wasClosed);
  expect((await owner.send(`GET /guests/${guestId}`)).status).toBe(404);
  await search(page, "yil");
  await expect(page.getByText("Nichts gefunden für „yil“")).toBeVisible();
});

test("a period shows how many guests it erases, and then erases them", async ({
  device,
  owner,
  server,
}) => {
  server.setClock("2026-10-20T12:00Z");
  await owner.book({ ...YILMAZ, date: "2026-10-20" });
  server.setClock(fridayAt("19:20") + 14 * 86_400_000);
  await owner.book({ guestName: "Jörg Müller", phone: "0151 5550000", date: "2027-02-01" });
  const page = await device();
  await openTab(page, "Einstellungen");
  await page.getByRole("button", { name: /Gästedaten aufbewahren/ }).click();
  await page.getByRole("radio", { name: "6 Monate", exact: true }).click();
  await expect(page.getByText("Derzeit betrifft das keinen Gast.")).toBeVisible();
  await page.getByRole("radio", { name: "3 Monate", exact: true }).click();
  await expect(page.getByText("Damit wird jetzt 1 Gast endgültig gelöscht.")).toBeVisible();
  await button(page, "Speichern und löschen").click();
  await expect(page.getByRole("button", { name: /Gästedaten aufbewahren/ })).toContainText(
    "3 Monate"
  );
  await expect.poll(() => owner.list("2026-10-20")).toMatchObject([{ guestName: "" }]);
  expect(await owner.list("2027-02-01")).toMatchObject([{ guestName: "Jörg Müller" }]);
});
