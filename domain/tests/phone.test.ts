import { expect, test } from "vitest";
import { dialableNumber, phoneProblem, turkishReading } from "../phone";
import { fc } from "@testing/vitest/records";

test.each([
  "+49 (0)171 3920012",
  "0049 171 3920012",
  "0171/3920012",
  "491713920012",
  "171 392.00.12",
  "\u202a+49\u00a0171\u20113920012\u202c",
  "＋４９ 171–3920012",
  "(+49) 0171 3920012\n",
])("%j is +491713920012", (typed) => {
  expect(phoneProblem(typed)).toBeNull();
  expect(dialableNumber(typed)).toBe("+491713920012");
});

test.each([
  ["905321234567", "+905321234567"],
  ["+90 (0532) 123 45 67", "+905321234567"],
  ["+39 06 1234567", "+39061234567"],
  ["49171392001", "+4949171392001"],
  ["4915123456789", "+4915123456789"],
  ["49151234567890", "+4949151234567890"],
])("%s is dialled as %s", (typed, stored) => {
  expect(dialableNumber(typed)).toBe(stored);
});

test.each([
  [" ", "required"],
  ["12345", "too_short"],
  ["123456", null],
  ["0049 123", "too_short"],
  [`+${"1".repeat(20)}`, null],
  [`+${"1".repeat(21)}`, "too_long"],
  ["1".repeat(18), null],
  ["1".repeat(19), "too_long"],
  ["0171 CALL ME", "invalid"],
  ["0171+3920012", "invalid"],
])("the problem of %j is %s", (typed, problem) => {
  expect(phoneProblem(typed)).toBe(problem);
});

test("only 11 digits that start with 05 may be a Turkish mobile", () => {
  expect(turkishReading("0532 123 45 67")).toBe("+905321234567");
  expect(["0532123456", "053212345678", "01713920012"].map(turkishReading)).toEqual([
    null,
    null,
    null,
  ]);
});

test("a stored number is valid, and normalising it changes nothing", () => {
  const prefix = fc.constantFrom("", "+", "0", "00", "+49", "+490", "0090", "4917", "905");
  fc.assert(
    fc.property(prefix, fc.stringMatching(/^[0-9 ()/.-]{4,26}$/), (start, rest) => {
      fc.pre(phoneProblem(start + rest) === null);
      const stored = dialableNumber(start + rest);
      expect(stored).toMatch(/^\+\d{6,20}$/);
      expect(dialableNumber(stored)).toBe(stored);
      expect(phoneProblem(stored)).toBeNull();
    })
  );
});
