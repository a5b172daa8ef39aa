import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { resolve } from "node:path";

const EXPO_CLI = createRequire(resolve("app/package.json")).resolve("expo/bin/cli");

export function spawnExpo(
  args: string[],
  env: NodeJS.ProcessEnv,
  stdio: StdioOptions
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: "app",
    stdio,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}

export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const [status] = await once(spawnExpo(args, env, ["ignore", process.stderr, "inherit"]), "exit");
  if (status !== 0) throw new Error(`expo ${args.join(" ")} failed`);
}
