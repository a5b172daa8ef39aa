import { expect, test } from "vitest";
import { Client } from "@testing/client";
import { until } from "@testing/processes";
import { allowNotifications, FRIDAY_LIST, listen, openLounge } from "@testing/vitest/lounge";

test.each(["websocket", "polling"])(
  "each change of a reservation reaches a second device over %s",
  async (transport) => {
    const { admin } = await openLounge();
    const device = await listen(await admin.hire("staff"), { transports: [transport] });
    const booked = await admin.book();
    const steps = [
      () => booked,
      () => admin.edit(booked, { partySize: 2 }),
      () => admin.setStatus(booked, "cancelled"),
      () => admin.ask(`DELETE /reservations/${booked.id}`).then(() => null),
    ];
    for (const [index, step] of steps.entries()) {
      const reservation = await step();
      expect((await device.hears("reservation:changed", index + 1)).at(-1)).toEqual({
        id: booked.id,
        reservation,
      });
    }
  }
);

test("a change of the venue carries the venue", async () => {
  const { admin } = await openLounge();
  const device = await listen(admin);
  const venue = await admin.ask("PATCH /venue", { capacityOkey: 2 });
  expect(await device.hears("venue:changed")).toEqual([{ id: venue.id, venue }]);
});

test("a member's invitation, joining, toggle, role and removal carry only the id, and a push token nothing", async () => {
  const { admin } = await openLounge();
  const device = await listen(admin);
  const staff = await allowNotifications(await admin.hire("staff"));
  const { id } = staff.member;
  await staff.ask("PATCH /members/me", { notifyNew: false });
  await admin.ask(`PATCH /members/${id}`, { role: "coadmin" });
  await admin.ask(`DELETE /members/${id}`);
  await admin.book();
  await device.hears("reservation:changed");
  expect(await device.hears("member:changed", 5)).toEqual(Array(5).fill({ id }));
});

test("a refused write and a status that stays announce nothing", async () => {
  const { admin } = await openLounge();
  const device = await listen(admin);
  await admin.setStatus(await admin.book(), "not_arrived");
  await admin.send(`DELETE /members/${admin.member.id}`);
  await device.catchUp();
  expect(await device.hears("reservation:changed")).toHaveLength(1);
  expect(device.heard("member:changed")).toHaveLength(1);
});

test("a device cannot choose another venue's room", async () => {
  const { admin, nobody } = await openLounge();
  const rival = await allowNotifications(await nobody.signUp("rival@example.com"));
  const room = `venue:${admin.venue.id}`;
  const device = await listen(rival, {
    auth: { token: rival.token, room, venueId: admin.venue.id },
  });
  device.socket.emit("join", room);
  await device.catchUp();
  await admin.book();
  expect(await device.notificationKinds()).toEqual([]);
  expect(device.heard("reservation:changed")).toEqual([]);
});

test.each([undefined, "", "made-up", { $ne: null }])("the token %o is refused", async (token) => {
  const { nobody } = await openLounge();
  await expect(listen(new Client(nobody.url, token))).rejects.toThrow("unauthenticated");
});

test("a device reconnects by itself after a restart, finds the data, and is live again", async () => {
  const { admin, stop, startAgain } = await openLounge();
  const device = await listen(admin, { reconnection: true, reconnectionDelay: 50 });
  const before = await admin.book();
  await device.hears("reservation:changed");
  await stop();
  await until(() => device.socket.disconnected);
  await startAgain();
  await until(() => device.socket.connected);
  expect(await admin.ask(FRIDAY_LIST)).toEqual([before]);
  const after = await admin.book();
  expect((await device.hears("reservation:changed", 2))[1].reservation).toEqual(after);
});
