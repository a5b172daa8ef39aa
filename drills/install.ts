import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { launchServer, throwawayFolder } from "@testing/processes";
import { takeFirstBooking } from "./first-booking";

const BUILD_TOOL = /^(@?expo|react|metro|tsx|@?esbuild|typescript|@babel)/;

function npm(cwd: string, ...args: string[]): string {
  return execFileSync("npm", args, { cwd, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] });
}

async function tryInstall(source: string): Promise<void> {
  const folder = throwawayFolder();
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", source);
  const modules = join(folder, "node_modules");
  assert.deepEqual(
    readdirSync(modules).filter((name) => BUILD_TOOL.test(name)),
    []
  );
  const server = await launchServer([join(modules, ".bin/lounge")], {
    DATA_DIR: join(folder, "data"),
  });
  await takeFirstBooking(server.url);
  assert.equal(await server.stop(), 0);
}

/** The git install takes the last commit, and not the working tree. */
export async function installDrill(): Promise<string> {
  const folder = throwawayFolder();
  const [{ filename, size }] = JSON.parse(npm(".", "pack", "--json", "--pack-destination", folder));
  await tryInstall(join(folder, filename));
  await tryInstall(`git+${pathToFileURL(process.cwd())}`);
  return `the tarball (${Math.round(size / 1000)} kB) and the git URL each served a first booking`;
}
