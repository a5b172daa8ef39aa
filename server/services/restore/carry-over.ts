import { sql } from "kysely";
import { migrate } from "@server/infrastructure/database/migrate";
import { openSqlite } from "@server/infrastructure/database/sqlite";
import type { Store } from "@server/infrastructure/database/store";
import type { Db } from "@server/infrastructure/database/tables";
import { ACCESS_TABLES, carryAccess, endAllAccess, readAccess } from "./team";

const ACCESS_UNKNOWN =
  "No replaced database could tell who has left since the backup, so every sign-in and code has " +
  "ended. Members sign in again with the password that they had then. Check the team now, and " +
  "remove or demote again whoever should be.";

/**
 * Gives null if the file, or one of these tables, can't be read. Damage elsewhere, which is the
 * usual reason for a restore, doesn't matter.
 */
async function readFrom<Result>(
  file: string | null,
  tables: string[],
  read: (db: Db) => Promise<Result>
): Promise<Result | null> {
  if (!file) return null;
  let store: Store | undefined;
  try {
    store = openSqlite(file);
    await migrate(store.db);
    for (const table of tables) {
      const check = sql<{ integrity_check: string }>`pragma integrity_check(${sql.lit(table)})`;
      if ((await check.execute(store.db)).rows[0]?.integrity_check !== "ok") return null;
    }
    return await read(store.db);
  } catch {
    return null;
  } finally {
    await store?.close();
  }
}

/**
 * Brings a backup up to date with what must not be undone, and says what that was. Both files are
 * working copies, and are migrated.
 */
export async function carryOver(restoredFile: string, replaced: string | null): Promise<string[]> {
  const access = await readFrom(replaced, ACCESS_TABLES, readAccess);
  const restored = openSqlite(restoredFile);
  try {
    await migrate(restored.db);
    const notes = await restored.write((db) =>
      access ? carryAccess(db, access) : endAllAccess(db).then(() => [ACCESS_UNKNOWN])
    );
    return notes;
  } finally {
    await restored.close();
  }
}
