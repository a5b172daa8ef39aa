import { sql, type RawBuilder } from "kysely";
import { datesIn, shiftDay, weekdayIndexOf, type DayRange } from "@domain/days";
import { isAfterMidnight, nightAt } from "@domain/nights";
import type { Review, ReviewDay, ReviewHour } from "@domain/schemas/data";
import { statusesThat } from "@domain/statuses";
import type { Db } from "@server/infrastructure/database/tables";
import { isNoShow, statusMeans } from "@server/queries/reservations";
import { offsetsOfVenue, venueById } from "@server/queries/venues";
import type { Actor, Context } from "@server/services/context";

const partyCount: RawBuilder<number> = sql`count(*)`;

async function countDays(
  db: Db,
  venueId: string,
  range: DayRange,
  tonight: string
): Promise<ReviewDay[]> {
  const zeros = { reservations: 0, guests: 0, cancelled: 0, noShows: 0, walkIns: 0 };
  const days = new Map(datesIn(range).map((date) => [date, { date, ...zeros }]));
  const counts = await db
    .selectFrom("reservations")
    .select(({ fn, lit }) => [
      "date",
      fn.countAll<number>().filterWhere(statusMeans("isCounted")).as("reservations"),
      fn
        .coalesce(fn.sum<number>("partySize").filterWhere(statusMeans("isCounted")), lit(0))
        .as("guests"),
      fn.countAll<number>().filterWhere(statusMeans("isCalledOff")).as("cancelled"),
      fn.countAll<number>().filterWhere(isNoShow(tonight)).as("noShows"),
    ])
    .where("venueId", "=", venueId)
    .where("date", ">=", range.from)
    .where("date", "<=", range.to)
    .groupBy("date")
    .execute();
  for (const count of counts) Object.assign(days.get(count.date)!, count);

  const walkIns = await db
    .selectFrom("walkIns")
    .select(["date", partyCount.as("parties")])
    .where("venueId", "=", venueId)
    .where("date", ">=", range.from)
    .where("date", "<=", range.to)
    .groupBy("date")
    .execute();
  for (const { date, parties } of walkIns) days.get(date)!.walkIns = parties;
  return [...days.values()];
}

/** The databases share no weekday function, so each weekday is asked for by its dates. */
async function countHours(db: Db, venueId: string, range: DayRange): Promise<ReviewHour[]> {
  const hours: ReviewHour[] = [];
  const allDates = datesIn(range);
  for (const [first, firstDate] of allDates.slice(0, 7).entries()) {
    const dates = allDates.filter((_, index) => index % 7 === first);
    const starts = db
      .selectFrom("reservations")
      .select(["tableType", "time"])
      .where("venueId", "=", venueId)
      .where("date", "in", dates)
      .where("status", "in", statusesThat("isCounted"))
      .unionAll(
        db
          .selectFrom("walkIns")
          .select(["tableType", "time"])
          .where("venueId", "=", venueId)
          .where("date", "in", dates)
      );
    const counts = await db
      .selectFrom(starts.as("starts"))
      .select(["tableType", sql<string>`substr("time", 1, 2)`.as("hour"), partyCount.as("parties")])
      .groupBy(["hour", "tableType"])
      .execute();
    for (const { tableType, hour, parties } of counts) {
      const weekday = weekdayIndexOf(shiftDay(firstDate, isAfterMidnight(`${hour}:00`) ? -1 : 0));
      hours.push({ tableType, weekday, hour: Number(hour), parties });
    }
  }
  return hours;
}

export async function readReview(
  { store: { db }, clock }: Context,
  { venueId }: Actor,
  range: DayRange
): Promise<Review> {
  const now = clock.now();
  const tonight = nightAt(now, offsetsOfVenue(await venueById(db, venueId), now));
  return {
    days: await countDays(db, venueId, range, tonight),
    hours: await countHours(db, venueId, range),
  };
}
