import type { Import } from "@domain/schemas/data";
import { isoOf } from "@domain/venue-time";
import { notFound } from "@server/refusal";
import { inSlices, ROWS_PER_SLICE } from "@server/services/bulk";
import { transactAsServer, transactInVenue } from "@server/services/context";
import type { Actor, Context, Work } from "@server/services/context";
import { deleteReservations } from "@server/services/reservations/many";

export const OPEN_STATES: Import["state"][] = ["adding", "failing", "undoing"];
/** How long an import may be silent before other processes take it for dead. */
const LEASE_MS = 15_000;

const ENDS: Partial<Record<Import["state"], Import["state"]>> = {
  failing: "failed",
  undoing: "undone",
};

/** The imports that this process is adding. */
export const runningHere = new Set<string>();

/** Gives the row to go on after, or null at the end. What a member has changed since stays. */
async function removeSlice(work: Work, id: string, afterRow: number): Promise<number | null> {
  const { db, now, live } = work;
  const { venueId, state, from, to } = await db
    .updateTable("imports")
    .set({ touchedAt: isoOf(now) })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const end = ENDS[state];
  if (!end) return null;
  const marks = await db
    .selectFrom("importedRows")
    .leftJoin("reservations", "id", "reservationId")
    .select(["row", "reservationId", "edited"])
    .where("importId", "=", id)
    .where("row", ">", afterRow)
    .orderBy("row")
    .limit(ROWS_PER_SLICE)
    .execute();

  const untouched = marks.flatMap((mark) => (mark.edited === 0 ? mark.reservationId : []));
  const gone = marks.flatMap(({ row, edited }) => (edited ? [] : row));
  await deleteReservations(work, venueId, untouched);
  if (gone.length > 0) {
    await db
      .deleteFrom("importedRows")
      .where("importId", "=", id)
      .where("row", "in", gone)
      .execute();
  }
  if (marks.length === ROWS_PER_SLICE) return marks.at(-1)!.row;

  const kept = db
    .selectFrom("importedRows")
    .select(({ fn }) => fn.countAll<number>().as("kept"))
    .where("importId", "=", id);
  await db.updateTable("imports").set({ state: end, kept }).where("id", "=", id).execute();
  if (from && to) live.announce(venueId, "days:changed", { from, to });
  return null;
}

function removeRows(context: Context, venueId: string, id: string): Promise<void> {
  let afterRow: number | null = 0;
  return inSlices(context, venueId, async (work) => {
    afterRow = await removeSlice(work, id, afterRow!);
    return afterRow === null ? "done" : "more";
  });
}

/** Takes an import that was cut short out again, or finishes an undo that was. */
export async function rollBack(context: Context, venueId: string, id: string): Promise<void> {
  await transactAsServer(context, venueId, ({ db }) =>
    db
      .updateTable("imports")
      .set({ state: "failing" })
      .where("id", "=", id)
      .where("state", "=", "adding")
      .execute()
  );
  await removeRows(context, venueId, id);
}

export async function undoImport(context: Context, actor: Actor, id: string): Promise<void> {
  await transactInVenue(context, actor, async ({ db, now }) => {
    const { state } = await db
      .selectFrom("imports")
      .select("state")
      .where("id", "=", id)
      .where("venueId", "=", actor.venueId)
      .executeTakeFirstOrThrow(notFound);
    if (state !== "adding" && state !== "done") return;
    await db
      .updateTable("imports")
      .set({ state: "undoing", touchedAt: isoOf(now) })
      .where("id", "=", id)
      .execute();
  });
  await removeRows(context, actor.venueId, id);
}

/** A file's rows live only in the process that read it, so a cut import can't be carried on. */
export async function settleImports(context: Context): Promise<void> {
  const { store, clock } = context;
  const open = await store.db
    .selectFrom("imports")
    .select(["id", "venueId", "touchedAt"])
    .where("state", "in", OPEN_STATES)
    .execute();
  for (const { id, venueId, touchedAt } of open) {
    const mayRunElsewhere =
      store.isShared && Math.abs(clock.now() - Date.parse(touchedAt)) < LEASE_MS;
    if (!runningHere.has(id) && !mayRunElsewhere) await rollBack(context, venueId, id);
  }
}
