import type { DayRange } from "@domain/days";
import { plainWord } from "@domain/files/words";
import type { Reservation } from "@domain/schemas/records";
import type { Store } from "@server/infrastructure/database/store";
import { reservationPages } from "./pages";
import { rowsOf, type ReadFile } from "./read-file";

type Booking = Pick<Reservation, "date" | "time" | "phone" | "guestName">;

const keyOf = ({ date, time, phone, guestName }: Booking): string =>
  [date, time, phone, plainWord(guestName)].join();

export function widened(range: DayRange | null, date: string): DayRange {
  if (!range) return { from: date, to: date };
  return { from: date < range.from ? date : range.from, to: date > range.to ? date : range.to };
}

async function storedAmong({ db, json }: Store, venueId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("reservations")
    .select(["id", "venueId"])
    .where("id", "in", json.textsIn(JSON.stringify(ids)))
    .execute();
  return rows.flatMap((row) => (row.venueId === venueId ? row.id : []));
}

async function importedBefore(
  { db }: Store,
  venueId: string,
  file: ReadFile
): Promise<Set<number>> {
  const rows = await db
    .selectFrom("imports")
    .innerJoin("importedRows", "importId", "id")
    .select("row")
    .where("venueId", "=", venueId)
    .where("fingerprint", "=", file.fingerprint)
    .execute();
  return new Set(rows.map(({ row }) => row));
}

async function datesWithBookings({ db }: Store, venueId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom("reservations")
    .select("date")
    .distinct()
    .where("venueId", "=", venueId)
    .execute();
  return new Set(rows.map(({ date }) => date));
}

/**
 * The numbers of the rows that are there already: copies within the file, what this very file added
 * before, what our own export wrote from a stored reservation, and bookings with the same start,
 * number and name. Each stored booking stands for one row only.
 */
export async function findRepeats(
  store: Store,
  venueId: string,
  file: ReadFile
): Promise<Set<number>> {
  const addedBefore = await importedBefore(store, venueId, file);
  const repeats = new Set<number>();
  const bookedDates = await datesWithBookings(store, venueId);
  const sources = new Set<string>();
  const openRows = new Map<string, number[]>();
  let range: DayRange | null = null;
  for await (const rows of rowsOf(file)) {
    const sourceIds = rows.flatMap(({ sourceId }) => sourceId ?? []);
    for (const id of await storedAmong(store, venueId, sourceIds)) sources.add(id);
    for (const row of rows) {
      if (addedBefore.has(row.row)) repeats.add(row.row);
      if (row.isCopy || sources.has(row.sourceId ?? "")) {
        repeats.add(row.row);
        continue;
      }
      if (!bookedDates.has(row.date)) continue;
      const key = keyOf(row);
      if (!openRows.get(key)?.push(row.row)) openRows.set(key, [row.row]);
      range = widened(range, row.date);
    }
  }
  if (!range) return repeats;

  for await (const page of reservationPages(store.db, venueId, range)) {
    for (const stored of page) {
      const row = sources.has(stored.id) ? undefined : openRows.get(keyOf(stored))?.shift();
      if (row) repeats.add(row);
    }
  }
  return repeats;
}
