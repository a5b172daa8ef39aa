import { beforeEach, expect, test } from "vitest";
import { nextWeeklyDate } from "@domain/booking-window";
import { disputesOf, follow } from "@/actions/draft-merge";
import {
  nightChoices,
  proposedMoment,
  withDayChip,
  withPickedDate,
  withPickedTime,
} from "@/actions/draft-nights";
import { fieldsOf, openDraft, readDraft } from "@/actions/reservation-draft";
import { useClock } from "@/stores/clock";
import { FRIDAY, guest, SATURDAY } from "@testing/fixtures";
import { fc } from "@testing/vitest/records";

const NO_HOURS = { hoursByWeekday: null, hoursByDate: [], closures: [] };
const stored = { ...guest(), note: null, minutes: null, tableNumbers: [] };
const editOf = (record, typed = {}) => ({ ...openDraft("id", fieldsOf(record), true), ...typed });
const at = (date, time) => ({ date, time, namedDate: null });

function setClock(today, time) {
  useClock.setState({ today, time, minute: Date.parse(`${today}T${time}Z`), offsets: [] });
}
beforeEach(() => setClock("2027-01-14", "19:20"));

test("00:30 picked for Friday asks which night, until it is still ahead in the running one", () => {
  const picked = withPickedTime(at(FRIDAY, "20:00"), "00:30");
  expect(nightChoices(picked).map(({ date }) => date)).toEqual([FRIDAY, SATURDAY]);
  expect(nightChoices(withDayChip(picked, "2027-01-22"))[1].date).toBe("2027-01-23");
  expect(nightChoices(withPickedDate(at(SATURDAY, "00:30"), "2027-01-23"))).toHaveLength(2);
  expect(nightChoices(withPickedTime(picked, "23:00"))).toEqual([]);
  setClock(FRIDAY, "19:20");
  expect([picked.date, nightChoices(picked)]).toEqual([SATURDAY, []]);
});

test("at 00:05, a booking of 23:45 moves to the half hour ahead, and a new one never to yesterday", () => {
  setClock(SATURDAY, "00:05");
  const moved = withPickedTime(at(FRIDAY, "23:45"), "00:30", FRIDAY);
  expect([moved.date, nightChoices(moved)]).toEqual([SATURDAY, []]);
  expect(withPickedTime(moved, "23:30", FRIDAY).date).toBe(FRIDAY);
  expect(withPickedTime(at(SATURDAY, "00:30"), "20:00").date).toBe(SATURDAY);
});

test.each([
  ["19:20", null, FRIDAY, "20:00"],
  ["21:05", null, FRIDAY, "21:15"],
  ["23:50", null, SATURDAY, "00:00"],
  ["12:00", { opens: "22:00", closes: "04:00" }, FRIDAY, "22:00"],
  ["12:00", { opens: "10:00", closes: "18:00" }, FRIDAY, "17:45"],
])("at %s with the hours %j, a blank form proposes %s %s", (now, hours, date, time) => {
  setClock(FRIDAY, now);
  const venue = { ...NO_HOURS, hoursByDate: hours ? [{ ...hours, date: FRIDAY }] : [] };
  expect(proposedMoment(venue, FRIDAY)).toEqual({ date, time });
});

test("an edit sends and checks only what was touched, so a number of 0.1.0 stays", () => {
  const old = { ...stored, phone: "+01713920012" };
  expect(readDraft(editOf(old, { partySize: "6" }))).toEqual({ value: { partySize: 6 } });
  expect(readDraft(editOf(old, { phone: "+0171 3920013" })).problems).toEqual({
    phone: "zero_country_code",
  });
});

test("date and time are disputed as one, and the same number in another spelling is no dispute", () => {
  const draft = editOf(stored, { time: "19:00", phone: "030 23125012" });
  const theirs = { ...stored, date: "2027-01-17", phone: "+493023125012" };
  expect(disputesOf(draft, theirs)).toEqual([["date", "time"]]);
});

test("an own change that turns out stored is not taken for a colleague's", () => {
  const draft = editOf(stored, { tries: [{ ...fieldsOf(stored), partySize: "6" }] });
  const followed = { ...draft, ...follow(draft, { ...stored, partySize: 6 }) };
  expect(readDraft(followed).value).toEqual({ partySize: stored.partySize });
});

test("following loses nothing typed, and what is saved without a question overwrites no colleague", () => {
  const changes = fc.record(
    {
      partySize: fc.integer({ min: 3, max: 5 }),
      note: fc.constantFrom("a", "b"),
      time: fc.constantFrom("19:00", "21:00"),
      date: fc.constantFrom(SATURDAY, "2027-01-17"),
      tableType: fc.constantFrom("okey", "game"),
      tableNumbers: fc.constantFrom([1], [1, 2]),
      minutes: fc.constantFrom(60, 90),
    },
    { requiredKeys: [] }
  );
  fc.assert(
    fc.property(changes, changes, (mine, others) => {
      const theirs = { ...stored, ...others };
      const typed = editOf(stored, fieldsOf({ ...stored, ...mine }));
      const draft = { ...typed, ...follow(typed, theirs) };
      const sent = Object.keys(readDraft(typed).value);
      for (const field of sent) expect(draft[field]).toEqual(typed[field]);
      if (disputesOf(draft, theirs).length > 0) return;
      const saved = { ...theirs, ...readDraft(draft).value };
      expect(fieldsOf(saved)).toEqual(fieldsOf(draft));
      for (const field of Object.keys(others))
        if (others[field] !== stored[field]) expect(saved[field]).toEqual(others[field]);
    })
  );
});

test("a round is extended from its next weekday that is not past", () => {
  const dates = ["2027-01-01", "2027-01-22", "2027-01-23"].map((day) =>
    nextWeeklyDate(FRIDAY, day)
  );
  expect(dates).toEqual(["2027-01-22", "2027-01-22", "2027-01-29"]);
});
