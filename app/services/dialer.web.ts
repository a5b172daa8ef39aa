import { openURL } from "expo-linking";
import type { DialOutcome } from "./dialer";

// A browser doesn't say whether anything took the number.
export async function openDialer(phone: string): Promise<DialOutcome> {
  await openURL(`tel:${phone}`);
  return "dialerUnknown";
}
