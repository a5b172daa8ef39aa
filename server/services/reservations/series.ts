import { hash, randomUUID } from "node:crypto";
import type { Reservation } from "@domain/schemas/records";
import type { SeriesBody } from "@domain/schemas/requests";
import { reservationOf } from "@server/infrastructure/database/tables";
import { transactInVenue, type Actor, type Context } from "@server/services/context";
import { notifyTeam } from "@server/services/notifications/notifications";
import { wasDeleted } from "@server/services/tombstones";
import { addReservation, draftReservation, refuseBadTime, reservationRowById } from "./writes";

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
    let firstNew: Reservation | undefined;
    for (const date of [...new Set(dates)].sort()) {
      const wanted = { ...fields, id: idInSeries(venue.id, seriesId, date), date, seriesId };
      const earlier = await reservationRowById(work, wanted.id);
      if (earlier) reservations.push(reservationOf(earlier));
      if (earlier || (await wasDeleted(work, wanted.id))) continue;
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
