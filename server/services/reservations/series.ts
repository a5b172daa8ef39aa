import { hash, randomUUID } from "node:crypto";
import type { Reservation } from "@domain/schemas/records";
import type { SeriesBody } from "@domain/schemas/requests";
import { reservationsInSeries } from "@server/queries/reservations";
import { transactInVenue, type Actor, type Context } from "@server/services/context";
import { notifyTeam } from "@server/services/notifications/notifications";
import { wasDeleted } from "@server/services/tombstones";
import { addReservation, draftReservation, refuseBadTime } from "./writes";

/** The same for each try, so that a retry finds what an earlier one stored. */
function idInSeries(...parts: string[]): string {
  return hash("sha256", parts.join()).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5"
  );
}

/** Gives the reservations of the dates, without any that has been deleted since an earlier try. */
export function createSeries(
  context: Context,
  actor: Actor,
  { id: seriesId = randomUUID(), dates, ...fields }: SeriesBody
): Promise<{ reservations: Reservation[]; isNew: boolean }> {
  return transactInVenue(context, actor, async (work, venue) => {
    const reservations: Reservation[] = [];
    const inOrder = [...new Set(dates)].sort();
    const stored = await reservationsInSeries(work.db, venue.id, seriesId);
    // A retry finds its own dates in the round. An extension may take one that the round gave up.
    const isExtension =
      stored.some(({ guestId }) => guestId) && stored.every(({ date }) => date < inOrder[0]!);
    let firstNew: Reservation | undefined;
    for (const date of inOrder) {
      const id = idInSeries(venue.id, seriesId, date);
      const withId = stored.find((each) => each.id === id);
      const isUsed = withId !== undefined || (await wasDeleted(work, id));
      const earlier = stored.find((each) => each.date === date) ?? withId;
      if (!isExtension && (earlier || isUsed)) {
        if (earlier) reservations.push(earlier);
        continue;
      }
      const wanted = { ...fields, id: isUsed ? randomUUID() : id, date, seriesId };
      refuseBadTime(wanted, venue, work.now);
      reservations.push(
        await addReservation(work, draftReservation(wanted, venue, actor.memberId, work.now))
      );
      firstNew ??= reservations.at(-1);
    }
    if (firstNew) await notifyTeam(work, "new", [firstNew], actor);
    return { reservations, isNew: firstNew !== undefined };
  });
}
