import { isValidPhoneNumber, parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { FieldProblem } from "./errors";
import { PHONE_DIGITS } from "./limits";

const LONGEST_INPUT = 200;
/** Nearly every number that reaches the server, since the form has normalised it already. */
const CLEAN_HOME_NUMBER = /^\+(?:49|90)[1-9]\d{3,17}$/;

const IGNORED = /[\s\p{Pd}−/.()[\]]/gu;
const LEADING_LABEL = /^[\p{L}\p{M}\p{Pd}\p{So}\s.:/'"„“«<]+(?=[+(\d[])/u;
const CLOSING_PUNCTUATION = /[\s.,;:!?'"“”»>]+$/;
const SPREADSHEET_DECIMAL = /^(\+?\d+)[.,]0$/;
const SPREADSHEET_EXPONENT = /^\+?\d+(?:[.,]\d+)?e\+?\d+$/i;
const EXTENSION =
  /\d[^\p{L}\d]*(?:durchw|dw|nebenst|nst|app|dah[iİ]l[iİ]|ext|x|#)\p{L}*[^\p{L}\d]*\d{1,5}\W*$/iu;

const GERMAN_MOBILE = /^1[567]/;
const TURKISH_MOBILE = /^0?(5\d{9})$/;
const DIGIT = /\p{Nd}/u;

const digitCount = (text: string): number => text.replace(/\D/g, "").length;
const compact = (text: string): string => text.replace(IGNORED, "");

// Unicode keeps each script's digits together, from zero to nine.
function latinDigit(digit: string): string {
  const code = digit.codePointAt(0)!;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** What was typed, less all that a paste or a spreadsheet puts around a number. */
function unwrapped(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\p{Cf}\p{Mn}]/gu, "")
    .replace(/(?!\d)\p{Nd}/gu, latinDigit)
    .replace(LEADING_LABEL, "")
    .replace(CLOSING_PUNCTUATION, "")
    .replace(SPREADSHEET_DECIMAL, "$1");
}

// Area codes such as 0491 and 04921 begin as the country code does, so the length has to decide.
function hasCountryCode(digits: string, text: string): boolean {
  if (/^900?5\d{9}$/.test(digits)) return true;
  if (!digits.startsWith("49")) return false;
  if (GERMAN_MOBILE.test(digits.slice(2))) return digits.length === 12 || digits.length === 13;
  const isNoAreaCode =
    /^\(?49\D/.test(text) || digits.length >= 12 || !isValidPhoneNumber(`+49${digits}`);
  return isNoAreaCode && isValidPhoneNumber(`+${digits}`);
}

function withCountryCode(text: string): string {
  const number = compact(text).replace(/^\+?00/, "+");
  if (number.startsWith("+")) return number;
  return hasCountryCode(number, text) ? `+${number}` : `+49${number}`;
}

function withoutNationalPrefix(number: string): string {
  if (/^\+(?:49|90)/.test(number)) return number.replace(/^(\+\d\d)0+/, "$1");
  const parsed = parsePhoneNumberFromString(number)?.number ?? number;
  return parsed.length < number.length ? withoutNationalPrefix(parsed) : number;
}

const international = (text: string): string => withoutNationalPrefix(withCountryCode(text));

/** A slash also follows an area code, and a space any group, so what stands before must be whole. */
function startsSecondNumber(before: string, gap: string, after: string): boolean {
  if (compact(gap) !== "")
    return Math.min(digitCount(before), digitCount(after)) >= PHONE_DIGITS.min;
  const length = digitCount(international(before));
  if (gap.includes("/") && length >= 9 && digitCount(before.split("/").pop()!) >= 5) return true;
  return length >= 10 && after.startsWith("0") && digitCount(after) >= 7;
}

function holdsTwoNumbers(text: string): boolean {
  return Array.from(text.matchAll(/\D+/g)).some(({ 0: gap, index }) =>
    startsSecondNumber(text.slice(0, index), gap, text.slice(index + gap.length))
  );
}

/** E.164, for input that has no `phoneProblem`. */
export function dialableNumber(typed: string): string {
  return CLEAN_HOME_NUMBER.test(typed) ? typed : international(unwrapped(typed));
}

export function phoneProblem(typed: string): FieldProblem | null {
  if (CLEAN_HOME_NUMBER.test(typed)) return null;
  if (typed.length > LONGEST_INPUT) return "too_long";
  const text = unwrapped(typed);
  if (compact(text) === "") return "required";
  if (SPREADSHEET_EXPONENT.test(text)) return "cut_number";
  if (EXTENSION.test(text)) return "has_extension";
  if (holdsTwoNumbers(text)) return "two_numbers";
  if (!/^\+?\d*$/.test(compact(text))) return "invalid";
  const number = international(text);
  const counts = [digitCount(text), digitCount(number)];
  if (Math.min(...counts) < PHONE_DIGITS.min) return "too_short";
  if (number.startsWith("+0")) return "zero_country_code";
  return Math.max(...counts) > PHONE_DIGITS.max ? "too_long" : null;
}

/**
 * What a number that is taken as German may well be instead: `0532 123 45 67` is how Turkey writes
 * a mobile, and `43664…` may have lost its plus.
 */
export function otherReading(typed: string): string | null {
  if (phoneProblem(typed)) return null;
  const digits = compact(unwrapped(typed));
  const turkish = TURKISH_MOBILE.exec(digits);
  if (turkish) return `+90${turkish[1]}`;
  if (!/^[1-9]/.test(digits) || GERMAN_MOBILE.test(digits)) return null;
  const reading = withoutNationalPrefix(`+${digits}`);
  return reading !== dialableNumber(typed) && isValidPhoneNumber(reading) ? reading : null;
}
