import type { RefusalCode } from "@domain/errors";
import type { TeamNotification } from "@domain/notifications";
import {
  joinRooms,
  socketsOfSession,
  type DeviceSocket,
  type SocketServer,
} from "@server/infrastructure/realtime/sockets";
import type { Context } from "@server/services/context";
import {
  missedNotifications,
  settleNotifications,
} from "@server/services/notifications/notifications";
import { callerOf, type Caller } from "@server/services/accounts/sessions";
import type { Settings } from "@server/settings";

const SOCKETS_PER_SESSION = 20;

async function callerOfSocket(context: Context, socket: DeviceSocket): Promise<Caller | null> {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === "string" ? callerOf(context, token) : null;
}

/** A notification that is stored while a device connects reaches it both live and as a missed one. */
function notifyingOnce(
  context: Context,
  socket: DeviceSocket,
  caller: Caller
): (notification: TeamNotification) => void {
  const underWay = new Set<string>();
  const acknowledged: string[] = [];
  async function settle(): Promise<void> {
    const keys = acknowledged.splice(0);
    await settleNotifications(context, caller, keys);
    for (const key of keys) underWay.delete(key);
  }
  return (notification) => {
    if (underWay.has(notification.key)) return;
    underWay.add(notification.key);
    socket.emit("notification", notification, () => {
      if (acknowledged.push(notification.key) === 1)
        setImmediate(() => settle().catch(context.report));
    });
  };
}

async function welcome(context: Context, socket: DeviceSocket): Promise<void> {
  joinRooms(socket);
  // A sign-in that ended during the handshake found no socket in its room to close.
  const caller = await callerOfSocket(context, socket);
  if (!caller) return void socket.disconnect(true);
  for (const notification of await missedNotifications(context, caller))
    socket.data.notify(notification);
}

export function socketRoute(io: SocketServer, context: Context, { rateLimit }: Settings): void {
  async function refusalOf(socket: DeviceSocket): Promise<RefusalCode | null> {
    const caller = await callerOfSocket(context, socket);
    if (!caller) return "unauthenticated";
    const isCrowded =
      rateLimit > 0 && socketsOfSession(io, caller.sessionId).length >= SOCKETS_PER_SESSION;
    if (isCrowded) return "rate_limited";
    const { sessionId, venueId } = caller;
    await context.live.follow(venueId);
    socket.data = { sessionId, venueId, notify: notifyingOnce(context, socket, caller) };
    return null;
  }

  // A client gives up after a refusal, but tries again by itself after a lost connection.
  const dropping =
    (socket: DeviceSocket) =>
    (error: unknown): void => {
      context.report(error);
      socket.conn.close();
    };

  io.use((socket, next) => {
    refusalOf(socket).then((code) => next(code ? new Error(code) : undefined), dropping(socket));
  });
  io.on("connection", (socket) => welcome(context, socket).catch(dropping(socket)));
}
