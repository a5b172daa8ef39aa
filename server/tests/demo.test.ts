import { expect, onTestFinished, test } from "vitest";
import { shiftDay } from "@domain/days";
import { occupancyOf } from "@domain/occupancy";
import { check } from "@domain/schemas/check";
import { reservationFields } from "@domain/schemas/requests";
import { afterMidnightOf, minutesOverdue } from "@domain/timeline";
import { MEMBER_ROLES, STATUSES } from "@domain/vocabulary";
import { startDemo } from "@server/demo";
import { sampleReservations } from "@server/demo/sample-days";
import { readSettings } from "@server/settings";
import { Client } from "@testing/client";
import { FRIDAY, fridayAt } from "@testing/fixtures";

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

  const dayAt = (days) =>
    team[0].ask(`GET /reservations?from=${shiftDay(FRIDAY, days)}&to=${shiftDay(FRIDAY, days)}`);
  const [empty, yesterday, today, tomorrow] = await Promise.all([-3, -1, 0, 1].map(dayAt));
  const load = (day) => occupancyOf(day, team[0].venue);
  expect(load(today)).toMatchObject({
    total: { occupied: 10, capacity: 14 },
    byType: { okey: { occupied: 3, capacity: 2 } },
  });
  expect(new Set(today.map(({ status }) => status))).toEqual(new Set(STATUSES));
  expect(today.filter((entry) => minutesOverdue(entry, now) > 0)).toHaveLength(1);
  expect(afterMidnightOf(tomorrow)).toHaveLength(2);
  expect([empty, yesterday, tomorrow].map((day) => load(day).total.percent)).toEqual([0, 100, 114]);
});

test("each sample would pass the form", () => {
  for (const { status: _, ...fields } of sampleReservations({ date: FRIDAY, time: "09:00" })) {
    expect(check(reservationFields, fields)).toEqual({ value: fields });
  }
});
