import { describe, expect, test } from "vitest";
import { occupancyOf, wouldOverbook } from "../occupancy";
import { FRIDAY } from "@testing/fixtures";
import { CAPACITIES, fc, reservationAt } from "@testing/vitest/records";

const many = (count, changes) => Array(count).fill(reservationAt("20:00", changes));
const onlyNormal = (capacityNormal) => ({ capacityNormal, capacityOkey: 0, capacityGame: 0 });

describe("occupancy", () => {
  test("one party of four among 14 tables is 7 %", () => {
    expect(occupancyOf(many(1), CAPACITIES)).toMatchObject({
      total: { occupied: 1, capacity: 14, percent: 7, free: 13 },
      guests: 4,
    });
  });

  test("a cancelled reservation counts for nothing", () => {
    expect(occupancyOf(many(1, { status: "cancelled" }), CAPACITIES)).toEqual(
      occupancyOf([], CAPACITIES)
    );
  });

  test("a half rounds up: 23 of 40 is 58 %", () => {
    expect(occupancyOf(many(23), onlyNormal(40)).total.percent).toBe(58);
  });

  test("exactly full is not over, and one more is, though both read 100 %", () => {
    expect(occupancyOf(many(999), onlyNormal(999)).total).toMatchObject({ percent: 100, over: 0 });
    expect(occupancyOf(many(1000), onlyNormal(999)).total).toMatchObject({ percent: 100, over: 1 });
  });

  test("a type is over on its own while the total is low", () => {
    expect(occupancyOf(many(3, { tableType: "okey" }), CAPACITIES)).toMatchObject({
      total: { percent: 21, over: 0 },
      byType: { okey: { percent: 150, over: 1, free: 0 } },
      overbookedTypes: ["okey"],
    });
  });

  test("while no capacity is set at all, nothing is over it and nothing warns", () => {
    const occupancy = occupancyOf(many(2), onlyNormal(0));
    expect(occupancy).toMatchObject({ total: { over: 0 }, overbookedTypes: [] });
    expect(wouldOverbook({ date: "2027-01-15", tableType: "normal" }, occupancy)).toBe(false);
  });

  test("without capacity there is no percentage, and tables and guests still count", () => {
    expect(occupancyOf(many(1), onlyNormal(0))).toMatchObject({
      total: { percent: null, occupied: 1 },
      byType: { normal: { percent: null } },
      guests: 4,
    });
    const withoutGame = { ...CAPACITIES, capacityGame: 0 };
    expect(occupancyOf(many(1, { tableType: "game" }), withoutGame).byType.game).toMatchObject({
      percent: null,
      over: 1,
    });
  });

  test("guests who have left still count for the day, and are no longer here", () => {
    const here = many(2, { status: "arrived" });
    const gone = many(1, { status: "arrived", leftAt: "2027-01-15T19:00:00.000Z" });
    expect(occupancyOf([...here, ...gone], CAPACITIES)).toMatchObject({
      total: { occupied: 3, arrived: 3 },
      guests: 12,
      guestsHere: 8,
    });
  });

  test("agrees with an independent count", () => {
    const party = fc.record({
      tableType: fc.constantFrom("normal", "okey", "game"),
      status: fc.constantFrom("not_arrived", "arrived", "cancelled"),
      partySize: fc.integer({ min: 1, max: 20 }),
    });
    const tables = fc.oneof(fc.nat(8), fc.nat(999));
    const day = fc.array(party, { maxLength: 120, size: "max" });
    fc.assert(
      fc.property(day, tables, tables, tables, (parties, normal, okey, game) => {
        const capacity = { normal, okey, game, total: normal + okey + game };
        const taken = { normal: 0, okey: 0, game: 0, total: 0 };
        const seated = { ...taken };
        const heads = { not_arrived: 0, arrived: 0, cancelled: 0 };
        for (const { tableType, status, partySize } of parties) {
          heads[status] += partySize;
          for (const key of [tableType, "total"]) {
            if (status === "arrived") seated[key] += 1;
            if (status === "arrived" || status === "not_arrived") taken[key] += 1;
          }
        }
        const result = occupancyOf(parties, {
          capacityNormal: normal,
          capacityOkey: okey,
          capacityGame: game,
        });
        expect(result.guests).toBe(heads.arrived + heads.not_arrived);
        expect(result.guestsHere).toBe(heads.arrived);
        for (const [key, load] of Object.entries({ ...result.byType, total: result.total })) {
          expect(load).toMatchObject({
            capacity: capacity[key],
            occupied: taken[key],
            arrived: seated[key],
            expected: taken[key] - seated[key],
          });
          expect(load.free - load.over).toBe(capacity.total > 0 ? capacity[key] - taken[key] : 0);
          expect(Math.min(load.free, load.over)).toBe(0);
          expect(load.percent === null).toBe(capacity[key] === 0);
          if (load.percent === null) continue;
          const doubledError = 2 * (load.percent * capacity[key] - 100 * taken[key]);
          expect(doubledError).toBeGreaterThan(-capacity[key]);
          expect(doubledError).toBeLessThanOrEqual(capacity[key]);
        }
      })
    );
  });
});

describe("the full-capacity warning", () => {
  const okeyOnFriday = { date: FRIDAY, tableType: "okey" };
  const withOkey = (count) => occupancyOf(many(count, okeyOnFriday), CAPACITIES);

  test("is silent for the last table and warns for the one after", () => {
    expect(wouldOverbook(okeyOnFriday, withOkey(1))).toBe(false);
    expect(wouldOverbook(okeyOnFriday, withOkey(2))).toBe(true);
  });

  test.each([
    ["from another day", { date: "2027-01-16", tableType: "okey" }, true],
    ["from another type", { tableType: "game" }, true],
    ["that stays where it is", okeyOnFriday, false],
    ["of a cancelled reservation", { tableType: "game", status: "cancelled" }, false],
  ])("on an edit %s", (_, stored, warns) => {
    expect(wouldOverbook(okeyOnFriday, withOkey(2), reservationAt("20:00", stored))).toBe(warns);
  });
});
