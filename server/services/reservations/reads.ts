import { sql } from "kysely";
import type { DayRange } from "@domain/days";
import { reservationRecord, type ReservationWithHistory } from "@domain/schemas/records";
import { preparedRead } from "@server/infrastructure/database/prepared-read";
import type { EncodedJson } from "@server/infrastructure/database/store";
import { columnsOf } from "@server/infrastructure/database/tables";
import { storedReservation } from "@server/queries/reservations";
import type { Actor, Context } from "@server/services/context";

// The database writes the JSON, which is several times faster than making an object of each row.
const encodeDays = preparedRead<"venueId" | keyof DayRange, { list: EncodedJson }>(
  ({ db, json }, argument) => {
    const entries = columnsOf(reservationRecord).flatMap(([name, kind]) => [
      sql.lit(name),
      kind === "plain" ? sql.ref(name) : json[kind === "bit" ? "boolean" : "nested"](sql.ref(name)),
    ]);
    const days = db
      .selectFrom("reservations")
      .selectAll()
      .where("venueId", "=", argument("venueId"))
      .where("date", ">=", argument("from"))
      .where("date", "<=", argument("to"))
      .orderBy("date")
      .orderBy("time")
      .orderBy("createdAt")
      .orderBy("id");
    return db.selectFrom(days.as("days")).select(json.arrayOfObjects(sql.join(entries)).as("list"));
  }
);

export async function listReservations(
  { store }: Context,
  { venueId }: Actor,
  { from, to }: DayRange
): Promise<EncodedJson> {
  return (await encodeDays(store, { venueId, from, to }))!.list;
}

export async function readReservation(
  { store: { db } }: Context,
  { venueId }: Actor,
  id: string
): Promise<ReservationWithHistory> {
  const reservation = await storedReservation(db, venueId, id);
  const history = await db
    .selectFrom("statusChanges")
    .innerJoin("members", "members.id", "statusChanges.byMemberId")
    .select(["statusChanges.id", "reservationId", "from", "to", "byMemberId", "at"])
    .select("displayName as byName")
    .where("reservationId", "=", id)
    .where("version", "<=", reservation.version)
    .orderBy("version")
    .execute();
  return { ...reservation, history, edits: [], createdByName: "", laterInSeries: 0 };
}
