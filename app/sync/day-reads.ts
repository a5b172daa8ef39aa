import { datesIn, runsOf, shiftDay, weekOf, withNeighbours, type DayRange } from "@domain/days";
import { reservationRequests } from "@/api/reservations";
import { serverNow, useClock } from "@/stores/clock";
import { markDays, updateReplica, useReservations } from "@/stores/reservations";

const watched = new Set<DayRange>();

/** The days asked for since the last catch-up. Once read, the socket's events keep them right. */
let followed: Set<string> | null = null;
let readsSent = 0;

export const countOfReads = (): number => readsSent;

/** This week and the next are always loaded, whatever is on screen. */
export function homeRange(): DayRange {
  const { from, to } = weekOf(useClock.getState().today);
  return withNeighbours({ from, to: shiftDay(to, 7) });
}

export async function readDays(range: DayRange): Promise<void> {
  const dates = datesIn(range);
  const following = followed;
  const askedAt = useReservations.getState().replica.nextTurn();
  readsSent += 1;
  dates.forEach((date) => following?.add(date));
  markDays("reads", dates, "reading");
  try {
    const records = await reservationRequests.list(range);
    updateReplica((replica) => replica.acceptDays(dates, records, askedAt));
    markDays("rightAt", dates, serverNow());
    if (following === followed) markDays("reads", dates, "done");
  } catch (failure) {
    dates.forEach((date) => following?.delete(date));
    if (following === followed) markDays("reads", dates, "failed");
    throw failure;
  }
}

async function readUnfollowed(range: DayRange): Promise<void> {
  const missing = datesIn(range).filter((date) => followed?.has(date) === false);
  await Promise.all(runsOf(missing).map(readDays));
}

/** Keeps these days loaded and live until the returned function is called. */
export function watchDays(range: DayRange): () => void {
  watched.add(range);
  readUnfollowed(range).catch(() => {});
  return () => watched.delete(range);
}

export async function rereadDays(): Promise<void> {
  followed = new Set();
  await Promise.all([...watched, homeRange()].map(readUnfollowed));
}

export function stopFollowingDays(): void {
  followed = null;
}

export function confirmFollowedDays(): void {
  const { reads } = useReservations.getState();
  markDays(
    "rightAt",
    [...(followed ?? [])].filter((date) => reads[date] === "done"),
    serverNow()
  );
}
