import * as z from "zod";
import { KEEP_GUESTS_MONTHS, SEARCH_LENGTH } from "../limits";
import { tidyLine } from "../text";
import { countField, noteField, textField } from "./fields";
import { reservationRecord } from "./records";

export const guestRecord = z.object({
  id: z.string(),
  guestName: z.string(),
  phone: z.string(),
  note: z.string().nullable(),
  visits: z.int(),
  noShows: z.int(),
  cancellations: z.int(),
  lastVisit: z.iso.date().nullable(),
});
export type Guest = z.infer<typeof guestRecord>;

/** The latest first. */
export const guestWithReservationsRecord = guestRecord.extend({
  reservations: z.array(reservationRecord),
});
export type GuestWithReservations = z.infer<typeof guestWithReservationsRecord>;

export const guestEditBody = z.strictObject({ note: noteField });
export type GuestEditBody = z.infer<typeof guestEditBody>;

export const searchBody = z.strictObject({ text: textField(tidyLine, SEARCH_LENGTH) });

/** A found guest has the type, the size and the id of their latest reservation. */
export const foundGuestRecord = guestRecord.extend({
  latest: reservationRecord.pick({ id: true, tableType: true, partySize: true }),
});
export type FoundGuest = z.infer<typeof foundGuestRecord>;

/** Tonight's and coming reservations come first, nearest on top, and then the past, latest on top. */
export const searchResultRecord = z.object({
  guests: z.array(foundGuestRecord),
  reservations: z.array(reservationRecord),
});
export type SearchResult = z.infer<typeof searchResultRecord>;

export const erasableQuery = z.object({
  months: z.coerce.number<string>().pipe(countField(KEEP_GUESTS_MONTHS)),
});

export const erasableRecord = z.object({ guests: z.int() });
export type Erasable = z.infer<typeof erasableRecord>;
