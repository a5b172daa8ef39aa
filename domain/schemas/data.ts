import * as z from "zod";
import { dayCountOf, type DayRange } from "../days";
import { FIELD_PROBLEMS, type RefusalBody } from "../errors";
import {
  AFTER_MIDNIGHT,
  COLUMN_FIELDS,
  COLUMNS_PER_FILE,
  DATE_ORDERS,
  DAYS_PER_REVIEW,
  FILE_FORMATS,
  FILE_LANGUAGES,
  SHARED_FIELDS,
  type FileFault,
} from "../files/vocabulary";
import { STATUSES, TABLE_TYPES } from "../vocabulary";
import { dateField, idField } from "./fields";
import { reservationRecord } from "./records";

const rangeOfAtMost =
  (limit: number) =>
  (range: DayRange, context: z.RefinementCtx): void => {
    const days = dayCountOf(range);
    const problem = days < 1 ? "before_from" : days > limit ? "range_too_long" : null;
    if (problem) context.addIssue({ code: "custom", path: ["to"], message: problem });
  };

const range = z.object({ from: dateField, to: dateField });

export const reviewQuery = range.superRefine(rangeOfAtMost(DAYS_PER_REVIEW));

export const exportQuery = range
  .extend({
    format: z.enum(FILE_FORMATS).default("csv"),
    language: z.enum(FILE_LANGUAGES).default("de"),
  })
  .superRefine(rangeOfAtMost(Infinity));
export type ExportQuery = z.infer<typeof exportQuery>;

/** `WORD:MEANING`, once for each word. */
function meaningsField<Meaning extends string>(
  meanings: readonly Meaning[]
): z.ZodType<[word: string, meaning: Meaning][], string | string[]> {
  const pair = z.string().regex(new RegExp(`^[^]+:(${meanings.join("|")})$`));
  return z.union([pair, z.array(pair)]).transform((pairs) =>
    [pairs].flat().map((text): [string, Meaning] => {
      const colon = text.lastIndexOf(":");
      return [text.slice(0, colon), text.slice(colon + 1) as Meaning];
    })
  );
}

const columnField = z.enum(COLUMN_FIELDS).nullable();

const columnsField = z
  .string()
  .transform((list) => list.split(",").map((field) => field || null))
  .pipe(z.array(columnField).max(COLUMNS_PER_FILE, "too_long"))
  .refine((columns) =>
    columns.every(
      (field, index) => !field || SHARED_FIELDS.includes(field) || columns.indexOf(field) === index
    )
  );

export const importQuery = z
  .object({
    id: idField,
    dryRun: z.stringbool(),
    charset: z.string().max(40),
    sheet: z.coerce.number<string>().int().min(1),
    headingRow: z.coerce.number<string>().int().min(0),
    columns: columnsField,
    dateOrder: z.enum(DATE_ORDERS),
    afterMidnight: z.enum(AFTER_MIDNIGHT),
    status: meaningsField(STATUSES),
    tableType: meaningsField(TABLE_TYPES),
  })
  .partial();
export type ImportOptions = z.infer<typeof importQuery>;

const layoutRecord = z.object({
  /** The sheet that was read, from 1, and the names of all. A CSV file has one, with no name. */
  sheet: z.int(),
  sheets: z.array(z.string()),
  /** 0 for a file without headings. */
  headingRow: z.int(),
  columns: z.array(
    z.object({ heading: z.string(), examples: z.array(z.string()), field: columnField })
  ),
});
export type FileLayout = z.infer<typeof layoutRecord>;

export interface ImportQuestion {
  /** The option that answers it. */
  option: "charset" | "sheet" | "columns" | "dateOrder" | "afterMidnight" | "status";
  /** The status word that is asked about. */
  word?: string;
  examples: { row: number; text: string }[];
  /** `example` is what the choice makes of the first example. */
  choices: { value: string; example?: string }[];
}

export interface ImportRefusal extends RefusalBody {
  fault?: FileFault;
  questions?: ImportQuestion[];
  layout?: FileLayout;
}

const problemRecord = z.object({
  row: z.int(),
  field: z.string(),
  problem: z.enum(FIELD_PROBLEMS),
});
export type RowProblem = z.infer<typeof problemRecord>;

const previewRowRecord = reservationRecord
  .pick({
    date: true,
    time: true,
    guestName: true,
    phone: true,
    partySize: true,
    tableType: true,
    status: true,
    note: true,
  })
  .extend({ row: z.int() });
export type PreviewRow = z.infer<typeof previewRowRecord>;

const previewRecord = z.object({
  layout: layoutRecord,
  /** The days of the rows that will be added, and how many of them are past. */
  range: range.nullable(),
  past: z.int(),
  firstAdded: z.array(previewRowRecord),
  firstRepeated: z.array(previewRowRecord),
  /** Words in the type's column that the option `tableType` can explain. */
  unknownTypes: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof previewRecord>;

export const importResultRecord = z.object({
  /** Null in a dry run, which alone gives `preview` and `rejected`. */
  id: z.string().nullable(),
  added: z.int(),
  repeated: z.int(),
  problems: z.array(problemRecord),
  preview: previewRecord.optional(),
  rejected: z.array(z.object({ number: z.int(), cells: z.array(z.string()) })).optional(),
});
export type ImportResult = z.infer<typeof importResultRecord>;

export const importRecord = z.object({
  id: z.string(),
  /** An import that was cut short is `failing` while its rows are taken out again. */
  state: z.enum(["adding", "done", "failing", "failed", "undoing", "undone"]),
  total: z.int(),
  added: z.int(),
  /** What an undo left, because it had been changed. */
  kept: z.int(),
  from: z.iso.date().nullable(),
  to: z.iso.date().nullable(),
  createdAt: z.iso.datetime(),
});
export type Import = z.infer<typeof importRecord>;

export const reviewRecord = z.object({
  days: z.array(
    z.object({
      date: z.iso.date(),
      reservations: z.int(),
      guests: z.int(),
      cancelled: z.int(),
      noShows: z.int(),
      walkIns: z.int(),
    })
  ),
  /** Parties by the hour in which they start. `weekday` is their night's, from 0 for Monday. */
  hours: z.array(
    z.object({
      tableType: z.enum(TABLE_TYPES),
      weekday: z.int(),
      hour: z.int(),
      parties: z.int(),
    })
  ),
});
export type Review = z.infer<typeof reviewRecord>;
export type ReviewDay = Review["days"][number];
export type ReviewHour = Review["hours"][number];
