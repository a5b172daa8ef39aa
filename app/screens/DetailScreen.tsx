import type { ReactNode } from "react";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { AbsentReservation } from "@/components/reservation/AbsentReservation";
import { ReservationActions } from "@/components/reservation/ReservationActions";
import { ReservationFacts } from "@/components/reservation/ReservationFacts";
import { StatusHistory } from "@/components/reservation/StatusHistory";
import { useReservation } from "@/hooks/use-day";
import { useHistory } from "@/hooks/use-history";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";

export function DetailScreen({ route, navigation }: StackProps<"Detail">): ReactNode {
  const t = useTranslator();
  const { id } = route.params;
  const reservation = useReservation(id);
  const history = useHistory(id);
  if (!reservation) return <AbsentReservation id={id} read={history} />;
  return (
    <ScrollingPage title={t("reservation")} onBack={navigation.goBack}>
      <ReservationFacts reservation={reservation} />
      <ReservationActions reservation={reservation} />
      <StatusHistory history={history} />
    </ScrollingPage>
  );
}
