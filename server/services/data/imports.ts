import { randomUUID } from "node:crypto";
import pLimit from "p-limit";
import type { DayRange } from "@domain/days";
import type { Import, ImportOptions, ImportPreview, ImportResult } from "@domain/schemas/data";
import { isoOf } from "@domain/venue-time";
import { Refusal } from "@server/refusal";
import { transactInVenue, type Actor, type Context } from "@server/services/context";
import { insertReservations } from "@server/services/reservations/many";
import { readFile, rowsOf, type ReadFile } from "./read-file";
import { findRepeats, widened } from "./repeats";
import { OPEN_STATES, rollBack, runningHere } from "./undo";

const ROWS_PREVIEWED = 20;
const IMPORTS_LISTED = 20;
const WAITING_FILES = 4;
const ROW_DIGITS = 6;

/** One file at a time, which bounds the memory that imports take. */
const inTurn = pLimit(1);

const busy = (): Refusal => new Refusal("rate_limited", { retryAfterSeconds: 5 });

type Outcome = Omit<ImportResult, "problems" | "rejected">;

async function dryRun({ store }: Context, { venueId }: Actor, file: ReadFile): Promise<Outcome> {
  const repeats = await findRepeats(store, venueId, file);
  const { layout, unknownTypes } = file;
  const rows = { firstAdded: [], firstRepeated: [] };
  const preview: ImportPreview = { layout, unknownTypes, range: null, past: 0, ...rows };
  const outcome = { id: null, added: 0, repeated: 0, preview };
  for await (const slice of rowsOf(file)) {
    for (const row of slice) {
      const isRepeat = repeats.has(row.row);
      if (outcome[isRepeat ? "repeated" : "added"]++ < ROWS_PREVIEWED) {
        const { minutes, tableNumbers, leftAt, sourceId, isCopy, ...shown } = row;
        preview[isRepeat ? "firstRepeated" : "firstAdded"].push(shown);
      }
      if (isRepeat) continue;
      preview.range = widened(preview.range, row.date);
      if (row.date < file.today) preview.past++;
    }
  }
  return outcome;
}

/** A venue has one open import at most, so what `findRepeats` sees next is settled. */
function begin(context: Context, actor: Actor, id: string, file: ReadFile): Promise<void> {
  return transactInVenue(context, actor, async ({ db, now }, { id: venueId }) => {
    const open = await db
      .selectFrom("imports")
      .select("id")
      .where("venueId", "=", venueId)
      .where("state", "in", OPEN_STATES)
      .executeTakeFirst();
    if (open) throw busy();
    const times = { createdAt: isoOf(now), touchedAt: isoOf(now) };
    const counts = { total: 0, added: 0, kept: 0 };
    await db
      .insertInto("imports")
      .values({ id, venueId, fingerprint: file.fingerprint, state: "adding", ...counts, ...times })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(() => new Refusal("id_in_use"));
  });
}

/** Ids in order keep each slice's writes together in the indexes, and equal times in file order. */
function idsInOrder(): (row: number) => string {
  const start = randomUUID().slice(0, -ROW_DIGITS);
  return (row) => start + row.toString(16).padStart(ROW_DIGITS, "0");
}

async function addRows(
  context: Context,
  actor: Actor,
  id: string,
  file: ReadFile
): Promise<Outcome> {
  const repeats = await findRepeats(context.store, actor.venueId, file);
  const total = file.rowCount - repeats.size;
  let range: DayRange | null = null;
  const idOf = idsInOrder();
  let added = 0;
  for await (const slice of rowsOf(file)) {
    const rows = slice.filter(({ row }) => !repeats.has(row));
    const marks = rows.map(({ row }) => ({ importId: id, row, reservationId: idOf(row) }));
    const wanted = rows.map(({ row, sourceId, isCopy, ...fields }) => ({
      id: idOf(row),
      ...fields,
    }));
    for (const { date } of rows) range = widened(range, date);
    added += rows.length;
    const state = added === total ? "done" : "adding";
    await transactInVenue(context, actor, async (work, venue) => {
      await work.db
        .updateTable("imports")
        .set({ state, added, total, ...range, touchedAt: isoOf(work.now) })
        .where("id", "=", id)
        .where("state", "=", "adding")
        .returning("id")
        .executeTakeFirstOrThrow(() => new Refusal("changed"));
      if (!range || rows.length === 0) return;
      await insertReservations(work, venue, actor.memberId, wanted);
      await context.store.json.insertAll("importedRows", marks).execute(work.db);
      if (state === "done") work.live.announce(venue.id, "days:changed", range);
    });
    if (state === "done") break;
  }
  return { id, added, repeated: repeats.size };
}

async function add(context: Context, actor: Actor, id: string, file: ReadFile): Promise<Outcome> {
  runningHere.add(id);
  try {
    await begin(context, actor, id, file);
    return await addRows(context, actor, id, file).catch(async (error: unknown) => {
      await rollBack(context, actor.venueId, id).catch(context.report);
      throw error;
    });
  } finally {
    runningHere.delete(id);
  }
}

/** An `ImportResult` as JSON. */
export async function importFile(
  context: Context,
  actor: Actor,
  bytes: Buffer,
  options: ImportOptions
): Promise<string> {
  if (inTurn.pendingCount >= WAITING_FILES) throw busy();
  return inTurn(async () => {
    const file = await readFile(context, actor.venueId, bytes, options);
    const outcome = options.dryRun
      ? await dryRun(context, actor, file)
      : await add(context, actor, options.id ?? randomUUID(), file);
    return `${JSON.stringify(outcome).slice(0, -1)},${file.findings.slice(1)}`;
  });
}

export function listImports({ store }: Context, { venueId }: Actor): Promise<Import[]> {
  return store.db
    .selectFrom("imports")
    .select(["id", "state", "total", "added", "kept", "from", "to", "createdAt"])
    .where("venueId", "=", venueId)
    .orderBy("createdAt", "desc")
    .limit(IMPORTS_LISTED)
    .execute();
}
