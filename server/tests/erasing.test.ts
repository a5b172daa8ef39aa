import { expect, test } from "vitest";
import { ONE_DAY_MS } from "@domain/days";
import { applyPeriods } from "@server/services/guests/retention";
import { createReservation } from "@server/services/reservations/reservations";
import { editVenue } from "@server/services/venues/venues";
import { FRIDAY, fridayAt, guest, SATURDAY } from "@testing/fixtures";
import { allowNotifications, listen, openLounge, outcome } from "@testing/vitest/lounge";
import { ownStore, withoutTimers } from "@testing/vitest/use-cases";

const XAVER = { guestName: "Xaver Quirin", phone: "+491713920077" };

async function allStoredText(database) {
  const { db } = await ownStore(database);
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()))
  );
}

test("an erased guest is in no table, their coming bookings go, and past ones still count", async () => {
  const { admin, setClock, database } = await openLounge();
  const staff = await allowNotifications(await admin.hire("staff"));
  const past = await admin.book({
    ...XAVER,
    time: "18:00",
    note: "Quirins Torte",
    status: "arrived",
  });
  const coming = await admin.book({ ...XAVER, date: SATURDAY });
  const other = await admin.book({ time: "22:00" });
  setClock(fridayAt("21:00"));
  await admin.ask(`PATCH /guests/${past.guestId}`, { note: "Quirin mag Tee" });
  const waiting = { ...XAVER, tableType: "okey", partySize: 2 };
  await admin.ask(`POST /waiting/${(await admin.ask("POST /waiting", waiting)).id}/seat`);
  await admin.ask("POST /waiting", waiting);
  const device = await listen(admin);

  await admin.ask(`DELETE /guests/${past.guestId}`);
  expect(await admin.list(FRIDAY, SATURDAY)).toMatchObject([
    {
      id: past.id,
      guestName: "",
      phone: "",
      note: null,
      guestId: null,
      status: "arrived",
      partySize: 4,
      version: 3,
    },
    { id: other.id, guestName: other.guestName },
  ]);
  expect(await device.hears("days:changed")).toEqual([{ from: FRIDAY, to: SATURDAY }]);
  expect(device.heard("reservation:changed")).toEqual([{ id: coming.id, reservation: null }]);
  expect(await allStoredText(database)).not.toMatch(/xaver|quirin|3920077/i);
  expect(
    await outcome(
      admin.send("POST /reservations", guest({ ...XAVER, id: coming.id, date: SATURDAY }))
    )
  ).toBe("409 id_in_use");
  const phone = await listen(staff);
  await phone.catchUp();
  expect(phone.heard("notification").map(({ reservation }) => reservation.id)).toEqual([other.id]);
});

test("a period first counts, and then erases, only those who have not booked since", async () => {
  const { admin, setClock } = await openLounge();
  await admin.book(XAVER);
  await admin.book();
  await admin.book({ date: "2027-03-01" });
  await admin.ask("POST /walk-ins", { tableType: "okey", partySize: 2, guestName: "Can" });
  setClock("2027-03-20T12:00Z");
  expect(await admin.ask("GET /erasable-guests?months=3")).toEqual({ guests: 0 });
  expect(await admin.ask("GET /erasable-guests?months=2")).toEqual({ guests: 1 });
  expect((await admin.list()).map(({ guestName }) => guestName)).toContain(XAVER.guestName);
  await admin.ask("PATCH /venue", { keepGuestsMonths: 2 });
  expect((await admin.list()).map(({ guestName }) => guestName).sort()).toEqual(["", "Ayşe Öz"]);
  expect(await admin.ask(`GET /walk-ins?from=${FRIDAY}&to=${FRIDAY}`)).toMatchObject([
    { guestName: null },
  ]);
});

test("a period erases as the days pass, and not for a clock that jumps ahead", async () => {
  const { context, actor, setClock } = await withoutTimers(fridayAt("12:00"));
  const guests = () => context.store.db.selectFrom("guests").select("id").execute();
  await createReservation(context, actor, guest());
  await editVenue(context, actor, { keepGuestsMonths: 1 });
  setClock(Date.parse("2037-01-01"));
  for (let hour = 0; hour < 5; hour++) await applyPeriods(context);
  for (let day = 1; day <= 32; day++) {
    expect(await guests(), `day ${day}`).toHaveLength(1);
    setClock(fridayAt("12:00") + day * ONE_DAY_MS);
    await applyPeriods(context);
  }
  expect(await guests()).toEqual([]);
});
