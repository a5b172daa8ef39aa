import type { GuestStanding } from "@domain/guest-marks";
import type { Translator } from "./translator";

export const GUEST_COUNTS = ["visits", "noShows", "cancellations"] as const;

/** "12 visits · 2 no-shows", without what is nought. */
export function guestCountsText(t: Translator, guest: GuestStanding): string {
  const counts = GUEST_COUNTS.filter((name) => guest[name] > 0).map((name) =>
    t(`guestCount_${name}`, { count: guest[name] })
  );
  return (guest.visits > 0 ? counts : [t("noVisitYet"), ...counts]).join(" · ");
}
