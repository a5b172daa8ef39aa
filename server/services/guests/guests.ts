import type { DayRange } from "@domain/days";
import type { Guest, GuestEditBody, GuestWithReservations } from "@domain/schemas/guests";
import { reservationOf } from "@server/infrastructure/database/tables";
import { guestScopeOf, guestsById } from "@server/queries/guests";
import { notFound } from "@server/refusal";
import { transactInVenue, type Actor, type Context } from "@server/services/context";

async function guestsOf(
  { store, clock }: Context,
  { venueId }: Actor,
  ids: string[]
): Promise<Guest[]> {
  const found = await guestsById(store, await guestScopeOf(store, venueId, clock.now()), ids);
  return found.map(({ latest, ...guest }) => guest);
}

async function guestOf(context: Context, actor: Actor, id: string): Promise<Guest> {
  const [guest] = await guestsOf(context, actor, [id]);
  if (!guest) throw notFound();
  return guest;
}

export async function readGuest(
  context: Context,
  actor: Actor,
  id: string
): Promise<GuestWithReservations> {
  const guest = await guestOf(context, actor, id);
  const rows = await context.store.db
    .selectFrom("reservations")
    .selectAll()
    .where("guestId", "=", id)
    .orderBy("date", "desc")
    .orderBy("time", "desc")
    .orderBy("id")
    .execute();
  return { ...guest, reservations: rows.map(reservationOf) };
}

/** The guests of these days about whom there is something to tell. */
export async function listMarkedGuests(
  context: Context,
  actor: Actor,
  { from, to }: DayRange
): Promise<Guest[]> {
  const booked = await context.store.db
    .selectFrom("reservations")
    .select("guestId")
    .where("venueId", "=", actor.venueId)
    .where("date", ">=", from)
    .where("date", "<=", to)
    .execute();
  const guests = await guestsOf(context, actor, [
    ...new Set(booked.flatMap(({ guestId }) => guestId ?? [])),
  ]);
  return guests.filter(({ note, visits, noShows }) => note !== null || visits + noShows > 0);
}

export async function editGuest(
  context: Context,
  actor: Actor,
  id: string,
  { note }: GuestEditBody
): Promise<Guest> {
  await transactInVenue(context, actor, async ({ db, live }, venue) => {
    await db
      .updateTable("guests")
      .set({ note })
      .where("id", "=", id)
      .where("venueId", "=", venue.id)
      .returning("id")
      .executeTakeFirstOrThrow(notFound);
    live.announce(venue.id, "guest:changed", { id });
  });
  return guestOf(context, actor, id);
}
