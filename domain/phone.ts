import type { FieldProblem } from "./errors";
import { PHONE_DIGITS } from "./limits";

const IGNORED = /[\s\p{Pd}\p{Cf}−/.()[\]]/gu;
const MOBILE_WITH_COUNTRY_CODE = /^(?=\d{12,13}$)(?:491[567]|905)/;
const TURKISH_MOBILE_AT_HOME = /^05\d{9}$/;

const compact = (typed: string): string => typed.normalize("NFKC").replace(IGNORED, "");

function withCountryCode(number: string): string {
  if (number.startsWith("+")) return number;
  if (number.startsWith("00")) return `+${number.slice(2)}`;
  return MOBILE_WITH_COUNTRY_CODE.test(number) ? `+${number}` : `+49${number}`;
}

export function dialableNumber(typed: string): string {
  return withCountryCode(compact(typed)).replace(/^(\+49|\+90)0+/, "$1");
}

export function phoneProblem(typed: string): FieldProblem | null {
  const number = compact(typed);
  if (number === "") return "required";
  if (!/^\+?\d*$/.test(number)) return "invalid";
  const digitCounts = [number, dialableNumber(number)].map((form) => form.replace("+", "").length);
  if (Math.min(...digitCounts) < PHONE_DIGITS.min) return "too_short";
  return Math.max(...digitCounts) > PHONE_DIGITS.max ? "too_long" : null;
}

/** `0532 123 45 67` is a German landline by default, and also how Turkey writes a mobile. */
export function turkishReading(typed: string): string | null {
  const number = compact(typed);
  return TURKISH_MOBILE_AT_HOME.test(number) ? `+90${number.slice(1)}` : null;
}
