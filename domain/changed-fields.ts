/** For the values of a record's fields, which are plain or lists of plain values. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** The fields of `wanted` that differ from any of the earlier states. */
export function changedFields<Fields extends object>(
  wanted: Fields,
  earlier: readonly Partial<NoInfer<Fields>>[]
): Partial<Fields> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    earlier.some((state) => !isSameValue(state[field as keyof Fields], value));
  return Object.fromEntries(Object.entries(wanted).filter(differs)) as Partial<Fields>;
}
