import { expect, test } from "vitest";
import { inListOrder } from "@domain/timeline";
import { FRIDAY, SATURDAY } from "@testing/fixtures";
import { reservationAt } from "@testing/vitest/records";
import { Overlay } from "@/sync/overlay";
import { Replica } from "@/sync/replica";

const BY_DATE = { dayOf: ({ date }) => date, inOrder: inListOrder };
const first = reservationAt("20:00");
const second = { ...first, version: 2, status: "arrived" };

function replicaWith(...records) {
  const replica = new Replica(BY_DATE);
  replica.acceptDays([FRIDAY], records, replica.nextTurn());
  return replica;
}

function shown(overlay) {
  overlay.refresh();
  return overlay.days;
}

test.each([
  ["a newer change", (replica) => replica.acceptEvent(second), [second]],
  ["a deletion", (replica) => replica.markDeleted(first.id), []],
  ["a move", (replica) => replica.acceptEvent({ ...second, date: SATURDAY }), []],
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
  expect(replica.day(FRIDAY)).toEqual(expected);
});

test("a fresh list wins with a lower version, as after a restored backup", () => {
  const replica = replicaWith(second, reservationAt("21:00"));
  replica.acceptDays([FRIDAY], [first], replica.nextTurn());
  expect(replica.day(FRIDAY)).toEqual([first]);
});

test("a field that a newer server adds reaches a record whose version is the same", () => {
  const replica = replicaWith(first);
  replica.acceptDays([FRIDAY], [{ ...first, guestId: "known" }], replica.nextTurn());
  expect(replica.find(first.id).guestId).toBe("known");
});

test("a list that brings nothing new changes no day", () => {
  const replica = replicaWith(first);
  const overlay = new Overlay(replica, BY_DATE);
  const before = shown(overlay);
  replica.acceptDays([FRIDAY], [structuredClone(first)], replica.nextTurn());
  expect(shown(overlay)).toBe(before);
});

test("one event does not make an unread day look known", () => {
  const replica = new Replica(BY_DATE);
  replica.acceptEvent(first);
  expect(shown(new Overlay(replica, BY_DATE))).toEqual({});
});

test("a list that was under way does not bring back a dropped day", () => {
  const replica = replicaWith(first);
  const askedAt = replica.nextTurn();
  replica.forgetDays([FRIDAY]);
  replica.acceptDays([FRIDAY], [first], askedAt);
  expect([replica.day(FRIDAY), replica.find(first.id)]).toEqual([undefined, undefined]);
});

test("a tapped status lies over a colleague's edit, which its rollback keeps", () => {
  const replica = replicaWith(first);
  const overlay = new Overlay(replica, BY_DATE);
  const lift = overlay.lay(first.id, (record) => ({ ...record, status: "cancelled" }));
  replica.acceptEvent({ ...second, partySize: 9 });
  expect(shown(overlay)[FRIDAY]).toMatchObject([{ status: "cancelled", partySize: 9 }]);
  expect(replica.day(FRIDAY)).toMatchObject([{ status: "arrived" }]);
  lift();
  expect(shown(overlay)[FRIDAY]).toMatchObject([{ status: "arrived", partySize: 9 }]);
});

test("a tap leaves other rows and days the same objects, and its lifting changes none", () => {
  const replica = replicaWith(first, reservationAt("21:00"));
  replica.acceptDays([SATURDAY], [], replica.nextTurn());
  const overlay = new Overlay(replica, BY_DATE);
  const before = shown(overlay);
  const lift = overlay.lay(first.id, (record) => ({ ...record, status: "arrived" }));
  expect(shown(overlay)[SATURDAY]).toBe(before[SATURDAY]);
  expect(shown(overlay)[FRIDAY][1]).toBe(before[FRIDAY][1]);
  replica.acceptEvent(second);
  const confirmed = shown(overlay);
  lift();
  expect(shown(overlay)).toBe(confirmed);
});
