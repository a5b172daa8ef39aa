import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { freePort, launch, throwawayFolder, until, type ServerProcess } from "./processes";

export interface CaddyProcess extends ServerProcess {
  /** The port that redirects to HTTPS. */
  plainUrl: string;
  /** The file that a client has to trust. Nothing on this machine does. */
  rootCertificate: string;
}

/**
 * Runs the shipped Caddyfile with the internal certificate for localhost. Only its ports and its
 * server's address are changed, and it listens on loopback alone.
 */
export async function startCaddy(
  serverUrl: string,
  caddyfile = "deploy/Caddyfile"
): Promise<CaddyProcess> {
  const folder = throwawayFolder();
  const [plain, secure] = [await freePort(), await freePort()];
  const ports = `default_bind 127.0.0.1\nhttp_port ${plain}\nhttps_port ${secure}`;
  const config = join(folder, "Caddyfile");
  writeFileSync(
    config,
    readFileSync(caddyfile, "utf8")
      .replace(/^\{$/m, `{\n${ports}`)
      .replace("127.0.0.1:3000", new URL(serverUrl).host)
  );
  const caddy = launch(["caddy", "run", "--config", config], {
    LOUNGE_HOST: "localhost",
    XDG_CONFIG_HOME: folder,
    XDG_DATA_HOME: folder,
  });
  await until(() => {
    assert.equal(caddy.child.exitCode, null, caddy.output());
    return caddy.output().includes("certificate obtained successfully");
  });
  return {
    ...caddy,
    url: `https://localhost:${secure}`,
    plainUrl: `http://localhost:${plain}`,
    rootCertificate: join(folder, "caddy/pki/authorities/local/root.crt"),
  };
}
