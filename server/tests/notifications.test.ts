import { describe, expect, test } from "vitest";
import { ONE_HOUR_MS } from "@domain/days";
import { notificationKey } from "@domain/notifications";
import { fridayAt, OWNER } from "@testing/fixtures";
import { until } from "@testing/processes";
import { allowNotifications, listen, openLounge } from "@testing/vitest/lounge";

async function withColleague() {
  const lounge = await openLounge();
  const staff = await allowNotifications(await lounge.admin.hire("staff"), "the-phone");
  const allSettled = () =>
    until(async () => (await lounge.query("select key from notifications")).length === 0);
  return { ...lounge, staff, allSettled };
}

const kindsOnReturn = async (client) => (await listen(client)).notificationKinds();

describe("a connected device", () => {
  test("is told of a new and a cancelled reservation, and of nothing else", async () => {
    const { admin, staff } = await withColleague();
    const device = await listen(staff);
    const booked = await admin.book();
    await admin.edit(booked, { partySize: 2 });
    await admin.setStatus(booked, "arrived");
    const cancelled = await admin.setStatus(booked, "cancelled");
    await admin.setStatus(booked, "cancelled");
    await admin.ask(`DELETE /reservations/${booked.id}`);
    await device.catchUp();
    expect(device.heard("notification")).toEqual([
      { key: notificationKey("new", booked), kind: "new", reservation: booked },
      { key: notificationKey("cancelled", cancelled), kind: "cancelled", reservation: cancelled },
    ]);
  });

  test("is told once of a reservation that was saved twice", async () => {
    const { admin, staff } = await withColleague();
    const device = await listen(staff);
    const { id } = await admin.book();
    await admin.book({ id });
    expect(await device.notificationKinds()).toEqual(["new"]);
  });

  test("is told on each of a member's devices, and on none of the author's", async () => {
    const { admin, staff, nobody } = await withColleague();
    const others = [await nobody.signIn(staff.member.email), admin, await nobody.signIn(OWNER)];
    const devices = [await listen(staff)];
    for (const client of others) devices.push(await listen(await allowNotifications(client)));
    await admin.setStatus(await admin.book(), "cancelled");
    const kinds = [];
    for (const device of devices) kinds.push(await device.notificationKinds());
    expect(kinds).toEqual([["new", "cancelled"], ["new", "cancelled"], [], []]);
  });

  test.each([
    [{ notifyNew: false }, ["cancelled"]],
    [{ notifyCancel: false }, ["new"]],
    [{ notifyReminders: false }, ["new", "cancelled"]],
    [{ pushToken: null }, []],
  ])("with %o is told %o", async (choice, kinds) => {
    const { admin, staff } = await withColleague();
    await staff.ask("PATCH /members/me", choice);
    const device = await listen(staff);
    await admin.setStatus(await admin.book(), "cancelled");
    expect(await device.notificationKinds()).toEqual(kinds);
  });

  test("is told from the moment that it registers a token", async () => {
    const { admin } = await openLounge();
    const staff = await admin.hire("staff");
    const device = await listen(staff);
    const booked = await admin.book();
    await allowNotifications(staff);
    await admin.setStatus(booked, "cancelled");
    expect(await device.notificationKinds()).toEqual(["cancelled"]);
  });
});

describe("a shared phone", () => {
  test("is silent once a member with the toggles off has taken it over", async () => {
    const { admin, staff, query } = await withColleague();
    await admin.book();
    await staff.ask("POST /auth/signout");
    const next = await admin.hire("coadmin");
    await next.ask("PATCH /members/me", { pushToken: "the-phone", notifyNew: false });
    await admin.book();
    expect(await kindsOnReturn(next)).toEqual([]);
    expect(await query("select key from notifications")).toEqual([]);
  });

  test("belongs to the sign-in that registered its token last", async () => {
    const { admin, staff } = await withColleague();
    await admin.book();
    const next = await allowNotifications(await admin.hire("coadmin"), "the-phone");
    await admin.book();
    expect(await kindsOnReturn(staff)).toEqual([]);
    expect(await (await listen(next)).hears("notification")).toHaveLength(1);
  });
});

describe("a device that was away", () => {
  test("gets a notification after a restart, with the same key and the current record, until it acknowledges", async () => {
    const { admin, staff, stop, startAgain, allSettled } = await withColleague();
    const distracted = await listen(staff, { acknowledge: false });
    const booked = await admin.book();
    const [{ key }] = await distracted.hears("notification");
    const reservation = await admin.edit(booked, { time: "21:00" });
    await stop();
    await startAgain();
    await allowNotifications(staff, "the-phone");
    expect(await (await listen(staff)).hears("notification")).toEqual([
      { key, kind: "new", reservation },
    ]);
    await allSettled();
    expect(await kindsOnReturn(staff)).toEqual([]);
  });

  test.each([
    [[], ["new"]],
    [["cancelled"], ["cancelled"]],
    [["cancelled", "not_arrived"], ["new"]],
    [["cancelled", "not_arrived", "cancelled"], ["cancelled"]],
  ])("after the statuses %o is told %o", async (statuses, kinds) => {
    const { admin, staff } = await withColleague();
    const booked = await admin.book();
    for (const status of statuses) await admin.setStatus(booked, status);
    const device = await listen(staff);
    await device.hears("notification");
    expect(await device.notificationKinds()).toEqual(kinds);
  });

  test("is told nothing of a deleted reservation", async () => {
    const { admin, staff } = await withColleague();
    await admin.ask(`DELETE /reservations/${(await admin.book()).id}`);
    expect(await kindsOnReturn(staff)).toEqual([]);
  });

  test("gets a notification for 12 hours, after which it is pruned", async () => {
    const { admin, staff, setClock, allSettled } = await withColleague();
    await admin.book({ date: "2027-01-20" });
    setClock(fridayAt("12:00") + 12 * ONE_HOUR_MS);
    await (await listen(staff, { acknowledge: false })).hears("notification");
    setClock(fridayAt("12:00") + 12 * ONE_HOUR_MS + 1);
    expect(await kindsOnReturn(staff)).toEqual([]);
    setClock(fridayAt("12:00") + 13 * ONE_HOUR_MS);
    await allSettled();
  });
});
