import { expect, onTestFinished, test } from "vitest";
import { FRIDAY, fridayAt, guest } from "@testing/fixtures";
import { until } from "@testing/processes";
import { FaultyProxy } from "@testing/proxy";
import { openLounge } from "@testing/vitest/lounge";
import { launchedDevice, signedInDevice, storedText } from "../support/headless-device";

const FIELDS = guest({ phone: "+491713920012" });
const FOUR = { tableType: "okey", partySize: 4 };
const WRITE = /^(POST|PATCH|DELETE) \/(reservations|series|walk-ins|waiting)/;

/** A host whose network can be spoiled, and who hears no events unless the test says so. */
async function atTheDoor() {
  const lounge = await openLounge({ now: fridayAt("20:30"), env: { RATE_LIMIT: "0" } });
  const { admin } = lounge;
  const proxy = await FaultyProxy.before(admin.url);
  onTestFinished(() => proxy.close());
  const booking = await admin.book();
  const device = await signedInDevice(admin, { via: proxy });
  proxy.dropsEvents = true;
  let read = 0;
  const nextToast = async () => {
    await until(() => device.toasts.length > read);
    return device.toasts[read++];
  };
  const online = () => until(() => !device.useConnection.getState().offline);
  const walkIns = () => admin.ask(`GET /walk-ins?from=${FRIDAY}&to=${FRIDAY}`);
  const queue = async () => (await admin.ask("GET /waiting")).map(({ guestName }) => guestName);
  return { lounge, admin, proxy, booking, device, nextToast, online, walkIns, queue };
}

const failureOf = (write) =>
  write.then(
    () => expect.unreachable(),
    (failure) => failure
  );

test("an unanswered tap shows at once, then with a spinner, and is never stored", async () => {
  const { lounge, proxy, booking, device } = await atTheDoor();
  proxy.spoil(WRITE, "holdRequest");
  void device.setStatus(booking.id, "cancelled");
  expect(device.shown()).toMatchObject({
    days: { [FRIDAY]: [{ status: "cancelled" }] },
    slowIds: [],
  });
  await until(() => device.shown().slowIds.includes(booking.id));
  expect(device.toasts).toEqual([]);
  const disk = device.kill();
  await lounge.stop();
  expect((await launchedDevice(disk)).shown().days[FRIDAY]).toEqual([booking]);
});

test.each([
  ["dropReply", "arrived", "Ayşe Öz: „Angekommen“ ist gespeichert.", "Rückgängig"],
  ["dropRequest", "not_arrived", "Ayşe Öz: Der Status wurde nicht geändert.", "Erneut versuchen"],
])(
  "a status that meets %s is not sure, and then says what happened",
  async (fault, status, text, label) => {
    const { proxy, booking, device, nextToast } = await atTheDoor();
    proxy.spoil(WRITE, fault);
    await device.setStatus(booking.id, "arrived");
    expect((await nextToast()).text).toMatch(/^Ayşe Öz: Nicht sicher/);
    expect(await nextToast()).toMatchObject({ text, action: { label } });
    expect(device.shown().days[FRIDAY]).toMatchObject([{ status }]);
  }
);

test("it stays not sure for as long as the server can't be asked", async () => {
  const { proxy, booking, device, nextToast } = await atTheDoor();
  proxy.spoil(WRITE, "dropReply");
  const reads = proxy.spoil(/^GET \/reservations/, "dropRequest", Infinity);
  await device.setStatus(booking.id, "arrived");
  await until(() => device.useConnection.getState().offline);
  await device.markLeft(booking.id);
  expect((await nextToast()).text).toMatch(/Nicht sicher/);
  expect((await nextToast()).text).toMatch(
    /„Tisch frei“ wurde nicht gespeichert. Der Server ist nicht/
  );
  reads.mend();
  expect((await nextToast()).text).toMatch(/„Angekommen“ ist gespeichert/);
});

test("a write that was given up and arrives after all is owned up to", async () => {
  const { admin, proxy, booking, device, nextToast } = await atTheDoor();
  proxy.dropsEvents = false;
  proxy.spoil(WRITE, "dropRequest");
  await device.setStatus(booking.id, "arrived");
  await nextToast();
  expect((await nextToast()).tone).toBe("alert");
  await admin.setStatus(booking, "arrived");
  expect((await nextToast()).text).toMatch(/ist gespeichert/);
});

test("a lost reply is no doubt once the socket has brought the record", async () => {
  const { proxy, device } = await atTheDoor();
  proxy.dropsEvents = false;
  const id = crypto.randomUUID();
  const held = proxy.spoil(WRITE, "holdReply");
  const saving = device.createReservation(id, FIELDS);
  await held.struck;
  await until(() => device.shown().reservationsById.has(id));
  proxy.cutConnections();
  expect(await saving).toMatchObject({ id });
});

test.each([
  ["dropReply", true],
  ["dropRequest", false],
])("a form's writes that meet %s find out, and a retry doubles nothing", async (fault, isSaved) => {
  const { admin, proxy, device, online } = await atTheDoor();
  const [id, roundId] = [crypto.randomUUID(), crypto.randomUUID()];
  const { date, ...weekly } = FIELDS;
  const round = { ...weekly, dates: ["2027-03-05", "2027-03-12"] };
  const corrected = { ...FIELDS, partySize: 6 };
  const steps = [
    [
      () => device.createReservation(id, FIELDS),
      () => device.createReservation(id, corrected, [FIELDS]),
    ],
    [() => device.editReservation(id, { note: "Fenster" })],
    [() => device.createRound(roundId, round)],
  ];
  async function tryTwice([write, retry = write]) {
    proxy.spoil(WRITE, fault);
    const failure = await failureOf(write());
    expect([failure.code, await failure.isSaved]).toEqual(["unsure", isSaved]);
    await online();
    await retry();
  }
  for (const step of steps) await tryTwice(step);
  const stored = await admin.list(FRIDAY, "2027-03-31");
  expect(stored).toHaveLength(4);
  expect(stored.find((one) => one.id === id)).toMatchObject({ partySize: 6, note: "Fenster" });
  await tryTwice([() => device.deleteReservation(id)]);
  expect(device.shown().days[FRIDAY]).toEqual(await admin.list());
  expect(await admin.list()).toHaveLength(1);
});

test("a round whose reply is lost is found by its first date, as its form looks for it", async () => {
  const { proxy, device } = await atTheDoor();
  const { date, ...weekly } = FIELDS;
  const [id, dates] = [crypto.randomUUID(), ["2027-03-05", "2027-03-12"]];
  proxy.spoil(WRITE, "dropReply");
  const failure = await failureOf(device.createRound(id, { ...weekly, dates }));
  expect(await failure.isSaved).toBe(true);
  expect(device.shown().days[dates[0]]).toMatchObject([{ seriesId: id }]);
});

test("an edit of an older version is refused, with the colleague's record in the store", async () => {
  const { admin, booking, device } = await atTheDoor();
  await admin.edit(booking, { note: "Nussallergie!" });
  const failure = await failureOf(
    device.editReservation(booking.id, { note: "Fenster" }, booking.version)
  );
  expect(failure.code).toBe("changed");
  expect(device.shown().days[FRIDAY]).toMatchObject([{ note: "Nussallergie!" }]);
});

test("each Undo puts back what was there, but not over a colleague's later change", async () => {
  const { admin, proxy, booking, device } = await atTheDoor();
  const { id } = booking;
  const essence = async () => {
    const [{ status, tableNumbers, minutes, leftAt }] = await admin.list();
    return { status, tableNumbers, minutes, hasLeft: leftAt !== null };
  };
  const steps = [
    [() => device.setStatus(id, "arrived", [3]), "Angekommen, Tisch 3"],
    [() => device.assignTables(id, [4, 5]), "Tisch 4 + 5"],
    [() => device.extendStay(id, 150, "Danach kommt Mert."), "Bleibt länger\nDanach kommt Mert."],
    [() => device.markLeft(id), "Tisch frei"],
    [() => device.setStatus(id, "cancelled"), "Storniert"],
  ];
  for (const [write, what] of steps) {
    const before = await essence();
    await write();
    expect(device.toasts.at(-1).text).toBe(`Ayşe Öz: ${what}`);
    expect(await essence()).not.toEqual(before);
    device.toasts.at(-1).action.run();
    await expect.poll(essence).toEqual(before);
    await write();
  }

  proxy.dropsEvents = false;
  const undo = device.toasts.at(-1).action;
  await admin.setStatus(booking, "not_arrived");
  await until(() => device.shown().days[FRIDAY][0].status === "not_arrived");
  undo.run();
  expect(device.toasts.at(-1).text).toMatch(/inzwischen wieder geändert/);
  expect((await essence()).status).toBe("not_arrived");
});

test("a walk-in shows at once, and is made once however its request fares", async () => {
  const { proxy, device, nextToast, online, walkIns } = await atTheDoor();
  proxy.spoil(WRITE, "dropRequest");
  const id = device.addWalkIn(FOUR);
  expect(device.shown().walkInDays[FRIDAY]).toMatchObject([{ id, time: "20:30" }]);
  await nextToast();
  const notSaved = await nextToast();
  expect(device.shown().walkInDays[FRIDAY]).toEqual([]);

  await online();
  proxy.spoil(WRITE, "dropReply");
  notSaved.action.run();
  notSaved.action.run();
  await nextToast();
  const saved = await nextToast();
  await online();
  await device.editWalkIn(id, { guestName: "Deniz" });
  expect(await walkIns()).toMatchObject([{ id, guestName: "Deniz" }]);
  expect(device.shown().walkInDays[FRIDAY]).toEqual(await walkIns());
  saved.action.run();
  await expect.poll(walkIns).toEqual([]);
});

test("undoing a removal or a seating gives a waiting party its place back", async () => {
  const { lounge, device, nextToast, walkIns, queue } = await atTheDoor();
  const shown = () => device.shown().waiting.map(({ guestName }) => guestName);
  for (const [index, guestName] of ["Ada", "Berk", "Cem"].entries()) {
    lounge.setClock(fridayAt(`20:3${index + 1}`));
    device.addWaiting({ ...FOUR, guestName });
    expect((await nextToast()).text).toBe(`${guestName}: Auf der Warteliste`);
  }
  for (const write of [device.removeWaiting, (id) => device.seatWaiting(id, [1])]) {
    void write(device.shown().waiting[0].id);
    expect(shown()).toEqual(["Berk", "Cem"]);
    const { action } = await nextToast();
    expect(await queue()).toEqual(["Berk", "Cem"]);
    action.run();
    while (!/Warteliste/.test((await nextToast()).text));
    expect([await queue(), await walkIns()]).toEqual([["Ada", "Berk", "Cem"], []]);
    expect(shown()).toEqual(["Ada", "Berk", "Cem"]);
  }
});

test("undoing a seating loses nobody when the reply is lost", async () => {
  const { proxy, device, nextToast, queue, walkIns } = await atTheDoor();
  const id = device.addWaiting({ ...FOUR, guestName: "Ada" });
  await nextToast();
  await device.seatWaiting(id);
  const { action } = await nextToast();
  proxy.spoil(WRITE, "dropReply");
  const question = proxy.spoil(/^GET \/walk-ins/, "holdRequest");
  action.run();
  await question.struck;
  question.mend();
  await expect.poll(queue).toEqual(["Ada"]);
  expect(await walkIns()).toEqual([]);
});

test("a write that waits at sign-out is not sent, and leaves nothing on the device", async () => {
  const { admin, proxy, booking, device } = await atTheDoor();
  const held = proxy.spoil(WRITE, "holdReply");
  const taps = [device.setStatus(booking.id, "arrived"), device.setStatus(booking.id, "cancelled")];
  await held.struck;
  await device.signOut();
  held.mend();
  await Promise.all(taps);
  expect(await admin.list()).toMatchObject([{ status: "arrived" }]);
  expect([device.toasts, device.shown().days]).toEqual([[], {}]);
  expect(storedText(device)).not.toContain("Ayşe");
});

test("Undo spares a colleague's change that came before the tap's own reply", async () => {
  const { admin, proxy, booking, device, nextToast } = await atTheDoor();
  proxy.dropsEvents = false;
  const reply = proxy.spoil(WRITE, "holdReply");
  void device.setStatus(booking.id, "arrived");
  await reply.struck;
  await admin.setStatus(booking, "cancelled");
  await until(() => storedText(device).includes("cancelled"));
  reply.mend();
  (await nextToast()).action.run();
  expect((await nextToast()).text).toMatch(/inzwischen wieder geändert/);
  expect(await admin.list()).toMatchObject([{ status: "cancelled" }]);
});

test("two hosts who seat one party are told one table, and their Undos bring back one party", async () => {
  const { admin, proxy, device, nextToast, queue, walkIns } = await atTheDoor();
  const id = device.addWaiting({ ...FOUR, guestName: "Ada" });
  await nextToast();
  const other = await signedInDevice(admin, { via: proxy });
  await device.seatWaiting(id, [1]);
  await other.seatWaiting(id, [2]);
  for (const { toasts } of [device, other]) {
    expect(toasts.at(-1).text).toMatch(/Tisch 1$/);
    toasts.at(-1).action.run();
    await until(() => /Warteliste/.test(toasts.at(-1).text));
  }
  expect([await queue(), await walkIns()]).toEqual([["Ada"], []]);
});

test("a party that a colleague seated first doesn't come back by undoing its removal", async () => {
  const { admin, proxy, device, nextToast, queue } = await atTheDoor();
  proxy.dropsEvents = false;
  const id = device.addWaiting({ ...FOUR, guestName: "Ada" });
  await nextToast();
  const removal = proxy.spoil(WRITE, "holdRequest");
  void device.removeWaiting(id);
  await removal.struck;
  await admin.ask(`POST /waiting/${id}/seat`, {});
  await until(() => device.shown().walkInsById.has(id));
  removal.mend();
  (await nextToast()).action.run();
  expect((await nextToast()).text).toMatch(/inzwischen wieder geändert/);
  expect(await queue()).toEqual([]);
});

test("an unanswered tap that an offline search finds is not taken for confirmed", async () => {
  const { proxy, booking, device } = await atTheDoor();
  proxy.spoil(WRITE, "holdRequest");
  void device.setStatus(booking.id, "cancelled");
  device.noteReservation(device.shown().days[FRIDAY][0]);
  expect(device.currentSession().reservations.replica.find(booking.id)).toEqual(booking);
});
