export interface Bounds {
  readonly min: number;
  readonly max: number;
}

export const NAME_LENGTH: Bounds = { min: 1, max: 60 };
export const NOTE_LENGTH: Bounds = { min: 0, max: 500 };
export const EMAIL_LENGTH: Bounds = { min: 1, max: 254 };
export const PASSWORD_LENGTH: Bounds = { min: 8, max: 200 };
export const PHONE_DIGITS: Bounds = { min: 6, max: 20 };
export const PARTY_SIZE: Bounds = { min: 1, max: 20 };
export const TABLES_PER_TYPE: Bounds = { min: 0, max: 999 };
export const STAY_MINUTES: Bounds = { min: 15, max: 720 };
export const TABLE_NUMBER: Bounds = { min: 1, max: TABLES_PER_TYPE.max };
export const TABLE_NAME_LENGTH: Bounds = { min: 0, max: 30 };
export const SERIES_WEEKS: Bounds = { min: 1, max: 26 };
export const SEARCH_LENGTH: Bounds = { min: 2, max: 60 };
export const KEEP_GUESTS_MONTHS: Bounds = { min: 1, max: 120 };

export const TABLES_PER_PARTY = 20;
export const SPECIAL_NIGHTS = 200;
export const WAITING_PARTIES = 200;
export const GUESTS_FOUND = 10;
export const RESERVATIONS_FOUND = 50;
export const TIME_STEP_MINUTES = 15;
export const YEARS_AHEAD = 2;
export const DAYS_PER_READ = 92;
export const CODE_LENGTH = 8;
export const CODE_VALID_DAYS = 7;

export function isWithin(value: number, { min, max }: Bounds): boolean {
  return value >= min && value <= max;
}
