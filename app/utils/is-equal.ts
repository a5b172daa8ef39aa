/** For what JSON can hold. */
export function isEqual(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== "object" || typeof b !== "object" || a === null || b === null) return false;
  return Object.keys(a).length === Object.keys(b).length && hasFields(a, b);
}

export function hasFields(record: object, fields: object): boolean {
  for (const name in fields)
    if (!isEqual(record[name as keyof object], fields[name as keyof object])) return false;
  return true;
}
