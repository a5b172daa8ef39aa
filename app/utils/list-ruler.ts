// FlashList and Legend List do this themselves, but switch days more slowly in a browser.
import { isRowEntry, type ListEntry } from "@domain/day-list";

const TYPICAL_ROW_HEIGHT = 83;
const TYPICAL_LINE_HEIGHT = 26;
export const FIRST_SCREENFUL = 5;

export interface EntryLayout {
  index: number;
  offset: number;
  length: number;
}

export type EntryKeys = ReadonlyMap<ListEntry, string>;
export type FramePart = "header" | "view";

export const rowsIn = (height: number): number =>
  Math.max(1, Math.ceil(height / TYPICAL_ROW_HEIGHT));

/** Gives a list keys that refill its rows, and a place for the rows that it has not drawn. */
export class ListRuler {
  readonly frame = { header: 0, view: 0 };
  offset = 0;
  private entries: readonly ListEntry[] = [];
  private keys = new Map<ListEntry, string>();
  private keysMade = 0;
  private readonly heights = new Map<string, number>();
  private starts: number[] | null = null;

  /** A row keeps its key while it is listed. A new one takes over that of one which has gone. */
  keysOf(entries: readonly ListEntry[]): EntryKeys {
    if (entries === this.entries) return this.keys;
    const listed = new Set(entries);
    const spare = this.entries.filter((entry) => !listed.has(entry) && isRowEntry(entry)).reverse();
    const keyOf = (entry: ListEntry): string => {
      if (!isRowEntry(entry)) return entry.startsWith("folded:") ? "folded" : entry;
      return this.keys.get(entry) ?? this.keys.get(spare.pop()!) ?? String(this.keysMade++);
    };
    this.keys = new Map(entries.map((entry) => [entry, keyOf(entry)]));
    this.entries = entries;
    this.starts = null;
    return this.keys;
  }

  /** Heights go by key, since a refilled row reports no layout unless its height changes. */
  measure(key: string, height: number): void {
    if (height === 0 || height === this.heights.get(key)) return;
    this.heights.set(key, height);
    this.starts = null;
  }

  measureFrame(part: FramePart, height: number): void {
    if (height > 0) this.frame[part] = height;
  }

  scrolledTo(offset: number): void {
    this.offset = offset;
  }

  layoutOf(index: number): EntryLayout {
    this.starts ??= this.addUpHeights();
    const [start = 0, end = start] = this.starts.slice(index, index + 2);
    return { index, offset: this.frame.header + start, length: end - start };
  }

  /** How many rows lie wholly above this offset. */
  rowAt(offset: number): number {
    let rows = 0;
    let end = this.frame.header;
    for (const [entry, key] of this.keys) {
      end += this.heightOfOne(entry, key);
      if (end > offset) break;
      if (isRowEntry(entry)) rows++;
    }
    return rows;
  }

  heightOf(entries: readonly ListEntry[], keys: EntryKeys): number {
    return entries.reduce((sum, entry) => sum + this.heightOfOne(entry, keys.get(entry)!), 0);
  }

  private heightOfOne(entry: ListEntry, key: string): number {
    return this.heights.get(key) ?? (isRowEntry(entry) ? TYPICAL_ROW_HEIGHT : TYPICAL_LINE_HEIGHT);
  }

  private addUpHeights(): number[] {
    const starts = [0];
    for (const [entry, key] of this.keys)
      starts.push(starts.at(-1)! + this.heightOfOne(entry, key));
    return starts;
  }
}
