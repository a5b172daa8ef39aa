// The writes of a form. They show nothing before the server has answered, and reject with a
// RequestFailure, or with an UnsureWrite if it didn't.
import { changedFields } from "@domain/changed-fields";
import type { Reservation, ReservationWithHistory } from "@domain/schemas/records";
import type { ReservationEditBody, ReservationFields, SeriesBody } from "@domain/schemas/requests";
import { failureCodeOf } from "@/api/client";
import { reservationRequests } from "@/api/reservations";
import { readReservation } from "@/sync/record-kinds";
import { requireSession } from "@/sync/session";
import { reportFault } from "@/utils/faults";
import { hasFields } from "@/utils/is-equal";
import { given } from "./quick-write";
import { deletionOf, writeOf } from "./record-write";

export type ReservationChanges = Omit<ReservationEditBody, "ifVersion">;

/** Also brings the reservation itself into the store, from whatever day it is on. */
export async function readReservationDetail(id: string): Promise<ReservationWithHistory> {
  const { reservations } = requireSession();
  return readReservation(reservations, id).catch((failure: unknown) => {
    if (failureCodeOf(failure) === "not_found") reservations.hear(id, null);
    throw failure;
  });
}

async function save(
  id: string,
  request: () => Promise<Reservation>,
  isDone: (stored: Reservation) => boolean
): Promise<Reservation> {
  const { reservations: records, writes } = requireSession();
  const write = writeOf({
    records,
    id,
    subject: "form",
    request,
    isDone: (stored) => stored !== undefined && isDone(stored),
  });
  try {
    return (await writes.send(write)) ?? records.replica.find(id)!;
  } catch (failure) {
    if (failureCodeOf(failure) === "changed") await write.lookUp().catch(reportFault);
    throw failure;
  }
}

/** `earlierTries` are those with this id that got no answer. One may be stored, and is then corrected. */
export async function createReservation(
  id: string,
  fields: ReservationFields,
  earlierTries: ReservationFields[] = []
): Promise<Reservation> {
  const wanted = given(fields);
  const stored = await save(
    id,
    () => reservationRequests.create({ id, ...wanted }),
    (record) => hasFields(record, wanted)
  );
  if (hasFields(stored, wanted)) return stored;
  // What no try has changed may be a colleague's edit, and stays.
  const changes = changedFields(wanted, earlierTries.length > 0 ? earlierTries : [stored]);
  return Object.keys(changes).length > 0 ? editReservation(id, changes) : stored;
}

/** With `later` it also changes the later ones of its weekly round. On "changed", the store is up to date. */
export function editReservation(
  id: string,
  { later, ...changes }: ReservationChanges,
  ifVersion?: number
): Promise<Reservation> {
  return save(
    id,
    () => reservationRequests.edit(id, { ...changes, later, ifVersion }),
    (stored) => hasFields(stored, given(changes))
  );
}

export async function deleteReservation(id: string): Promise<void> {
  const { reservations, writes } = requireSession();
  await writes.send(writeOf(deletionOf(reservations, id, reservationRequests.remove)));
}

/** Books a weekly round, or extends the one with this id. A retry books no date twice. */
export async function createRound(
  id: string,
  body: Omit<SeriesBody, "id">
): Promise<Reservation[]> {
  const { reservations, writes } = requireSession();
  const { replica } = reservations;
  // The round is stored whole or not at all, so one date answers for it. Its form goes by the first.
  const firstDate = body.dates[0]!;
  const onDate = (date: string): Reservation[] =>
    replica.day(date)?.filter(({ seriesId }) => seriesId === id) ?? [];
  const reply = await writes.send({
    id,
    subject: "round",
    async send() {
      const askedAt = replica.nextTurn();
      const round = await reservationRequests.createSeries({ id, ...body });
      await Promise.all(round.map((record) => reservations.acceptReply(record, askedAt)));
      return round;
    },
    confirmed: () => onDate(firstDate)[0],
    isDone: () => onDate(firstDate).length > 0,
    lookUp: () => reservations.read([firstDate]),
  });
  return reply ?? body.dates.flatMap(onDate);
}
