import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";
import { timeOrdered } from "@domain/ids";

// Hermes and pages on plain HTTP have no crypto.randomUUID.
export function randomId(): string {
  return timeOrdered(v4({ random: getRandomValues(new Uint8Array(16)) }), Date.now());
}
