import { expect, test } from "vitest";
import { FRIDAY, SATURDAY } from "@testing/fixtures";
import { fc, reservationAt } from "@testing/vitest/records";
import { isRowEntry, listDateOf, listEntriesOf } from "../day-list";
import { NIGHT_TIMES } from "../nights";

const THURSDAY = "2027-01-14";
const LONG_AGO = "2027-01-10T12:00:00.000Z";

const instantOf = (date, time) => Date.parse(`${date}T${time}+01:00`);
const clockAt = (date, time) => ({ date, time, minute: instantOf(date, time) });
const isoAt = (date, time) => new Date(instantOf(date, time)).toISOString();

const booked = (date, time, changes) =>
  reservationAt(time, {
    id: time.replace(":", ""),
    date,
    startsAt: isoAt(date, time),
    leftAt: null,
    updatedAt: LONG_AGO,
    ...changes,
  });

function walkedIn(date, time, changes) {
  const { status, updatedAt, ...walkIn } = booked(date, time, changes);
  return walkIn;
}

function sourceOf(...parties) {
  const byDay = (isWanted) =>
    Object.fromEntries(
      [THURSDAY, FRIDAY, SATURDAY].map((date) => [
        date,
        parties.filter((party) => party.date === date && isWanted(party)),
      ])
    );
  return { days: byDay(({ status }) => status), walkInDays: byDay(({ status }) => !status) };
}

const WEEKEND = sourceOf(
  booked(FRIDAY, "01:00"),
  booked(FRIDAY, "23:30"),
  booked(SATURDAY, "00:30"),
  booked(SATURDAY, "06:00")
);

test("an evening's list goes on past midnight, and names the night that its first rows end", () => {
  expect(listEntriesOf(WEEKEND, { date: FRIDAY })).toEqual([
    `night:${THURSDAY}`,
    "reservation:0100",
    `morning:${FRIDAY}`,
    "reservation:2330",
    `midnight:${SATURDAY}`,
    "reservation:0030",
  ]);
});

test("until 06:00, today's list begins with the evening's rows", () => {
  const listAt = (time) => listEntriesOf(WEEKEND, { date: SATURDAY, now: clockAt(SATURDAY, time) });
  expect(listAt("00:01")).toEqual([
    `night:${FRIDAY}`,
    "reservation:2330",
    `midnight:${SATURDAY}`,
    "now:",
    "reservation:0030",
    `morning:${SATURDAY}`,
    "reservation:0600",
  ]);
  expect(listAt("05:59")).toContain("reservation:2330");
  expect(listAt("06:00")).not.toContain("reservation:2330");
});

test("a day that is not known has no rows, even if the next one has", () => {
  const days = { [SATURDAY]: WEEKEND.days[SATURDAY] };
  expect(listEntriesOf({ days, walkInDays: {} }, { date: FRIDAY })).toEqual([]);
});

test("a walk-in of this minute stands above the now line, and a booking for it below", () => {
  const source = sourceOf(booked(FRIDAY, "20:00"), walkedIn(FRIDAY, "20:00", { id: "in" }));
  expect(listEntriesOf(source, { date: FRIDAY, now: clockAt(FRIDAY, "20:00") })).toEqual([
    "walkIn:in",
    "now:",
    "reservation:2000",
  ]);
});

const AT_THE_DOOR = sourceOf(
  booked(FRIDAY, "17:00", { status: "cancelled" }),
  booked(FRIDAY, "17:30", { leftAt: isoAt(FRIDAY, "18:00") }),
  booked(FRIDAY, "18:00", { status: "arrived", tableType: "okey" }),
  walkedIn(FRIDAY, "18:10", { leftAt: isoAt(FRIDAY, "21:59") }),
  walkedIn(FRIDAY, "19:05"),
  booked(FRIDAY, "23:00", { tableType: "okey" })
);
const rowsAtTheDoor = (time, view) =>
  listEntriesOf(AT_THE_DOOR, { date: FRIDAY, now: clockAt(FRIDAY, time), ...view })
    .filter((entry) => entry !== "now:")
    .map((entry) => entry.replace(/^(reservation|walkIn):/, ""));

test("on today's list the finished fold away, two minutes after their change", () => {
  expect(rowsAtTheDoor("22:00")).toEqual(["folded:2", "1800", "1810", "1905", "2300"]);
  expect(rowsAtTheDoor("22:01")).toEqual(["folded:3", "1800", "1905", "2300"]);
  expect(rowsAtTheDoor("22:01", { isUnfolded: true })).toHaveLength(7);
  expect(listEntriesOf(AT_THE_DOOR, { date: FRIDAY })).toHaveLength(6);
});

test.each([
  [{ presence: "expected" }, ["2300", "filtered:5"]],
  [{ presence: "here" }, ["1800", "1905", "filtered:4"]],
  [{ presence: "here", tableType: "okey" }, ["1800", "filtered:5"]],
  [{ tableType: "game" }, ["filtered:6"]],
])("the filter %o says how many it hides", (filter, rows) => {
  expect(rowsAtTheDoor("22:30", { filter })).toEqual(rows);
});

test("whatever is saved, and whenever, its list has it once", () => {
  const moment = fc.tuple(fc.constantFrom(FRIDAY, SATURDAY), fc.constantFrom(...NIGHT_TIMES));
  fc.assert(
    fc.property(moment, moment, (saved, present) => {
      const [party, now] = [booked(...saved), clockAt(...present)];
      const date = listDateOf(party, now);
      const entries = listEntriesOf(sourceOf(party), {
        date,
        now: date === now.date ? now : undefined,
      });
      expect(entries.filter(isRowEntry)).toEqual([`reservation:${party.id}`]);
      expect(new Set(entries).size).toBe(entries.length);
    })
  );
});
