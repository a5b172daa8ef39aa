import { once } from "node:events";
import Fastify from "fastify";
import { expect, onTestFinished, test } from "vitest";
import { OPEN_REQUESTS_PER_CONNECTION } from "@server/http/connections";
import { boundUnreadReplies, UNREAD_REPLY_BYTES } from "@server/http/unread-replies";
import { attachSockets } from "@server/infrastructure/realtime/sockets";
import { dropUnreadSockets } from "@server/infrastructure/realtime/unread-events";
import { Client, connected } from "@testing/client";
import { askWithoutReading, listenWithoutReading } from "@testing/deaf-clients";
import { until } from "@testing/processes";
import { openLounge } from "@testing/vitest/lounge";

function bareApp() {
  const app = Fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  return app;
}

test("past the limit, unread replies cost the sign-in that holds most its oldest", async () => {
  const app = bareApp();
  boundUnreadReplies(app);
  const quarter = Buffer.alloc(UNREAD_REPLY_BYTES / 4);
  const asked = [];
  app.get("/", async (request) => {
    request.caller = { sessionId: request.headers.authorization };
    asked.push(request.raw.socket);
    return quarter;
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  for (const [index, name] of ["slow", "deaf", "deaf", "deaf", "deaf", "deaf"].entries()) {
    const socket = await askWithoutReading(new Client(url, name), "/");
    onTestFinished(() => void socket.destroy());
    await until(() => asked[index]);
  }
  expect(asked.map(({ destroyed }) => destroyed)).toEqual([false, true, true, false, false, false]);
  for (let round = 0; round < 5; round++) {
    expect((await (await fetch(url)).arrayBuffer()).byteLength).toBe(quarter.length);
  }
  expect(asked[0].destroyed).toBe(false);
});

test("reads sent in a row are worked out as their replies are taken", async () => {
  const app = bareApp();
  boundUnreadReplies(app);
  let workedOut = 0;
  app.get("/", async () => Buffer.alloc(UNREAD_REPLY_BYTES / 4, ++workedOut));
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const socket = await askWithoutReading(new Client(url), "/", { count: 6 });
  onTestFinished(() => void socket.destroy());
  expect(await until(() => workedOut)).toBe(1);
  socket.resume();
  await until(() => socket.bytesRead > 1.5 * UNREAD_REPLY_BYTES);
  expect(workedOut).toBe(6);
});

test("a connection that piles requests up is cut, and others go on", async () => {
  const { admin } = await openLounge();
  const socket = await askWithoutReading(admin, "/venue", {
    count: OPEN_REQUESTS_PER_CONNECTION + 1,
  });
  let heard = "";
  socket.on("data", (bytes) => (heard += bytes)).resume();
  await until(() => socket.destroyed);
  expect(heard).toBe("");
  expect((await admin.ask("GET /venue")).name).toBe("Lale Lounge");
});

test("a socket that takes no events is dropped, and one that takes them stays", async () => {
  const app = bareApp();
  const io = attachSockets(app.server);
  dropUnreadSockets(io);
  const client = new Client(await app.listen({ host: "127.0.0.1", port: 0 }), "token");
  const deaf = await listenWithoutReading(client);
  const awake = client.socket();
  onTestFinished(() => void [deaf.destroy(), awake.close()]);
  await connected(awake);
  const [deafOnServer] = io.of("/").sockets.values();
  for (let sent = 0; deafOnServer.conn.readyState === "open" && sent < 500; sent++) {
    io.emit("news", "x".repeat(100_000));
    await once(awake, "news");
  }
  expect(deafOnServer.connected).toBe(false);
  expect(awake.connected).toBe(true);
});
