import type { DialOutcome } from "./dialer";

// A browser doesn't say whether anything took the number.
export async function openDialer(phone: string): Promise<DialOutcome> {
  location.assign(`tel:${phone}`);
  return "dialerUnknown";
}
