import type { ReactNode } from "react";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { GuestSummary } from "@/components/guest/GuestSummary";
import { AbsentReservation } from "@/components/reservation/AbsentReservation";
import { EditHistory } from "@/components/reservation/EditHistory";
import { ReservationActions } from "@/components/reservation/ReservationActions";
import { ReservationFacts } from "@/components/reservation/ReservationFacts";
import { RoundFacts } from "@/components/reservation/RoundFacts";
import { StatusHistory } from "@/components/reservation/StatusHistory";
import { TableFacts } from "@/components/reservation/TableFacts";
import { useReservation } from "@/hooks/use-day";
import { useReservationDetail } from "@/hooks/use-history";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { useSession } from "@/stores/session";

export function DetailScreen({ route, navigation }: StackProps<"Detail">): ReactNode {
  const t = useTranslator();
  const { id } = route.params;
  const venue = useSession((session) => session.venue);
  const reservation = useReservation(id);
  const detail = useReservationDetail(id);
  if (!reservation || !venue) return <AbsentReservation id={id} read={detail} />;
  return (
    <ScrollingPage title={t("reservation")} onBack={navigation.goBack}>
      <ReservationFacts venue={venue} reservation={reservation} />
      <ReservationActions reservation={reservation} />
      <TableFacts venue={venue} reservation={reservation} />
      <GuestSummary opensPage guestId={reservation.guestId} />
      <RoundFacts reservation={reservation} laterCount={detail.value?.laterInSeries} />
      <StatusHistory detail={detail} />
      {detail.value && <EditHistory venue={venue} detail={detail.value} />}
    </ScrollingPage>
  );
}
