import { setImmediate as nextTurn } from "node:timers/promises";
import type { DayRange } from "@domain/days";
import type { ReadRow } from "@domain/files/read-rows";
import { plainWord } from "@domain/files/words";
import type { Reservation } from "@domain/schemas/records";
import type { Db } from "@server/infrastructure/database/tables";
import { reservationPages, slicesOf } from "./pages";

const ROWS_PER_LOOK = 2000;

type Booking = Pick<Reservation, "date" | "time" | "phone" | "guestName">;

const slotOf = ({ date, time, phone }: Booking): string => date + time + phone;

export function rangeOf(rows: { date: string }[]): DayRange | null {
  if (!rows[0]) return null;
  const range = { from: rows[0].date, to: rows[0].date };
  for (const { date } of rows) {
    if (date < range.from) range.from = date;
    if (date > range.to) range.to = date;
  }
  return range;
}

/** Of our own export, whatever has happened to them since. */
async function storedSources(db: Db, venueId: string, rows: ReadRow[]): Promise<Set<string>> {
  const stored = new Set<string>();
  const sourceIds = rows.flatMap(({ sourceId }) => sourceId ?? []);
  for (const ids of slicesOf(sourceIds, ROWS_PER_LOOK)) {
    const found = await db
      .selectFrom("reservations")
      .select(["id", "venueId"])
      .where("id", "in", ids)
      .execute();
    for (const row of found) if (row.venueId === venueId) stored.add(row.id);
    await nextTurn();
  }
  return stored;
}

async function rowsImportedBefore(
  db: Db,
  venueId: string,
  fingerprint: string
): Promise<Set<number>> {
  const rows = await db
    .selectFrom("imports")
    .innerJoin("importedRows", "importId", "id")
    .select("row")
    .where("venueId", "=", venueId)
    .where("fingerprint", "=", fingerprint)
    .execute();
  return new Set(rows.map(({ row }) => row));
}

/**
 * The rows that are there already: copies within the file, what this very file added before, and
 * bookings with the same start, number and name. Each stored booking stands for one row only.
 */
export async function findRepeats(
  db: Db,
  venueId: string,
  fingerprint: string,
  rows: ReadRow[]
): Promise<Set<ReadRow>> {
  const repeats = new Set<ReadRow>();
  const range = rangeOf(rows);
  if (!range) return repeats;
  const sources = await storedSources(db, venueId, rows);
  const imported = await rowsImportedBefore(db, venueId, fingerprint);

  const openBySlot = new Map<string, ReadRow[]>();
  for (const slice of slicesOf(rows, ROWS_PER_LOOK)) {
    for (const row of slice) {
      const isKnown = row.isCopy || sources.has(row.sourceId ?? "");
      if (isKnown || imported.has(row.row)) repeats.add(row);
      if (isKnown) continue;
      const slot = slotOf(row);
      if (!openBySlot.get(slot)?.push(row)) openBySlot.set(slot, [row]);
    }
    await nextTurn();
  }

  for await (const page of reservationPages(db, venueId, range)) {
    for (const stored of page) {
      const open = openBySlot.get(slotOf(stored));
      if (!open || sources.has(stored.id)) continue;
      const name = plainWord(stored.guestName);
      const index = open.findIndex(({ guestName }) => plainWord(guestName) === name);
      if (index >= 0) repeats.add(open.splice(index, 1)[0]!);
    }
  }
  return repeats;
}
