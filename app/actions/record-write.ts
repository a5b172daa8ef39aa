import { failureCodeOf } from "@/api/client";
import { useClock } from "@/stores/clock";
import type { Records } from "@/sync/records";
import type { Versioned } from "@/sync/replica";
import type { Write } from "@/sync/writes";

export interface RecordChange<Item extends Versioned> {
  records: Records<Item>;
  id: string;
  subject: string;
  /** A deletion has no reply. */
  request: () => Promise<Item | undefined>;
  isDone: (record: Item | undefined) => boolean;
}

export function writeOf<Item extends Versioned>(
  change: RecordChange<Item>
): Write<Item | undefined> {
  const { records, id, subject, request, isDone } = change;
  const shown = records.shown(id);
  const day = shown ? records.kind.dayOf(shown) : useClock.getState().today;
  return {
    id,
    subject,
    send: () => records.ask(id, request),
    confirmed: () => records.replica.find(id),
    isDone: () => isDone(records.replica.find(id)),
    lookUp: () => records.kind.lookUp(records, id, day),
  };
}

/** Deleting what is gone already has done what was meant. */
export function deletionOf<Item extends Versioned>(
  records: Records<Item>,
  id: string,
  remove: (id: string) => Promise<undefined>
): RecordChange<Item> {
  const request = (): Promise<undefined> =>
    remove(id).catch((failure: unknown) => {
      if (failureCodeOf(failure) !== "not_found") throw failure;
      return undefined;
    });
  return { records, id, subject: "existence", request, isDone: (record) => !record };
}
