import { SATURDAY } from "@testing/fixtures";
import { button, field, saveForm, shown, startReservation } from "@testing/screens";
import { NOTIFIED, shownNotifications } from "./support/browser-state";
import { expect, expectFigures, test } from "./support/fixtures";

const CREATE = /^POST \/reservations$/;
const LOOK_UP = /^GET \/reservations/;
const NOT_SURE = "Nicht sicher, ob das gespeichert wurde";

const pressSave = (page) => page.getByTestId("form-save").click();

async function openEdit(page) {
  await shown(page, "reservation-time").click();
  await button(page, "Bearbeiten").click();
  await field(page, "Name des Gastes").waitFor();
}

test("a lost reply is not sure, and a correction since is one reservation and one notification", async ({
  device,
  owner,
  network,
}) => {
  await owner.hire("staff");
  const colleague = await device({ ...NOTIFIED, as: "staff@example.com" });
  const page = await device({ via: network });
  network.dropsEvents = true;
  await startReservation(page);
  network.spoil(CREATE, "dropReply");
  const lookUps = network.spoil(LOOK_UP, "holdRequest", Infinity);
  await pressSave(page);
  await expect(page.getByText(NOT_SURE)).toBeVisible();
  await field(page, "Personen").fill("6");
  lookUps.mend();
  await expect(page.getByText("aber ohne das, was du danach geändert hast")).toBeVisible();
  await saveForm(page);
  expect(await owner.list()).toMatchObject([{ guestName: "Ayşe Öz", partySize: 6 }]);
  await expectFigures(colleague, { tables: "1 / 14", guests: "6" });
  await expect.poll(() => shownNotifications(colleague)).toHaveLength(1);

  await startReservation(page, "Ayşe");
  await expect(page.getByText("in dieser Nacht schon reserviert: Ayşe Öz, 20:00")).toBeVisible();
  await page.getByTestId(`form-day-${SATURDAY}`).click();
  await expect(page.getByText("in dieser Nacht schon reserviert")).toBeHidden();
});

test("the form says what became of a lost request, a lost reply and a save cut off by a reload", async ({
  device,
  owner,
  network,
}) => {
  const page = await device({ via: network });
  network.dropsEvents = true;
  await startReservation(page);
  network.spoil(CREATE, "dropRequest");
  await pressSave(page);
  await expect(page.getByText("Das wurde nicht gespeichert.")).toBeVisible();
  network.spoil(CREATE, "dropReply");
  await saveForm(page);
  await expect(page.getByText("Ayşe Öz: Gespeichert für Freitag")).toBeVisible();

  await startReservation(page, "Mert");
  const reply = network.spoil(CREATE, "holdReply");
  await pressSave(page);
  await reply.struck;
  await page.reload();
  await expect(page.getByText("Mert: Gespeichert für Freitag")).toBeVisible();
  expect((await owner.list()).map(({ guestName }) => guestName).sort()).toEqual([
    "Ayşe Öz",
    "Mert",
  ]);
});

test("a slow save and a slow deletion lock their controls", async ({ device, owner, network }) => {
  const page = await device({ via: network });
  await startReservation(page);
  const saving = network.spoil(CREATE, "holdRequest");
  await pressSave(page);
  await expect(shown(page, "spinner")).toBeVisible();
  await expect(field(page, "Name des Gastes")).not.toBeEditable();
  for (const control of [field(page, "Datum"), page.getByTestId("form-time-21:00")])
    await expect(control).toBeDisabled();
  await button(page, "Zurück").click();
  await expect(button(page, "Verwerfen")).toBeHidden();
  saving.mend();

  await openEdit(page);
  const deleting = network.spoil(/^DELETE/, "holdRequest");
  await button(page, "Reservierung löschen").click();
  await button(page, "Löschen").click();
  await expect(button(page, "Abbrechen")).toBeDisabled();
  deleting.mend();
  await expect(shown(page, "occupancy-percent")).toHaveText("0 %");
  expect(await owner.list()).toEqual([]);
});

test("an open form follows a colleague, and asks where both changed the same", async ({
  device,
  owner,
}) => {
  const party = await owner.book({ note: "Fenster" });
  const page = await device();
  const note = field(page, "Notiz (optional)");
  await openEdit(page);
  await note.fill("Fenster\nTorte");
  await page.getByTestId("form-time-21:00").click();
  await owner.edit(party, { partySize: 7, note: "Fenster\nNussallergie!", date: SATURDAY });
  await expect(field(page, "Personen")).toHaveValue("7");
  await expect(page.getByText("hier übernommen. Personen: 7")).toBeVisible();
  await expect(note).toHaveValue("Fenster\nTorte");

  await pressSave(page);
  await expect(page.getByTestId("keep-theirs")).toContainText("16. Jan., 20:00");
  await expect(page.getByTestId("keep-mine")).toContainText("15. Jan., 21:00");
  await page.getByTestId("keep-theirs").click();
  await button(page, "Beides behalten").click();
  await expect(page.getByTestId("edit-entry")).toContainText("Personen: erst 4, dann 7");
  await expect(page.getByTestId("taken-entry")).toContainText(owner.member.displayName);
  await expect(page.getByTestId("form-save")).toBeHidden();
  expect(await owner.list(SATURDAY)).toMatchObject([
    { time: "20:00", partySize: 7, note: "Fenster\nNussallergie!\nTorte" },
  ]);

  await button(page, "Bearbeiten").click();
  await note.fill("Doch am Samstag");
  await owner.setStatus(party, "cancelled");
  await expect(page.getByText("Diese Reservierung ist storniert.")).toBeVisible();
  await owner.remove(party);
  await expect(page.getByTestId("form-save")).toBeDisabled();
  await button(page, "Als neue Reservierung weiterführen").click();
  await saveForm(page);
  expect(await owner.list(SATURDAY)).toMatchObject([{ note: "Doch am Samstag" }]);
});

test("an edit that the form never heard of is kept, or asked about", async ({
  device,
  owner,
  network,
}) => {
  const party = await owner.book();
  const page = await device({ via: network });
  const name = "<img src=x> %{name} $&";
  network.dropsEvents = true;
  await openEdit(page);
  await field(page, "Name des Gastes").fill(name);
  await owner.edit(party, { partySize: 7 });
  await saveForm(page);
  expect(await owner.list()).toMatchObject([{ guestName: name, partySize: 7 }]);

  await button(page, "Bearbeiten").click();
  await field(page, "Personen").fill("3");
  await owner.edit(party, { partySize: 9 });
  await pressSave(page);
  await expect(page.getByTestId("keep-theirs")).toContainText("9");
  expect(await owner.list()).toMatchObject([{ partySize: 9 }]);
  await page.getByTestId("keep-mine").click();
  await expect(page.getByTestId("form-save")).toBeHidden();
  expect(await owner.list()).toMatchObject([{ partySize: 3 }]);
  await button(page, "Zurück").click();
  await expect(page.getByTestId("reservation-call")).toHaveAccessibleName(`${name} anrufen`);
});
