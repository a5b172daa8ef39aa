import type { Socket } from "socket.io";
import type { SocketServer } from "./sockets";

export const UNREAD_EVENT_BYTES = 2 * 1024 * 1024;
const PATIENCE_MS = 30_000;

function watch(connection: Socket["conn"]): void {
  let waitingBytes = 0;
  let waitingSince: number | undefined;
  connection.on("packetCreate", ({ data }: { data?: string }) => {
    // A packet for a device that keeps up is flushed before the next one is made.
    if (waitingBytes > 0) {
      const now = performance.now();
      waitingSince ??= now;
      const isStuck = waitingBytes > UNREAD_EVENT_BYTES || now - waitingSince > PATIENCE_MS;
      if (isStuck) return void connection.close(true);
    }
    waitingBytes += data?.length ?? 0;
  });
  connection.on("flush", () => {
    waitingBytes = 0;
    waitingSince = undefined;
  });
}

/** Drops a device that answers pings but takes no events. It reconnects, and reads afresh. */
export function dropUnreadSockets(io: SocketServer): void {
  io.engine.on("connection", watch);
}
