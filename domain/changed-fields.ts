/** The fields of `wanted` that differ from any of the earlier states. */
export function changedFields<Fields extends object>(
  wanted: Fields,
  earlier: readonly Partial<NoInfer<Fields>>[]
): Partial<Fields> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    earlier.some((state) => state[field as keyof Fields] !== value);
  return Object.fromEntries(Object.entries(wanted).filter(differs)) as Partial<Fields>;
}
