import type { Reservation } from "@domain/schemas/records";
import { reservationOf, type Db } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";

export async function findReservation(
  db: Db,
  venueId: string,
  id: string
): Promise<Reservation | undefined> {
  const row = await db
    .selectFrom("reservations")
    .selectAll()
    .where("id", "=", id)
    .where("venueId", "=", venueId)
    .executeTakeFirst();
  return row && reservationOf(row);
}

export async function storedReservation(db: Db, venueId: string, id: string): Promise<Reservation> {
  const reservation = await findReservation(db, venueId, id);
  if (!reservation) throw notFound();
  return reservation;
}
