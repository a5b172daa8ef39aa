import { shiftDay, type DayRange } from "@domain/days";
import type {
  Reservation,
  ReservationWithHistory,
  WaitingParty,
  WalkIn,
} from "@domain/schemas/records";
import { inListOrder } from "@domain/timeline";
import { failureCodeOf } from "@/api/client";
import { reservationRequests } from "@/api/reservations";
import { waitingRequests } from "@/api/waiting";
import { walkInRequests } from "@/api/walk-ins";
import { useClock } from "@/stores/clock";
import type { RecordKind, Records } from "./records";

const rangeOf = (days: string[]): DayRange => ({ from: days[0]!, to: days[days.length - 1]! });

const byInstant =
  <Item extends { id: string }>(instantOf: (record: Item) => string) =>
  (a: Item, b: Item): number =>
    instantOf(a) + a.id < instantOf(b) + b.id ? -1 : 1;

/** Gives the whole reply, and takes the reservation in it into the replica. */
export async function readReservation(
  records: Records<Reservation>,
  id: string
): Promise<ReservationWithHistory> {
  const reply = reservationRequests.read(id);
  await records.ask(id, () =>
    reply.then(({ history, edits, createdByName, laterInSeries, ...record }) => record)
  );
  return reply;
}

export const RESERVATIONS: RecordKind<Reservation> = {
  dayOf: ({ date }) => date,
  inOrder: inListOrder,
  list: (days) => reservationRequests.list(rangeOf(days)),
  lookUp: (records, id) =>
    readReservation(records, id).catch((failure: unknown) => {
      if (failureCodeOf(failure) !== "not_found") throw failure;
    }),
  shownAs: ({ days, byId }) => ({ days, reservationsById: byId }),
};

export const WALK_INS: RecordKind<WalkIn> = {
  dayOf: ({ date }) => date,
  inOrder: byInstant(({ startsAt }) => startsAt),
  async list(days) {
    // A walk-in starts when it is entered, so none lies ahead. The server may be past midnight first.
    const isAhead = days[0]! > shiftDay(useClock.getState().today, 1);
    return isAhead ? [] : walkInRequests.list(rangeOf(days));
  },
  lookUp: (records, _id, day) => records.read([shiftDay(day, -1), day, shiftDay(day, 1)]),
  shownAs: ({ days, byId }) => ({ walkInDays: days, walkInsById: byId }),
};

/** Only the running night has waiting parties, so they all stand under this one "day". */
export const TONIGHT = "tonight";

export const WAITING: RecordKind<WaitingParty> = {
  dayOf: () => TONIGHT,
  inOrder: byInstant(({ joinedAt }) => joinedAt),
  // The expected time changes with every booking and minute, so the device works it out itself.
  list: async () => (await waitingRequests.list()).map(({ expected, ...party }) => party),
  lookUp: (records) => records.read([TONIGHT]),
  shownAs: ({ days }) => ({ waiting: days[TONIGHT] }),
};
