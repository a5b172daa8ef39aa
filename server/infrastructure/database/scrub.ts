import { stat } from "node:fs/promises";
import { sql } from "kysely";
import { ONE_HOUR_MS } from "@domain/days";
import type { Clock } from "../clock";
import { inSqliteThread } from "./sqlite-thread";
import type { Db } from "./tables";

const MOST_POLLS_UNEMPTIED = 60;
const QUIET_BEFORE_REWRITE_MS = 30_000;
/** Writes wait during a rewrite, and for a file of this size that is well under a second. */
const REWRITTEN_WHILE_SERVING_BYTES = 32 * 1024 * 1024;

/** Builds the file again from its rows. Reads go on meanwhile. */
export async function rewriteFile(file: string): Promise<void> {
  await inSqliteThread((query) => query({ file, readonly: false }, "vacuum"));
}

export interface Scrubber {
  /** For each poll of the scheduler. */
  run: () => Promise<void>;
  /** For when the server takes no more requests. */
  finish: () => Promise<void>;
}

/**
 * SQLite overwrites a deleted row in its page. Copies remain in the journal, which this empties
 * when writes pause, and now and then in a page that the row has moved out of, which only a rewrite
 * of the file clears.
 */
export function scrubber(db: Db, file: string, clock: Clock): Scrubber {
  let seenChanges = 0;
  let changedAt = clock.now();
  let pollsUnemptied = 1;
  let rewritten: { changes: number; at: number } | undefined;

  async function countChanges(): Promise<number> {
    const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(db);
    return rows[0]?.count ?? 0;
  }

  async function emptyJournal(): Promise<void> {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    if (!rows[0]?.busy) pollsUnemptied = 0;
  }

  async function rewriteIfDue(now: number): Promise<void> {
    if (Math.abs(now - changedAt) < QUIET_BEFORE_REWRITE_MS) return;
    if (rewritten?.changes === seenChanges) return;
    if (rewritten && Math.abs(now - rewritten.at) < ONE_HOUR_MS) return;
    if ((await stat(file)).size > REWRITTEN_WHILE_SERVING_BYTES) return;
    rewritten = { changes: seenChanges, at: now };
    await rewriteFile(file);
    pollsUnemptied = 1;
  }

  return {
    async run() {
      const changes = await countChanges();
      const isQuiet = changes === seenChanges;
      seenChanges = changes;
      if (isQuiet) {
        await rewriteIfDue(clock.now());
      } else {
        changedAt = clock.now();
        pollsUnemptied++;
      }
      if (pollsUnemptied > (isQuiet ? 0 : MOST_POLLS_UNEMPTIED)) await emptyJournal();
    },
    async finish() {
      if ((await countChanges()) !== (rewritten?.changes ?? 0)) await rewriteFile(file);
    },
  };
}
