import { NOTIFIED, shownNotifications, UNAVAILABLE } from "./support/browser-state";
import { SATURDAY } from "@testing/fixtures";
import { button, field, shown, startReservation } from "@testing/screens";
import { expect, expectFigures, test } from "./support/fixtures";

const fullWarning = (page) => page.getByText("keiner mehr frei");
const okeyChoice = (page) => page.getByRole("radio", { name: "OKEY" });

async function save(page) {
  await button(page, "Speichern").click();
  await expect(button(page, "Speichern")).toBeHidden();
}

test("free tables follow the chosen date, and the warning appears when another takes the last", async ({
  device,
  owner,
}) => {
  await owner.book({ tableType: "okey" });
  const page = await device();
  await startReservation(page);
  await okeyChoice(page).click();
  await expect(okeyChoice(page)).toContainText("1 frei");
  await expect(fullWarning(page)).toBeHidden();
  await owner.book({ tableType: "okey" });
  await expect(fullWarning(page)).toBeVisible();
  await field(page, "Datum").fill("2027-06-12");
  await expect(okeyChoice(page)).toContainText("2 frei");
  await expect(fullWarning(page)).toBeHidden();
});

test("moving onto a full type warns and saves, and editing a note there doesn't warn", async ({
  device,
  owner,
}) => {
  const [seated] = await Promise.all([
    owner.book({ tableType: "okey" }),
    owner.book({ tableType: "okey" }),
  ]);
  const third = await owner.book({ tableType: "okey", date: SATURDAY });
  const page = await device();
  await page.goto(`/booking/${seated.id}/edit`);
  await field(page, "Notiz (optional)").fill("Fenster");
  await expect(okeyChoice(page)).toContainText("voll");
  await expect(fullWarning(page)).toBeHidden();
  await save(page);

  await page.goto(`/booking/${third.id}/edit`);
  await field(page, "Datum").fill("2027-01-15");
  await expect(fullWarning(page)).toBeVisible();
  await save(page);
  await expectFigures(page, { okey: "3 / 2" });
});

test("a save whose reply times out is one reservation and one notification, with the correction", async ({
  device,
  owner,
}) => {
  await owner.hire("staff");
  const colleague = await device({ ...NOTIFIED, as: "staff@example.com" });
  const page = await device();
  let saves = 0;
  await page.route("**/reservations", (route) =>
    saves++ === 0 ? route.fetch() : route.continue()
  );
  await startReservation(page);
  await button(page, "Speichern").click();
  await expect(page.getByTestId("spinner")).toBeVisible();
  await expect(page.getByText("Der Server ist nicht erreichbar.")).toBeVisible();
  await field(page, "Personen").fill("6");
  await save(page);
  expect(await owner.list()).toMatchObject([{ guestName: "Ayşe Öz", partySize: 6 }]);
  await expectFigures(colleague, { tables: "1 / 14", guests: "6" });
  expect(await shownNotifications(colleague)).toHaveLength(1);
});

test("a refused save keeps what was typed, and leaving asks first", async ({ device, owner }) => {
  const page = await device();
  await page.route("**/reservations", (route) => route.fulfill(UNAVAILABLE));
  await startReservation(page);
  await button(page, "Speichern").click();
  await expect(page.getByText("Der Server ist gerade nicht bereit.")).toBeVisible();
  await page.goBack();
  await button(page, "Abbrechen").click();
  await expect(field(page, "Name des Gastes")).toHaveValue("Ayşe Öz");
  await button(page, "Zurück").click();
  await button(page, "Verwerfen").click();
  await expect(page.getByText("Keine Reservierungen für diesen Tag")).toBeVisible();
  expect(await owner.list()).toEqual([]);
});

test("two people who edit different fields both keep their change", async ({ device, owner }) => {
  const party = await owner.book();
  const page = await device();
  await page.getByTestId("reservation-time").click();
  await button(page, "Bearbeiten").click();
  await field(page, "Name des Gastes").fill("<img src=x> %{name} $&");
  await owner.edit(party, { partySize: 7 });
  await save(page);
  expect(await owner.list()).toMatchObject([{ guestName: "<img src=x> %{name} $&", partySize: 7 }]);
  await button(page, "Zurück").click();
  await expect(page.getByTestId("reservation-call")).toHaveAccessibleName(
    "<img src=x> %{name} $& anrufen"
  );
});

test("half past midnight today offers tomorrow, and a Turkish mobile offers +90", async ({
  device,
  owner,
}) => {
  const page = await device();
  await startReservation(page);
  await field(page, "Uhrzeit").selectOption("00:30");
  await expect(page.getByText("Diese Uhrzeit ist heute schon vorbei.")).toBeVisible();
  await button(page, "Auf Samstag legen").click();
  await field(page, "Telefon").fill("0532 123 45 67");
  await expect(page.getByText("Gewählt wird +49 5321234567")).toBeVisible();
  await page.getByText("Türkisches Handy?").click();
  await save(page);
  expect(await owner.list(SATURDAY)).toMatchObject([{ time: "00:30", phone: "+905321234567" }]);
});

test("a past date, an empty one and a skipped time are errors at their fields", async ({
  device,
  owner,
}) => {
  const page = await device();
  await startReservation(page);
  await field(page, "Uhrzeit").selectOption("02:30");
  for (const [date, label, error] of [
    ["2027-01-14", "Datum", "Das Datum liegt in der Vergangenheit."],
    ["", "Datum", "Bitte ausfüllen."],
    ["2027-03-28", "Uhrzeit", "Diese Uhrzeit entfällt wegen der Zeitumstellung."],
  ]) {
    await field(page, "Datum").fill(date);
    await button(page, "Speichern").click();
    await expect(page.getByRole("alert")).toHaveText([error]);
    await expect(field(page, label)).toHaveAttribute("aria-invalid", "true");
  }
  expect(await owner.list("2027-01-01", "2027-03-31")).toEqual([]);
});

test("the detail shows history live, and says so when the reservation is deleted elsewhere", async ({
  device,
  owner,
}) => {
  const party = await owner.book({ note: "Torte um 22 Uhr" });
  const shiftLead = await owner.hire("coadmin", "deniz@example.com");
  const [reader, editor] = [await device(), await device()];
  await reader.getByTestId("reservation-time").click();
  await expect(reader.getByText("Torte um 22 Uhr")).toBeVisible();
  await shiftLead.setStatus(party, "arrived");
  await expect(reader.getByTestId("history-entry")).toHaveText(["19:20denizAngekommen"]);

  await editor.getByTestId("reservation-time").click();
  await button(editor, "Bearbeiten").click();
  await button(editor, "Reservierung löschen").click();
  expect(await owner.list()).toHaveLength(1);
  await button(editor, "Löschen").click();
  await expect(shown(editor, "occupancy-percent")).toHaveText("0 %");
  await expect(reader.getByText("Diese Reservierung wurde gelöscht")).toBeVisible();
});

test("with a keyboard over half the screen, the last field and Save are both in view", async ({
  device,
  owner,
}) => {
  const page = await device({ viewport: { width: 320, height: 300 } });
  await startReservation(page);
  await field(page, "Notiz (optional)").fill("Fenster");
  await expect(field(page, "Notiz (optional)")).toBeInViewport();
  await expect(button(page, "Speichern")).toBeInViewport({ ratio: 1 });
  await save(page);
  expect(await owner.list()).toMatchObject([{ note: "Fenster" }]);
});
