import { ONE_HOUR_MS } from "@domain/days";
import {
  isStillTrue,
  notificationKey,
  TOGGLE_OF_NOTIFICATION,
  type TeamNotification,
} from "@domain/notifications";
import type { Reservation } from "@domain/schemas/records";
import { isoOf } from "@domain/venue-time";
import { REMINDER_KINDS, type NotificationKind } from "@domain/vocabulary";
import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import { reservationOf, type MemberRow } from "@server/infrastructure/database/tables";
import type { Actor, Context, Work } from "@server/services/context";
import { teamMember } from "@server/queries/members";

const NOTIFICATION_LIFETIME_MS = 12 * ONE_HOUR_MS;

/** The waiting notifications of the same reservation that a new one takes the place of. */
const SUPERSEDES: Partial<Record<NotificationKind, readonly NotificationKind[]>> = {
  cancelled: ["cancelled"],
  reminder30: REMINDER_KINDS,
  reminder15: REMINDER_KINDS,
};

const findDevices = preparedQuery<
  { venueId: string },
  Pick<MemberRow, (typeof TOGGLE_OF_NOTIFICATION)[NotificationKind]> & {
    sessionId: string;
    memberId: string;
  }
>(({ db }, argument) =>
  db
    .selectFrom("members")
    .innerJoin("sessions", "sessions.memberId", "members.id")
    .select([
      "sessions.id as sessionId",
      "memberId",
      "notifyNew",
      "notifyCancel",
      "notifyReminders",
    ])
    .where("venueId", "=", argument("venueId"))
    .where("pushToken", "is not", null)
);

/** Stores a notification of each reservation for each device that wants it, to send after the commit. */
export async function notifyTeam(
  work: Work,
  kind: NotificationKind,
  reservations: Reservation[],
  author?: Actor
): Promise<void> {
  const { store, db, now, sender } = work;
  const superseded = SUPERSEDES[kind];
  if (superseded) {
    await db
      .deleteFrom("notifications")
      .where(
        "reservationId",
        "in",
        reservations.map(({ id }) => id)
      )
      .where("kind", "in", superseded)
      .execute();
  }
  const sessionIds = (await findDevices(work, reservations[0]!))
    .filter(
      (device) => device[TOGGLE_OF_NOTIFICATION[kind]] && device.memberId !== author?.memberId
    )
    .map(({ sessionId }) => sessionId);
  if (sessionIds.length === 0) return;
  const createdAt = isoOf(now);
  const rows = reservations.flatMap((reservation) => {
    const key = notificationKey(kind, reservation);
    sender.send(sessionIds, { key, kind, reservation });
    return sessionIds.map((sessionId) => ({
      sessionId,
      key,
      kind,
      reservationId: reservation.id,
      createdAt,
    }));
  });
  await store.json.insertAll("notifications", rows).execute(db);
}

export async function missedNotifications(
  { store, clock }: Context,
  actor: Actor
): Promise<TeamNotification[]> {
  const now = clock.now();
  const waiting = await store.db
    .selectFrom("notifications")
    .innerJoin("reservations", "reservations.id", "notifications.reservationId")
    .selectAll("reservations")
    .select(["key", "kind"])
    .where("sessionId", "=", actor.sessionId)
    .where("notifications.createdAt", ">=", isoOf(now - NOTIFICATION_LIFETIME_MS))
    .orderBy("notifications.createdAt")
    .execute();
  if (waiting.length === 0) return [];
  const member = await teamMember(store.db, actor.venueId, actor.memberId);
  return waiting
    .map(({ key, kind, ...row }) => ({ key, kind, reservation: reservationOf(row) }))
    .filter(
      (notification) =>
        member[TOGGLE_OF_NOTIFICATION[notification.kind]] && isStillTrue(notification, now)
    );
}

export async function settleNotifications(
  { store }: Context,
  { sessionId }: Actor,
  keys: string[]
): Promise<void> {
  await store.write((db) => {
    const settled = db
      .selectFrom("notifications")
      .select("key")
      .where("sessionId", "=", sessionId)
      .where("key", "in", keys)
      // Whoever holds one of them is deleting it, and may be waiting for another of these.
      .$if(store.isShared, (query) => query.forUpdate().skipLocked());
    return db
      .deleteFrom("notifications")
      .where("sessionId", "=", sessionId)
      .where("key", "in", settled)
      .execute();
  });
}

export async function dropOldNotifications({ db, now }: Work): Promise<void> {
  await db
    .deleteFrom("notifications")
    .where("createdAt", "<", isoOf(now - NOTIFICATION_LIFETIME_MS))
    .execute();
}

/** A sign-in that gives up its token, or loses it to another, also loses its waiting notifications. */
export async function assignPushToken(
  { db }: Work,
  sessionId: string,
  pushToken: string | null
): Promise<void> {
  const silenced = await db
    .updateTable("sessions")
    .set({ pushToken: null })
    .where((eb) =>
      pushToken
        ? eb("pushToken", "=", pushToken).and("id", "!=", sessionId)
        : eb("id", "=", sessionId)
    )
    .returning("id")
    .executeTakeFirst();
  if (silenced) await db.deleteFrom("notifications").where("sessionId", "=", silenced.id).execute();
  await db.updateTable("sessions").set({ pushToken }).where("id", "=", sessionId).execute();
}
