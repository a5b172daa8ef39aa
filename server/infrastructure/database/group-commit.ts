import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { CompiledQuery } from "kysely";
import { codeOfError } from "@server/operator-error";
import type { Store } from "./store";
import type { Db } from "./tables";

const WRITES_PER_COMMIT = 128;
const LONGEST_GATHERING_MS = 10;
const LOCK_PATIENCE_MS = 2000;
const LOCK_RETRY_MS = 50;

const BEGIN = CompiledQuery.raw("begin immediate");
const COMMIT = CompiledQuery.raw("commit");
const ROLLBACK = CompiledQuery.raw("rollback");
const MARK = CompiledQuery.raw("savepoint one_write");
const UNDO = CompiledQuery.raw("rollback to one_write");
const RELEASE = CompiledQuery.raw("release one_write");

interface WaitingWrite {
  /** Does the work, and gives the step that answers its caller once the commit is durable. */
  run(db: Db): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * Writes that arrive with no pause between them share a transaction, and so one sync to disk.
 * Each has its own savepoint, so one that throws takes no other with it.
 */
export function groupCommits(pool: Db, isInTransaction: () => boolean): Store["write"] {
  const waiting: WaitingWrite[] = [];
  let isDraining = false;

  async function attempt(db: Db, write: WaitingWrite): Promise<() => void> {
    await db.executeQuery(MARK);
    const answer = await write.run(db).catch(async (error: unknown) => {
      // On a full disk SQLite ends the whole transaction by itself.
      if (!isInTransaction()) throw error;
      await db.executeQuery(UNDO);
      return () => write.reject(error);
    });
    await db.executeQuery(RELEASE);
    return answer;
  }

  async function commit(db: Db, group: WaitingWrite[]): Promise<void> {
    await db.executeQuery(BEGIN);
    try {
      const answers = [];
      for (const write of group) answers.push(await attempt(db, write));
      await db.executeQuery(COMMIT);
      for (const answer of answers) answer();
    } finally {
      if (isInTransaction()) await db.executeQuery(ROLLBACK);
    }
  }

  // SQLite's own waiting for a lock would stop the event loop, and all reads with it.
  async function commitOnceUnlocked(group: WaitingWrite[]): Promise<void> {
    const giveUpAt = performance.now() + LOCK_PATIENCE_MS;
    for (;;) {
      try {
        return await pool.connection().execute((db) => commit(db, group));
      } catch (error) {
        if (codeOfError(error) !== "SQLITE_BUSY" || performance.now() > giveUpAt) throw error;
        await sleep(LOCK_RETRY_MS);
      }
    }
  }

  async function gather(): Promise<void> {
    const lastAt = performance.now() + LONGEST_GATHERING_MS;
    for (let known = 0; known < waiting.length && performance.now() < lastAt;) {
      known = waiting.length;
      // A request takes one turn to be read, and one for its sign-in.
      await nextTurn();
      await nextTurn();
    }
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (waiting.length > 0) {
      await gather();
      const group = waiting.splice(0, WRITES_PER_COMMIT);
      await commitOnceUnlocked(group).catch((error: unknown) => {
        for (const write of group) write.reject(error);
      });
    }
    isDraining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ run: async (db) => work(db).then((result) => () => resolve(result)), reject });
      if (!isDraining) void drain();
    });
}
