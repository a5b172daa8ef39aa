import { covers } from "@domain/days";
import type { Reservation, WaitingParty, WalkIn } from "@domain/schemas/records";
import { afterFrame } from "@/services/after-frame";
import { readStored, removeStored, storedKeys, writeStored } from "@/services/storage";
import type { StorageKey } from "@/services/storage-keys";
import { serverNow } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";
import { coalesced } from "@/utils/coalesced";
import { reportFault } from "@/utils/faults";
import { isEqual } from "@/utils/is-equal";
import { homeRange, nearestFirst } from "./day-reads";
import { TONIGHT } from "./record-kinds";
import type { Records } from "./records";
import {
  checkedDay,
  checkedIndex,
  checkedWaiting,
  type StoredDay,
  type StoredIndex,
  type StoredWaiting,
} from "./stored-values";

// In characters. Android's storage holds 6 MB in all and 2 MB a key, so each day has its own key.
const HOME_BUDGET = 4_400_000;
const BROWSING_BUDGET = 1_000_000;
/** About what a record takes without its note, and more than an empty day does. */
const RECORD_SIZE = 600;

const DAY_KEY = "guests.day.";
const INDEX_KEY = "guests.index";
const WAITING_KEY = "guests.waiting";

export interface CachedRecords {
  days: Map<string, StoredDay>;
  waiting?: readonly WaitingParty[];
}

/** A damaged day costs only that day. */
export async function readCache(memberId: string): Promise<CachedRecords> {
  const [keys, index, waiting] = await Promise.all([
    storedKeys(),
    readStored(INDEX_KEY).then(checkedIndex),
    readStored(WAITING_KEY).then(checkedWaiting),
  ]);
  const laterStamps = index.memberId === memberId ? index.rightAt : {};
  const days = new Map<string, StoredDay>();
  const readDay = async (key: StorageKey): Promise<void> => {
    const date = key.slice(DAY_KEY.length);
    const day = checkedDay(await readStored(key), date, index);
    if (day?.memberId === memberId)
      days.set(date, { ...day, rightAt: Math.max(day.rightAt, laterStamps[date] ?? 0) });
  };
  await Promise.all(keys.filter((key) => key.startsWith(DAY_KEY)).map(readDay));
  return { days, waiting: waiting?.memberId === memberId ? waiting.parties : undefined };
}

interface Replicas {
  reservations: Records<Reservation>;
  walkIns: Records<WalkIn>;
  waiting: Records<WaitingParty>;
}

/** Keeps what the server has confirmed on the device. It reads the replicas, and never the overlay. */
export class DayCache {
  private readonly written = new Map<string, Pick<StoredDay, "reservations" | "walkIns">>();
  private writtenWaiting?: readonly WaitingParty[];
  private writtenStamps?: StoredIndex["rightAt"];
  /** The first save clears away what could not be read. */
  private needsSweep = true;
  private isStopped = false;

  /** Resolves once the writes are queued. */
  readonly save = coalesced(async () => {
    await afterFrame();
    if (!this.isStopped) this.writeChanges();
  });

  constructor(
    private readonly memberId: string,
    private readonly replicas: Replicas
  ) {}

  restore({ days, waiting }: CachedRecords): void {
    const stored = [...days];
    const withWalkIns = stored.filter(([, day]) => day.walkIns);
    this.replicas.reservations.restore(
      [...days.keys()],
      stored.flatMap(([, day]) => day.reservations)
    );
    this.replicas.walkIns.restore(
      withWalkIns.map(([date]) => date),
      withWalkIns.flatMap(([, day]) => day.walkIns ?? [])
    );
    if (waiting) this.replicas.waiting.restore([TONIGHT], waiting);
    for (const date of days.keys()) this.written.set(date, this.confirmedDay(date));
    useReservations.setState({
      rightAt: Object.fromEntries(stored.map(([date, day]) => [date, day.rightAt])),
    });
  }

  start(): () => void {
    const save = (): void => void this.save().catch(reportFault);
    const unsubscribe = useReservations.subscribe(save);
    save();
    return () => {
      this.isStopped = true;
      unsubscribe();
    };
  }

  /** Another tab may have stored days that this one doesn't follow, with a guest who is now gone. */
  sweep(): void {
    this.needsSweep = true;
    this.save().catch(reportFault);
  }

  private confirmedDay(date: string): Pick<StoredDay, "reservations" | "walkIns"> {
    return {
      reservations: this.replicas.reservations.replica.day(date) ?? [],
      walkIns: this.replicas.walkIns.replica.day(date) ?? null,
    };
  }

  private datesWorthKeeping(): string[] {
    const home = homeRange();
    const known = nearestFirst(this.replicas.reservations.replica.knownDays());
    let total = 0;
    const fitsIn =
      (budget: number) =>
      (date: string): boolean => {
        const { reservations, walkIns } = this.confirmedDay(date);
        total += RECORD_SIZE * (1 + reservations.length + (walkIns?.length ?? 0));
        for (const { note } of reservations) total += note?.length ?? 0;
        return total <= budget;
      };
    return [
      ...known.filter((date) => covers(home, date)).filter(fitsIn(HOME_BUDGET)),
      ...known.filter((date) => !covers(home, date)).filter(fitsIn(BROWSING_BUDGET)),
    ];
  }

  // Queues every write at once, so that a sign-out's wipe can't come between them.
  private writeChanges(): void {
    const { memberId } = this;
    const { rightAt } = useReservations.getState();
    const kept = new Set(this.datesWorthKeeping());
    const dropped = [...this.written.keys()].filter((date) => !kept.has(date));
    for (const date of dropped) this.written.delete(date);
    if (dropped.length > 0 || this.needsSweep)
      void removeStored((key) => key.startsWith(DAY_KEY) && !kept.has(key.slice(DAY_KEY.length)));
    this.needsSweep = false;

    const stamps: StoredIndex["rightAt"] = {};
    for (const date of kept) {
      const day = this.confirmedDay(date);
      if (date in rightAt) stamps[date] = rightAt[date]!;
      if (isEqual(day, this.written.get(date))) continue;
      this.written.set(date, day);
      const stored: StoredDay = { memberId, rightAt: rightAt[date] ?? serverNow(), ...day };
      replaceStored(`${DAY_KEY}${date}`, stored);
    }
    if (!isEqual(stamps, this.writtenStamps))
      replaceStored(INDEX_KEY, { memberId, rightAt: stamps } satisfies StoredIndex);
    this.writtenStamps = stamps;

    const parties = this.replicas.waiting.replica.day(TONIGHT);
    if (parties && parties !== this.writtenWaiting)
      replaceStored(WAITING_KEY, { memberId, parties } satisfies StoredWaiting);
    this.writtenWaiting = parties;
  }
}

/** On a full device, no value is better than an old one that passes for the latest. */
function replaceStored(key: StorageKey, value: unknown): void {
  void writeStored(key, value).then((isStored) => isStored || removeStored((name) => name === key));
}
