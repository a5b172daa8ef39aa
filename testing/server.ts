import { join } from "node:path";
import { readSettings } from "@server/settings";
import { startServer, type RunningServer } from "@server/start";
import { fridayAt } from "./fixtures";
import { deleteFolder, newFolder } from "./processes";

interface TestServerOptions {
  now?: number;
  /** How far each reading moves the clock. With 1, records keep the order of their making. */
  tickMs?: number;
  env?: Record<string, string | undefined>;
  webRoot?: string;
}

/** What the browser and the native tests run against: Friday 19:20 in Berlin, with no limits. */
export const FRIDAY_EVENING: TestServerOptions = {
  now: fridayAt("19:20"),
  tickMs: 1,
  env: { RATE_LIMIT: "0" },
};

/** The real server in this process, with a clock that the test sets. It can start again. */
export class TestServer {
  url = "";
  private server?: RunningServer;
  private instant: number;
  private readonly folder = newFolder();

  constructor(private readonly options: TestServerOptions = {}) {
    this.instant = options.now ?? fridayAt("12:00");
  }

  setClock(instant: number | string): void {
    this.instant = new Date(instant).getTime();
  }

  async start(webRoot = this.options.webRoot): Promise<void> {
    const { env, tickMs = 0 } = this.options;
    const PORT = this.url ? new URL(this.url).port : "0";
    const settings = readSettings({ DATA_DIR: join(this.folder, "data"), ...env, PORT });
    const clock = { now: (): number => (this.instant += tickMs) - tickMs };
    this.server = await startServer({ settings, clock, webRoot, quiet: true });
    this.url = this.server.url;
  }

  async stop(): Promise<void> {
    await this.server?.close();
  }

  async dispose(): Promise<void> {
    await this.stop();
    deleteFolder(this.folder);
  }
}
