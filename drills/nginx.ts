import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { request } from "@playwright/test";
import {
  freePort,
  launch,
  serveBuilt,
  throwawayFolder,
  until,
  type Program,
} from "@testing/processes";
import { takeFirstBooking } from "./first-booking";

const TEMPORARY_FILES = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];

/** Runs the shipped site with only its ports, its certificate and its server's address changed. */
async function startNginx(serverUrl: string, plain: number, secure: number): Promise<Program> {
  const folder = throwawayFolder();
  const certificate = "req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost";
  const files = "-keyout privkey.pem -out fullchain.pem";
  execFileSync("openssl", `${certificate} ${files}`.split(" "), { cwd: folder, stdio: "ignore" });
  const site = readFileSync("deploy/nginx.conf", "utf8")
    .replaceAll(/listen \[::\].*/g, "")
    .replace("listen 80", `listen 127.0.0.1:${plain}`)
    .replace("listen 443", `listen 127.0.0.1:${secure}`)
    .replace("server 127.0.0.1:3000", `server ${new URL(serverUrl).host}`)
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
  const statuses = [];
  for (let guess = 0; guess < 11; guess++) {
    const reply = await caller.post(`${url}/auth/signin`, {
      data: { email: "nobody@example.com", password: "wrong" },
      headers: { "x-forwarded-for": `192.0.2.${guess}` },
    });
    statuses.push(reply.status());
  }
  assert.deepEqual(statuses.slice(-2), [401, 429]);

  await Promise.all([caller.dispose(), nginx.stop(), server.stop()]);
  return "a first booking over TLS with live events; HTTP redirects; a forged address is ignored";
}
