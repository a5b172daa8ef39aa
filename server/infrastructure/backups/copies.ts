import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { copyFile, open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { DEFAULT_MIGRATION_TABLE } from "kysely";
import { codeOfError } from "@server/operator-error";
import { privateFile } from "../database/data-dir";
import { inSqliteThread, type Read } from "../database/sqlite-thread";

const HEADER_BYTES = 100;

export function isDamage(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(codeOfError(error));
}

const damage = (finding: string): Error =>
  Object.assign(new Error(finding.replaceAll("\n", " ")), { code: "SQLITE_CORRUPT" });

/** A quick check reads every page, but doesn't compare the indexes with their tables. */
async function checkPages(read: Read, depth: "quick" | "integrity"): Promise<void> {
  const [finding = ""] = await read(`pragma ${depth}_check(1)`);
  if (finding !== "ok") throw damage(finding);
}

async function migrationsOf(read: Read): Promise<string[]> {
  // To SQLite, a file that has been emptied is a sound database.
  const tables = await read("select name from sqlite_schema");
  if (!tables.includes(DEFAULT_MIGRATION_TABLE)) throw damage("it holds no lounge's tables");
  return read(`select name from ${DEFAULT_MIGRATION_TABLE}`);
}

async function check(read: Read): Promise<string[]> {
  await checkPages(read, "integrity");
  const [orphansIn] = await read("select * from pragma_foreign_key_check limit 1");
  if (orphansIn) throw damage(`rows of ${orphansIn} refer to rows that are gone`);
  return migrationsOf(read);
}

/** Gives the names of its migrations, or throws what `isDamage` knows. It reads little else. */
export const migrationsIn = (file: string): Promise<string[]> => inSqliteThread(file, migrationsOf);

/** The same, after reading the whole file. */
export const checkDatabase = (file: string): Promise<string[]> => inSqliteThread(file, check);

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** `target` appears only when `write` has filled the file and answered true. */
async function writeWhole(
  target: string,
  write: (unfinished: string) => Promise<boolean>
): Promise<boolean> {
  const unfinished = `${target}.partial`;
  await rm(unfinished, { force: true });
  try {
    if (!(await write(privateFile(unfinished)))) return false;
    await syncToDisk(unfinished);
    await rename(unfinished, target);
    await syncToDisk(dirname(target));
    return true;
  } finally {
    await rm(unfinished, { force: true });
  }
}

// A fault in a copy says nothing about the database that it came from.
function failedCopy(cause: Error): never {
  throw new Error(`the copy came out faulty: ${cause.message}`);
}

/** Leaves the header out, whose counters move without any change to the data. */
async function digestOf(file: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(file, { start: HEADER_BYTES }), hash);
  return hash.digest("hex");
}

/**
 * Copies one moment of a database that may be in use, row by row, so that nothing deleted comes
 * along. Gives false, and keeps no copy, if the checked backup `unlessLike` holds the same.
 *
 * Indexes are copied as they are, so the copy's check speaks for the source's contents too.
 */
export function copyDatabase(
  source: string,
  target: string,
  unlessLike?: string
): Promise<boolean> {
  return writeWhole(target, async (copy) => {
    await inSqliteThread(source, async (read) => {
      await checkPages(read, "quick");
      await read("vacuum into ?", copy);
    });
    if (unlessLike && (await digestOf(copy)) === (await digestOf(unlessLike))) return false;
    await checkDatabase(copy).catch(async (fault: Error) => {
      await checkDatabase(source);
      failedCopy(fault);
    });
    return true;
  });
}

/** Copies a finished backup, and compares the two. */
export async function copyBackup(source: string, target: string): Promise<void> {
  await writeWhole(target, async (copy) => {
    await copyFile(source, copy);
    if ((await digestOf(copy)) !== (await digestOf(source))) failedCopy(new Error("it differs"));
    return true;
  });
}
