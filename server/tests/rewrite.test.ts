import { statSync } from "node:fs";
import { join } from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { ONE_MINUTE_MS } from "@domain/days";
import { MEGABYTE } from "@domain/files/vocabulary";
import { scrubber } from "@server/infrastructure/database/scrub";
import { openSqlite } from "@server/infrastructure/database/sqlite";
import { querySqlite, scratchFolder } from "@testing/vitest/lounge";

test("a large file is rewritten after a longer quiet, and a write doesn't wait for that", async () => {
  const file = join(scratchFolder(), "large.db");
  const store = openSqlite(file);
  onTestFinished(() => store.close());
  let now = 0;
  const scrubbing = scrubber(store, file, { now: () => now });
  const write = (statement) => scrubbing.write((db) => sql.raw(statement).execute(db));
  const freePages = () => querySqlite(file, "pragma freelist_count")[0].freelist_count;
  const pollAfter = (ms) => ((now += ms), scrubbing.run());
  await write("create table filler (bytes)");
  for (const size of [40, 1])
    await write(`insert into filler values (zeroblob(${size * MEGABYTE}))`);
  await write("delete from filler where rowid = 2");
  await pollAfter(0);
  await pollAfter(0);
  await pollAfter(35_000);
  expect(freePages()).toBeGreaterThan(0);

  // The lock keeps the rewrite from being over before the write comes.
  const lock = new Sqlite(file).exec("begin immediate");
  const interrupted = pollAfter(ONE_MINUTE_MS);
  await nextTurn();
  const writing = write("insert into filler values ('new')");
  lock.close();
  await Promise.all([writing, interrupted]);
  expect(freePages()).toBeGreaterThan(0);

  await pollAfter(0);
  await pollAfter(ONE_MINUTE_MS);
  expect(freePages()).toBe(0);
  expect(statSync(`${file}-wal`).size).toBe(0);
  expect(querySqlite(file, "select length(bytes) as size from filler")).toEqual([
    { size: 40 * MEGABYTE },
    { size: 3 },
  ]);
});
