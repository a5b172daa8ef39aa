#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { program } from "commander";
import manifest from "../package.json" with { type: "json" };
import { OperatorError } from "./operator-error";
import { readSettings, type Settings } from "./settings";

const SETTINGS_HELP = `
Settings, from the environment:
  PORT          3000
  HOST          127.0.0.1; 0.0.0.0 opens the server to the network
  DATA_DIR      data; holds lounge.db and backups/
  BACKUP_DIR    a second folder that gets each automatic backup
  DATABASE_URL  a postgres:// address, used in place of SQLite
  SIGNUP        first takes one venue; open takes any number, closed none
  TRUST_PROXY   addresses whose forwarded headers count
  RATE_LIMIT    600 requests a minute for one sign-in; 0 lifts it`;

const webRoot = fileURLToPath(new URL("../web", import.meta.url));
const settings = (): Settings => readSettings(process.env);

// Each command loads only its own code, since the server's takes most of a second.
program
  .name("lounge")
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText("after", SETTINGS_HELP);

program
  .command("serve")
  .description("serve the API and the web app")
  .action(async () => (await import("./commands/serve")).serve({ settings: settings(), webRoot }));

program
  .command("demo")
  .description("serve a sample venue from memory, and store nothing")
  .action(async () =>
    (await import("./commands/serve")).serveDemo({ settings: settings(), webRoot })
  );

program
  .command("backup <file>")
  .description("copy the database to a new file, also while the server runs")
  .action(async (file: string) =>
    (await import("./commands/maintenance")).backUpTo(file, settings())
  );

program
  .command("restore <file>")
  .description("check a backup and put it in place of the database")
  .action(async (file: string) =>
    (await import("./commands/restore")).restoreFrom(file, settings())
  );

program
  .command("code <email>")
  .description("print a one-time code with which a member sets a new password")
  .action(async (email: string) =>
    (await import("./commands/maintenance")).printCode(email, settings())
  );

program
  .command("doctor [url]")
  .description("check the installation, and its public address; exits 1 on a fault")
  .action(async (url?: string) => (await import("./commands/doctor")).doctor(url, settings()));

program
  .command("copy-to-postgres")
  .description("copy the stopped server's data into the empty database at DATABASE_URL")
  .action(async () => (await import("./commands/copy-to-postgres")).copyToPostgres(settings()));

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof OperatorError) program.error(error.message);
  throw error;
}
