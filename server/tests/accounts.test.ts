import { describe, expect, test } from "vitest";
import { ONE_DAY_MS } from "@domain/days";
import { fridayAt, OWNER, PASSWORD } from "@testing/fixtures";
import { until } from "@testing/processes";
import { FRIDAY_LIST, fieldsOf, listen, openLounge, outcome } from "@testing/vitest/lounge";

const NOON = fridayAt("12:00");
const ILKER = "ilker@example.com";

const trySignIn = (client, email, fields) =>
  outcome(client.send("POST /auth/signin", { email, password: PASSWORD, ...fields }));
const trySignUp = (client, fields) =>
  client.send("POST /auth/signup", {
    email: ILKER,
    password: PASSWORD,
    venueName: "Zwei",
    ...fields,
  });
const inviteIlker = (admin) => admin.ask("POST /members", { email: ILKER, role: "staff" });

describe("signing up", () => {
  test("makes an empty venue in Berlin with its admin", async () => {
    const { admin } = await openLounge();
    expect(admin.venue).toEqual({
      id: expect.any(String),
      name: "Lale Lounge",
      capacityNormal: 0,
      capacityOkey: 0,
      capacityGame: 0,
      stayNormal: null,
      stayOkey: null,
      stayGame: null,
      tableNames: { normal: [], okey: [], game: [] },
      hoursByWeekday: null,
      hoursByDate: [],
      closures: [],
      keepGuestsMonths: null,
      timezone: "Europe/Berlin",
      createdAt: "2027-01-15T11:00:00.000Z",
      version: 1,
    });
    expect(admin.member).toEqual({
      id: expect.any(String),
      venueId: admin.venue.id,
      authUid: expect.any(String),
      email: OWNER,
      displayName: "owner",
      role: "admin",
      status: "active",
      notifyNew: true,
      notifyCancel: true,
      notifyReminders: true,
    });
    expect(await admin.ask("GET /members/me")).toEqual(admin.member);
  });

  test("takes the device's zone, if it exists", async () => {
    const { nobody } = await openLounge();
    expect(await fieldsOf(trySignUp(nobody, { timezone: "Mars/Olympus" }))).toEqual({
      timezone: "unknown_zone",
    });
    const { venue } = await nobody.signUp(ILKER, { timezone: "europe/istanbul" });
    expect(venue.timezone).toBe("Europe/Istanbul");
  });

  test("names each wrong field", async () => {
    const { nobody } = await openLounge();
    const reply = trySignUp(nobody, {
      email: "ilker",
      password: "1234567",
      venueName: " ",
      role: "admin",
    });
    expect(await outcome(reply)).toBe("422 invalid");
    expect(await fieldsOf(reply)).toEqual({
      email: "invalid",
      password: "too_short",
      venueName: "required",
      role: "unknown_field",
    });
  });

  test("gives an address one venue, also when it asks several times at once", async () => {
    const { nobody, query } = await openLounge();
    const replies = await Promise.all(
      [ILKER, " ILKER@example.com", "İlker@Example.com"].map((email) =>
        outcome(trySignUp(nobody, { email }))
      )
    );
    expect(replies.sort()).toEqual(["201", "409 email_in_use", "409 email_in_use"]);
    expect(await query("select id from venues")).toHaveLength(2);
  });

  test("with an address in use leaves its password alone", async () => {
    const { nobody } = await openLounge();
    expect(await outcome(trySignUp(nobody, { email: OWNER, password: "taken over" }))).toBe(
      "409 email_in_use"
    );
    expect(await trySignIn(nobody, OWNER)).toBe("200");
  });

  test("can be closed", async () => {
    const { nobody } = await openLounge({ env: { SIGNUP: "closed" } });
    expect(await outcome(trySignUp(nobody))).toBe("403 signup_closed");
  });

  test("stays open to an address that is only invited", async () => {
    const { admin, nobody } = await openLounge();
    await inviteIlker(admin);
    const { venue } = await nobody.signUp(ILKER);
    expect((await nobody.signIn(ILKER)).venue).toEqual(venue);
  });
});

describe("signing in", () => {
  test("answers a wrong password and an unknown address alike", async () => {
    const { nobody } = await openLounge();
    expect(await trySignIn(nobody, OWNER, { password: "wrong" })).toBe("401 wrong_password");
    expect(await trySignIn(nobody, ILKER)).toBe("401 wrong_password");
  });

  test("tells a removed member with the right password that they have no venue", async () => {
    const { admin, nobody } = await openLounge();
    const { member } = await admin.hire("staff", ILKER);
    await admin.ask(`DELETE /members/${member.id}`);
    expect(await trySignIn(nobody, ILKER)).toBe("403 no_venue");
    expect(await trySignIn(nobody, ILKER, { password: "wrong" })).toBe("401 wrong_password");
    expect(await outcome(trySignUp(nobody))).toBe("201");
  });

  test("lasts until 90 days after its last use", async () => {
    const { admin, nobody, setClock, query } = await openLounge();
    const unused = await nobody.signIn(OWNER);
    setClock(NOON + 90 * ONE_DAY_MS - 1);
    expect(await outcome(admin.send("GET /venue"))).toBe("200");
    await until(
      async () => (await query(`select id from "sessions" where "lastUsedAt" > '2027-04'`)).length
    );
    setClock(NOON + 90 * ONE_DAY_MS);
    expect(await outcome(unused.send("GET /venue"))).toBe("401 unauthenticated");
    setClock(NOON + 179 * ONE_DAY_MS);
    expect(await outcome(admin.send("GET /venue"))).toBe("200");
    await until(
      async () => (await query(`select id from "sessions" where "lastUsedAt" > '2027-07'`)).length
    );
    setClock(NOON + 181 * ONE_DAY_MS);
    expect(await outcome(admin.send("GET /venue"))).toBe("200");
    let days = 181;
    await until(async () => {
      setClock(NOON + (days += 0.01) * ONE_DAY_MS);
      return (await query(`select id from "sessions"`)).length === 1;
    });
  });

  test.each([87, 120, 3650])(
    "and a code outlast a clock that leaps %i days ahead and comes back",
    async (days) => {
      const { admin, nobody, setClock, stop, startAgain } = await openLounge();
      const resting = await admin.hire("staff");
      const { code } = await inviteIlker(admin);
      setClock(NOON + 2 * ONE_DAY_MS + days * ONE_DAY_MS);
      await admin.send("GET /venue");
      await (await nobody.signIn(OWNER)).ask("GET /venue");
      expect(await trySignIn(nobody, ILKER, { code })).toBe("401 wrong_code");
      // The upkeep runs at each start, and a stop waits for it.
      await stop();
      await startAgain();
      await stop();
      setClock(NOON + 2 * ONE_DAY_MS);
      await startAgain();
      for (const member of [admin, resting])
        expect(await outcome(member.send("GET /venue"))).toBe("200");
      expect(await trySignIn(nobody, ILKER, { code })).toBe("200");
    }
  );

  test("ends with signing out, on that device alone", async () => {
    const { admin, nobody } = await openLounge();
    const tablet = await nobody.signIn(OWNER);
    const [leaving, staying] = [await listen(admin), await listen(tablet)];
    expect(await outcome(admin.send("POST /auth/signout"))).toBe("204");
    await until(() => leaving.socket.disconnected);
    expect(await outcome(admin.send("GET /venue"))).toBe("401 unauthenticated");
    await staying.catchUp();
  });

  test("leaves no password, token or code in the database", async () => {
    const { admin, query } = await openLounge();
    const { code } = await inviteIlker(admin);
    const tables = ["accounts", "members", "sessions"];
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => query(`select * from "${table}"`)))
    );
    expect(stored).toContain("$argon2id$");
    for (const secret of [PASSWORD, admin.token, code]) expect(stored).not.toContain(secret);
  });
});

describe("an invitation", () => {
  test("asks for its code once, however the address and the code are typed", async () => {
    const { admin, nobody } = await openLounge();
    const { id, code } = await admin.ask("POST /members", {
      email: "Ilker@Example.com",
      role: "staff",
    });
    expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
    expect(await trySignIn(nobody, ILKER)).toBe("401 code_required");
    const ilker = await nobody.signIn(ILKER, {
      code: ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase(),
    });
    expect(ilker.member).toMatchObject({
      id,
      role: "staff",
      status: "active",
      venueId: admin.venue.id,
    });
    expect(await admin.ask("GET /members")).toHaveLength(2);
    expect(await trySignIn(nobody, ILKER, { code })).toBe("401 wrong_code");
    expect(await trySignIn(nobody, ILKER)).toBe("200");
  });

  test("admits one of two who use its code at once", async () => {
    const { admin, nobody } = await openLounge();
    const { code } = await inviteIlker(admin);
    const replies = await Promise.all([1, 2].map(() => trySignIn(nobody, ILKER, { code })));
    expect(replies.sort()).toEqual(["200", "401 wrong_code"]);
  });

  test.each([
    [7 * ONE_DAY_MS - 1, "200"],
    [7 * ONE_DAY_MS, "401 wrong_code"],
  ])("that is %i ms old gives %s", async (age, expected) => {
    const { admin, nobody, setClock } = await openLounge();
    const { code } = await inviteIlker(admin);
    setClock(NOON + age);
    expect(await trySignIn(nobody, ILKER, { code })).toBe(expected);
  });

  test("refuses a replaced code, a withdrawn one and another address's", async () => {
    const { admin, nobody } = await openLounge();
    const { id, code: replaced } = await inviteIlker(admin);
    const { code } = await admin.ask(`POST /members/${id}/code`);
    expect(await trySignIn(nobody, ILKER, { code: replaced })).toBe("401 wrong_code");
    expect(await trySignIn(nobody, OWNER, { code })).toBe("401 wrong_code");
    await admin.ask(`DELETE /members/${id}`);
    expect(await trySignIn(nobody, ILKER, { code })).toBe("401 wrong_code");
    expect(await trySignIn(nobody, ILKER)).toBe("401 wrong_password");
  });

  test("keeps its code when the chosen password is too short", async () => {
    const { admin, nobody } = await openLounge();
    const { code } = await inviteIlker(admin);
    expect(await trySignIn(nobody, ILKER, { code, password: "1234567" })).toBe("422 invalid");
    expect(await trySignIn(nobody, ILKER, { code, password: "12345678" })).toBe("200");
  });

  test("takes in someone who signed up by mistake, but only with their own password", async () => {
    const { admin, nobody, query } = await openLounge();
    const mistaken = await nobody.signUp(ILKER);
    const { code } = await inviteIlker(admin);
    expect(await trySignIn(nobody, ILKER, { code, password: "taken over" })).toBe(
      "409 email_in_use"
    );
    expect(await trySignIn(nobody, ILKER, { password: "taken over" })).toBe("401 wrong_password");
    expect((await nobody.signIn(ILKER, { code })).venue.id).toBe(admin.venue.id);
    expect(await query("select id from venues")).toEqual([{ id: admin.venue.id }]);
    expect(await outcome(mistaken.send("GET /venue"))).toBe("401 unauthenticated");
  });

  test.each([
    ["a reservation", (owner) => owner.book()],
    ["another member", (owner) => owner.hire("staff")],
  ])("never deletes a venue with %s", async (_, use) => {
    const { admin, nobody } = await openLounge();
    const ilker = await nobody.signUp(ILKER);
    await use(ilker);
    const { code } = await inviteIlker(admin);
    expect(await trySignIn(nobody, ILKER, { code })).toBe("409 email_in_use");
    expect(await outcome(ilker.send(FRIDAY_LIST))).toBe("200");
  });
});

test("a new code sets a forgotten password and ends the other sign-ins", async () => {
  const { admin, nobody } = await openLounge();
  const lostPhone = await admin.hire("staff", ILKER);
  const { socket } = await listen(lostPhone);
  const { code } = await admin.ask(`POST /members/${lostPhone.member.id}/code`);
  expect(await outcome(lostPhone.send("GET /venue"))).toBe("200");

  const newPhone = await nobody.signIn(ILKER, { code, password: "a new password" });
  await until(() => socket.disconnected);
  expect(newPhone.member).toEqual(lostPhone.member);
  expect(await outcome(lostPhone.send("GET /venue"))).toBe("401 unauthenticated");
  expect(await trySignIn(nobody, ILKER)).toBe("401 wrong_password");
  expect(await trySignIn(nobody, ILKER, { password: "a new password" })).toBe("200");
});
