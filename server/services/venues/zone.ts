import { sql } from "kysely";
import { ONE_DAY_MS } from "@domain/days";
import { flagsOnScheduling } from "@domain/reminders";
import type { Reservation, Venue } from "@domain/schemas/records";
import { instantOf, isoOf, wallClockAt } from "@domain/venue-time";
import { reservationOf, walkInOf, type Db } from "@server/infrastructure/database/tables";
import { knownZone } from "@server/infrastructure/zones";
import { bookedDays } from "@server/queries/reservations";
import { offsetsOfVenue } from "@server/queries/venues";
import { Refusal } from "@server/refusal";
import { inSlices, ROWS_PER_SLICE } from "@server/services/bulk";
import type { Context, Work } from "@server/services/context";
import { reviseWalkIn } from "@server/services/door/walk-ins";

export { zoneNames } from "@server/infrastructure/zones";

const LIST_ORDER = ["date", "time", "createdAt", "id"] as const;

export function acceptedZone(name: string): string {
  const zone = knownZone(name);
  if (!zone) throw new Refusal("invalid", { fields: { timezone: "unknown_zone" } });
  return zone;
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

/** The latest come first, so that tonight's reminders are right at once. */
async function retimeSlice({ db, now, live }: Work, venue: Venue): Promise<"more" | "done"> {
  const job = await db
    .selectFrom("retimings")
    .select("reached")
    .where("venueId", "=", venue.id)
    .executeTakeFirst();
  if (!job) return "done";
  const columns = sql.join(LIST_ORDER.map((name) => sql.ref(name)));
  let query = db.selectFrom("reservations").selectAll().where("venueId", "=", venue.id);
  if (job.reached)
    query = query.where(sql<boolean>`(${columns}) < (${sql.join(JSON.parse(job.reached))})`);
  for (const name of LIST_ORDER) query = query.orderBy(name, "desc");
  const slice = (await query.limit(ROWS_PER_SLICE).execute()).map(reservationOf);

  const offsets = offsetsOfVenue(venue, now);
  const moved = slice.flatMap((stored): Reservation[] => {
    const startsAt = isoOf(instantOf(stored, offsets));
    if (startsAt === stored.startsAt) return [];
    return [
      { ...stored, ...flagsOnScheduling(startsAt, now, stored), startsAt, updatedAt: isoOf(now) },
    ];
  });
  if (moved.length > 0) await storeTimings(db, moved);

  if (slice.length === ROWS_PER_SLICE) {
    const reached = JSON.stringify(LIST_ORDER.map((name) => slice.at(-1)![name]));
    await db.updateTable("retimings").set({ reached }).where("venueId", "=", venue.id).execute();
    return "more";
  }
  await db.deleteFrom("retimings").where("venueId", "=", venue.id).execute();
  const days = await bookedDays(db, venue.id);
  if (days) live.announce(venue.id, "days:changed", days);
  return "done";
}

/** A walk-in began at an instant, not at a time agreed, so for tonight's it is the clock that moves. */
async function relabelWalkIns(work: Work, venue: Venue): Promise<void> {
  const recent = await work.db
    .selectFrom("walkIns")
    .selectAll()
    .where("venueId", "=", venue.id)
    .where("date", ">=", isoOf(work.now - 2 * ONE_DAY_MS).slice(0, 10))
    .execute();
  const offsets = offsetsOfVenue(venue, work.now);
  for (const walkIn of recent.map(walkInOf)) {
    await reviseWalkIn(work, walkIn, wallClockAt(Date.parse(walkIn.startsAt), offsets));
  }
}

/** After a change of zone, wall-clock times stay and each start is derived again. */
export async function beginRetiming(work: Work, venue: Venue): Promise<void> {
  await relabelWalkIns(work, venue);
  await work.db
    .insertInto("retimings")
    .values({ venueId: venue.id })
    .onConflict((conflict) => conflict.column("venueId").doUpdateSet({ reached: null }))
    .execute();
}

export const finishRetiming = (context: Context, venueId: string): Promise<void> =>
  inSlices(context, venueId, retimeSlice);

export async function resumeRetimings(context: Context): Promise<void> {
  const begun = await context.store.db.selectFrom("retimings").select("venueId").execute();
  for (const { venueId } of begun) await finishRetiming(context, venueId);
}
