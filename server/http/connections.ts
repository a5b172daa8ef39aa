import type { Server } from "node:http";
import type { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const GRACE_MS = 8000;
const LOOK_AGAIN_MS = 10;

/**
 * The result lets open requests finish, then cuts every connection. Node alone would go on waiting
 * for a browser's spare connections and for WebSockets whose other end is asleep.
 */
export function trackConnections(server: Server): () => Promise<void> {
  const connections = new Set<Socket>();
  let openRequests = 0;
  const finished = (): number => openRequests--;

  server.on("connection", (connection) => {
    connections.add(connection);
    connection.on("close", () => connections.delete(connection));
  });
  server.on("request", (_request, response) => {
    openRequests++;
    response.on("close", finished);
  });

  return async () => {
    const giveUpAt = performance.now() + GRACE_MS;
    do await sleep(LOOK_AGAIN_MS);
    while (openRequests > 0 && performance.now() < giveUpAt);
    for (const connection of connections) connection.destroy();
  };
}
