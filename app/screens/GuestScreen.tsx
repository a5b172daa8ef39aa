import { useState, type ReactNode } from "react";
import type { GuestWithReservations } from "@domain/schemas/guests";
import { failureCodeOf } from "@/api/client";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { ReadProgress } from "@/components/common/ReadProgress";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { EraseGuest } from "@/components/guest/EraseGuest";
import { FoundReservations } from "@/components/guest/FoundReservations";
import { GuestCard } from "@/components/guest/GuestCard";
import { GuestNote } from "@/components/guest/GuestNote";
import { useComingAndPast } from "@/hooks/use-coming-and-past";
import { useGuest } from "@/hooks/use-guest";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";

const PAST_AT_A_TIME = 20;

interface GuestPageProps {
  guest: GuestWithReservations;
  onErased: () => void;
}

function GuestPage({ guest, onErased }: GuestPageProps): ReactNode {
  const t = useTranslator();
  const mayErase = usePermission("manageData");
  const { coming, past } = useComingAndPast(guest.reservations);
  const [shown, setShown] = useState(PAST_AT_A_TIME);
  return (
    <>
      <GuestCard guest={guest} />
      <GuestNote guest={guest} />
      <FoundReservations title={t("comingBookings")} reservations={coming} />
      <FoundReservations title={t("pastBookings")} reservations={past.slice(0, shown)}>
        {past.length > shown && (
          <AppButton
            weight="bare"
            label={t("showEarlierBookings", { count: past.length - shown })}
            onPress={() => setShown(shown + PAST_AT_A_TIME)}
          />
        )}
      </FoundReservations>
      {mayErase && <EraseGuest guest={guest} onErased={onErased} />}
    </>
  );
}

export function GuestScreen({ route, navigation }: StackProps<"Guest">): ReactNode {
  const t = useTranslator();
  const read = useGuest(route.params.id);
  const isGone = failureCodeOf(read.failure) === "not_found";
  // The screens below may still show the name that was searched for.
  const leave = (): void => navigation.popToTop();
  return (
    <ScrollingPage title={t("guestPage")} onBack={navigation.goBack}>
      {isGone ? (
        <Callout tone="quiet" icon="person-outline" text={t("guestGone")} />
      ) : (
        <>
          <ReadProgress read={read} offlineText={t("guestNeedsConnection")} />
          {read.value && <GuestPage guest={read.value} onErased={leave} />}
        </>
      )}
    </ScrollingPage>
  );
}
