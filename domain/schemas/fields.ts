import * as z from "zod";
import { BOOKABLE_TIMES } from "../booking-window";
import type { FieldProblem } from "../errors";
import {
  EMAIL_LENGTH,
  NAME_LENGTH,
  NOTE_LENGTH,
  STAY_MINUTES,
  TABLE_NUMBER,
  TABLES_PER_PARTY,
  TIME_STEP_MINUTES,
  type Bounds,
} from "../limits";
import { dialableNumber, phoneProblem } from "../phone";
import { textProblem, tidyEmail, tidyLine, tidyText } from "../text";

type TextField = z.ZodType<string, string>;

function refusing(
  problemOf: (value: string) => FieldProblem | null
): (value: string, context: z.RefinementCtx) => void {
  return (value, context) => {
    const problem = problemOf(value);
    if (problem) context.addIssue({ code: "custom", message: problem });
  };
}

export function textField(tidy: (typed: string) => string, length: Bounds): z.ZodString {
  return z
    .string()
    .overwrite(tidy)
    .superRefine(refusing((text) => textProblem(text, length)))
    .meta({ minLength: length.min, maxLength: length.max });
}

export function countField({ min, max }: Bounds): z.ZodNumber {
  return z.int().min(min, "out_of_range").max(max, "out_of_range");
}

export function passwordField(length: Bounds): TextField {
  return textField((typed) => typed.normalize("NFC"), length);
}

export const nameField: TextField = textField(tidyLine, NAME_LENGTH);

export const noteField = textField(tidyText, NOTE_LENGTH)
  .nullable()
  .overwrite((note) => note || null);

export const emailField: TextField = textField(tidyEmail, EMAIL_LENGTH).regex(
  /^[^\s@<>,;]+@[^\s@<>,;.]+(\.[^\s@<>,;.]+)+$/
);

export const phoneField: TextField = z
  .string()
  .superRefine(refusing(phoneProblem))
  .overwrite(dialableNumber);

export const dateField: TextField = z.iso.date();

export const isCalendarDate = (text: unknown): text is string => dateField.safeParse(text).success;

export const timeField: TextField = z.iso
  .time({ precision: -1 })
  .refine((time) => BOOKABLE_TIMES.includes(time), "not_quarter_hour");

/** Only the shape. The server, which has the zone database, checks that the zone exists. */
export const zoneField: TextField = z
  .string()
  .trim()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, "unknown_zone");

export const idField: TextField = z.guid().toLowerCase();

/** Null stands for the usual stay. */
export const stayField = countField(STAY_MINUTES)
  .multipleOf(TIME_STEP_MINUTES, "not_quarter_hour")
  .nullable();

export const tableNumbersField = z
  .array(countField(TABLE_NUMBER))
  .max(TABLES_PER_PARTY, "too_long")
  .overwrite((numbers) => [...new Set(numbers)].sort((a, b) => a - b));
