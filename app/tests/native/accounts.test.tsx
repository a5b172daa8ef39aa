import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Client } from "@testing/client";
import { PASSWORD } from "@testing/fixtures";
import {
  expectText,
  expectTexts,
  hear,
  launch,
  launchAs,
  moveApp,
  newEmail,
  openVenue,
  SERVER,
  storedText,
  tap,
  type,
} from "../support/phone";

test("an owner signs up with the phone's zone and sets capacities", async () => {
  const email = newEmail();
  launch();
  await tap("Neue Lounge registrieren");
  await type("Name der Lounge", "Mavi");
  await type("E-Mail", email);
  await type("Passwort", PASSWORD);
  await tap("Lounge anlegen");
  await expectTexts("occupancy-percent", "—");
  await tap("Kapazitäten festlegen");
  await type("Normaler Tisch", "10");
  await tap("OKEY-Tisch: mehr");
  await screen.findByText("Gespeichert");
  const owner = await new Client(SERVER).signIn(email);
  // The first field may be saved, and say so, before the second is.
  await waitFor(async () =>
    expect(await owner.ask("GET /venue")).toMatchObject({
      timezone: "Europe/Istanbul",
      capacityNormal: 10,
      capacityOkey: 1,
    })
  );
});

test("the sign-in screen starts with the built-in server, and takes a pasted page address", async () => {
  const owner = await openVenue();
  launch();
  expect(await screen.findByLabelText("Server-Adresse")).toHaveDisplayValue(SERVER);
  await type("E-Mail", owner.member.email);
  await type("Passwort", "falsch");
  await type("Server-Adresse", "not an address");
  await tap("Anmelden");
  await expectText("Diese Eingabe ist ungültig.");
  await type("Server-Adresse", ` ${SERVER.toUpperCase()}/calendar `);
  await tap("Anmelden");
  await expectText("E-Mail oder Passwort ist falsch.");
  await type("Passwort", PASSWORD);
  await tap("Anmelden");
  await expectTexts("occupancy-tables", "0 / 14");
});

test("an admin invites with a code to copy, and can't step down as the last one", async () => {
  const owner = await openVenue();
  const email = newEmail();
  await launchAs(owner);
  await tap("Einstellungen", /tab|button/);
  await tap(/Team/);
  await type("E-Mail", email);
  await tap("Einladen");
  await tap("Kopieren");
  await waitFor(() => expect(setStringAsync).toHaveBeenCalled());
  const [code] = setStringAsync.mock.lastCall;
  expect((await owner.signIn(email, { code })).member.role).toBe("staff");

  await tap("Schließen");
  await tap(/\(du\)/);
  await tap("Personal", "radio");
  await tap("Speichern");
  await expectText("Mindestens ein Admin ist erforderlich.");
});

test("staff only call, gain controls with a new role, and lose the guests when removed", async () => {
  const owner = await openVenue();
  const [staff] = await Promise.all([owner.hire("staff", newEmail()), owner.book()]);
  const buttons = () => screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
  await launchAs(staff);
  expect(screen.queryByTestId("add-reservation")).toBeNull();
  await tap(/^20:00, Ayşe Öz/);
  await waitFor(() => expect(buttons()).toEqual(["Zurück", "Anrufen"]));

  await owner.ask(`PATCH /members/${staff.member.id}`, { role: "coadmin" });
  hear("member:changed", { id: staff.member.id });
  await waitFor(() => expect(buttons()).toEqual(["Zurück", "Bearbeiten", "Status", "Anrufen"]));

  moveApp("background");
  await waitFor(async () => expect(await storedText()).toContain("Ayşe"));
  await owner.ask(`DELETE /members/${staff.member.id}`);
  moveApp("active");
  await expectText("Du wurdest abgemeldet.");
  await waitFor(async () => expect(await storedText()).not.toMatch(/Ayşe|3920012|token/));
});
