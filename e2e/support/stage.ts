import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { readSettings } from "@server/settings";
import { startServer, type RunningServer } from "@server/start";
import { FRIDAY } from "./desk";

/** A real server with a clock that the test sets. It stands at Friday 19:20 in Berlin at first. */
export class Stage {
  url = "";
  private server?: RunningServer;
  private instant = Date.parse(`${FRIDAY}T19:20+01:00`);
  private readonly dataDir = mkdtempSync(join(tmpdir(), "lounge-"));

  setClock(iso: string): void {
    this.instant = Date.parse(iso);
  }

  async start(webRoot = resolve("dist/web")): Promise<void> {
    const port = this.url ? new URL(this.url).port : "0";
    const settings = readSettings({ PORT: port, DATA_DIR: this.dataDir, RATE_LIMIT: "0" });
    const clock = { now: (): number => this.instant++ };
    this.server = await startServer({ settings, clock, webRoot, quiet: true });
    this.url = this.server.url;
  }

  async stop(): Promise<void> {
    await this.server?.close();
  }

  async strike(): Promise<void> {
    await this.stop();
    rmSync(this.dataDir, { recursive: true });
  }
}
