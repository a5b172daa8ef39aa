import { expect, onTestFinished, test } from "vitest";
import { Client } from "@testing/client";
import { fridayAt, OWNER, PASSWORD } from "@testing/fixtures";
import { TestServer } from "@testing/server";
import { listen, openLounge, outcome, POSTGRES_URL } from "@testing/vitest/lounge";

async function tally(count, request) {
  const counts = {};
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => outcome(request(index)))
  );
  for (const seen of outcomes) counts[seen] = (counts[seen] ?? 0) + 1;
  return counts;
}

const signIn = (client, fields, from = "192.0.2.1") =>
  client.send(
    "POST /auth/signin",
    { email: OWNER, password: PASSWORD, ...fields },
    { "x-forwarded-for": from }
  );

test("each sign-in has its own requests a minute", async () => {
  const { admin, nobody } = await openLounge({ env: { RATE_LIMIT: "5" } });
  const tablet = await nobody.signIn(OWNER);
  expect(await tally(6, () => admin.send("GET /venue"))).toEqual({ 200: 5, "429 rate_limited": 1 });
  const { headers } = await admin.send("GET /members");
  expect(Number(headers.get("retry-after"))).toSatisfy((seconds) => seconds > 0 && seconds <= 60);
  expect(await outcome(tablet.send("GET /venue"))).toBe("200");
});

test("made-up tokens share their address's limit", async () => {
  const { admin, nobody } = await openLounge({ env: { RATE_LIMIT: "5" } });
  const guess = (index) =>
    nobody.send("GET /venue", undefined, { authorization: `Bearer ${index}` });
  expect(await tally(6, guess)).toEqual({ "401 unauthenticated": 4, "429 rate_limited": 2 });
  expect(await outcome(admin.send("GET /venue"))).toBe("200");
});

test("an e-mail gets 10 wrong passwords and 10 wrong codes from one address, also in a burst", async () => {
  const { admin, nobody, setClock } = await openLounge({ env: { RATE_LIMIT: "0" } });
  const { member } = await admin.hire("staff");
  expect(await tally(12, () => signIn(nobody))).toEqual({ 200: 12 });
  expect(await tally(12, () => signIn(nobody, { code: "AAAAAAAA" }))).toEqual({
    "401 wrong_code": 10,
    "429 rate_limited": 2,
  });
  expect(await tally(20, () => signIn(nobody, { password: "wrong" }))).toEqual({
    "401 wrong_password": 10,
    "429 rate_limited": 10,
  });
  const refused = await signIn(nobody);
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "900"]);
  expect(await outcome(signIn(nobody, { email: member.email }))).toBe("200");
  setClock(fridayAt("12:15"));
  expect(await outcome(signIn(nobody))).toBe("200");
});

test("a fresh code works after any wrong guesses, and so does the password that it sets", async () => {
  const { admin, nobody } = await openLounge();
  const { id, email } = (await admin.hire("staff")).member;
  await tally(11, () => signIn(nobody, { email, code: "AAAAAAAA" }));
  const { code } = await admin.ask(`POST /members/${id}/code`);
  await tally(11, () => signIn(nobody, { email, password: "wrong" }));
  expect(await outcome(signIn(nobody, { email, code }))).toBe("200");
  expect(await outcome(signIn(nobody, { email }))).toBe("200");
});

test("another venue's admin gets no more guesses at a password by issuing new codes", async () => {
  const { nobody } = await openLounge();
  const rival = await nobody.signUp("rival@example.com");
  const { id, code } = await rival.ask("POST /members", { email: OWNER, role: "staff" });
  expect(await tally(10, () => signIn(nobody, { code, password: "a wrong guess" }))).toEqual({
    "409 email_in_use": 10,
  });
  const fresh = await rival.ask(`POST /members/${id}/code`);
  expect(await outcome(signIn(nobody, fresh))).toBe("429 rate_limited");
});

test("an address gets 100 failures in all, while the team that shares it works on and signs in", async () => {
  const { admin, nobody, query } = await openLounge();
  const { email, code } = await admin.ask("POST /members", { email: "mia@x.de", role: "staff" });
  const burst = tally(110, (index) => signIn(nobody, { email: `${index}@example.com` }));
  expect(await Promise.race([burst, outcome(admin.send("GET /venue"))])).toBe("200");
  expect(await burst).toEqual({ "401 wrong_password": 100, "429 rate_limited": 10 });

  const flood = tally(300, (index) => signIn(nobody, { email: `${index}@example.org` }));
  expect(await outcome(signIn(nobody, { password: "a slip" }))).toBe("429 rate_limited");
  expect(await Promise.all([signIn(nobody), signIn(nobody, { email, code })].map(outcome))).toEqual(
    ["200", "200"]
  );
  expect(await flood).toEqual({ "429 rate_limited": 300 });
  expect(JSON.stringify(await query(`select * from "signInFailures"`))).not.toMatch(
    /example|127\.0\.0\.1/
  );
});

test("a restart gives a guesser no new tries, and a clock that was ahead locks nobody out", async () => {
  const { nobody, stop, startAgain, setClock } = await openLounge();
  setClock("2036-01-01");
  await tally(10, () => signIn(nobody, { password: "wrong" }));
  await stop();
  await startAgain();
  expect(await outcome(signIn(nobody))).toBe("429 rate_limited");
  setClock(fridayAt("12:00"));
  expect(await outcome(signIn(nobody))).toBe("200");
});

test.runIf(POSTGRES_URL)("two processes give a guesser 10 tries together", async () => {
  const { nobody, database } = await openLounge();
  const second = new TestServer({ env: database });
  await second.start();
  onTestFinished(() => second.dispose());
  const clients = [nobody, new Client(second.url)];
  expect(await tally(30, (index) => signIn(clients[index % 2], { password: "wrong" }))).toEqual({
    "401 wrong_password": 10,
    "429 rate_limited": 20,
  });
});

test("changing a password takes 10 wrong tries, from whichever sign-in", async () => {
  const { admin, nobody } = await openLounge();
  const devices = [admin, await nobody.signIn(OWNER)];
  const change = (index, password = "wrong") =>
    devices[index % 2].send("POST /auth/password", { password, newPassword: "a new password" });
  expect(await tally(13, change)).toEqual({ "422 invalid": 10, "429 rate_limited": 3 });
  expect(await outcome(change(0, PASSWORD))).toBe("429 rate_limited");
});

test.each([
  [undefined, "429 rate_limited"],
  ["192.0.2.0/24", "429 rate_limited"],
  ["192.0.2.9, 127.0.0.1", "200"],
])("with TRUST_PROXY=%s, another forwarded address gets %s", async (TRUST_PROXY, expected) => {
  const { nobody } = await openLounge({ env: { TRUST_PROXY } });
  await tally(10, () => signIn(nobody, { password: "wrong" }));
  expect(await outcome(signIn(nobody, {}, "192.0.2.2"))).toBe(expected);
});

test("an address makes 50 venues an hour", async () => {
  const { nobody } = await openLounge();
  const signUp = (index) =>
    nobody.send("POST /auth/signup", {
      email: `${index}@example.com`,
      password: PASSWORD,
      venueName: "Zwei",
    });
  expect(await tally(50, signUp)).toEqual({ 201: 49, "429 rate_limited": 1 });
});

test("a sign-in holds 20 sockets, also when they open at once", async () => {
  const { admin } = await openLounge();
  const attempts = await Promise.allSettled(Array.from({ length: 23 }, () => listen(admin)));
  expect(attempts.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(3).fill("rate_limited")
  );
});
