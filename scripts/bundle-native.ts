import { resolve } from "node:path";
import { runExpo } from "./expo";

// Hermes ships no bytecode compiler for Linux on Arm.
const lacksCompiler = process.platform === "linux" && process.arch === "arm64";

for (const platform of ["ios", "android"]) {
  const output = ["--output-dir", resolve("dist", platform)];
  await runExpo([
    "export",
    "--platform",
    platform,
    ...output,
    ...(lacksCompiler ? ["--no-bytecode"] : []),
  ]);
}
