import type { RefusalCode } from "@domain/errors";
import type { Notice } from "@domain/notices";
import {
  joinRooms,
  socketsOfSignIn,
  type DeviceSocket,
  type SocketServer,
} from "@server/infrastructure/realtime/sockets";
import type { Context } from "@server/services/context";
import { missedNotices, settleNotice } from "@server/services/notices";
import { callerOf, type Caller } from "@server/services/sign-ins";
import type { Settings } from "@server/settings";

const SOCKETS_PER_SIGN_IN = 20;

async function callerOfSocket(context: Context, socket: DeviceSocket): Promise<Caller | null> {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === "string" ? callerOf(context, token) : null;
}

/** A notice that is stored while a device connects reaches it both live and as a missed one. */
function notifyingOnce(
  context: Context,
  socket: DeviceSocket,
  caller: Caller
): (notice: Notice) => void {
  const underWay = new Set<string>();
  return (notice) => {
    if (underWay.has(notice.key)) return;
    underWay.add(notice.key);
    socket.emit("notification", notice, () => {
      settleNotice(context, caller, notice.key).then(
        () => underWay.delete(notice.key),
        context.report
      );
    });
  };
}

async function welcome(context: Context, socket: DeviceSocket): Promise<void> {
  joinRooms(socket);
  // A sign-in that ended during the handshake found no socket in its room to close.
  const caller = await callerOfSocket(context, socket);
  if (!caller) return void socket.disconnect(true);
  for (const notice of await missedNotices(context, caller)) socket.data.notify(notice);
}

export function socketRoute(io: SocketServer, context: Context, { rateLimit }: Settings): void {
  async function refusalOf(socket: DeviceSocket): Promise<RefusalCode | null> {
    const caller = await callerOfSocket(context, socket);
    if (!caller) return "unauthenticated";
    const isCrowded =
      rateLimit > 0 && socketsOfSignIn(io, caller.signInId).length >= SOCKETS_PER_SIGN_IN;
    if (isCrowded) return "rate_limited";
    const { signInId, venueId } = caller;
    socket.data = { signInId, venueId, notify: notifyingOnce(context, socket, caller) };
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
