import { useEffect, useState } from "react";
import { SEARCH_LENGTH } from "@domain/limits";
import type { FoundGuest } from "@domain/schemas/guests";
import { textProblem, tidyLine } from "@domain/text";
import { guestRequests } from "@/api/guests";
import { useServerRead } from "./use-server-read";

const TYPING_PAUSE_MS = 150;

/** The guests that a name or number finds. */
export function useKnownGuests(typed: string): FoundGuest[] {
  const text = tidyLine(typed);
  const [asked, setAsked] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const { value } = useServerRead({
    key: ["guests", "known", asked],
    read: async () => ({ asked, guests: (await guestRequests.search(asked)).guests }),
    enabled: !textProblem(asked, SEARCH_LENGTH),
    keepsPrevious: true,
  });
  // While the host types on, the guests of the text's beginning stay, so that nothing flickers.
  return value && text.startsWith(value.asked) ? value.guests : [];
}
