import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import { postgresPool } from "../database/postgres";
import type { FaultReporter } from "../faults";
import type { NotificationSender } from "./channels";
import { socketSender, type SocketServer } from "./sockets";

// The adapter's own table, for messages too large for NOTIFY. Statements that are sent together are
// one transaction, so the lock lets processes start at the same moment.
const CREATE_ATTACHMENTS = `
  select pg_advisory_xact_lock(hashtext('socket_io_attachments'));
  create table if not exists socket_io_attachments (
    id bigserial unique, created_at timestamptz default now(), payload bytea
  )`;

export interface Peers {
  sender: NotificationSender;
  leave(): Promise<void>;
}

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

/** Links this process to the others that share the database. */
export async function joinPeers(
  io: SocketServer,
  databaseUrl: string,
  report: FaultReporter
): Promise<Peers> {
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

  const here = socketSender(io);
  io.on("notification", here.send);
  return {
    sender: {
      send(sessionIds, notification) {
        here.send(sessionIds, notification);
        io.serverSideEmit("notification", sessionIds, notification);
      },
    },
    leave: () => pool.end(),
  };
}
