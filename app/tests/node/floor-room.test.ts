import fc from "fast-check";
import { expect, test } from "vitest";
import { foremost, placesIn } from "@/components/floor/room";

const count = fc.nat(40);
const counts = fc.record({ late: count, due: count, soon: count, waiting: count });

test("however low the column, no group with a party in it is left out", () => {
  fc.assert(
    fc.property(fc.nat(1200), counts, (height, wanted) => {
      for (const [group, places] of Object.entries(placesIn(height, wanted)))
        expect(places > 0).toBe(wanted[group] > 0);
    }),
    { seed: 18 }
  );
});

test("those at the door come before the next hour", () => {
  expect(placesIn(600, { late: 1, due: 6, soon: 20, waiting: 3 })).toEqual({
    late: 1,
    due: 6,
    soon: 2,
    waiting: 3,
  });
});

test("a folded queue keeps its order, and the first of each type whose table is free", () => {
  const queue = ["normal", "normal", "okey!", "okey!", "game!"].map((text, place) => ({
    party: { id: place, tableType: text.replace("!", "") },
    ready: text.endsWith("!"),
  }));
  const idsIn = (places) => foremost(queue, places).map(({ party }) => party.id);
  expect([1, 3, 9].map(idsIn)).toEqual([
    [2, 4],
    [0, 2, 4],
    [0, 1, 2, 3, 4],
  ]);
});
