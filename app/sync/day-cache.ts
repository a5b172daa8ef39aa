import { covers } from "@domain/days";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { onBackground } from "@/services/wake-ups";
import { useClock } from "@/stores/clock";
import { homeRange } from "./day-reads";
import { updateReplica, useReservations, type DayReservations } from "@/stores/reservations";
import { shortlyAfter } from "@/utils/shortly-after";

// In characters. Android's storage holds 6 MB in all and 2 MB a key, so each day has its own key.
const HOME_BUDGET = 4_400_000;
const BROWSING_BUDGET = 1_000_000;
const SAVE_DELAY_MS = 250;
const DAY_KEY = "guests.day.";

interface CacheIndex {
  memberId: string;
  rightAt: Record<string, number>;
}

const written = new Map<string, DayReservations>();
const sizes = new WeakMap<DayReservations, number>();

function sizeOf(day: DayReservations): number {
  const size = sizes.get(day) ?? JSON.stringify(day).length + DAY_KEY.length;
  sizes.set(day, size);
  return size;
}

function daysWorthKeeping(): Map<string, DayReservations> {
  const home = homeRange();
  const today = Date.parse(useClock.getState().today);
  const budgetOf = (date: string): number => (covers(home, date) ? HOME_BUDGET : BROWSING_BUDGET);
  const distanceOf = (date: string): number => Math.abs(Date.parse(date) - today);
  const ranked = Object.entries(useReservations.getState().days).sort(
    ([a], [b]) => budgetOf(b) - budgetOf(a) || distanceOf(a) - distanceOf(b)
  );
  let total = 0;
  return new Map(ranked.filter(([date, day]) => (total += sizeOf(day)) <= budgetOf(date)));
}

// Queues every write at once, so that a sign-out's wipe can't come between them.
function saveDays(memberId: string): void {
  const kept = daysWorthKeeping();
  void removeStored((key) => key.startsWith(DAY_KEY) && !kept.has(key.slice(DAY_KEY.length)));
  for (const date of written.keys()) if (!kept.has(date)) written.delete(date);
  for (const [date, day] of kept) {
    if (written.get(date) === day) continue;
    written.set(date, day);
    void writeStored(`${DAY_KEY}${date}`, day).then(
      (isStored) => isStored || removeStored((key) => key === DAY_KEY + date)
    );
  }
  const stamps = Object.entries(useReservations.getState().rightAt).filter(([date]) =>
    kept.has(date)
  );
  void writeStored("guests.index", {
    memberId,
    rightAt: Object.fromEntries(stamps),
  } satisfies CacheIndex);
}

export async function restoreDays(memberId: string): Promise<void> {
  const index = await readStored<CacheIndex>("guests.index");
  if (index?.memberId !== memberId) return;
  await Promise.all(
    Object.keys(index.rightAt).map(async (date) => {
      const day = await readStored<DayReservations>(`${DAY_KEY}${date}`);
      if (Array.isArray(day)) written.set(date, day);
    })
  );
  updateReplica((replica) =>
    replica.acceptDays([...written.keys()], [...written.values()].flat(), replica.nextTurn())
  );
  useReservations.setState({ rightAt: index.rightAt });
}

export function startDayCache(memberId: string): () => void {
  const saving = shortlyAfter(SAVE_DELAY_MS, () => saveDays(memberId));
  const unsubscribe = useReservations.subscribe(saving.request);
  const stopListening = onBackground(() => saveDays(memberId));
  return () => {
    unsubscribe();
    stopListening();
    saving.stop();
    written.clear();
  };
}
