import { expect, test } from "vitest";
import { datesIn } from "../days";
import { comparableDays, figureOf, hoursInUse, periodBefore, periodOf } from "../review";

const daysOf = (range) => datesIn(range).map((date) => ({ date, reservations: 23 }));

test("a running month is set against as many days of the one before", () => {
  const march = periodOf("month", "2027-03-10");
  const both = [daysOf(march), daysOf(periodBefore("month", march))];
  const lengthsOn = (today) => comparableDays(...both, today).map(({ length }) => length);
  expect(lengthsOn("2027-03-10")).toEqual([10, 10]);
  expect(lengthsOn("2027-03-30")).toEqual([30, 28]);
  expect(lengthsOn("2027-04-01")).toEqual([31, 28]);
});

test("the occupancy rounds as the card does, and is unknown without tables", () => {
  const week = daysOf(periodOf("week", "2027-01-15"));
  expect([40, 0].map((capacity) => figureOf(week, "occupancy", capacity))).toEqual([58, null]);
});

test("the hours run on past midnight", () => {
  expect(hoursInUse([{ hour: 1 }, { hour: 22 }])).toEqual([22, 23, 0, 1]);
  expect(hoursInUse([])).toEqual([]);
});
