import { ONE_DAY_MS } from "@domain/days";
import { YEARS_AHEAD } from "@domain/limits";
import type { ZoneOffset } from "@domain/venue-time";
import type { Venue } from "@domain/schemas/records";
import { venueOf, type Db } from "@server/infrastructure/database/tables";
import { offsetsUntil } from "@server/infrastructure/zones";
import { notFound } from "@server/refusal";

const OFFSETS_AHEAD_MS = (YEARS_AHEAD + 1) * 366 * ONE_DAY_MS;

export function offsetsOfVenue({ timezone }: Pick<Venue, "timezone">, now: number): ZoneOffset[] {
  return offsetsUntil(timezone, now + OFFSETS_AHEAD_MS);
}

export async function venueById(db: Db, id: string): Promise<Venue> {
  return venueOf(
    await db.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound)
  );
}
