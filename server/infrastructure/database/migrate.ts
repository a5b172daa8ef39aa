import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from "kysely";
import { OperatorError } from "@server/operator-error";
import { firstSchema } from "./migrations/0001-first-schema";
import { plainNames } from "./migrations/0002-plain-names";
import { access } from "./migrations/0003-access";
import { nights } from "./migrations/0004-nights";
import { guests } from "./migrations/0005-guests";
import { imports } from "./migrations/0006-imports";
import type { Db } from "./tables";

/** They run in the order of their names. One that has been released is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  "0001-first-schema": firstSchema,
  "0002-plain-names": plainNames,
  "0003-access": access,
  "0004-nights": nights,
  "0005-guests": guests,
  "0006-imports": imports,
};

export function refuseNewerSchema(applied: string[], known = MIGRATIONS): void {
  const unknown = applied.find((name) => !(name in known));
  if (unknown) {
    throw new OperatorError(
      `The database is from a newer release (${unknown}). Install that release.`
    );
  }
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const names = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  return (await names.execute(db)).rows.map(({ name }) => name);
}

interface MigrationPlan {
  migrations?: Record<string, Migration>;
  /** Runs when a database that is already in use is about to change. */
  beforeUpgrade?(): Promise<void>;
}

export async function migrate(
  db: Db,
  { migrations = MIGRATIONS, beforeUpgrade }: MigrationPlan = {}
): Promise<void> {
  const applied = await appliedMigrations(db);
  refuseNewerSchema(applied, migrations);
  if (applied.length === Object.keys(migrations).length) return;
  if (applied.length > 0) await beforeUpgrade?.();
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new OperatorError(`A migration failed, and the data is as it was: ${error}`);
}
