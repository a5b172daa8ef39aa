import { createHash } from "node:crypto";
import { isDeletedByErasing } from "@domain/erasing";
import type { Reservation } from "@domain/schemas/records";
import { isoOf } from "@domain/venue-time";
import type { Db, Tables } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";
import { slicesOf } from "@server/services/bulk";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { forgetWaitingWith } from "@server/services/door/waiting";
import { rememberIds } from "@server/services/tombstones";
import { tidyGuests } from "./links";

type Erased = Pick<Reservation, "id" | "date" | "startsAt" | "status" | "guestId">;

const MARK_BYTES = 3;
const NOBODY = { guestName: "", phone: "", note: null, guestId: null, nameWords: "" };

/**
 * Lets a restore recognise an erased number among the few guests that only a backup still has. It
 * is too short to name one: over a hundred German mobile numbers share each mark.
 */
export function markOf({ venueId, phone }: Pick<Reservation, "venueId" | "phone">): number {
  return createHash("sha256")
    .update(venueId + phone)
    .digest()
    .readUIntBE(0, MARK_BYTES);
}

export async function rememberErased(db: Db, guests: Tables["erasedGuests"][]): Promise<void> {
  await db
    .insertInto("erasedGuests")
    .values(guests)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function reservationsWith(
  db: Db,
  column: "id" | "guestId",
  ids: string[]
): Promise<Erased[]> {
  return db
    .selectFrom("reservations")
    .select(["id", "date", "startsAt", "status", "guestId"])
    .where(column, "in", ids)
    .execute();
}

/** Coming reservations are deleted, and their ids are the result. Past ones go on counting. */
export async function eraseReservations(
  db: Db,
  now: number,
  reservations: Erased[]
): Promise<string[]> {
  const comingIds = reservations
    .filter((each) => isDeletedByErasing(each, now))
    .map(({ id }) => id);
  for (const ids of slicesOf(reservations.map(({ id }) => id))) {
    await db
      .updateTable("reservations")
      .set((eb) => ({ ...NOBODY, updatedAt: isoOf(now), version: eb("version", "+", 1) }))
      .where("id", "in", ids)
      .execute();
    await db.deleteFrom("notifications").where("reservationId", "in", ids).execute();
    await rememberIds(db, "erasedIds", ids);
  }
  for (const ids of slicesOf(comingIds)) {
    await db.deleteFrom("reservations").where("id", "in", ids).execute();
    await rememberIds(db, "deletedIds", ids);
  }
  await tidyGuests(
    db,
    reservations.map(({ guestId }) => guestId)
  );
  return comingIds;
}

/** Gives the dates of their reservations, for the caller to announce. */
export async function eraseGuests(
  work: Work,
  venueId: string,
  guests: { id: string; phone: string }[]
): Promise<string[]> {
  const { db, now, live } = work;
  const reservations = await reservationsWith(
    db,
    "guestId",
    guests.map(({ id }) => id)
  );
  for (const id of await eraseReservations(db, now, reservations)) {
    live.announce(venueId, "reservation:changed", { id, reservation: null });
  }
  await rememberErased(
    db,
    guests.map(({ id, phone }) => ({ id, mark: markOf({ venueId, phone }) }))
  );
  await forgetWaitingWith(
    work,
    venueId,
    guests.map(({ phone }) => phone)
  );
  return reservations.map(({ date }) => date).sort();
}

export function eraseGuest(context: Context, actor: Actor, id: string): Promise<void> {
  return transactInVenue(context, actor, async (work, venue) => {
    const guest = await work.db
      .selectFrom("guests")
      .select(["id", "phone"])
      .where("id", "=", id)
      .where("venueId", "=", venue.id)
      .executeTakeFirstOrThrow(notFound);
    const dates = await eraseGuests(work, venue.id, [guest]);
    work.live.announce(venue.id, "guest:changed", { id });
    work.live.announce(venue.id, "days:changed", { from: dates[0]!, to: dates.at(-1)! });
  });
}
