import { networkInterfaces } from "node:os";
import { renderUnicodeCompact } from "uqr";
import { startDemo } from "@server/demo";
import {
  EVERY_INTERFACE,
  startServer,
  type RunningServer,
  type ServerOptions,
} from "@server/start";

const LOOPBACK = /^(localhost|127\.[\d.]+|::1)$/;

function networkUrls(url: string, host: string): string[] {
  if (!EVERY_INTERFACE.includes(host)) return [url];
  return Object.values(networkInterfaces())
    .flatMap((links) => links ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `http://${address}:${new URL(url).port || 80}`);
}

/** What to print for a server at `url` that listens on `host`. */
export function addressLines(url: string, host: string): string[] {
  const own = `Lounge Reservations is at ${url}`;
  if (LOOPBACK.test(host)) {
    return [own, "To open it to phones on this network, start it with HOST=0.0.0.0."];
  }
  const urls = networkUrls(url, host);
  return [
    own,
    ...urls.map((one) => `Phones on this network reach it at ${one}`),
    ...urls.slice(0, 1).map((first) => renderUnicodeCompact(first, { border: 2 })),
  ];
}

function closeOnSignal(server: RunningServer): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void server.close().then(() => process.exit()));
  }
}

export async function serve(options: ServerOptions): Promise<void> {
  const { host, dataDir, databaseUrl } = options.settings;
  const server = await startServer(options);
  closeOnSignal(server);
  const data = `Its data is in ${databaseUrl ? "PostgreSQL, at DATABASE_URL" : dataDir}`;
  console.log([...addressLines(server.url, host), data].join("\n"));
}

export async function serveDemo(options: ServerOptions): Promise<void> {
  const demo = await startDemo(options);
  closeOnSignal(demo);
  console.log(addressLines(demo.url, options.settings.host).join("\n"));
  console.log("\nThis is a demo, and nothing is stored. Sign in as:");
  for (const { role, email, password } of demo.accounts) {
    console.log(`  ${role.padEnd(8)} ${email.padEnd(22)} ${password}`);
  }
}
