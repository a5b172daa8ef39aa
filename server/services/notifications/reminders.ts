import { randomInt } from "node:crypto";
import { sql, type ExpressionBuilder, type Expression, type SqlBool } from "kysely";
import pLimit from "p-limit";
import { ONE_DAY_MS, ONE_MINUTE_MS } from "@domain/days";
import { dueReminder, REMINDER_FLAG, REMINDER_LEAD_MINUTES } from "@domain/reminders";
import type { Reservation } from "@domain/schemas/records";
import { isoOf } from "@domain/venue-time";
import { REMINDER_KINDS, type ReminderKind } from "@domain/vocabulary";
import { reservationOf, rowOf, type Db, type Tables } from "@server/infrastructure/database/tables";
import { statusMeans } from "@server/queries/reservations";
import { ROWS_PER_SLICE } from "@server/services/bulk";
import { transactAsServer, type Context, type Work } from "@server/services/context";
import { notifyTeam } from "./notifications";

// Well under the connections of the PostgreSQL pool, so requests get through on the quarter hour.
const CLAIMS_AT_ONCE = 4;
const CLOCK_SLACK_MS = ONE_MINUTE_MS;

type Candidate = Pick<Reservation, "id" | "venueId">;
type Flagged = (kind: ReminderKind, horizon: string) => Expression<SqlBool>;

const horizonOf = (kind: ReminderKind, now: number): string =>
  isoOf(now + REMINDER_LEAD_MINUTES[kind] * ONE_MINUTE_MS);

function forEitherKind(
  eb: ExpressionBuilder<Tables, "reservations">,
  now: number,
  flagged: Flagged
): Expression<SqlBool> {
  return eb.or(REMINDER_KINDS.map((kind) => flagged(kind, horizonOf(kind, now))));
}

/** Reads only the coming half hour of an index, however many reservations are stored. */
export function reminderCandidates(db: Db, now: number): Promise<Candidate[]> {
  return db
    .selectFrom("reservations")
    .select(["id", "venueId"])
    .where((eb) => eb("reminded15", "=", eb.lit(0)))
    .where("startsAt", ">", isoOf(now))
    .where("startsAt", "<=", horizonOf("reminder30", now))
    .where(statusMeans("isReminded"))
    .where((eb) =>
      forEitherKind(eb, now, (kind, horizon) =>
        eb(REMINDER_FLAG[kind], "=", 0).and("startsAt", "<=", horizon)
      )
    )
    .execute();
}

/** Under the venue's lock, only one process finds a flag still down. */
async function claimReminders(work: Work, ids: string[]): Promise<void> {
  const { db, now, store } = work;
  const among = (chosen: string[]): Expression<SqlBool> =>
    sql`id in ${store.json.textsIn(JSON.stringify(chosen))}`;
  const rows = await db
    .selectFrom("reservations")
    .selectAll()
    .where(among(ids))
    .where("reminded15", "!=", 1)
    .execute();
  const reservations = rows.map(reservationOf);
  for (const kind of REMINDER_KINDS) {
    const flags = { reminded30: true, [REMINDER_FLAG[kind]]: true };
    const due = reservations.filter((reservation) => dueReminder(reservation, now) === kind);
    if (due.length === 0) continue;
    await db
      .updateTable("reservations")
      .set(rowOf(flags))
      .where(among(due.map(({ id }) => id)))
      .execute();
    await notifyTeam(
      work,
      kind,
      due.map((reservation) => ({ ...reservation, ...flags }))
    );
  }
}

/** Each process begins at another venue, so that they share the work and don't queue for one lock. */
function batchesOf(candidates: Candidate[]): { venueId: string; ids: string[] }[] {
  const filling = new Map<string, string[]>();
  const batches: { venueId: string; ids: string[] }[] = [];
  for (const { id, venueId } of candidates) {
    const ids = filling.get(venueId) ?? [];
    if (ids.push(id) === 1) batches.splice(randomInt(batches.length + 1), 0, { venueId, ids });
    filling.set(venueId, ids.length < ROWS_PER_SLICE ? ids : []);
  }
  return batches;
}

export async function sendDueReminders(context: Context): Promise<void> {
  const batches = batchesOf(await reminderCandidates(context.store.db, context.clock.now()));
  const inTurn = pLimit(CLAIMS_AT_ONCE);
  const claims = batches.map(({ venueId, ids }) =>
    inTurn(() => transactAsServer(context, venueId, (work) => claimReminders(work, ids))).catch(
      context.report
    )
  );
  await Promise.all(claims);
}

/** A flag that is up before its moment was raised by a clock that ran ahead. */
async function lowerEarlyFlags(context: Context): Promise<void> {
  const now = context.clock.now() + CLOCK_SLACK_MS;
  const yesterday = isoOf(now - ONE_DAY_MS).slice(0, 10);
  const early = await context.store.db
    .selectFrom("reservations")
    .select("venueId")
    .distinct()
    .where("venueId", "in", ({ selectFrom }) => selectFrom("venues").select("venues.id"))
    .where("date", ">=", yesterday)
    .where((eb) =>
      forEitherKind(eb, now, (kind, horizon) =>
        eb(REMINDER_FLAG[kind], "=", 1).and("startsAt", ">", horizon)
      )
    )
    .execute();
  for (const { venueId } of early) {
    await transactAsServer(context, venueId, async ({ db }) => {
      for (const kind of REMINDER_KINDS) {
        await db
          .updateTable("reservations")
          .set(REMINDER_FLAG[kind], 0)
          .where("venueId", "=", venueId)
          .where("date", ">=", yesterday)
          .where(REMINDER_FLAG[kind], "=", 1)
          .where("startsAt", ">", horizonOf(kind, now))
          .execute();
      }
    });
  }
}

/** One run of the reminders. The first, and one after the clock was set back, mends the flags. */
export function reminderRun(context: Context): () => Promise<void> {
  let latest = Infinity;
  return async () => {
    const now = context.clock.now();
    if (now < latest - CLOCK_SLACK_MS) await lowerEarlyFlags(context);
    latest = now;
    await sendDueReminders(context);
  };
}
