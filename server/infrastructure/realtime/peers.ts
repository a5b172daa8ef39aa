import { sql } from "kysely";
import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import { postgresPool } from "../database/postgres";
import type { Store } from "../database/store";
import type { FaultReporter } from "../faults";
import { schedule } from "../scheduler";
import { ChangeOrder } from "./change-order";
import type { Channels, VenueChange } from "./channels";
import {
  closeEndedSessions,
  dropDevices,
  emitChange,
  hasDevices,
  socketSender,
  type PeerNews,
  type SocketServer,
} from "./sockets";

const CHECK_EVERY_MS = 2000;

// The adapter's own table, for messages too large for NOTIFY. Statements that are sent together are
// one transaction, so the lock lets processes start at the same moment.
const CREATE_ATTACHMENTS = `
  select pg_advisory_xact_lock(hashtext('socket_io_attachments'));
  create table if not exists socket_io_attachments (
    id bigserial unique, created_at timestamptz default now(), payload bytea
  )`;

/**
 * The adapter says nothing of the connection on which it listens, and does not give a lost one
 * back. It is the one with a notification listener, and its only query is LISTEN.
 */
function watchListener(pool: pg.Pool, onListening: () => void): void {
  pool.on("connect", (client) => {
    client.on("drain", () => {
      if (client.listenerCount("notification") === 0) return;
      client.removeAllListeners("drain").once("end", () => client.release(true));
      onListening();
    });
  });
}

async function readCounters({ db }: Store, venueIds: string[]): Promise<Map<string, number>> {
  const venues = await db
    .selectFrom("venues")
    .select(["id", "changes"])
    .where("id", "=", sql<string>`any(${venueIds})`)
    .execute();
  return new Map(venues.map(({ id, changes }) => [id, changes]));
}

/** Gives the message that leaves at the end of this turn of the event loop, to add to. */
function gatherNews(io: SocketServer): () => PeerNews {
  let news: PeerNews | undefined;
  function send(): void {
    io.serverSideEmit("news", news!);
    news = undefined;
  }
  return () => {
    if (!news) setImmediate(send);
    return (news ??= { changes: [], notifications: [] });
  };
}

/** Links this process to the others that share the database. */
export async function joinPeers(
  io: SocketServer,
  store: Store,
  databaseUrl: string,
  report: FaultReporter
): Promise<Channels> {
  const pool = postgresPool(databaseUrl);
  const listening = new Promise<void>((resolve) => {
    watchListener(pool, () => {
      // Events were lost while nothing listened. A device that is dropped reconnects and refetches.
      for (const socket of io.of("/").sockets.values()) socket.conn.close();
      resolve();
    });
  });
  await pool.query(CREATE_ATTACHMENTS);
  io.adapter(createAdapter(pool, { errorHandler: report }));
  await listening;

  const order = new ChangeOrder(
    {
      tell: (change) => emitChange(io, change),
      drop: (venueId) => dropDevices(io, venueId),
      areConnected: (venueId) => hasDevices(io, venueId),
    },
    (venueIds) => readCounters(store, venueIds)
  );
  const stopChecking = schedule(
    { everyMs: CHECK_EVERY_MS, run: () => order.check() },
    performance,
    report
  );
  const here = socketSender(io);
  function accept(change: VenueChange): void {
    order.accept(change);
    closeEndedSessions(io, change);
  }
  io.on("news", ({ changes, notifications }) => {
    changes.forEach(accept);
    for (const notification of notifications) here.send(...notification);
  });

  const outgoing = gatherNews(io);
  return {
    live: {
      follow: (venueId) => order.follow(venueId),
      publish(change) {
        accept(change);
        outgoing().changes.push(change);
      },
    },
    sender: {
      send(...notification) {
        here.send(...notification);
        outgoing().notifications.push(notification);
      },
    },
    leave: () => stopChecking().then(() => pool.end()),
  };
}
