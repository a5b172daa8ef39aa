import { ONE_DAY_MS } from "@domain/days";
import { transactAsServer, type Context } from "@server/services/context";
import { dropParties, forgetSeated, startOfTonight } from "./waiting";

const LONG_OVER_MS = 2 * ONE_DAY_MS;

/** A night that seems long over may be tonight on a clock that has leapt, so it waits for a steady one. */
export async function forgetPastNights(context: Context, isClockSteady: boolean): Promise<void> {
  const { db } = context.store;
  const entries = db
    .selectFrom("waitingParties")
    .select(["venueId", "joinedAt as since"])
    .unionAll(
      db
        .selectFrom("walkIns")
        .select(["venueId", "startsAt as since"])
        .where("waitedAs", "is not", null)
    );
  const venues = await db
    .selectFrom(entries.as("entries"))
    .innerJoin("venues", "venues.id", "entries.venueId")
    .select(({ fn }) => ["id", "timezone", fn.min("since").as("since")])
    .groupBy(["id", "timezone"])
    .execute();
  const now = context.clock.now();
  for (const venue of venues) {
    const start = startOfTonight(venue, now);
    const isInDoubt = !isClockSteady && now - Date.parse(venue.since) > LONG_OVER_MS;
    if (venue.since >= start || isInDoubt) continue;
    await transactAsServer(context, venue.id, async (work) => {
      await dropParties(work, venue.id, (eb) => eb("joinedAt", "<", start));
      await forgetSeated(work, venue.id, (eb) => eb("startsAt", "<", start));
    });
  }
}
