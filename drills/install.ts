import assert from "node:assert/strict";
import { execFileSync, execSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { startCaddy } from "@testing/caddy";
import { openVenueAt } from "@testing/client";
import { launchServer, throwawayFolder } from "@testing/processes";
import { QUICK_COMPILE, StandInMachine } from "./deployment";
import { takeFirstBooking } from "./first-booking";

const BUILD_TOOL = /^(@?expo|react|metro|tsx|@?esbuild|typescript|@babel)/;
const MANIFEST = /(^|\/)node_modules\/(@[^/]+\/)?[^/.][^/]*\/package\.json$/;
/** The first command of the README's "Put it on a server". */
const UNPACK = "tar -xf lounge-reservations-*.tgz --strip-components=2 package/deploy";

function npm(cwd: string, ...args: string[]): string {
  return execFileSync("npm", args, {
    cwd,
    encoding: "utf8",
    env: QUICK_COMPILE,
    maxBuffer: Infinity,
    stdio: ["ignore", "pipe", "inherit"],
  });
}

/** Each library under the folder is of a version in the lock file, and none is a build tool. */
function assertTestedVersions(folder: string): number {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const tested = Object.entries<{ version: string }>(packages).map(
    ([path, { version }]) => `${path.split("node_modules/").at(-1)}@${version}`
  );
  const installed = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((path) => MANIFEST.test(path))
    .map((path) => JSON.parse(readFileSync(join(folder, path), "utf8")))
    .filter(({ name }) => name !== "lounge-reservations")
    .map(({ name, version }) => `${name}@${version}`);
  assert.deepEqual(
    installed.filter((one) => !tested.includes(one) || BUILD_TOOL.test(one)),
    []
  );
  return installed.length;
}

/** It takes the last commit, and not the working tree. */
async function installFromGit(): Promise<void> {
  const folder = throwawayFolder();
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", `git+${pathToFileURL(process.cwd())}`);
  // Outside a global install, npm picks the helpers that fetch the SQLite addon by their ranges.
  assertTestedVersions(join(folder, "node_modules/lounge-reservations"));
  const server = await launchServer([join(folder, "node_modules/.bin/lounge")], {
    DATA_DIR: join(folder, "data"),
  });
  await takeFirstBooking(server.url);
  assert.equal(await server.stop(), 0);
}

export async function installDrill(isQuick: boolean): Promise<string> {
  const folder = throwawayFolder();
  // `npm run drill` has built it already.
  const [{ filename, size }] = JSON.parse(
    npm(".", "pack", "--ignore-scripts", "--json", "--pack-destination", folder)
  );
  execSync(UNPACK, { cwd: folder });
  const dockerfile = join(folder, "Dockerfile");
  const machine = new StandInMachine();
  machine.buildImage(dockerfile, join(folder, filename));
  const libraries = assertTestedVersions(machine.packageFolder);

  const container = await machine.runImage(dockerfile, { TRUST_PROXY: "loopback" });
  const caddy = await startCaddy(container.url, join(folder, "Caddyfile"));
  await takeFirstBooking(caddy.url);
  await caddy.stop();
  assert.equal(await container.stop(), 0);

  const service = await machine.runUnit(join(folder, "lounge.service"));
  await openVenueAt(service.url);
  assert.equal(await service.stop(), 0);

  if (!isQuick) await installFromGit();
  return (
    `the packed file (${(size / 1e6).toFixed(1)} MB) installed ${libraries} libraries as tested, ` +
    `and served by the Dockerfile's and the unit's commands${isQuick ? "" : "; so did the git URL"}`
  );
}
