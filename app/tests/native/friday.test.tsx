import { ONE_MINUTE_MS } from "@domain/days";
import { QUARTER_MS, startOfQuarter } from "@domain/nights";
import { notificationKey } from "@domain/notifications";
import { reminderMoment } from "@domain/reminders";
import { REMINDER_KINDS } from "@domain/vocabulary";
import { useClock } from "@/stores/clock";
import { fridayAt } from "@testing/fixtures";
import { centre, ringDueAlarms, trayTexts } from "../support/notification-centre";
import { hearOf, launchAs, moveApp, openVenue } from "../support/phone";
import { expectAlarms, notify, passTimeUntil, settle } from "../support/pocket";

const timesFrom = (first, count) =>
  Array.from({ length: count }, (_, step) =>
    new Date(Date.parse(`2000-01-01T${first}Z`) + step * QUARTER_MS).toISOString().slice(11, 16)
  );

const STARTS = timesFrom("20:00", 11);
const MOMENTS = timesFrom("19:30", 12);
const PARTIES_A_START = 6;

/** 66 parties, of which each start's last books late, its first cancels and its second is early. */
async function playFriday({ hearsReminders, alarmIsFirst }) {
  const owner = await openVenue();
  const book = (time, seat) => owner.book({ time, guestName: `Gast ${time}/${seat}` });
  const parties = new Map();
  const keep = (party) => parties.set(party.guestName, party).get(party.guestName);
  for (const time of STARTS)
    for (let seat = 1; seat < PARTIES_A_START; seat++) keep(await book(time, seat));
  await launchAs(owner);
  await expectAlarms(...MOMENTS);
  moveApp("background");

  const owed = [];
  let news = 0;
  async function change(kind, reply) {
    const party = keep(await reply);
    hearOf(party);
    if (kind) await notify(kind, party);
    if (kind) news += 1;
    await settle();
  }

  for (const [step, time] of MOMENTS.entries()) {
    const moment = fridayAt(time);
    passTimeUntil(moment - 5 * ONE_MINUTE_MS);
    await ringDueAlarms();
    const [in15, in30] = [STARTS[step - 1], STARTS[step]];
    if (in30) await change("new", book(in30, PARTIES_A_START));
    if (in15) {
      await change("cancelled", owner.setStatus(parties.get(`Gast ${in15}/1`), "cancelled"));
      await change(null, owner.setStatus(parties.get(`Gast ${in15}/2`), "arrived"));
    }

    const due = REMINDER_KINDS.flatMap((kind) =>
      [...parties.values()]
        .filter(
          ({ status, startsAt }) =>
            status !== "cancelled" && reminderMoment(startsAt, kind) === moment
        )
        .map((party) => [kind, party])
    );
    owed.push(...due.map(([kind, party]) => notificationKey(kind, party)));
    passTimeUntil(moment + 3000);
    if (alarmIsFirst(step)) await ringDueAlarms();
    if (hearsReminders) for (const [kind, party] of due) await notify(kind, party);
    await ringDueAlarms();
  }
  await settle();
  return { owed, news };
}

const remindersIn = (requests) =>
  requests.filter(({ content }) => content.data.channel === "reminders");

test.each([
  [
    "the server and the alarms racing",
    { hearsReminders: true, alarmIsFirst: (step) => step % 2 },
    0,
  ],
  ["the alarms alone", { hearsReminders: false, alarmIsFirst: () => true }, 0],
  ["exact alarms denied", { hearsReminders: true, alarmIsFirst: () => true }, 40 * ONE_MINUTE_MS],
])("a Friday in a pocket rings for each moment once, with %s", async (_, script, inexactByMs) => {
  centre.inexactByMs = inexactByMs;
  const { owed, news } = await playFriday(script);

  const rung = centre.delivered.filter(({ hasSound }) => hasSound);
  const told = remindersIn(rung).flatMap(({ content }) =>
    content.data.briefs.map(({ key }) => key)
  );
  expect(owed).toHaveLength(2 * 66 - STARTS.length);
  expect(told.sort()).toEqual(owed.sort());
  for (const { content } of remindersIn(rung))
    for (const { party } of content.data.briefs)
      expect(content.body).toContain(`${party.time} · ${party.guestName}`);

  const { skewMs } = useClock.getState();
  expect(remindersIn(rung).map(({ at }) => startOfQuarter(at + skewMs))).toEqual(
    MOMENTS.map(fridayAt)
  );
  expect(rung).toHaveLength(MOMENTS.length + news);
  expect(remindersIn([...centre.tray.values()])).toHaveLength(1);
  expect(trayTexts().filter((text) => /\/1 /.test(text) && !text.startsWith("Storniert"))).toEqual(
    []
  );
});
