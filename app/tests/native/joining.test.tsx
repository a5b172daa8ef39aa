import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Linking, Share } from "react-native";
import { readJoinLink, writeJoinLink } from "@domain/join-link";
import { closeJoinLink } from "@/actions/join-link";
import { PASSWORD } from "@testing/fixtures";
import {
  expectText,
  expectTexts,
  launch,
  launchAs,
  newEmail,
  openVenue,
  relaunch,
  SERVER,
  storedText,
  tap,
  type,
} from "../support/phone";

afterEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  act(closeJoinLink);
});

async function invitationOf(owner, address = SERVER) {
  const { email, code } = await owner.ask("POST /members", { email: newEmail(), role: "staff" });
  return writeJoinLink({ address, email, code, venue: "Lale Lounge" });
}

test("a link that starts the app names its server, and asks only for a password", async () => {
  const link = await invitationOf(await openVenue());
  Linking.getInitialURL.mockResolvedValue(`lounge://open/${link}`);
  launch();
  await expectText(SERVER);
  expect(screen.getByText("Lale Lounge")).toBeVisible();
  expect(screen.getByLabelText("E-Mail")).toHaveDisplayValue(readJoinLink(link).email);
  await type("Passwort", "kurz");
  await tap("Loslegen");
  await expectText("Mindestens 8 Zeichen.");
  await type("Passwort", PASSWORD);
  fireEvent(screen.getByLabelText("Passwort"), "submitEditing");
  await expectTexts("occupancy-tables", "0 / 14");

  await waitFor(async () => expect(await storedText()).toContain("finishedLink"));
  await relaunch();
  await tap("Einstellungen", /tab|button/);
  await screen.findByText("Konto und Passwort");
  expect(screen.queryByText("Willkommen")).toBeNull();

  await tap("Abmelden");
  await waitFor(async () => expect(await storedText()).not.toContain("example.com"));
  await relaunch();
  await screen.findByText("Ich habe einen Code");
  await act(() => Linking.getInitialURL());
  expect(screen.getByLabelText("E-Mail")).toHaveDisplayValue("");
});

test("a pasted link is taken from the clipboard or from a field, and can be left", async () => {
  const link = await invitationOf(await openVenue(), "https://lounge.example.com");
  launch();
  getStringAsync.mockResolvedValueOnce("Einkaufsliste");
  await tap("Einladungslink einfügen");
  await expectText(/^Kopiere zuerst den Link/);
  getStringAsync.mockResolvedValueOnce(`Hallo Mia! ${link} Bis Freitag`);
  await tap("Einladungslink einfügen");
  await expectText("https://lounge.example.com");

  await tap("Zurück");
  await screen.findByText("Ich habe einen Code");
  await type("Server-Adresse", link);
  await expectText("https://lounge.example.com");
});

test("an admin sends a link, which on the same phone first asks them to sign out", async () => {
  const owner = await openVenue();
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await launchAs(owner);
  await tap("Einstellungen", /tab|button/);
  await tap(/Team/);
  await type("E-Mail", newEmail());
  await tap("Einladen");
  expect(await screen.findByLabelText("QR-Code mit dem Link")).toBeVisible();
  await tap("Link senden");
  const [{ message: url }] = share.mock.lastCall;
  expect(readJoinLink(url)).toMatchObject({ address: SERVER, venue: "Lale Lounge" });

  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await screen.findByText(/^Hier ist .* angemeldet/);
  await tap("Abmelden");
  await type("Passwort", PASSWORD);
  await tap("Loslegen");
  await expectTexts("occupancy-tables", "0 / 14");
  expect(screen.queryByTestId("add-reservation")).toBeNull();
});

test("staff change their password in their account, and sign out there", async () => {
  const staff = await (await openVenue()).hire("staff", newEmail());
  await launchAs(staff);
  await tap("Einstellungen", /tab|button/);
  await tap(/Konto und Passwort/);
  await type("Bisheriges Passwort", PASSWORD);
  await type("Neues Passwort", "ein neues Passwort");
  await tap("Zeigen");
  expect(screen.getByLabelText("Neues Passwort")).toHaveProp("secureTextEntry", false);
  await tap("Passwort ändern");
  await screen.findByText(/^Dein Passwort ist geändert/);
  await staff.signIn(staff.member.email, { password: "ein neues Passwort" });
  await tap("Abmelden");
  await screen.findByText("Ich habe einen Code");
});

test("an admin follows the checklist, sets a waiter's toggles, and finds a zone in Turkish", async () => {
  const owner = await openVenue();
  const staff = await owner.hire("staff", newEmail());
  await launchAs(owner);
  await screen.findByText("3 von 6 erledigt");
  await tap(/^Das Team einladen/);
  await tap(new RegExp(staff.member.email));
  await tap(/^Neue Reservierungen/, "switch");
  await waitFor(async () => expect((await staff.ask("GET /members/me")).notifyNew).toBe(false));

  await tap("Schließen");
  await tap("Zurück");
  await tap("Einstellungen", /tab|button/);
  await tap(/Zeitzone/);
  await type("Stadt suchen", "Viyana");
  await tap(/Europe\/Vienna/);
  await waitFor(async () => expect((await owner.ask("GET /venue")).timezone).toBe("Europe/Vienna"));
});
