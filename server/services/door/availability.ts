import { covers } from "@domain/days";
import { nightOf } from "@domain/nights";
import type { AvailabilityQuery } from "@domain/schemas/requests";
import { availabilityAt, type Availability } from "@domain/tables/free";
import { instantOf, isSkipped } from "@domain/venue-time";
import { tablesOfNight } from "@server/queries/nights";
import { offsetsOfVenue, venueById } from "@server/queries/venues";
import { Refusal } from "@server/refusal";
import type { Actor, Context } from "@server/services/context";

/** A night also takes in the day before or after, which needs a year of four digits. */
const KNOWN_DAYS = { from: "0001-01-01", to: "9998-12-31" };

export async function readAvailability(
  { store, clock }: Context,
  { venueId }: Actor,
  wanted: AvailabilityQuery
): Promise<Availability> {
  if (!covers(KNOWN_DAYS, wanted.date))
    throw new Refusal("invalid", { fields: { date: "out_of_range" } });
  const now = clock.now();
  const venue = await venueById(store.db, venueId);
  const offsets = offsetsOfVenue(venue, now);
  if (isSkipped(wanted, offsets))
    throw new Refusal("invalid", { fields: { time: "skipped_time" } });
  const tables = await tablesOfNight(store, venue, nightOf(wanted), now);
  return availabilityAt(tables, instantOf(wanted, offsets), wanted.minutes);
}
