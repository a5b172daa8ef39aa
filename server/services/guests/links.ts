import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { timeOrdered } from "@domain/ids";
import type { Reservation } from "@domain/schemas/records";
import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import type { Db, StoredReservation } from "@server/infrastructure/database/tables";
import type { Work } from "@server/services/context";

type GuestKey = Pick<Reservation, "venueId" | "phone">;

const findGuest = preparedQuery<GuestKey, { id: string }>(({ db }, argument) =>
  db
    .selectFrom("guests")
    .select("id")
    .where("venueId", "=", argument("venueId"))
    .where("phone", "=", argument("phone"))
);

const addGuest = preparedQuery<GuestKey & { id: string }>(({ db }, argument) =>
  db
    .insertInto("guests")
    .values({ id: argument("id"), venueId: argument("venueId"), phone: argument("phone") })
);

const addWords = preparedQuery<Record<"venueId" | "guestId" | "words", string>>(
  ({ db, json }, argument) => ({
    compile: () =>
      sql`insert into "guestWords" ("venueId", "guestId", word)
        select ${argument("venueId")}, ${argument("guestId")}, value
        from ${json.textsIn(argument("words"))} as words
        where value != '' on conflict do nothing`.compile(db),
  })
);

/** The id of the guest with this number, who is found by this name from now on. */
export async function linkGuest(
  work: Work,
  { venueId, phone, nameWords }: StoredReservation
): Promise<string | null> {
  if (!phone) return null;
  const [known] = await findGuest(work, { venueId, phone });
  const guestId = known?.id ?? timeOrdered(randomUUID(), work.now);
  if (!known) await addGuest(work, { id: guestId, venueId, phone });
  await addWords(work, { venueId, guestId, words: JSON.stringify(nameWords.split(" ")) });
  return guestId;
}

/** Not in SQL, which tries each word on each name: a stand-in number may have thousands of both. */
async function dropUnusedWords(db: Db, guestIds: string[]): Promise<void> {
  const words = await db
    .selectFrom("guestWords")
    .select(["guestId", "word"])
    .where("guestId", "in", guestIds)
    .execute();
  const names = await db
    .selectFrom("reservations")
    .select(["guestId", "nameWords"])
    .where("guestId", "in", guestIds)
    .execute();
  const unused = new Map(guestIds.map((id) => [id, new Set<string>()]));
  for (const { guestId, word } of words) unused.get(guestId)!.add(word);
  for (const { guestId, nameWords } of names) {
    for (const word of nameWords.split(" ")) unused.get(guestId!)!.delete(word);
  }
  for (const [guestId, left] of unused) {
    if (left.size === 0) continue;
    await db
      .deleteFrom("guestWords")
      .where("guestId", "=", guestId)
      .where("word", "in", [...left])
      .execute();
  }
}

/**
 * After reservations have left these guests or changed their names. No word outlives its name, and
 * a guest with no reservation is gone: their ids are the result.
 */
export async function tidyGuests(db: Db, guestIds: (string | null)[]): Promise<string[]> {
  const ids = [...new Set(guestIds)].filter((id) => id !== null);
  if (ids.length === 0) return [];
  const gone = await db
    .deleteFrom("guests")
    .where("id", "in", ids)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("reservations").select("reservations.id").whereRef("guestId", "=", "guests.id")
        )
      )
    )
    .returning("id")
    .execute();
  if (gone.length < ids.length) await dropUnusedWords(db, ids);
  return gone.map(({ id }) => id);
}
