import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import examples from "libphonenumber-js/mobile/examples";
import { expect, test } from "vitest";
import { dialableNumber, phoneProblem, otherReading } from "../phone";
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
  "+0049 171 3920012",
  "49 (0)171 3920012",
  "1713920012.0",
  "491713920012,0",
  "tel:+491713920012",
  "Tel. 0171 3920012",
  "Cep telefonu: (0171) 3920012",
  "☎️ 0171 3920012",
  "'+491713920012",
  "0171 3920012,",
  "0171/392/00/12",
  "0049 (0) 171 / 3920012",
  "٠١٧١٣٩٢٠٠١٢",
  "०१७१ ३९२००१२",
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
  ["+43 (0)664 0000001", "+436640000001"],
  ["+39 06 0000 0001", "+390600000001"],
  ["49 30 23125012", "+493023125012"],
  ["492111234567", "+492111234567"],
  ["49 211 123456", "+49211123456"],
  ["4921 123456", "+494921123456"],
  ["(532) 000 00 02", "+495320000002"],
  ["030 23125012-13", "+49302312501213"],
  ["+999 0123456", "+9990123456"],
])("%s is dialled as %s", (typed, stored) => {
  expect(phoneProblem(typed)).toBeNull();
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
  ["unbekannt", "invalid"],
  ["0171 3920012 / 030 12345", "two_numbers"],
  ["030 23125012 / 13", "two_numbers"],
  ["0171/3920012/13", "two_numbers"],
  ["0171 3920012, 030 12345", "two_numbers"],
  ["0171 3920012 oder 0171 3920013", "two_numbers"],
  ["0171 3920012 030 12345", "two_numbers"],
  ["+491713920012+491713920013", "two_numbers"],
  ["030 23125012 Durchwahl 12", "has_extension"],
  ["0212 000 00 02 (Dahili: 12)", "has_extension"],
  ["tel:+493023125012;ext=12", "has_extension"],
  ["+0171 3920012", "zero_country_code"],
  ["4,9E+11", "cut_number"],
  ["4.91714e11", "cut_number"],
  ["1 ".repeat(101), "too_long"],
])("the problem of %j is %s", (typed, problem) => {
  expect(phoneProblem(typed)).toBe(problem);
});

test("only 11 digits that start with 05 may be a Turkish mobile", () => {
  expect(otherReading("0532 123 45 67")).toBe("+905321234567");
  expect(["0532123456", "053212345678", "01713920012"].map(otherReading)).toEqual([
    null,
    null,
    null,
  ]);
});

test.each([
  ["(532) 000 00 02", "+905320000002"],
  ["43664 0000001", "+436640000001"],
  ["15123456789", null],
  ["491713920012", null],
  ["+49 532 0000002", null],
])("the other reading of %s is %s", (typed, reading) => {
  expect(otherReading(typed)).toBe(reading);
});

test("every region's example is stored as it is dialled, however it is written", () => {
  const wrapping = fc.tuple(
    fc.constantFrom("", "tel:", "Mobil: ", "\u202a"),
    fc.constantFrom("+", "00", "+00"),
    fc.constantFrom("", " ", "-", ".", "\u00a0"),
    fc.constantFrom("", ".", ",", "\n")
  );
  for (const region of getCountries()) {
    const example = getExampleNumber(region, examples);
    const code = example.countryCallingCode;
    const national = example.formatNational().replace(/\D/g, "");
    const spellings = [example.formatInternational().slice(1)];
    if (national === `0${example.nationalNumber}`)
      spellings.push(`${code} (0)${example.nationalNumber}`);
    fc.assert(
      fc.property(wrapping, fc.constantFrom(...spellings), ([label, plus, gap, end], digits) => {
        const typed = label + plus + digits.replaceAll(" ", gap) + end;
        expect([typed, phoneProblem(typed)]).toEqual([typed, null]);
        expect(dialableNumber(typed)).toBe(example.number);
      }),
      { numRuns: 12 }
    );
  }
});

test("a stored number is valid, and normalising it changes nothing", () => {
  const prefix = fc.constantFrom(
    "",
    "+",
    "0",
    "00",
    "+49",
    "+490",
    "0090",
    "4917",
    "905",
    "+430",
    "+78",
    "+1"
  );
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
