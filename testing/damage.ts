import { closeSync, openSync, readdirSync, readFileSync, statSync, writeSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

/** Overwrites the first page of a table, as a failing disk would. The file must not be in use. */
export function damageTable(file: string, table: string): void {
  const db = new Sqlite(file);
  const pageSize = Number(db.pragma("page_size", { simple: true }));
  const page = db.prepare("select rootpage from sqlite_schema where name = ?").pluck().get(table);
  db.close();
  const handle = openSync(file, "r+");
  writeSync(handle, Buffer.alloc(pageSize, 0x5a), 0, pageSize, (Number(page) - 1) * pageSize);
  closeSync(handle);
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
