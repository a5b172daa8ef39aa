import type { ColumnDefinitionBuilderCallback as Column } from "kysely";

// Released migrations depend on these, so they never change.
export const required: Column = (column) => column.notNull();

export const key: Column = (column) => column.notNull().primaryKey();

export const ownedBy =
  (table: string): Column =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete("cascade");

export const startingAs =
  (value: string | number): Column =>
  (column) =>
    column.notNull().defaultTo(value);
