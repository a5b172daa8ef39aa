import { describe, expect, test } from "vitest";
import { ONE_MINUTE_MS } from "@domain/days";
import { notificationKey } from "@domain/notifications";
import { fridayAt, guest } from "@testing/fixtures";
import { until } from "@testing/processes";
import { allowNotifications, FRIDAY_LIST, listen, openLounge } from "@testing/vitest/lounge";
import { BERLIN } from "@testing/vitest/records";
import { withoutTimers } from "@testing/vitest/use-cases";
import { wallClockAt } from "@domain/venue-time";
import { missedNotifications } from "@server/services/notifications/notifications";
import { sendDueReminders } from "@server/services/notifications/reminders";
import {
  editReservation,
  deleteReservation,
  setReservationStatus,
  createReservation,
} from "@server/services/reservations/reservations";
import { editSelf } from "@server/services/accounts/team";

const instantOf = (time) => (time.includes("T") ? Date.parse(time) : fridayAt(time));

async function bookedAt(time, fields) {
  const { context, actor, sent, faults, setClock } = await withoutTimers(instantOf(time));
  const { id } = (await createReservation(context, actor, guest(fields))).reservation;
  return {
    context,
    /** Runs the scheduler each minute, and gives all reminders so far as "19:30 reminder30". */
    async runUntil(end) {
      for (let now = context.clock.now(); now <= instantOf(end); now += ONE_MINUTE_MS) {
        setClock(now);
        await sendDueReminders(context);
      }
      expect(faults).toEqual([]);
      return sent.map(({ at, kind }) => `${wallClockAt(at, BERLIN).time} ${kind}`);
    },
    sleepUntil: (end) => setClock(instantOf(end)),
    edit: (changes) => editReservation(context, actor, id, changes),
    setStatus: (status) => setReservationStatus(context, actor, id, { status }),
    erase: () => deleteReservation(context, actor, id),
    mute: () => editSelf(context, actor, { notifyReminders: false }),
    missed: async () => (await missedNotifications(context, actor)).map(({ kind }) => kind),
  };
}

describe("a reservation for 20:00", () => {
  test.each([
    ["19:20", ["19:30 reminder30", "19:45 reminder15"]],
    ["19:30", ["19:30 reminder30", "19:45 reminder15"]],
    ["19:31", ["19:45 reminder15"]],
    ["19:40", ["19:45 reminder15"]],
    ["19:45", ["19:45 reminder15"]],
    ["19:46", []],
    ["20:05", []],
  ])("made at %s gives %o", async (time, reminders) => {
    expect(await (await bookedAt(time)).runUntil("20:10")).toEqual(reminders);
  });

  test.each([
    ["19:44", ["19:44 reminder30", "19:45 reminder15"]],
    ["19:50", ["19:50 reminder15"]],
    ["19:59:59", ["19:59 reminder15"]],
    ["20:00", []],
  ])("with the server down until %s gives %o", async (time, reminders) => {
    const evening = await bookedAt("19:20");
    evening.sleepUntil(time);
    expect(await evening.runUntil("20:10")).toEqual(reminders);
  });

  test.each([
    ["19:20", "19:29", ["19:30 reminder30", "19:45 reminder15"]],
    ["19:20", "19:35", ["19:45 reminder15"]],
    ["19:32", "19:35", ["19:30 reminder30", "19:45 reminder15"]],
    ["19:20", "19:46", []],
  ])("cancelled at %s and restored at %s gives %o", async (cancelled, restored, reminders) => {
    const evening = await bookedAt("19:20");
    await evening.runUntil(cancelled);
    await evening.setStatus("cancelled");
    await evening.runUntil(restored);
    await evening.setStatus("not_arrived");
    expect(await evening.runUntil("20:10")).toEqual(reminders);
  });

  test.each([
    [
      "its note is edited",
      (evening) => evening.edit({ note: "Fenster", time: "20:00" }),
      ["19:45 reminder15"],
    ],
    ["the guests arrive", (evening) => evening.setStatus("arrived"), ["19:45 reminder15"]],
    ["it is deleted", (evening) => evening.erase(), []],
    ["reminders are turned off", (evening) => evening.mute(), []],
  ])("when at 19:35 %s", async (_, change, later) => {
    const evening = await bookedAt("19:20");
    await evening.runUntil("19:35");
    await change(evening);
    expect(await evening.runUntil("20:10")).toEqual(["19:30 reminder30", ...later]);
  });

  test("is not reminded a millisecond early, and once by schedulers that run together", async () => {
    const evening = await bookedAt("19:29:59.999");
    expect(await evening.runUntil("19:29:59.999")).toEqual([]);
    evening.sleepUntil("19:30");
    await Promise.all([1, 2, 3].map(() => sendDueReminders(evening.context)));
    expect(await evening.runUntil("19:31")).toEqual(["19:30 reminder30"]);
  });
});

test.each([
  ["20:35", "22:00", ["20:30 reminder30", "21:30 reminder30", "21:45 reminder15"]],
  ["20:50", "21:15", ["20:30 reminder30", "20:45 reminder15", "21:00 reminder15"]],
  ["20:10", "20:45", ["20:15 reminder30", "20:30 reminder15"]],
  ["20:20", "20:45", ["20:30 reminder15"]],
  ["20:35", "20:45", ["20:30 reminder30"]],
])(
  "a reservation for 21:00 that is moved at %s to %s gives %o",
  async (movedAt, time, reminders) => {
    const evening = await bookedAt("20:00", { time: "21:00" });
    await evening.runUntil(movedAt);
    await evening.edit({ time });
    expect(await evening.runUntil("22:05")).toEqual(reminders);
  }
);

test.each([
  ["2027-03-28", "03:15", ["01:45 reminder30", "03:00 reminder15"]],
  ["2027-10-31", "02:45", ["02:15 reminder30", "02:30 reminder15"]],
])("on the clock-change night of %s, %s gives %o", async (date, time, reminders) => {
  const night = await bookedAt(`${date}T00:00Z`, { date, time });
  expect(await night.runUntil(`${date}T02:00Z`)).toEqual(reminders);
});

test.each([
  ["nothing happened", () => {}, ["reminder30"]],
  ["the second came due", (evening) => evening.runUntil("19:59"), ["reminder15"]],
  ["it started", (evening) => evening.runUntil("20:00"), []],
  ["it was moved", (evening) => evening.edit({ time: "22:00" }), []],
  ["it was cancelled", (evening) => evening.setStatus("cancelled"), []],
  ["reminders were turned off", (evening) => evening.mute(), []],
])("a device that missed the first reminder returns after %s", async (_, meanwhile, kinds) => {
  const evening = await bookedAt("19:20");
  await evening.runUntil("19:35");
  await meanwhile(evening);
  expect(await evening.missed()).toEqual(kinds);
});

test("a running server sends new, 30 and 15 over the socket, each once across a restart", async () => {
  const { admin, setClock, stop, startAgain, query } = await openLounge({ now: fridayAt("19:20") });
  const staff = await allowNotifications(await admin.hire("staff"));
  const before = await listen(staff);
  const booked = await admin.book();
  setClock(fridayAt("19:30"));
  expect(await before.hears("notification", 2)).toMatchObject([
    { kind: "new" },
    { kind: "reminder30", key: notificationKey("reminder30", booked) },
  ]);
  await until(async () => (await query("select key from notifications")).length === 0);

  await stop();
  await startAgain();
  const after = await listen(staff);
  setClock(fridayAt("19:45"));
  await after.hears("notification");
  expect(await after.notificationKinds()).toEqual(["reminder15"]);
  expect(await admin.ask(FRIDAY_LIST)).toEqual([{ ...booked, reminded30: true, reminded15: true }]);
});
