import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { chromium, request } from "@playwright/test";
import { startCaddy, type CaddyProcess } from "@testing/caddy";
import { Client, connected, SignedInClient } from "@testing/client";
import { firstMinutes } from "@testing/first-minutes";
import { OWNER, PASSWORD, realTomorrow } from "@testing/fixtures";
import { launch, LOUNGE_AS_BUILT, serveBuilt, throwawayFolder } from "@testing/processes";
import { findChromium } from "../scripts/chromium";
import { assertForgedAddressIgnored, assertLargeImportPasses } from "./proxy-checks";

async function assertEventsArrive(caddy: CaddyProcess, owner: SignedInClient): Promise<void> {
  const ca = readFileSync(caddy.rootCertificate, "utf8");
  for (const transport of ["websocket", "polling"]) {
    const socket = new Client(caddy.url, owner.token).socket({ transports: [transport], ca });
    await connected(socket);
    const heard = new Promise<{ id: string }>((hear) => socket.once("reservation:changed", hear));
    const { id } = await owner.book({ date: realTomorrow() });
    assert.equal((await heard).id, id);
    socket.close();
  }
}

async function assertDoctorAgrees(caddy: CaddyProcess, DATA_DIR: string): Promise<void> {
  const doctor = [...LOUNGE_AS_BUILT, "doctor", caddy.url];
  const wary = launch(doctor, { DATA_DIR });
  assert.equal(await wary.ended, 1);
  assert.match(wary.output(), /fault +HTTPS +The certificate is not trusted/);
  const trusting = launch(doctor, { DATA_DIR, NODE_EXTRA_CA_CERTS: caddy.rootCertificate });
  assert.equal(await trusting.ended, 0, trusting.output());
  assert.match(trusting.output(), /ok +HTTPS.*ok +WebSocket/s);
}

export async function caddyDrill(): Promise<string> {
  const dataDir = throwawayFolder();
  const server = await serveBuilt(dataDir, { TRUST_PROXY: "loopback" });
  const caddy = await startCaddy(server.url);
  const caller = await request.newContext({ ignoreHTTPSErrors: true });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // A context's own leniency doesn't reach service workers.
    args: ["--ignore-certificate-errors"],
  });
  await firstMinutes(browser, caddy.url).finally(() => browser.close());

  const redirect = await caller.get(`${caddy.plainUrl}/calendar`, { maxRedirects: 0 });
  assert.equal(redirect.headers().location, "https://localhost/calendar");
  const signIn = await caller.post(`${caddy.url}/auth/signin`, {
    data: { email: OWNER, password: PASSWORD },
  });
  const owner = new SignedInClient(server.url, await signIn.json());
  await assertEventsArrive(caddy, owner);
  await assertDoctorAgrees(caddy, dataDir);
  await assertForgedAddressIgnored(caller, caddy.url);
  await assertLargeImportPasses(caller, caddy.url, owner);

  await caller.dispose();
  await Promise.all([caddy.stop(), server.stop()]);
  return (
    "a waiter joined by QR code and started offline; WebSocket, long polling, the doctor and a " +
    "10 MB import work; a forged address is ignored"
  );
}
