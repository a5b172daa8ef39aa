import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import type { Db } from "@server/infrastructure/database/tables";
import { Refusal } from "@server/refusal";
import type { Work } from "./context";

const findDeleted = preparedQuery<{ id: string }>(({ db }, argument) =>
  db.selectFrom("deletedIds").select("id").where("id", "=", argument("id"))
);

export async function rememberIds(
  db: Db,
  table: "deletedIds" | "erasedIds",
  ids: string[]
): Promise<void> {
  if (ids.length === 0) return;
  await db
    .insertInto(table)
    .values(ids.map((id) => ({ id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasDeleted(work: Work, id: string): Promise<boolean> {
  return (await findDeleted(work, { id })).length > 0;
}

/**
 * For a create with an id of the caller's own. A record that the venue has under it makes the create
 * a retry. One that was deleted, or is another venue's, refuses it.
 */
export async function earlierTry<Row extends { venueId: string }>(
  work: Work,
  venueId: string,
  id: string | undefined,
  find: (id: string) => Promise<Row | undefined>
): Promise<Row | undefined> {
  if (!id) return undefined;
  const row = await find(id);
  if (row ? row.venueId !== venueId : await wasDeleted(work, id)) throw new Refusal("id_in_use");
  return row;
}
