import assert from "node:assert/strict";
import Sqlite from "better-sqlite3";
import { databaseFileIn } from "@server/infrastructure/database/data-dir";
import { reservationOf, type StoredReservation } from "@server/infrastructure/database/tables";
import type { Answers } from "./writers";

const STATUS_WITHOUT_HISTORY = `
  select id from reservations where status != coalesce(
    (select "to" from statusChanges where reservationId = reservations.id order by version desc),
    'not_arrived')`;

const GAP_IN_HISTORY = `
  select id from (
    select id, "from",
      lag("to", 1, 'not_arrived') over (partition by reservationId order by version) as before
    from statusChanges)
  where "from" != before`;

export function inspect<Finding>(dataDir: string, look: (db: Sqlite.Database) => Finding): Finding {
  const db = new Sqlite(databaseFileIn(dataDir), { readonly: true });
  try {
    return db.transaction(look)(db);
  } finally {
    db.close();
  }
}

function assertAnswersKept(db: Sqlite.Database, { latest, statusChanges, deleted }: Answers): void {
  const find = db.prepare<[string], StoredReservation>("select * from reservations where id = ?");
  const historyAt = db
    .prepare('select "to" from statusChanges where reservationId = ? and version = ?')
    .pluck();
  for (const answered of latest.values()) {
    const stored = find.get(answered.id);
    assert(stored && stored.version >= answered.version, `Lost a write to ${answered.id}`);
    if (stored.version === answered.version) assert.deepEqual(reservationOf(stored), answered);
  }
  for (const { id, version, status } of statusChanges) {
    if (latest.has(id)) assert.equal(historyAt.get(id, version), status);
  }
  for (const id of deleted) assert(!find.get(id), `${id} came back after its deletion`);
}

/** The database is sound, holds every answered write, and has a history row for each status. */
export function auditDatabase(dataDir: string, answers: Answers): void {
  inspect(dataDir, (db) => {
    assert.equal(db.pragma("integrity_check", { simple: true }), "ok");
    assert.deepEqual(db.pragma("foreign_key_check"), []);
    assert.deepEqual(db.prepare(STATUS_WITHOUT_HISTORY).all(), []);
    assert.deepEqual(db.prepare(GAP_IN_HISTORY).all(), []);
    assertAnswersKept(db, answers);
  });
}
