import { sql, type ColumnDefinitionBuilderCallback, type Kysely, type Migration } from "kysely";

const required: ColumnDefinitionBuilderCallback = (column) => column.notNull();
const key: ColumnDefinitionBuilderCallback = (column) => column.notNull().primaryKey();
const ownedBy =
  (table: string): ColumnDefinitionBuilderCallback =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete("cascade");

async function createTeamTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("venues")
    .addColumn("id", "text", key)
    .addColumn("name", "text", required)
    .addColumn("capacityNormal", "integer", required)
    .addColumn("capacityOkey", "integer", required)
    .addColumn("capacityGame", "integer", required)
    .addColumn("timezone", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("version", "integer", required)
    .execute();

  await schema
    .createTable("accounts")
    .addColumn("id", "text", key)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .execute();

  await schema
    .createTable("members")
    .addColumn("id", "text", key)
    .addColumn("venueId", "text", ownedBy("venues"))
    .addColumn("authUid", "text", (column) => column.references("accounts.id"))
    .addColumn("email", "text", required)
    .addColumn("displayName", "text", required)
    .addColumn("role", "text", required)
    .addColumn("status", "text", required)
    .addColumn("notifyNew", "integer", required)
    .addColumn("notifyCancel", "integer", required)
    .addColumn("notifyReminders", "integer", required)
    .addColumn("codeHash", "text")
    .addColumn("codeExpiresAt", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await schema.createIndex("membersByVenue").on("members").column("venueId").execute();
  await schema.createIndex("membersByEmail").on("members").column("email").execute();
  await schema
    .createIndex("oneActiveMembership")
    .unique()
    .on("members")
    .column("email")
    .where(sql.ref("status"), "=", "active")
    .execute();

  await schema
    .createTable("signIns")
    .addColumn("id", "text", key)
    .addColumn("memberId", "text", ownedBy("members"))
    .addColumn("pushToken", "text", (column) => column.unique())
    .addColumn("lastUsedAt", "text", required)
    .execute();
  await schema.createIndex("signInsByMember").on("signIns").column("memberId").execute();
}

// `createdBy` and `byMemberId` need no foreign key: a member's row goes only with its venue.
async function createReservationTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("reservations")
    .addColumn("id", "text", key)
    .addColumn("venueId", "text", ownedBy("venues"))
    .addColumn("tableType", "text", required)
    .addColumn("guestName", "text", required)
    .addColumn("phone", "text", required)
    .addColumn("partySize", "integer", required)
    .addColumn("date", "text", required)
    .addColumn("time", "text", required)
    .addColumn("startsAt", "text", required)
    .addColumn("note", "text")
    .addColumn("status", "text", required)
    .addColumn("createdBy", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("reminded30", "integer", required)
    .addColumn("reminded15", "integer", required)
    .addColumn("version", "integer", required)
    .execute();
  await schema
    .createIndex("reservationsInListOrder")
    .on("reservations")
    .columns(["venueId", "date", "time", "createdAt", "id"])
    .execute();
  await schema
    .createIndex("reservationsToRemind")
    .on("reservations")
    .column("startsAt")
    .where(sql.ref("reminded15"), "=", 0)
    .execute();

  await schema
    .createTable("statusChanges")
    .addColumn("id", "text", required)
    .addColumn("reservationId", "text", ownedBy("reservations"))
    .addColumn("version", "integer", required)
    .addColumn("from", "text", required)
    .addColumn("to", "text", required)
    .addColumn("byMemberId", "text", required)
    .addColumn("at", "text", required)
    .addPrimaryKeyConstraint("oneChangePerVersion", ["reservationId", "version"])
    .execute();

  await schema
    .createTable("notices")
    .addColumn("signInId", "text", ownedBy("signIns"))
    .addColumn("key", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("reservationId", "text", ownedBy("reservations"))
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("oneNoticePerDevice", ["signInId", "key"])
    .execute();
  await schema.createIndex("noticesByReservation").on("notices").column("reservationId").execute();
}

export const firstSchema: Migration = {
  async up(db) {
    await createTeamTables(db);
    await createReservationTables(db);
  },
};
