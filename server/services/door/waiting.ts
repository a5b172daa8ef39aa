import { randomUUID } from "node:crypto";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import { ONE_HOUR_MS, ONE_MINUTE_MS } from "@domain/days";
import { WAITING_PARTIES } from "@domain/limits";
import { boundsOfNight, nightAt } from "@domain/nights";
import type { QueuedParty, Venue, WaitingParty, WalkIn } from "@domain/schemas/records";
import type { NewWaitingBody, SeatBody, WaitingEditBody } from "@domain/schemas/requests";
import { waitsOf } from "@domain/tables/waits";
import { isoOf } from "@domain/venue-time";
import {
  waitingPartyOf,
  walkInOf,
  type Db,
  type Tables,
} from "@server/infrastructure/database/tables";
import { tablesOfNight } from "@server/queries/nights";
import { offsetsOfVenue, venueById } from "@server/queries/venues";
import { notFound, Refusal, refuseIfChanged } from "@server/refusal";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { earlierTry, rememberIds } from "@server/services/tombstones";
import { addWalkIn, reviseWalkIn, walkInById } from "./walk-ins";

export function startOfTonight(venue: Pick<Venue, "timezone">, now: number): string {
  const offsets = offsetsOfVenue(venue, now);
  return isoOf(boundsOfNight(nightAt(now, offsets), offsets).start);
}

async function queueOf(db: Db, venue: Venue, now: number): Promise<WaitingParty[]> {
  const rows = await db
    .selectFrom("waitingParties")
    .selectAll()
    .where("venueId", "=", venue.id)
    .where("joinedAt", ">=", startOfTonight(venue, now))
    .orderBy("joinedAt")
    .orderBy("id")
    .execute();
  return rows.map(waitingPartyOf);
}

async function storedParty({ db, now }: Work, venue: Venue, id: string): Promise<WaitingParty> {
  const party = (await queueOf(db, venue, now)).find((each) => each.id === id);
  if (!party) throw notFound();
  return party;
}

export async function dropParties(
  { db, live }: Work,
  venueId: string,
  which: ExpressionOrFactory<Tables, "waitingParties", SqlBool>
): Promise<void> {
  const gone = await db
    .deleteFrom("waitingParties")
    .where("venueId", "=", venueId)
    .where(which)
    .returning("id")
    .execute();
  await rememberIds(
    db,
    "deletedIds",
    gone.map(({ id }) => id)
  );
  for (const { id } of gone) live.announce(venueId, "waiting:changed", { id, party: null });
}

export async function listWaiting(
  { store, clock }: Context,
  { venueId }: Actor
): Promise<QueuedParty[]> {
  const now = clock.now();
  const venue = await venueById(store.db, venueId);
  const queue = await queueOf(store.db, venue, now);
  if (queue.length === 0) return [];
  const tables = await tablesOfNight(store, venue, nightAt(now, offsetsOfVenue(venue, now)), now);
  return waitsOf(tables, queue).map(({ expected }, place) => ({
    ...queue[place]!,
    expected: expected && { date: expected.date, time: expected.time },
  }));
}

/**
 * Later than the last party's, so that the order holds within a millisecond and when the clock is
 * set back. A party that joined while the clock was far ahead passes its time on to nobody.
 */
function nextPlace(queue: WaitingParty[], now: number): string {
  const places = queue.map(({ joinedAt }) => Date.parse(joinedAt) + 1);
  return isoOf(Math.max(now, ...places.filter((place) => place < now + ONE_HOUR_MS)));
}

export function addWaitingParty(
  context: Context,
  actor: Actor,
  { joinedAt: wanted, ...body }: NewWaitingBody
): Promise<{ party: WaitingParty; isNew: boolean }> {
  return transactInVenue(context, actor, async (work, venue) => {
    const { db, now, live } = work;
    const earlier = await earlierTry(work, venue.id, body.id, (id) =>
      db.selectFrom("waitingParties").selectAll().where("id", "=", id).executeTakeFirst()
    );
    if (earlier) return { party: waitingPartyOf(earlier), isNew: false };
    const queue = await queueOf(db, venue, now);
    if (queue.length >= WAITING_PARTIES)
      throw new Refusal("invalid", { fields: { body: "too_long" } });
    const joinedAt = wanted ? isoOf(Date.parse(wanted)) : nextPlace(queue, now);
    if (
      wanted &&
      (joinedAt < startOfTonight(venue, now) || joinedAt > isoOf(now + ONE_MINUTE_MS))
    ) {
      throw new Refusal("invalid", { fields: { joinedAt: "out_of_range" } });
    }
    const party = {
      id: randomUUID(),
      venueId: venue.id,
      phone: null,
      ...body,
      joinedAt,
      version: 1,
    };
    await db.insertInto("waitingParties").values(party).execute();
    live.announce(venue.id, "waiting:changed", { id: party.id, party });
    return { party, isNew: true };
  });
}

export function editWaitingParty(
  context: Context,
  actor: Actor,
  id: string,
  { ifVersion, ...fields }: WaitingEditBody
): Promise<WaitingParty> {
  return transactInVenue(context, actor, async (work, venue) => {
    const stored = await storedParty(work, venue, id);
    refuseIfChanged(stored, ifVersion);
    const party = { ...stored, ...fields, version: stored.version + 1 };
    await work.db.updateTable("waitingParties").set(party).where("id", "=", id).execute();
    work.live.announce(venue.id, "waiting:changed", { id, party });
    return party;
  });
}

export function removeWaitingParty(context: Context, actor: Actor, id: string): Promise<void> {
  return transactInVenue(context, actor, async (work, venue) => {
    await storedParty(work, venue, id);
    await dropParties(work, venue.id, (eb) => eb("id", "=", id));
  });
}

/** The walk-in takes the party's id, so a retry or a second host gets the same one. */
export function seatWaitingParty(
  context: Context,
  actor: Actor,
  id: string,
  tables: SeatBody
): Promise<WalkIn> {
  return transactInVenue(context, actor, async (work, venue) => {
    const seated = await walkInById(work, id);
    if (seated?.venueId === venue.id) return seated;
    const { tableType, partySize, guestName, phone } = await storedParty(work, venue, id);
    if (seated) throw new Refusal("id_in_use");
    await dropParties(work, venue.id, (eb) => eb("id", "=", id));
    return addWalkIn(
      work,
      venue,
      actor,
      { id, tableType, partySize, guestName, ...tables },
      phone ?? ""
    );
  });
}

/** A party that was seated from the waitlist stays as a walk-in with no name. */
export async function forgetSeated(
  work: Work,
  venueId: string,
  which: ExpressionOrFactory<Tables, "walkIns", SqlBool>
): Promise<void> {
  const rows = await work.db
    .updateTable("walkIns")
    .set({ waitedAs: null })
    .where("waitedAs", "is not", null)
    .where("venueId", "=", venueId)
    .where(which)
    .returningAll()
    .execute();
  for (const row of rows) await reviseWalkIn(work, walkInOf(row), { guestName: null });
}

export async function forgetWaitingWith(
  work: Work,
  venueId: string,
  phones: string[]
): Promise<void> {
  await dropParties(work, venueId, (eb) => eb("phone", "in", phones));
  await forgetSeated(work, venueId, (eb) => eb("waitedAs", "in", phones));
}
