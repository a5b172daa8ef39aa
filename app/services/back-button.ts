// Android's Back reaches a sheet's modal by itself, and iOS has none.

export function routeBackToSheets(): (() => void) | undefined {
  return undefined;
}

/** Has Back call `close` in place of leaving, until the result is called. */
export function takeBack(_close: () => void): () => void {
  return () => {};
}
