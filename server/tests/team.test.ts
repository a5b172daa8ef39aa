import { describe, expect, test } from "vitest";
import { guest, OWNER } from "@testing/fixtures";
import { until } from "@testing/processes";
import {
  allowNotifications,
  fieldsOf,
  FRIDAY_LIST,
  listen,
  openLounge,
  outcome,
} from "@testing/vitest/lounge";

const MIA = { email: "mia.k@example.com", role: "staff" };

test("the team lists invited and active members of the own venue, without secrets", async () => {
  const { admin, nobody } = await openLounge();
  await nobody.signUp("rival@example.com");
  await allowNotifications(admin);
  const { code, ...invited } = await admin.ask("POST /members", MIA);
  const { member } = await admin.hire("coadmin");
  await admin.ask(`DELETE /members/${member.id}`);
  expect(invited).toMatchObject({ displayName: "mia.k", status: "invited", authUid: null });
  expect(await admin.ask("GET /members")).toEqual([invited, admin.member]);
});

test("a name is set when inviting or later", async () => {
  const { admin } = await openLounge();
  const { id, displayName } = await admin.ask("POST /members", { ...MIA, displayName: " Mia " });
  expect(displayName).toBe("Mia");
  expect(await admin.ask(`PATCH /members/${id}`, { displayName: "Mia K." })).toMatchObject({
    displayName: "Mia K.",
    role: "staff",
  });
  expect(await admin.ask(`PATCH /members/${id}`, {})).toMatchObject({ displayName: "Mia K." });
});

test("an address is invited once in a venue, and freely in others", async () => {
  const { admin, nobody } = await openLounge();
  const replies = await Promise.all([1, 2, 3].map(() => outcome(admin.send("POST /members", MIA))));
  expect(replies.sort()).toEqual(["201", "409 email_in_use", "409 email_in_use"]);
  expect(await outcome(admin.send("POST /members", { ...MIA, email: OWNER }))).toBe(
    "409 email_in_use"
  );
  const rival = await nobody.signUp("rival@example.com");
  expect((await rival.hire("staff", MIA.email)).venue.id).toBe(rival.venue.id);
});

test("a role change holds from the next request on", async () => {
  const { admin } = await openLounge();
  const staff = await admin.hire("staff");
  await admin.ask(`PATCH /members/${staff.member.id}`, { role: "coadmin" });
  expect(await outcome(staff.send("POST /reservations", guest()))).toBe("201");
  await admin.ask(`PATCH /members/${staff.member.id}`, { role: "staff" });
  expect(await outcome(staff.send("POST /reservations", guest()))).toBe("403 forbidden");
});

test("members set their own toggles, and not their own role", async () => {
  const { admin } = await openLounge();
  const staff = await admin.hire("staff");
  expect(await staff.ask("PATCH /members/me", { notifyCancel: false, pushToken: "abc" })).toEqual({
    ...staff.member,
    notifyCancel: false,
  });
  expect(await fieldsOf(staff.send("PATCH /members/me", { role: "admin" }))).toEqual({
    role: "unknown_field",
  });
  expect(await staff.ask("GET /members/me")).toEqual({ ...staff.member, notifyCancel: false });
});

test("an admin sets any member's toggles, which that member hears of and is notified by", async () => {
  const { admin } = await openLounge();
  const staff = await allowNotifications(await admin.hire("staff"));
  const device = await listen(staff);
  const toggles = { notifyNew: false, notifyReminders: false };
  const changed = await admin.ask(`PATCH /members/${staff.member.id}`, toggles);
  expect(changed).toEqual({ ...staff.member, ...toggles });
  expect(await device.hears("member:changed")).toEqual([{ id: staff.member.id }]);
  await admin.book({ status: "cancelled" });
  expect(await device.notificationKinds()).toEqual(["cancelled"]);
});

test("the setup checklist sees the team and an import, and is dismissed for one admin alone", async () => {
  const { admin } = await openLounge();
  const setupOf = (client) => client.ask("GET /members/me/setup");
  expect(await setupOf(admin)).toEqual({ isDismissed: false, hasTeam: false, hasImport: false });
  const second = await admin.hire("admin");
  await fetch(`${admin.url}/imports`, {
    method: "POST",
    headers: { authorization: `Bearer ${admin.token}`, "content-type": "application/octet-stream" },
    body: "Datum;Uhrzeit;Name;Telefon;Personen\n22.01.2027;20:00;Gül;0171 3920001;4",
  });
  await admin.ask("DELETE /members/me/setup");
  expect(await setupOf(admin)).toEqual({ isDismissed: true, hasTeam: true, hasImport: true });
  expect(await setupOf(second)).toMatchObject({ isDismissed: false });
});

test("staff learn no other member's role or address", async () => {
  const { admin } = await openLounge();
  const staff = await admin.hire("staff");
  const { id } = await admin.setStatus(await admin.book(), "arrived");
  const seen = await Promise.all(
    [FRIDAY_LIST, `GET /reservations/${id}`, "GET /venue"].map((request) => staff.ask(request))
  );
  expect(JSON.stringify(seen)).not.toMatch(/@|admin/);
});

test("removal ends sign-ins and sockets, keeps the name in the history, and allows a new invitation", async () => {
  const { admin } = await openLounge();
  const deniz = await admin.hire("coadmin", "deniz@example.com");
  const { socket } = await listen(deniz);
  const { id } = await deniz.setStatus(await deniz.book(), "arrived");
  await admin.ask(`DELETE /members/${deniz.member.id}`);

  await until(() => socket.disconnected);
  await expect(listen(deniz)).rejects.toThrow("unauthenticated");
  expect((await admin.ask(`GET /reservations/${id}`)).history).toMatchObject([{ byName: "deniz" }]);
  expect(await outcome(admin.send(`POST /members/${deniz.member.id}/code`))).toBe("404 not_found");
  expect((await admin.hire("staff", "deniz@example.com")).member.role).toBe("staff");
  expect(await outcome(deniz.send("GET /venue"))).toBe("401 unauthenticated");
});

describe("the last admin", () => {
  test("is neither downgraded nor removed, and an invited admin does not count", async () => {
    const { admin } = await openLounge();
    await admin.ask("POST /members", { ...MIA, role: "admin" });
    expect(
      await admin.send(`PATCH /members/${admin.member.id}`, { role: "staff", displayName: "Selin" })
    ).toMatchObject({
      status: 422,
      body: { error: "last_admin", message: "At least one admin is required" },
    });
    expect(await outcome(admin.send(`DELETE /members/${admin.member.id}`))).toBe("422 last_admin");
    expect(await admin.ask("GET /members/me")).toEqual(admin.member);
  });

  test("may step down once another is active", async () => {
    const { admin } = await openLounge();
    await admin.hire("admin");
    expect(await outcome(admin.send(`PATCH /members/${admin.member.id}`, { role: "staff" }))).toBe(
      "200"
    );
  });

  test("remains when two admins demote each other at once", async () => {
    const { admin, query } = await openLounge();
    const second = await admin.hire("admin");
    await Promise.all([
      admin.send(`PATCH /members/${second.member.id}`, { role: "staff" }),
      second.send(`PATCH /members/${admin.member.id}`, { role: "staff" }),
    ]);
    expect(await query("select id from members where role = 'admin'")).toHaveLength(1);
  });
});
