import { expect, test } from "vitest";
import { OWNER, PASSWORD } from "@testing/fixtures";
import { listen, openLounge, outcome } from "@testing/vitest/lounge";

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

test("an e-mail gets 10 failures from one address, wrong codes included, also in a burst", async () => {
  const { admin, nobody } = await openLounge({ env: { RATE_LIMIT: "0" } });
  const { member } = await admin.hire("staff");
  expect(await tally(12, () => signIn(nobody))).toEqual({ 200: 12 });
  expect(await tally(4, () => signIn(nobody, { code: "AAAAAAAA" }))).toEqual({
    "401 wrong_code": 4,
  });
  expect(await tally(20, () => signIn(nobody, { password: "wrong" }))).toEqual({
    "401 wrong_password": 6,
    "429 rate_limited": 14,
  });
  expect(await outcome(signIn(nobody))).toBe("429 rate_limited");
  expect(await outcome(signIn(nobody, { email: member.email }))).toBe("200");
});

test("an address gets 100 failures in all, while the team that shares it works on", async () => {
  const { admin, nobody } = await openLounge();
  const burst = tally(110, (index) => signIn(nobody, { email: `${index}@example.com` }));
  expect(await Promise.race([burst, outcome(admin.send("GET /venue"))])).toBe("200");
  expect(await burst).toEqual({ "401 wrong_password": 100, "429 rate_limited": 10 });
  expect(await outcome(admin.send("GET /venue"))).toBe("200");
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
