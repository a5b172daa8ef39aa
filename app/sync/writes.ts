import { failureCodeOf, REQUEST_TIMEOUT_MS, RequestFailure, UnsureWrite } from "@/api/client";
import { useConnection } from "@/stores/connection";
import { useReservations } from "@/stores/reservations";
import { reportFault } from "@/utils/faults";
import { shortlyAfter } from "@/utils/shortly-after";
import { SLOW_AFTER_MS } from "@/utils/slow";

const ASK_AGAIN_MS = 3000;
/** For so long, a request that was given up may still reach the server. */
const STRAGGLER_MS = 60_000;

export interface Write<Reply> {
  /** Writes with one id reach the server in their order. */
  id: string;
  /** A newer write with this id and subject makes the outcome of an unsure one moot. */
  subject: string;
  /** Sends it, and takes the reply into the replica. */
  send: () => Promise<Reply>;
  /** What the replica holds of it. Another value than before means that the server has spoken. */
  confirmed: () => unknown;
  /** Whether the replica is as this write would leave it. */
  isDone: () => boolean;
  /** Brings the replica up to date in this matter. */
  lookUp: () => Promise<unknown>;
  /** For a write that was found missing, and then arrived after all. */
  onLateArrival?: () => void;
}

interface Doubt {
  write: Write<unknown>;
  settle: (isSaved: boolean) => void;
  isAsking: boolean;
  /** Set once the server has said that it doesn't have the write. */
  missingSince?: number;
}

/** The one way to the server for a change to a record. It never takes silence for a refusal. */
export class Writes {
  private readonly latest = new Map<string, Promise<unknown>>();
  private readonly doubts = new Map<string, Doubt>();
  private readonly askingAgain = shortlyAfter(ASK_AGAIN_MS, () => this.askAboutDoubts());
  private readonly unsubscribe = useReservations.subscribe(() => this.findLateArrivals());
  private answeredAt = -Infinity;
  private isStopped = false;

  /** Gives undefined in place of a reply that was lost, if an event has shown that it is stored. */
  async send<Reply>(write: Write<Reply>, notBefore?: Promise<void>): Promise<Reply | undefined> {
    const { id } = write;
    const attempt = (): Promise<Reply | undefined> => this.attempt(write);
    const outcome = Promise.allSettled([this.latest.get(id), notBefore]).then(attempt);
    this.latest.set(id, outcome);
    const slow = setTimeout(() => this.markSlow(id, true), SLOW_AFTER_MS);
    try {
      return await outcome;
    } finally {
      clearTimeout(slow);
      if (this.latest.get(id) === outcome) {
        this.latest.delete(id);
        this.markSlow(id, false);
      }
    }
  }

  askAboutDoubts(): void {
    for (const [key, doubt] of this.doubts)
      if (!doubt.isAsking && doubt.missingSince === undefined) void this.askAbout(key, doubt);
  }

  stop(): void {
    this.isStopped = true;
    this.doubts.clear();
    this.askingAgain.stop();
    this.unsubscribe();
  }

  private async attempt<Reply>(write: Write<Reply>): Promise<Reply | undefined> {
    // It would go out under the next member's sign-in.
    if (this.isStopped) throw new RequestFailure("unauthenticated");
    if (useConnection.getState().offline && !this.wasJustAnswered())
      throw new RequestFailure("unreachable");
    const key = `${write.id} ${write.subject}`;
    const earlier = this.doubts.get(key);
    const before = write.confirmed();
    this.doubts.delete(key);
    try {
      return await write.send();
    } catch (failure) {
      if (failureCodeOf(failure) !== "unreachable") {
        // A refusal says nothing about the try before it.
        if (earlier && !this.isStopped) this.doubts.set(key, earlier);
        this.askAboutDoubts();
        throw failure;
      }
      if (write.confirmed() !== before && write.isDone()) return undefined;
      const isSaved = new Promise<boolean>((settle) =>
        this.doubts.set(key, { write, settle, isAsking: false })
      );
      this.askAboutDoubts();
      throw new UnsureWrite(isSaved);
    }
  }

  private async askAbout(key: string, doubt: Doubt): Promise<void> {
    doubt.isAsking = true;
    try {
      await doubt.write.lookUp();
    } catch (failure) {
      reportFault(failure);
      return this.askingAgain.request();
    } finally {
      doubt.isAsking = false;
    }
    this.answeredAt = performance.now();
    if (this.doubts.get(key) !== doubt) return;
    const isSaved = doubt.write.isDone();
    if (isSaved) this.doubts.delete(key);
    else doubt.missingSince = performance.now();
    doubt.settle(isSaved);
  }

  /** The answer to a doubt may come before the connection is back, and offers Undo or another try. */
  private wasJustAnswered(): boolean {
    return performance.now() - this.answeredAt < REQUEST_TIMEOUT_MS;
  }

  private findLateArrivals(): void {
    for (const [key, { write, missingSince }] of this.doubts) {
      if (missingSince === undefined) continue;
      if (performance.now() - missingSince > STRAGGLER_MS) this.doubts.delete(key);
      else if (write.isDone()) {
        this.doubts.delete(key);
        write.onLateArrival?.();
      }
    }
  }

  private markSlow(id: string, isSlow: boolean): void {
    const { slowIds } = useReservations.getState();
    if (this.isStopped || slowIds.includes(id) === isSlow) return;
    useReservations.setState({
      slowIds: isSlow ? [...slowIds, id] : slowIds.filter((other) => other !== id),
    });
  }
}
