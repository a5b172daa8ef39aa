import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { signOut } from "@/actions/session";
import {
  expectText,
  expectTexts,
  hear,
  hearOf,
  launchAs,
  openVenue,
  press,
  relaunch,
  storedText,
  tap,
  type,
} from "../support/phone";

/** Opens the system's picker and chooses this moment in it. Gives what the picker was told. */
async function pick(label, utc) {
  const dialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  await tap(label);
  const picker =
    Platform.OS === "ios" ? screen.UNSAFE_getByType(DateTimePicker).props : dialog.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(utc)));
  if (Platform.OS === "ios") await tap("Fertig");
  return picker;
}

async function openForm() {
  const owner = await openVenue();
  await launchAs(owner);
  await tap("Neue Reservierung");
  await type("Name des Gastes", " Şükrü Öz ");
  await type("Telefon", "0171/3920012");
  return owner;
}

test("a reservation is taken with the system's pickers, in the venue's wall clock", async () => {
  const owner = await openForm();
  await tap(/OKEY/, "radio");
  await tap("Personen: mehr");
  expect(await pick("Datum", "2027-01-16T12:00Z")).toMatchObject({
    timeZoneName: "UTC",
    value: new Date("2027-01-15T12:00Z"),
  });
  expect(await pick("Uhrzeit", "2000-01-01T00:30Z")).toMatchObject({ minuteInterval: 15 });
  await tap("Speichern");
  await tap("Samstag, 16. Januar 2027, 00:30");
  await expectText(/Gespeichert für Samstag, 16. Januar 2027/);
  expect(await owner.list("2027-01-16")).toMatchObject([
    {
      guestName: "Şükrü Öz",
      phone: "+491713920012",
      partySize: 3,
      tableType: "okey",
      time: "00:30",
    },
  ]);
});

test("a picker that ignores the step, a short number and party size 0 each get their error", async () => {
  const owner = await openForm();
  await pick("Uhrzeit", "2000-01-01T20:07Z");
  await type("Telefon", "12");
  await type("Personen", "0");
  await tap("Speichern");
  for (const error of [/volle Viertelstunde/, /6 bis 20 Ziffern/, /von 1 bis 20/]) {
    await expectText(error);
  }
  expect(screen.getByLabelText("Name des Gastes")).toHaveDisplayValue("Şükrü Öz");
  expect(await owner.list()).toEqual([]);
});

test("leaving a form with typed text asks first", async () => {
  await openForm();
  await tap("Zurück");
  await tap("Abbrechen");
  expect(screen.getByLabelText("Telefon")).toHaveDisplayValue("0171/3920012");
  await tap("Zurück");
  await tap("Verwerfen");
  await expectText("Keine Reservierungen für diesen Tag");
});

test("the detail shows the history, and leads to an edit and a confirmed deletion", async () => {
  const owner = await openVenue();
  await owner.book({ status: "arrived" });
  await launchAs(owner);
  await tap(/^20:00, Ayşe Öz/);
  expect(await screen.findByTestId("history-entry")).toHaveTextContent(
    new RegExp(`^19:2\\d${owner.member.displayName}Angekommen$`)
  );
  await tap("Bearbeiten");
  await type("Notiz (optional)", "Torte");
  await tap("Speichern");
  await expectText("Torte");
  await tap("Bearbeiten");
  await tap("Reservierung löschen");
  expect(await owner.list()).toHaveLength(1);
  await tap("Löschen");
  await expectTexts("occupancy-percent", "0 %");
  expect(await owner.list()).toEqual([]);
});

test("the detail says so when the reservation is deleted elsewhere", async () => {
  const owner = await openVenue();
  const party = await owner.book();
  await launchAs(owner);
  await tap(/^20:00, Ayşe Öz/);
  await owner.remove(party);
  hear("reservation:changed", { id: party.id, reservation: null });
  await expectText("Diese Reservierung wurde gelöscht");
});

const formCloses = () => waitFor(() => expect(screen.queryByTestId("form-save")).toBeNull());

test("a draft outlives a restart, and goes when its member signs out", async () => {
  await openForm();
  await press("form-time-21:30");
  await waitFor(async () => expect(await storedText()).toContain("21:30"));
  await relaunch();
  await tap("Weiter");
  expect(await screen.findByLabelText("Telefon")).toHaveDisplayValue("0171/3920012");
  expect(screen.getByTestId("form-time-21:30")).toBeSelected();
  await act(signOut);
  expect(await storedText()).not.toContain("Şükrü");
});

test("an edit follows a colleague, and asks about the note that both changed", async () => {
  const owner = await openVenue();
  const party = await owner.book();
  await launchAs(owner);
  await tap(/^20:00, Ayşe Öz/);
  await tap("Bearbeiten");
  await type("Notiz (optional)", "Torte");
  hearOf(await owner.edit(party, { partySize: 7, note: "Nussallergie!" }));
  await expectText(/hier übernommen. Personen: 7/);
  await tap("Speichern");
  await tap("Beides behalten");
  await formCloses();
  expect(await owner.list()).toMatchObject([{ partySize: 7, note: "Nussallergie!\nTorte" }]);
  await expectText("Personen: erst 4, dann 7");
});

test("a slow save locks the fields, and a lost reply ends as one saved reservation", async () => {
  const owner = await openForm();
  const realFetch = fetch;
  let answer;
  const reply = new Promise((resolve) => (answer = resolve));
  globalThis.fetch = (url, request) =>
    request?.method === "POST" && url.endsWith("/reservations")
      ? realFetch(url, request).then(() => reply)
      : realFetch(url, request);
  await tap("Speichern");
  await waitFor(async () => expect(await owner.list()).toHaveLength(1));
  expect(screen.getByLabelText("Telefon").props.readOnly).toBe(true);
  answer(new Response("Bad gateway", { status: 502 }));
  await expectText(/Şükrü Öz: Gespeichert für Freitag/);
  await formCloses();
  expect(await owner.list()).toHaveLength(1);
});

test("a suggestion starts a round of Friday nights, with a stay and a table of its own", async () => {
  const owner = await openVenue();
  await owner.book({ date: "2027-01-29", guestName: "Emre Yılmaz", tableType: "okey" });
  await launchAs(owner);
  await tap("Neue Reservierung");
  await type("Name des Gastes", "yil");
  await press("guest-suggestion");
  await press("form-time-00:30");
  await tap(/Dauer/);
  await press("stay-120");
  await tap(/Ohne Tisch/);
  await press("choose-table-2");
  await tap("Wöchentlich wiederholen", "switch");
  await type("Wochen", "3");
  await tap("Speichern");
  await tap("schon reserviert", "checkbox");
  await waitFor(() => expect(screen.getByTestId("round-book")).toBeEnabled());
  await tap("2 Termine buchen");
  await formCloses();
  const each = { time: "00:30", tableType: "okey", minutes: 120, tableNumbers: [2] };
  expect(await owner.list("2027-01-16", "2027-01-30")).toMatchObject([
    { ...each, date: "2027-01-16" },
    { ...each, date: "2027-01-23" },
    { date: "2027-01-29" },
  ]);
});

test("the detail gives a table, and frees it when the party leaves", async () => {
  const owner = await openVenue();
  await owner.book({ time: "19:00", status: "arrived" });
  await launchAs(owner);
  await tap(/^19:00, Ayşe Öz/);
  await tap(/Ohne Tisch/);
  await press("choose-table-3");
  await press("detail-left");
  await expectText("Gegangen:");
  await waitFor(async () =>
    expect(await owner.list()).toMatchObject([{ tableNumbers: [3], leftAt: expect.any(String) }])
  );
});
