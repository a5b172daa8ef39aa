import AsyncStorage from "@react-native-async-storage/async-storage";
import { oneAtATime } from "@/utils/one-at-a-time";
import { STORAGE_PREFIX, type StorageKey } from "./storage-keys";

const inOrder = oneAtATime();

/** An unreadable value counts as a missing one, and spoils no other. */
export async function readStored<Value>(key: StorageKey): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(STORAGE_PREFIX + key)) ?? "null");
  } catch {
    return null;
  }
}

/** False if the device refused, as it does when full. The app then runs on from memory. */
function change(write: () => Promise<void>): Promise<boolean> {
  return inOrder(write).then(
    () => true,
    () => false
  );
}

export function writeStored(key: StorageKey, value: unknown): Promise<boolean> {
  return change(() => AsyncStorage.setItem(STORAGE_PREFIX + key, JSON.stringify(value)));
}

export function removeStored(isUnwanted: (key: string) => boolean): Promise<boolean> {
  return change(async () => {
    const unwanted = (await AsyncStorage.getAllKeys()).filter(
      (key) => key.startsWith(STORAGE_PREFIX) && isUnwanted(key.slice(STORAGE_PREFIX.length))
    );
    if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
  });
}
