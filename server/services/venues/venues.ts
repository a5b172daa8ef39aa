import { randomUUID } from "node:crypto";
import type { Venue, VenueClock } from "@domain/schemas/records";
import type { VenueEditBody } from "@domain/schemas/venue";
import { DEFAULT_VENUE_ZONE, isoOf } from "@domain/venue-time";
import { rowOf, type MemberRow } from "@server/infrastructure/database/tables";
import { venueById } from "@server/queries/venues";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { teamOf } from "@server/queries/members";
import { acceptedZone, offsetsOfVenue, retimeReservations } from "./zone";

export async function addVenue(
  { db, now }: Work,
  name: string,
  zone = DEFAULT_VENUE_ZONE
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto("venues")
    .values({
      id,
      name,
      capacityNormal: 0,
      capacityOkey: 0,
      capacityGame: 0,
      timezone: acceptedZone(zone),
      createdAt: isoOf(now),
      version: 1,
    })
    .execute();
  return id;
}

/** Whether the member's venue has nobody else and no reservation. It stays so until the commit. */
export async function isUnusedVenue(work: Work, { id, venueId }: MemberRow): Promise<boolean> {
  const { db } = work;
  await work.lockVenue(venueId);
  const colleague = await teamOf(db, venueId).where("id", "!=", id).limit(1).executeTakeFirst();
  const reservation = await db
    .selectFrom("reservations")
    .select("id")
    .where("venueId", "=", venueId)
    .limit(1)
    .executeTakeFirst();
  return !colleague && !reservation;
}

export function readVenue({ store }: Context, { venueId }: Actor): Promise<Venue> {
  return venueById(store.db, venueId);
}

export async function readVenueClock(context: Context, actor: Actor): Promise<VenueClock> {
  const venue = await readVenue(context, actor);
  const now = context.clock.now();
  return { now: isoOf(now), offsets: offsetsOfVenue(venue, now) };
}

export function editVenue(context: Context, actor: Actor, body: VenueEditBody): Promise<Venue> {
  const { venueId } = actor;
  return transactInVenue(context, actor, async (work, stored) => {
    const timezone = body.timezone ? acceptedZone(body.timezone) : stored.timezone;
    const changes = {
      ...body,
      tableNames: { ...stored.tableNames, ...body.tableNames },
      timezone,
      version: stored.version + 1,
    };
    await work.db.updateTable("venues").set(rowOf(changes)).where("id", "=", venueId).execute();
    const venue = { ...stored, ...changes };
    work.live.announce(venueId, "venue:changed", { id: venueId, venue });
    if (timezone !== stored.timezone) await retimeReservations(work, venue);
    return venue;
  });
}
