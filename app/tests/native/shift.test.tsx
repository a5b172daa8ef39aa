import { screen, waitFor } from "@testing-library/react-native";
import { registerTaskAsync } from "expo-background-task";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { SATURDAY } from "@testing/fixtures";
import { pressServiceButton, service } from "../support/foreground-service";
import {
  cutNetwork,
  hearOf,
  killApp,
  launchAs,
  moveApp,
  openVenue,
  relaunch,
  tap,
} from "../support/phone";
import { alarmTimes, expectAlarms, passTimeUntil } from "../support/pocket";

const OFFER = /auch bei ausgeschaltetem Bildschirm melden/;
const openSettings = () => tap("Einstellungen", /tab|button/);

const expectShift = (title, body) =>
  waitFor(() => expect(service).toMatchObject({ runsTask: true, notification: { title, body } }));
const expectNoShift = () =>
  waitFor(() => expect(service).toEqual({ runsTask: false, notification: null }));

async function launchWithBooking() {
  const owner = await openVenue();
  const party = await owner.book({ guestName: "<b>Ali</b> & Can" });
  await launchAs(owner);
  await expectAlarms("19:30", "19:45");
  return { owner, party };
}

if (Platform.OS === "android") {
  const NEXT = "Als Nächstes: 20:00 · &lt;b>Ali&lt;/b> &amp; Can";
  const LOAD = expect.stringMatching(/^Auslastung 7\s% · 1 \/ 14 · 4 Gäste$/);

  test("the shift is offered once, follows the night, and ends at 06:00", async () => {
    const { owner, party } = await launchWithBooking();
    await tap("Einschalten");
    await expectShift(LOAD, NEXT);
    await relaunch();
    await screen.findByTestId("capacity-card");
    expect(screen.queryByText(OFFER)).toBeNull();

    moveApp("background");
    hearOf(await owner.setStatus(party, "cancelled"));
    await expectShift(expect.stringMatching(/^Auslastung 0\s%/), "Niemand mehr erwartet");
    cutNetwork();
    passTimeUntil(Date.parse(`${SATURDAY}T05:58+01:00`));
    await expectShift(expect.anything(), expect.stringMatching(/^Offline/));
    passTimeUntil(Date.parse(`${SATURDAY}T06:00+01:00`));
    await expectNoShift();
    moveApp("active");
    await waitFor(() => expect(service.runsTask).toBe(true));
  });

  test("the shift ends by its button until the app is opened, by its switch, and on signing out", async () => {
    await launchWithBooking();
    await tap("Nein danke");
    await openSettings();
    await tap("Im Dienst", "switch");
    await expectShift(LOAD, NEXT);
    moveApp("background");
    await pressServiceButton();
    await expectNoShift();
    moveApp("active");
    await expectShift(LOAD, NEXT);
    await tap("Im Dienst", "switch");
    await expectNoShift();
    await tap("Im Dienst", "switch");
    await expectShift(LOAD, NEXT);
    await tap("Abmelden");
    await expectNoShift();
  });
} else {
  test("an iPhone is offered no shift", async () => {
    await launchWithBooking();
    expect(screen.queryByText(OFFER)).toBeNull();
    await openSettings();
    await screen.findByRole("switch", { name: "Bildschirm anlassen" });
    expect(screen.queryByRole("switch", { name: "Im Dienst" })).toBeNull();
  });
}

test("the screen stays on while the switch is on, also after a restart", async () => {
  await launchWithBooking();
  await openSettings();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await tap("Bildschirm anlassen", "switch");
  await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1));
  await relaunch();
  await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2));
  await openSettings();
  await tap("Bildschirm anlassen", "switch");
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(2));
});

test("the background task of a closed app sets the alarms for what has changed", async () => {
  const { owner, party } = await launchWithBooking();
  await killApp();
  moveApp("background");
  await owner.setStatus(party, "cancelled");
  await owner.book({ time: "22:00" });

  require("@/background");
  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(await task()).toBe(1);
  expect(alarmTimes()).toEqual(["21:30", "21:45"]);
  cutNetwork();
  expect(await task()).toBe(1);
  expect(alarmTimes()).toEqual(["21:30", "21:45"]);
});
