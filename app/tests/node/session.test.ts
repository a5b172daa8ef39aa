import { setTimeout as sleep } from "node:timers/promises";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { ONE_DAY_MS } from "@domain/days";
import { Client } from "@testing/client";
import { FRIDAY, fridayAt } from "@testing/fixtures";
import { until } from "@testing/processes";
import { openLounge, outcome } from "@testing/vitest/lounge";
import { ExpectedFailure, FAULT_MARK, reportFault } from "@/utils/faults";
import {
  headlessDevice,
  launchedDevice,
  signedInDevice,
  storedText,
} from "../support/headless-device";

afterEach(() => vi.restoreAllMocks());

test("a sign-out made offline wipes the device, and ends the sign-in at the next contact", async () => {
  const lounge = await openLounge();
  await lounge.admin.book();
  const device = await signedInDevice(lounge.admin);
  const { token } = device.useSession.getState();
  const { writeStored } = await import("@/services/storage");
  await writeStored("guests.draft", "Ayşe");
  await lounge.stop();
  await device.signOut();
  expect(await writeStored("guests.draft", "Ayşe")).toBe(false);
  expect(storedText(device)).not.toMatch(/Ayşe|owner@/);

  const disk = device.kill();
  await lounge.startAgain();
  const reading = () => outcome(new Client(lounge.admin.url, token).send("GET /venue"));
  expect(await reading()).toBe("200");
  const next = await headlessDevice({ stored: disk });
  onTestFinished(next.watchSignIns());
  await until(() => !storedText(next).includes(token));
  expect(await reading()).toBe("401 unauthenticated");
});

test("a device clock that is set back moves neither now nor today, running or closed", async () => {
  const lounge = await openLounge({ now: fridayAt("20:00") });
  const device = await signedInDevice(lounge.admin);
  await lounge.stop();
  const disk = new Map(device.stored);
  const { skewMs } = device.useClock.getState();
  const realNow = Date.now;
  vi.spyOn(Date, "now").mockImplementation(() => realNow() - 2 * ONE_DAY_MS);

  expect(device.serverNow()).toBeGreaterThanOrEqual(fridayAt("20:00"));
  await expect.poll(() => device.useClock.getState().skewMs - skewMs).toBeGreaterThan(ONE_DAY_MS);
  for (const { useClock } of [device, await launchedDevice(disk)])
    expect(useClock.getState()).toMatchObject({ today: FRIDAY, time: "20:00" });
});

test("a fault is logged with its place and without its message, and an expected failure not at all", () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => {});
  reportFault(new ExpectedFailure("unreachable"));
  reportFault(new TypeError("Ayşe Öz\n    at 0171 3920012"));
  reportFault("Ayşe Öz");
  const [[first], [second], ...others] = log.mock.calls;
  expect(first).toMatch(new RegExp(`^${FAULT_MARK} TypeError\\n.*session.test.ts`));
  expect([second, others]).toEqual([`${FAULT_MARK} string`, []]);
  expect(first).not.toMatch(/Ayşe|3920012/);
});

test("a server whose clock has leapt ahead reads as offline, and a removal signs out", async () => {
  const lounge = await openLounge();
  const staff = await lounge.admin.hire("staff");
  await lounge.admin.book();
  const device = await signedInDevice(staff);
  const isOffline = () => device.useConnection.getState().offline;
  lounge.setClock(fridayAt("12:00") + 400 * ONE_DAY_MS);
  device.reconnectNow();
  await until(isOffline);
  expect(device.shown().days[FRIDAY]).toHaveLength(1);

  lounge.setClock(fridayAt("12:05"));
  await until(() => !isOffline());
  await lounge.admin.ask(`DELETE /members/${staff.member.id}`);
  await until(() => !/Ayşe|staff@/.test(storedText(device)));
  expect(device.useSession.getState()).toEqual({ wasEnded: true });
});

test("a removed member's closed app is wiped by its next background sync", async () => {
  const { admin } = await openLounge();
  const staff = await admin.hire("staff");
  await admin.book();
  const open = await signedInDevice(staff);
  await until(() => storedText(open).includes("Ayşe"));
  const device = await headlessDevice({ stored: open.kill() });
  const clear = vi.spyOn(device.gateway, "clear");
  await admin.ask(`DELETE /members/${staff.member.id}`);
  const soundFetch = fetch;
  vi.spyOn(globalThis, "fetch").mockImplementation(async (url, request) => {
    if (url.endsWith("/auth/options")) await sleep(300);
    return soundFetch(url, request);
  });
  await device.syncInBackground();
  expect(storedText(device)).not.toMatch(/Ayşe|staff@/);
  expect(clear).toHaveBeenCalled();
});

test("a sign-out that was cut short leaves the tray at the next start", async () => {
  const device = await headlessDevice();
  await device.gateway.show({ key: "new:1", title: "Neue Reservierung: Ayşe Öz" });
  await device.resumeSession();
  expect(await device.gateway.readTray()).toEqual([]);
});

test("no sheet of the last member opens for the next", async () => {
  const { admin } = await openLounge();
  const { id } = await admin.book();
  const device = await signedInDevice(admin);
  device.offerStatuses(id);
  device.openWalkIn(id);
  await device.signOut();
  for (const choice of [device.useStatusChoice, device.useWalkInChoice])
    expect(choice.getState().id).toBeNull();
});

test("a read that is lost while later ones are answered is made up for", async () => {
  const { admin } = await openLounge();
  const { guestId } = await admin.book();
  const device = await signedInDevice(admin);
  const soundFetch = fetch;
  let lose;
  vi.spyOn(globalThis, "fetch").mockImplementation(async (url, request) => {
    const reply = await soundFetch(url, request);
    const hasNote = url.includes("/guest-marks") && /Nuss/.test(await reply.clone().text());
    return hasNote && !lose ? new Promise((_, reject) => (lose = reject)) : reply;
  });
  await admin.ask(`PATCH /guests/${guestId}`, { note: "Nussallergie" });
  await until(() => lose);
  await device.currentSession().account.refreshVenue();
  lose(new TypeError("fetch failed"));
  await expect.poll(() => storedText(device)).toContain("Nussallergie");
});
