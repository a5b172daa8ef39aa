import { nightOf } from "@domain/nights";
import type { AvailabilityQuery } from "@domain/schemas/requests";
import { availabilityAt, type Availability } from "@domain/tables/free";
import { instantOf, isSkipped } from "@domain/venue-time";
import { tablesOfNight } from "@server/queries/nights";
import { offsetsOfVenue, venueById } from "@server/queries/venues";
import { Refusal } from "@server/refusal";
import type { Actor, Context } from "@server/services/context";

export async function readAvailability(
  { store, clock }: Context,
  { venueId }: Actor,
  wanted: AvailabilityQuery
): Promise<Availability> {
  const now = clock.now();
  const venue = await venueById(store.db, venueId);
  const offsets = offsetsOfVenue(venue, now);
  if (isSkipped(wanted, offsets))
    throw new Refusal("invalid", { fields: { time: "skipped_time" } });
  const tables = await tablesOfNight(store, venue, nightOf(wanted), now);
  return availabilityAt(tables, instantOf(wanted, offsets), wanted.minutes);
}
