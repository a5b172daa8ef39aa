import { isIPv6, type AddressInfo } from "node:net";
import type { FastifyInstance } from "fastify";
import { ONE_MINUTE_MS } from "@domain/days";
import { addRoutes, emptyApp } from "./app";
import { trackConnections } from "./http/connections";
import { boundUnreadReplies } from "./http/unread-replies";
import { backupKeeper, NO_BACKUPS } from "./infrastructure/backups/keeper";
import { machineClock, type Clock } from "./infrastructure/clock";
import { databaseFileIn, lockDataDir } from "./infrastructure/database/data-dir";
import { openStore, storePlaceOf, type StorePlace } from "./infrastructure/database/open-store";
import { scrubber } from "./infrastructure/database/scrub";
import { loggableFault, type FaultReporter } from "./infrastructure/faults";
import { openChannels } from "./infrastructure/realtime/open-channels";
import { attachSockets } from "./infrastructure/realtime/sockets";
import { dropUnreadSockets } from "./infrastructure/realtime/unread-events";
import { schedule } from "./infrastructure/scheduler";
import { codeOfError, OperatorError } from "./operator-error";
import { socketRoute } from "./routes/socket";
import type { Context } from "./services/context";
import { venueJobs } from "./services/jobs";
import { dropExpired } from "./services/upkeep";
import type { Settings } from "./settings";

const UPKEEP_EVERY_MS = 10 * ONE_MINUTE_MS;
export const EVERY_INTERFACE = ["0.0.0.0", "::"];

export interface ServerOptions {
  settings: Settings;
  clock?: Clock;
  /** The folder of the app's web build. Without one, only the API is served. */
  webRoot?: string;
  /** Keeps all data in memory, whatever the settings say. */
  inMemory?: boolean;
  /** Logs nothing. */
  quiet?: boolean;
  /** Runs before the first request is taken. */
  populate?(context: Context): Promise<void>;
}

export interface RunningServer {
  url: string;
  /** Finishes open requests, and drops sockets in a way that makes clients reconnect. */
  close(): Promise<void>;
}

type Closer = () => unknown;

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  // Fastify would give "localhost" a second server, which Socket.IO is not attached to.
  await app
    .listen({ host: host === "localhost" ? "127.0.0.1" : host, port })
    .catch((error: unknown) => {
      const code = codeOfError(error);
      throw new OperatorError(
        code === "EADDRINUSE"
          ? `PORT ${port} is already in use.`
          : `Cannot listen on HOST ${host} and PORT ${port} (${code}).`
      );
    });
  const name = EVERY_INTERFACE.includes(host) ? "127.0.0.1" : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${(app.server.address() as AddressInfo).port}`;
}

async function assemble(
  options: ServerOptions,
  onClose: (closer: Closer) => void
): Promise<string> {
  const { settings, clock = machineClock, webRoot, inMemory, quiet = false } = options;
  const place: StorePlace = inMemory ? {} : storePlaceOf(settings);
  const { dataDir, backupDir } = place;
  if (dataDir) onClose(lockDataDir(dataDir));
  const store = await openStore(place, clock);
  onClose(() => store.close());

  const app = emptyApp(settings, quiet);
  const backups = dataDir ? backupKeeper({ dataDir, backupDir }, clock) : NO_BACKUPS;
  app.decorate("backups", backups);
  const report: FaultReporter = (error) => {
    backups.notice(error);
    app.log.error(loggableFault(error), "Fault");
  };
  const scrubbing = dataDir ? scrubber(store, databaseFileIn(dataDir), clock) : undefined;
  // A damaged file stays as it is, for whoever tries to save rows from it.
  const unlessDamaged = (step?: () => Promise<void>) => async (): Promise<void> => {
    if (backups.status().state !== "damaged") await step?.().catch(report);
  };
  onClose(unlessDamaged(scrubbing?.finish));

  boundUnreadReplies(app);
  // Before Socket.IO attaches, so that its long polls do not count as open requests.
  const cutConnections = trackConnections(app.server);
  const io = attachSockets(app.server);
  dropUnreadSockets(io);
  const { leave, ...channels } = await openChannels(io, store, report, place.databaseUrl);
  onClose(leave);
  const write = scrubbing?.write ?? store.write;
  const context = { store: { ...store, write }, clock, report, ...channels };
  onClose(() => app.close());
  onClose(() => Promise.all([io.close(), cutConnections()]));

  socketRoute(io, context, settings);
  await addRoutes(app, context, settings, webRoot);
  await app.ready();
  await options.populate?.(context);
  const url = await listen(app, settings);
  const jobs = [
    ...venueJobs(context),
    { everyMs: UPKEEP_EVERY_MS, run: () => dropExpired(context) },
    ...backups.jobs,
    { everyMs: 0, run: unlessDamaged(scrubbing?.run) },
  ];
  for (const job of jobs) onClose(schedule(job, clock, report));
  return url;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const closers: Closer[] = [];
  let closing: Promise<void> | undefined;
  async function closeInReverse(): Promise<void> {
    for (const closer of closers.toReversed()) await closer();
  }
  try {
    const url = await assemble(options, (closer) => closers.push(closer));
    return { url, close: () => (closing ??= closeInReverse()) };
  } catch (error) {
    await closeInReverse();
    throw error;
  }
}
