import type { Server } from "node:http";
import type { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const GRACE_MS = 8000;
const LOOK_AGAIN_MS = 10;
/** Browsers and proxies send one request at a time, and wait for its reply. */
export const OPEN_REQUESTS_PER_CONNECTION = 16;

/**
 * Cuts a connection that keeps asking without taking the replies. The result lets open requests
 * finish, then cuts every connection. Node alone would go on waiting for a browser's spare
 * connections and for WebSockets whose other end is asleep.
 */
export function trackConnections(server: Server): () => Promise<void> {
  const connections = new Map<Socket, { openRequests: number }>();
  const isBusy = (): boolean => [...connections.values()].some((one) => one.openRequests > 0);

  server.on("connection", (socket) => {
    connections.set(socket, { openRequests: 0 });
    socket.on("close", () => connections.delete(socket));
  });
  server.on("request", ({ socket }, response) => {
    const connection = connections.get(socket);
    if (!connection) return;
    if (++connection.openRequests > OPEN_REQUESTS_PER_CONNECTION) socket.destroy();
    response.on("close", () => connection.openRequests--);
  });

  return async () => {
    const giveUpAt = performance.now() + GRACE_MS;
    do await sleep(LOOK_AGAIN_MS);
    while (isBusy() && performance.now() < giveUpAt);
    for (const socket of connections.keys()) socket.destroy();
  };
}
