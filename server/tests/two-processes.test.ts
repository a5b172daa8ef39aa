import { describe, expect, onTestFinished, test } from "vitest";
import { ONE_MINUTE_MS } from "@domain/days";
import { isoOf } from "@domain/venue-time";
import { SignedInClient } from "@testing/client";
import { guest, OWNER, realTomorrow } from "@testing/fixtures";
import { emptyDatabase, queryPostgres, throwawayPostgres } from "@testing/postgres";
import { until } from "@testing/processes";
import { runLounge, serveLounge } from "@testing/vitest/command";
import { allowNotifications, listen, outcome, POSTGRES_URL } from "@testing/vitest/lounge";

/** Starts two processes together on an empty database. The admin uses one, a colleague the other. */
async function twoProcesses(role, serverUrl = POSTGRES_URL) {
  const DATABASE_URL = await emptyDatabase(serverUrl);
  const servers = await Promise.all([serveLounge({ DATABASE_URL }), serveLounge({ DATABASE_URL })]);
  const admin = await servers[0].nobody.signUp(OWNER);
  const colleague = new SignedInClient(
    servers[1].url,
    await allowNotifications(await admin.hire(role))
  );
  return { servers, admin, colleague, query: (query) => queryPostgres(DATABASE_URL, query) };
}

describe.runIf(POSTGRES_URL)("two processes on one PostgreSQL", () => {
  const tomorrow = { date: realTomorrow() };

  test("share events, notifications, role changes and removals", async () => {
    const { servers, admin, colleague } = await twoProcesses("staff");
    const device = await listen(colleague);
    const reservation = await admin.book({ ...tomorrow, note: "🎲".repeat(500) });
    expect(await device.hears("reservation:changed")).toEqual([
      { id: reservation.id, reservation },
    ]);
    expect(await device.hears("notification")).toMatchObject([{ kind: "new", reservation }]);

    await admin.ask(`PATCH /members/${colleague.member.id}`, { role: "coadmin" });
    expect(await device.hears("member:changed")).toContainEqual({ id: colleague.member.id });
    expect(await outcome(colleague.send("POST /reservations", guest(tomorrow)))).toBe("201");

    await admin.ask(`DELETE /members/${colleague.member.id}`);
    await until(() => device.socket.disconnected);
    expect(await outcome(colleague.send("GET /venue"))).toBe("401 unauthenticated");
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  });

  test("drop the devices that have missed a change, and shut out a removed member", async () => {
    const { admin, colleague, query } = await twoProcesses("staff");
    const options = { reconnection: true, reconnectionDelay: 50 };
    const [device, removed] = [await listen(admin, options), await listen(colleague, options)];
    const firstConnection = device.socket.id;
    const refusal = new Promise((resolve) => removed.socket.on("connect_error", resolve));
    // What a third process leaves behind when it dies between its commit and its event.
    await query(`update venues set changes = changes + 1;
      update members set status = 'removed' where id = '${colleague.member.id}'`);
    expect((await refusal).message).toBe("unauthenticated");
    await until(() => device.socket.connected && device.socket.id !== firstConnection);
    const { id } = await admin.book(tomorrow);
    expect(await device.hears("reservation:changed")).toMatchObject([{ id }]);
    expect(removed.heard("reservation:changed")).toEqual([]);
  });

  test("send each reminder once", async () => {
    const { colleague, query } = await twoProcesses("coadmin");
    const device = await listen(colleague);
    const booked = await Promise.all(Array.from({ length: 40 }, () => colleague.book(tomorrow)));
    // These processes run on the real clock, so the reservations are brought to it.
    await query(`update reservations set "startsAt" = '${isoOf(Date.now() + 29 * ONE_MINUTE_MS)}'`);
    await device.hears("notification", booked.length);
    await until(async () => (await query("select key from notifications")).length === 0);
    await device.catchUp();
    const reminded = device.heard("notification").map(({ reservation }) => reservation.id);
    expect(reminded.sort()).toEqual(booked.map(({ id }) => id).sort());
  });

  test("keep one admin when two demote each other at once", async () => {
    const { admin, colleague, query } = await twoProcesses("admin");
    const setRole = (by, { member }, role) => by.send(`PATCH /members/${member.id}`, { role });
    for (let round = 0; round < 20; round++) {
      const [first] = await Promise.all([
        setRole(admin, colleague, "staff"),
        setRole(colleague, admin, "staff"),
      ]);
      expect(await query("select id from members where role = 'admin'")).toHaveLength(1);
      await (first.status === 200
        ? setRole(admin, colleague, "admin")
        : setRole(colleague, admin, "admin"));
    }
  });

  test(
    "survive a restart of the database, after which devices catch up",
    { timeout: 120_000 },
    async () => {
      const postgres = await throwawayPostgres();
      onTestFinished(() => postgres.remove());
      const { servers, admin, colleague } = await twoProcesses("staff", postgres.url);
      const device = await listen(colleague, { reconnection: true, reconnectionDelay: 100 });
      const firstConnection = device.socket.id;

      await postgres.stop();
      expect(await outcome(admin.send("POST /reservations", guest(tomorrow)))).toBe(
        "503 unavailable"
      );
      expect(await outcome(colleague.send("GET /health"))).toBe("503 unavailable");
      expect((await runLounge(["serve"], { DATABASE_URL: postgres.url })).output).toMatch(
        /^The database at DATABASE_URL cannot be opened.*$/
      );
      await postgres.start();

      const missed = await admin.book(tomorrow);
      await until(() => device.socket.connected && device.socket.id !== firstConnection);
      expect((await device.hears("notification"))[0].reservation).toEqual(missed);
      // While its process is not listening yet, a device is dropped in place of each event.
      await until(async () => {
        const connection = await until(() => device.socket.id);
        const next = await admin.book(tomorrow);
        const isHeard = () => device.heard("reservation:changed").some(({ id }) => id === next.id);
        await until(() => isHeard() || device.socket.id !== connection);
        return isHeard();
      });
      expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
    }
  );
});
