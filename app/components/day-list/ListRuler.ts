const TYPICAL_ROW_HEIGHT = 77;

export interface EntryLayout {
  index: number;
  offset: number;
  length: number;
}

/**
 * Rows have no fixed height, and without a guess for those it has not drawn, a FlatList reaches
 * row 400 only by drawing every row before it. This keeps the measured heights and makes the guess.
 */
export class ListRuler {
  private readonly heights = new Map<string, number>();
  private headerHeight = 0;
  private measured: { entries: readonly string[]; layouts: EntryLayout[] } | null = null;

  measureHeader(height: number): void {
    this.headerHeight = height;
    this.measured = null;
  }

  measure(entry: string, height: number): void {
    this.heights.set(entry, height);
    this.measured = null;
  }

  layoutOf(entries: readonly string[], index: number): EntryLayout {
    if (this.measured?.entries !== entries) {
      let end = this.headerHeight;
      const layouts = entries.map((entry, position) => {
        const length = this.heights.get(entry) || TYPICAL_ROW_HEIGHT;
        end += length;
        return { index: position, offset: end - length, length };
      });
      this.measured = { entries, layouts };
    }
    return this.measured.layouts[index] ?? { index, offset: 0, length: 0 };
  }
}
