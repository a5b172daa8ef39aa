import type { Migration } from "kysely";
import { key, ownedBy, required, startingAs } from "./columns";

export const imports: Migration = {
  async up({ schema }) {
    await schema
      .createTable("imports")
      .addColumn("id", "text", key)
      .addColumn("venueId", "text", ownedBy("venues"))
      .addColumn("fingerprint", "text", required)
      .addColumn("state", "text", required)
      .addColumn("total", "integer", required)
      .addColumn("added", "integer", required)
      .addColumn("kept", "integer", required)
      .addColumn("from", "text")
      .addColumn("to", "text")
      .addColumn("createdAt", "text", required)
      .addColumn("touchedAt", "text", required)
      .execute();
    await schema.createIndex("importsByVenue").on("imports").column("venueId").execute();
    await schema.createIndex("importsByState").on("imports").column("state").execute();

    await schema
      .createTable("importedRows")
      .addColumn("importId", "text", ownedBy("imports"))
      .addColumn("row", "integer", required)
      .addColumn("reservationId", "text", required)
      .addPrimaryKeyConstraint("oneReservationPerRow", ["importId", "row"])
      .execute();

    await schema.alterTable("reservations").addColumn("edited", "integer", startingAs(0)).execute();

    // With all that the review counts, a year is read without touching the table.
    await schema.dropIndex("reservationsInListOrder").execute();
    await schema
      .createIndex("reservationsInListOrder")
      .on("reservations")
      .columns(["venueId", "date", "time", "createdAt", "id"])
      .columns(["status", "tableType", "partySize", "night"])
      .execute();
  },
};
