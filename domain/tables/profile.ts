/** From an instant up to, and not including, another. */
export interface Period {
  from: number;
  until: number;
}

export interface Span extends Period {
  tables: number;
}

/** How many tables are held from `at` until the next step. */
export interface Step {
  at: number;
  held: number;
}

export type Profile = readonly Step[];

/** Periods that touch don't overlap, and an empty one overlaps nothing. */
export function overlap(a: Period, b: Period): boolean {
  return Math.max(a.from, b.from) < Math.min(a.until, b.until);
}

/** The spans, laid on top of what `base` holds already. */
export function profileOf(spans: readonly Span[], base: Profile = []): Profile {
  const changes = new Map(
    base.map(({ at, held }, index) => [at, held - (base[index - 1]?.held ?? 0)])
  );
  for (const { from, until, tables } of spans) {
    changes.set(from, (changes.get(from) ?? 0) + tables);
    changes.set(until, (changes.get(until) ?? 0) - tables);
  }
  let held = 0;
  return Array.from(changes.keys())
    .sort((a, b) => a - b)
    .map((at) => ({ at, held: (held += changes.get(at)!) }));
}

export function mostHeld(profile: Profile, { from, until }: Period): number {
  let most = 0;
  for (const { at, held } of profile) {
    if (at >= until) break;
    if (at <= from || held > most) most = held;
  }
  return most;
}
