import { PostgresAdapter, sql, type Kysely, type Migration } from "kysely";
import { nightOf } from "@domain/nights";
import { wordsOfName } from "@domain/search";
import { key, ownedBy, required, startingAs } from "./columns";

const ROWS_PER_STATEMENT = 500;

type OldReservation = Record<"id" | "venueId" | "phone" | "guestName" | "date" | "time", string>;

async function createTables(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable("venues").addColumn("erasedBefore", "text").execute();
  for (const name of ["night", "nameWords"]) {
    await schema.alterTable("reservations").addColumn(name, "text", startingAs("")).execute();
  }
  await schema
    .createTable("guests")
    .addColumn("id", "text", key)
    .addColumn("venueId", "text", ownedBy("venues"))
    .addColumn("phone", "text", required)
    .addColumn("note", "text")
    .execute();
  await schema
    .createIndex("guestsByPhone")
    .unique()
    .on("guests")
    .columns(["venueId", "phone"])
    .execute();

  // A range of words has to mean the same whatever language PostgreSQL was set up for.
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  await schema
    .createTable("guestWords")
    .addColumn("venueId", "text", required)
    .addColumn("word", isPostgres ? sql`text collate "C"` : "text", required)
    .addColumn("guestId", "text", ownedBy("guests"))
    .addPrimaryKeyConstraint("oneWordPerGuest", ["guestId", "word"])
    .$call((table) => (isPostgres ? table : table.modifyEnd(sql`without rowid`)))
    .execute();
  await schema.createTable("erasedIds").addColumn("id", "text", key).execute();
  await schema
    .createTable("erasedGuests")
    .addColumn("id", "text", key)
    .addColumn("mark", "integer", required)
    .execute();
}

async function createIndexes({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex("guestsByWord")
    .on("guestWords")
    .columns(["venueId", "word", "guestId"])
    .execute();
  await schema
    .createIndex("reservationsByGuest")
    .on("reservations")
    .columns(["guestId", "date", "time"])
    .execute();
  await schema
    .createIndex("nightsWithArrivals")
    .on("reservations")
    .columns(["venueId", "night"])
    .where(sql.ref("status"), "=", "arrived")
    .execute();
}

async function inStatements(
  db: Kysely<unknown>,
  rows: string[][],
  statement: (values: unknown) => ReturnType<typeof sql>
): Promise<void> {
  for (let first = 0; first < rows.length; first += ROWS_PER_STATEMENT) {
    const slice = rows.slice(first, first + ROWS_PER_STATEMENT);
    await statement(sql.join(slice.map((row) => sql`(${sql.join(row)})`))).execute(db);
  }
}

// A guest takes the id of their first reservation, so that an upgraded backup names them alike.
async function deriveGuests(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<OldReservation>`
    select id, "venueId", phone, "guestName", date, time from reservations order by "createdAt", id`.execute(
    db
  );
  const guests = new Map<string, string[]>();
  const words = new Map<string, string[]>();
  const links = rows.map((row) => {
    const { id, venueId, phone } = row;
    if (!guests.has(venueId + phone)) guests.set(venueId + phone, [id, venueId, phone]);
    const guestId = guests.get(venueId + phone)![0]!;
    const nameWords = wordsOfName(row.guestName);
    for (const word of nameWords) words.set(guestId + word, [venueId, word, guestId]);
    return [id, guestId, nightOf(row), ` ${nameWords.join(" ")}`];
  });
  await inStatements(
    db,
    [...guests.values()],
    (values) => sql`insert into guests (id, "venueId", phone) values ${values}`
  );
  await inStatements(
    db,
    [...words.values()],
    (values) => sql`insert into "guestWords" ("venueId", word, "guestId") values ${values}`
  );
  await inStatements(
    db,
    links,
    (values) => sql`
      with links (id, guest, evening, words) as (values ${values})
      update reservations set "guestId" = guest, night = evening, "nameWords" = words
      from links where links.id = reservations.id`
  );
}

export const guests: Migration = {
  async up(db) {
    await createTables(db);
    await deriveGuests(db);
    await createIndexes(db);
  },
};
