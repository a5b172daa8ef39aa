export const STORAGE_PREFIX = "lounge.1.";

/** What is stored under such a key leaves the device with the sign-in. */
export const GUEST_DATA = "guests.";

export type StorageKey =
  | "preferences"
  | "session"
  | "signOuts"
  | "clock"
  | "install"
  | "alarms"
  | "finishedLink"
  | `${typeof GUEST_DATA}${string}`;
