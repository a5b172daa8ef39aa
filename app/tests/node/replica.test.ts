import { expect, test } from "vitest";
import { FRIDAY } from "@testing/fixtures";
import { reservationAt } from "@testing/vitest/records";
import { Replica } from "@/sync/replica";

const first = reservationAt("20:00");
const second = { ...first, version: 2, status: "arrived" };

function replicaWith(...records) {
  const replica = new Replica();
  replica.acceptDays([FRIDAY], records, replica.nextTurn());
  return replica;
}

test.each([
  ["a newer change", (replica) => replica.acceptEvent(second), [second]],
  ["a deletion", (replica) => replica.markDeleted(first.id), []],
  ["a move", (replica) => replica.acceptEvent({ ...second, date: "2027-01-16" }), []],
  [
    "a new reservation",
    (replica) => replica.acceptEvent(reservationAt("19:00")),
    [reservationAt("19:00"), first],
  ],
])("a late list, reply or event does not undo %s", (_, change, expected) => {
  const replica = replicaWith(first);
  const askedAt = replica.nextTurn();
  change(replica);
  replica.acceptDays([FRIDAY], [first], askedAt);
  replica.accept(first, askedAt);
  replica.acceptEvent(first);
  expect(replica.takeChangedDays()).toEqual({ [FRIDAY]: expected });
});

test("a fresh list wins with a lower version, as after a restored backup", () => {
  const replica = replicaWith(second, reservationAt("21:00"));
  replica.acceptDays([FRIDAY], [first], replica.nextTurn());
  expect(replica.takeChangedDays()).toEqual({ [FRIDAY]: [first] });
});

test("a list that brings nothing new changes no day", () => {
  const replica = replicaWith(first);
  replica.takeChangedDays();
  replica.acceptDays([FRIDAY], [{ ...first }], replica.nextTurn());
  expect(replica.takeChangedDays()).toEqual({});
});

test("one event does not make an unread day look known", () => {
  const replica = new Replica();
  replica.acceptEvent(first);
  expect(replica.takeChangedDays()).toEqual({});
});

test("a tapped status lies over a colleague's edit, which its rollback keeps", () => {
  const replica = replicaWith(first);
  replica.layStatus(first.id, "cancelled");
  replica.acceptEvent({ ...second, partySize: 9 });
  expect(replica.find(first.id)).toMatchObject({ status: "cancelled", partySize: 9 });
  replica.layStatus(first.id, null);
  expect(replica.find(first.id)).toMatchObject({ status: "arrived", partySize: 9 });
});
