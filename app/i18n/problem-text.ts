import {
  EMAIL_LENGTH,
  NAME_LENGTH,
  NOTE_LENGTH,
  PARTY_SIZE,
  PASSWORD_LENGTH,
  PHONE_DIGITS,
  SERIES_WEEKS,
  YEARS_AHEAD,
  type Bounds,
} from "@domain/limits";
import { failureCodeOf } from "@/utils/request-failure";
import type { Translator } from "./translator";

const LENGTHS: Record<string, Bounds> = {
  email: EMAIL_LENGTH,
  password: PASSWORD_LENGTH,
  newPassword: PASSWORD_LENGTH,
  note: NOTE_LENGTH,
};

export function failureText(t: Translator, failure: unknown): string {
  return t(`failure_${failureCodeOf(failure)}`);
}

export function fieldProblemText(t: Translator, field: string, problem: string): string {
  if (field === "partySize") return t("problem_range", PARTY_SIZE);
  if (field === "weeks") return t("problem_range", SERIES_WEEKS);
  if (problem === "required") return t("problem_required");
  switch (problem) {
    case "too_short":
    case "too_long":
      if (field === "phone") return t("problem_phone", PHONE_DIGITS);
      return t(`problem_${problem}`, LENGTHS[field] ?? NAME_LENGTH);
    case "too_far_ahead":
      return t("problem_too_far_ahead", { years: YEARS_AHEAD });
    case "invalid_characters":
    case "two_numbers":
    case "has_extension":
    case "zero_country_code":
    case "cut_number":
    case "not_quarter_hour":
    case "skipped_time":
    case "past_date":
    case "needs_https":
      return t(`problem_${problem}`);
    default:
      if (field === "password") return t("problem_wrong_password");
      if (field === "phone") return t("problem_phone_characters");
      return t(field === "email" ? "problem_email" : "problem_invalid");
  }
}
