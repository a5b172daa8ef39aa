import { expect, test } from "vitest";
import { check } from "../schemas/check";
import { dayRangeQuery, reservationFields } from "../schemas/requests";
import { venueEditBody } from "../schemas/venue";
import { signInBody, signUpBody } from "../schemas/accounts";
import { FRIDAY } from "@testing/fixtures";
import { fc } from "@testing/vitest/records";

const valid = {
  tableType: "okey",
  guestName: "Ayşe Öz",
  phone: "+491713920012",
  partySize: 4,
  date: FRIDAY,
  time: "20:00",
};
const withField = (field, value) => check(reservationFields, { ...valid, [field]: value });

test.each([
  ["guestName", " \u200eAys\u0327e\u00a0 O\u0308z\n", "Ayşe Öz"],
  ["guestName", "😀".repeat(60), "😀".repeat(60)],
  ["guestName", "<b>'; drop table", "<b>'; drop table"],
  ["phone", "0171 / 392 00 12", "+491713920012"],
  ["partySize", 1, 1],
  ["partySize", 20, 20],
  ["time", "23:45", "23:45"],
  ["note", "  ", null],
  ["note", "Fenster\r\nTorte", "Fenster\nTorte"],
  ["note", "n".repeat(500), "n".repeat(500)],
])("%s takes %j", (field, typed, stored) => {
  expect(withField(field, typed).value[field]).toBe(stored);
});

test.each([
  ["guestName", " \u200b ", "required"],
  ["guestName", undefined, "required"],
  ["guestName", "x".repeat(61), "too_long"],
  ["guestName", "a\u0000b", "invalid_characters"],
  ["guestName", "a\ud800", "invalid_characters"],
  ["phone", "12", "too_short"],
  ["partySize", 0, "out_of_range"],
  ["partySize", 21, "out_of_range"],
  ["partySize", 2.5, "invalid"],
  ["date", "2027-02-29", "invalid"],
  ["date", "", "required"],
  ["time", "20:10", "not_quarter_hour"],
  ["time", "24:00", "invalid"],
  ["note", "n".repeat(501), "too_long"],
  ["tableType", "pool", "invalid"],
  ["status", "arrived", "unknown_field"],
])("%s refuses %j as %s", (field, typed, problem) => {
  expect(withField(field, typed).problems).toEqual({ [field]: problem });
});

test("checking a checked reservation changes nothing", () => {
  const text = fc.string({ unit: "grapheme", minLength: 1 });
  fc.assert(
    fc.property(text, text, (guestName, note) => {
      const { value } = check(reservationFields, { ...valid, guestName, note });
      fc.pre(value !== undefined);
      expect(check(reservationFields, value).value).toEqual(value);
    })
  );
});

test.each([" Ilker@Example.com ", "İlker@example.com"])("%j is ilker@example.com", (email) => {
  expect(check(signInBody, { email, password: "x" }).value.email).toBe("ilker@example.com");
});

test.each([
  [7, { password: "too_short" }],
  [8, undefined],
  [200, undefined],
  [201, { password: "too_long" }],
])("a new password of %i characters", (length, problems) => {
  const account = { email: "a@example.com", password: "p".repeat(length) };
  expect(check(signUpBody, { ...account, venueName: "Mavi" }).problems).toEqual(problems);
  expect(check(signInBody, { ...account, code: "ABCD2345" }).problems).toEqual(problems);
});

test("a code is read without regard to case, spaces or dashes", () => {
  const body = { email: "a@example.com", password: "long enough", code: " abcd–23 45" };
  expect(check(signInBody, body).value.code).toBe("ABCD2345");
});

test.each([
  ["2027-01-01", undefined],
  ["2026-12-31", { to: "before_from" }],
  ["2027-04-02", undefined],
  ["2027-04-03", { to: "range_too_long" }],
])("a read from 2027-01-01 to %s", (to, problems) => {
  expect(check(dayRangeQuery, { from: "2027-01-01", to }).problems).toEqual(problems);
});

test("capacities run from 0 to 999", () => {
  expect(check(venueEditBody, { capacityOkey: 0, capacityGame: 999 }).problems).toBeUndefined();
  expect(check(venueEditBody, { capacityOkey: -1, capacityGame: 1000 }).problems).toEqual({
    capacityOkey: "out_of_range",
    capacityGame: "out_of_range",
  });
});
