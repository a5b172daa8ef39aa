import { sql, type Expression, type SqlBool } from "kysely";
import type { DayRange } from "@domain/days";
import type { Reservation } from "@domain/schemas/records";
import { statusesThat, type StatusMeaning } from "@domain/statuses";
import { reservationOf, type Db } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";

export async function storedReservation(db: Db, venueId: string, id: string): Promise<Reservation> {
  const row = await db
    .selectFrom("reservations")
    .selectAll()
    .where("id", "=", id)
    .where("venueId", "=", venueId)
    .executeTakeFirstOrThrow(notFound);
  return reservationOf(row);
}

/** In their order. */
export async function reservationsInSeries(
  db: Db,
  venueId: string,
  seriesId: string
): Promise<Reservation[]> {
  const rows = await db
    .selectFrom("reservations")
    .selectAll()
    .where("seriesId", "=", seriesId)
    .execute();
  return rows
    .filter((row) => row.venueId === venueId)
    .map(reservationOf)
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
}

export async function laterInSeries(
  db: Db,
  { venueId, seriesId, startsAt }: Reservation
): Promise<Reservation[]> {
  const series = seriesId ? await reservationsInSeries(db, venueId, seriesId) : [];
  return series.filter((each) => each.startsAt > startsAt);
}

/** From the venue's first reservation to its last. */
export async function bookedDays(db: Db, venueId: string): Promise<DayRange | undefined> {
  const dates = db
    .selectFrom("reservations")
    .select("date")
    .where("venueId", "=", venueId)
    .limit(1);
  const first = await dates.orderBy("date").executeTakeFirst();
  const last = await dates.orderBy("date", "desc").executeTakeFirst();
  return first && last && { from: first.date, to: last.date };
}

/** Written out, since a partial index is not used for a value that is bound. */
export function statusMeans(
  meaning: keyof StatusMeaning,
  table = "reservations"
): Expression<SqlBool> {
  const status = sql.ref(`${table}.status`);
  const equals = statusesThat(meaning).map((each) => sql`${status} = ${sql.lit(each)}`);
  return sql`(${sql.join(equals, sql` or `)})`;
}

/** Still awaited when its night is over, in a night on which somebody was marked arrived. */
export function isNoShow(tonight: string): Expression<SqlBool> {
  return sql`(${statusMeans("isAwaited")} and reservations.night < ${tonight} and exists (
    select 1 from reservations as others
    where others."venueId" = reservations."venueId" and others.night = reservations.night
      and ${statusMeans("isPresent", "others")}))`;
}
