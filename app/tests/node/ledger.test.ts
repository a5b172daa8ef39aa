import { expect, test } from "vitest";
import { FRIDAY, reservationAt } from "@domain/tests/fixtures";
import { Ledger } from "@/stores/ledger";

const first = reservationAt("20:00");
const second = { ...first, version: 2, status: "arrived" };

function ledgerWith(...records) {
  const ledger = new Ledger();
  ledger.acceptDays([FRIDAY], records, ledger.nextTurn());
  return ledger;
}

test.each([
  ["a newer change", (ledger) => ledger.acceptEvent(second), [second]],
  ["a deletion", (ledger) => ledger.markDeleted(first.id), []],
  ["a move", (ledger) => ledger.acceptEvent({ ...second, date: "2027-01-16" }), []],
  [
    "a new reservation",
    (ledger) => ledger.acceptEvent(reservationAt("19:00")),
    [reservationAt("19:00"), first],
  ],
])("a late list, reply or event does not undo %s", (_, change, expected) => {
  const ledger = ledgerWith(first);
  const askedAt = ledger.nextTurn();
  change(ledger);
  ledger.acceptDays([FRIDAY], [first], askedAt);
  ledger.accept(first, askedAt);
  ledger.acceptEvent(first);
  expect(ledger.takeChangedDays()).toEqual({ [FRIDAY]: expected });
});

test("a fresh list wins with a lower version, as after a restored backup", () => {
  const ledger = ledgerWith(second, reservationAt("21:00"));
  ledger.acceptDays([FRIDAY], [first], ledger.nextTurn());
  expect(ledger.takeChangedDays()).toEqual({ [FRIDAY]: [first] });
});

test("a list that brings nothing new changes no day", () => {
  const ledger = ledgerWith(first);
  ledger.takeChangedDays();
  ledger.acceptDays([FRIDAY], [{ ...first }], ledger.nextTurn());
  expect(ledger.takeChangedDays()).toEqual({});
});

test("one event does not make an unread day look known", () => {
  const ledger = new Ledger();
  ledger.acceptEvent(first);
  expect(ledger.takeChangedDays()).toEqual({});
});

test("a tapped status lies over a colleague's edit, which its rollback keeps", () => {
  const ledger = ledgerWith(first);
  ledger.layStatus(first.id, "cancelled");
  ledger.acceptEvent({ ...second, partySize: 9 });
  expect(ledger.find(first.id)).toMatchObject({ status: "cancelled", partySize: 9 });
  ledger.layStatus(first.id, null);
  expect(ledger.find(first.id)).toMatchObject({ status: "arrived", partySize: 9 });
});
