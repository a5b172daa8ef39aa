import type { Store } from "../database/store";
import type { FaultReporter } from "../faults";
import type { LiveChannel, NotificationSender } from "./channels";
import { socketChannel, socketSender, type SocketServer } from "./sockets";

export async function openChannels(
  io: SocketServer,
  _store: Store,
  report: FaultReporter,
  databaseUrl?: string
): Promise<{ live: LiveChannel; sender: NotificationSender; leave(): Promise<void> }> {
  const live = socketChannel(io);
  if (!databaseUrl) return { live, sender: socketSender(io), leave: async () => {} };
  return { live, ...(await (await import("./peers")).joinPeers(io, databaseUrl, report)) };
}
