import { resolve } from "node:path";
import * as z from "zod";
import { OperatorError } from "./operator-error";

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** False where `dataDir` is only the default, which depends on the working folder. */
  isDataDirNamed: boolean;
  /** A second folder that gets each automatic backup. */
  backupDir?: string;
  databaseUrl?: string;
  /** "first" is open until a venue exists, and after that only to the server's own machine. */
  signUp: "first" | "open" | "closed";
  trustedProxies: string[];
  /** Requests a minute for one sign-in. 0 also lifts the limits on sign-ups and sockets. */
  rateLimit: number;
}

const wholeNumber = (max: number): z.ZodType<number, string> =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(max));

const addressRange = z.union([z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith("/0"));

const addressList = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), addressRange, z.literal("loopback")])));

const variables = z.object({
  PORT: wholeNumber(65_535).default(3000).describe("a number from 0 to 65535"),
  HOST: z
    .union([z.ipv6(), z.hostname()])
    .default("127.0.0.1")
    .describe("an address or a host name"),
  DATA_DIR: z.string().optional().describe("a folder"),
  BACKUP_DIR: z.string().optional().describe("a folder"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe("a postgres:// address"),
  SIGNUP: z
    .enum(["first", "open", "closed"])
    .default("first")
    .describe('"first", "open" or "closed"'),
  TRUST_PROXY: addressList
    .default([])
    .describe('addresses, CIDR ranges or "loopback", separated by commas'),
  RATE_LIMIT: wholeNumber(1e9).default(600).describe("a whole number, or 0 for no limit"),
});

/** An empty variable counts as not set. A wrong value is never echoed: it may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = variables.safeParse(given);
  if (error) {
    const name = error.issues[0]?.path[0] as keyof typeof variables.shape;
    throw new OperatorError(`${name} must be ${variables.shape[name].description}.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? "data"),
    isDataDirNamed: data.DATA_DIR !== undefined,
    backupDir: data.BACKUP_DIR && resolve(data.BACKUP_DIR),
    databaseUrl: data.DATABASE_URL,
    signUp: data.SIGNUP,
    trustedProxies: data.TRUST_PROXY,
    rateLimit: data.RATE_LIMIT,
  };
}
