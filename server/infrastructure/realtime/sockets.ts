import type { Server as HttpServer } from "node:http";
import { Server, type Socket } from "socket.io";
import type { LiveEvents } from "@domain/events";
import type { TeamNotification } from "@domain/notifications";
import type { NotificationSender, VenueChange } from "./channels";

const CONNECTIONS_PER_PROCESS = 20_000;
const MESSAGE_BYTES = 16 * 1024;
const PATIENCE_MS = 10_000;

interface Device {
  sessionId: string;
  venueId: string;
  notify(notification: TeamNotification): void;
}

export interface PeerNews {
  changes: VenueChange[];
  notifications: Parameters<NotificationSender["send"]>[];
}

interface PeerEvents {
  news(news: PeerNews): void;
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
    // A device then notices a silent server within nine seconds.
    pingInterval: 4000,
    pingTimeout: 5000,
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
function socketsIn(io: SocketServer, room: string): DeviceSocket[] {
  const { adapter, sockets } = io.of("/");
  return [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []);
}

export function socketsOfSession(io: SocketServer, sessionId: string): DeviceSocket[] {
  return socketsIn(io, sessionRoom(sessionId));
}

export function hasDevices(io: SocketServer, venueId: string): boolean {
  return io.of("/").adapter.rooms.has(venueRoom(venueId));
}

export function emitChange(io: SocketServer, { venueId, events }: VenueChange): void {
  if (!hasDevices(io, venueId)) return;
  for (const [name, payload] of events)
    (io as Server).local.to(venueRoom(venueId)).emit(name, payload);
}

export function closeEndedSessions(io: SocketServer, { endedSessionIds }: VenueChange): void {
  for (const socket of endedSessionIds.flatMap((id) => socketsOfSession(io, id)))
    socket.disconnect(true);
}

/** A dropped device connects again and reads everything anew, if its session still stands. */
export function dropDevices(io: SocketServer, venueId: string): void {
  for (const socket of socketsIn(io, venueRoom(venueId))) socket.conn.close();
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
