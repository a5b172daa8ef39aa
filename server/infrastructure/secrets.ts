import { hash as digest, randomBytes, randomInt } from "node:crypto";
import { hash, hashRaw, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { CODE_LENGTH } from "@domain/limits";

const CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

// An Argon2id hash takes 19 MiB and one of Node's four worker threads, which also read files.
const inTurn = pLimit(2);

export function hashOfPassword(password: string): Promise<string> {
  return inTurn(() => hash(password));
}

/** Takes as long without a stored hash, so that timing does not tell which addresses exist. */
export async function passwordMatches(password: string, stored?: string): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored, password));
  await hashOfPassword(password);
  return false;
}

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashOfToken(token: string): string {
  return digest("sha256", token, "base64url");
}

export function randomCode(): string {
  const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pick).join("");
}

/**
 * A code is short enough to guess from a fast hash. The address is the salt, so that one hash finds
 * the code however many venues have invited that address.
 */
export async function hashOfCode(code: string, email: string): Promise<string> {
  const salt = digest("sha256", email, "buffer");
  return (await inTurn(() => hashRaw(code, { salt }))).toString("base64url");
}
