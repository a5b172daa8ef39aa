import type { Compilable, CompiledQuery } from "kysely";
import type { Store } from "./store";
import type { Db } from "./tables";

const ARGUMENT = "argument:";

/** The store, and inside a write that write's own handle. */
export type Place = { store: Store; db?: Db };

/**
 * For a query that is made so often that writing its SQL again would cost as much as running it.
 * `build` runs once for each store, and `argument` stands for a value that each call gives.
 */
export function preparedQuery<Values extends object, Row = unknown>(
  build: (
    store: Store,
    argument: <Name extends keyof Values & string>(name: Name) => Values[Name]
  ) => Compilable<Row>
): (place: Place, values: Values) => Promise<Row[]> {
  const compiled = new WeakMap<Store, { query: CompiledQuery<Row>; names: (string | false)[] }>();
  function compile(store: Store): { query: CompiledQuery<Row>; names: (string | false)[] } {
    const query = build(store, (name) => (ARGUMENT + name) as never).compile();
    const names = query.parameters.map(
      (value) =>
        typeof value === "string" && value.startsWith(ARGUMENT) && value.slice(ARGUMENT.length)
    );
    store.keepPlanOf?.(query.sql);
    compiled.set(store, { query, names });
    return { query, names };
  }
  return async ({ store, db = store.db }, values) => {
    const { query, names } = compiled.get(store) ?? compile(store);
    const parameters = names.map((name, place) =>
      name ? values[name as keyof Values] : query.parameters[place]
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
