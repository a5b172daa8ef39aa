import type * as z from "zod";

/** Both databases store a boolean as 0 or 1, as SQLite has none, and a list or object as JSON. */
export type Stored<Fields> = {
  [Name in keyof Fields]: NonNullable<Fields[Name]> extends boolean
    ? 0 | 1
    : NonNullable<Fields[Name]> extends object
      ? string | Extract<Fields[Name], null>
      : Fields[Name];
};

export function rowOf<Fields extends object>(fields: Fields): Stored<Fields> {
  // A copy keeps the object's shape. Built key by key, a row is several times slower to read.
  const row = { ...fields } as Record<string, unknown>;
  for (const name in row) {
    const value = row[name];
    if (typeof value === "boolean") row[name] = Number(value);
    else if (value !== null && typeof value === "object") row[name] = JSON.stringify(value);
  }
  return row as Stored<Fields>;
}

export type ColumnKind = "bit" | "json" | "plain";

function kindOf(field: z.ZodType): ColumnKind {
  if (field.type === "nullable") return kindOf((field as z.ZodNullable<z.ZodType>).unwrap());
  if (field.type === "boolean") return "bit";
  return ["array", "object", "record"].includes(field.type) ? "json" : "plain";
}

export function columnsOf({ shape }: z.ZodObject): [name: string, kind: ColumnKind][] {
  return Object.entries(shape).map(([name, field]) => [name, kindOf(field)]);
}

/** The reverse of `rowOf`. Columns that the record does not have are left behind. */
export function readerOf<Schema extends z.ZodObject>(
  schema: Schema
): (row: Stored<z.infer<Schema>>) => z.infer<Schema> {
  const columns = columnsOf(schema);
  return (row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const [name, kind] of columns) {
      const value = row[name];
      if (kind === "plain" || value === null) record[name] = value;
      else record[name] = kind === "bit" ? value === 1 : JSON.parse(value as string);
    }
    return record as z.infer<Schema>;
  };
}
