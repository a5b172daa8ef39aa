import { randomUUID } from "node:crypto";
import type { Venue, VenueClock } from "@domain/schemas/records";
import type { VenueEditBody } from "@domain/schemas/venue";
import { DEFAULT_VENUE_ZONE, isoOf } from "@domain/venue-time";
import { rowOf, type MemberRow } from "@server/infrastructure/database/tables";
import { venueById, offsetsOfVenue } from "@server/queries/venues";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { teamOf } from "@server/queries/members";
import { erasePastGuests, keptFrom } from "@server/services/guests/retention";
import { acceptedZone, beginRetiming, finishRetiming } from "./zone";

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

export async function editVenue(
  context: Context,
  actor: Actor,
  body: VenueEditBody
): Promise<Venue> {
  const { venue, isRezoned } = await transactInVenue(context, actor, async (work, stored) => {
    const changes = {
      ...body,
      tableNames: { ...stored.tableNames, ...body.tableNames },
      timezone: body.timezone ? acceptedZone(body.timezone) : stored.timezone,
      version: stored.version + 1,
    };
    const venue = { ...stored, ...changes };
    const period = body.keepGuestsMonths !== undefined && {
      erasedBefore: keptFrom(venue, work.now),
    };
    await work.db
      .updateTable("venues")
      .set({ ...rowOf(changes), ...period })
      .where("id", "=", venue.id)
      .execute();
    work.live.announce(venue.id, "venue:changed", { id: venue.id, venue });
    const isRezoned = venue.timezone !== stored.timezone;
    if (isRezoned) await beginRetiming(work, venue);
    return { venue, isRezoned };
  });
  if (isRezoned) await finishRetiming(context, venue.id);
  if (body.keepGuestsMonths) await erasePastGuests(context, venue.id);
  return venue;
}
