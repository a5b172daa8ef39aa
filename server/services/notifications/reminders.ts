import pLimit from "p-limit";
import { MINUTE_MS } from "@domain/days";
import { dueReminder, REMINDER_FLAG, REMINDER_LEAD_MINUTES } from "@domain/reminders";
import type { Reservation } from "@domain/schemas/records";
import { isoOf } from "@domain/venue-time";
import { REMINDER_KINDS, type ReminderKind } from "@domain/vocabulary";
import { rowOf, type Db } from "@server/infrastructure/database/tables";
import { transactAsServer, type Context, type Work } from "@server/services/context";
import { notifyTeam } from "./notifications";
import { findReservation } from "@server/queries/reservations";

// Fewer than the connections of the PostgreSQL pool, so requests get through on the quarter hour.
const CLAIMS_AT_ONCE = 8;

type Candidate = Pick<Reservation, "id" | "venueId">;

/** Reads only the coming half hour of an index, however many reservations are stored. */
export function reminderCandidates(db: Db, now: number): Promise<Candidate[]> {
  const horizon = (kind: ReminderKind): string =>
    isoOf(now + REMINDER_LEAD_MINUTES[kind] * MINUTE_MS);
  return db
    .selectFrom("reservations")
    .select(["id", "venueId"])
    .where((eb) => eb("reminded15", "=", eb.lit(0)))
    .where("startsAt", ">", isoOf(now))
    .where("startsAt", "<=", horizon("reminder30"))
    .where("status", "!=", "cancelled")
    .where((eb) =>
      eb.or(
        REMINDER_KINDS.map((kind) =>
          eb(REMINDER_FLAG[kind], "=", 0).and("startsAt", "<=", horizon(kind))
        )
      )
    )
    .execute();
}

/** Under the venue's lock, only one process finds the flag still down. */
async function claimReminder(work: Work, { id, venueId }: Candidate): Promise<void> {
  const reservation = await findReservation(work.db, venueId, id);
  const kind = reservation && dueReminder(reservation, work.now);
  if (!kind) return;
  const flags = { reminded30: true, [REMINDER_FLAG[kind]]: true };
  await work.db.updateTable("reservations").set(rowOf(flags)).where("id", "=", id).execute();
  await notifyTeam(work, kind, { ...reservation, ...flags });
}

export async function sendDueReminders(context: Context): Promise<void> {
  const candidates = await reminderCandidates(context.store.db, context.clock.now());
  const inTurn = pLimit(CLAIMS_AT_ONCE);
  const claim = (candidate: Candidate): Promise<void> =>
    transactAsServer(context, candidate.venueId, (work) => claimReminder(work, candidate));
  await Promise.all(candidates.map((candidate) => inTurn(claim, candidate).catch(context.report)));
}
