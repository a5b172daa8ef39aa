import type { Store } from "../database/store";
import type { FaultReporter } from "../faults";
import type { Channels, VenueChange } from "./channels";
import { closeEndedSessions, emitChange, socketSender, type SocketServer } from "./sockets";

export async function openChannels(
  io: SocketServer,
  store: Store,
  report: FaultReporter,
  databaseUrl?: string
): Promise<Channels> {
  if (databaseUrl) return (await import("./peers")).joinPeers(io, store, databaseUrl, report);
  function publish(change: VenueChange): void {
    emitChange(io, change);
    closeEndedSessions(io, change);
  }
  // A process that is alone makes every change itself, in order.
  return {
    live: { publish, follow: async () => {} },
    sender: socketSender(io),
    leave: async () => {},
  };
}
