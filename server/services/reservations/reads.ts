import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import type { DayRange } from "@domain/days";
import { reservationRecord, type ReservationWithHistory } from "@domain/schemas/records";
import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import type { EncodedJson, JsonField, Store } from "@server/infrastructure/database/store";
import { columnsOf, editOf } from "@server/infrastructure/database/tables";
import { laterInSeries, storedReservation } from "@server/queries/reservations";
import type { Caller } from "@server/services/accounts/sessions";
import type { Actor, Context } from "@server/services/context";

// The database writes the JSON, which is several times faster than making an object of each row.
const encodeDays = preparedQuery<DayRange & { venueId: string }, { list: EncodedJson }>(
  ({ db, json }, argument) => {
    const fields = columnsOf(reservationRecord).map(([name, kind]): JsonField => [
      name,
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
    return db.selectFrom(days.as("days")).select(json.arrayOfObjects(fields).as("list"));
  }
);

const keptLists = new LRUCache<string, { store: Store; changes: number; list: Buffer }>({
  maxSize: 8_000_000,
  maxEntrySize: 1_000_000,
  sizeCalculation: ({ list }) => list.length + 200,
});

/** While the venue's change counter stands still, the last answer is still the right one. */
export async function listReservations(
  { store }: Context,
  { venueId, venueChanges: changes }: Caller,
  { from, to }: DayRange
): Promise<Buffer> {
  const key = venueId + from + to;
  const kept = keptLists.get(key);
  if (kept?.store === store && kept.changes === changes) return kept.list;
  const { list: encoded } = (await encodeDays({ store }, { venueId, from, to }))[0]!;
  // As text, it would be turned into bytes again for each reply.
  const list = typeof encoded === "string" ? Buffer.from(encoded) : encoded;
  keptLists.set(key, { store, changes, list });
  return list;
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
  const edits = await db
    .selectFrom("edits")
    .innerJoin("members", "members.id", "edits.byMemberId")
    .select(["from", "to", "byMemberId", "at", "displayName as byName"])
    .where("reservationId", "=", id)
    .where("version", "<=", reservation.version)
    .orderBy("version")
    .execute();
  const author = await db
    .selectFrom("members")
    .select("displayName")
    .where("id", "=", reservation.createdBy)
    .executeTakeFirstOrThrow();
  return {
    ...reservation,
    history,
    edits: edits.map(editOf),
    createdByName: author.displayName,
    laterInSeries: (await laterInSeries(db, reservation)).length,
  };
}
