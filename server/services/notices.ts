import { HOUR_MS } from "@domain/days";
import { isStillTrue, noticeKey, TOGGLE_OF_NOTICE, type Notice } from "@domain/notices";
import type { Reservation } from "@domain/schemas/records";
import { isoOf } from "@domain/venue-time";
import { REMINDER_KINDS, type NoticeKind } from "@domain/vocabulary";
import { reservationOf } from "@server/infrastructure/database/tables";
import type { Actor, Context, Work } from "./context";
import { teamMember } from "./memberships";

const NOTICE_LIFETIME_MS = 12 * HOUR_MS;

/** The waiting notices of the same reservation that a new one takes the place of. */
const SUPERSEDES: Partial<Record<NoticeKind, readonly NoticeKind[]>> = {
  cancelled: ["cancelled"],
  reminder30: REMINDER_KINDS,
  reminder15: REMINDER_KINDS,
};

/** Stores the notice for each device that wants it, and sends it after the commit. */
export async function notifyTeam(
  { db, now, courier }: Work,
  kind: NoticeKind,
  reservation: Reservation,
  author?: Actor
): Promise<void> {
  const superseded = SUPERSEDES[kind];
  if (superseded) {
    await db
      .deleteFrom("notices")
      .where("reservationId", "=", reservation.id)
      .where("kind", "in", superseded)
      .execute();
  }
  const key = noticeKey(kind, reservation);
  const devices = db
    .selectFrom("members")
    .innerJoin("signIns", "signIns.memberId", "members.id")
    .select(({ val }) => [
      "signIns.id",
      val(key).as("key"),
      val(kind).as("kind"),
      val(reservation.id).as("reservationId"),
      val(isoOf(now)).as("createdAt"),
    ])
    .where("venueId", "=", reservation.venueId)
    .where("members.id", "!=", author?.memberId ?? "")
    .where(TOGGLE_OF_NOTICE[kind], "=", 1)
    .where("pushToken", "is not", null);
  const stored = await db
    .insertInto("notices")
    .columns(["signInId", "key", "kind", "reservationId", "createdAt"])
    .expression(devices)
    .returning("signInId")
    .execute();
  const signInIds = stored.map(({ signInId }) => signInId);
  if (signInIds.length > 0) courier.send(signInIds, { key, kind, reservation });
}

export async function missedNotices({ store, clock }: Context, actor: Actor): Promise<Notice[]> {
  const now = clock.now();
  const waiting = await store.db
    .selectFrom("notices")
    .innerJoin("reservations", "reservations.id", "notices.reservationId")
    .selectAll("reservations")
    .select(["key", "kind"])
    .where("signInId", "=", actor.signInId)
    .where("notices.createdAt", ">=", isoOf(now - NOTICE_LIFETIME_MS))
    .orderBy("notices.createdAt")
    .execute();
  if (waiting.length === 0) return [];
  const member = await teamMember(store.db, actor.venueId, actor.memberId);
  return waiting
    .map(({ key, kind, ...row }) => ({ key, kind, reservation: reservationOf(row) }))
    .filter((notice) => member[TOGGLE_OF_NOTICE[notice.kind]] && isStillTrue(notice, now));
}

export async function settleNotice(
  { store }: Context,
  { signInId }: Actor,
  key: string
): Promise<void> {
  await store.write((db) =>
    db.deleteFrom("notices").where("signInId", "=", signInId).where("key", "=", key).execute()
  );
}

export async function dropOldNotices({ db, now }: Work): Promise<void> {
  await db
    .deleteFrom("notices")
    .where("createdAt", "<", isoOf(now - NOTICE_LIFETIME_MS))
    .execute();
}

/** A sign-in that gives up its token, or loses it to another, also loses its waiting notices. */
export async function assignPushToken(
  { db }: Work,
  signInId: string,
  pushToken: string | null
): Promise<void> {
  const silenced = await db
    .updateTable("signIns")
    .set({ pushToken: null })
    .where((eb) =>
      pushToken
        ? eb("pushToken", "=", pushToken).and("id", "!=", signInId)
        : eb("id", "=", signInId)
    )
    .returning("id")
    .executeTakeFirst();
  if (silenced) await db.deleteFrom("notices").where("signInId", "=", silenced.id).execute();
  await db.updateTable("signIns").set({ pushToken }).where("id", "=", signInId).execute();
}
