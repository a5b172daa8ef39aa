import { shallow } from "zustand/shallow";
import { covers, runsOf, type DayRange } from "@domain/days";
import { DAYS_PER_READ } from "@domain/limits";
import { guestRequests } from "@/api/guests";
import { readStored, writeStored } from "@/services/storage";
import { useGuests, type GuestsById } from "@/stores/guests";
import { useReservations } from "@/stores/reservations";
import { coalesced } from "@/utils/coalesced";
import { reportFault } from "@/utils/faults";
import type { Session } from "./session";

type Days = Record<string, readonly { id: string; guestId: string | null }[]>;

const storedDays = (): [string, Days[string]][] => Object.entries(useReservations.getState().days);

const guestIdsOn = (isWanted: (date: string) => boolean): Set<string | null> =>
  new Set(
    storedDays().flatMap(([date, day]) => (isWanted(date) ? day.map(({ guestId }) => guestId) : []))
  );

/** A deletion's event doesn't say whose reservation it was, nor an edit's whose it was before. */
function guestsWhoLostOne(before: Days, days: Days): (string | null)[] {
  return Object.entries(before).flatMap(([date, earlier]) => {
    if (!days[date] || days[date] === earlier) return [];
    const guestIds = new Map(days[date].map(({ id, guestId }) => [id, guestId]));
    return earlier
      .filter(({ id, guestId }) => guestIds.get(id) !== guestId)
      .map(({ guestId }) => guestId);
  });
}

/** A guest with no booking on the device, as after erasing, is left out. */
async function keep(guests: GuestsById): Promise<void> {
  const booked = guestIdsOn(() => true);
  const byId = only(guests, (id) => booked.has(id));
  if (shallow(byId, useGuests.getState().byId)) return;
  useGuests.setState({ byId });
  await writeStored("guests.marks", byId);
}

function only(guests: GuestsById, isKept: (id: string) => boolean): GuestsById {
  return Object.fromEntries(Object.entries(guests).filter(([id]) => isKept(id)));
}

async function readMarks(range: DayRange): Promise<void> {
  const guests = await guestRequests.marks(range);
  const booked = guestIdsOn((date) => covers(range, date));
  const { byId: before } = useGuests.getState();
  const byId = only(before, (id) => !booked.has(id));
  for (const { id, note, visits, noShows, cancellations } of guests) {
    const standing = { note, visits, noShows, cancellations };
    // A row is drawn again only if its guest is another object.
    byId[id] = shallow(standing, before[id]) ? before[id]! : standing;
  }
  await keep(byId);
}

/** Reads a day's marks after the day itself, and again when one of its bookings or guests changes. */
export function startGuestMarks(session: Session): void {
  const stale = new Set<string>();
  const restored = readStored<GuestsById>("guests.marks").then((byId) => {
    if (byId && !session.hasEnded) useGuests.setState({ byId });
  });

  const dropUnbooked = coalesced(async () => {
    await restored;
    if (!session.hasEnded) await keep(useGuests.getState().byId);
  });
  const readStale = coalesced(async () => {
    await restored;
    while (stale.size > 0 && !session.hasEnded) {
      const dates = [...stale].sort().slice(0, DAYS_PER_READ);
      for (const date of dates) stale.delete(date);
      for (const range of runsOf(dates))
        if (!session.hasEnded) await readMarks(range).catch(reportFault);
    }
  });

  // Side by side, so that a guest leaves the device whatever the network does.
  function refresh(): void {
    void dropUnbooked();
    void readStale();
  }

  function refreshGuest(id: string | null | undefined): void {
    for (const [date, day] of storedDays())
      if (id && day.some(({ guestId }) => guestId === id)) stale.add(date);
    refresh();
  }

  session.on("guest:changed", ({ id }) => refreshGuest(id));
  session.on("reservation:changed", ({ reservation }) => {
    if (reservation && reservation.date in useReservations.getState().days)
      stale.add(reservation.date);
    refreshGuest(reservation?.guestId);
  });
  session.onSettle(dropUnbooked);
  session.onEnd(
    () => useGuests.setState({ byId: {} }),
    useReservations.subscribe(({ reads, days }, before) => {
      if (days !== before.days) guestsWhoLostOne(before.days, days).forEach(refreshGuest);
      if (reads === before.reads) return;
      for (const [date, progress] of Object.entries(reads))
        if (progress === "done" && before.reads[date] !== "done" && days[date]) stale.add(date);
      refresh();
    })
  );
}
