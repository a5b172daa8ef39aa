import { isWithin, TABLE_NUMBER } from "@domain/limits";
import { isCalendarDate, timeField } from "@domain/schemas/fields";
import type { FoundGuest } from "@domain/schemas/guests";
import type { Reservation, Venue } from "@domain/schemas/records";
import { countOf } from "@domain/text";
import { TABLE_TYPES } from "@domain/vocabulary";
import type { NewReservationParams } from "@/navigation/routes";
import { randomId } from "@/services/random-id";
import { useClock } from "@/stores/clock";
import { proposedMoment } from "./draft-nights";
import {
  BLANK_FIELDS,
  fieldsOf,
  openDraft,
  pickFields,
  type DraftChange,
  type DraftFields,
  type ReservationDraft,
} from "./reservation-draft";

function momentOf(venue: Venue, { date, time }: NewReservationParams): Partial<DraftFields> {
  const { today } = useClock.getState();
  const day = isCalendarDate(date) && date > today ? date : today;
  return timeField.safeParse(time).success ? { date: day, time } : proposedMoment(venue, day);
}

function tableOf(params: NewReservationParams): Partial<DraftFields> {
  const tableType = TABLE_TYPES.find((type) => type === params.tableType);
  const number = countOf(params.tableNumber ?? "");
  if (!tableType) return {};
  return { tableType, tableNumbers: isWithin(number, TABLE_NUMBER) ? [number] : [] };
}

/** The parameters come from the page's address, and any that make no sense are passed over. */
export function newDraft(
  venue: Venue,
  params: NewReservationParams,
  like?: Reservation
): ReservationDraft {
  const guest =
    like && pickFields(fieldsOf(like), ["guestName", "phone", "tableType", "partySize"]);
  const fields = { ...BLANK_FIELDS, ...guest, ...momentOf(venue, params), ...tableOf(params) };
  return openDraft(randomId(), fields, false);
}

export function editDraft(reservation: Reservation): ReservationDraft {
  return openDraft(reservation.id, fieldsOf(reservation), true);
}

/** A type or size that the host has chosen already stays, and so does the type of a chosen table. */
export function withGuest(draft: ReservationDraft, guest: FoundGuest): DraftChange {
  const { tableType, partySize } = guest.latest;
  const hasType = draft.tableType !== BLANK_FIELDS.tableType || draft.tableNumbers.length > 0;
  return {
    guestName: guest.guestName,
    phone: guest.phone,
    ...(!hasType && { tableType }),
    ...(draft.partySize === BLANK_FIELDS.partySize && { partySize: String(partySize) }),
  };
}
