import { expect, onTestFinished, test } from "vitest";
import { Client } from "@testing/client";
import { PASSWORD } from "@testing/fixtures";
import { TestServer } from "@testing/server";
import { outcome, ownDatabase } from "@testing/vitest/lounge";

const PROXIED = { "x-forwarded-for": "192.0.2.1" };
const CLOSED = "403 signup_closed";

async function emptyServer(env) {
  const server = new TestServer({ env: { ...(await ownDatabase()), ...env } });
  await server.start();
  onTestFinished(() => server.dispose());
  const nobody = new Client(server.url);
  const account = () => ({ email: `${crypto.randomUUID()}@example.com`, password: PASSWORD });
  return {
    signUp: (headers) =>
      outcome(nobody.send("POST /auth/signup", { ...account(), venueName: "Mavi" }, headers)),
    isOffered: async (headers) =>
      (await nobody.send("GET /auth/options", undefined, headers)).body.signUp,
  };
}

test("by default a new server takes one venue from outside, however many ask at once", async () => {
  const { signUp, isOffered } = await emptyServer();
  expect(await isOffered(PROXIED)).toBe(true);
  const replies = await Promise.all(Array.from({ length: 8 }, () => signUp(PROXIED)));
  expect(replies.sort()).toEqual(["201", ...Array(7).fill(CLOSED)]);
  expect(await isOffered(PROXIED)).toBe(false);
});

test.each([undefined, "loopback"])(
  "with TRUST_PROXY=%s, only a direct request from the machine opens further ones",
  async (TRUST_PROXY) => {
    const { signUp, isOffered } = await emptyServer({ TRUST_PROXY });
    expect([await signUp(), await isOffered(), await signUp()]).toEqual(["201", true, "201"]);
    for (const header of ["x-forwarded-for", "x-forwarded-proto", "forwarded", "x-real-ip", "via"])
      expect(await signUp({ [header]: "127.0.0.1" }), header).toBe(CLOSED);
  }
);

test.each([
  ["open", true, "201"],
  ["closed", false, CLOSED],
])("SIGNUP=%s holds for everyone", async (SIGNUP, offered, expected) => {
  const { signUp, isOffered } = await emptyServer({ SIGNUP });
  for (const headers of [{}, PROXIED])
    expect([await isOffered(headers), await signUp(headers)]).toEqual([offered, expected]);
});
