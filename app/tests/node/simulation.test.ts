import { setTimeout as sleep } from "node:timers/promises";
import { afterEach, expect, test, vi } from "vitest";
import { occupancyOf } from "@domain/occupancy";
import { guest } from "@testing/fixtures";
import { openLounge } from "@testing/vitest/lounge";
import { fc } from "@testing/vitest/records";
import { STATUSES, TABLE_TYPES } from "@domain/vocabulary";
import { signedInDevice } from "../support/headless-device";

const DATES = ["2027-01-15", "2027-01-16", "2027-01-17"];
const UNWATCHED_DATE = "2027-06-01";
const STEPS = 250;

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
  vi.stubGlobal("fetch", async (...request) => {
    const fault = !network.isMended && pick(["lost", "refused", "unanswered", ...Array(17)]);
    await sleep(pick([0, 0, 5, 60]));
    if (fault === "lost") throw new TypeError("fetch failed");
    if (fault === "refused") return Response.json({ error: "unavailable" }, { status: 503 });
    const reply = await soundFetch(...request);
    await sleep(pick([0, 0, 20, 150]));
    if (fault === "unanswered") throw new TypeError("fetch failed");
    return reply;
  });
  return network;
}

function randomStep(device, pick) {
  const fields = guest({
    phone: "+491713920012",
    date: pick([...DATES, ...DATES, UNWATCHED_DATE]),
    time: pick(["00:30", "19:00", "20:15"]),
    tableType: pick(TABLE_TYPES),
    partySize: pick([1, 4, 20]),
  });
  const create = () => {
    const id = crypto.randomUUID();
    const save = () => device.saveNew(id, fields, [fields]);
    return save().catch(save);
  };
  const known = pick(Object.values(device.useReservations.getState().days).flat());
  if (!known) return create();
  const tap = () => device.saveStatus(known.id, pick(STATUSES));
  const edit = () => device.saveEdit(known.id, fields, [known]);
  const remove = () => device.removeReservation(known.id);
  const resize = () => device.saveVenue({ capacityOkey: pick([0, 1, 2, 9]) });
  const drop = async () => device.socket.io.engine?.close();
  const wake = async () => device.reconnectNow();
  return pick([create, create, tap, tap, tap, edit, edit, remove, remove, resize, drop, wake])();
}

const pictureOf = (dayOf, venue) =>
  DATES.map((date) => ({ list: dayOf(date), figures: occupancyOf(dayOf(date), venue) }));

test.each([1, 2, 3, 4, 5])(
  "three devices on a bad network end with the server's lists and figures (seed %i)",
  async (seed) => {
    const pick = seededPicker(seed);
    const { admin } = await openLounge({ env: { RATE_LIMIT: "0" } });
    const deliver = (hand) => setTimeout(hand, pick([0, 0, 0, 80]));
    const devices = [];
    while (devices.length < 3) devices.push(await signedInDevice(admin, { deliver }));

    const network = spoilNetwork(pick);
    const steps = [];
    while (steps.length < STEPS) {
      steps.push(
        randomStep(pick(devices), pick).then(
          () => "done",
          ({ code }) => code
        )
      );
      await sleep(pick([0, 2, 20]));
    }
    const outcomes = new Set(await Promise.all(steps));
    network.isMended = true;
    await sleep(500);

    const stored = await admin.ask(`GET /reservations?from=${DATES[0]}&to=${DATES[2]}`);
    const dayOf = (date) => stored.filter((reservation) => reservation.date === date);
    const expected = pictureOf(dayOf, await admin.ask("GET /venue"));
    expect([...outcomes]).toEqual(expect.arrayContaining(["done", "unreachable", "unavailable"]));
    for (const { useReservations, useSession } of devices) {
      const shown = () =>
        pictureOf((date) => useReservations.getState().days[date], useSession.getState().venue);
      await expect.poll(shown, { timeout: 20_000 }).toEqual(expected);
    }
  }
);
