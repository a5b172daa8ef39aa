import type { Reservation } from "@domain/schemas/records";
import type { Db, Tables } from "@server/infrastructure/database/tables";
import { slicesOf } from "@server/services/bulk";
import {
  eraseReservations,
  markOf,
  rememberErased,
  reservationsWith,
} from "@server/services/guests/erasing";
import { rememberIds } from "@server/services/tombstones";

export const ERASURE_TABLES = ["erasedIds", "erasedGuests"] as const;

/** A guest, or a party that is or was on the waiting list. */
type Caller = Pick<Reservation, "id" | "venueId" | "phone">;

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
const numberOf = ({ venueId, phone }: Caller): string => venueId + phone;

/** What was erased before the backup is left out, since that guest may have booked again. */
async function erasedSince<Table extends (typeof ERASURE_TABLES)[number]>(
  table: Table,
  replaced: Db,
  restored: Db
): Promise<Tables[Table][]> {
  const rowsIn = (db: Db): Promise<{ id: string }[]> =>
    db.selectFrom<(typeof ERASURE_TABLES)[number]>(table).selectAll().execute();
  const before = new Set(idsOf(await rowsIn(restored)));
  return (await rowsIn(replaced)).filter(({ id }) => !before.has(id)) as Tables[Table][];
}

/** Gives the parties that are gone from the waiting list, or have lost their name. */
async function eraseWaiting(db: Db, isErased: (party: Caller) => boolean): Promise<Caller[]> {
  const waiting = (
    await db
      .selectFrom("waitingParties")
      .select(["id", "venueId", "phone"])
      .where("phone", "is not", null)
      .$castTo<Caller>()
      .execute()
  ).filter(isErased);
  const seated = (
    await db
      .selectFrom("walkIns")
      .select(["id", "venueId", "waitedAs as phone"])
      .where("waitedAs", "!=", "")
      .$castTo<Caller>()
      .execute()
  ).filter(isErased);
  for (const { id } of waiting)
    await db.deleteFrom("waitingParties").where("id", "=", id).execute();
  for (const { id } of seated) {
    await db
      .updateTable("walkIns")
      .set((eb) => ({ guestName: null, waitedAs: null, version: eb("version", "+", 1) }))
      .where("id", "=", id)
      .execute();
  }
  return [...waiting, ...seated];
}

/**
 * Erases in `restored` what the replaced database has erased since, and counts those guests. One
 * who lost all bookings and came back has two ids, so an erasure that fits no id goes by its mark.
 * That never strikes a guest whom the replaced database still has: `presentIds`.
 */
export async function carryErasures(
  replaced: Db,
  restored: Db,
  presentIds: Set<string>,
  now: number
): Promise<number> {
  const erasures = await erasedSince("erasedGuests", replaced, restored);
  const erasedIds = new Set(idsOf(erasures));
  const all = await restored.selectFrom("guests").select(["id", "venueId", "phone"]).execute();
  const knownIds = new Set(idsOf(all));
  const marks = new Set(erasures.flatMap(({ id, mark }) => (knownIds.has(id) ? [] : mark)));
  const guests = all.filter(
    (guest) => erasedIds.has(guest.id) || (!presentIds.has(guest.id) && marks.has(markOf(guest)))
  );
  const numbers = new Set(guests.map(numberOf));
  const parties = await eraseWaiting(
    restored,
    (party) => numbers.has(numberOf(party)) || marks.has(markOf(party))
  );
  for (const party of parties) numbers.add(numberOf(party));
  for (const ids of slicesOf(idsOf(guests))) {
    await eraseReservations(restored, now, await reservationsWith(restored, "guestId", ids));
  }
  for (const slice of slicesOf(erasures)) await rememberErased(restored, slice);

  // In the backup, a reservation of theirs may still have the number that was corrected later.
  const mistyped = new Set<string>();
  for (const ids of slicesOf(idsOf(await erasedSince("erasedIds", replaced, restored)))) {
    const found = (await reservationsWith(restored, "id", ids)).filter(({ guestId }) => guestId);
    await eraseReservations(restored, now, found);
    await rememberIds(restored, "erasedIds", ids);
    for (const { guestId } of found) mistyped.add(guestId!);
  }
  return numbers.size + mistyped.size;
}
