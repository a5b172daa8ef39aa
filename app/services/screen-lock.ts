import { activateKeepAwakeAsync, deactivateKeepAwake, isAvailableAsync } from "expo-keep-awake";
import { ExpectedFailure } from "@/utils/faults";

/** A browser can only over HTTPS. */
export const canKeepScreenOn = isAvailableAsync;

let isKeptOn = false;

/** A browser lets go whenever the page is hidden, so `true` asks anew each time. */
export async function keepScreenOn(isWanted: boolean): Promise<void> {
  const wasKeptOn = isKeptOn;
  isKeptOn = false;
  try {
    if (wasKeptOn) await deactivateKeepAwake();
    if (isWanted) await activateKeepAwakeAsync();
  } catch {
    throw new ExpectedFailure("The app is out of sight, or the device is saving power.");
  }
  isKeptOn = isWanted;
}
