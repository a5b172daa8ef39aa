import { randomUUID } from "node:crypto";
import type { Venue, VenueClock } from "@domain/schemas/records";
import type { VenueEditBody } from "@domain/schemas/requests";
import { DEFAULT_VENUE_ZONE, isoOf } from "@domain/venue-time";
import type { Db, MemberRow } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";
import {
  lockVenue,
  transactInVenue,
  type Actor,
  type Context,
  type Work,
} from "@server/services/context";
import { teamOf } from "@server/services/accounts/memberships";
import { acceptedZone, offsetsOfVenue, retimeReservations } from "./zone";

export function venueById(db: Db, id: string): Promise<Venue> {
  return db.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);
}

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
export async function isUnusedVenue(db: Db, { id, venueId }: MemberRow): Promise<boolean> {
  await lockVenue(db, venueId);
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

export function editVenue(
  context: Context,
  { venueId }: Actor,
  body: VenueEditBody
): Promise<Venue> {
  return transactInVenue(context, venueId, async (work, stored) => {
    const timezone = body.timezone ? acceptedZone(body.timezone) : stored.timezone;
    const changes = { ...body, timezone, version: stored.version + 1 };
    await work.db.updateTable("venues").set(changes).where("id", "=", venueId).execute();
    const venue = { ...stored, ...changes };
    work.live.announce(venueId, "venue:changed", { id: venueId, venue });
    if (timezone !== stored.timezone) await retimeReservations(work, venue);
    return venue;
  });
}
