import { may, type Permission } from "@domain/permissions";
import type { Venue } from "@domain/schemas/records";
import type { Clock } from "@server/infrastructure/clock";
import type { Store } from "@server/infrastructure/database/store";
import { venueOf, type Db } from "@server/infrastructure/database/tables";
import type { FaultReporter } from "@server/infrastructure/faults";
import type { LiveChannel, NotificationSender } from "@server/infrastructure/realtime/channels";
import { roleOfSession } from "@server/queries/roles";
import { notFound, Refusal } from "@server/refusal";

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
  /** What the route asked for, which a write checks again. */
  permission?: Permission;
}

/** One transaction. What is said through `live` and `sender` leaves only after its commit. */
export interface Work extends Pick<Context, "live" | "sender"> {
  db: Db;
  now: number;
  /** Take it before any other row, or two writes may wait for each other. */
  lockVenue(venueId: string): Promise<Venue>;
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
      lockVenue: (venueId) =>
        db
          .updateTable("venues")
          .set((eb) => ({ changes: eb("changes", "+", 1) }))
          .where("id", "=", venueId)
          .returningAll()
          .executeTakeFirstOrThrow(notFound)
          .then(venueOf),
      live: {
        announce: (venueId, event, ...payload) =>
          outbox.push(() => live.announce(venueId, event, ...payload)),
        disconnect: (venueId, sessionIds) =>
          outbox.push(() => live.disconnect(venueId, sessionIds)),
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

/** For the server's own work. A venue's writes take turns, so what one has checked still holds. */
export function transactAsServer<Result>(
  context: Context,
  venueId: string,
  run: (work: Work, venue: Venue) => Promise<Result>
): Promise<Result> {
  return transact(context, async (work) => run(work, await work.lockVenue(venueId)));
}

/** For a member's write. They may have been removed or demoted since their request began. */
export function transactInVenue<Result>(
  context: Context,
  actor: Actor,
  run: (work: Work, venue: Venue) => Promise<Result>
): Promise<Result> {
  return transactAsServer(context, actor.venueId, async (work, venue) => {
    const role = await roleOfSession(work.db, actor.sessionId);
    if (!role) throw new Refusal("unauthenticated");
    if (actor.permission && !may(role, actor.permission)) throw new Refusal("forbidden");
    return run(work, venue);
  });
}
