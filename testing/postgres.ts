import { execFile, execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { deleteFolder, freePort, newFolder } from "./processes";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

export interface ThrowawayPostgres {
  url: string;
  start(): Promise<unknown>;
  stop(): Promise<unknown>;
  remove(): Promise<void>;
}

function programFolder(): string {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return join(DEBIAN_VERSIONS, String(newest), "bin");
}

/** PostgreSQL refuses to run as root. */
function ownerOf(folder: string): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag: string): number => Number(execFileSync("id", [flag, "postgres"]));
  const owner = { uid: idOf("-u"), gid: idOf("-g") };
  chownSync(folder, owner.uid, owner.gid);
  return owner;
}

export async function throwawayPostgres(): Promise<ThrowawayPostgres> {
  const folder = newFolder();
  const options = { ...ownerOf(folder), cwd: folder };
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(join(programFolder(), program), ["-D", folder, ...args], options);
  const port = await freePort();
  const flags = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  const start = (): Promise<unknown> => run("pg_ctl", "start", "-l", "log", "-o", flags);
  const stop = (): Promise<unknown> => run("pg_ctl", "stop", "-m", "fast");
  await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().then(() => deleteFolder(folder)),
  };
}

export async function queryPostgres(url: string, query: string): Promise<unknown[]> {
  const client = new pg.Client(url);
  await client.connect();
  return client
    .query(query)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** Gives the address of a new, empty database. */
export async function emptyDatabase(serverUrl: string): Promise<string> {
  const name = `lounge_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(serverUrl, `create database ${name}`);
  return new URL(name, serverUrl).href;
}
