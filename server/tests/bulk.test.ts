import { expect, test } from "vitest";
import { shiftDay } from "@domain/days";
import { ROWS_PER_SLICE } from "@server/services/bulk";
import { transactInVenue } from "@server/services/context";
import { reminderRun, sendDueReminders } from "@server/services/notifications/reminders";
import { insertReservations } from "@server/services/reservations/many";
import { editVenue } from "@server/services/venues/venues";
import { resumeRetimings } from "@server/services/venues/zone";
import { FRIDAY, fridayAt, guest } from "@testing/fixtures";
import { withoutTimers } from "@testing/vitest/use-cases";

const MANY = 3 * ROWS_PER_SLICE + 7;

async function stocked(count, fieldsOf = () => ({})) {
  const venue = await withoutTimers(fridayAt("12:00"));
  const { context, actor } = venue;
  const rows = Array.from({ length: count }, (_, place) =>
    guest({ phone: "+491713920012", ...fieldsOf(place) })
  );
  await transactInVenue(context, actor, (work, stored) =>
    insertReservations(work, stored, actor.memberId, rows)
  );
  const starts = async () =>
    (
      await context.store.db.selectFrom("reservations").select("startsAt").orderBy("date").execute()
    ).map(({ startsAt }) => startsAt);
  return { ...venue, starts };
}

/** The same server, whose writes stop after this many as if it had been killed. */
function killedAfter(context, writes) {
  const write = (work) =>
    writes-- > 0 ? context.store.write(work) : Promise.reject(new Error("killed"));
  return { ...context, store: { ...context.store, write } };
}

test("a change of zone that a kill cuts short is finished later, and announced once", async () => {
  const { context, actor, starts } = await stocked(MANY, (place) => ({
    date: shiftDay(FRIDAY, place % 3),
  }));
  const events = [];
  context.live = { publish: (change) => events.push(...change.events) };
  await expect(editVenue(killedAfter(context, 2), actor, { timezone: "UTC" })).rejects.toThrow(
    "killed"
  );
  const moved = async () => (await starts()).filter((start) => start.includes("T20:00")).length;
  expect(await moved()).toBe(ROWS_PER_SLICE);
  await resumeRetimings(context);
  await resumeRetimings(context);
  expect(await moved()).toBe(MANY);
  expect(events.slice(1)).toEqual([["days:changed", { from: FRIDAY, to: "2027-01-17" }]]);
});

test("a time from long before the venue's creation gets the offset of its own day", async () => {
  const { starts } = await stocked(2, (place) => ({ date: ["2019-01-05", "2019-07-05"][place] }));
  expect(await starts()).toEqual(["2019-01-05T19:00:00.000Z", "2019-07-05T18:00:00.000Z"]);
});

test("many reminders go out once each, through a kill and with two senders", async () => {
  const { context, sent, setClock } = await stocked(MANY);
  setClock(fridayAt("19:30"));
  await sendDueReminders(killedAfter(context, 1));
  expect(sent.length).toBeLessThan(MANY);
  await Promise.all([sendDueReminders(context), sendDueReminders(context)]);
  expect(sent).toHaveLength(MANY);
  expect(new Set(sent.map(({ key }) => key)).size).toBe(MANY);
});

test("a clock that jumps ahead and comes back silences no coming reminder", async () => {
  const { context, sent, setClock } = await stocked(1);
  const run = reminderRun(context);
  for (const time of ["12:00", "19:50", "12:01", "19:30", "19:29", "19:45", "19:50"]) {
    setClock(fridayAt(time));
    await run();
  }
  expect(sent.slice(1).map(({ at, kind }) => [at, kind])).toEqual([
    [fridayAt("19:30"), "reminder30"],
    [fridayAt("19:45"), "reminder15"],
  ]);
});
