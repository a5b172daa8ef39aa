import { sql } from "kysely";
import { ONE_DAY_MS } from "@domain/days";
import { isoOf } from "@domain/venue-time";
import { machineClock } from "@server/infrastructure/clock";
import { databaseFileIn, hasDatabase } from "@server/infrastructure/database/data-dir";
import { appliedMigrations, refuseNewerSchema } from "@server/infrastructure/database/migrate";
import { inSqliteThread } from "@server/infrastructure/database/sqlite-thread";
import type { Db } from "@server/infrastructure/database/tables";
import { codeOfError, OperatorError } from "@server/operator-error";
import type { Settings } from "@server/settings";
import { checkAddress } from "./address";
import { advice, fault, ok, type Finding } from "./findings";
import {
  checkFolder,
  checkFreeSpace,
  checkLastBackup,
  checkSecondFolder,
  checkSqlite,
} from "./storage";

type Check = (settings: Settings) => Finding | Promise<Finding>;

const NEWEST_ENTRY = `
  select max("createdAt") as at from (
    select "createdAt" from members union all select "createdAt" from reservations
  ) as entries`;

async function inPostgres<Result>(url: string, read: (db: Db) => Promise<Result>): Promise<Result> {
  const store = (await import("@server/infrastructure/database/postgres")).openPostgres(url);
  return read(store.db).finally(() => store.close());
}

async function checkPostgres({ databaseUrl = "" }: Settings): Promise<Finding> {
  const applied = await inPostgres(databaseUrl, appliedMigrations);
  refuseNewerSchema(applied);
  return applied.length > 0 ? ok("PostgreSQL answers") : fault("It is empty. Start the server.");
}

async function newestEntry({ dataDir, databaseUrl }: Settings): Promise<string | undefined> {
  if (databaseUrl) {
    const query = sql.raw<{ at: string }>(NEWEST_ENTRY);
    return (await inPostgres(databaseUrl, (db) => query.execute(db))).rows[0]?.at;
  }
  if (!hasDatabase(dataDir)) return undefined;
  return (await inSqliteThread(databaseFileIn(dataDir), (read) => read(NEWEST_ENTRY)))[0];
}

/** No time service is asked. The data is the only witness. */
async function checkClock(settings: Settings): Promise<Finding> {
  const now = machineClock.now();
  const entry = await newestEntry(settings);
  const gapMs = entry ? now - Date.parse(entry) : 0;
  const seen = `It says ${isoOf(now)}`;
  const mend = "If it is wrong, turn time synchronisation on: timedatectl set-ntp true";
  if (gapMs < -ONE_DAY_MS) return fault(`${seen}, but the data has an entry of ${entry}. ${mend}`);
  if (gapMs > 90 * ONE_DAY_MS) return advice(`${seen}, long after the entry of ${entry}. ${mend}`);
  return ok(`${seen}, which fits the data`);
}

function checkSignUp({ signUp }: Settings): Finding {
  if (signUp === "open") return advice("Anyone can open a venue. For one venue, set SIGNUP=first.");
  return ok(signUp === "first" ? "Open to others only until a venue exists" : "Closed");
}

const SQLITE_CHECKS: Record<string, Check> = {
  "Data folder": checkFolder,
  Database: checkSqlite,
  "Last backup": checkLastBackup,
  "Second folder": checkSecondFolder,
  "Free space": checkFreeSpace,
};

const POSTGRES_CHECKS: Record<string, Check> = {
  Database: checkPostgres,
  "Last backup": () => advice("The server makes none of PostgreSQL. Schedule pg_dump."),
};

async function attempt(check: Check, settings: Settings): Promise<Finding> {
  try {
    return await check(settings);
  } catch (error) {
    const cause = (error as Error).message || codeOfError(error);
    if (error instanceof OperatorError) return fault(cause);
    return fault(`Not checked (${cause}). Run this as the server's user, with its settings.`);
  }
}

/** Changes nothing, and may run beside the server. */
export async function doctor(address: string | undefined, settings: Settings): Promise<void> {
  const checks = {
    ...(settings.databaseUrl ? POSTGRES_CHECKS : SQLITE_CHECKS),
    Clock: checkClock,
    "Sign-up": checkSignUp,
  };
  const findings: Record<string, Finding> = {};
  for (const [name, check] of Object.entries(checks))
    findings[name] = await attempt(check, settings);
  if (address) Object.assign(findings, await checkAddress(address));
  else findings.HTTPS = advice("Not checked. Add the address: lounge doctor https://HOST");

  for (const [name, { level, text }] of Object.entries(findings)) {
    console.log(`${level.padEnd(7)}${name.padEnd(15)}${text}`);
    if (level === "fault") process.exitCode = 1;
  }
}
