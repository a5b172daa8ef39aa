import { existsSync } from "node:fs";
import { CODE_VALID_DAYS } from "@domain/limits";
import { tidyEmail } from "@domain/text";
import { copyDatabase, isDamage } from "@server/infrastructure/backups/copies";
import { machineClock as clock } from "@server/infrastructure/clock";
import { databaseFileIn, hasDatabase } from "@server/infrastructure/database/data-dir";
import {
  openStore,
  refuseLostDatabase,
  storePlaceOf,
} from "@server/infrastructure/database/open-store";
import { OperatorError } from "@server/operator-error";
import { issueCodeByAddress } from "@server/services/accounts/codes";
import type { Settings } from "@server/settings";

export function refusePostgres({ databaseUrl }: Settings, tool: string): void {
  if (databaseUrl) throw new OperatorError(`DATABASE_URL is set. For PostgreSQL, use ${tool}.`);
}

export async function existingDatabase(settings: Settings): Promise<string> {
  const { dataDir } = settings;
  await refuseLostDatabase(settings);
  if (!hasDatabase(dataDir)) throw new OperatorError(`DATA_DIR ${dataDir} holds no database.`);
  return databaseFileIn(dataDir);
}

export async function backUpTo(file: string, settings: Settings): Promise<void> {
  refusePostgres(settings, "pg_dump");
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  await copyDatabase(await existingDatabase(settings), file).catch((error: Error) => {
    const cause = isDamage(error) ? `the database is damaged (${error.message})` : error.message;
    throw new OperatorError(`The backup to ${file} failed: ${cause}.`);
  });
  console.log(`Backed up to ${file}`);
}

export async function printCode(email: string, settings: Settings): Promise<void> {
  if (!settings.databaseUrl) await existingDatabase(settings);
  const store = await openStore(storePlaceOf(settings), clock);
  try {
    const issued = await issueCodeByAddress({ store, clock }, tidyEmail(email));
    if (!issued) throw new OperatorError(`${email} is not a member of a venue.`);
    console.log(issued.code);
    console.error(`Sign in with this code and a new password within ${CODE_VALID_DAYS} days.`);
  } finally {
    await store.close();
  }
}
