import { expect, test } from "vitest";
import {
  afterMidnightOf,
  countStarted,
  inListOrder,
  minutesOverdue,
  nextArrivals,
} from "../timeline";
import { isRunningList } from "../day-list";
import { fridayAt } from "@testing/fixtures";
import { reservationAt } from "@testing/vitest/records";

const ids = (reservations) => reservations.map(({ id }) => id);

test("rows sort by time, then by creation", () => {
  const day = [
    reservationAt("20:00", { id: "a", createdAt: "2027-01-12T00:00:00.000Z" }),
    reservationAt("20:00", { id: "b" }),
    reservationAt("09:00"),
  ];
  expect(ids(day.sort(inListOrder))).toEqual(["09:00", "b", "a"]);
});

test("a party is overdue from the minute after its time, until it arrives or cancels", () => {
  expect(minutesOverdue(reservationAt("20:00"), fridayAt("20:00:59"))).toBe(0);
  expect(minutesOverdue(reservationAt("20:00"), fridayAt("20:01"))).toBe(1);
  expect(minutesOverdue(reservationAt("20:00", { status: "arrived" }), fridayAt("21:00"))).toBe(0);
  expect(minutesOverdue(reservationAt("20:00", { status: "cancelled" }), fridayAt("21:00"))).toBe(
    0
  );
});

test("next are all who are still expected at the earliest coming time", () => {
  const day = [
    reservationAt("19:00"),
    reservationAt("20:00", { status: "arrived" }),
    reservationAt("20:15", { status: "cancelled" }),
    reservationAt("20:30", { id: "a" }),
    reservationAt("20:30", { id: "b" }),
    reservationAt("21:00"),
  ];
  expect(ids(nextArrivals(day, fridayAt("19:01")))).toEqual(["a", "b"]);
  expect(ids(nextArrivals(day, fridayAt("19:00")))).toEqual(["19:00"]);
  expect(nextArrivals(day, fridayAt("21:01"))).toEqual([]);
  expect(["19:00", "19:01", "21:01"].map((time) => countStarted(day, fridayAt(time)))).toEqual([
    0, 1, 6,
  ]);
});

test("the night runs to 05:45, without the cancelled", () => {
  const nextDay = [
    reservationAt("00:30", { status: "cancelled" }),
    reservationAt("05:45"),
    reservationAt("06:00"),
  ];
  expect(ids(afterMidnightOf(nextDay))).toEqual(["05:45"]);
});

test("Friday's shift lasts until Saturday 06:00", () => {
  expect(isRunningList("2027-01-15", { date: "2027-01-16", time: "05:59" })).toBe(true);
  expect(isRunningList("2027-01-15", { date: "2027-01-16", time: "06:00" })).toBe(false);
});
