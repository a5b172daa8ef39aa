import type { LiveEvents } from "@domain/events";
import { failureCodeOf, setServerAccess, type FailureCode } from "@/api/client";
import { loadSocketCode } from "@/api/load-socket";
import type { LiveSocket } from "@/api/socket";
import { useConnection } from "@/stores/connection";
import { reportFault } from "@/utils/faults";
import { shortlyAfter } from "@/utils/shortly-after";

const FIRST_RETRY_MS = 300;
const LONGEST_RETRY_MS = 6000;

const LIVE_EVENTS = Object.keys({
  "reservation:changed": true,
  "walkIn:changed": true,
  "waiting:changed": true,
  "days:changed": true,
  "guest:changed": true,
  "member:changed": true,
  "venue:changed": true,
  notification: true,
} satisfies Record<keyof LiveEvents, true>) as (keyof LiveEvents)[];

export interface ConnectionEvents extends LiveEvents {
  /** A socket is being opened. */
  connecting: () => void;
  /** The socket has shown that it still carries events. */
  alive: () => void;
  /** From here on, events are missed. */
  disconnected: () => void;
  /** A catch-up has reached the server, or could not. */
  caughtUp: () => void;
  notCaughtUp: () => void;
  /** The server no longer knows this sign-in. */
  ended: () => void;
}

type Listener = (...payload: unknown[]) => void;

/**
 * The socket, and whether the server can be reached. Each attempt to connect ends in a catch-up over
 * HTTP, so a network that blocks sockets still gets fresh lists on every retry.
 */
export class Connection {
  private socket?: LiveSocket;
  private readonly listeners = new Set<{ event: string; listener: Listener }>();
  private readonly retry = shortlyAfter(
    () => this.backoffMs(),
    () => this.reconnect()
  );
  private isStopped = false;
  private failures = 0;
  private attempt = 0;
  private requestsSent = 0;
  private latestAnswered = 0;
  private sentBeforeCatchUp = 0;

  constructor(
    private readonly address: string,
    private readonly token: string,
    private readonly readEverything: (hasSocket: boolean) => Promise<unknown>[]
  ) {
    setServerAccess({ address, token, onSend: () => this.noteRequest() });
    void this.openSocket();
  }

  on<Event extends keyof ConnectionEvents>(
    event: Event,
    listener: ConnectionEvents[Event]
  ): () => void {
    const entry = { event, listener: listener as Listener };
    this.listeners.add(entry);
    return () => this.listeners.delete(entry);
  }

  /** A socket that slept or changed networks may look open and carry nothing. */
  reconnect(): void {
    this.attempt += 1;
    if (this.socket) this.socket.disconnect().connect();
    else void this.openSocket();
    this.retry.cancel();
    this.emit("connecting");
  }

  async catchUp(): Promise<void> {
    const attempt = ++this.attempt;
    this.sentBeforeCatchUp = this.requestsSent;
    this.retry.cancel();
    const results = await Promise.allSettled(this.readEverything(this.socket?.connected === true));
    const failures = results.flatMap((result) =>
      result.status === "rejected" ? result.reason : []
    );
    failures.forEach(reportFault);
    if (attempt !== this.attempt) return;
    const codes = failures.map(failureCodeOf);
    const offline = codes.includes("unreachable");
    // Whoever hears "ended" decides what that one means.
    if (!codes.includes("unauthenticated")) useConnection.setState({ offline });
    if (failures.length > 0 || !this.socket?.connected) this.retry.request();
    else this.failures = 0;
    this.emit(useConnection.getState().offline ? "notCaughtUp" : "caughtUp");
  }

  /** For a read that an event asked for. Should it fail, the next catch-up makes up for it. */
  insistOn(read: Promise<unknown>): void {
    read.catch((failure: unknown) => {
      reportFault(failure);
      this.retry.request();
    });
  }

  goOffline(): void {
    useConnection.setState({ offline: true });
    this.retry.request();
  }

  stop(): void {
    this.attempt += 1;
    this.isStopped = true;
    this.listeners.clear();
    this.socket?.off().disconnect();
    this.retry.stop();
    setServerAccess({ address: this.address });
    useConnection.setState({ offline: false });
  }

  private async openSocket(): Promise<void> {
    const code = await loadSocketCode().catch(reportFault);
    if (this.isStopped || this.socket) return;
    if (!code) return this.catchUp();
    const socket = (this.socket = code.openLiveSocket({
      address: this.address,
      token: this.token,
    }));
    socket.on("connect", () => this.catchUp());
    socket.on("connect_error", () => this.catchUp());
    socket.on("disconnect", (reason) => {
      this.emit("disconnected");
      if (reason === "ping timeout") this.goOffline();
      // The sign-in may have ended, and a phone in a pocket has no timer to find that out by.
      else if (reason === "io server disconnect") void this.catchUp();
      else this.retry.request();
    });
    socket.io.on("ping", () => this.emit("alive"));
    for (const event of LIVE_EVENTS)
      socket.on(event, (...payload: unknown[]) => this.emit(event, ...payload));
  }

  private backoffMs(): number {
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    return longest * (0.5 + Math.random() / 2);
  }

  private emit(event: keyof ConnectionEvents, ...payload: unknown[]): void {
    for (const entry of this.listeners) if (entry.event === event) entry.listener(...payload);
  }

  private noteRequest(): (failure: FailureCode | null) => void {
    const number = ++this.requestsSent;
    return (failure) => {
      if (this.isStopped) return;
      if (failure === "unauthenticated" || failure === "no_venue") this.emit("ended");
      if (failure !== "unreachable") this.latestAnswered = Math.max(this.latestAnswered, number);
      else if (number > this.latestAnswered) this.goOffline();
      // A later request was answered, so the server is there. But what this one asked for is missing.
      else if (number > this.sentBeforeCatchUp) this.retry.request();
    };
  }
}
