import { expect, onTestFinished, test } from "vitest";
import { shiftDay } from "@domain/days";
import { nightOf } from "@domain/nights";
import { occupancyOf } from "@domain/occupancy";
import { check } from "@domain/schemas/check";
import { reservationFields } from "@domain/schemas/requests";
import { MEMBER_ROLES, STATUSES } from "@domain/vocabulary";
import { startDemo } from "@server/demo";
import { sampleReservations } from "@server/demo/sample-days";
import { readSettings } from "@server/settings";
import { Client } from "@testing/client";
import { FRIDAY, fridayAt, SATURDAY } from "@testing/fixtures";

test("the demo has a sign-in for each role, and shows every state", async () => {
  const now = fridayAt("19:20");
  const demo = await startDemo({
    settings: readSettings({ PORT: "0" }),
    clock: { now: () => now },
  });
  onTestFinished(() => demo.close());
  const team = await Promise.all(
    demo.accounts.map(({ email, password }) => new Client(demo.url).signIn(email, { password }))
  );
  expect(team.map(({ member }) => member.role)).toEqual(MEMBER_ROLES);

  const [admin] = team;
  const night = (await admin.list(FRIDAY, SATURDAY)).filter((each) => nightOf(each) === FRIDAY);
  expect(night).toHaveLength(66);
  expect(occupancyOf(night, admin.venue).total).toMatchObject({ occupied: 62, capacity: 33 });
  expect(new Set(night.map(({ status }) => status))).toEqual(new Set(STATUSES));
  expect(
    night.filter(({ status, time }) => status === "not_arrived" && time > "06" && time < "19:20")
  ).toMatchObject([{ guestName: "Jonas Weber" }]);
  expect(night.filter(({ date }) => date === SATURDAY)).toHaveLength(1);
  expect(night.filter(({ seriesId }) => seriesId)).toMatchObject([{ guestName: "Mehmet Demir" }]);
  expect(await admin.list(shiftDay(FRIDAY, 3))).toEqual([]);

  const guestNamed = async (text) => (await admin.ask("POST /search", { text })).guests[0];
  expect(await guestNamed("krueger")).toMatchObject({ visits: 3, note: "Nussallergie" });
  expect(await guestNamed("weber")).toMatchObject({ noShows: 3 });
  expect((await admin.ask(`GET /availability?date=${FRIDAY}&time=19:15`)).okey.free).toBe(0);
  expect((await admin.ask("GET /waiting")).map(({ expected }) => expected.time)).toEqual([
    "23:15",
    "23:15",
    "23:30",
  ]);
});

test("each sample would pass the form", () => {
  for (const { fate: _, ...fields } of sampleReservations(FRIDAY)) {
    expect(check(reservationFields, fields)).toEqual({ value: fields });
  }
});
