import { randomUUID } from "node:crypto";
import { timeOrdered } from "@domain/ids";
import type { Venue } from "@domain/schemas/records";
import { reservationRowOf } from "@server/infrastructure/database/tables";
import type { Work } from "@server/services/context";
import { tidyGuests } from "@server/services/guests/links";
import { draftReservation, type NewReservation } from "./writes";

/** Many rows in one statement whose SQL is always the same, which both databases take fastest. */
async function insertAll({ db, store }: Work, table: string, rows: object[]): Promise<void> {
  if (rows[0]) await store.json.insertAll(table, rows).execute(db);
}

async function guestIdsByPhone(
  work: Work,
  venueId: string,
  phones: string[]
): Promise<Map<string, string>> {
  const known = await work.db
    .selectFrom("guests")
    .select(["phone", "id"])
    .where("venueId", "=", venueId)
    .where("phone", "in", work.store.json.textsIn(JSON.stringify(phones)))
    .execute();
  const ids = new Map(known.map(({ phone, id }) => [phone, id]));
  const added = [...new Set(phones)]
    .filter((phone) => phone && !ids.has(phone))
    .map((phone) => ({ id: timeOrdered(randomUUID(), work.now), venueId, phone }));
  await insertAll(work, "guests", added);
  for (const { phone, id } of added) ids.set(phone, id);
  return ids;
}

/** For one slice of bulk work. Any date is taken, and nothing is announced or notified. */
export async function insertReservations(
  work: Work,
  venue: Venue,
  memberId: string,
  wanted: NewReservation[]
): Promise<void> {
  const guestIds = await guestIdsByPhone(
    work,
    venue.id,
    wanted.map(({ phone }) => phone)
  );
  const rows = wanted.map((fields) =>
    reservationRowOf({
      ...draftReservation(fields, venue, memberId, work.now),
      guestId: guestIds.get(fields.phone) ?? null,
    })
  );
  await insertAll(work, "reservations", rows);
  const words = rows.flatMap(({ guestId, nameWords }) =>
    nameWords
      .split(" ")
      .flatMap((word) => (word && guestId ? [{ venueId: venue.id, word, guestId }] : []))
  );
  await insertAll(work, "guestWords", words);
}

/** For one slice of bulk work, so nothing is announced. A guest goes with their last reservation. */
export async function deleteReservations(
  { db }: Work,
  venueId: string,
  ids: string[]
): Promise<void> {
  if (ids.length === 0) return;
  const deleted = await db
    .deleteFrom("reservations")
    .where("id", "in", ids)
    .where((eb) => eb(eb("venueId", "||", ""), "=", venueId))
    .returning("guestId")
    .execute();
  await tidyGuests(
    db,
    deleted.map(({ guestId }) => guestId)
  );
}
