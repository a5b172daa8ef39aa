import { describe, expect, test } from "vitest";
import { ONE_MINUTE_MS } from "../days";
import { nightOn } from "../nights";
import { availabilityAt, peakOf } from "../tables/free";
import { nightTablesOf } from "../tables/holds";
import { waitsOf } from "../tables/waits";
import { instantOf, isoOf, wallClockAt } from "../venue-time";
import { FRIDAY } from "@testing/fixtures";
import { BERLIN, fc } from "@testing/vitest/records";

// The count below works in minutes since the night's start, and shares no code with the rules.
const NIGHTS = [
  [FRIDAY, "2027-01-15T05:00:00Z", 24 * 60],
  ["2027-03-27", "2027-03-27T05:00:00Z", 23 * 60],
  ["2027-10-30", "2027-10-30T04:00:00Z", 25 * 60],
];

const range = (from, until) => Array.from({ length: until - from }, (_, index) => from + index);
const anyStay = fc.integer({ min: 1, max: 20 }).map((steps) => steps * 15);

describe.each(NIGHTS)("the night of %s", (date, startsAt, length) => {
  const instant = (minute) => Date.parse(startsAt) + minute * ONE_MINUTE_MS;
  const lateMinute = fc.integer({ min: length - 8 * 60, max: length - 1 });
  const lateQuarter = lateMinute.map((minute) => minute - (minute % 15));
  const anyParty = fc.record({
    start: fc.oneof(lateQuarter, lateQuarter, lateMinute),
    minutes: fc.option(anyStay),
    tableNumbers: fc.subarray([1, 2]),
    status: fc.constantFrom("not_arrived", "arrived", "cancelled", undefined),
    leftAgo: fc.option(fc.nat(120), { freq: 2 }),
  });
  const anyRoom = (usualStay) =>
    fc.record({
      parties: fc.array(anyParty, { maxLength: 9 }),
      capacity: fc.nat(5),
      usual: usualStay,
      now: fc.oneof(lateMinute, lateMinute, fc.constant(-90)),
    });

  function tablesOf({ parties, capacity, usual, now }) {
    const venue = { capacityNormal: 0, capacityGame: 0, stayNormal: null, stayGame: null };
    const records = parties.map(({ start, leftAgo, ...party }, index) => ({
      ...party,
      id: String(index),
      tableType: "okey",
      startsAt: isoOf(instant(start)),
      leftAt: leftAgo === null ? null : isoOf(instant(now - leftAgo) + 20_000),
    }));
    return nightTablesOf(records, {
      night: nightOn(date, BERLIN),
      venue: { ...venue, capacityOkey: capacity, stayOkey: usual },
      now: instant(now) + 40_000,
    });
  }

  function holdsDuring(minute, { start, minutes, status, leftAgo }, { usual, now }) {
    const end = start + (minutes ?? usual ?? Infinity);
    const came = status !== "not_arrived";
    if (status === "cancelled") return false;
    if (leftAgo !== null)
      return minute >= start && minute < now - leftAgo && (came || minute < end);
    if (!came || now < 0) return minute >= start && minute < end;
    return minute >= Math.min(start, now) && minute < Math.max(end, now - (now % 15) + 15);
  }

  const heldByMinute = (room) =>
    range(0, length).map((minute) =>
      room.parties
        .filter((party) => holdsDuring(minute, party, room))
        .reduce((sum, { tableNumbers }) => sum + (tableNumbers.length || 1), 0)
    );

  function stayAt(quarter, minutes, { now }) {
    const from = now >= quarter && now < quarter + 15 ? now : quarter;
    return range(from, Math.min(from + (minutes ?? Infinity), length));
  }

  const isSecondTime = (minute) =>
    instantOf(wallClockAt(instant(minute), BERLIN), BERLIN) !== instant(minute);
  const secondTimes = new Set(range(0, length / 15).filter((step) => isSecondTime(step * 15)));
  const quartersFrom = (minute) =>
    range(Math.floor(minute / 15), length / 15)
      .filter((step, _, [first]) => secondTimes.has(first) || !secondTimes.has(step))
      .map((step) => step * 15);

  test("free, next free and the peak agree with a count of every minute", () => {
    const agrees = (room, asked, minutes) => {
      const held = heldByMinute(room);
      const free = (quarter) =>
        room.capacity -
        Math.max(...stayAt(quarter, minutes ?? room.usual, room).map((minute) => held[minute]));
      const next = quartersFrom(asked).find((quarter) => free(quarter) > 0);
      const tables = tablesOf(room);
      expect(availabilityAt(tables, instant(asked), minutes).okey).toEqual({
        free: free(asked),
        nextFree: next === undefined ? null : wallClockAt(instant(next), BERLIN),
      });
      const most = Math.max(...held);
      expect(peakOf(tables)).toEqual(most ? { held: most, at: instant(held.indexOf(most)) } : null);
    };
    fc.assert(fc.property(anyRoom(fc.option(anyStay)), lateQuarter, fc.option(anyStay), agrees));
  });

  test("seating each party when it is expected takes no reserved table, and none waits longer", () => {
    const isHonest = (room, count) => {
      fc.pre(room.now >= 0);
      const held = heldByMinute(room);
      const hasRoom = (quarter) =>
        stayAt(quarter, room.usual, room).every((minute) => held[minute] < room.capacity);
      let open = quartersFrom(room.now);
      for (const { expected } of waitsOf(
        tablesOf(room),
        Array(count).fill({ tableType: "okey" })
      )) {
        const turn = open.find(hasRoom);
        expect(expected?.at).toBe(turn === undefined ? undefined : instant(turn));
        open = open.filter((quarter) => quarter >= turn);
        if (expected) for (const minute of stayAt(turn, room.usual, room)) held[minute] += 1;
      }
    };
    fc.assert(fc.property(anyRoom(anyStay), fc.integer({ min: 1, max: 8 }), isHonest));
  });
});
