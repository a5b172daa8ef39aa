import { readFileSync } from "node:fs";
import { AxeBuilder } from "@axe-core/playwright";
import { HEADINGS, sendFile } from "@testing/files";
import { FRIDAY, SATURDAY } from "@testing/fixtures";
import { button, field, shown, submitAccount } from "@testing/screens";
import { expect, expectFigures, test } from "./support/fixtures";

async function choose(page, content, name = "Liste.csv") {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: /^(Datei wählen|Andere Datei)$/ }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
}

const pick = (page, name) => page.getByRole("radio", { name }).click();

async function downloadBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), "utf8") };
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
}

test("a file is questioned, previewed, imported, corrected and undone", async ({
  device,
  owner,
}) => {
  const page = await device();
  await page.goto("/data/import");
  await choose(page, "%PDF-1.7", "Liste.pdf");
  await expect(page.getByRole("alert")).toContainText("Das ist ein PDF");

  const file = `Januar\nDatum;Uhrzeit;Name;Kontakt;Personen;Status;Kellner
15.01.2027;20:00;I\xfe\xfdk M\xfcller;0171 3920001;4;Closed;Ali
15.01.2027;00:30;Mert;0171 3920002;2;;Ali
15.01.2027;19:40;Lena;0171 3920003;3;;Ali`;
  await choose(page, Buffer.from(file, "latin1"));
  await pick(page, /Işık Müller/);
  await button(page, "Weiter").click();
  await expect(page.getByRole("alert")).toContainText("Wähle die Spalte für: Telefon");
  await field(page, "Kontakt").selectOption("phone");
  await button(page, "Übernehmen").click();
  await pick(page, /Nacht von Freitag auf Samstag/);
  await expect(button(page, "Weiter")).toBeDisabled();
  await pick(page, "Angekommen");
  await expectAccessible(page);
  await button(page, "Weiter").click();

  await expect(page.getByTestId("preview-row")).toHaveText([
    /20:00Işık Müller/,
    /00:30MertSamstag/,
  ]);
  await expect(page.getByText("Nicht übernommen: Kellner")).toBeVisible();
  await pick(page, /Nicht lesbar/);
  await expect(page.getByTestId("rejected-row")).toContainText("Zeile 5Uhrzeit:");
  await expectAccessible(page);
  expect(await owner.list()).toEqual([]);

  // The reply is lost, and the screen learns the outcome from the list of imports.
  await page.route(/imports\?.*id=/, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, "2 Reservierungen importieren").dblclick();
  await expect(page.getByTestId("import-line")).toContainText("2 Reservierungen importiert");

  const rejected = await downloadBy(page, "Zeilen herunterladen");
  await choose(
    page,
    rejected.text.replace("19:40", "19:45").replace("Kontakt", "Handy"),
    "Neu.csv"
  );
  await button(page, "1 Reservierung importieren").click();
  await expect(page.getByText("1 Reservierung importiert")).toBeVisible();

  await owner.edit((await owner.list(SATURDAY))[0], { partySize: 5 });
  const first = page.getByTestId("import-line").last();
  await button(first, "Rückgängig").click();
  await button(page.getByRole("dialog"), "Rückgängig").click();
  await expect(first).toContainText("1 Reservierung wurde inzwischen geändert und bleibt.");
  await button(page, "Ansehen").click();
  await expectFigures(page, { percent: "7 %" });
  await expect(shown(page, "reservation-row")).toHaveText([/Lena/, /Mert/]);
});

test("an import whose reply hangs holds up no further file", async ({ device, owner }) => {
  const page = await device();
  await page.goto("/data/import");
  await page.route(/imports\?.*id=/, (route) => route.fetch(), { times: 1 });
  for (const name of ["Mert", "Lena"]) {
    await choose(page, `${HEADINGS}\n15.01.2027;20:00;${name};0171 3920001;4`);
    await expect(page.getByTestId("preview-row")).toContainText(name);
    await button(page, "1 Reservierung importieren").click();
    await expect(page.getByTestId("preview-row")).toBeHidden();
  }
  await expect.poll(() => owner.list()).toHaveLength(2);
});

test("a range is exported in the chosen language", async ({ device, owner }) => {
  await owner.book({ guestName: "Işık Müller" });
  // As a phone's app opens it: in a browser that has not signed in yet.
  const page = await device({ as: null });
  await page.goto("/data/export");
  await submitAccount(page);
  await field(page, "Bis einschließlich").fill("2026-12-31");
  await expect(page.getByText("Das Ende liegt vor dem Anfang.")).toBeVisible();
  await expect(button(page, "Herunterladen")).toBeDisabled();
  await button(page, "Dieses Jahr").click();
  await pick(page, "CSV");
  await pick(page, "Türkçe");
  await expectAccessible(page);
  expect(await downloadBy(page, "Herunterladen")).toEqual({
    name: "Rezervasyonlar_2027-01-01_2027-12-31.csv",
    text: expect.stringMatching(/^\ufeffTarih;[^]*15.01.2027;20:00;Işık Müller/),
  });
});

test("staff print the night, offline, black on white and over several pages", async ({
  device,
  owner,
}) => {
  const rows = Array.from({ length: 60 }, (_, n) => `15.01.2027;21:00;Gast ${n};0171 39201${n};2`);
  await sendFile(owner, [HEADINGS, ...rows].join("\n"));
  await owner.book({ tableType: "okey", tableNumbers: [2], note: "Torte", status: "arrived" });
  await owner.book({ guestName: "Mert", date: SATURDAY, time: "00:30" });
  await owner.book({ guestName: "Lena", status: "cancelled" });
  const staff = await owner.hire("staff");
  const page = await device({ as: staff.member.email, colorScheme: "dark" });
  await page.goto(`/print/${FRIDAY}`);
  const lines = page.getByTestId("sheet-row");
  await expect(lines).toHaveCount(62);
  await page.context().setOffline(true);
  await button(page, "Abend danach").click();
  await button(page, "Abend davor").click();

  const sheet = page.getByTestId("night-sheet");
  await expect(sheet).toContainText("Auslastung436 %Tische61 / 1447 zu vielGäste124");
  await expect(lines.first()).toHaveText("×20:00Ayşe Öz4OKEY, Tisch 2+49 171 3920012Torte");
  await expect(lines.last()).toContainText("00:30Mert");
  await expect(sheet).toContainText("Storniert: 20:00 Lena");
  await expectAccessible(page);

  await page.evaluate(() => (window.print = () => (document.title = "printed")));
  await button(page, "Drucken").click();
  await expect(page).toHaveTitle("printed");
  await page.emulateMedia({ media: "print" });
  await expect(button(page, "Drucken")).toBeHidden();
  await expect(sheet).toHaveCSS("color", "rgb(0, 0, 0)");
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  expect(pdf.match(/MediaBox \[0 0 59\d[.\d]* 84\d/g).length).toBeGreaterThan(1);
});

test("the review compares periods, and opens a day", async ({ device, owner }) => {
  const past = ["07.01.2027;20:00;A", "14.01.2027;20:00;B", "14.01.2027;20:30;C"];
  const rows = past.map((row, n) => `${row};0171 3920001;4;${n === 2 ? "No Show" : "Done"}`);
  await sendFile(owner, [`${HEADINGS};Status`, ...rows].join("\n"));
  const page = await device();
  await page.goto("/data/review");
  await expect(page.getByRole("radio", { name: "Reservierungen: 2, vorher 1" })).toBeChecked();
  await expect(page.getByRole("img", { name: "20:00: Donnerstag 2" })).toBeVisible();
  await pick(page, "Nicht gekommen: 1, vorher 0");
  await expect(page.getByText(/Es zählen nur Nächte/)).toBeVisible();
  await expectAccessible(page);

  await pick(page, /^Gäste/);
  await pick(page, /^Jahr$/);
  await button(page, "Januar 2027: 12").click();
  await button(page, "Donnerstag, 7. Januar 2027: 4").click();
  await expect(shown(page, "reservation-row")).toHaveText([/20:00/]);
  await expectFigures(page, { percent: "7 %" });
});
