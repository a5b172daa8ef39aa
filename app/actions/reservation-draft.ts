import { BOOKABLE_TIMES, bookingProblems } from "@domain/booking-window";
import { shiftDay } from "@domain/days";
import { check, type Checked } from "@domain/schemas/check";
import { isCalendarDate } from "@domain/schemas/fields";
import type { Reservation } from "@domain/schemas/records";
import { reservationFields, type ReservationFields } from "@domain/schemas/requests";
import { countOf } from "@domain/text";
import { useClock } from "@/stores/clock";

/** A reservation as it stands in the form. */
export type ReservationDraft = Record<
  Exclude<keyof ReservationFields, "minutes" | "tableNumbers">,
  string
>;

const USUAL_TIME = "20:00";

export function blankDraft(wantedDate?: string): ReservationDraft {
  const { today, time: now } = useClock.getState();
  const date = isCalendarDate(wantedDate) && wantedDate > today ? wantedDate : today;
  const earliest = date === today && now > USUAL_TIME ? now : USUAL_TIME;
  const time = BOOKABLE_TIMES.find((step) => step >= earliest);
  const when = time ? { date, time } : { date: shiftDay(date, 1), time: "00:00" };
  return { tableType: "normal", guestName: "", phone: "", partySize: "2", note: "", ...when };
}

export function draftOf({
  tableType,
  guestName,
  phone,
  partySize,
  date,
  time,
  note,
}: Reservation): ReservationDraft {
  return {
    tableType,
    guestName,
    phone,
    partySize: String(partySize),
    date,
    time,
    note: note ?? "",
  };
}

export function readDraft(
  draft: ReservationDraft,
  stored?: Reservation
): Checked<ReservationFields> {
  const checked = check(reservationFields, { ...draft, partySize: countOf(draft.partySize) });
  if (checked.problems?.date || checked.problems?.time) return checked;
  const problems = bookingProblems(draft, { ...useClock.getState(), stored });
  return problems ? { problems: { ...checked.problems, ...problems } } : checked;
}
