import assert from "node:assert/strict";
import { request } from "node:http";
import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import pLimit from "p-limit";
import { connected, openVenueAt, type SignedInClient } from "@testing/client";
import { serveBuilt, throwawayFolder } from "@testing/processes";
import { inspect } from "./audit";
import { spoiled, strayPacket, type RawRequest } from "./malformed-requests";
import { soundRequests } from "./sound-requests";

const SEED = 20_000;
const SHARE_OVER_SOCKETS = 0.2;

function statusOf(url: string, { body = "", headers, ...target }: RawRequest): Promise<number> {
  const sized = { ...headers, "content-length": Buffer.byteLength(body) };
  return new Promise((resolve, reject) => {
    request(url, { ...target, headers: sized }, (reply) =>
      reply.resume().on("end", () => resolve(reply.statusCode ?? 0))
    )
      .on("error", reject)
      .end(body);
  });
}

// The server drops a connection on the first bad packet, so each packet gets its own.
async function sendOverSocket(owner: SignedInClient, packet: string | Uint8Array): Promise<void> {
  const socket = owner.socket();
  await connected(socket);
  socket.io.engine.write(packet);
  await nextTurn();
  socket.close();
}

/** Every row, less a sign-in's last use, which any request moves, and the count of wrong codes. */
function storedData(dataDir: string): string {
  const tables = inspect(dataDir, (db) =>
    db
      .prepare("select name from sqlite_schema where type = 'table' and name != 'signInFailures'")
      .pluck()
      .all()
      .map((name) => db.prepare(`select * from "${name}"`).all())
  );
  return JSON.stringify(tables, (key, value) => (key === "lastUsedAt" ? undefined : value), 1);
}

export async function malformedDrill(count: number): Promise<string> {
  const dataDir = throwawayFolder();
  const server = await serveBuilt(dataDir);
  const owner = await openVenueAt(server.url);
  const routes = await soundRequests(owner);
  const before = { data: storedData(dataDir), log: server.output() };

  const packets = fc.sample(strayPacket, { seed: SEED, numRuns: count * SHARE_OVER_SOCKETS });
  const mostlyWrites = routes.map((route) => ({
    arbitrary: spoiled(route),
    // A process of its own reads each file, which takes a while.
    weight: route.method === "GET" || route.file ? 1 : 4,
  }));
  const requests = fc.sample(fc.noBias(fc.oneof(...mostlyWrites)), {
    seed: SEED,
    numRuns: count - packets.length,
  });
  const inTurn = pLimit(8);
  const tally: Record<number, number> = {};
  async function sendOverHttp(raw: RawRequest): Promise<void> {
    const status = await statusOf(server.url, raw);
    tally[status] = (tally[status] ?? 0) + 1;
    // A read ignores a body and parameters that it has no use for.
    const isRight = status < 500 && (status >= 400 || raw.method === "GET");
    assert(isRight, `${status} for ${JSON.stringify(raw).slice(0, 1000)}`);
  }
  await Promise.all([
    ...packets.map((packet) => inTurn(sendOverSocket, owner, packet)),
    ...requests.map((raw) => inTurn(sendOverHttp, raw)),
  ]).catch((cause: unknown) => {
    throw new Error(`The server said:\n${server.output()}`, { cause });
  });

  assert.deepEqual({ data: storedData(dataDir), log: server.output() }, before);
  assert.equal(await server.stop(), 0);
  return (
    `${requests.length} requests over ${routes.length} routes and ${packets.length} socket ` +
    `messages; no crash and no change; replies ${JSON.stringify(tally)}`
  );
}
