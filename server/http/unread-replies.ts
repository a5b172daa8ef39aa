import type { Socket } from "node:net";
import { Readable } from "node:stream";
import type { FastifyInstance, FastifyReply } from "fastify";
import { ONE_MINUTE_MS } from "@domain/days";

export const UNREAD_REPLY_BYTES = 64 * 1024 * 1024;
/** Node looks for progress this often, so a stalled reply is cut within twice the time. */
const PROGRESS_EVERY_MS = 15_000;
/** Node also counts what the client sends as progress, so there is a last moment too. */
const LONGEST_REPLY_MS = 5 * ONE_MINUTE_MS;
/** The system's own buffer takes a reply of this size at once. */
const SMALL_REPLY_BYTES = 8 * 1024;

interface Backlog {
  bytes: number;
  reader: string | undefined;
}

function sizeOf(payload: unknown): number {
  return typeof payload === "string" || payload instanceof Uint8Array ? payload.length : 0;
}

function cutWhenStalled({ raw }: FastifyReply, socket: Socket): void {
  const deadline = setTimeout(() => socket.destroy(), LONGEST_REPLY_MS).unref();
  raw.setTimeout(PROGRESS_EVERY_MS).on("close", () => clearTimeout(deadline));
}

/** The longest waiting connection of the sign-in that holds most, so that it alone pays. */
function worstOf(backlogs: Map<Socket, Backlog>): Socket | undefined {
  const held = new Map<Backlog["reader"], number>();
  for (const { reader, bytes } of backlogs.values())
    held.set(reader, bytes + (held.get(reader) ?? 0));
  const most = Math.max(...held.values());
  return [...backlogs].find(([, { reader }]) => held.get(reader) === most)?.[0];
}

/**
 * Bounds the memory of replies that clients have not taken yet. It has to be added before the
 * routes, so that it sees each reply before compression turns it into a stream.
 */
export function boundUnreadReplies(app: FastifyInstance): void {
  const backlogs = new Map<Socket, Backlog>();
  /** Cut, but their memory is free only at the end of this turn of the event loop. */
  const closing = new Set<Socket>();
  let total = 0;

  function release(socket: Socket, bytes = Infinity): void {
    const backlog = backlogs.get(socket);
    if (!backlog) return;
    const released = Math.min(bytes, backlog.bytes);
    total -= released;
    backlog.bytes -= released;
    if (backlog.bytes === 0) backlogs.delete(socket);
  }

  function hold(socket: Socket, bytes: number, reader?: string): void {
    backlogs.set(socket, { reader, bytes: bytes + (backlogs.get(socket)?.bytes ?? 0) });
    total += bytes;
    // One reply may be larger than the limit, as long as it is alone.
    while (total > UNREAD_REPLY_BYTES && total > bytes) {
      const worst = worstOf(backlogs) ?? socket;
      release(worst);
      closing.add(worst.destroy());
    }
  }

  // A reply that waits behind another on its connection hears nothing of that connection's end.
  app.server.on("connection", (socket: Socket) =>
    socket.on("close", () => {
      release(socket);
      closing.delete(socket);
    })
  );

  // A read is worked out only once its reply can leave, and if somebody is still there to take it.
  app.addHook("preHandler", (request, reply, done) => {
    function proceed(): void {
      if (request.raw.socket.destroyed) reply.hijack();
      else if (!reply.raw.socket) return void reply.raw.once("socket", () => setImmediate(proceed));
      else if (closing.size > 0) return void setImmediate(proceed);
      done();
    }
    if (request.method === "GET") proceed();
    else done();
  });

  app.addHook("onSend", (request, reply, payload, done) => {
    const { socket } = request.raw;
    const bytes = sizeOf(payload);
    const isLarge = bytes > SMALL_REPLY_BYTES;
    if (isLarge || payload instanceof Readable) cutWhenStalled(reply, socket);
    if (isLarge && !socket.destroyed) {
      hold(socket, bytes, request.caller?.sessionId);
      reply.raw.on("close", () => release(socket, bytes));
    }
    done(null, socket.destroyed && isLarge ? null : payload);
  });
}
