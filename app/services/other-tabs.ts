import type { StorageKey } from "./storage-keys";

/** A phone runs the app once, so nobody else writes its storage. */
export function onStoredElsewhere(_key: StorageKey, _listener: () => void): () => void {
  return () => {};
}
