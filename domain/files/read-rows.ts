import * as z from "zod";
import { ONE_MINUTE_MS, shiftDay, shiftMonth } from "../days";
import type { FieldProblems } from "../errors";
import { YEARS_AHEAD } from "../limits";
import { DAY_IN_MINUTES, nightOf, wallClockIn, timeAt } from "../nights";
import { dialableNumber, phoneProblem } from "../phone";
import { check } from "../schemas/check";
import type { FileLayout, ImportOptions, RowProblem } from "../schemas/data";
import { idField, stayField, tableNumbersField } from "../schemas/fields";
import type { Reservation } from "../schemas/records";
import { reservationFields } from "../schemas/requests";
import {
  instantOf,
  isoOf,
  isSkipped,
  wallClockAt,
  type WallClock,
  type ZoneOffset,
} from "../venue-time";
import { conventionsOf, unknownWords, type Conventions } from "./ambiguities";
import type { Table } from "./layout";
import { addToNote, headingOf, readTexts, remembering, type RowTexts } from "./row-texts";
import { readTime } from "./times";
import { EARLIEST_DATE, type ColumnField, type FileRow } from "./vocabulary";

export interface VenueCalendar {
  today: string;
  offsets: readonly ZoneOffset[];
}

type ReadFields = "date" | "time" | "guestName" | "phone" | "partySize" | "tableType" | "status";
type ExtraFields = "note" | "minutes" | "tableNumbers" | "leftAt";

export interface ReadRow extends Pick<Reservation, ReadFields | ExtraFields> {
  row: number;
  /** The reservation that our own export wrote this row from. */
  sourceId?: string;
  /** An earlier row of the file has the same cells. */
  isCopy?: boolean;
}

export interface Reading {
  layout: FileLayout;
  problems: RowProblem[];
  rejected: FileRow[];
  unknownTypes: string[];
}

const COUNT =
  /^(\d+)(?:[.,]0+)? ?(?:pers\p{L}*|pax|p|x|gäste|gast|k[iİ]ş[iİ]|people|guests?)?\.?$/iu;
const MINUTES = /^(\d+)(?: ?(?:min\p{L}*|dk|dakika)\.?)?$/iu;
const TABLES = /^\d+(?: ?[,;+&/ ] ?\d+)*$/;
/** What other systems write where they have no number. */
const ONLY_ZEROS = /^[+\s0()-]+$/;

const erasedGuestFields = reservationFields.extend({
  guestName: z.literal(""),
  phone: z.literal(""),
});

function wallClockOf(
  row: RowTexts,
  conventions: Conventions,
  offsets: VenueCalendar["offsets"]
): Partial<WallClock> {
  const { day, minutes, texts } = row;
  const date = day.readings[conventions.dateOrder];
  if (typeof minutes !== "number") return { date: date ?? texts.date, time: texts.time };
  if (!date) return { date: texts.date, time: timeAt(minutes) };
  if (day.offset !== undefined && !texts.time) {
    return wallClockAt(Date.parse(date) + (minutes - day.offset) * ONE_MINUTE_MS, offsets);
  }
  const isNextDay = minutes >= DAY_IN_MINUTES || conventions.isNamedByEvening(row);
  return { date: isNextDay ? shiftDay(date, 1) : date, time: timeAt(minutes) };
}

function leftAtOf(text: string, start: WallClock, { offsets }: VenueCalendar): string | undefined {
  const minutes = readTime(text);
  if (minutes === null) return undefined;
  return isoOf(instantOf(wallClockIn(nightOf(start), timeAt(minutes)), offsets));
}

const tablesOf = (text: string): number[] | undefined =>
  TABLES.test(text) ? tableNumbersField.safeParse(text.split(/\D+/).map(Number)).data : undefined;

const stayOf = (text: string): number | undefined =>
  stayField.safeParse(Number(MINUTES.exec(text)?.[1])).data ?? undefined;

function rowReader(
  layout: FileLayout,
  conventions: Conventions,
  calendar: VenueCalendar
): (row: RowTexts) => { read: ReadRow } | { problems: FieldProblems } {
  const lastDate = shiftMonth(calendar.today, 12 * YEARS_AHEAD);
  // Guests return, and a number that is normalised already passes the row's check quickly.
  const phoneOf = remembering((typed) =>
    ONLY_ZEROS.test(typed) ? "" : phoneProblem(typed) ? typed : dialableNumber(typed)
  );

  function calendarProblems(start: WallClock): FieldProblems {
    if (start.date < EARLIEST_DATE) return { date: "out_of_range" };
    if (start.date > lastDate) return { date: "too_far_ahead" };
    return isSkipped(start, calendar.offsets) ? { time: "skipped_time" } : {};
  }

  return (row) => {
    const { texts } = row;
    if (row.cells.slice(layout.columns.length).some((cell) => cell.trim())) {
      return { problems: { row: "too_long" } };
    }
    /** A detail that fits no field, such as the table "Terrasse", is kept in the note. */
    function detail<Value>(field: ColumnField, read: (text: string) => Value): Value | undefined {
      const text = texts[field];
      const value = text === undefined ? undefined : read(text);
      if (text && value === undefined) addToNote(texts, text, headingOf(layout, field));
      return value;
    }
    const tableNumbers = detail("tableNumbers", tablesOf) ?? [];
    const minutes = detail("minutes", stayOf) ?? null;
    const sourceId = texts.id && idField.safeParse(texts.id).data;
    const status = texts.status ? conventions.statusOf(texts.status) : "not_arrived";
    const guestName = texts.guestName ?? `${texts.firstName ?? ""} ${texts.lastName ?? ""}`.trim();
    const phone = phoneOf(texts.phone ?? "");
    const isErased = sourceId && !guestName && !phone;
    const { date, time } = wallClockOf(row, conventions, calendar.offsets);

    const { value, problems } = check(isErased ? erasedGuestFields : reservationFields, {
      date,
      time,
      guestName,
      phone,
      partySize: texts.partySize && Number(COUNT.exec(texts.partySize)?.[1]),
      tableType: texts.tableType ? (conventions.typeOf(texts.tableType) ?? null) : "normal",
      note: texts.note ?? null,
    });
    const all: FieldProblems = problems ?? calendarProblems(value);
    const leftAt = value && texts.left ? leftAtOf(texts.left, value, calendar) : null;
    if (!status) all.status = "invalid";
    if (leftAt === undefined) all.left = "invalid";
    if (!value || !status || leftAt === undefined || all.date || all.time) return { problems: all };
    const note = value.note ?? null;
    const details = { row: row.number, status, note, minutes, tableNumbers, leftAt, sourceId };
    return { read: Object.assign(value, details) };
  };
}

/**
 * Hands each good row to `onRow`, so that none need be kept. Before the first, it throws
 * `FileQuestions` where the file is ambiguous.
 */
export function readRows(
  table: Table,
  options: ImportOptions,
  calendar: VenueCalendar,
  onRow: (row: ReadRow) => void
): Reading {
  const { layout } = table;
  const texts = readTexts(table.rows, layout);
  const conventions = conventionsOf(texts, table, options);
  const unknownTypes = unknownWords(texts, "tableType", conventions.typeOf);
  const reading: Reading = { layout, problems: [], rejected: [], unknownTypes };
  const readRow = rowReader(layout, conventions, calendar);
  const seen = new Set<string>();
  for (const row of texts) {
    const { number, cells } = row;
    const result = readRow(row);
    if ("read" in result) {
      const line = cells.join("\0");
      onRow(seen.has(line) ? { ...result.read, isCopy: true } : result.read);
      seen.add(line);
      continue;
    }
    reading.rejected.push({ number, cells });
    for (const [field, problem] of Object.entries(result.problems)) {
      reading.problems.push({ row: number, field, problem });
    }
  }
  return reading;
}
