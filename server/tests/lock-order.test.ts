import { describe, expect, test } from "vitest";
import { signIn, signUp } from "@server/services/accounts/accounts";
import { lockAccount } from "@server/services/accounts/passwords";
import { invite } from "@server/services/accounts/team";
import { transactAsServer } from "@server/services/context";
import { notifyTeam, settleNotifications } from "@server/services/notifications/notifications";
import { createReservation } from "@server/services/reservations/reservations";
import { fridayAt, guest, PASSWORD } from "@testing/fixtures";
import { until } from "@testing/processes";
import { POSTGRES_URL } from "@testing/vitest/lounge";
import { withoutTimers } from "@testing/vitest/use-cases";

const someoneWaits = ({ store }) =>
  until(() =>
    store.db
      .selectFrom("pg_stat_activity")
      .select("pid")
      .where(({ fn, eb }) => eb("datname", "=", fn("current_database")))
      .where("wait_event_type", "=", "Lock")
      .executeTakeFirst()
  );

describe.runIf(POSTGRES_URL)("no two writes wait for each other", () => {
  test("when someone joins from a venue in which their account is being changed", async () => {
    const { context, actor } = await withoutTimers(fridayAt("12:00"));
    const body = { email: "nele@example.com", password: PASSWORD };
    const { venue } = await signUp(context, { ...body, venueName: "Versehen" });
    const { code } = await invite(context, actor, { email: body.email, role: "staff" });
    let joining;
    await transactAsServer(context, venue.id, async ({ db }) => {
      joining = signIn(context, { ...body, code });
      await someoneWaits(context);
      await lockAccount(db, body.email, "");
    });
    expect((await joining).venue.id).toBe(actor.venueId);
  });

  test("when a device acknowledges reminders that are being replaced", async () => {
    const { context, actor, sent } = await withoutTimers(fridayAt("12:00"));
    const book = async () => (await createReservation(context, actor, guest())).reservation;
    const [first, second] = [await book(), await book()];
    const inVenue = (run) => transactAsServer(context, actor.venueId, run);
    await inVenue((work) => notifyTeam(work, "reminder30", [first, second]));
    const keys = sent.map(({ key }) => key);
    await inVenue(async (work) => {
      await notifyTeam(work, "reminder15", [second]);
      await settleNotifications(context, actor, keys);
    });
    const waiting = context.store.db.selectFrom("notifications").select(["kind", "reservationId"]);
    expect(await waiting.execute()).toEqual([{ kind: "reminder15", reservationId: second.id }]);
  });
});
