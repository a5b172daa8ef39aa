import assert from "node:assert/strict";
import { shiftDay } from "@domain/days";
import { SERIES_WEEKS } from "@domain/limits";
import { connected, openVenueAt, SignedInClient } from "@testing/client";
import { guest, realTomorrow } from "@testing/fixtures";
import { queryPostgres, throwawayPostgres } from "@testing/postgres";
import { serveBuilt, throwawayFolder, until } from "@testing/processes";

// The events of one write go through this table when they are too large for a NOTIFY.
const REFUSE_LARGE_EVENTS = "alter table socket_io_attachments add check (false) not valid";

/** One of two processes commits a weekly round, and PostgreSQL refuses to carry its events. */
export async function lostEventDrill(): Promise<string> {
  const postgres = await throwawayPostgres();
  const serve = (): ReturnType<typeof serveBuilt> =>
    serveBuilt(throwawayFolder(), { DATABASE_URL: postgres.url });
  const [writing, listening] = await Promise.all([serve(), serve()]);
  const owner = await openVenueAt(writing.url);
  const reader = new SignedInClient(listening.url, owner);
  const socket = reader.socket({ reconnection: true, reconnectionDelay: 100 });
  try {
    await connected(socket);
    let [heard, shown] = [0, 0];
    socket.on("reservation:changed", () => heard++);
    socket.on("connect", async () => (shown = (await reader.list(realTomorrow())).length));

    await queryPostgres(postgres.url, REFUSE_LARGE_EVENTS);
    const { date, ...fields } = guest({ date: realTomorrow() });
    const dates = Array.from({ length: SERIES_WEEKS.max }, (_, week) => shiftDay(date, 7 * week));
    await owner.ask("POST /series", { ...fields, dates });
    const committedAt = performance.now();
    await until(() => shown === 1);
    const seconds = (performance.now() - committedAt) / 1000;
    assert.equal(heard, 0, "The events were meant to be lost.");
    return `a device on the other process showed the booking ${seconds.toFixed(1)} s after its lost event`;
  } finally {
    socket.close();
    await Promise.all([writing.stop(), listening.stop()]);
    await postgres.remove();
  }
}
