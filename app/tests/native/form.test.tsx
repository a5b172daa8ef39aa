import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { expectTexts, hear, launchAs, openVenue, tap, type } from "../support/phone";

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
  expect(await screen.findByText("Gespeichert für Samstag, 16. Januar 2027")).toBeVisible();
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
    expect(await screen.findByText(error)).toBeVisible();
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
  expect(await screen.findByText("Keine Reservierungen für diesen Tag")).toBeVisible();
});

test("the detail shows the history, and leads to an edit and a confirmed deletion", async () => {
  const owner = await openVenue();
  await owner.book({ status: "arrived" });
  await launchAs(owner);
  await tap(/^20:00, Ayşe Öz/);
  expect(await screen.findByTestId("history-entry")).toHaveTextContent(
    `19:20${owner.member.displayName}Angekommen`
  );
  await tap("Bearbeiten");
  await type("Notiz (optional)", "Torte");
  await tap("Speichern");
  expect(await screen.findByText("Torte")).toBeVisible();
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
  expect(await screen.findByText("Diese Reservierung wurde gelöscht")).toBeVisible();
});
