import { storedText, UNAVAILABLE } from "./support/browser-state";
import { FRIDAY, SATURDAY } from "@testing/fixtures";
import { button, field, saveForm, shown, startReservation } from "@testing/screens";
import { expect, expectFigures, test } from "./support/fixtures";

const fullWarning = (page) => page.getByText("keiner mehr frei");
const okeyChoice = (page) => page.getByRole("radio", { name: "OKEY" });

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
  await expect(okeyChoice(page)).toContainText("1 frei");
  await expect(fullWarning(page)).toBeHidden();
  await saveForm(page);

  await page.goto(`/booking/${third.id}/edit`);
  await field(page, "Datum").fill("2027-01-15");
  await expect(fullWarning(page)).toBeVisible();
  await saveForm(page);
  await expectFigures(page, { okey: "3 / 2" });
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
  await saveForm(page);
  expect(await owner.list()).toMatchObject([{ note: "Fenster" }]);
});

test("the chips answer a caller by the clock, within the opening hours", async ({
  device,
  owner,
}) => {
  const hours = { opens: "18:00", closes: "03:00" };
  const hoursByWeekday = [null, hours, hours, hours, hours, hours, hours];
  await owner.ask("PATCH /venue", { stayOkey: 180, hoursByWeekday });
  for (const tableNumbers of [[1], [2]])
    await owner.book({ tableType: "okey", time: "21:00", phone: "030 23125012", tableNumbers });
  const page = await device();
  const chip = (time) => page.getByTestId(`form-time-${time}`);
  await startReservation(page);
  await okeyChoice(page).click();
  await expect(chip("20:00")).toHaveText("20:00voll");
  await expect(chip("20:00")).toBeInViewport();
  await expect(chip("02:45")).toHaveText("02:452 frei");
  await expect(chip("19:00").or(chip("03:00"))).toHaveCount(0);

  await button(page, "Frei um 00:00").click();
  await expect(chip("00:00")).toBeInViewport();
  await expect(page.getByText("(Nacht von Freitag auf Samstag)")).toBeVisible();
  await page.getByTestId("form-day-2027-01-18").click();
  await expect(page.getByText("In dieser Nacht ist geschlossen.")).toBeVisible();
  await page.getByTestId(`form-day-${FRIDAY}`).click();
  await chip("19:30").click();
  await page.getByRole("button", { name: /^Dauer/ }).click();
  await page.getByTestId("stay-90").click();
  await expect(page.getByText(/Um 19:30 ist noch einer frei. Der Tag .*2 \/ 2/)).toBeVisible();
  await expect(fullWarning(page)).toBeHidden();
  await page.getByRole("button", { name: /Ohne Tisch/ }).click();
  await page.getByTestId("choose-table-2").click();
  await saveForm(page);
  expect((await owner.list())[0]).toMatchObject({ time: "19:30", minutes: 90, tableNumbers: [2] });

  await shown(page, "reservation-time").first().click();
  await expect(
    page.getByText("bis 21:00", { exact: true }).filter({ visible: true })
  ).toBeVisible();
  await page.getByTestId("extend-stay").click();
  await expect(page.getByText(/Tisch 2 hat auch/).filter({ visible: true })).toBeVisible();
});

test("a gap of the timeline and Book again fill the form from its address", async ({
  device,
  owner,
}) => {
  const earlier = await owner.book({ guestName: "Mert Işık", tableType: "game", partySize: 6 });
  const page = await device();
  await page.goto(
    `/booking/new?like=${earlier.id}&date=${SATURDAY}&time=00:30&tableType=okey&tableNumber=2`
  );
  await saveForm(page);
  expect(await owner.list(SATURDAY)).toMatchObject([
    { guestName: "Mert Işık", partySize: 6, time: "00:30", tableType: "okey", tableNumbers: [2] },
  ]);
  await page.goto("/booking/new?date=soon&time=25:00&tableType=sofa&tableNumber=-1");
  await expect(field(page, "Datum")).toHaveValue(FRIDAY);
  await expect(field(page, "Uhrzeit")).toHaveValue("20:00");
  await page.getByTestId("form-time-20:30").tap();
  await expect(field(page, "Uhrzeit")).toHaveValue("20:30");
  await button(page, "Zurück").click();
  await expect(page.getByTestId("form-save")).toBeHidden();
});

test("half past midnight is tonight's, on another day Save asks, and a Turkish mobile offers +90", async ({
  device,
  owner,
}) => {
  const page = await device();
  await startReservation(page);
  await field(page, "Uhrzeit").selectOption("12:00");
  await expect(page.getByText("Diese Uhrzeit ist heute schon vorbei.")).toBeVisible();
  await field(page, "Uhrzeit").selectOption("00:30");
  await field(page, "Telefon").fill("0532 123 45 67");
  await expect(page.getByText("Gewählt wird +49 5321234567")).toBeVisible();
  await page.getByText("Türkisches Handy?").click();
  await saveForm(page);
  expect(await owner.list(SATURDAY)).toMatchObject([{ time: "00:30", phone: "+905321234567" }]);

  await startReservation(page);
  await page.getByTestId("form-day-2027-01-21").click();
  await field(page, "Uhrzeit").selectOption("00:30");
  await page.getByTestId("form-save").click();
  await expect(
    page.getByRole("button", { name: /Nacht von Mittwoch auf Donnerstag/ })
  ).toBeVisible();
  await page.getByRole("dialog").getByText("Nacht von Donnerstag auf Freitag").click();
  await expect(page.getByTestId("form-save")).toBeHidden();
  expect(await owner.list("2027-01-21", "2027-01-22")).toMatchObject([{ date: "2027-01-22" }]);
});

test("a past date, an empty one and a skipped time are errors in view, and go when mended", async ({
  device,
  owner,
}) => {
  const page = await device({ viewport: { width: 360, height: 640 } });
  const errors = page.getByRole("alert");
  await startReservation(page);
  for (const [date, error] of [
    ["2027-01-14", "Das Datum liegt in der Vergangenheit."],
    ["", "Bitte ausfüllen."],
  ]) {
    await field(page, "Datum").fill(date);
    await field(page, "Name des Gastes").click();
    await page.getByTestId("form-save").click();
    await expect(errors).toHaveText([error]);
    await expect(errors).toBeInViewport({ ratio: 1 });
    await expect(field(page, "Datum")).toHaveAttribute("aria-invalid", "true");
  }
  await field(page, "Uhrzeit").selectOption("02:30");
  await field(page, "Datum").fill("2027-03-28");
  await page.getByTestId("form-save").click();
  await page.getByRole("dialog").getByText("Nacht von Samstag auf Sonntag").click();
  await expect(errors).toHaveText(["Diese Uhrzeit entfällt wegen der Zeitumstellung."]);
  await expect(field(page, "Uhrzeit")).toHaveAttribute("aria-invalid", "true");
  await field(page, "Datum").fill("2027-03-27");
  await expect(errors).toHaveCount(0);
  expect(await owner.list("2027-01-01", "2027-03-31")).toEqual([]);
});

test("a reload and a restart keep the form, and its note grows", async ({ device, owner }) => {
  await owner.setCapacities(0, 0, 0);
  const page = await device();
  const note = field(page, "Notiz (optional)");
  await startReservation(page);
  await expect(page.getByRole("alert").filter({ visible: true })).toHaveCount(0);
  await note.fill("Torte\nKerzen\nFenster\nHochstuhl\nRuhig");
  expect(await note.evaluate((area) => area.scrollHeight - area.clientHeight)).toBe(0);
  await expect.poll(() => storedText(page)).toContain("Ruhig");
  await page.reload();
  await expect(note).toHaveValue(/Ruhig/);
  await page.goto("/");
  await button(page, "Weiter").click();
  await expect(field(page, "Name des Gastes")).toHaveValue("Ayşe Öz");
  await button(page, "Neu anfangen").click();
  await expect(field(page, "Name des Gastes")).toHaveValue("");
  await expect.poll(() => storedText(page)).not.toContain("Ayşe");
});
