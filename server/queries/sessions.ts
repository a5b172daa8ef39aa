import DataLoader from "dataloader";
import { sql, type SelectQueryBuilder } from "kysely";
import type { MemberRole } from "@domain/vocabulary";
import { preparedQuery, type Place } from "@server/infrastructure/database/prepared-query";
import type { Store } from "@server/infrastructure/database/store";
import type { Db, Tables } from "@server/infrastructure/database/tables";

export interface ActiveSession {
  sessionId: string;
  memberId: string;
  venueId: string;
  role: MemberRole;
  lastUsedAt: string;
  venueChanges: number;
}

// With a bound status, SQLite would plan the query anew at each use, for the partial index's sake.
const activeSessions = (db: Db): SelectQueryBuilder<Tables, "sessions" | "members", object> =>
  db
    .selectFrom("sessions")
    .innerJoin("members", "members.id", "sessions.memberId")
    .where("status", "=", sql.lit("active" as const));

const findRole = preparedQuery<{ sessionId: string }, { role: MemberRole }>(({ db }, argument) =>
  activeSessions(db).select("role").where("sessions.id", "=", argument("sessionId"))
);

export async function roleOfSession(
  place: Place,
  sessionId: string
): Promise<MemberRole | undefined> {
  return (await findRole(place, { sessionId }))[0]?.role;
}

const findSessions = preparedQuery<{ ids: string }, ActiveSession>(({ db, json }, argument) =>
  activeSessions(db)
    .innerJoin("venues", "venues.id", "members.venueId")
    .select(["sessions.id as sessionId", "memberId", "venueId", "role", "lastUsedAt"])
    .select("changes as venueChanges")
    .where("sessions.id", "in", json.textsIn(argument("ids")))
);

type SessionLoader = DataLoader<string, ActiveSession | undefined>;

const loaders = new WeakMap<Store, SessionLoader>();

function newLoader(store: Store): SessionLoader {
  async function readAll(ids: readonly string[]): Promise<(ActiveSession | undefined)[]> {
    const rows = await findSessions({ store }, { ids: JSON.stringify(ids) });
    const found = new Map(rows.map((row) => [row.sessionId, row]));
    return ids.map((id) => found.get(id));
  }
  const loader = new DataLoader(readAll, { cache: false, batchScheduleFn: setImmediate });
  loaders.set(store, loader);
  return loader;
}

/** Requests that arrive together share one query. It begins after all of them, so none gets old news. */
export function activeSession(store: Store, id: string): Promise<ActiveSession | undefined> {
  return (loaders.get(store) ?? newLoader(store)).load(id);
}
