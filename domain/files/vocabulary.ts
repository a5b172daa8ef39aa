export const FILE_MEGABYTES = 10;
export const UNPACKED_MEGABYTES = 40;
export const MEGABYTE = 1024 * 1024;
export const ROWS_PER_FILE = 50_000;
export const COLUMNS_PER_FILE = 200;
export const DAYS_PER_REVIEW = 366;
/** An earlier date in a file is a typing error. */
export const EARLIEST_DATE = "2000-01-01";

export const FILE_FORMATS = ["xlsx", "csv"] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const FILE_LANGUAGES = ["de", "tr"] as const;
export type FileLanguage = (typeof FILE_LANGUAGES)[number];

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Whether "Friday, 00:30" is on Friday's date or on the next one, in Friday's night. */
export const AFTER_MIDNIGHT = ["next_date", "same_date"] as const;
export type AfterMidnight = (typeof AFTER_MIDNIGHT)[number];

/** What a column can hold. The last three come from our own export. */
export const COLUMN_FIELDS = [
  "date",
  "time",
  "guestName",
  "firstName",
  "lastName",
  "phone",
  "partySize",
  "tableType",
  "status",
  "tableNumbers",
  "minutes",
  "note",
  "left",
  "night",
  "id",
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];
export type Columns = (ColumnField | null)[];

/** Several columns may fill these. */
export const SHARED_FIELDS: readonly ColumnField[] = ["phone", "note"];

/** Why a whole file is refused. */
export const FILE_FAULTS = [
  "too_large",
  "too_large_unpacked",
  "too_many_rows",
  "too_many_columns",
  "pdf",
  "old_excel",
  "damaged",
  "empty",
] as const;
export type FileFault = (typeof FILE_FAULTS)[number];

export class FileRefused extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

/** A row that is not empty. Its number is the one that a spreadsheet shows beside it. */
export interface FileRow {
  number: number;
  cells: string[];
}
