import type { Compilable, CompiledQuery } from "kysely";
import type { Store } from "./store";

/**
 * For a read that is made so often that writing its SQL again would cost as much as running it.
 * `build` runs once for each store, and each value that it binds is the name of an argument.
 */
export function preparedRead<Name extends string, Row>(
  build: (store: Store, argument: (name: Name) => string) => Compilable<Row>
): (store: Store, values: Record<Name, string>) => Promise<Row | undefined> {
  const compiled = new WeakMap<Store, CompiledQuery<Row>>();
  return async (store, values) => {
    const query = compiled.get(store) ?? build(store, (name) => name).compile();
    compiled.set(store, query);
    const parameters = query.parameters.map((name) => values[name as Name]);
    return (await store.db.executeQuery<Row>({ ...query, parameters })).rows[0];
  };
}
