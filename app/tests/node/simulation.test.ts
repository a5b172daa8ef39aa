import { setTimeout as sleep } from "node:timers/promises";
import { afterEach, expect, test, vi } from "vitest";
import { occupancyOf } from "@domain/occupancy";
import { STATUSES, TABLE_TYPES } from "@domain/vocabulary";
import { fridayAt, guest } from "@testing/fixtures";
import { listen, openLounge } from "@testing/vitest/lounge";
import { fc } from "@testing/vitest/records";
import { launchedDevice, signedInDevice } from "../support/headless-device";

const DATES = ["2027-01-15", "2027-01-16", "2027-01-17"];
const UNWATCHED_DATE = "2027-06-01";
const STEPS = 300;
const KILL_EVERY = 70;

afterEach(() => vi.unstubAllGlobals());

function seededPicker(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  let rolled = 0;
  return (choices) => choices[rolls[rolled++ % rolls.length] % choices.length];
}

/** Delays both ways, and loses or refuses some requests until it is mended. */
function spoilNetwork(pick) {
  const soundFetch = fetch;
  const network = { isMended: false };
  vi.stubGlobal("fetch", async (url, request) => {
    const sound = Array(request.method === "GET" ? 100 : 12);
    const fault = !network.isMended && pick(["lost", "refused", "unanswered", ...sound]);
    await sleep(pick([0, 0, 5, 60]));
    if (fault === "lost") throw new TypeError("fetch failed");
    if (fault === "refused") return Response.json({ error: "unavailable" }, { status: 503 });
    const reply = await soundFetch(url, request);
    await sleep(pick([0, 0, 20, 150]));
    if (fault === "unanswered") throw new TypeError("fetch failed");
    return reply;
  });
  return network;
}

/** Does what a host who is told the truth does: enters a booking anew if it was "not saved". */
async function book(device, fields) {
  const save = () => device.createReservation(crypto.randomUUID(), fields);
  return save().catch(async (failure) => {
    if (failure.code !== "unsure") throw failure;
    void failure.isSaved.then((isSaved) => isSaved || save()).catch(({ code }) => code);
    throw failure;
  });
}

async function randomStep(device, pick, guestName) {
  const party = { guestName, tableType: pick(TABLE_TYPES), partySize: pick([1, 4, 20]) };
  const changes = {
    date: pick([...DATES, ...DATES, UNWATCHED_DATE]),
    time: pick(["00:30", "19:00", "20:15"]),
    tableType: party.tableType,
  };
  const { days, walkInDays, waiting = [] } = device.shown();
  const booking = pick(Object.values(days).flat());
  const walkIn = pick(Object.values(walkInDays).flat());
  const queued = pick(waiting);
  const create = () => book(device, guest({ ...party, ...changes, phone: "+491713920012" }));
  const tap = () => device.setStatus(booking.id, pick(STATUSES));
  const answerToast = () => device.toasts.at(-1)?.action?.run();
  const steps = [
    create,
    create,
    create,
    answerToast,
    answerToast,
    () => device.addWalkIn(party),
    () => device.addWaiting(party),
    () => device.saveVenue({ capacityOkey: pick([0, 1, 2, 9]) }),
    pick([() => device.socket.io.engine?.close(), device.reconnectNow]),
    ...(booking
      ? [
          tap,
          tap,
          tap,
          () => device.markLeft(booking.id),
          () => device.assignTables(booking.id, [pick([1, 2])]),
          () => device.editReservation(booking.id, changes, booking.version),
          () => device.deleteReservation(booking.id),
        ]
      : []),
    ...(walkIn ? [() => pick([device.markLeft, device.removeWalkIn])(walkIn.id)] : []),
    ...(queued ? [() => pick([device.seatWaiting, device.removeWaiting])(queued.id)] : []),
  ];
  await pick(steps)();
}

const factsOf = ({ reminded30, reminded15, expected, ...facts }) => facts;
const byId = (records) => records?.map(factsOf).sort((a, b) => a.id.localeCompare(b.id));

const pictureOf = ({ days, walkInDays, waiting }, venue) => ({
  days: DATES.map((date) => ({ list: days[date], figures: occupancyOf(days[date] ?? [], venue) })),
  walkIns: byId(walkInDays[DATES[0]]),
  waiting: byId(waiting),
});

const recordsOn = (disk) =>
  [...disk]
    .filter(([key]) => /guests\.(day|waiting)/.test(key))
    .map(([, value]) => JSON.parse(value))
    .flatMap(({ reservations, walkIns, parties }) => [reservations, walkIns, parties])
    .flatMap((records) => records ?? []);

test.each([1, 2, 3])(
  "three devices, with kills and lost replies, end equal to the server and double nothing (seed %i)",
  async (seed) => {
    const pick = seededPicker(seed);
    const { admin } = await openLounge({ now: fridayAt("19:20"), env: { RATE_LIMIT: "0" } });
    const witness = await listen(admin);
    const deliver = (hand) => setTimeout(hand, pick([0, 0, 0, 80]));
    const devices = [];
    while (devices.length < 3) devices.push(await signedInDevice(admin, { deliver }));

    const network = spoilNetwork(pick);
    const steps = [];
    const foundOnDisks = [];
    while (steps.length < STEPS) {
      const index = pick([0, 1, 2]);
      const step = randomStep(devices[index], pick, `Gast ${steps.length}`);
      steps.push(
        step.then(
          () => "done",
          (failure) => failure.code ?? Promise.reject(failure)
        )
      );
      await sleep(pick([0, 5, 30]));
      if (steps.length % KILL_EVERY > 0) continue;
      const disk = devices[index].kill();
      foundOnDisks.push(...recordsOn(disk));
      devices[index] = await launchedDevice(disk, { deliver });
    }
    const outcomes = new Set(await Promise.all(steps));
    network.isMended = true;
    expect([...outcomes]).toEqual(expect.arrayContaining(["done", "unreachable"]));

    const range = `from=${DATES[0]}&to=${DATES[2]}`;
    await vi.waitFor(
      async () => {
        const stored = await admin.ask(`GET /reservations?${range}`);
        const dayOf = (date) => [date, stored.filter((record) => record.date === date)];
        const server = {
          days: Object.fromEntries(DATES.map(dayOf)),
          walkInDays: { [DATES[0]]: await admin.ask(`GET /walk-ins?${range}`) },
          waiting: await admin.ask("GET /waiting"),
        };
        const expected = pictureOf(server, await admin.ask("GET /venue"));
        for (const { shown, useSession, useConnection } of devices) {
          expect(useConnection.getState().offline).toBe(false);
          expect(pictureOf(shown(), useSession.getState().venue)).toEqual(expected);
        }
        const names = [...stored, ...server.walkInDays[DATES[0]]].map(({ guestName }) => guestName);
        expect(names).toEqual([...new Set(names)]);
        expect(names.length).toBeGreaterThan(0);
      },
      { timeout: 30_000, interval: 250 }
    );

    await witness.catchUp();
    const everConfirmed = ["reservation", "walkIn", "waiting"]
      .flatMap((kind) => witness.heard(`${kind}:changed`))
      .flatMap(({ reservation, walkIn, party }) => reservation ?? walkIn ?? party ?? []);
    expect(foundOnDisks.length).toBeGreaterThan(0);
    expect(everConfirmed.map(factsOf)).toEqual(expect.arrayContaining(foundOnDisks.map(factsOf)));
  }
);
