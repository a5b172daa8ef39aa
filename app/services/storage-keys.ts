/** Raise the number, and migrate, when the shape of a stored value changes. */
export const STORAGE_PREFIX = "lounge.1.";

export type StorageKey =
  "preferences" | "session" | "clock" | "install" | "alarms" | `guests.${string}`;
