import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

// Hermes and pages on plain HTTP have no crypto.randomUUID.
export function randomId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
