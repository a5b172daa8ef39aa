import { existsSync } from "node:fs";
import { CODE_VALID_DAYS } from "@domain/limits";
import { tidyEmail } from "@domain/text";
import { machineClock as clock } from "@server/infrastructure/clock";
import { copyDatabase, restoreBackup } from "@server/infrastructure/database/backups";
import { databaseFileIn } from "@server/infrastructure/database/data-dir";
import { openStore, storePlaceOf } from "@server/infrastructure/database/open-store";
import { codeOfError, OperatorError } from "@server/operator-error";
import { issueCodeByAddress } from "@server/services/accounts/codes";
import type { Settings } from "@server/settings";

function refusePostgres({ databaseUrl }: Settings, tool: string): void {
  if (databaseUrl) throw new OperatorError(`DATABASE_URL is set. For PostgreSQL, use ${tool}.`);
}

function existingDatabase({ dataDir }: Settings): string {
  const file = databaseFileIn(dataDir);
  if (!existsSync(file)) throw new OperatorError(`DATA_DIR ${dataDir} holds no database.`);
  return file;
}

export async function backUpTo(file: string, settings: Settings): Promise<void> {
  refusePostgres(settings, "pg_dump");
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  await copyDatabase(existingDatabase(settings), file).catch((error: unknown) => {
    throw new OperatorError(`The backup to ${file} failed (${codeOfError(error)}).`);
  });
  console.log(`Backed up to ${file}`);
}

export async function restoreFrom(file: string, settings: Settings): Promise<void> {
  refusePostgres(settings, "pg_restore");
  const replaced = await restoreBackup(file, settings.dataDir, clock.now());
  console.log(`Restored from ${file}`);
  if (replaced) console.log(`The replaced database is in ${replaced}`);
}

export async function printCode(email: string, settings: Settings): Promise<void> {
  if (!settings.databaseUrl) existingDatabase(settings);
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
