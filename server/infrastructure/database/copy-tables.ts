import { createHash } from "node:crypto";
import type Sqlite from "better-sqlite3";
import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE } from "kysely";
import pg from "pg";
import { OperatorError } from "@server/operator-error";

const ROWS_AT_ONCE = 2000;
/** What PostgreSQL takes in one statement. */
const MOST_PARAMETERS = 65_535;

type Row = unknown[];

export interface Table {
  name: string;
  columns: string[];
  rowCount: number;
}

export type Progress = (table: Table, rowsDone: number) => void;

const quoted = pg.escapeIdentifier;
const selectAll = ({ name, columns }: Table): string =>
  `select ${columns.map(quoted).join()} from ${quoted(name)}`;

/** Every table that holds data, each after those that it refers to. */
export function tablesOf(source: Sqlite.Database): Table[] {
  const list = <Value>(query: string, ...values: string[]): Value[] =>
    source
      .prepare<string[], Value>(query)
      .pluck()
      .all(...values);
  const ordered = new Map<string, Table>();
  const seen = new Set([DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE]);
  function visit(name: string): void {
    if (seen.has(name)) return;
    seen.add(name);
    list<string>(`select "table" from pragma_foreign_key_list(?)`, name).forEach(visit);
    const [rowCount = 0] = list<number>(`select count(*) from ${quoted(name)}`);
    ordered.set(name, {
      name,
      rowCount,
      columns: list("select name from pragma_table_info(?)", name),
    });
  }
  list<string>(
    "select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*' order by name"
  ).forEach(visit);
  return [...ordered.values()];
}

function* batchesFrom(source: Sqlite.Database, table: Table): Generator<Row[]> {
  const size = Math.min(ROWS_AT_ONCE, Math.floor(MOST_PARAMETERS / table.columns.length));
  let batch: Row[] = [];
  for (const row of source.prepare<[], Row>(selectAll(table)).raw().iterate()) {
    if (batch.push(row) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* batchesIn(target: pg.ClientBase, table: Table): AsyncGenerator<Row[]> {
  await target.query(`declare copied cursor for ${selectAll(table)}`);
  for (;;) {
    const { rows } = await target.query({ text: `fetch ${ROWS_AT_ONCE} copied`, rowMode: "array" });
    if (rows.length === 0) break;
    yield rows;
  }
  await target.query("close copied");
}

/** A sum of the rows' hashes, so that their order doesn't count. */
async function fingerprintOf(batches: Iterable<Row[]> | AsyncIterable<Row[]>): Promise<bigint> {
  let sum = 0n;
  for await (const rows of batches) {
    for (const row of rows) {
      sum += BigInt(`0x${createHash("sha256").update(JSON.stringify(row)).digest("hex")}`);
    }
  }
  return sum;
}

export async function copyTable(
  source: Sqlite.Database,
  target: pg.ClientBase,
  table: Table,
  onProgress: Progress
): Promise<void> {
  const into = `insert into ${quoted(table.name)} (${table.columns.map(quoted).join()})`;
  let rowsDone = 0;
  for (const rows of batchesFrom(source, table)) {
    let parameter = 0;
    const tuples = rows.map((row) => `(${row.map(() => `$${++parameter}`).join()})`);
    await target.query(`${into} values ${tuples.join()}`, rows.flat());
    onProgress(table, (rowsDone += rows.length));
  }
}

export async function compareTable(
  source: Sqlite.Database,
  target: pg.ClientBase,
  table: Table
): Promise<void> {
  const here = await fingerprintOf(batchesFrom(source, table));
  if (here !== (await fingerprintOf(batchesIn(target, table)))) {
    throw new OperatorError(`The copy of ${table.name} differs, so nothing was kept.`);
  }
}
