import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { chmodSync, existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { request } from "@playwright/test";
import { Client } from "@testing/client";
import { OWNER } from "@testing/fixtures";
import {
  freePort,
  launch,
  serveBuilt,
  throwawayFolder,
  until,
  type Program,
} from "@testing/processes";
import { takeFirstBooking } from "./first-booking";
import { assertForgedAddressIgnored, assertLargeImportPasses } from "./proxy-checks";

const TEMPORARY_FILES = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];

/** Runs the shipped site with only its ports, its folders and its server's address changed. */
async function startNginx(serverUrl: string, plain: number, secure: number): Promise<Program> {
  const folder = throwawayFolder();
  // Started as root, nginx reads files as a user of its own.
  chmodSync(folder, 0o755);
  const challenges = join(folder, ".well-known/acme-challenge");
  mkdirSync(challenges, { recursive: true });
  writeFileSync(join(challenges, "token"), "proof");
  const certificate = "req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost";
  const files = "-keyout privkey.pem -out fullchain.pem";
  execFileSync("openssl", `${certificate} ${files}`.split(" "), { cwd: folder, stdio: "ignore" });
  const site = readFileSync("deploy/nginx.conf", "utf8")
    .replaceAll(/listen \[::\].*/g, "")
    .replace("listen 80", `listen 127.0.0.1:${plain}`)
    .replace("listen 443", `listen 127.0.0.1:${secure}`)
    .replace("server 127.0.0.1:3000", `server ${new URL(serverUrl).host}`)
    .replace("root /var/www/html", `root ${folder}`)
    .replaceAll("/etc/letsencrypt/live/lounge.example.com", folder);
  const paths = TEMPORARY_FILES.map((name) => `${name}_temp_path ${name};`).join(" ");
  const whole = `daemon off; pid pid; events {} http { access_log off; ${paths}\n${site} }`;
  writeFileSync(join(folder, "nginx.conf"), whole);
  const nginx = launch(["nginx", "-p", folder, "-c", "nginx.conf", "-e", "stderr"]);
  await until(() => {
    assert.equal(nginx.child.exitCode, null, nginx.output());
    return existsSync(join(folder, "pid"));
  });
  return nginx;
}

export async function nginxDrill(): Promise<string> {
  const server = await serveBuilt(throwawayFolder(), { TRUST_PROXY: "loopback" });
  const [plain, secure] = [await freePort(), await freePort()];
  const nginx = await startNginx(server.url, plain, secure);
  const url = `https://127.0.0.1:${secure}`;

  let overWebSocket = "";
  await takeFirstBooking(url, (page) =>
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => (overWebSocket += payload))
    )
  );
  assert.match(overWebSocket, /reservation:changed/);

  const caller = await request.newContext({ ignoreHTTPSErrors: true });
  const redirect = await caller.get(`http://127.0.0.1:${plain}/calendar`, { maxRedirects: 0 });
  assert.equal(redirect.headers().location, "https://127.0.0.1/calendar");
  const challenge = await caller.get(`http://127.0.0.1:${plain}/.well-known/acme-challenge/token`, {
    maxRedirects: 0,
  });
  assert.equal(await challenge.text(), "proof");
  await assertLargeImportPasses(caller, url, await new Client(server.url).signIn(OWNER));
  await assertForgedAddressIgnored(caller, url);

  await Promise.all([caller.dispose(), nginx.stop(), server.stop()]);
  return "a booking over TLS with live events, a renewal's challenge, a 10 MB import; a forged address is ignored";
}
