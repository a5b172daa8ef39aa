import { openURL } from "expo-linking";

export type DialOutcome = "opened" | "noDialer" | "dialerUnknown";

// canOpenURL is wrong about tel: in both directions, so the attempt is the test.
export function openDialer(phone: string): Promise<DialOutcome> {
  return openURL(`tel:${phone}`).then(
    () => "opened",
    () => "noDialer"
  );
}
