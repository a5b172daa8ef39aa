import { statSync } from "node:fs";
import { sql } from "kysely";
import { ONE_HOUR_MS } from "@domain/days";
import type { Clock } from "../clock";
import { rewriteFile } from "./rewrite";
import type { Store } from "./store";

const MOST_POLLS_UNEMPTIED = 60;
const QUIET_BEFORE_REWRITE_MS = 30_000;
/** A second for each MB, which is many times as long as the rewrite takes. */
const QUIET_MS_PER_BYTE = 0.001;

export interface Scrubber {
  /** The store's, but it first ends a rewrite that it would have to wait for. */
  write: Store["write"];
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
export function scrubber({ db, write }: Store, file: string, clock: Clock): Scrubber {
  let seenChanges = 0;
  let changedAt = clock.now();
  let pollsUnemptied = 1;
  let rewritten: { changes: number; at: number } | undefined;
  let openWrites = 0;
  let nextWrite: AbortController | undefined;

  async function countChanges(): Promise<number> {
    const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(db);
    return rows[0]?.count ?? 0;
  }

  async function emptyJournal(): Promise<void> {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    if (!rows[0]?.busy) pollsUnemptied = 0;
  }

  async function rewriteIfDue(now: number): Promise<void> {
    if (rewritten?.changes === seenChanges) return;
    if (rewritten && Math.abs(now - rewritten.at) < ONE_HOUR_MS) return;
    const quietMs = Math.max(QUIET_BEFORE_REWRITE_MS, statSync(file).size * QUIET_MS_PER_BYTE);
    if (Math.abs(now - changedAt) < quietMs || openWrites > 0) return;
    const earlier = rewritten;
    // One that fails is not tried again before the next hour's changes.
    rewritten = { changes: seenChanges, at: now };
    nextWrite = new AbortController();
    if (!(await rewriteFile(file, nextWrite.signal))) rewritten = earlier;
    pollsUnemptied = 1;
  }

  return {
    write(work) {
      nextWrite?.abort();
      openWrites++;
      return write(work).finally(() => openWrites--);
    },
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
