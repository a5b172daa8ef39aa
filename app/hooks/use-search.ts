import { useEffect, useState } from "react";
import { SEARCH_LENGTH } from "@domain/limits";
import type { SearchResult } from "@domain/schemas/guests";
import { isFound, searchTermsOf } from "@domain/search";
import { tidyLine } from "@domain/text";
import { guestRequests } from "@/api/guests";
import { useReservations } from "@/stores/reservations";
import { useOffline } from "./use-offline";
import { useServerRead, type ServerRead } from "./use-server-read";

const TYPING_PAUSE_MS = 120;

/** A result names its own text, since the last one stays until the next has come. */
type Found = SearchResult & { text: string };

const isLongEnough = (text: string): boolean => [...text].length >= SEARCH_LENGTH.min;

/** Null while too little is typed. Offline, it looks through the days on the device. */
export function useSearch(typed: string): ServerRead<Found> | null {
  const offline = useOffline();
  const wanted = tidyLine(typed);
  const [text, setText] = useState(wanted);
  const storedDays = useReservations(({ days }) => (offline ? days : undefined));
  const read = useServerRead({
    key: ["guests", "search", text],
    read: async () => ({ ...(await guestRequests.search(text)), text }),
    enabled: isLongEnough(text) && !offline,
    keepsPrevious: true,
  });

  useEffect(() => {
    const timer = setTimeout(() => setText(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  if (!isLongEnough(wanted) || !isLongEnough(text)) return null;
  if (!storedDays) return read;
  const terms = searchTermsOf(text);
  const reservations = Object.values(storedDays).flatMap((day) =>
    day.filter((reservation) => isFound(terms, reservation))
  );
  return { ...read, value: { text, guests: [], reservations } };
}
