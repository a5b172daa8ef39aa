import type { Guest } from "./schemas/guests";

const VISITS_OF_A_REGULAR = 3;
const NO_SHOWS_TO_WARN_OF = 2;

export type GuestMark = "note" | "regular" | "noShows";

/** What a host should know of a guest, beside who they are. */
export type GuestStanding = Pick<Guest, "note" | "visits" | "noShows" | "cancellations">;

export function marksOf({ note, visits, noShows }: GuestStanding): GuestMark[] {
  const marks: GuestMark[] = [];
  if (note) marks.push("note");
  if (visits >= VISITS_OF_A_REGULAR) marks.push("regular");
  if (noShows >= NO_SHOWS_TO_WARN_OF) marks.push("noShows");
  return marks;
}
