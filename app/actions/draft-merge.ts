import { isSameValue } from "@domain/changed-fields";
import type { Reservation } from "@domain/schemas/records";
import {
  checkFields,
  FIELDS,
  fieldsOf,
  fieldsThatDiffer,
  pickFields,
  roundDates,
  type DraftChange,
  type DraftFields,
  type FieldName,
  type ReservationDraft,
} from "./reservation-draft";

/** Fields that mean something only together, and so are followed and disputed as one. */
export type Subject = readonly [FieldName, ...FieldName[]];

const PAIRS: Subject[] = [
  ["date", "time"],
  ["tableType", "tableNumbers"],
];
const SUBJECTS: Subject[] = [
  ...PAIRS,
  ...FIELDS.filter((field) => !PAIRS.flat().includes(field)).map((field): Subject => [field]),
];

const differIn = (fields: readonly FieldName[], a: DraftFields, b: DraftFields): boolean =>
  fields.some((field) => !isSameValue(a[field], b[field]));

/** Whether saving `typed` gives what is stored, though it may be spelled another way. */
function amountsTo(fields: readonly FieldName[], typed: DraftFields, stored: Reservation): boolean {
  const theirs = fieldsOf(stored);
  const spelledApart = fields.filter((field) => differIn([field], typed, theirs));
  const { value } = checkFields(typed, spelledApart);
  return !!value && spelledApart.every((field) => isSameValue(value[field], stored[field]));
}

type Standing = "unchanged" | "ours" | "theirs" | "disputed";

function standingOf(subject: Subject, draft: ReservationDraft, stored: Reservation): Standing {
  if (!differIn(subject, draft.base, fieldsOf(stored))) return "unchanged";
  if ([draft, ...draft.tries].some((typed) => amountsTo(subject, typed, stored))) return "ours";
  return differIn(subject, draft.base, draft) ? "disputed" : "theirs";
}

function subjectsThatAre(
  standing: Standing,
  draft: ReservationDraft,
  stored: Reservation
): Subject[] {
  return SUBJECTS.filter((subject) => standingOf(subject, draft, stored) === standing);
}

/** What both the host and a colleague have changed, each in their own way. */
export function disputesOf(draft: ReservationDraft, stored: Reservation): Subject[] {
  return subjectsThatAre("disputed", draft, stored);
}

/** Counts the stored values of `seen` as known to the host, and shows those of `taken`. */
export function settle(
  draft: ReservationDraft,
  stored: Reservation,
  seen: readonly FieldName[],
  taken: readonly FieldName[]
): DraftChange {
  const theirs = fieldsOf(stored);
  return {
    ...pickFields(theirs, taken),
    ...(taken.includes("date") && { namedDate: null }),
    base: { ...draft.base, ...pickFields(theirs, seen) },
  };
}

/** Takes over a colleague's changes in all that the host has not touched. */
export function follow(draft: ReservationDraft, stored: Reservation): DraftChange {
  const taken = subjectsThatAre("theirs", draft, stored).flat();
  const seen = [...taken, ...subjectsThatAre("ours", draft, stored).flat()];
  const followed = [...new Set([...draft.followed, ...taken])];
  return { ...settle(draft, stored, seen, taken), followed };
}

export function followedBy(draft: ReservationDraft): Subject[] {
  return SUBJECTS.filter(([field]) => draft.followed.includes(field));
}

/** What Save sends now. A weekly round is known by its first date. */
export function tryOf(draft: ReservationDraft): DraftFields {
  return { ...draft.base, ...pickFields(draft), date: roundDates(draft)[0] ?? draft.date };
}

/** The form was sent as it stands, and the server holds just that. */
export function isSavedAs(draft: ReservationDraft, stored: Reservation): boolean {
  const last = draft.tries.at(-1);
  if (!last || fieldsThatDiffer(last, tryOf(draft)).length > 0) return false;
  return amountsTo(draft.isEdit ? fieldsThatDiffer(last, draft.base) : FIELDS, last, stored);
}

/** A new reservation turned out to be stored, so what was typed since is an edit of it. */
export function asEditOf(draft: ReservationDraft, stored: Reservation): DraftChange {
  const base = draft.tries.find((sent) => amountsTo(FIELDS, sent, stored)) ?? draft.tries.at(-1);
  const { date } = tryOf(draft);
  return { id: stored.id, isEdit: true, base, date, tries: [], isUnsure: false, weeks: null };
}
