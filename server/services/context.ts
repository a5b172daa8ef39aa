import type { Venue } from "@domain/schemas/records";
import type { Clock } from "@server/infrastructure/clock";
import type { Store } from "@server/infrastructure/database/store";
import type { Db } from "@server/infrastructure/database/tables";
import type { FaultReporter } from "@server/infrastructure/faults";
import type { LiveChannel, NotificationSender } from "@server/infrastructure/realtime/channels";
import { notFound } from "@server/refusal";

export interface Context {
  store: Store;
  clock: Clock;
  live: LiveChannel;
  sender: NotificationSender;
  report: FaultReporter;
}

/** Whoever a use case acts for. It has no role: routes decide what is allowed. */
export interface Actor {
  sessionId: string;
  memberId: string;
  venueId: string;
}

/** One transaction. What is said through `live` and `sender` leaves only after its commit. */
export interface Work extends Pick<Context, "live" | "sender"> {
  db: Db;
  now: number;
}

export async function transact<Result>(
  { store, clock, live, sender, report }: Context,
  run: (work: Work) => Promise<Result>
): Promise<Result> {
  const { result, outbox } = await store.write(async (db) => {
    const outbox: (() => void)[] = [];
    const result = await run({
      db,
      now: clock.now(),
      live: {
        announce: (venueId, event, ...payload) =>
          outbox.push(() => live.announce(venueId, event, ...payload)),
        disconnect: (sessionIds) => outbox.push(() => live.disconnect(sessionIds)),
      },
      sender: {
        send: (sessionIds, notification) =>
          outbox.push(() => sender.send(sessionIds, notification)),
      },
    });
    return { result, outbox };
  });
  for (const send of outbox) {
    try {
      send();
    } catch (error) {
      report(error);
    }
  }
  return result;
}

/** An update that changes nothing is the row lock that both databases understand. */
export function lockVenue(db: Db, venueId: string): Promise<Venue> {
  return db
    .updateTable("venues")
    .set((eb) => ({ version: eb.ref("version") }))
    .where("id", "=", venueId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
}

/** A venue's writes take turns, so what one of them has checked still holds when it commits. */
export function transactInVenue<Result>(
  context: Context,
  venueId: string,
  run: (work: Work, venue: Venue) => Promise<Result>
): Promise<Result> {
  return transact(context, async (work) => run(work, await lockVenue(work.db, venueId)));
}
