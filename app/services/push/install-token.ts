import { randomId } from "../random-id";
import { readStored, writeStored } from "../storage";

/** Made here, because asking the system for a push token would call a vendor. */
export async function installToken(): Promise<string> {
  const stored = await readStored<string>("install");
  if (stored) return stored;
  const token = randomId();
  await writeStored("install", token);
  return token;
}
