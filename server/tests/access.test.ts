import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { FRIDAY, guest, OWNER, PASSWORD } from "@testing/fixtures";
import { openLounge, outcome } from "@testing/vitest/lounge";

const NO = "403 forbidden";
const OUT = "401 unauthenticated";
const HIDDEN = "404 not_found";
const unique = () => `${crypto.randomUUID()}@example.com`;

// prettier-ignore
const ROUTES = {
  //                                admin  coadmin staff  removed  other admin  nobody
  "GET /health":                    [200,  200,    200,   200,     200,         200],
  "GET /openapi.json":              [200,  200,    200,   200,     200,         200],
  "GET /auth/options":              [200,  200,    200,   200,     200,         200],
  "POST /auth/signup":              [201,  201,    201,   201,     201,         201],
  "POST /auth/signin":              [200,  200,    200,   200,     200,         200],
  "POST /auth/password":            [204,  204,    204,   OUT,     204,         OUT],
  "POST /auth/signout":             [204,  204,    204,   OUT,     204,         OUT],
  "GET /reservations":              [200,  200,    200,   OUT,     200,         OUT],
  "POST /reservations":             [201,  201,    NO,    OUT,     201,         OUT],
  "GET /reservations/{id}":         [200,  200,    200,   OUT,     HIDDEN,      OUT],
  "PATCH /reservations/{id}":       [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "DELETE /reservations/{id}":      [204,  204,    NO,    OUT,     HIDDEN,      OUT],
  "POST /reservations/{id}/status": [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "POST /reservations/{id}/left":   [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "POST /series":                   [201,  201,    NO,    OUT,     201,         OUT],
  "GET /availability":              [200,  200,    200,   OUT,     200,         OUT],
  "GET /walk-ins":                  [200,  200,    200,   OUT,     200,         OUT],
  "POST /walk-ins":                 [201,  201,    NO,    OUT,     201,         OUT],
  "PATCH /walk-ins/{id}":           [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "POST /walk-ins/{id}/left":       [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "DELETE /walk-ins/{id}":          [204,  204,    NO,    OUT,     HIDDEN,      OUT],
  "GET /waiting":                   [200,  200,    200,   OUT,     200,         OUT],
  "POST /waiting":                  [201,  201,    NO,    OUT,     201,         OUT],
  "PATCH /waiting/{id}":            [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "POST /waiting/{id}/seat":        [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "DELETE /waiting/{id}":           [204,  204,    NO,    OUT,     HIDDEN,      OUT],
  "POST /search":                   [200,  200,    200,   OUT,     200,         OUT],
  "GET /guests/{id}":               [200,  200,    200,   OUT,     HIDDEN,      OUT],
  "PATCH /guests/{id}":             [200,  200,    NO,    OUT,     HIDDEN,      OUT],
  "DELETE /guests/{id}":            [204,  NO,     NO,    OUT,     HIDDEN,      OUT],
  "GET /guest-marks":               [200,  200,    200,   OUT,     200,         OUT],
  "GET /erasable-guests":           [200,  NO,     NO,    OUT,     200,         OUT],
  "GET /backups":                   [200,  NO,     NO,    OUT,     200,         OUT],
  "POST /imports":                  [201,  NO,     NO,    OUT,     201,         OUT],
  "GET /imports":                   [200,  NO,     NO,    OUT,     200,         OUT],
  "DELETE /imports/{id}":           [204,  NO,     NO,    OUT,     HIDDEN,      OUT],
  "GET /export":                    [200,  NO,     NO,    OUT,     200,         OUT],
  "GET /review":                    [200,  NO,     NO,    OUT,     200,         OUT],
  "GET /venue":                     [200,  200,    200,   OUT,     200,         OUT],
  "PATCH /venue":                   [200,  NO,     NO,    OUT,     200,         OUT],
  "GET /venue/clock":               [200,  200,    200,   OUT,     200,         OUT],
  "GET /venue/timezones":           [200,  200,    200,   OUT,     200,         OUT],
  "GET /zones":                     [200,  200,    200,   OUT,     200,         OUT],
  "GET /members":                   [200,  NO,     NO,    OUT,     200,         OUT],
  "POST /members":                  [201,  NO,     NO,    OUT,     201,         OUT],
  "PATCH /members/{id}":            [200,  NO,     NO,    OUT,     HIDDEN,      OUT],
  "DELETE /members/{id}":           [204,  NO,     NO,    OUT,     HIDDEN,      OUT],
  "POST /members/{id}/code":        [200,  NO,     NO,    OUT,     HIDDEN,      OUT],
  "GET /members/me":                [200,  200,    200,   OUT,     200,         OUT],
  "PATCH /members/me":              [200,  200,    200,   OUT,     200,         OUT],
  "GET /members/me/setup":          [200,  NO,     NO,    OUT,     200,         OUT],
  "DELETE /members/me/setup":       [204,  NO,     NO,    OUT,     204,         OUT],
};

const PARTY = { tableType: "okey", partySize: 4, guestName: "Deniz" };
const DAYS = `from=${FRIDAY}&to=${FRIDAY}`;

const bodyFor = (route) =>
  ({
    "POST /auth/signup": { email: unique(), password: PASSWORD, venueName: "Zwei" },
    "POST /auth/signin": { email: OWNER, password: PASSWORD },
    "POST /auth/password": { password: PASSWORD, newPassword: "a new password" },
    "POST /reservations": guest(),
    "PATCH /reservations/{id}": { partySize: 2 },
    "POST /reservations/{id}/status": { status: "cancelled" },
    "POST /reservations/{id}/left": { left: true },
    "POST /series": { ...guest(), date: undefined, dates: [FRIDAY, "2027-01-22"] },
    "POST /walk-ins": PARTY,
    "PATCH /walk-ins/{id}": { partySize: 3 },
    "POST /walk-ins/{id}/left": { left: true },
    "POST /waiting": PARTY,
    "PATCH /waiting/{id}": { partySize: 3 },
    "POST /imports": Buffer.from(
      `Datum;Uhrzeit;Name;Telefon;Personen\n${FRIDAY};20:00;${unique()};0171 3920001;4`
    ),
    "POST /search": { text: "ayse" },
    "PATCH /guests/{id}": { note: "Am Fenster" },
    "PATCH /venue": { capacityGame: 2 },
    "POST /members": { email: unique(), role: "staff" },
    "PATCH /members/{id}": { role: "coadmin" },
    "PATCH /members/me": { notifyNew: false },
  })[route];

const QUERIES = {
  "GET /reservations": DAYS,
  "GET /walk-ins": DAYS,
  "GET /export": DAYS,
  "GET /review": DAYS,
  "GET /guest-marks": DAYS,
  "GET /availability": `date=${FRIDAY}&time=20:00`,
  "GET /erasable-guests": "months=12",
};

/** Takes JSON or a file. With `meanwhile`, the head passes the guard and the body follows it. */
async function send({ url, token }, request, body, meanwhile) {
  const [method, path] = request.split(" ");
  const isFile = Buffer.isBuffer(body);
  const bytes = isFile ? body : Buffer.from(method === "GET" ? "" : JSON.stringify(body ?? {}));
  const sending = httpRequest(url + path, {
    method,
    agent: false,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(meanwhile && { expect: "100-continue" }),
      "content-type": isFile ? "application/octet-stream" : "application/json",
      "content-length": bytes.length,
    },
  });
  let isAnswered = false;
  const answer = once(sending, "response").finally(() => (isAnswered = true));
  if (meanwhile) {
    await once(sending, "continue");
    await meanwhile();
    expect(isAnswered, `${request} was answered before its body`).toBe(false);
  }
  sending.end(bytes);
  const [response] = await answer;
  const isJson = response.headers["content-type"]?.includes("json");
  const content = await text(response);
  return { status: response.statusCode, body: isJson ? JSON.parse(content) : {} };
}

/** The id of a new record in the admin's venue. */
async function targetIn(collection, admin) {
  if (collection === "reservations") return (await admin.book({ status: "arrived" })).id;
  if (collection === "guests") return (await admin.book()).guestId;
  const creation = `POST /${collection}`;
  return (await send(admin, creation, bodyFor(creation))).body.id;
}

async function requestFor(route, admin) {
  if (route in QUERIES) return `${route}?${QUERIES[route]}`;
  if (!route.includes("{id}")) return route;
  return route.replace("{id}", await targetIn(route.split("/")[1], admin));
}

test("the table has an entry for each route that the server describes", async () => {
  const { nobody } = await openLounge();
  const { paths } = await nobody.ask("GET /openapi.json");
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  );
  expect(served.sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTES))("%s admits the right callers", async (route, expected) => {
  const { admin, nobody } = await openLounge();
  const removed = await admin.hire("admin", "removed@example.com");
  await admin.ask(`DELETE /members/${removed.member.id}`);
  const callers = [
    admin,
    await admin.hire("coadmin"),
    await admin.hire("staff"),
    removed,
    await nobody.signUp("rival@example.com"),
    nobody,
  ];
  const outcomes = [];
  for (const caller of callers) {
    outcomes.push(await outcome(send(caller, await requestFor(route, admin), bodyFor(route))));
  }
  expect(outcomes).toEqual(expected.map(String));
});

const WRITES = Object.keys(ROUTES).filter(
  (route) => !/^GET|^POST \/search$/.test(route) && ROUTES[route].at(-1) === OUT
);

test.each([
  ["removal", "DELETE", undefined, OUT, WRITES],
  ["demotion", "PATCH", { role: "staff" }, NO, WRITES.filter((route) => ROUTES[route][2] === NO)],
])("no slow body is obeyed after its sender's %s", async (_, method, change, refusal, routes) => {
  const { admin } = await openLounge({ env: { RATE_LIMIT: "0" } });
  const outcomes = {};
  for (const route of routes) {
    const sender = await admin.hire("admin", unique());
    const reply = send(sender, await requestFor(route, admin), bodyFor(route), async () => {
      await sender.ask("GET /venue");
      await admin.ask(`${method} /members/${sender.member.id}`, change);
    });
    outcomes[route] = await outcome(reply);
  }
  expect(outcomes).toEqual(Object.fromEntries(routes.map((route) => [route, refusal])));
});
