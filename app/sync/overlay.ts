import { isEqual } from "@/utils/is-equal";
import type { Arrangement, Replica, Versioned } from "./replica";

/** A record as it will be once a write is stored. Undefined stands for none. */
export type PendingChange<Item> = (record: Item | undefined) => Item | undefined;

/** A replica with this device's unanswered changes laid over it. Nothing of it is ever stored. */
export class Overlay<Item extends Versioned> {
  readonly byId = new Map<string, Item>();
  /** Each record, each day and the whole stay the same object until they differ. */
  days: Record<string, readonly Item[]> = {};
  private readonly pending = new Set<{ id: string; change: PendingChange<Item> }>();
  private readonly touched = new Set<string>();

  constructor(
    private readonly replica: Replica<Item>,
    private readonly arrangement: Arrangement<Item>
  ) {}

  /** Gives the function that lifts it again. */
  lay(id: string, change: PendingChange<Item>): () => void {
    const entry = { id, change };
    this.pending.add(entry);
    this.touched.add(id);
    return () => {
      this.pending.delete(entry);
      this.touched.add(id);
    };
  }

  /** Takes in what has changed in the replica, and what was laid or lifted. */
  refresh(): void {
    const { ids, days } = this.replica.takeChanges();
    for (const id of new Set([...ids, ...this.touched])) {
      const before = this.byId.get(id);
      const after = this.shownRecord(id);
      if (isEqual(before, after)) continue;
      if (after) this.byId.set(id, after);
      else this.byId.delete(id);
      for (const record of [before, after]) if (record) days.add(this.arrangement.dayOf(record));
    }
    this.touched.clear();

    const changed = [...days]
      .map((day) => ({ day, list: this.shownDay(day) }))
      .filter(({ day, list }) => !isEqual(list, this.days[day]));
    if (changed.length > 0) this.days = { ...this.days };
    for (const { day, list } of changed) {
      if (list) this.days[day] = list;
      else delete this.days[day];
    }
  }

  private shownRecord(id: string): Item | undefined {
    if (this.replica.isDeleted(id)) return undefined;
    let record = this.replica.find(id);
    for (const entry of this.pending) if (entry.id === id) record = entry.change(record);
    return record;
  }

  private shownDay(day: string): Item[] | undefined {
    const confirmed = this.replica.day(day);
    if (!confirmed) return undefined;
    const { dayOf, inOrder } = this.arrangement;
    return [...new Set([...confirmed, ...this.pending].map(({ id }) => id))]
      .map((id) => this.byId.get(id))
      .filter((record): record is Item => record !== undefined && dayOf(record) === day)
      .sort(inOrder);
  }
}
