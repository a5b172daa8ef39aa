import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { ONE_MINUTE_MS } from "@domain/days";
import { serverNow } from "@/stores/clock";
import { PASSWORD, SATURDAY } from "@testing/fixtures";
import { centre, pendingInOrder, trayTexts } from "../support/notification-centre";
import { hear, hearOf, launchAs, moveApp, openVenue, storedText } from "../support/phone";
import { expectAlarms, expectTray, notify, passTimeUntil, settle } from "../support/pocket";

const FACTS = "4 Personen · Normaler Tisch";
const aMinuteLater = () => passTimeUntil(serverNow() + ONE_MINUTE_MS);

async function inPocket() {
  const owner = await openVenue();
  await owner.book({ guestName: "Erste", time: "23:00", phone: "+4915100000001" });
  await launchAs(owner);
  await expectAlarms("22:30", "22:45");
  moveApp("background");
  return owner;
}

test("a booking leaves the tray, the alarms and the storage when it is no longer true", async () => {
  const owner = await inPocket();
  const changes = [
    (party) => owner.edit(party, { time: "21:00" }).then(hearOf),
    (party) => owner.setStatus(party, "arrived").then(hearOf),
    (party) => owner.setStatus(party, "cancelled").then(hearOf),
    (party) => hearOf({ ...party, guestName: "", phone: "", guestId: null, version: 2 }),
    (party) => hear("reservation:changed", { id: party.id, reservation: null }),
  ];
  for (const [index, change] of changes.entries()) {
    aMinuteLater();
    const party = await owner.book({ guestName: `Gast ${index}` });
    await notify("new", party);
    await expectTray(`Neue Reservierung: Gast ${index} | 20:00 · ${FACTS}`);
    await waitFor(async () => expect(await storedText()).toContain(party.id));
    await change(party);
    await expectTray();
  }
  await waitFor(async () => expect(await storedText()).not.toMatch(/Gast [34]/));
  expect(JSON.stringify(pendingInOrder())).not.toMatch(/Gast [234]/);
});

test("what comes together is one message with one sound, from which a party leaves silently", async () => {
  const owner = await inPocket();
  const parties = [];
  for (const guestName of ["Anna", "Bora", "Can"]) parties.push(await owner.book({ guestName }));
  await Promise.all(parties.map((party) => notify("new", party)));
  const lines = parties.map(({ guestName }) => `20:00 · ${guestName} · ${FACTS}`);
  await expectTray(`3 neue Reservierungen | ${lines.join("\n")}`);

  await notify("cancelled", await owner.setStatus(parties[0], "cancelled"));
  await expectTray(
    `2 neue Reservierungen | ${lines.slice(1).join("\n")}`,
    `Storniert: Anna | 20:00 · ${FACTS}`
  );
  expect(centre.alerts).toHaveLength(2);
  await notify("reminder30", parties[1]);
  expect([...centre.tray.values()].map(({ trigger }) => trigger?.channelId)).toEqual(
    Platform.OS === "android" ? ["new", "cancelled", "reservations"] : Array(3).fill(undefined)
  );
});

test("a reminder for a party that is here has no sound, and the next one takes its place", async () => {
  const owner = await inPocket();
  const party = await owner.setStatus(await owner.book(), "arrived");
  await notify("reminder30", party);
  await expectTray(`In 30 Minuten: Ayşe Öz | 20:00 · ${FACTS} · Angekommen`);
  await notify("reminder15", party);
  await expectTray(`In 15 Minuten: Ayşe Öz | 20:00 · ${FACTS} · Angekommen`);
  expect(centre.alerts).toEqual([]);
});

test("a time after midnight names its night, and a round reads as one", async () => {
  const owner = await inPocket();
  await notify("new", await owner.book({ date: SATURDAY, time: "00:30" }));
  aMinuteLater();
  await notify("new", { ...(await owner.book()), seriesId: "round" });
  expect(trayTexts()).toEqual([
    expect.stringMatching(/\| Sa\., 16\. Jan\.? 00:30 \(Nacht von Freitag auf Samstag\) · 4/),
    expect.stringMatching(
      /^Neue wöchentliche Runde: Ayşe Öz \| wöchentlich ab Fr\., 15\. Jan\.? 20:00/
    ),
  ]);
});

test("a far booking that went in a bulk change leaves the tray", async () => {
  const owner = await inPocket();
  const party = await owner.book({ date: "2027-06-04" });
  await notify("new", party);
  expect(centre.tray.size).toBe(1);
  await owner.remove(party);
  hear("days:changed", { from: "2020-01-01", to: "2029-01-01" });
  await expectTray();
});

test("a full tray makes room for the newest, and nothing stays past twelve hours", async () => {
  const owner = await inPocket();
  for (let index = 0; index < 55; index++) {
    aMinuteLater();
    await notify("new", await owner.book({ date: SATURDAY, guestName: `Gast ${index}` }));
  }
  await settle();
  expect([centre.alerts.length, centre.tray.size]).toEqual([55, 25]);
  expect(trayTexts().at(-1)).toContain("Gast 54");
  passTimeUntil(serverNow() + 13 * 60 * ONE_MINUTE_MS);
  await settle();
  expect(trayTexts().filter((text) => text.startsWith("Neue"))).toEqual([]);
});

test("a phone in a pocket stops ringing when the server ends its sign-in", async () => {
  const owner = await inPocket();
  await notify("new", await owner.book());
  await owner.ask("POST /auth/password", { password: PASSWORD, newPassword: "ein neues Passwort" });
  hear("disconnect", "io server disconnect");
  await expectAlarms();
  await expectTray();
  await waitFor(async () => expect(await storedText()).not.toMatch(/Erste|Ayşe/));
});

test("what 0.1.0 left in the tray goes, since nothing says whom it names", async () => {
  await inPocket();
  const data = { key: "new:1", title: "Neue Reservierung: Ayşe Öz", body: "", reservationId: "1" };
  centre.tray.set(data.key, { identifier: data.key, content: { ...data, data } });
  await settle();
  expect(trayTexts()).toEqual([]);
});
