import type { Expression, RawBuilder, SqlBool } from "kysely";
import type { Db } from "./tables";

export type EncodedJson = string | Buffer;
export type JsonField = [name: string, value: Expression<unknown>];

/** How a database writes JSON, which is not portable. */
export interface JsonSyntax {
  boolean(bit: Expression<unknown>): Expression<unknown>;
  nested(text: Expression<unknown>): Expression<unknown>;
  /** A JSON array of texts as rows of one `value`. Unlike a list, it is always the same SQL. */
  textsIn(array: string): Expression<string>;
  /** Inserts rows that all have the same columns, and passes over one that is there already. */
  insertAll(table: string, rows: object[]): RawBuilder<unknown>;
  /** An aggregate over ordered rows. */
  arrayOfObjects(fields: JsonField[]): RawBuilder<EncodedJson>;
}

export interface Store {
  /** For reads. Inside `write`, use the handle that it gives. */
  db: Db;
  json: JsonSyntax;
  /** Quicker than `like`, for a search that tries it on each row. */
  contains(text: Expression<unknown>, part: string): Expression<SqlBool>;
  /** Whether other server processes may work on the same database. */
  isShared: boolean;
  /** For a frequent statement whose plan needs no values. SQLite keeps every plan anyway. */
  keepPlanOf?(text: string): void;
  /**
   * All of `work` is durable when this resolves, and none of it is kept when it throws. `work` must
   * wait for nothing but its queries, since SQLite's one connection is held meanwhile.
   */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Whether the error means a full, locked or unreachable database, and not a fault of ours. */
  isOutage(error: unknown): boolean;
  close(): Promise<void>;
}
