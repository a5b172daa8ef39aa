import { describe, expect, test } from "vitest";
import { ONE_MINUTE_MS, shiftDay } from "../days";
import { closesAfterOpening, isClosedNight, isOpenAt, openQuarters } from "../hours";
import { isDuring, nightAt, nightOf, nightOn, timeIn, wallClockIn } from "../nights";
import { wallClockAt } from "../venue-time";
import { FRIDAY, SATURDAY } from "@testing/fixtures";
import { BERLIN, fc } from "@testing/vitest/records";

describe("nights", () => {
  test("a night is named after its evening until 06:00", () => {
    expect(nightOf({ date: SATURDAY, time: "05:59" })).toBe(FRIDAY);
    expect(nightOf({ date: SATURDAY, time: "06:00" })).toBe(SATURDAY);
    expect(wallClockIn(FRIDAY, "00:30")).toEqual({ date: SATURDAY, time: "00:30" });
  });

  test.each([
    [FRIDAY, 96, 0],
    ["2027-03-27", 92, 0],
    ["2027-10-30", 100, 4],
  ])("the night of %s has %i quarter hours, of which %i repeat", (date, count, repeated) => {
    const { quarters } = nightOn(date, BERLIN);
    expect(quarters).toHaveLength(count);
    expect(quarters.filter(({ repeats }) => repeats)).toHaveLength(repeated);
  });

  test("every minute lies in its night, and reads as the wall clock does", () => {
    const evening = fc.constantFrom(FRIDAY, "2027-03-27", "2027-10-30");
    const readsAlike = (date, minute) => {
      const instant = Date.parse(`${date}T18:00Z`) + minute * ONE_MINUTE_MS;
      const night = nightOn(nightAt(instant, BERLIN), BERLIN);
      expect(isDuring(night, instant)).toBe(true);
      expect(timeIn(night, instant)).toBe(wallClockAt(instant, BERLIN).time);
    };
    fc.assert(fc.property(evening, fc.nat(14 * 60), readsAlike));
  });
});

describe("opening hours", () => {
  const UNSET = { hoursByWeekday: null, hoursByDate: [], closures: [] };
  const evenings = { opens: "18:00", closes: "03:00" };
  const venue = {
    hoursByWeekday: [null, evenings, evenings, null, evenings, null, evenings],
    hoursByDate: [{ date: "2026-12-31", opens: "20:00", closes: "05:00" }],
    closures: [{ from: "2026-12-24", to: "2027-01-02" }],
  };

  test.each([
    [FRIDAY, "17:45", false],
    [FRIDAY, "18:00", true],
    [SATURDAY, "01:00", true],
    [SATURDAY, "03:00", false],
    [SATURDAY, "20:00", false],
    ["2026-12-27", "20:00", false],
    ["2027-01-01", "02:00", true],
    ["2027-01-01", "20:00", false],
    ["2026-12-24", "01:00", true],
  ])("%s %s is open: %s", (date, time, open) => {
    expect(isOpenAt(venue, { date, time })).toBe(open);
    expect(isOpenAt(UNSET, { date, time })).toBe(true);
  });

  test("a closure includes its last date", () => {
    const closed = { ...UNSET, closures: venue.closures };
    expect(isClosedNight(closed, "2027-01-02")).toBe(true);
    expect(isClosedNight(closed, shiftDay("2027-01-02", 1))).toBe(false);
  });

  test("the open quarter hours run on past midnight, each with its date", () => {
    const open = openQuarters(venue, nightOn(FRIDAY, BERLIN));
    expect(open).toHaveLength(36);
    expect(open.at(-1)).toMatchObject({ date: SATURDAY, time: "02:45" });
    expect(openQuarters(venue, nightOn(SATURDAY, BERLIN))).toEqual([]);
    expect(openQuarters(UNSET, nightOn("2027-10-30", BERLIN))).toHaveLength(96);
  });

  test.each([
    ["18:00", "06:00", true],
    ["06:00", "06:00", true],
    ["01:00", "04:00", true],
    ["18:00", "18:00", false],
    ["18:00", "07:00", false],
    ["02:00", "23:00", false],
  ])("%s to %s fits one night: %s", (opens, closes, fits) => {
    expect(closesAfterOpening({ opens, closes })).toBe(fits);
  });
});
