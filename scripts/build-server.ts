import { build } from "esbuild";

export async function buildServer(): Promise<void> {
  await build({
    entryPoints: ["server/lounge.ts"],
    outdir: "dist/server",
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
    logLevel: "warning",
  });
}
