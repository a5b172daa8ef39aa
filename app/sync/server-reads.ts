// What one screen alone shows. Only screens that load later may import this, because of its library.
import { QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { reportFault } from "@/utils/faults";
import { currentSession, type Session } from "./session";

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportFault }),
  defaultOptions: {
    // The connection decides what is offline and when to try again. Nothing outlives its screen.
    queries: { networkMode: "always", retry: false, gcTime: 0 },
  },
});

/** Reads again what is on screen under a key that starts like this one. */
export function refreshReads(queryKey: QueryKey = []): void {
  // A first read that is under way would be kept, though it may predate the change.
  void queryClient
    .cancelQueries({ queryKey }, { revert: false, silent: true })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

const followedSessions = new WeakSet<Session>();

export function keepReadsFresh(): void {
  const session = currentSession();
  if (!session || followedSessions.has(session)) return;
  followedSessions.add(session);
  session.on("caughtUp", () => void queryClient.invalidateQueries({}, { cancelRefetch: false }));
  session.on("days:changed", () => refreshReads());
  session.on("member:changed", () => refreshReads(["team"]));
  session.on("guest:changed", () => refreshReads(["guests"]));
  session.on("reservation:changed", () => refreshReads(["guests"]));
  session.onEnd(() => queryClient.clear());
}
