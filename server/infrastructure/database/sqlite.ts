import Sqlite from "better-sqlite3";
import { Kysely, sql, SqliteAdapter, SqliteDialect, type SqliteDatabase } from "kysely";
import { LRUCache } from "lru-cache";
import { codeOfError } from "@server/operator-error";
import { groupCommits } from "./group-commit";
import type { JsonSyntax, Store } from "./store";
import type { Tables } from "./tables";

const BLOCKING_LOCK_WAIT_MS = 10;
const OUTAGE_CODE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|NOMEM)/;

const json: JsonSyntax = {
  boolean: (bit) => sql`iif(${bit}, json('true'), json('false'))`,
  nested: (text) => sql`json(${text})`,
  textsIn: (array) => sql`(select value from json_each(${array}))`,
  insertAll(table, rows) {
    const columns = Object.keys(rows[0]!);
    const lists = JSON.stringify(rows.map((row) => columns.map((name) => row[name as never])));
    return sql`insert into ${sql.id(table)} (${sql.join(columns.map((name) => sql.id(name)))})
      select ${sql.join(columns.map((_, place) => sql`value ->> ${sql.lit(place)}`))}
      from jsonb_each(${lists}) where true on conflict do nothing`;
  },
  // As bytes, the reply goes from SQLite to the socket without being decoded.
  arrayOfObjects(fields) {
    const entries = sql.join(fields.flatMap(([name, value]) => [sql.lit(name), value]));
    return sql`cast(json_group_array(json_object(${entries})) as blob)`;
  },
};

// SQLite rolls schema changes back like any other, but Kysely's adapter says that it does not, and
// would leave a failed migration half done.
class AtomicSchemaAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSchemaDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicSchemaAdapter();
  }
}

function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (text) => connection.prepare(text),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function openSqlite(file: string): Store {
  const connection = new Sqlite(file);
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  // Eight times the default: a page that many commits change then goes into the file once.
  connection.pragma("wal_autocheckpoint = 8000");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  connection.pragma(`busy_timeout = ${BLOCKING_LOCK_WAIT_MS}`);
  const dialect = new AtomicSchemaDialect({ database: reusingStatements(connection) });
  const db = new Kysely<Tables>({ dialect });
  return {
    db,
    json,
    contains: (text, part) => sql`instr(${text}, ${part})`,
    isShared: false,
    write: groupCommits(db, () => connection.inTransaction),
    isOutage: (error) => OUTAGE_CODE.test(codeOfError(error)),
    close: () => db.destroy(),
  };
}
