import type { Server as HttpServer } from "node:http";
import { Server, type Socket } from "socket.io";
import type { LiveEvents } from "@domain/events";
import type { TeamNotification } from "@domain/notifications";
import type { LiveChannel, NotificationSender } from "./channels";

const CONNECTIONS_PER_PROCESS = 20_000;
const MESSAGE_BYTES = 16 * 1024;
const PATIENCE_MS = 10_000;

interface Device {
  sessionId: string;
  venueId: string;
  notify(notification: TeamNotification): void;
}

interface PeerEvents {
  notification: NotificationSender["send"];
}

type NoEvents = Record<never, never>;
export type SocketServer = Server<NoEvents, LiveEvents, PeerEvents, Device>;
export type DeviceSocket = Socket<NoEvents, LiveEvents, PeerEvents, Device>;

const venueRoom = (venueId: string): string => `venue:${venueId}`;
const sessionRoom = (sessionId: string): string => `sign-in:${sessionId}`;

export function attachSockets(httpServer: HttpServer): SocketServer {
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    cors: { origin: "*" },
    pingInterval: PATIENCE_MS,
    pingTimeout: PATIENCE_MS,
    connectTimeout: PATIENCE_MS,
    maxHttpBufferSize: MESSAGE_BYTES,
    allowRequest: (_request, decide) =>
      decide(null, io.engine.clientsCount < CONNECTIONS_PER_PROCESS),
  });
  return io;
}

export function joinRooms(socket: DeviceSocket): void {
  void socket.join([venueRoom(socket.data.venueId), sessionRoom(socket.data.sessionId)]);
}

/** Those that this process holds. */
export function socketsOfSession(io: SocketServer, sessionId: string): DeviceSocket[] {
  const { adapter, sockets } = io.of("/");
  return [...(adapter.rooms.get(sessionRoom(sessionId)) ?? [])].flatMap(
    (id) => sockets.get(id) ?? []
  );
}

export function socketChannel(io: SocketServer): LiveChannel {
  return {
    announce(venueId, event, ...payload) {
      (io as Server).to(venueRoom(venueId)).emit(event, ...payload);
    },
    disconnect(_venueId, sessionIds) {
      // To Socket.IO, no room means every socket.
      if (sessionIds.length > 0) io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
    },
  };
}

export function socketSender(io: SocketServer): NotificationSender {
  return {
    send(sessionIds, notification) {
      for (const sessionId of sessionIds) {
        for (const socket of socketsOfSession(io, sessionId)) socket.data.notify(notification);
      }
    },
  };
}
