/**
 * A row keeps its key for as long as the day is shown. Another day's rows take over the same keys,
 * so that a switch of day refills the rows on screen and does not build them anew.
 */
export class RowKeys {
  private date = "";
  private readonly keys = new Map<string, string>();

  keyOf(date: string, entry: string): string {
    if (date !== this.date) this.keys.clear();
    this.date = date;
    const key = this.keys.get(entry) ?? String(this.keys.size);
    this.keys.set(entry, key);
    return key;
  }
}
