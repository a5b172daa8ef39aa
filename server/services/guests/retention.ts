import type { SelectQueryBuilder } from "kysely";
import { shiftDay, shiftMonth } from "@domain/days";
import type { Erasable } from "@domain/schemas/guests";
import type { Venue } from "@domain/schemas/records";
import { wallClockAt } from "@domain/venue-time";
import type { Db, Tables } from "@server/infrastructure/database/tables";
import { offsetsOfVenue, venueById } from "@server/queries/venues";
import { inSlices } from "@server/services/bulk";
import type { Actor, Context, Work } from "@server/services/context";
import { eraseGuests } from "./erasing";

const GUESTS_PER_SLICE = 100;

type Period = Pick<Venue, "keepGuestsMonths" | "timezone">;

/** A guest stays who has a reservation on this date or later. */
export function keptFrom(venue: Period, now: number): string | null {
  const { date } = wallClockAt(now, offsetsOfVenue(venue, now));
  return venue.keepGuestsMonths === null ? null : shiftMonth(date, -venue.keepGuestsMonths);
}

function guestsGoneSince(
  db: Db,
  venueId: string,
  date: string
): SelectQueryBuilder<Tables, "guests", object> {
  return db
    .selectFrom("guests")
    .where("venueId", "=", venueId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("reservations")
            .select("date")
            .whereRef("guestId", "=", "guests.id")
            .where("date", ">=", date)
        )
      )
    );
}

export async function countErasable(
  { store: { db }, clock }: Context,
  { venueId }: Actor,
  months: number
): Promise<Erasable> {
  const date = keptFrom(
    { ...(await venueById(db, venueId)), keepGuestsMonths: months },
    clock.now()
  )!;
  return guestsGoneSince(db, venueId, date)
    .select(({ fn }) => fn.countAll<number>().as("guests"))
    .executeTakeFirstOrThrow();
}

async function forgetWalkInNames({ db }: Work, venueId: string, before: string): Promise<string[]> {
  const named = await db
    .updateTable("walkIns")
    .set((eb) => ({ guestName: null, version: eb("version", "+", 1) }))
    .where("venueId", "=", venueId)
    .where("date", "<", before)
    .where("guestName", "is not", null)
    .returning("date")
    .execute();
  return named.map(({ date }) => date);
}

/** Null while an import is adding rows, since a guest's latest reservation may be still to come. */
async function limitOf({ db, now }: Work, venue: Venue): Promise<string | null> {
  const { erasedBefore } = await db
    .selectFrom("venues")
    .select("erasedBefore")
    .where("id", "=", venue.id)
    .executeTakeFirstOrThrow();
  const adding = await db
    .selectFrom("imports")
    .select("id")
    .where("venueId", "=", venue.id)
    .where("state", "=", "adding")
    .executeTakeFirst();
  return erasedBefore && !adding ? [erasedBefore, keptFrom(venue, now)!].sort()[0]! : null;
}

export function erasePastGuests(context: Context, venueId: string): Promise<void> {
  const dates = new Set<string>();
  let lastPhone = "";
  return inSlices(context, venueId, async (work, venue) => {
    const erasedBefore = await limitOf(work, venue);
    const guests = erasedBefore
      ? await guestsGoneSince(work.db, venueId, erasedBefore)
          .select(["id", "phone"])
          .where("phone", ">", lastPhone)
          .orderBy("phone")
          .limit(GUESTS_PER_SLICE)
          .execute()
      : [];
    if (guests.length > 0) {
      lastPhone = guests.at(-1)!.phone;
      for (const date of await eraseGuests(work, venueId, guests)) dates.add(date);
      return "more";
    }
    const changed = [
      ...dates,
      ...(erasedBefore ? await forgetWalkInNames(work, venueId, erasedBefore) : []),
    ].sort();
    if (changed[0])
      work.live.announce(venueId, "days:changed", { from: changed[0], to: changed.at(-1)! });
    return "done";
  });
}

/**
 * Each run moves the limit on by at most a day, so a clock that has jumped years ahead erases
 * next to nobody before it is set right. It never moves back, or it would take years to return.
 */
export async function applyPeriods(context: Context): Promise<void> {
  const { store, clock } = context;
  const venues = await store.db
    .selectFrom("venues")
    .select(["id", "timezone", "keepGuestsMonths", "erasedBefore"])
    .where("erasedBefore", "is not", null)
    .execute();
  for (const venue of venues) {
    if (keptFrom(venue, clock.now())! > venue.erasedBefore!) {
      await store.write((db) =>
        db
          .updateTable("venues")
          .set({ erasedBefore: shiftDay(venue.erasedBefore!, 1) })
          .where("id", "=", venue.id)
          .where("erasedBefore", "=", venue.erasedBefore)
          .execute()
      );
    }
    await erasePastGuests(context, venue.id);
  }
}
