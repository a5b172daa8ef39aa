import type { LiveEvents } from "@domain/events";
import { failureCodeOf, setServerAccess, type FailureCode } from "@/api/client";
import { openLiveSocket } from "@/api/socket";
import { onForeground, onNetworkChange } from "@/services/wake-ups";
import { refreshClock, useClock } from "@/stores/clock";
import { noteTeamChange, useConnection } from "@/stores/connection";
import { confirmFollowedDays, readDays, rereadDays, stopFollowingDays } from "./day-reads";
import { acceptChange } from "@/actions/reservations";
import { acceptVenue, refreshSelf, refreshVenue, useSession } from "@/stores/session";
import { shortlyAfter } from "@/utils/shortly-after";

const FIRST_RETRY_MS = 300;
const LONGEST_RETRY_MS = 6000;

interface LinkOptions {
  address: string;
  token: string;
  onEnded: () => void;
  onNotification: LiveEvents["notification"];
}

export interface Connection {
  reconnect(): void;
  stop(): void;
}

/**
 * Keeps the stores in step with the server. Each attempt to connect ends in a catch-up over HTTP,
 * so a network that blocks sockets still gets fresh lists on every retry.
 */
export function startConnection({
  address,
  token,
  onEnded,
  onNotification,
}: LinkOptions): Connection {
  const socket = openLiveSocket({ address, token });
  let failures = 0;
  let attempt = 0;

  const backoffMs = (): number =>
    Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
  const retry = shortlyAfter(backoffMs, reconnect);

  // Tonight's list doesn't wait for the socket, and its timeout finds a silent server.
  function readToday(): void {
    const { today } = useClock.getState();
    readDays({ from: today, to: today }).catch(() => {});
  }

  // A socket that slept or changed networks may look open and carry nothing.
  function reconnect(): void {
    attempt += 1;
    socket.disconnect().connect();
    retry.cancel();
    readToday();
  }

  async function catchUp(): Promise<void> {
    const mine = ++attempt;
    retry.cancel();
    const results = await Promise.allSettled([
      rereadDays(),
      refreshSelf(),
      refreshVenue(),
      refreshClock(),
    ]);
    if (mine !== attempt) return;
    const codes = results.flatMap((result) =>
      result.status === "rejected" ? failureCodeOf(result.reason) : []
    );
    const offline = codes.includes("unreachable");
    useConnection.setState(({ catchUps }) => ({
      offline,
      catchUps: offline ? catchUps : catchUps + 1,
    }));
    if (codes.length > 0 || !socket.connected) retry.request();
    else failures = 0;
  }

  function onFailure(code: FailureCode): void {
    if (code === "unauthenticated" || code === "no_venue") onEnded();
    if (code !== "unreachable") return;
    useConnection.setState({ offline: true });
    retry.request();
  }

  socket.on("connect", catchUp);
  socket.on("connect_error", catchUp);
  socket.on("disconnect", () => {
    stopFollowingDays();
    retry.request();
  });
  socket.io.on("ping", confirmFollowedDays);
  socket.on("notification", onNotification);
  socket.on("reservation:changed", ({ id, reservation }) => acceptChange(id, reservation));
  socket.on("venue:changed", ({ venue }) => {
    acceptVenue(venue);
    refreshClock().catch(retry.request);
  });
  socket.on("member:changed", ({ id }) => {
    noteTeamChange();
    if (id === useSession.getState().member?.id) refreshSelf().catch(retry.request);
  });

  const listeners = [
    onForeground(reconnect),
    onNetworkChange(reconnect),
    useClock.subscribe((face, before) => face.today !== before.today && catchUp()),
  ];
  setServerAccess({ address, token, onFailure });
  readToday();

  return {
    reconnect,
    stop() {
      attempt += 1;
      listeners.forEach((remove) => remove());
      socket.off().disconnect();
      retry.stop();
      stopFollowingDays();
      setServerAccess({ address });
      useConnection.setState({ offline: false });
    },
  };
}
