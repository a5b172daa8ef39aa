import { sql } from "kysely";
import { migrate } from "@server/infrastructure/database/migrate";
import { rewriteFile } from "@server/infrastructure/database/rewrite";
import { openSqlite } from "@server/infrastructure/database/sqlite";
import type { Store } from "@server/infrastructure/database/store";
import type { Db } from "@server/infrastructure/database/tables";
import { carryErasures, ERASURE_TABLES } from "./erasures";
import { ACCESS_TABLES, carryAccess, endAllAccess, readAccess } from "./team";

const ACCESS_UNKNOWN =
  "No replaced database could tell who has left since the backup, so every sign-in and code has " +
  "ended. Members sign in again with the password that they had then. Check the team now, and " +
  "remove or demote again whoever should be.";

const ERASURES_UNKNOWN = "Guests who were erased after the backup are back. Erase them again.";

async function openIfReadable(file: string): Promise<Store | undefined> {
  let store: Store | undefined;
  try {
    store = openSqlite(file);
    await migrate(store.db);
    return store;
  } catch {
    await store?.close();
    return undefined;
  }
}

/** Damage in other tables, which is the usual reason for a restore, doesn't matter. */
async function areSound(db: Db, tables: readonly string[]): Promise<boolean> {
  for (const table of tables) {
    const check = sql<{ integrity_check: string }>`pragma integrity_check(${sql.lit(table)})`;
    const result = await check.execute(db).catch(() => null);
    if (result?.rows[0]?.integrity_check !== "ok") return false;
  }
  return true;
}

async function accessNotes(restored: Db, replaced?: Db): Promise<string[]> {
  if (replaced && (await areSound(replaced, ACCESS_TABLES))) {
    return carryAccess(restored, await readAccess(replaced));
  }
  await endAllAccess(restored);
  return [ACCESS_UNKNOWN];
}

/** How many guests were erased again, or null if the replaced database can't tell. */
async function erasedAgain(restored: Db, now: number, replaced?: Db): Promise<number | null> {
  if (!replaced || !(await areSound(replaced, ERASURE_TABLES))) return null;
  const present = (await areSound(replaced, ["guests"]))
    ? await replaced.selectFrom("guests").select("id").execute()
    : [];
  return carryErasures(replaced, restored, new Set(present.map(({ id }) => id)), now);
}

/**
 * Brings a backup up to date with what must not be undone, and says what that was. Both files are
 * working copies, and are migrated.
 */
export async function carryOver(
  restoredFile: string,
  replacedFile: string | null,
  now: number
): Promise<string[]> {
  const restored = openSqlite(restoredFile);
  const replaced = replacedFile ? await openIfReadable(replacedFile) : undefined;
  try {
    await migrate(restored.db);
    const notes = await restored.write((db) => accessNotes(db, replaced?.db));
    const erased = await restored.write((db) => erasedAgain(db, now, replaced?.db));
    if (erased) await rewriteFile(restoredFile);
    // Closing would do this too, but would not say if it failed.
    await sql`pragma wal_checkpoint(truncate)`.execute(restored.db);
    if (erased === null) return [...notes, ERASURES_UNKNOWN];
    return erased ? [...notes, `Guests who stay erased: ${erased}.`] : notes;
  } finally {
    await Promise.all([restored.close(), replaced?.close()]);
  }
}
