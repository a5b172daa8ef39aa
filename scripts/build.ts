import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

interface Target {
  title: string;
  sources: string[];
  build: () => Promise<void>;
}

const SHARED_SOURCES = ["domain", "package.json", "package-lock.json"];
const NOT_SOURCE = new Set(["node_modules", "tests", ".expo", "android", "ios"]);

const TARGETS: Record<string, Target> = {
  server: {
    title: "the server",
    sources: ["server", "scripts/build-server.ts"],
    build: async () => (await import("./build-server")).buildServer(),
  },
  web: {
    title: "the web app, which takes about a minute",
    sources: ["app", "scripts/build-web.ts", "scripts/expo.ts"],
    build: async () => (await import("./build-web")).buildWeb(),
  },
};

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.has(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprintOf(sources: string[]): string {
  const hash = createHash("sha256");
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

const chosen = process.argv.slice(2);

for (const [name, { title, sources, build }] of Object.entries(TARGETS)) {
  if (chosen.length > 0 && !chosen.includes(name)) continue;
  const stamp = join("dist", `${name}.built-from`);
  const fingerprint = fingerprintOf([...SHARED_SOURCES, ...sources]);
  const isBuilt = existsSync(join("dist", name)) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, "utf8") === fingerprint) continue;
  // Standard output stays free for `npm pack --json`, which runs this script.
  console.error(`Building ${title}.`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, fingerprint);
}
