import { isEqual } from "@/utils/is-equal";

export interface Versioned {
  id: string;
  version: number;
}

export interface Arrangement<Item> {
  dayOf(record: Item): string;
  inOrder(a: Item, b: Item): number;
}

interface Entry<Item> {
  version: number;
  /** Absent once it is known to be gone. */
  record?: Item;
  /** The turns at which the latest word on it was asked for, and heard. */
  askedAt: number;
  heardAt: number;
}

const DELETED = Infinity;

/** The records of one kind that the server has confirmed, from replies and events in any order. */
export class Replica<Item extends Versioned> {
  private turn = 0;
  private readonly entries = new Map<string, Entry<Item>>();
  private readonly idsByDay = new Map<string, Set<string>>();
  /** For each day, the turn before which a list that was asked for is out of date. */
  private readonly listedAt = new Map<string, number>();
  /** The days that are known whole. Null stands for a list that has to be sorted anew. */
  private readonly lists = new Map<string, readonly Item[] | null>();
  private changes = { ids: new Set<string>(), days: new Set<string>() };

  constructor(private readonly arrangement: Arrangement<Item>) {}

  nextTurn(): number {
    return ++this.turn;
  }

  find(id: string): Item | undefined {
    return this.entries.get(id)?.record;
  }

  isDeleted(id: string): boolean {
    return this.entries.get(id)?.version === DELETED;
  }

  holds({ id, version }: Item): boolean {
    return (this.find(id)?.version ?? 0) >= version;
  }

  knownDays(): string[] {
    return [...this.lists.keys()];
  }

  /** The same array until the day changes. Undefined for a day that was never read whole. */
  day(day: string): readonly Item[] | undefined {
    if (this.lists.get(day) === null) {
      const records = [...(this.idsByDay.get(day) ?? [])].map((id) => this.find(id)!);
      this.lists.set(day, records.sort(this.arrangement.inOrder));
    }
    return this.lists.get(day) ?? undefined;
  }

  /**
   * An answer to a question asked after the last word is right whatever its version, which a
   * restored backup lowers. Of two words that crossed, the higher version wins.
   */
  accept(record: Item, askedAt: number): void {
    const known = this.entries.get(record.id);
    const crossed = known !== undefined && known.heardAt > askedAt;
    if (crossed && (record.version - known.version || askedAt - known.askedAt) < 0) return;
    // An equal version is not an equal record: a newer server may have added a field.
    const kept = isEqual(known?.record, record) ? known?.record : record;
    this.put(record.id, { version: record.version, record: kept, askedAt });
  }

  acceptEvent(record: Item): void {
    if (record.version >= (this.entries.get(record.id)?.version ?? 0))
      this.accept(record, this.nextTurn());
  }

  /** Replaces these days, except for what has changed since they were asked for. */
  acceptDays(days: string[], records: readonly Item[], askedAt: number): void {
    const newest = new Set(days.filter((day) => (this.listedAt.get(day) ?? 0) < askedAt));
    for (const record of records)
      if (newest.has(this.arrangement.dayOf(record))) this.accept(record, askedAt);
    const listed = new Set(records.map(({ id }) => id));
    for (const day of newest) {
      if (!this.lists.has(day)) {
        this.lists.set(day, null);
        this.changes.days.add(day);
      }
      this.listedAt.set(day, askedAt);
      for (const id of this.idsByDay.get(day) ?? []) {
        const known = this.entries.get(id)!;
        if (listed.has(id) || known.askedAt > askedAt) continue;
        this.put(id, { version: known.version, askedAt });
      }
    }
  }

  markDeleted(id: string): void {
    this.put(id, { version: DELETED, askedAt: this.nextTurn() });
  }

  /** They become unknown, and no list that is already under way brings them back. */
  forgetDays(days: string[]): void {
    for (const day of days) {
      this.listedAt.set(day, this.nextTurn());
      if (this.lists.delete(day)) this.changes.days.add(day);
      for (const id of this.idsByDay.get(day) ?? []) {
        const { version, askedAt } = this.entries.get(id)!;
        this.put(id, { version, askedAt });
      }
    }
  }

  /** What differs since the last call. */
  takeChanges(): { ids: Set<string>; days: Set<string> } {
    const { changes } = this;
    this.changes = { ids: new Set(), days: new Set() };
    return changes;
  }

  private put(id: string, entry: Omit<Entry<Item>, "heardAt">): void {
    const before = this.find(id);
    this.entries.set(id, { ...entry, heardAt: this.nextTurn() });
    if (entry.record === before) return;
    this.changes.ids.add(id);
    if (before) this.changedDayOf(before).delete(id);
    if (entry.record) this.changedDayOf(entry.record).add(id);
  }

  private changedDayOf(record: Item): Set<string> {
    const day = this.arrangement.dayOf(record);
    const ids = this.idsByDay.get(day) ?? new Set();
    this.idsByDay.set(day, ids);
    if (this.lists.has(day)) this.lists.set(day, null);
    this.changes.days.add(day);
    return ids;
  }
}
