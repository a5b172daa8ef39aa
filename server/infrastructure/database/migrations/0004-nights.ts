import type { Kysely, Migration } from "kysely";
import { key, ownedBy, required, startingAs } from "./columns";

async function extendVenues({ schema }: Kysely<unknown>): Promise<void> {
  const venues = schema.alterTable("venues");
  for (const name of ["stayNormal", "stayOkey", "stayGame", "keepGuestsMonths"]) {
    await venues.addColumn(name, "integer").execute();
  }
  await venues
    .addColumn("tableNames", "text", startingAs('{"normal":[],"okey":[],"game":[]}'))
    .execute();
  await venues.addColumn("hoursByWeekday", "text").execute();
  await venues.addColumn("hoursByDate", "text", startingAs("[]")).execute();
  await venues.addColumn("closures", "text", startingAs("[]")).execute();
  await venues.addColumn("changes", "bigint", startingAs(0)).execute();
}

async function extendReservations({ schema }: Kysely<unknown>): Promise<void> {
  const reservations = schema.alterTable("reservations");
  await reservations.addColumn("minutes", "integer").execute();
  await reservations.addColumn("tableNumbers", "text", startingAs("[]")).execute();
  for (const name of ["leftAt", "guestId", "seriesId"]) {
    await reservations.addColumn(name, "text").execute();
  }
  await schema
    .createIndex("reservationsBySeries")
    .on("reservations")
    .column("seriesId")
    .where("seriesId", "is not", null)
    .execute();

  await schema
    .createTable("edits")
    .addColumn("reservationId", "text", ownedBy("reservations"))
    .addColumn("version", "integer", required)
    .addColumn("from", "text", required)
    .addColumn("to", "text", required)
    .addColumn("byMemberId", "text", required)
    .addColumn("at", "text", required)
    .addPrimaryKeyConstraint("oneEditPerVersion", ["reservationId", "version"])
    .execute();
}

async function createDoorTables({ schema }: Kysely<unknown>): Promise<void> {
  const partyTable = (name: string): ReturnType<typeof schema.createTable<string>> =>
    schema
      .createTable(name)
      .addColumn("id", "text", key)
      .addColumn("venueId", "text", ownedBy("venues"))
      .addColumn("tableType", "text", required)
      .addColumn("partySize", "integer", required)
      .addColumn("version", "integer", required);

  await partyTable("walkIns")
    .addColumn("guestName", "text")
    .addColumn("date", "text", required)
    .addColumn("time", "text", required)
    .addColumn("startsAt", "text", required)
    .addColumn("minutes", "integer")
    .addColumn("tableNumbers", "text", required)
    .addColumn("leftAt", "text")
    .addColumn("createdBy", "text", required)
    .addColumn("waitedAs", "text")
    .execute();
  await schema
    .createIndex("walkInsThatWaited")
    .on("walkIns")
    .column("waitedAs")
    .where("waitedAs", "is not", null)
    .execute();
  await schema.createIndex("walkInsByDay").on("walkIns").columns(["venueId", "date"]).execute();

  await partyTable("waitingParties")
    .addColumn("guestName", "text", required)
    .addColumn("phone", "text")
    .addColumn("joinedAt", "text", required)
    .execute();
  await schema.createIndex("waitingByVenue").on("waitingParties").column("venueId").execute();
}

export const nights: Migration = {
  async up(db) {
    await extendVenues(db);
    await extendReservations(db);
    await createDoorTables(db);
    await db.schema.createTable("deletedIds").addColumn("id", "text", key).execute();
    await db.schema
      .createTable("retimings")
      .addColumn("venueId", "text", (column) => ownedBy("venues")(column).primaryKey())
      .addColumn("reached", "text")
      .execute();
  },
};
