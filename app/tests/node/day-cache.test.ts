import { expect, test } from "vitest";
import { datesIn } from "@domain/days";
import { FRIDAY } from "@testing/fixtures";
import { until } from "@testing/processes";
import { openLounge } from "@testing/vitest/lounge";
import { headlessDevice, signedInDevice } from "../support/headless-device";

const TWO_WEEKS = datesIn({ from: "2027-01-11", to: "2027-01-24" });

async function restartOffline(lounge, stored) {
  await lounge.stop();
  const device = await headlessDevice({ stored: new Map(stored) });
  await device.resumeSession();
  return device.useReservations.getState().days;
}

const isCached = ({ stored }, date) => stored.get("lounge.1.guests.index")?.includes(date);

test("after browsing 15,000 reservations, this week and the next still open offline", async () => {
  const lounge = await openLounge({ env: { RATE_LIMIT: "0" } });
  const browsed = { from: "2027-02-01", to: "2027-04-01" };
  const tonight = await lounge.admin.book();
  await Promise.all(datesIn(browsed).map((date) => lounge.admin.book({ date })));
  await lounge.query(`
    with recursive copies (copy) as (select 2 union all select copy + 1 from copies where copy < 250)
    insert into reservations
    select id || copy, venueId, tableType, guestName, phone, partySize, date, time, startsAt, note,
      status, createdBy, createdAt, updatedAt, reminded30, reminded15, version
    from reservations, copies where date > '${FRIDAY}'`);

  const device = await signedInDevice(lounge.admin);
  await device.currentSession().days.read(browsed);
  expect(Object.values(device.useReservations.getState().days).flat()).toHaveLength(15_001);
  await until(() => isCached(device, browsed.from));

  const days = await restartOffline(lounge, device.stored);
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
  const session = "lounge.1.session";
  const mixed = new Map(owners.stored).set(session, strangers.stored.get(session));
  expect(await restartOffline(lounge, mixed)).toEqual({});
});
