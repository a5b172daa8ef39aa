import { expect, onTestFinished, test, vi } from "vitest";
import { datesIn } from "@domain/days";
import { reservationRecord, venueRecord } from "@domain/schemas/records";
import { FRIDAY, fridayAt, SATURDAY } from "@testing/fixtures";
import { until } from "@testing/processes";
import { FaultyProxy } from "@testing/proxy";
import { openLounge } from "@testing/vitest/lounge";
import RELEASED from "../fixtures/storage-0.1.0.json";
import {
  caughtUp,
  headlessDevice,
  launchedDevice,
  signedInDevice,
  storedText,
} from "../support/headless-device";

const TWO_WEEKS = datesIn({ from: "2027-01-11", to: "2027-01-24" });
const SUMMER = "2027-07-02";
const SESSION = "lounge.1.session";

const keyOf = (date) => `lounge.1.guests.day.${date}`;
const isCached = ({ stored }, date) => stored.has(keyOf(date));
const browse = (device, from, to = from) => device.currentSession().days.read({ from, to });

async function restartOffline(lounge, stored) {
  await lounge.stop();
  return (await launchedDevice(new Map(stored))).shown();
}

test("after browsing 15,000 reservations, this week and the next still open offline", async () => {
  const lounge = await openLounge({ env: { RATE_LIMIT: "0" } });
  const browsed = { from: "2027-02-01", to: "2027-04-01" };
  const tonight = await lounge.admin.book();
  await Promise.all(datesIn(browsed).map((date) => lounge.admin.book({ date })));
  const [{ id, ...row }] = await lounge.query("select * from reservations limit 1");
  const columns = Object.keys(row).map((name) => `"${name}"`);
  await lounge.query(`
    with recursive copies (copy) as (select 2 union all select copy + 1 from copies where copy < 250)
    insert into reservations (id, ${columns})
    select id || copy, ${columns} from reservations, copies where date > '${FRIDAY}'`);

  const device = await signedInDevice(lounge.admin);
  await browse(device, browsed.from, browsed.to);
  expect(Object.values(device.shown().days).flat()).toHaveLength(15_001);
  await until(() => isCached(device, browsed.from));

  const { days } = await restartOffline(lounge, device.stored);
  expect(days[FRIDAY]).toEqual([tonight]);
  expect(Object.keys(days)).toEqual(expect.arrayContaining(TWO_WEEKS));
  expect(days[browsed.from]).toHaveLength(250);
  expect(days[browsed.to]).toBeUndefined();
});

test("one member's cache does not open for another", async () => {
  const lounge = await openLounge();
  await lounge.admin.book();
  const owners = await signedInDevice(lounge.admin);
  const strangers = await signedInDevice(await lounge.nobody.signUp("other@example.com"));
  await until(() => isCached(owners, FRIDAY));
  const mixed = new Map(owners.stored).set(SESSION, strangers.stored.get(SESSION));
  expect(await restartOffline(lounge, mixed)).toMatchObject({ waiting: undefined });
  expect((await restartOffline(lounge, mixed)).days).toEqual({});
});

test("a damaged day costs only that day, and a damaged index none", async () => {
  const lounge = await openLounge();
  await lounge.admin.book();
  const saturday = await lounge.admin.book({ date: SATURDAY });
  const device = await signedInDevice(lounge.admin);
  await until(() => TWO_WEEKS.every((date) => isCached(device, date)));
  const disk = device.kill();
  const sound = disk.get(keyOf(FRIDAY));
  const damages = [
    sound.slice(0, 80),
    "null",
    "[null]",
    '{"reservations":[7]}',
    sound.replace('"not_arrived"', '"gone"'),
    sound.replace('"time":"20:00"', '"time":null'),
    sound.replace('"tableNumbers":[]', '"tableNumbers":3'),
    disk.get(keyOf(SATURDAY)),
  ];
  for (const damaged of damages) {
    const stored = new Map(disk).set(keyOf(FRIDAY), damaged).set("lounge.1.guests.index", "{");
    const { days, rightAt } = await restartOffline(lounge, stored);
    expect(days[FRIDAY], damaged).toBeUndefined();
    expect(days[SATURDAY]).toEqual([saturday]);
    expect(rightAt[SATURDAY]).toBeGreaterThanOrEqual(fridayAt("12:00"));
  }
});

// In it, Friday's booking is "cancelled" by a tap that never reached the server.
test("storage written by 0.1.0 opens whole, and heals once the server is there", async () => {
  const lounge = await openLounge();
  const { member, venue, token, url } = lounge.admin;
  const old = RELEASED[SESSION];
  for (const date of [FRIDAY, SATURDAY]) {
    const [{ id, guestName }] = RELEASED[keyOf(date)];
    await lounge.admin.book({ id, guestName, date });
  }
  const text = JSON.stringify(RELEASED)
    .replaceAll(old.address, url)
    .replaceAll(old.token, token)
    .replaceAll(old.member.id, member.id)
    .replaceAll(old.venue.id, venue.id);
  const values = Object.entries(JSON.parse(text));
  await lounge.stop();
  const device = await launchedDevice(
    new Map(values.map(([key, value]) => [key, JSON.stringify(value)]))
  );

  expect(device.usePreferences.getState()).toMatchObject({ language: "tr", theme: "dark" });
  expect(device.useSession.getState()).toMatchObject({ token, member: { id: member.id } });
  expect(venueRecord.parse(device.useSession.getState().venue).capacityNormal).toBe(10);
  expect(Object.keys(device.shown().days).sort()).toEqual(
    Object.keys(RELEASED["lounge.1.guests.index"].rightAt).sort()
  );
  const [row] = device.shown().days[FRIDAY];
  expect(reservationRecord.parse(row)).toMatchObject({ guestName: "Ayşe Öz", status: "cancelled" });

  await lounge.startAgain();
  await expect.poll(() => device.shown().days[FRIDAY]).toEqual(await lounge.admin.list());
  await until(() => !storedText(device).includes("cancelled"));
});

test("on connecting, a browsed day is read again, or dropped if that fails", async () => {
  const { admin } = await openLounge();
  const proxy = await FaultyProxy.before(admin.url);
  onTestFinished(() => proxy.close());
  const gone = await admin.book({ date: SUMMER, guestName: "Gelöscht" });
  const stays = await admin.book({ date: SUMMER, guestName: "Bleibt" });
  await admin.book({ date: "2027-09-03", guestName: "Ungewiss" });
  const away = await signedInDevice(admin, { via: proxy });
  await Promise.all([browse(away, SUMMER), browse(away, "2027-09-03")]);
  await until(() => /Gelöscht/.test(storedText(away)) && /Ungewiss/.test(storedText(away)));
  const disk = away.kill();

  await admin.remove(gone);
  proxy.spoil(/from=2027-09-03/, "dropRequest");
  const back = await launchedDevice(disk);
  await until(() => !/Gelöscht|Ungewiss/.test(storedText(back)));
  expect(back.shown().days[SUMMER]).toEqual([stays]);
  expect(back.shown().days["2027-09-03"]).toBeUndefined();
});

test("an erased guest leaves every day that the device holds", async () => {
  const lounge = await openLounge();
  const { guestId } = await lounge.admin.book();
  await lounge.admin.book({ date: SUMMER });
  await lounge.admin.ask("POST /waiting", {
    tableType: "okey",
    partySize: 4,
    guestName: "Ayşe wartet",
    phone: "0171 3920012",
  });
  const device = await signedInDevice(lounge.admin);
  await browse(device, SUMMER);
  await until(() => storedText(device).match(/Ayşe/g)?.length === 3);
  await lounge.admin.ask(`DELETE /guests/${guestId}`);
  await until(() => !/Ayşe|3920012/.test(storedText(device)));
  expect(device.shown().days[SUMMER]).toEqual([]);
});

test("walk-ins and waiting parties open offline, and the waiting leave with their night", async () => {
  const lounge = await openLounge({ now: fridayAt("23:00") });
  const party = { tableType: "okey", partySize: 4 };
  const walkIn = await lounge.admin.ask("POST /walk-ins", party);
  const { id } = await lounge.admin.ask("POST /waiting", { ...party, guestName: "Deniz" });
  const device = await signedInDevice(lounge.admin);
  await until(() => [id, walkIn.id].every((one) => storedText(device).includes(one)));
  const disk = device.kill();
  const { walkInDays, waiting } = await restartOffline(lounge, disk);
  expect(walkInDays[FRIDAY]).toEqual([walkIn]);
  expect(waiting).toMatchObject([{ guestName: "Deniz" }]);

  const clock = JSON.parse(disk.get("lounge.1.clock"));
  const sevenHoursLater = { ...clock, skewMs: clock.skewMs + 7 * 3_600_000 + 60_000 };
  const morning = await launchedDevice(disk.set("lounge.1.clock", JSON.stringify(sevenHoursLater)));
  expect(morning.shown().waiting).toEqual([]);
  await until(() => !storedText(morning).includes("Deniz"));
});

test("a background task stores what is new and leaves nothing running, offline too", async () => {
  const lounge = await openLounge();
  const disk = (await signedInDevice(lounge.admin)).kill();
  await lounge.admin.book({ guestName: "Neu" });
  const device = await headlessDevice({ stored: disk });
  const seen = [];
  const { settle } = device.Session.prototype;
  vi.spyOn(device.Session.prototype, "settle").mockImplementation(function () {
    seen.push(device.shown().days[FRIDAY].length);
    return settle.call(this);
  });

  await device.syncInBackground();
  expect(storedText(device)).toContain("Neu");
  expect([device.currentSession(), device.socket.connected]).toEqual([undefined, false]);

  await lounge.stop();
  await device.syncInBackground();
  expect(seen).toEqual([1, 1]);

  await lounge.startAgain();
  await Promise.all([device.syncInBackground(), device.resumeSession()]);
  device.reconnectNow();
  await caughtUp(device);
});
