import { randomUUID } from "node:crypto";
import { sql } from "kysely";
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

/** `nameWords` are those of any one reservation, and so are in the search's index already. */
type KnownGuest = { id: string; phone: string; nameWords?: string | null };

async function guestsByPhone(
  work: Work,
  venueId: string,
  phones: string[]
): Promise<Map<string, KnownGuest>> {
  const known = await work.db
    .selectFrom("guests")
    .select(({ selectFrom }) => [
      "phone",
      "id",
      selectFrom("reservations")
        .select("nameWords")
        .whereRef("guestId", "=", "guests.id")
        .limit(sql.lit(1))
        .as("nameWords"),
    ])
    .where("venueId", "=", venueId)
    .where("phone", "in", work.store.json.textsIn(JSON.stringify(phones)))
    .execute();
  const guests = new Map<string, KnownGuest>(known.map((guest) => [guest.phone, guest]));
  const added = [...new Set(phones)]
    .filter((phone) => phone && !guests.has(phone))
    .map((phone) => ({ id: timeOrdered(randomUUID(), work.now), venueId, phone }));
  await insertAll(work, "guests", added);
  for (const guest of added) guests.set(guest.phone, guest);
  return guests;
}

/** For one slice of bulk work. Any date is taken, and nothing is announced or notified. */
export async function insertReservations(
  work: Work,
  venue: Venue,
  memberId: string,
  wanted: NewReservation[]
): Promise<void> {
  const guests = await guestsByPhone(
    work,
    venue.id,
    wanted.map(({ phone }) => phone)
  );
  const rows = wanted.map((fields) => {
    const row = reservationRowOf(draftReservation(fields, venue, memberId, work.now));
    row.guestId = guests.get(fields.phone)?.id ?? null;
    return row;
  });
  await insertAll(work, "reservations", rows);
  const words = rows
    .filter(
      ({ guestId, phone, nameWords }) => guestId && guests.get(phone)?.nameWords !== nameWords
    )
    .flatMap(({ guestId, nameWords }) =>
      nameWords.split(" ").flatMap((word) => (word ? { venueId: venue.id, word, guestId } : []))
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
