import { act, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { navigationRoot } from "@/navigation/routes";
import { SATURDAY } from "@testing/fixtures";
import {
  cutNetwork,
  DRAWN,
  expectText,
  expectTexts,
  hear,
  launchAs,
  newEmail,
  openVenue,
  relaunch,
  storedText,
  tap,
  type,
} from "../support/phone";

const YILMAZ = { guestName: "Ayşe Yılmaz", phone: "0171 3920012" };
const marks = () => screen.queryAllByTestId(/^guest-mark-/, DRAWN).map(({ props }) => props.testID);

async function openGuest(id) {
  await waitFor(() => expect(navigationRoot.isReady()).toBe(true));
  act(() => navigationRoot.navigate("Guest", { id }));
}

/** Last night, which ended at 06:00 today, has three visits and two no-shows of hers. */
async function venueWithRegular() {
  const owner = await openVenue();
  for (const time of ["00:15", "00:30", "00:45"])
    await owner.book({ ...YILMAZ, time, status: "arrived" });
  for (const time of ["01:00", "01:15"]) await owner.book({ ...YILMAZ, time });
  await owner.book({ ...YILMAZ, date: "2027-05-01", time: "18:00", partySize: 6 });
  const next = await owner.book({ ...YILMAZ, date: SATURDAY, time: "21:00", partySize: 6 });
  await owner.book({ guestName: "Jörg Müller", phone: "0151 5550000", time: "22:00" });
  return { owner, next, guestId: next.guestId };
}

async function search(text) {
  await tap("Suche", /tab|button/);
  await type("Name oder Nummer", text);
}

const PAST = ["01:15", "01:00", "00:45", "00:30", "00:15"];
const expectFound = (...times) =>
  waitFor(() =>
    expect(
      screen
        .getAllByTestId("reservation-row")
        .map((row) => row.findByProps({ testID: "reservation-time" }).props.time)
    ).toEqual(times)
  );

test("search finds coming bookings, the guest and the past, and a result takes a status", async () => {
  const { owner } = await venueWithRegular();
  await launchAs(owner);
  await search("yilmaz");
  await expectFound("21:00", "18:00", ...PAST);
  expect(screen.getByText("Stammgast · 3 Besuche · 2× nicht gekommen")).toBeVisible();

  await type("Name oder Nummer", "mueller");
  await expectFound("22:00");
  await tap("Jörg Müller anrufen");
  expect(openURL).toHaveBeenCalledWith("tel:+491515550000");
  await tap(/Status von Jörg Müller ändern/);
  await tap(/^Angekommen/, /radio|button/);
  await waitFor(async () => expect((await owner.list()).at(-1).status).toBe("arrived"));

  await type("Name oder Nummer", "100%");
  await expectText("Nichts gefunden für „100%“");
});

test("offline, the marks stay and search looks through the stored days", async () => {
  const { owner, guestId } = await venueWithRegular();
  await launchAs(owner);
  await owner.ask(`PATCH /guests/${guestId}`, { note: "Nussallergie" });
  hear("guest:changed", { id: guestId });
  await waitFor(async () => expect(await storedText()).toMatch(/Nussallergie/));
  await waitFor(async () => expect(await storedText()).toContain("day.2027-01-24"));

  await relaunch(cutNetwork);
  await screen.findByTestId("offline-banner");
  await search("0012");
  await expectFound("21:00", ...PAST);
  expect(screen.getByText(/Gesucht wird nur in den Tagen/)).toBeVisible();
  expect([...new Set(marks())]).toEqual([
    "guest-mark-note",
    "guest-mark-regular",
    "guest-mark-noShows",
  ]);
});

test("a row's marks follow the deletion of another of the guest's bookings", async () => {
  const { owner } = await venueWithRegular();
  await launchAs(owner);
  await waitFor(() => expect(marks()).toContain("guest-mark-regular"));
  const [visit] = await owner.list();
  await owner.remove(visit);
  hear("reservation:changed", { id: visit.id, reservation: null });
  await waitFor(() => expect([...new Set(marks())]).toEqual(["guest-mark-noShows"]));
});

test("a guest's page keeps a typed note through a colleague's change, and books again", async () => {
  const { owner, guestId } = await venueWithRegular();
  await launchAs(owner);
  await openGuest(guestId);
  await expectTexts(/^guest-(visits|noShows|cancellations)/, 3, 2, 0);
  await type("Notiz zum Gast", "Immer Tisch 4");
  await owner.ask(`PATCH /guests/${guestId}`, { note: "Nussallergie" });
  hear("guest:changed", { id: guestId });
  await expectText(/die Notiz geändert: „Nussallergie“/);
  await tap("Zurück");
  await expectText(/noch nicht gespeichert/);
  await tap("Abbrechen");

  await type("Notiz zum Gast", "x".repeat(501));
  expect(screen.getByRole("button", { name: "Notiz speichern" })).toBeDisabled();
  await type("Notiz zum Gast", "Nussallergie, immer Tisch 4");
  await tap("Notiz speichern");
  await screen.findByText("Gespeichert");
  expect((await owner.ask(`GET /guests/${guestId}`)).note).toBe("Nussallergie, immer Tisch 4");

  await tap("Erneut reservieren");
  expect(await screen.findByDisplayValue("Ayşe Yılmaz")).toBeVisible();
  expect(screen.getByDisplayValue("6")).toBeVisible();
});

test("staff read a guest's page, and can change nothing", async () => {
  const { owner, guestId } = await venueWithRegular();
  await owner.ask(`PATCH /guests/${guestId}`, { note: "Nussallergie" });
  await launchAs(await owner.hire("staff", newEmail()));
  await openGuest(guestId);
  await expectText("Nussallergie");
  expect(
    screen.queryByRole("button", { name: /Erneut reservieren|Gast löschen|ändern/ })
  ).toBeNull();
  expect(screen.queryByDisplayValue("Nussallergie")).toBeNull();
});

test("erasing says what goes, and takes the guest off the device", async () => {
  const { owner, guestId, next } = await venueWithRegular();
  await owner.ask(`PATCH /guests/${guestId}`, { note: "Nussallergie" });
  await launchAs(owner);
  await waitFor(async () => expect(await storedText()).toMatch(/Nussallergie/));
  await openGuest(guestId);
  await tap("Gast löschen");
  await expectText(/2 kommende Reservierungen werden gelöscht\.\s+5 frühere/);
  await tap("Endgültig löschen");
  await screen.findByText("Der Gast wurde gelöscht.");
  expect(navigationRoot.getCurrentRoute().name).toBe("Dashboard");

  hear("reservation:changed", { id: next.id, reservation: null });
  hear("guest:changed", { id: guestId });
  hear("days:changed", { from: "2027-01-15", to: "2027-05-01" });
  await waitFor(async () => expect(await storedText()).not.toMatch(/Yılmaz|3920012|Nussallergie/));
  await openGuest(guestId);
  await expectText("Diesen Gast gibt es nicht mehr.");
});

test("the period is saved only after its count has shown", async () => {
  const owner = await openVenue();
  await launchAs(owner);
  await tap("Einstellungen", /tab|button/);
  await tap(/Gästedaten aufbewahren/);
  await tap("12 Monate", "radio");
  expect(screen.getByRole("button", { name: "Speichern" })).toBeDisabled();
  await screen.findByText("Derzeit betrifft das keinen Gast.");
  await tap("Speichern");
  await waitFor(async () => expect((await owner.ask("GET /venue")).keepGuestsMonths).toBe(12));
});
