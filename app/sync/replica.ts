import type { Reservation } from "@domain/schemas/records";
import { inListOrder } from "@domain/timeline";
import type { Status } from "@domain/vocabulary";

interface Entry {
  version: number;
  /** The server's record. Absent once it is known to be gone. */
  confirmed?: Reservation;
  /** The same, with this device's unanswered status tap laid over it. */
  shown?: Reservation;
  /** The turns at which the latest word on it was asked for, and heard. */
  askedAt: number;
  heardAt: number;
}

const DELETED = Infinity;

/** Merges replies and events that come in any order into what the device believes. */
export class Replica {
  private turn = 0;
  private readonly entries = new Map<string, Entry>();
  private readonly idsByDate = new Map<string, Set<string>>();
  private readonly readAt = new Map<string, number>();
  private readonly tappedStatuses = new Map<string, Status>();
  private readonly changedDates = new Set<string>();

  nextTurn(): number {
    return ++this.turn;
  }

  find(id: string): Reservation | undefined {
    return this.entries.get(id)?.shown;
  }

  isDeleted(id: string): boolean {
    return this.entries.get(id)?.version === DELETED;
  }

  holds({ id, version }: Reservation): boolean {
    return (this.entries.get(id)?.confirmed?.version ?? 0) >= version;
  }

  /**
   * An answer to a question asked after the last word is right whatever its version, which a
   * restored backup lowers. Of two words that crossed, the higher version wins.
   */
  accept(record: Reservation, askedAt: number): void {
    const known = this.entries.get(record.id);
    const crossed = known !== undefined && known.heardAt > askedAt;
    if (crossed && (record.version - known.version || askedAt - known.askedAt) < 0) return;
    const isSame =
      known?.version === record.version && known.confirmed?.updatedAt === record.updatedAt;
    this.put(record.id, {
      version: record.version,
      confirmed: isSame ? known.confirmed : record,
      askedAt,
      heardAt: this.nextTurn(),
    });
  }

  acceptEvent(record: Reservation): void {
    if (record.version >= (this.entries.get(record.id)?.version ?? 0))
      this.accept(record, this.nextTurn());
  }

  /** Replaces these days, except for what has changed since they were asked for. */
  acceptDays(dates: string[], records: readonly Reservation[], askedAt: number): void {
    const newest = new Set(dates.filter((date) => (this.readAt.get(date) ?? 0) < askedAt));
    for (const record of records) if (newest.has(record.date)) this.accept(record, askedAt);
    const listed = new Set(records.map(({ id }) => id));
    for (const date of newest) {
      if (!this.readAt.has(date)) this.changedDates.add(date);
      this.readAt.set(date, askedAt);
      for (const id of this.idsByDate.get(date) ?? []) {
        const known = this.entries.get(id);
        if (!known || listed.has(id) || known.askedAt > askedAt) continue;
        this.put(id, { version: known.version, askedAt, heardAt: this.nextTurn() });
      }
    }
  }

  markDeleted(id: string): void {
    this.put(id, { version: DELETED, askedAt: this.nextTurn(), heardAt: this.nextTurn() });
  }

  /** Shows a status ahead of the server's answer, or with null goes back to the server's. */
  layStatus(id: string, status: Status | null): void {
    if (status) this.tappedStatuses.set(id, status);
    else this.tappedStatuses.delete(id);
    const known = this.entries.get(id);
    if (known) this.put(id, known);
  }

  /** The lists that differ since the last call. A day that was never read whole has no list. */
  takeChangedDays(): Record<string, Reservation[]> {
    const dates = [...this.changedDates].filter((date) => this.readAt.has(date));
    this.changedDates.clear();
    const listOf = (date: string): Reservation[] =>
      [...(this.idsByDate.get(date) ?? [])].flatMap((id) => this.find(id) ?? []).sort(inListOrder);
    return Object.fromEntries(dates.map((date) => [date, listOf(date)]));
  }

  private put(id: string, entry: Entry): void {
    const before = this.find(id);
    const status = this.tappedStatuses.get(id);
    const shown = entry.confirmed && status ? { ...entry.confirmed, status } : entry.confirmed;
    this.entries.set(id, { ...entry, shown });
    if (shown === before) return;
    if (before) {
      this.idsByDate.get(before.date)?.delete(id);
      this.changedDates.add(before.date);
    }
    if (shown) {
      this.idsByDate.set(shown.date, (this.idsByDate.get(shown.date) ?? new Set<string>()).add(id));
      this.changedDates.add(shown.date);
    }
  }
}
