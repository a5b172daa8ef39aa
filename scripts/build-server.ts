import { rm } from "node:fs/promises";
import { build } from "esbuild";

const OUTPUT = "dist/server";

export async function buildServer(): Promise<void> {
  await rm(OUTPUT, { recursive: true, force: true });
  await build({
    entryPoints: ["server/lounge.ts", "server/infrastructure/files/read-import.ts"],
    entryNames: "[name]",
    outdir: OUTPUT,
    bundle: true,
    // A server on SQLite then never loads the PostgreSQL driver.
    splitting: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
    logLevel: "warning",
  });
}
