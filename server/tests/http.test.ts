import { mkdirSync, writeFileSync } from "node:fs";
import { connect } from "node:net";
import { once } from "node:events";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { guest } from "@testing/fixtures";
import { FRIDAY_LIST, openLounge, outcome, scratchFolder } from "@testing/vitest/lounge";

const JSON_TYPE = { "content-type": "application/json" };

describe("a body", () => {
  const padded = (bytes) => JSON.stringify(guest({ guestName: "Ali" })).padEnd(bytes);

  test.each([
    ["of 64 KiB", padded(65_536), "application/json", 201, undefined],
    ["over 64 KiB", padded(65_537), "application/json", 413, "too_large"],
    ["that is cut off", '{"guestName":', "application/json", 400, "bad_request"],
    ["with a prototype", '{"__proto__":{"a":1}}', "application/json", 400, "bad_request"],
    ["that is empty", "", "application/json", 422, "invalid"],
    ["that is a list", "[]", "application/json", 422, "invalid"],
    ["with a charset", padded(0), "application/json; charset=utf-8", 201, undefined],
    ["of plain text", padded(0), "text/plain", 415, "unsupported_type"],
  ])("%s", async (_, body, type, status, error) => {
    const { admin } = await openLounge();
    const headers = { "content-type": type, authorization: `Bearer ${admin.token}` };
    const reply = await fetch(`${admin.url}/reservations`, { method: "POST", headers, body });
    expect([reply.status, (await reply.json()).error]).toEqual([status, error]);
  });

  test("may be left out under a JSON content type, and holds no field that the route does not take", async () => {
    const { admin } = await openLounge();
    const { id } = await admin.book();
    expect(await outcome(admin.send(`DELETE /reservations/${id}`, { force: true }))).toBe(
      "422 invalid"
    );
    expect(await outcome(admin.send(`DELETE /reservations/${id}`, undefined, JSON_TYPE))).toBe(
      "204"
    );
    expect(await outcome(admin.send(`POST /members/${admin.member.id}/code`, {}))).toBe("200");
    expect(await outcome(admin.send("POST /auth/signout", undefined, JSON_TYPE))).toBe("204");
  });
});

test.each([
  ["GET /reservations/7", "404 not_found"],
  ["GET /reservations/%00", "404 not_found"],
  ["GET /reservations/%E0%A4%A", "400 bad_request"],
  ["PUT /venue", "404 not_found"],
  ["GET /tables", "404 not_found"],
])("%s gives %s", async (request, expected) => {
  const { admin } = await openLounge();
  expect(await outcome(admin.send(request))).toBe(expected);
});

test("replies carry a content security policy that also works over plain HTTP, and are not cached", async () => {
  const { admin } = await openLounge();
  const { headers } = await admin.send("GET /venue");
  const policy = headers.get("content-security-policy").split(";");
  const { host } = new URL(admin.url);
  expect(policy).toEqual(
    expect.arrayContaining([
      "script-src 'self'",
      "frame-ancestors 'none'",
      `connect-src 'self' ws://${host} wss://${host}`,
    ])
  );
  expect(policy).not.toContain("upgrade-insecure-requests");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
  expect(headers.get("cache-control")).toBe("no-store");
});

test("another origin, such as Expo's development server, may call the API", async () => {
  const { nobody } = await openLounge();
  const { status, headers } = await nobody.send("OPTIONS /venue", undefined, {
    origin: "http://localhost:8081",
    "access-control-request-method": "PATCH",
    "access-control-request-headers": "authorization,content-type",
  });
  expect(status).toBe(204);
  expect(Object.fromEntries(headers)).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-methods": expect.stringContaining("PATCH"),
    "access-control-allow-headers": "authorization,content-type",
  });
});

test("a list is compressed for a client that accepts it", async () => {
  const { admin } = await openLounge();
  await Promise.all([admin.book(), admin.book(), admin.book()]);
  const read = (encoding) => admin.send(FRIDAY_LIST, undefined, { "accept-encoding": encoding });
  const [packed, plain] = await Promise.all([read("gzip"), read("identity")]);
  expect([packed, plain].map(({ headers }) => headers.get("content-encoding"))).toEqual([
    "gzip",
    null,
  ]);
  expect(packed.body).toEqual(plain.body);
});

describe("the web app", () => {
  async function withWebApp() {
    const folder = scratchFolder();
    const webRoot = join(folder, "web");
    mkdirSync(join(webRoot, "_expo/static"), { recursive: true });
    const write = (name, content) => writeFileSync(join(webRoot, name), content);
    write("../secret.txt", "secret");
    write("index.html", "page");
    write("index.html.br", brotliCompressSync("page"));
    write("_expo/static/app-1.js", "script");
    write("_expo/static/app-1.js.br", brotliCompressSync("script"));
    const { nobody } = await openLounge({ webRoot });
    async function get(path, accept = "*/*") {
      const reply = await fetch(nobody.url + path, {
        headers: { accept, "accept-encoding": "br" },
      });
      return [
        await reply.text(),
        reply.headers.get("cache-control"),
        reply.headers.get("content-encoding"),
      ];
    }
    return { nobody, write, get };
  }

  test("is at each of its pages' addresses", async () => {
    const { get } = await withWebApp();
    for (const path of ["/", "/sign-up", "/calendar", "/booking/17?edit=1"]) {
      expect(await get(path, "text/html,*/*")).toEqual(["page", "no-cache", "br"]);
    }
  });

  test("is served without a warning in the log", async () => {
    const { get } = await withWebApp();
    const warn = vi.spyOn(process, "emitWarning");
    onTestFinished(() => warn.mockRestore());
    await get("/calendar", "text/html");
    expect(warn).not.toHaveBeenCalled();
  });

  test("has its hashed files cached for good, and its others checked each time", async () => {
    const { get, write } = await withWebApp();
    write("sw.js", "worker");
    expect(await get("/_expo/static/app-1.js")).toEqual([
      "script",
      "public, max-age=31536000, immutable",
      "br",
    ]);
    expect(await get("/sw.js")).toEqual(["worker", "no-cache", null]);
  });

  test("gives no page for a missing file, and nothing from outside its folder", async () => {
    const { nobody } = await withWebApp();
    for (const path of [
      "/_expo/static/app-0.js",
      "/_expo/",
      "/..%2fsecret.txt",
      "/..%5csecret.txt",
      `/${"a".repeat(300)}`,
    ]) {
      expect(await outcome(nobody.send(`GET ${path}`))).toBe("404 not_found");
    }
  });
});

test("closing does not wait for a connection that says nothing", async () => {
  const { nobody, stop } = await openLounge();
  const silent = connect(new URL(nobody.url).port, "127.0.0.1").resume();
  await once(silent, "connect");
  await nobody.ask("GET /health");
  await Promise.all([stop(), once(silent, "close")]);
  await expect(nobody.send("GET /health")).rejects.toThrow("fetch failed");
});
