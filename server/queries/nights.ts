import { sql } from "kysely";
import type { DayRange } from "@domain/days";
import { daysOfNight, nightOn } from "@domain/nights";
import type { Venue, WalkIn } from "@domain/schemas/records";
import { nightTablesOf, type NightTables, type Party } from "@domain/tables/holds";
import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import type { EncodedJson, JsonField, Store } from "@server/infrastructure/database/store";
import { walkInOf, type Tables } from "@server/infrastructure/database/tables";
import { offsetsOfVenue } from "./venues";

type Days = DayRange & { venueId: string };

const readWalkIns = preparedQuery<Days, Tables["walkIns"]>(({ db }, argument) =>
  db
    .selectFrom("walkIns")
    .selectAll()
    .where("venueId", "=", argument("venueId"))
    .where("date", ">=", argument("from"))
    .where("date", "<=", argument("to"))
    .orderBy("startsAt")
    .orderBy("id")
);

export async function walkInsIn(
  store: Store,
  venueId: string,
  { from, to }: DayRange
): Promise<WalkIn[]> {
  return (await readWalkIns({ store }, { venueId, from, to })).map(walkInOf);
}

const encodeParties = preparedQuery<Days, { list: EncodedJson }>(({ db, json }, argument) => {
  const plain = ["id", "tableType", "startsAt", "minutes", "leftAt", "status"];
  const fields: JsonField[] = plain.map((name) => [name, sql.ref(name)]);
  fields.push(["tableNumbers", json.nested(sql.ref("tableNumbers"))]);
  return db
    .selectFrom("reservations")
    .select(json.arrayOfObjects(fields).as("list"))
    .where("venueId", "=", argument("venueId"))
    .where("date", ">=", argument("from"))
    .where("date", "<=", argument("to"))
    .where("night", "=", argument("from"));
});

export async function tablesOfNight(
  store: Store,
  venue: Venue,
  night: string,
  now: number
): Promise<NightTables> {
  const days = daysOfNight(night);
  const [encoded] = await encodeParties({ store }, { venueId: venue.id, ...days });
  const parties: Party[] = [
    ...JSON.parse(String(encoded!.list)),
    ...(await walkInsIn(store, venue.id, days)),
  ];
  return nightTablesOf(parties, { night: nightOn(night, offsetsOfVenue(venue, now)), venue, now });
}
