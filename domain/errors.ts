export const STATUS_OF_ERROR = {
  bad_request: 400,
  wrong_password: 401,
  wrong_code: 401,
  code_required: 401,
  unauthenticated: 401,
  forbidden: 403,
  no_venue: 403,
  signup_closed: 403,
  not_found: 404,
  email_in_use: 409,
  id_in_use: 409,
  changed: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  last_admin: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof STATUS_OF_ERROR;

export const FIELD_PROBLEMS = [
  "required",
  "invalid",
  "unknown_field",
  "too_short",
  "too_long",
  "out_of_range",
  "invalid_characters",
  "two_numbers",
  "has_extension",
  "zero_country_code",
  "cut_number",
  "not_quarter_hour",
  "skipped_time",
  "past_date",
  "too_far_ahead",
  "before_from",
  "range_too_long",
  "unknown_zone",
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];
export type FieldProblems = Record<string, FieldProblem>;

export interface RefusalBody {
  error: RefusalCode;
  message: string;
  fields?: FieldProblems;
}
