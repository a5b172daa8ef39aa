import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { Reservation } from "@domain/schemas/records";
import { wordsOfName } from "@domain/search";
import { preparedQuery } from "@server/infrastructure/database/prepared-read";
import type { Db, Tables } from "@server/infrastructure/database/tables";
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

const addWord = preparedQuery<Tables["guestWords"]>(({ db }, argument) =>
  db
    .insertInto("guestWords")
    .values({ venueId: argument("venueId"), word: argument("word"), guestId: argument("guestId") })
    .onConflict((conflict) => conflict.doNothing())
);

/** The id of the guest with this number, who is found by this name from now on. */
export async function linkGuest(
  work: Work,
  { venueId, phone, guestName }: GuestKey & Pick<Reservation, "guestName">
): Promise<string | null> {
  if (!phone) return null;
  const [known] = await findGuest(work, { venueId, phone });
  const guestId = known?.id ?? randomUUID();
  if (!known) await addGuest(work, { id: guestId, venueId, phone });
  for (const word of wordsOfName(guestName)) await addWord(work, { venueId, word, guestId });
  return guestId;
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
  await db
    .deleteFrom("guestWords")
    .where("guestId", "in", ids)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("reservations")
            .select("id")
            .whereRef("reservations.guestId", "=", "guestWords.guestId")
            .where(sql<boolean>`"nameWords" || ' ' like '% ' || word || ' %'`)
        )
      )
    )
    .execute();
  return gone.map(({ id }) => id);
}
