import type { Selectable } from "kysely";
import { may, type Permission } from "@domain/permissions";
import type { Venue } from "@domain/schemas/records";
import type { Clock } from "@server/infrastructure/clock";
import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import type { Store } from "@server/infrastructure/database/store";
import { venueOf, type Db, type Tables } from "@server/infrastructure/database/tables";
import type { FaultReporter } from "@server/infrastructure/faults";
import type { LiveChannel, NotificationSender } from "@server/infrastructure/realtime/channels";
import { Outbox } from "@server/infrastructure/realtime/outbox";
import { roleOfSession } from "@server/queries/sessions";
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
export interface Work extends Pick<Context, "store" | "sender"> {
  db: Db;
  now: number;
  live: Outbox["live"];
  /** Take it before any other row, or two writes may wait for each other. */
  lockVenue(venueId: string): Promise<Venue>;
}

const countChange = preparedQuery<{ venueId: string }, Selectable<Tables["venues"]>>(
  ({ db }, argument) =>
    db
      .updateTable("venues")
      .set((eb) => ({ changes: eb("changes", "+", 1) }))
      .where("id", "=", argument("venueId"))
      .returningAll()
);

export async function transact<Result>(
  context: Context,
  run: (work: Work) => Promise<Result>
): Promise<Result> {
  const { store, clock } = context;
  const { result, outbox } = await store.write(async (db) => {
    const outbox = new Outbox();
    async function lock(venueId: string): Promise<Venue | undefined> {
      const [row] = await countChange({ store, db }, { venueId });
      if (row) outbox.count(venueId, row.changes);
      return row && venueOf(row);
    }
    const result = await run({
      store,
      db,
      now: clock.now(),
      live: outbox.live,
      sender: outbox.sender,
      lockVenue: async (venueId) => (await lock(venueId)) ?? Promise.reject(notFound()),
    });
    for (const venueId of outbox.uncountedVenues()) await lock(venueId);
    return { result, outbox };
  });
  try {
    outbox.send(context.live, context.sender);
  } catch (error) {
    context.report(error);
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
    const role = await roleOfSession(work, actor.sessionId);
    if (!role) throw new Refusal("unauthenticated");
    if (actor.permission && !may(role, actor.permission)) throw new Refusal("forbidden");
    return run(work, venue);
  });
}
