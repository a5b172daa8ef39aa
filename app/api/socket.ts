import { io, type Socket } from "socket.io-client";
import type { LiveEvents } from "@domain/events";
import { REQUEST_TIMEOUT_MS, type ServerAccess } from "./client";

export type LiveSocket = Socket<LiveEvents, Record<string, never>>;

// Socket.IO's own reconnection stops after a refused handshake or a disconnect by the server, so
// the caller retries instead.
export function openLiveSocket({ address, token }: ServerAccess): LiveSocket {
  return io(address, {
    auth: { token },
    transports: ["websocket", "polling"],
    tryAllTransports: true,
    timeout: REQUEST_TIMEOUT_MS,
    reconnection: false,
    forceNew: true,
  });
}
