import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { copyFile, open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { DEFAULT_MIGRATION_TABLE } from "kysely";
import { codeOfError } from "@server/operator-error";
import { privateFile } from "../database/data-dir";
import { inSqliteThread, type ThreadQuery } from "../database/sqlite-thread";

const HEADER_BYTES = 100;

export function isDamage(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(codeOfError(error));
}

const damage = (finding: string): Error =>
  Object.assign(new Error(finding.replaceAll("\n", " ")), { code: "SQLITE_CORRUPT" });

async function check(query: ThreadQuery, file: string): Promise<string[]> {
  const read = (statement: string): Promise<string[]> => query({ file, readonly: true }, statement);
  const [finding = ""] = await read("pragma integrity_check(1)");
  if (finding !== "ok") throw damage(finding);
  const [orphansIn] = await read("select * from pragma_foreign_key_check limit 1");
  if (orphansIn) throw damage(`rows of ${orphansIn} refer to rows that are gone`);
  // To SQLite, a file that has been emptied is a sound database.
  const tables = await read("select name from sqlite_schema");
  if (!tables.includes(DEFAULT_MIGRATION_TABLE)) throw damage("it holds no lounge's tables");
  return read(`select name from ${DEFAULT_MIGRATION_TABLE}`);
}

/** Reads the whole file. Gives the names of its migrations, or throws what `isDamage` knows. */
export function checkDatabase(file: string): Promise<string[]> {
  return inSqliteThread((query) => check(query, file));
}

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
 * along. Both sides are checked. Gives false, and keeps no copy, if `unlessLike` holds the same.
 */
export function copyDatabase(
  source: string,
  target: string,
  unlessLike?: string
): Promise<boolean> {
  return inSqliteThread(async (query) => {
    await check(query, source);
    return writeWhole(target, async (copy) => {
      await query({ file: source, readonly: true }, "vacuum into ?", copy);
      await check(query, copy).catch(failedCopy);
      return !unlessLike || (await digestOf(copy)) !== (await digestOf(unlessLike));
    });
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
