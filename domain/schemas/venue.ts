import * as z from "zod";
import { closesAfterOpening } from "../hours";
import { KEEP_GUESTS_MONTHS, SPECIAL_NIGHTS, TABLE_NAME_LENGTH, TABLES_PER_TYPE } from "../limits";
import { tidyLine } from "../text";
import { TABLE_TYPES } from "../vocabulary";
import {
  countField,
  dateField,
  nameField,
  stayField,
  textField,
  timeField,
  zoneField,
} from "./fields";

const capacityField = countField(TABLES_PER_TYPE);

const tableNames = z
  .array(textField(tidyLine, TABLE_NAME_LENGTH))
  .max(TABLES_PER_TYPE.max, "too_long");

const hourFields = z.strictObject({ opens: timeField, closes: timeField });
const hours = hourFields.refine(closesAfterOpening, "before_from");

const closure = z
  .strictObject({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, "before_from");

export const venueEditBody = z
  .strictObject({
    name: nameField,
    timezone: zoneField,
    capacityNormal: capacityField,
    capacityOkey: capacityField,
    capacityGame: capacityField,
    stayNormal: stayField,
    stayOkey: stayField,
    stayGame: stayField,
    /** The names of a type that is left out stay. */
    tableNames: z.partialRecord(z.enum(TABLE_TYPES), tableNames),
    hoursByWeekday: z.array(hours.nullable()).length(7).nullable(),
    hoursByDate: z
      .array(hourFields.extend({ date: dateField }).refine(closesAfterOpening, "before_from"))
      .max(SPECIAL_NIGHTS, "too_long")
      .refine((nights) => new Set(nights.map(({ date }) => date)).size === nights.length),
    closures: z.array(closure).max(SPECIAL_NIGHTS, "too_long"),
    keepGuestsMonths: countField(KEEP_GUESTS_MONTHS).nullable(),
  })
  .partial();
export type VenueEditBody = z.infer<typeof venueEditBody>;
