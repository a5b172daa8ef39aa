import { randomUUID } from "node:crypto";
import pLimit from "p-limit";
import type { ReadRow } from "@domain/files/read-rows";
import type { Import, ImportOptions, ImportPreview, ImportResult } from "@domain/schemas/data";
import { isoOf } from "@domain/venue-time";
import { Refusal } from "@server/refusal";
import { ROWS_PER_SLICE } from "@server/services/bulk";
import { transactInVenue, type Actor, type Context } from "@server/services/context";
import { insertReservations } from "@server/services/reservations/many";
import { slicesOf } from "./pages";
import { readFile, type ReadFile } from "./read-file";
import { findRepeats, rangeOf } from "./repeats";
import { OPEN_STATES, rollBack, runningHere } from "./undo";

const ROWS_PREVIEWED = 20;
const IMPORTS_LISTED = 20;
const WAITING_FILES = 4;

/** One file at a time, which bounds the memory that imports take. */
const inTurn = pLimit(1);

const busy = (): Refusal => new Refusal("rate_limited", { retryAfterSeconds: 5 });

type Outcome = Omit<ImportResult, "problems" | "rejected">;

async function preview({ store }: Context, { venueId }: Actor, file: ReadFile): Promise<Outcome> {
  const repeats = await findRepeats(store.db, venueId, file.fingerprint, file.rows);
  const fresh = file.rows.filter((row) => !repeats.has(row));
  const shown = (rows: ReadRow[]): ImportPreview["firstAdded"] =>
    rows
      .slice(0, ROWS_PREVIEWED)
      .map(({ minutes, tableNumbers, leftAt, sourceId, isCopy, ...row }) => row);
  return {
    id: null,
    added: fresh.length,
    repeated: repeats.size,
    preview: {
      layout: file.layout,
      range: rangeOf(fresh),
      past: fresh.filter(({ date }) => date < file.today).length,
      firstAdded: shown(fresh),
      firstRepeated: shown(file.rows.filter((row) => repeats.has(row))),
      unknownTypes: file.unknownTypes,
    },
  };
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

async function addRows(context: Context, actor: Actor, id: string, rows: ReadRow[]): Promise<void> {
  const range = rangeOf(rows);
  // Ids in order keep each slice's writes together in the indexes, and equal times in file order.
  const ids = rows.map(() => randomUUID()).sort();
  let added = 0;
  for (const slice of rows.length > 0 ? slicesOf(rows, ROWS_PER_SLICE) : [[]]) {
    const marks = slice.map(({ row }) => ({ importId: id, row, reservationId: ids[added++]! }));
    const reservations = slice.map(({ row, sourceId, isCopy, ...fields }, index) => ({
      ...fields,
      id: marks[index]!.reservationId,
    }));
    const state = added === rows.length ? "done" : "adding";
    await transactInVenue(context, actor, async (work, venue) => {
      await work.db
        .updateTable("imports")
        .set({ state, added, total: rows.length, ...range, touchedAt: isoOf(work.now) })
        .where("id", "=", id)
        .where("state", "=", "adding")
        .returning("id")
        .executeTakeFirstOrThrow(() => new Refusal("changed"));
      if (!range) return;
      await insertReservations(work, venue, actor.memberId, reservations);
      await context.store.json.insertAll("importedRows", marks).execute(work.db);
      if (state === "done") work.live.announce(venue.id, "days:changed", range);
    });
  }
}

async function add(context: Context, actor: Actor, id: string, file: ReadFile): Promise<Outcome> {
  runningHere.add(id);
  try {
    await begin(context, actor, id, file);
    try {
      const repeats = await findRepeats(
        context.store.db,
        actor.venueId,
        file.fingerprint,
        file.rows
      );
      const fresh = file.rows.filter((row) => !repeats.has(row));
      await addRows(context, actor, id, fresh);
      return { id, added: fresh.length, repeated: repeats.size };
    } catch (error) {
      await rollBack(context, actor.venueId, id).catch(context.report);
      throw error;
    }
  } finally {
    runningHere.delete(id);
  }
}

/** An `ImportResult` as JSON. */
export async function importFile(
  context: Context,
  actor: Actor,
  bytes: Buffer<ArrayBuffer>,
  options: ImportOptions
): Promise<string> {
  if (inTurn.pendingCount >= WAITING_FILES) throw busy();
  return inTurn(async () => {
    const file = await readFile(context, actor.venueId, bytes, options);
    const outcome = options.dryRun
      ? await preview(context, actor, file)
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
