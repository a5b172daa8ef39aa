import { randomUUID } from "node:crypto";
import { bookingProblems } from "@domain/booking-window";
import { timeOrdered } from "@domain/ids";
import { flagsOnScheduling, type ReminderFlags } from "@domain/reminders";
import {
  reservationRecord,
  trackedFields,
  type Reservation,
  type TrackedFields,
  type Venue,
} from "@domain/schemas/records";
import type { NewReservationBody } from "@domain/schemas/requests";
import { instantOf, isoOf, wallClockAt, type WallClock } from "@domain/venue-time";
import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import {
  reservationRowOf,
  rowOf,
  type StoredReservation,
} from "@server/infrastructure/database/tables";
import { offsetsOfVenue } from "@server/queries/venues";
import { Refusal } from "@server/refusal";
import type { Work } from "@server/services/context";
import { linkGuest, tidyGuests } from "@server/services/guests/links";

const COLUMNS = [...reservationRecord.keyof().options, "night", "nameWords"] as const;

type Unset = { [Name in keyof Reservation as null extends Reservation[Name] ? Name : never]: null };

const UNSET = Object.fromEntries(
  Object.entries(reservationRecord.shape).flatMap(([name, { type }]) =>
    type === "nullable" ? [[name, null]] : []
  )
) as Unset;

const insertRow = preparedQuery<StoredReservation>(({ db }, argument) =>
  db
    .insertInto("reservations")
    .values(
      Object.fromEntries(
        COLUMNS.map((name) => [name, argument(name)])
      ) as unknown as StoredReservation
    )
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
);

const findRow = preparedQuery<{ id: string }, StoredReservation>(({ db }, argument) =>
  db.selectFrom("reservations").selectAll().where("id", "=", argument("id"))
);

/** Of any venue. */
export const reservationRowById = async (
  work: Work,
  id: string
): Promise<StoredReservation | undefined> => (await findRow(work, { id }))[0];

export function refuseBadTime(
  wanted: WallClock,
  venue: Venue,
  now: number,
  stored?: Reservation
): void {
  const offsets = offsetsOfVenue(venue, now);
  const fields = bookingProblems(wanted, {
    today: wallClockAt(now, offsets).date,
    offsets,
    stored,
  });
  if (fields) throw new Refusal("invalid", { fields });
}

export function timingOf(
  wanted: WallClock,
  venue: Venue,
  now: number,
  stored?: Reservation
): ReminderFlags & { startsAt: string } {
  const startsAt = isoOf(instantOf(wanted, offsetsOfVenue(venue, now)));
  return { startsAt, ...flagsOnScheduling(startsAt, now, stored) };
}

export type NewReservation = NewReservationBody &
  Partial<Pick<Reservation, "status" | "leftAt" | "seriesId">>;

/** The record that a create makes, as yet without its guest. */
export function draftReservation(
  fields: NewReservation,
  venue: Venue,
  memberId: string,
  now: number
): Reservation {
  const createdAt = isoOf(now);
  return {
    // An object that begins with a spread is several times slower to add to.
    version: 1,
    ...UNSET,
    ...fields,
    id: fields.id ?? timeOrdered(randomUUID(), now),
    venueId: venue.id,
    tableNumbers: fields.tableNumbers ?? [],
    status: fields.status ?? "not_arrived",
    createdBy: memberId,
    createdAt,
    updatedAt: createdAt,
    ...timingOf(fields, venue, now),
  };
}

export async function addReservation(work: Work, draft: Reservation): Promise<Reservation> {
  const row = reservationRowOf(draft);
  row.guestId = await linkGuest(work, row);
  const [added] = await insertRow(work, row);
  if (!added) throw new Refusal("id_in_use");
  const reservation = { ...draft, guestId: row.guestId };
  work.live.announce(draft.venueId, "reservation:changed", { id: draft.id, reservation });
  return reservation;
}

async function recordHistory(
  { db }: Work,
  byMemberId: string,
  before: Reservation,
  after: Reservation
): Promise<void> {
  const entry = {
    reservationId: after.id,
    version: after.version,
    byMemberId,
    at: after.updatedAt,
  };
  if (before.status !== after.status) {
    await db
      .insertInto("statusChanges")
      .values({ ...entry, id: randomUUID(), from: before.status, to: after.status })
      .execute();
  }
  const changed = trackedFields
    .keyof()
    .options.filter((name) => String(before[name]) !== String(after[name]));
  if (changed.length === 0) return;
  const valuesIn = (state: Reservation): Partial<TrackedFields> =>
    Object.fromEntries(changed.map((name) => [name, state[name]]));
  await db
    .insertInto("edits")
    .values(rowOf({ ...entry, from: valuesIn(before), to: valuesIn(after) }))
    .execute();
}

/** Every change of one reservation ends here: its version, its guest, its history and its event. */
export async function reviseReservation(
  work: Work,
  byMemberId: string,
  stored: Reservation,
  changes: Partial<Reservation>
): Promise<Reservation> {
  const { db, now, live } = work;
  const reservation = { ...stored, ...changes, updatedAt: isoOf(now), version: stored.version + 1 };
  const isRenamed =
    reservation.phone !== stored.phone || reservation.guestName !== stored.guestName;
  const [before, after] = [reservationRowOf(stored), reservationRowOf(reservation)];
  if (isRenamed) reservation.guestId = after.guestId = await linkGuest(work, after);
  const columns = Object.entries(after).filter(
    ([name, value]) => before[name as keyof StoredReservation] !== value
  );
  await db
    .updateTable("reservations")
    .set({ ...Object.fromEntries(columns), edited: 1 })
    .where("id", "=", stored.id)
    .execute();
  await recordHistory(work, byMemberId, stored, reservation);
  live.announce(stored.venueId, "reservation:changed", { id: stored.id, reservation });
  if (isRenamed) await releaseGuest(work, stored);
  return reservation;
}

/** After the reservation has been deleted, or has changed its name or number. */
export async function releaseGuest(
  { db, live }: Work,
  { venueId, guestId }: Reservation
): Promise<void> {
  for (const id of await tidyGuests(db, [guestId])) live.announce(venueId, "guest:changed", { id });
}
