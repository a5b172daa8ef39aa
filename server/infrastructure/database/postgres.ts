import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from "kysely";
import pg from "pg";
import { codeOfError } from "@server/operator-error";
import type { JsonSyntax, Store } from "./store";
import type { Tables } from "./tables";

// Connection, read-only, deadlock, resources, lock wait, shutdown and I/O; then the socket's own.
const OUTAGE_CODE =
  /^(08|25006|40|53|55P03|57|58|E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN|NOENT))/;
// The driver gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|not queryable|timeout exceeded|Query read timeout/;

const json: JsonSyntax = {
  boolean: (bit) => sql`${bit} = 1`,
  nested: (text) => sql`${text}::json`,
  textsIn: (array) =>
    sql`(select unnest(array(select json_array_elements_text(${array}::json))) as value)`,
  insertAll(table, rows) {
    const columns = Object.keys(rows[0]!);
    const names = sql.join(columns.map((name) => sql.id(name)));
    return sql`insert into ${sql.id(table)} (${names}) select ${names}
      from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)}::json)
      on conflict do nothing`;
  },
  // From a row, which is quicker and shorter than with `json_build_object`.
  arrayOfObjects(fields) {
    const columns = sql.join(fields.map(([name, value]) => sql`${value} as ${sql.id(name)}`));
    return sql`coalesce(json_agg((select one from (select ${columns}) as one)), '[]')::text`;
  },
};

// The driver gives counts as text, where SQLite gives numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    keepAlive: true,
    types,
    connectionTimeoutMillis: 5000,
    lock_timeout: 5000,
    query_timeout: 60_000,
  });
  // Node ends the process on an error event that nobody hears. A lost connection also fails the
  // query that needs it, which is where it is handled.
  const hear = (): void => {};
  return pool.on("error", hear).on("connect", (client) => client.on("error", hear));
}

/** PostgreSQL plans a statement with a name once for each connection. Kysely gives none a name. */
function namingStatements(pool: pg.Pool, names: Map<string, string>): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
        const name = names.get(text);
        return client.query(name ? { name, text } : text, values);
      }
      // Its other form is for cursors, of which there are none here.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function openPostgres(connectionString: string): Store {
  const names = new Map<string, string>();
  const pool = namingStatements(postgresPool(connectionString), names);
  const dialect = new PostgresDialect({ pool });
  const db = new Kysely<Tables>({ dialect });
  return {
    db,
    json,
    contains: (text, part) => sql`strpos(${text}, ${part}) > 0`,
    isShared: true,
    keepPlanOf: (text) => void names.set(text, names.get(text) ?? `kept${names.size}`),
    write: (work) => db.transaction().execute(work),
    isOutage: (error) => OUTAGE_CODE.test(codeOfError(error)) || OUTAGE_MESSAGE.test(String(error)),
    close: () => db.destroy(),
  };
}
