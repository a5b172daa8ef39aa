import assert from "node:assert/strict";
import type { APIRequestContext } from "@playwright/test";
import type { SignedInClient } from "@testing/client";
import { PASSWORD, realTomorrow } from "@testing/fixtures";

const IMPORT_BYTES = 10_000_000;

/** A file just under the limit reaches the server whole. */
export async function assertLargeImportPasses(
  caller: APIRequestContext,
  url: string,
  { token }: SignedInClient
): Promise<void> {
  const start = `0171 3920012;2;${realTomorrow()};20:00;${"x".repeat(450)};Gast `;
  const count = Math.floor(IMPORT_BYTES / (start.length + 6));
  const rows = Array.from({ length: count }, (_, index) => start + index);
  const reply = await caller.post(`${url}/imports?dryRun=true`, {
    headers: { authorization: `Bearer ${token}`, "content-type": "application/octet-stream" },
    data: Buffer.from(["Telefon;Personen;Datum;Uhrzeit;Notiz;Name", ...rows].join("\n")),
    timeout: 180_000,
  });
  assert(reply.ok(), await reply.text());
  assert.equal((await reply.json()).added, count);
}

/** Claiming another address gains neither sign-in attempts nor the machine's own right to sign up. */
export async function assertForgedAddressIgnored(
  caller: APIRequestContext,
  url: string
): Promise<void> {
  const statuses = [];
  for (let guess = 0; guess < 11; guess++) {
    const reply = await caller.post(`${url}/auth/signin`, {
      data: { email: "nobody@example.com", password: "wrong" },
      headers: { "x-forwarded-for": `192.0.2.${guess}` },
    });
    statuses.push(reply.status());
  }
  assert.deepEqual(statuses.slice(-2), [401, 429]);
  const signUp = await caller.post(`${url}/auth/signup`, {
    data: { email: "second@example.com", password: PASSWORD, venueName: "Zwei" },
    headers: { "x-forwarded-for": "127.0.0.1" },
  });
  assert.equal((await signUp.json()).error, "signup_closed");
}
