import { expect, test } from "vitest";
import { ONE_DAY_MS, ONE_MINUTE_MS } from "@domain/days";
import { transactInVenue } from "@server/services/context";
import { addWaitingParty } from "@server/services/door/waiting";
import { applyPeriods } from "@server/services/guests/retention";
import { venueJobs } from "@server/services/jobs";
import { insertReservations } from "@server/services/reservations/many";
import { createReservation } from "@server/services/reservations/reservations";
import { editVenue } from "@server/services/venues/venues";
import { HEADINGS, sendFile } from "@testing/files";
import { FRIDAY, fridayAt, guest } from "@testing/fixtures";
import { fieldsOf, openLounge, outcome } from "@testing/vitest/lounge";
import { withoutTimers } from "@testing/vitest/use-cases";

test("undoing an import keeps only what a member changed, whatever the server did since", async () => {
  const { admin } = await openLounge();
  const { body } = await sendFile(
    admin,
    `${HEADINGS}
15.01.2027;20:00;Gül Öztürk;0171 3920001;4
15.01.2027;21:00;Käthe Strauß;0171 3920002;2
18.07.2025;19:00;Emre Yılmaz;0171 3920003;6`
  );
  await admin.ask("PATCH /venue", { timezone: "Europe/Istanbul", keepGuestsMonths: 6 });
  const [, changed] = await admin.list();
  await admin.edit(changed, { note: "Am Fenster" });
  await admin.ask(`DELETE /imports/${body.id}`);
  expect(await admin.list()).toMatchObject([{ id: changed.id }]);
  expect(await admin.list("2025-07-18")).toEqual([]);
  expect(await admin.ask("GET /imports")).toMatchObject([{ state: "undone", kept: 1 }]);
});

test("a round is extended onto dates that it has given up, and a retry adds nothing", async () => {
  const { admin } = await openLounge();
  const { date, ...fields } = guest({ id: crypto.randomUUID() });
  const book = (...dates) => admin.ask("POST /series", { ...fields, dates });
  const dates = async () => (await admin.list(FRIDAY, "2027-02-28")).map(({ date }) => date);
  const [first, last] = await book("2027-01-22", "2027-01-29");
  await admin.remove(last);
  const extension = await book("2027-01-29", "2027-02-05");
  expect(await book("2027-01-29", "2027-02-05")).toEqual(extension);
  expect(await dates()).toEqual(["2027-01-22", "2027-01-29", "2027-02-05"]);

  await admin.edit(first, { date: FRIDAY, later: true });
  await book("2027-02-05");
  expect(await dates()).toEqual([FRIDAY, "2027-01-22", "2027-01-29", "2027-02-05"]);
});

test("a late retry brings no round of an erased guest back", async () => {
  const { admin, setClock } = await openLounge();
  const { date, ...fields } = guest({ id: crypto.randomUUID() });
  const [past] = await admin.ask("POST /series", { ...fields, dates: [FRIDAY] });
  const extend = () => admin.ask("POST /series", { ...fields, dates: ["2027-01-22"] });
  await extend();
  setClock(fridayAt("23:00"));
  await admin.ask(`DELETE /guests/${past.guestId}`);
  expect(await extend()).toEqual([]);
});

test("the waitlist takes parties after the clock was set back", async () => {
  const { admin, setClock } = await openLounge();
  const join = (guestName) =>
    admin.ask("POST /waiting", { tableType: "okey", partySize: 2, guestName });
  setClock(fridayAt("20:00"));
  await join("Can");
  setClock(fridayAt("20:00") - 5 * ONE_MINUTE_MS);
  await join("Ece");
  expect(await admin.ask("GET /waiting")).toMatchObject([
    { guestName: "Can" },
    { guestName: "Ece" },
  ]);

  setClock(fridayAt("20:00") + 30 * ONE_DAY_MS);
  await join("Mia");
  setClock(fridayAt("20:10"));
  expect(Date.parse((await join("Ali")).joinedAt)).toBe(fridayAt("20:10"));
});

test("the waitlist outlasts a clock that leaps ahead and returns, but not one that stays", async () => {
  const { context, actor, setClock } = await withoutTimers(fridayAt("20:00"));
  const jobs = venueJobs(context);
  async function waitingAt(instant) {
    setClock(instant);
    for (const job of jobs) await job.run();
    return context.store.db.selectFrom("waitingParties").select("guestName").execute();
  }
  await addWaitingParty(context, actor, { tableType: "okey", partySize: 2, guestName: "Can" });
  const ahead = fridayAt("20:00") + 400 * ONE_DAY_MS;
  for (const instant of [ahead, fridayAt("20:05"), fridayAt("21:30"), ahead]) {
    expect(await waitingAt(instant)).toEqual([{ guestName: "Can" }]);
  }
  expect(await waitingAt(ahead + 59 * ONE_MINUTE_MS)).toHaveLength(1);
  expect(await waitingAt(ahead + 60 * ONE_MINUTE_MS)).toEqual([]);
});

test("a period goes on erasing after a clock that started in 1970", async () => {
  const { context, actor, setClock } = await withoutTimers(fridayAt("12:00"));
  await createReservation(context, actor, guest());
  setClock(fridayAt("12:00") + 31 * ONE_DAY_MS);
  await editVenue(context, actor, { keepGuestsMonths: 1 });
  const guests = () => context.store.db.selectFrom("guests").select("id").execute();
  setClock(ONE_DAY_MS);
  await applyPeriods(context);
  expect(await guests()).toHaveLength(1);
  setClock(fridayAt("12:00") + 32 * ONE_DAY_MS);
  await applyPeriods(context);
  expect(await guests()).toEqual([]);
});

test("a period waits for an import, whose later rows may keep a guest", async () => {
  const { context, actor } = await withoutTimers(fridayAt("12:00"));
  const { db } = context.store;
  await editVenue(context, actor, { keepGuestsMonths: 1 });
  await transactInVenue(context, actor, async (work, venue) => {
    const [id, createdAt, touchedAt] = ["one", venue.createdAt, venue.createdAt];
    const counts = { total: 2, added: 1, kept: 0, fingerprint: "", state: "adding" };
    await work.db
      .insertInto("imports")
      .values({ id, venueId: venue.id, createdAt, touchedAt, ...counts })
      .execute();
    await insertReservations(work, venue, actor.memberId, [guest({ date: "2025-07-18" })]);
  });
  await applyPeriods(context);
  expect(await db.selectFrom("guests").select("id").execute()).toHaveLength(1);
  await db.updateTable("imports").set({ state: "done" }).execute();
  await applyPeriods(context);
  expect(await db.selectFrom("guests").select("id").execute()).toEqual([]);
});

test("the ends of the calendar and a search of many words are no fault", async () => {
  const { admin } = await openLounge();
  await admin.book({ guestName: "\ufdfa".repeat(60) });
  for (const date of ["0000-01-01", "9999-12-31"]) {
    for (const time of ["00:30", "23:45"]) {
      expect(await fieldsOf(admin.send(`GET /availability?date=${date}&time=${time}`))).toEqual({
        date: "out_of_range",
      });
    }
    for (const path of ["reservations", "walk-ins", "guest-marks", "review"]) {
      expect(await outcome(admin.send(`GET /${path}?from=${date}&to=${date}`))).toBe("200");
    }
  }
  for (const text of [
    "\ufdfa".repeat(60),
    "\u2474".repeat(60),
    "\u33c2".repeat(60),
    "012,".repeat(15),
  ]) {
    expect(await outcome(admin.send("POST /search", { text }))).toBe("200");
  }
});
