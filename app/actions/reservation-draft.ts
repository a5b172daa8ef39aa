import { bookingProblems, weeklyDates } from "@domain/booking-window";
import { isSameValue } from "@domain/changed-fields";
import { isWithin, SERIES_WEEKS } from "@domain/limits";
import { check, type Checked } from "@domain/schemas/check";
import { isCalendarDate } from "@domain/schemas/fields";
import { reservationFields, type ReservationFields } from "@domain/schemas/requests";
import { countOf } from "@domain/text";
import { useClock } from "@/stores/clock";
import { nightChoices } from "./draft-nights";

export const FIELDS = reservationFields.keyof().options;
export type FieldName = keyof ReservationFields;

const someFields = reservationFields.partial();

type TypedFields = Record<"partySize" | "note", string>;

/** A reservation's fields as they stand in the form. */
export type DraftFields = Omit<Required<ReservationFields>, keyof TypedFields> & TypedFields;

/** A new field of the schema needs its blank value here, and nothing else in this file. */
export const BLANK_FIELDS: DraftFields = {
  tableType: "normal",
  guestName: "",
  phone: "",
  partySize: "2",
  date: "",
  time: "",
  note: "",
  minutes: null,
  tableNumbers: [],
};

/** All that an open form knows, which is also what the device keeps of it. */
export interface ReservationDraft extends DraftFields {
  /** The reservation's, or a new weekly round's. */
  id: string;
  isEdit: boolean;
  /** What the host's changes are measured against: the stored record, or the form as it opened. */
  base: DraftFields;
  /** What was sent and got no answer, oldest first. Any of it may be stored. */
  tries: DraftFields[];
  /** The server has not yet said what became of the last try. */
  isUnsure: boolean;
  /** What it has taken over from a colleague. */
  followed: FieldName[];
  /** The date that the host named with a picker's time before 06:00, which fits two nights. */
  namedDate: string | null;
  /** Null unless it repeats weekly. */
  weeks: string | null;
  leftOut: string[];
}

export const USUAL_WEEKS = "4";

type RoundPlan = Pick<ReservationDraft, "date" | "weeks" | "leftOut">;

export type DraftChange = Partial<ReservationDraft>;

export function pickFields<Source extends Partial<Record<FieldName, unknown>>>(
  source: Source,
  fields: readonly FieldName[] = FIELDS
): Partial<Pick<Source, FieldName>> {
  return Object.fromEntries(fields.map((field) => [field, source[field]])) as Partial<Source>;
}

export function fieldsOf(record: ReservationFields): DraftFields {
  const given = FIELDS.filter((field) => (record[field] ?? null) !== null);
  const fields = { ...BLANK_FIELDS, ...pickFields(record, given) };
  return { ...fields, partySize: String(record.partySize) } as DraftFields;
}

export function openDraft(id: string, base: DraftFields, isEdit: boolean): ReservationDraft {
  const unsent = { tries: [], isUnsure: false, namedDate: null, weeks: null, leftOut: [] };
  return { ...base, ...unsent, followed: [], id, isEdit, base };
}

export function fieldsThatDiffer(a: DraftFields, b: DraftFields): FieldName[] {
  return FIELDS.filter((field) => !isSameValue(a[field], b[field]));
}

/** A new form with no text in it has only answered a caller, and may go without a question. */
export function holdsWork(draft: ReservationDraft): boolean {
  if (!draft.isEdit && !draft.isUnsure && draft.guestName + draft.phone + draft.note === "")
    return false;
  return draft.isUnsure || draft.weeks !== null || fieldsThatDiffer(draft, draft.base).length > 0;
}

/** What these fields are sent as. */
export function checkFields(
  typed: DraftFields,
  fields: readonly FieldName[] = FIELDS
): Checked<Partial<ReservationFields>> {
  const input = pickFields({ ...typed, partySize: countOf(typed.partySize) }, fields);
  return check(someFields, input);
}

/** The dates that a weekly round will book. */
export function roundDates({ date, weeks, leftOut }: RoundPlan): string[] {
  const count = countOf(weeks ?? "");
  if (!isWithin(count, SERIES_WEEKS) || !isCalendarDate(date)) return [];
  return weeklyDates(date, count).filter((day) => !leftOut.includes(day));
}

/** An edit is checked only where it was touched, so that an old number stays as it is stored. */
export function readDraft(draft: ReservationDraft): Checked<Partial<ReservationFields>> {
  const checked = checkFields(draft, draft.isEdit ? fieldsThatDiffer(draft, draft.base) : FIELDS);
  const problems = { ...checked.problems };
  if (draft.weeks !== null && !isWithin(countOf(draft.weeks), SERIES_WEEKS))
    problems.weeks = "out_of_range";
  if (!problems.date && !problems.time) {
    const context = { ...useClock.getState(), stored: draft.isEdit ? draft.base : undefined };
    const isBookable = nightChoices(draft).some((choice) => !bookingProblems(choice, context));
    if (!isBookable) Object.assign(problems, bookingProblems(draft, context));
  }
  return Object.keys(problems).length > 0 ? { problems } : checked;
}
