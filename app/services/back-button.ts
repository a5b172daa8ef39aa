// Android's Back reaches a sheet's modal by itself, and iOS has none.

export function noteFirstEntry(): void {}

/** Has Back call `close` in place of leaving, until the result is called. */
export function takeBack(_close: () => void): () => void {
  return () => {};
}
