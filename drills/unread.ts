import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import type { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import { shiftDay } from "@domain/days";
import type { Reservation } from "@domain/schemas/records";
import { openVenueAt, type SignedInClient } from "@testing/client";
import { askWithoutReading, listenWithoutReading } from "@testing/deaf-clients";
import { realTomorrow } from "@testing/fixtures";
import { launchServer, LOUNGE_AS_BUILT, throwawayFolder, until } from "@testing/processes";

const MEGABYTE = 1024 * 1024;
/**
 * The cap also counts memory that is only reserved, and cut replies until the collector comes, which
 * together reach 500 MB. Keeping the lists of even the quick drill would take 1,100.
 */
const MEMORY_CAP_MB = 768;
const ROWS = 6000;
const DAYS = 92;
const SILENCE_MS = 33_000;
const DEAF_SOCKETS = 10;

function repeat<Result>(
  count: number,
  step: (index: number) => Promise<Result>
): Promise<Result[]> {
  const inTurn = pLimit(32);
  return Promise.all(Array.from({ length: count }, (_, index) => inTurn(step, index)));
}

/** A paused socket learns of its end only by writing, which an open one counts as a sign of life. */
async function assertCutInSilence(socket: Socket): Promise<void> {
  for (let round = 0; round < 3 && !socket.destroyed; round++) {
    await sleep(SILENCE_MS);
    for (let probe = 0; probe < 5 && !socket.destroyed; probe++) {
      socket.write("\r\n");
      await sleep(100);
    }
  }
  assert(socket.destroyed, "An unread reply was kept");
}

async function askForListsUnread(
  client: SignedInClient,
  path: string,
  rounds: number
): Promise<number> {
  const sockets = [];
  for (let round = 0; round < rounds; round++) {
    for (const encoding of ["identity", "gzip"]) {
      for (const count of [1, 8, 200]) {
        sockets.push(await askWithoutReading(client, path, { count, encoding }));
      }
    }
    await client.ask("GET /health");
  }
  for (const socket of sockets) socket.destroy();
  return sockets.length;
}

export async function unreadDrill(rounds: number): Promise<string> {
  const capped = ["prlimit", `--data=${MEMORY_CAP_MB * MEGABYTE}`, ...LOUNGE_AS_BUILT];
  const server = await launchServer(capped, { DATA_DIR: throwawayFolder(), RATE_LIMIT: "0" });
  const owner = await openVenueAt(server.url);
  const staff = await owner.hire("staff");
  const from = realTomorrow();
  const book = (index: number): Promise<Reservation> =>
    owner.book({ date: shiftDay(from, index % DAYS), note: "🎲".repeat(400) });
  const path = `/reservations?from=${from}&to=${shiftDay(from, DAYS - 1)}`;

  const listeners = await repeat(DEAF_SOCKETS, () => listenWithoutReading(staff));
  await repeat(ROWS, book);
  const explain = async (cause: unknown): Promise<never> => {
    const exitCode = await server.stop();
    throw new Error(`The server ended with ${exitCode}, and said:\n${server.output()}`, { cause });
  };
  const connections = await askForListsUnread(staff, path, rounds).catch(explain);
  const list = await owner.ask<Reservation[]>(`GET ${path}`).catch(explain);
  assert.equal(list.length, ROWS);

  await assertCutInSilence(await askWithoutReading(staff, path));
  await until(() => listeners.every(({ destroyed }) => destroyed));

  const status = readFileSync(`/proc/${server.child.pid}/status`, "utf8");
  const peakMb = Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
  assert.equal(await server.stop(), 0, server.output());
  const listMb = (Buffer.byteLength(JSON.stringify(list)) / MEGABYTE).toFixed(0);
  return (
    `${connections} connections asked for ${listMb} MB lists and read nothing; a lone one and ` +
    `${DEAF_SOCKETS} deaf sockets were cut; at most ${peakMb} MB, under a cap of ${MEMORY_CAP_MB}`
  );
}
