import type { Server as HttpServer } from "node:http";
import { Server, type Socket } from "socket.io";
import type { LiveEvents } from "@domain/events";
import type { Notice } from "@domain/notices";
import type { LiveChannel, NoticeCourier } from "./channels";

const CONNECTIONS_PER_PROCESS = 20_000;
const MESSAGE_BYTES = 16 * 1024;
const PATIENCE_MS = 10_000;

interface Device {
  signInId: string;
  venueId: string;
  notify(notice: Notice): void;
}

interface PeerEvents {
  notice: NoticeCourier["send"];
}

type NoEvents = Record<never, never>;
export type SocketServer = Server<NoEvents, LiveEvents, PeerEvents, Device>;
export type DeviceSocket = Socket<NoEvents, LiveEvents, PeerEvents, Device>;

const venueRoom = (venueId: string): string => `venue:${venueId}`;
const signInRoom = (signInId: string): string => `sign-in:${signInId}`;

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
  void socket.join([venueRoom(socket.data.venueId), signInRoom(socket.data.signInId)]);
}

/** Those that this process holds. */
export function socketsOfSignIn(io: SocketServer, signInId: string): DeviceSocket[] {
  const { adapter, sockets } = io.of("/");
  return [...(adapter.rooms.get(signInRoom(signInId)) ?? [])].flatMap(
    (id) => sockets.get(id) ?? []
  );
}

export function socketChannel(io: SocketServer): LiveChannel {
  return {
    announce(venueId, event, ...payload) {
      (io as Server).to(venueRoom(venueId)).emit(event, ...payload);
    },
    disconnect(signInIds) {
      // To Socket.IO, no room means every socket.
      if (signInIds.length > 0) io.in(signInIds.map(signInRoom)).disconnectSockets(true);
    },
  };
}

export function socketCourier(io: SocketServer): NoticeCourier {
  return {
    send(signInIds, notice) {
      for (const signInId of signInIds) {
        for (const socket of socketsOfSignIn(io, signInId)) socket.data.notify(notice);
      }
    },
  };
}
