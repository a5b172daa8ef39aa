import type { Venue } from "@domain/schemas/records";
import { venueOf, type Db } from "@server/infrastructure/database/tables";
import { notFound } from "@server/refusal";

export async function venueById(db: Db, id: string): Promise<Venue> {
  return venueOf(
    await db.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound)
  );
}
