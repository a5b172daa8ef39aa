import type { FieldProblem } from "./errors";
import type { Bounds } from "./limits";

// Direction marks and zero-width spaces come along with pasted text. The two joiners stay, since
// emoji and Persian names need them.
const PASTED_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const ONE_PLAIN_WORD = /^[!-~]*$/;
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;

export function tidyText(typed: string): string {
  return typed.replace(PASTED_MARKS, "").replace(/\r\n?/g, "\n").normalize("NFC").trim();
}

export function tidyLine(typed: string): string {
  return ONE_PLAIN_WORD.test(typed) ? typed : tidyText(typed).replace(/\s+/g, " ");
}

// A Turkish keyboard capitalises i as İ, which lower-cases to an i with a second dot.
export function tidyEmail(typed: string): string {
  return tidyText(typed).toLowerCase().replaceAll("i\u0307", "i");
}

export function tidyCode(typed: string): string {
  return tidyText(typed)
    .replace(/[\s\p{Pd}]/gu, "")
    .toUpperCase();
}

/** Lengths count code points. */
export function textProblem(text: string, { min, max }: Bounds): FieldProblem | null {
  const length = Array.from(text).length;
  if (length < min) return length === 0 ? "required" : "too_short";
  if (length > max) return "too_long";
  return UNSTORABLE.test(text) ? "invalid_characters" : null;
}

/** A typed whole number, or NaN. `Number` alone would read an empty field as 0. */
export function countOf(typed: string): number {
  const digits = tidyText(typed);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
