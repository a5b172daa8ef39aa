import { dayCountOf, shiftDay } from "@domain/days";
import { nightOf, wallClockIn } from "@domain/nights";
import { flagsOnScheduling } from "@domain/reminders";
import type { Reservation, Venue } from "@domain/schemas/records";
import type {
  NewReservationBody,
  ReservationEditBody,
  ReservationFields,
  StatusBody,
} from "@domain/schemas/requests";
import { meaningOf } from "@domain/statuses";
import { mayLeave } from "@domain/tables/holds";
import { isoOf, type WallClock } from "@domain/venue-time";
import type { Status } from "@domain/vocabulary";
import { reservationOf } from "@server/infrastructure/database/tables";
import { laterInSeries, storedReservation } from "@server/queries/reservations";
import { Refusal, refuseIfChanged } from "@server/refusal";
import { transactInVenue, type Actor, type Context } from "@server/services/context";
import { tablesAfterEdit } from "@server/services/door/walk-ins";
import { notifyTeam } from "@server/services/notifications/notifications";
import { earlierTry, rememberIds } from "@server/services/tombstones";
import {
  addReservation,
  draftReservation,
  refuseBadTime,
  releaseGuest,
  reservationRowById,
  reviseReservation,
  timingOf,
} from "./writes";

/** An id that the venue has already is a retry, and gives the stored record. */
export function createReservation(
  context: Context,
  actor: Actor,
  body: NewReservationBody
): Promise<{ reservation: Reservation; isNew: boolean }> {
  return transactInVenue(context, actor, async (work, venue) => {
    const earlier = await earlierTry(work, venue.id, body.id, (id) => reservationRowById(work, id));
    if (earlier) return { reservation: reservationOf(earlier), isNew: false };
    refuseBadTime(body, venue, work.now);
    const reservation = await addReservation(
      work,
      draftReservation(body, venue, actor.memberId, work.now)
    );
    await notifyTeam(work, "new", [reservation], actor);
    return { reservation, isNew: true };
  });
}

function changesOfEdit(
  stored: Reservation,
  fields: Partial<ReservationFields>,
  venue: Venue,
  now: number
): Partial<Reservation> {
  const wanted = { ...stored, ...fields };
  const changes = { ...fields, tableNumbers: tablesAfterEdit(stored, fields) };
  if (wanted.date === stored.date && wanted.time === stored.time) return changes;
  refuseBadTime(wanted, venue, now, stored);
  const comesAgain = meaningOf(stored).isPresent && nightOf(wanted) !== nightOf(stored);
  return {
    ...changes,
    ...timingOf(wanted, venue, now, stored),
    leftAt: null,
    status: comesAgain ? "not_arrived" : stored.status,
  };
}

/** A later one of a weekly round moves by as many nights as the edited one, and to its new time. */
function movedAlike(later: WallClock, before: WallClock, after: WallClock): WallClock {
  const nights = dayCountOf({ from: nightOf(before), to: nightOf(after) }) - 1;
  return wallClockIn(
    shiftDay(nightOf(later), nights),
    after.time === before.time ? later.time : after.time
  );
}

export function editReservation(
  context: Context,
  actor: Actor,
  id: string,
  { ifVersion, later, ...fields }: ReservationEditBody
): Promise<Reservation> {
  return transactInVenue(context, actor, async (work, venue) => {
    const edit = (stored: Reservation, wanted: Partial<ReservationFields>): Promise<Reservation> =>
      reviseReservation(
        work,
        actor.memberId,
        stored,
        changesOfEdit(stored, wanted, venue, work.now)
      );
    const stored = await storedReservation(work.db, venue.id, id);
    refuseIfChanged(stored, ifVersion);
    const others = later ? await laterInSeries(work.db, stored) : [];
    const edited = await edit(stored, fields);
    for (const other of others)
      await edit(other, { ...fields, ...movedAlike(other, stored, edited) });
    return edited;
  });
}

function changesOfStatus(stored: Reservation, status: Status, now: number): Partial<Reservation> {
  const isRestored = !meaningOf(stored).isReminded;
  return {
    status,
    leftAt: null,
    ...(isRestored && flagsOnScheduling(stored.startsAt, now, stored)),
  };
}

/** Cancelling takes the awaited ones along, and restoring those that were cancelled together. */
function followersOf(
  stored: Reservation,
  status: Status,
  later: Reservation[]
): [Reservation[], Status] {
  if (meaningOf({ status }).isCalledOff)
    return [later.filter((each) => meaningOf(each).isAwaited), status];
  const wentTogether = (each: Reservation): boolean =>
    meaningOf(each).isCalledOff &&
    each.status === stored.status &&
    each.updatedAt === stored.updatedAt;
  return [later.filter(wentTogether), "not_arrived"];
}

export function setReservationStatus(
  context: Context,
  actor: Actor,
  id: string,
  { status, later, ...tables }: StatusBody
): Promise<Reservation> {
  return transactInVenue(context, actor, async (work, venue) => {
    const revise = (stored: Reservation, changes: Partial<Reservation>): Promise<Reservation> =>
      reviseReservation(work, actor.memberId, stored, changes);
    const stored = await storedReservation(work.db, venue.id, id);
    if (stored.status === status) {
      const keepsTables =
        String(tables.tableNumbers ?? stored.tableNumbers) === String(stored.tableNumbers);
      return keepsTables ? stored : revise(stored, tables);
    }
    const [followers, theirStatus] = followersOf(
      stored,
      status,
      later ? await laterInSeries(work.db, stored) : []
    );
    const reservation = await revise(stored, {
      ...changesOfStatus(stored, status, work.now),
      ...tables,
    });
    for (const each of followers) await revise(each, changesOfStatus(each, theirStatus, work.now));
    if (meaningOf(reservation).isCalledOff)
      await notifyTeam(work, "cancelled", [reservation], actor);
    return reservation;
  });
}

export function setReservationLeft(
  context: Context,
  actor: Actor,
  id: string,
  left: boolean
): Promise<Reservation> {
  return transactInVenue(context, actor, async (work, venue) => {
    const stored = await storedReservation(work.db, venue.id, id);
    if (left === (stored.leftAt !== null)) return stored;
    if (left && !mayLeave(stored, work.now))
      throw new Refusal("invalid", { fields: { left: "invalid" } });
    return reviseReservation(work, actor.memberId, stored, {
      leftAt: left ? isoOf(work.now) : null,
    });
  });
}

export function deleteReservation(context: Context, actor: Actor, id: string): Promise<void> {
  return transactInVenue(context, actor, async (work, venue) => {
    const stored = await storedReservation(work.db, venue.id, id);
    await work.db.deleteFrom("reservations").where("id", "=", id).execute();
    await rememberIds(work.db, "deletedIds", [id]);
    work.live.announce(venue.id, "reservation:changed", { id, reservation: null });
    await releaseGuest(work, stored);
  });
}
