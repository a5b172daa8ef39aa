import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export const LOUNGE_FROM_SOURCE = [process.execPath, "--import", "tsx", "server/lounge.ts"];
export const LOUNGE_AS_BUILT = [process.execPath, "dist/server/lounge.js"];

type Variables = Record<string, string | undefined>;

const atExit: (() => unknown)[] = [];
process.on("exit", () => atExit.toReversed().forEach((tidy) => tidy()));

export interface Program {
  child: ChildProcess;
  /** Standard output and standard error so far. */
  output(): string;
  /** The exit code, which is null after a signal. */
  ended: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends Program {
  url: string;
}

/** The program sees none of this shell's settings, so it cannot reach a real database. */
export function launch([file = "", ...args]: string[], variables: Variables = {}): Program {
  const child = spawn(file, args, { env: { PATH: process.env.PATH, ...variables } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const ended = once(child, "close").then(([code]) => code as number | null);
  atExit.push(() => child.kill());
  return {
    child,
    output: () => output,
    ended,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** Asks again until the answer is truthy, for up to a minute. */
export async function until<Answer>(
  ask: () => Answer | Promise<Answer>
): Promise<NonNullable<Answer>> {
  for (const giveUpAt = performance.now() + 60_000; performance.now() < giveUpAt; await sleep(10)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Waited in vain for ${ask}`);
}

export async function launchServer(
  lounge: string[],
  variables: Variables,
  command = "serve"
): Promise<ServerProcess> {
  const program = launch([...lounge, command], { PORT: "0", ...variables });
  const url = await until(() => {
    if (program.child.exitCode !== null) throw new Error(program.output());
    return /is at (\S+)\n/.exec(program.output())?.[1];
  });
  return { ...program, url };
}

export function newFolder(): string {
  return mkdtempSync(join(tmpdir(), "lounge-"));
}

export function deleteFolder(folder: string): void {
  rmSync(folder, { recursive: true, force: true });
}

/** Lasts until this process ends. */
export function throwawayFolder(): string {
  const folder = newFolder();
  atExit.push(() => deleteFolder(folder));
  return folder;
}

/** The production build, with only the rate limit lifted. */
export function serveBuilt(dataDir: string, variables?: Variables): Promise<ServerProcess> {
  return launchServer(LOUNGE_AS_BUILT, { DATA_DIR: dataDir, RATE_LIMIT: "0", ...variables });
}

export async function runBuilt(dataDir: string, ...args: string[]): Promise<string> {
  const command = launch([...LOUNGE_AS_BUILT, ...args], { DATA_DIR: dataDir });
  if ((await command.ended) !== 0) throw new Error(command.output());
  return command.output();
}
