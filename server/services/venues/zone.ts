import { sql } from "kysely";
import { DAY_MS } from "@domain/days";
import { YEARS_AHEAD } from "@domain/limits";
import { flagsOnScheduling } from "@domain/reminders";
import type { Reservation, Venue } from "@domain/schemas/records";
import { instantOf, isoOf, type ZoneOffset } from "@domain/venue-time";
import { reservationOf, type Db } from "@server/infrastructure/database/tables";
import { knownZone, offsetsBetween } from "@server/infrastructure/zones";
import { Refusal } from "@server/refusal";
import type { Work } from "@server/services/context";

export { zoneNames } from "@server/infrastructure/zones";

const OFFSETS_AHEAD_MS = (YEARS_AHEAD + 1) * 366 * DAY_MS;
const ROWS_PER_STATEMENT = 500;

export function acceptedZone(name: string): string {
  const zone = knownZone(name);
  if (!zone) throw new Refusal("invalid", { fields: { timezone: "unknown_zone" } });
  return zone;
}

export function offsetsOfVenue({ timezone, createdAt }: Venue, now: number): ZoneOffset[] {
  return offsetsBetween(timezone, Math.min(Date.parse(createdAt), now), now + OFFSETS_AHEAD_MS);
}

async function storeTimings(db: Db, reservations: Reservation[]): Promise<void> {
  const rows = reservations.map(
    ({ id, startsAt, updatedAt, reminded30, reminded15 }) =>
      sql`(${sql.join([id, startsAt, updatedAt, Number(reminded30), Number(reminded15)])})`
  );
  await sql`
    with moved (id, starts, updated, flag30, flag15) as (values ${sql.join(rows)})
    update reservations
    set "startsAt" = starts, "updatedAt" = updated, version = version + 1,
      reminded30 = cast(flag30 as integer), reminded15 = cast(flag15 as integer)
    from moved where moved.id = reservations.id`.execute(db);
}

/** After a change of zone, wall-clock times stay and each start is derived again. */
export async function retimeReservations({ db, now, live }: Work, venue: Venue): Promise<void> {
  const offsets = offsetsOfVenue(venue, now);
  const rows = await db
    .selectFrom("reservations")
    .selectAll()
    .where("venueId", "=", venue.id)
    .execute();
  const moved = rows.map(reservationOf).flatMap((stored): Reservation[] => {
    const startsAt = isoOf(instantOf(stored, offsets));
    if (startsAt === stored.startsAt) return [];
    const flags = flagsOnScheduling(startsAt, now, stored);
    return [{ ...stored, ...flags, startsAt, updatedAt: isoOf(now), version: stored.version + 1 }];
  });
  for (let first = 0; first < moved.length; first += ROWS_PER_STATEMENT) {
    await storeTimings(db, moved.slice(first, first + ROWS_PER_STATEMENT));
  }
  // Years of past reservations would flood the devices, which show them by wall clock anyway.
  const recent = isoOf(now - 2 * DAY_MS);
  for (const reservation of moved.filter(({ startsAt }) => startsAt >= recent)) {
    live.announce(venue.id, "reservation:changed", { id: reservation.id, reservation });
  }
}
