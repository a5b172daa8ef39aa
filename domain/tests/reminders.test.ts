import { expect, test } from "vitest";
import { isStillTrue, notificationKey } from "../notifications";
import { comingReminders, dueReminder, flagsOnScheduling, REMINDER_FLAG } from "../reminders";
import { fridayAt } from "@testing/fixtures";
import { fc, reservationAt } from "@testing/vitest/records";

const eight = reservationAt("20:00");

test.each([
  ["19:29:59", null],
  ["19:30:00", "reminder30"],
  ["19:44:59", "reminder30"],
  ["19:45:00", "reminder15"],
  ["19:59:59", "reminder15"],
  ["20:00:00", null],
])("at %s the due reminder for 20:00 is %s", (time, kind) => {
  expect(dueReminder(eight, fridayAt(time))).toBe(kind);
  expect(dueReminder({ ...eight, status: "cancelled" }, fridayAt(time))).toBeNull();
});

test.each([
  ["19:30:00", false, false],
  ["19:30:01", true, false],
  ["19:45:00", true, false],
  ["19:45:01", true, true],
])("booking 20:00 at %s skips the moments that have passed", (time, reminded30, reminded15) => {
  expect(flagsOnScheduling(eight.startsAt, fridayAt(time))).toEqual({ reminded30, reminded15 });
});

test("a later start resets a sent reminder, and the same start does not", () => {
  const sent = { ...eight, reminded30: true };
  const now = fridayAt("19:30");
  expect(flagsOnScheduling(reservationAt("21:00").startsAt, now, sent).reminded30).toBe(false);
  expect(flagsOnScheduling(eight.startsAt, now, sent).reminded30).toBe(true);
});

test("a phone plans exactly the reminders that the server goes on to send", () => {
  fc.assert(
    fc.property(fc.integer({ min: -5, max: 60 }), (minutesAhead) => {
      const bookedAt = fridayAt("20:00") - minutesAhead * 60_000 - 1;
      const reservation = { ...eight, ...flagsOnScheduling(eight.startsAt, bookedAt) };
      const planned = comingReminders(reservation, bookedAt);
      const sent = [];
      for (let now = bookedAt; now < fridayAt("20:10"); now += 20_000) {
        const kind = dueReminder(reservation, now);
        if (!kind) continue;
        sent.push(kind);
        reservation[REMINDER_FLAG[kind]] = true;
      }
      expect(sent).toEqual(planned);
    })
  );
});

test.each([
  ["new", {}, "19:40", true],
  ["new", { status: "cancelled" }, "19:40", false],
  ["cancelled", { status: "cancelled" }, "19:40", true],
  ["cancelled", {}, "19:40", false],
  ["reminder30", { guestName: "Renamed", version: 2 }, "19:59", true],
  ["reminder30", {}, "20:00", false],
  ["reminder30", { status: "cancelled" }, "19:40", false],
  ["reminder30", { startsAt: reservationAt("22:00").startsAt }, "19:40", false],
])(
  "a missed %s notification, after %j, at %s: still true is %s",
  (kind, changes, time, expected) => {
    const notification = {
      key: notificationKey(kind, eight),
      kind,
      reservation: { ...eight, ...changes },
    };
    expect(isStillTrue(notification, fridayAt(time))).toBe(expected);
  }
);
