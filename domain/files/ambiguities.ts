import { shiftDay } from "../days";
import { isAfterMidnight, DAY_IN_MINUTES, timeAt } from "../nights";
import type { ImportOptions, ImportQuestion } from "../schemas/data";
import { STATUSES, type Status, type TableType } from "../vocabulary";
import { provenOrder } from "./dates";
import type { Table } from "./layout";
import { asExample, EXAMPLES_SHOWN, FileQuestions } from "./questions";
import { remembering, type RowTexts } from "./row-texts";
import { DATE_ORDERS, type DateOrder } from "./vocabulary";
import { plainWord, STATUS_WORDS, TYPE_WORDS } from "./words";

/** More unknown words than this are free text or a wrong column, and each is its row's problem. */
const WORDS_ASKED = 12;
const LONGEST_WORD = 40;

/** How the file is to be read, from what it proves and what the admin has answered. */
export interface Conventions {
  dateOrder: DateOrder;
  isNamedByEvening: (row: RowTexts) => boolean;
  statusOf: (word: string) => Status | undefined;
  typeOf: (word: string) => TableType | undefined;
}

function dictionary<Meaning>(
  known: Map<string, Meaning>,
  answers: [string, Meaning][] = []
): (word: string) => Meaning | undefined {
  const answered = new Map(answers.map(([word, meaning]) => [plainWord(word), meaning]));
  return remembering((word) => answered.get(plainWord(word)) ?? known.get(plainWord(word)));
}

export function unknownWords(
  rows: RowTexts[],
  field: "status" | "tableType",
  meaningOf: (word: string) => unknown
): string[] {
  const words = new Map<string, string>();
  for (const { texts } of rows) {
    const word = texts[field];
    if (!word || word.length > LONGEST_WORD || meaningOf(word)) continue;
    if (!words.has(plainWord(word))) words.set(plainWord(word), word);
    if (words.size > WORDS_ASKED) return [];
  }
  return [...words.values()];
}

/** A date and a time in one cell mean what they say, and so does a row that names its night. */
function leavesNightOpen({ texts, day, minutes }: RowTexts): boolean {
  if (!texts.time || texts.night || typeof minutes !== "number" || day.minutes === minutes) {
    return false;
  }
  return minutes < DAY_IN_MINUTES && isAfterMidnight(timeAt(minutes));
}

function examplesOf(rows: RowTexts[]): ImportQuestion["examples"] {
  return rows.slice(0, EXAMPLES_SHOWN).map(({ number, texts }) => ({
    row: number,
    text: asExample(
      [texts.date, texts.time, texts.guestName ?? texts.lastName].filter(Boolean).join(" · ")
    ),
  }));
}

function orderQuestion(rows: RowTexts[]): ImportQuestion {
  const open = rows.filter(({ day: { readings } }) => {
    return readings.dmy && readings.mdy && readings.dmy !== readings.mdy;
  });
  const choices = DATE_ORDERS.map((value) => ({ value, example: open[0]!.day.readings[value]! }));
  return { option: "dateOrder", examples: examplesOf(open), choices };
}

function nightQuestion(rows: RowTexts[], dateOrder: DateOrder): ImportQuestion[] {
  const open = rows.filter((row) => row.day.readings[dateOrder] && leavesNightOpen(row));
  if (!open[0]) return [];
  const date = open[0].day.readings[dateOrder]!;
  const time = timeAt(open[0].minutes!);
  const choices = [
    { value: "next_date", example: `${shiftDay(date, 1)} ${time}` },
    { value: "same_date", example: `${date} ${time}` },
  ];
  return [{ option: "afterMidnight", examples: examplesOf(open), choices }];
}

function statusQuestion(rows: RowTexts[], word: string): ImportQuestion {
  return {
    option: "status",
    word,
    examples: examplesOf(rows.filter(({ texts }) => texts.status === word)),
    choices: STATUSES.map((value) => ({ value })),
  };
}

/** Throws all open questions at once. The night's waits for the dates, which its examples need. */
export function conventionsOf(
  rows: RowTexts[],
  { layout }: Table,
  options: ImportOptions
): Conventions {
  const dateOrder = options.dateOrder ?? provenOrder([...new Set(rows.map(({ day }) => day))]);
  const statusOf = dictionary(STATUS_WORDS, options.status);
  const questions = [
    ...(dateOrder ? [] : [orderQuestion(rows)]),
    ...(dateOrder && !options.afterMidnight ? nightQuestion(rows, dateOrder) : []),
    ...unknownWords(rows, "status", statusOf).map((word) => statusQuestion(rows, word)),
  ];
  if (!dateOrder || questions.length > 0) throw new FileQuestions(questions, layout);
  return {
    dateOrder,
    isNamedByEvening: (row) => options.afterMidnight === "next_date" && leavesNightOpen(row),
    statusOf,
    typeOf: dictionary(TYPE_WORDS, options.tableType),
  };
}
