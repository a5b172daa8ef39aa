import { randomUUID } from "node:crypto";
import type { DayRange } from "@domain/days";
import type { Venue, WalkIn } from "@domain/schemas/records";
import type { NewWalkInBody, WalkInEditBody } from "@domain/schemas/requests";
import { isoOf, wallClockAt } from "@domain/venue-time";
import { rowOf, walkInOf } from "@server/infrastructure/database/tables";
import { walkInsIn } from "@server/queries/nights";
import { offsetsOfVenue } from "@server/queries/venues";
import { notFound, refuseIfChanged } from "@server/refusal";
import { transactInVenue, type Actor, type Context, type Work } from "@server/services/context";
import { earlierTry, rememberIds } from "@server/services/tombstones";

type Seated = Pick<WalkIn, "tableType" | "tableNumbers">;

/** Each type numbers its own tables, so a party that changes type gives up those that it had. */
export function tablesAfterEdit(stored: Seated, wanted: Partial<Seated>): number[] {
  const keepsType = (wanted.tableType ?? stored.tableType) === stored.tableType;
  return wanted.tableNumbers ?? (keepsType ? stored.tableNumbers : []);
}

/** Of any venue. */
export async function walkInById({ db }: Work, id: string): Promise<WalkIn | undefined> {
  const row = await db.selectFrom("walkIns").selectAll().where("id", "=", id).executeTakeFirst();
  return row && walkInOf(row);
}

function changeWalkIn<Result>(
  context: Context,
  actor: Actor,
  id: string,
  change: (work: Work, stored: WalkIn) => Promise<Result>
): Promise<Result> {
  return transactInVenue(context, actor, async (work, venue) => {
    const stored = await walkInById(work, id);
    if (stored?.venueId !== venue.id) throw notFound();
    return change(work, stored);
  });
}

export function listWalkIns(
  { store }: Context,
  { venueId }: Actor,
  range: DayRange
): Promise<WalkIn[]> {
  return walkInsIn(store, venueId, range);
}

export async function addWalkIn(
  { db, now, live }: Work,
  venue: Venue,
  { memberId }: Actor,
  body: NewWalkInBody,
  waitedAs: string | null = null
): Promise<WalkIn> {
  const walkIn: WalkIn = {
    id: randomUUID(),
    venueId: venue.id,
    guestName: null,
    minutes: null,
    tableNumbers: [],
    ...body,
    ...wallClockAt(now, offsetsOfVenue(venue, now)),
    startsAt: isoOf(now),
    leftAt: null,
    createdBy: memberId,
    version: 1,
  };
  await db
    .insertInto("walkIns")
    .values({ ...rowOf(walkIn), waitedAs })
    .execute();
  live.announce(venue.id, "walkIn:changed", { id: walkIn.id, walkIn });
  return walkIn;
}

export async function reviseWalkIn(
  { db, live }: Work,
  stored: WalkIn,
  changes: Partial<WalkIn>
): Promise<WalkIn> {
  const revision = { ...changes, version: stored.version + 1 };
  await db.updateTable("walkIns").set(rowOf(revision)).where("id", "=", stored.id).execute();
  const walkIn = { ...stored, ...revision };
  live.announce(stored.venueId, "walkIn:changed", { id: stored.id, walkIn });
  return walkIn;
}

export function createWalkIn(
  context: Context,
  actor: Actor,
  body: NewWalkInBody
): Promise<{ walkIn: WalkIn; isNew: boolean }> {
  return transactInVenue(context, actor, async (work, venue) => {
    const earlier = await earlierTry(work, venue.id, body.id, (id) => walkInById(work, id));
    return { walkIn: earlier ?? (await addWalkIn(work, venue, actor, body)), isNew: !earlier };
  });
}

export function editWalkIn(
  context: Context,
  actor: Actor,
  id: string,
  { ifVersion, ...fields }: WalkInEditBody
): Promise<WalkIn> {
  return changeWalkIn(context, actor, id, (work, stored) => {
    refuseIfChanged(stored, ifVersion);
    return reviseWalkIn(work, stored, { ...fields, tableNumbers: tablesAfterEdit(stored, fields) });
  });
}

export function setWalkInLeft(
  context: Context,
  actor: Actor,
  id: string,
  left: boolean
): Promise<WalkIn> {
  return changeWalkIn(context, actor, id, async (work, stored) =>
    left === (stored.leftAt !== null)
      ? stored
      : reviseWalkIn(work, stored, { leftAt: left ? isoOf(work.now) : null })
  );
}

export function deleteWalkIn(context: Context, actor: Actor, id: string): Promise<void> {
  return changeWalkIn(context, actor, id, async ({ db, live }, { venueId }) => {
    await db.deleteFrom("walkIns").where("id", "=", id).execute();
    await rememberIds(db, "deletedIds", [id]);
    live.announce(venueId, "walkIn:changed", { id, walkIn: null });
  });
}
