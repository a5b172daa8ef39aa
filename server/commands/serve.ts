import { networkInterfaces } from "node:os";
import { startDemo } from "@server/demo";
import type { Settings } from "@server/settings";
import {
  EVERY_INTERFACE,
  startServer,
  type RunningServer,
  type ServerOptions,
} from "@server/start";

function printAddresses(url: string, { host }: Settings): void {
  console.log(`Lounge Reservations is at ${url}`);
  if (host === "127.0.0.1") {
    console.log("To open it to phones on this network, start it with HOST=0.0.0.0.");
  }
  if (!EVERY_INTERFACE.includes(host)) return;
  for (const link of Object.values(networkInterfaces()).flat()) {
    if (link?.family !== "IPv4" || link.internal) continue;
    console.log(
      `Phones on this network reach it at http://${link.address}:${new URL(url).port || 80}`
    );
  }
}

function closeOnSignal(server: RunningServer): void {
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => void server.close().then(() => process.exit()));
  }
}

export async function serve(options: ServerOptions): Promise<void> {
  const server = await startServer(options);
  closeOnSignal(server);
  printAddresses(server.url, options.settings);
}

export async function serveDemo(options: ServerOptions): Promise<void> {
  const demo = await startDemo(options);
  closeOnSignal(demo);
  printAddresses(demo.url, options.settings);
  console.log("\nThis is a demo, and nothing is stored. Sign in as:");
  for (const { role, email, password } of demo.accounts) {
    console.log(`  ${role.padEnd(8)} ${email.padEnd(22)} ${password}`);
  }
}
