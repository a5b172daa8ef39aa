import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

function firstPageOf(file: string, name: string): { start: number; size: number } {
  const db = new Sqlite(file);
  const size = Number(db.pragma("page_size", { simple: true }));
  const page = db.prepare("select rootpage from sqlite_schema where name = ?").pluck().get(name);
  db.close();
  return { start: (Number(page) - 1) * size, size };
}

/** Overwrites the first page of a table, as a failing disk would. The file must not be in use. */
export function damageTable(file: string, table: string): void {
  const { start, size } = firstPageOf(file, table);
  writeFileSync(file, readFileSync(file).fill(0x5a, start, start + size));
}

/** Changes a text in a small index alone, which leaves every page well-formed. */
export function damageIndex(file: string, index: string, text: string): void {
  const { start, size } = firstPageOf(file, index);
  const bytes = readFileSync(file);
  bytes.write("#", start + bytes.subarray(start, start + size).indexOf(text));
  writeFileSync(file, bytes);
}

/** The files under a folder whose bytes hold any of these texts. */
export function filesHolding(folder: string, texts: string[]): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((name) => {
    const file = join(folder, name);
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) return false;
    const bytes = readFileSync(file);
    return texts.some((text) => bytes.includes(text));
  });
}
