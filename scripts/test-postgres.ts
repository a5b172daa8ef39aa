import { spawnSync } from "node:child_process";
import { throwawayPostgres } from "@testing/postgres";

const postgres = await throwawayPostgres();
const files = process.argv.length > 2 ? process.argv.slice(2) : ["server/tests"];
try {
  const env = { ...process.env, TEST_POSTGRES_URL: postgres.url };
  process.exitCode =
    spawnSync("npx", ["vitest", "run", ...files], { env, stdio: "inherit" }).status ?? 1;
} finally {
  await postgres.remove();
}
