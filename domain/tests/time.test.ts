import { describe, expect, test } from "vitest";
import { BOOKABLE_TIMES, bookingProblems } from "../booking-window";
import { covers, datesIn, monthOf, runsOf, shiftDay, shiftMonth, weekOf } from "../days";
import { instantOf, isoOf, isSkipped, wallClockAt } from "../venue-time";
import { FRIDAY } from "@testing/fixtures";
import { BERLIN, fc } from "@testing/vitest/records";

const anyDate = fc.nat(450).map((days) => shiftDay("2027-01-01", days));

describe("venue time", () => {
  test.each([
    ["2027-03-27", "20:00", "2027-03-27T19:00:00.000Z"],
    ["2027-03-28", "01:45", "2027-03-28T00:45:00.000Z"],
    ["2027-03-28", "03:00", "2027-03-28T01:00:00.000Z"],
    ["2027-03-28", "20:00", "2027-03-28T18:00:00.000Z"],
    ["2027-10-31", "02:30", "2027-10-31T00:30:00.000Z"],
    ["2027-10-31", "03:00", "2027-10-31T02:00:00.000Z"],
  ])("%s %s starts at %s", (date, time, startsAt) => {
    expect(isoOf(instantOf({ date, time }, BERLIN))).toBe(startsAt);
  });

  test("spring skips the four times from 02:00, and autumn none", () => {
    const skippedOn = (date) => BOOKABLE_TIMES.filter((time) => isSkipped({ date, time }, BERLIN));
    expect(skippedOn("2027-03-28")).toEqual(["02:00", "02:15", "02:30", "02:45"]);
    expect(skippedOn("2027-10-31")).toEqual([]);
  });

  test("the day turns at the venue's midnight", () => {
    expect(wallClockAt(Date.parse("2027-01-15T22:59:59Z"), BERLIN)).toEqual({
      date: FRIDAY,
      time: "23:59",
    });
    expect(wallClockAt(Date.parse("2027-01-15T23:00:00Z"), BERLIN)).toEqual({
      date: "2027-01-16",
      time: "00:00",
    });
  });

  test("agrees with the zone database", () => {
    const berlin = new Intl.DateTimeFormat("sv", {
      timeZone: "Europe/Berlin",
      dateStyle: "short",
      timeStyle: "short",
    });
    fc.assert(
      fc.property(anyDate, fc.constantFrom(...BOOKABLE_TIMES), (date, time) => {
        fc.pre(!isSkipped({ date, time }, BERLIN));
        const instant = instantOf({ date, time }, BERLIN);
        expect(berlin.format(instant)).toBe(`${date} ${time}`);
        expect(wallClockAt(instant, BERLIN)).toEqual({ date, time });
      })
    );
  });
});

describe("days", () => {
  test("a week is the seven days from Monday that hold the date", () => {
    fc.assert(
      fc.property(anyDate, (date) => {
        const week = weekOf(date);
        expect(datesIn(week).map((day) => new Date(day).getUTCDay())).toEqual([
          1, 2, 3, 4, 5, 6, 0,
        ]);
        expect(covers(week, date)).toBe(true);
      })
    );
  });

  test("neighbouring dates join into one run", () => {
    expect(runsOf(["2027-01-31", "2027-02-01", "2027-02-03"])).toEqual([
      { from: "2027-01-31", to: "2027-02-01" },
      { from: "2027-02-03", to: "2027-02-03" },
    ]);
  });

  test("months keep to their own length", () => {
    expect(monthOf("2028-02-10")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
    expect(shiftMonth("2027-01-31", 1)).toBe("2027-02-28");
  });
});

describe("the booking window", () => {
  const past = { date: "2027-01-10", time: "20:00" };

  test.each([
    ["an earlier time today", FRIDAY, "00:00", undefined, null],
    ["yesterday", "2027-01-14", "23:45", undefined, { date: "past_date" }],
    ["two years ahead", "2029-01-15", "20:00", undefined, null],
    ["a day further", "2029-01-16", "20:00", undefined, { date: "too_far_ahead" }],
    ["a skipped time", "2027-03-28", "02:30", undefined, { time: "skipped_time" }],
    ["an edit that keeps its past date", past.date, "21:00", past, null],
    ["an edit to another past date", "2027-01-11", "20:00", past, { date: "past_date" }],
  ])("%s", (_, date, time, stored, problems) => {
    expect(bookingProblems({ date, time }, { today: FRIDAY, offsets: BERLIN, stored })).toEqual(
      problems
    );
  });
});
