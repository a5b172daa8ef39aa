import type { ReactNode } from "react";
import { GUESTS_FOUND, RESERVATIONS_FOUND } from "@domain/limits";
import type { SearchResult } from "@domain/schemas/guests";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useComingAndPast } from "@/hooks/use-coming-and-past";
import { useTranslator } from "@/hooks/use-translator";
import { readablePhone } from "@/i18n/phone-text";
import { FoundReservations } from "./FoundReservations";
import { GuestFacts } from "./GuestFacts";
import { GuestLink } from "./GuestLink";
import { ListSection } from "./ListSection";

export function SearchAdvice({ title, hint }: { title?: string; hint: string }): ReactNode {
  useAnnouncement(title);
  return (
    <Box role="status" className="items-center gap-2 px-6 py-9">
      <AppIcon name="search" size="large" />
      {title && (
        <AppText weight="strong" className="max-w-full text-center">
          {title}
        </AppText>
      )}
      <AppText size="label" ink="quiet" className="text-center">
        {hint}
      </AppText>
    </Box>
  );
}

export function SearchResults({
  text,
  guests,
  reservations,
}: SearchResult & { text: string }): ReactNode {
  const t = useTranslator();
  const { coming, past } = useComingAndPast(reservations);
  if (guests.length + reservations.length === 0)
    return <SearchAdvice title={t("nothingFound", { text })} hint={t("nothingFoundHint")} />;
  const mayBeMore = guests.length >= GUESTS_FOUND || reservations.length >= RESERVATIONS_FOUND;
  return (
    <>
      <FoundReservations
        title={t("comingBookings")}
        reservations={coming.slice(0, RESERVATIONS_FOUND)}
      />
      <ListSection title={t("foundGuests")}>
        {guests.map((guest) => (
          <GuestLink key={guest.id} id={guest.id} title={guest.guestName}>
            <AppText size="label" ink="quiet">
              {readablePhone(guest.phone)}
            </AppText>
            <GuestFacts guest={guest} noteLines={1} />
          </GuestLink>
        ))}
      </ListSection>
      <FoundReservations
        title={t("pastBookings")}
        reservations={past.slice(0, Math.max(0, RESERVATIONS_FOUND - coming.length))}
      />
      {mayBeMore && (
        <AppText size="label" ink="quiet" className="px-1">
          {t("moreFound")}
        </AppText>
      )}
    </>
  );
}
