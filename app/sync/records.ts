import { failureCodeOf } from "@/api/client";
import { useReservations, type ReservationsState } from "@/stores/reservations";
import { reportFault } from "@/utils/faults";
import { Overlay, type PendingChange } from "./overlay";
import { Replica, type Arrangement, type Versioned } from "./replica";

export interface RecordKind<Item extends Versioned> extends Arrangement<Item> {
  /** The days are in order, and have no gap. */
  list(days: string[]): Promise<readonly Item[]>;
  /** Asks the server about one record, which would be on `day` or near it. */
  lookUp(records: Records<Item>, id: string, day: string): Promise<unknown>;
  shownAs(overlay: Overlay<Item>): Partial<ReservationsState>;
}

/** Keeps one kind of record in step: from the server into the replica, and from there into the store. */
export class Records<Item extends Versioned> {
  readonly replica: Replica<Item>;
  private readonly overlay: Overlay<Item>;
  private latestReadAt = 0;
  private isStopped = false;

  constructor(readonly kind: RecordKind<Item>) {
    this.replica = new Replica(kind);
    this.overlay = new Overlay(this.replica, kind);
  }

  /** As the screens show it. */
  shown(id: string): Item | undefined {
    return this.overlay.byId.get(id);
  }

  /** Takes an event, in which null stands for a deleted record. */
  hear(id: string, record: Item | null): void {
    if (record) this.replica.acceptEvent(record);
    else this.replica.markDeleted(id);
    this.publish();
  }

  async read(days: string[]): Promise<void> {
    const askedAt = (this.latestReadAt = this.replica.nextTurn());
    this.replica.acceptDays(days, await this.kind.list(days), askedAt);
    this.publish();
  }

  restore(days: string[], records: readonly Item[]): void {
    this.replica.acceptDays(days, records, this.replica.nextTurn());
    this.publish();
  }

  forget(days: string[]): void {
    this.replica.forgetDays(days);
    this.publish();
  }

  /** Sends a request about one record, and takes in its reply, which a deletion doesn't have. */
  async ask<Reply extends Item | undefined>(
    id: string,
    request: () => Promise<Reply>
  ): Promise<Reply> {
    const askedAt = this.replica.nextTurn();
    const record = await request().catch((failure: unknown) => {
      // One that was never seen may still be created.
      if (failureCodeOf(failure) === "not_found" && this.replica.find(id)) this.hear(id, null);
      throw failure;
    });
    if (record) await this.acceptReply(record, askedAt);
    else this.hear(id, null);
    return record;
  }

  async acceptReply(record: Item, askedAt: number): Promise<void> {
    // A read that overtook this reply may lack the record because it has since been deleted.
    if (this.latestReadAt > askedAt && !this.replica.holds(record))
      return this.read([this.kind.dayOf(record)]).catch(reportFault);
    this.replica.accept(record, askedAt);
    this.publish();
  }

  /** Shows a change ahead of the server's answer, until the returned function is called. */
  lay(id: string, change: PendingChange<Item>): () => void {
    const lift = this.overlay.lay(id, change);
    this.publish();
    return () => {
      lift();
      this.publish();
    };
  }

  stop(): void {
    this.isStopped = true;
  }

  private publish(): void {
    if (this.isStopped) return;
    this.overlay.refresh();
    useReservations.setState(this.kind.shownAs(this.overlay));
  }
}
