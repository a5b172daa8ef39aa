import { spawnSync } from "node:child_process";
import { findChromium } from "./chromium";

const sudo = process.getuid?.() === 0 ? "" : "sudo ";

const INSTALLERS = [
  "npx playwright install --no-shell chromium",
  `${sudo}apt-get update && ${sudo}apt-get install -y chromium`,
];

for (const command of INSTALLERS) {
  if (findChromium()) break;
  console.log(`No Chromium found. Running: ${command}`);
  spawnSync(command, { shell: true, stdio: "inherit" });
}

if (!findChromium()) {
  console.error("Chromium could not be installed. Install it, or set CHROMIUM_PATH to one.");
  process.exit(1);
}
