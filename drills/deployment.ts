import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { chmodSync, chownSync, copyFileSync, mkdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { freePort, launchServer, throwawayFolder, type ServerProcess } from "@testing/processes";

/** Where npm has to compile SQLite, this saves most of the time. */
export const QUICK_COMPILE = { ...process.env, CFLAGS: "-O0", CXXFLAGS: "-O0" };

const NOBODY = 65_534;
const isRoot = process.getuid?.() === 0;
const AS_SERVICE_USER = isRoot
  ? ["setpriv", `--reuid=${NOBODY}`, `--regid=${NOBODY}`, "--clear-groups"]
  : [];

function variablesOf(line = ""): Record<string, string> {
  return Object.fromEntries(line.split(" ").map((pair) => pair.split("=")));
}

/** A folder that stands for the root of a machine or an image. */
export class StandInMachine {
  private readonly root = throwawayFolder();
  readonly packageFolder = join(this.root, "opt/lounge/lib/node_modules/lounge-reservations");

  constructor() {
    chmodSync(this.root, 0o755);
  }

  /** The lines that begin with `keyword`, with their absolute folders moved under the root. */
  private linesOf(file: string, keyword: string): string[] {
    return readFileSync(file, "utf8")
      .replaceAll("\\\n", "")
      .replaceAll(/\/(opt\/lounge|tmp\/packed|var\/lib\/lounge|data)\b/g, `${this.root}$&`)
      .split("\n")
      .filter((line) => line.startsWith(keyword))
      .map((line) => line.slice(keyword.length));
  }

  /** Runs the Dockerfile's RUN lines. The image's user "node" is another one here. */
  buildImage(dockerfile: string, packed: string): void {
    const inbox = join(this.root, "tmp/packed");
    mkdirSync(inbox, { recursive: true });
    copyFileSync(packed, join(inbox, basename(packed)));
    const [uid, gid] = isRoot ? [NOBODY, NOBODY] : [process.getuid?.(), process.getgid?.()];
    for (const command of this.linesOf(dockerfile, "RUN ")) {
      execFileSync("sh", ["-c", command.replace("-o node -g node", `-o ${uid} -g ${gid}`)], {
        cwd: this.root,
        env: QUICK_COMPILE,
        stdio: ["ignore", "ignore", "inherit"],
      });
    }
  }

  /** Starts the image's command with its settings, though on loopback, and runs its health check. */
  async runImage(dockerfile: string, added: Record<string, string>): Promise<ServerProcess> {
    const line = (keyword: string): string => this.linesOf(dockerfile, keyword)[0] ?? "";
    const PORT = String(await freePort());
    const variables = variablesOf(line("ENV ").replace("$PATH", process.env.PATH ?? ""));
    const server = await launchServer(
      [...AS_SERVICE_USER, ...JSON.parse(line("ENTRYPOINT "))],
      { ...variables, ...added, HOST: "127.0.0.1", PORT },
      JSON.parse(line("CMD "))[0]
    );
    const [program, ...args] = JSON.parse(line("HEALTHCHECK CMD ").replace(":3000", `:${PORT}`));
    execFileSync(program, args);
    return server;
  }

  /** Starts the unit's command with its settings, in the state folder that systemd would make. */
  runUnit(unit: string): Promise<ServerProcess> {
    const variables = variablesOf(this.linesOf(unit, "Environment=")[0]);
    const command = this.linesOf(unit, "ExecStart=")[0]?.split(" ") ?? [];
    assert(variables.DATA_DIR);
    mkdirSync(variables.DATA_DIR, { recursive: true });
    chmodSync(variables.DATA_DIR, 0o700);
    if (isRoot) chownSync(variables.DATA_DIR, NOBODY, NOBODY);
    const PATH = `${join(this.root, "opt/lounge/bin")}:${process.env.PATH}`;
    return launchServer(
      [...AS_SERVICE_USER, ...command.slice(0, -1)],
      { ...variables, PATH },
      command.at(-1)
    );
  }
}
