import { afterEach, expect, test, vi } from "vitest";
import { fridayAt } from "@testing/fixtures";
import { until } from "@testing/processes";
import { openLounge } from "@testing/vitest/lounge";
import { signedInDevice } from "../support/headless-device";

afterEach(() => vi.restoreAllMocks());

/** What counts as one burst then doesn't depend on the machine's speed. */
const stopDeviceClock = () => vi.spyOn(Date, "now").mockReturnValue(Date.now());

async function withColleague() {
  const lounge = await openLounge({ now: fridayAt("19:20") });
  const device = await signedInDevice(await lounge.admin.hire("staff"));
  const count = async (rows) => (await lounge.query(`select 1 from ${rows}`)).length;
  await until(() => count(`sessions where pushToken = '${device.gateway.token}'`));
  const allAcknowledged = () => until(async () => (await count("notifications")) === 0);
  return { ...lounge, device, shown: device.gateway.shown, allAcknowledged };
}

test("the gateway gets the new reservation, then each reminder", async () => {
  const { admin, device, setClock, shown } = await withColleague();
  const next = () => new Promise((resolve) => device.gateway.onReceive(resolve));
  await Promise.all([next(), admin.book()]);
  for (const time of ["19:30", "19:45"]) await Promise.all([next(), setClock(fridayAt(time))]);
  expect(shown.map(({ title }) => title)).toEqual([
    "Neue Reservierung: Ayşe Öz",
    "In 30 Minuten: Ayşe Öz",
    "In 15 Minuten: Ayşe Öz",
  ]);
});

test("what a device missed comes as one summary", async () => {
  const { admin, device, shown, allAcknowledged } = await withColleague();
  device.socket.off("disconnect").disconnect();
  for (const guestName of ["Anna", "Bora", "Can"]) await admin.book({ guestName });
  stopDeviceClock();
  device.reconnectNow();
  await allAcknowledged();
  const tray = await device.gateway.readTray();
  expect(tray).toMatchObject([{ title: "3 neue Reservierungen" }]);
  expect(tray[0].body.split("\n")).toHaveLength(3);
  expect(shown.filter(({ isSilent }) => !isSilent)).toHaveLength(1);
});

test("a notification that the device failed to show comes again", async () => {
  const { admin, device, shown, allAcknowledged } = await withColleague();
  const show = vi.spyOn(device.gateway, "show").mockRejectedValueOnce(new Error("Busy"));
  const { id } = await admin.book();
  await until(() => show.mock.calls.length);
  device.reconnectNow();
  await allAcknowledged();
  expect(shown).toMatchObject([{ reservationId: id }]);
  expect(device.faults.splice(0)).toEqual([new Error("Busy")]);
});

test("a burst stays one message when the venue's clock is corrected in the middle of it", async () => {
  const { admin, device, setClock, allAcknowledged } = await withColleague();
  stopDeviceClock();
  await admin.book({ guestName: "Anna" });
  await allAcknowledged();
  setClock(fridayAt("19:19"));
  await admin.setCapacities(1, 1, 1);
  await until(() => device.useClock.getState().time === "19:19");
  await admin.book({ guestName: "Bora" });
  await allAcknowledged();
  expect(await device.gateway.readTray()).toMatchObject([{ title: "2 neue Reservierungen" }]);
});

test("a damaged record of what was shown silences nothing", async () => {
  const { admin, device, shown } = await withColleague();
  device.stored.set("lounge.1.guests.notices", "{}");
  await admin.book();
  await expect.poll(() => shown).toHaveLength(1);
});
