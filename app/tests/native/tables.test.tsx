import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import * as tappable from "@/components/common/Tappable";
import { useClock } from "@/stores/clock";
import { FRIDAY } from "@testing/fixtures";
import {
  expectText,
  hear,
  launchAs,
  openVenue,
  press,
  restartMinute,
  tap,
  type,
} from "../support/phone";

async function openVenueWithStays() {
  const owner = await openVenue();
  await owner.ask("PATCH /venue", { stayNormal: 120, stayOkey: 120 });
  return owner;
}

const expectStored = (owner, request, expected) =>
  waitFor(async () => expect(await owner.ask(request)).toMatchObject(expected));

test("the floor seats an arrival and a waiting party in two taps each", async () => {
  const owner = await openVenueWithStays();
  const { id } = await owner.book({ time: "19:30", guestName: "Mert" });
  await launchAs(owner);
  await press("open-floor");
  await tap(/^Mert platzieren/);
  await press("table-normal-3");
  await expectStored(owner, `GET /reservations/${id}`, { status: "arrived", tableNumbers: [3] });
  expect(screen.getByTestId("table-normal-3")).toHaveAccessibleName(
    "Tisch 3, Belegt, 19:30–21:30, Mert, 4 Personen"
  );

  await tap("Auf die Warteliste");
  await type("Name des Gastes", "Selin");
  await type("Telefon (optional)", "0171 3920013");
  await press("wait-save");
  expect(
    within(await screen.findByTestId("waiting-row")).getByText("Tisch ist frei")
  ).toBeVisible();
  const looseTexts = screen.root
    .findAll(({ type: kind }) => kind === "View")
    .flatMap(({ children }) => children.filter((child) => typeof child === "string"));
  expect(looseTexts).toEqual([]);
  await tap("Selin anrufen");
  expect(openURL).toHaveBeenCalledWith("tel:+491713920013");
  await tap("Selin platzieren");
  await press("table-okey-2");
  await expectStored(owner, `GET /walk-ins?from=${FRIDAY}&to=${FRIDAY}`, [
    { guestName: "Selin", tableNumbers: [2] },
  ]);
});

test("a change and the passing minute draw only the tiles that they alter", async () => {
  const owner = await openVenueWithStays();
  await owner.book({ time: "19:30", tableNumbers: [1] });
  await launchAs(owner);
  await press("open-floor");
  await screen.findByTestId("table-game-2");
  restartMinute();
  const draws = jest.spyOn(tappable, "Tappable");
  const drawnTiles = () => [
    ...new Set(
      draws.mock.calls.map(([{ testID }]) => testID).filter((id) => id?.startsWith("table-"))
    ),
  ];

  const reservation = await owner.book({ tableNumbers: [4] });
  hear("reservation:changed", { id: reservation.id, reservation });
  await waitFor(() => expect(drawnTiles()).toEqual(["table-normal-4"]));

  draws.mockClear();
  useClock.setState(({ skewMs }) => ({ skewMs: skewMs + 15 * 60_000 }));
  await waitFor(() => expect(drawnTiles()).toEqual(["table-normal-1"]));
  draws.mockRestore();
});

test("the timeline gives a party a table, and books where a gap was tapped", async () => {
  const owner = await openVenueWithStays();
  const { id } = await owner.book({ guestName: "Mert" });
  await launchAs(owner);
  await press("open-timeline");
  await tap("Normal, ohne Tisch, Reserviert, 20:00–22:00, Mert, 4 Personen");
  await tap("Tisch wählen");
  await press("choose-table-2");
  await expectStored(owner, `GET /reservations/${id}`, { tableNumbers: [2] });

  const gap = await screen.findByRole("button", { name: /^Normal, Tisch 2, ab 22:00 nicht/ });
  fireEvent(gap, "layout", { nativeEvent: { layout: { width: 320 } } });
  fireEvent.press(gap, { nativeEvent: { locationX: 45 } });
  expect(await screen.findByTestId("form-time-23:00")).toBeSelected();
});

test("an admin sets a usual stay, a table's name and the opening hours", async () => {
  const owner = await openVenue();
  await owner.book({ date: "2027-01-18", guestName: "Montagsgast" });
  await launchAs(owner);
  await tap("Einstellungen", /tab|button/);
  await press("usual-stay-okey");
  await tap("3 Std.");
  await tap("Speichern");
  await expectStored(owner, "GET /venue", { stayOkey: 180 });

  await tap(/Tischnamen/);
  await type("OKEY, Tisch 1", "Terrasse");
  await expectStored(owner, "GET /venue", { tableNames: { okey: ["Terrasse"] } });
  await tap("Zurück");

  await tap(/Öffnungszeiten/);
  await tap("Öffnungszeiten festlegen");
  await tap("Montag");
  await tap("Speichern");
  await expectText(/^1 Reservierung liegt außerhalb/);
});
