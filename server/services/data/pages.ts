import { setImmediate as nextTurn } from "node:timers/promises";
import type { DayRange } from "@domain/days";
import type { Reservation } from "@domain/schemas/records";
import { reservationOf, type Db } from "@server/infrastructure/database/tables";

const ROWS_PER_PAGE = 500;

/** Any range in list order, with other requests served between the pages. */
export async function* reservationPages(
  db: Db,
  venueId: string,
  { from, to }: DayRange
): AsyncGenerator<Reservation[]> {
  let last = { date: from, time: "", createdAt: "", id: "" };
  for (;;) {
    const rows = await db
      .selectFrom("reservations")
      .selectAll()
      .where("venueId", "=", venueId)
      .where(({ eb, refTuple, tuple }) =>
        eb(
          refTuple("date", "time", "createdAt", "id"),
          ">",
          tuple(last.date, last.time, last.createdAt, last.id)
        )
      )
      .where("date", "<=", to)
      .orderBy("date")
      .orderBy("time")
      .orderBy("createdAt")
      .orderBy("id")
      .limit(ROWS_PER_PAGE)
      .execute();
    yield rows.map(reservationOf);
    if (rows.length < ROWS_PER_PAGE) return;
    last = rows.at(-1)!;
    await nextTurn();
  }
}
