import { STORAGE_PREFIX, type StorageKey } from "./storage-keys";

export function onStoredElsewhere(key: StorageKey, listener: () => void): () => void {
  const hear = (event: StorageEvent): void => {
    if (event.key === STORAGE_PREFIX + key) listener();
  };
  // A page in the browser's back/forward cache hears nothing while it is there.
  const wake = ({ persisted }: PageTransitionEvent): void => {
    if (persisted) listener();
  };
  window.addEventListener("storage", hear);
  window.addEventListener("pageshow", wake);
  return () => {
    window.removeEventListener("storage", hear);
    window.removeEventListener("pageshow", wake);
  };
}
