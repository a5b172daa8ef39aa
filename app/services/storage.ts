import AsyncStorage from "@react-native-async-storage/async-storage";
import { oneAtATime } from "@/utils/one-at-a-time";
import { GUEST_DATA, STORAGE_PREFIX, type StorageKey } from "./storage-keys";

const inOrder = oneAtATime();

/** An unreadable value counts as a missing one, and spoils no other. */
export async function readStored<Value>(key: StorageKey): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(STORAGE_PREFIX + key)) ?? "null");
  } catch {
    return null;
  }
}

export async function storedKeys(): Promise<StorageKey[]> {
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(STORAGE_PREFIX))
    .map((key) => key.slice(STORAGE_PREFIX.length) as StorageKey);
}

/** False if the device refused, as it does when full. The app then runs on from memory. */
function change(write: () => Promise<void>): Promise<boolean> {
  return inOrder(write).then(
    () => true,
    () => false
  );
}

async function put(key: StorageKey, value: unknown): Promise<void> {
  // Neither a late save nor another tab may put guests back after a sign-out has wiped them.
  if (key.startsWith(GUEST_DATA) && !(await AsyncStorage.getItem(`${STORAGE_PREFIX}session`)))
    throw new Error("Nobody is signed in");
  await AsyncStorage.setItem(STORAGE_PREFIX + key, JSON.stringify(value));
}

export function writeStored(key: StorageKey, value: unknown): Promise<boolean> {
  return change(() => put(key, value));
}

/** No other write comes between the reading and the writing. Undefined leaves the value as it is. */
export function updateStored<Value>(
  key: StorageKey,
  next: (stored: Value | null) => Value | undefined
): Promise<boolean> {
  return change(async () => {
    const value = next(await readStored<Value>(key));
    if (value !== undefined) await put(key, value);
  });
}

export function removeStored(isUnwanted: (key: string) => boolean): Promise<boolean> {
  return change(async () => {
    const unwanted = (await storedKeys()).filter(isUnwanted);
    if (unwanted.length > 0)
      await AsyncStorage.multiRemove(unwanted.map((key) => STORAGE_PREFIX + key));
  });
}

/** Resolves when all that was handed in so far is written. */
export const storageSettled = (): Promise<boolean> => change(async () => {});
