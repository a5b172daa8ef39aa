import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { noteReservation } from "@/actions/guests";
import { ReservationRow } from "@/components/day-list/ReservationRow";
import { useIsDeleted, useReservation } from "@/hooks/use-day";
import { ListSection } from "./ListSection";

/** The status sheet and the detail read the device's own records, so a found one joins them. */
function FoundRow({ found }: { found: Reservation }): ReactNode {
  const live = useReservation(found.id);
  const isDeleted = useIsDeleted(found.id);
  useEffect(() => noteReservation(found), [found]);
  return isDeleted ? null : <ReservationRow withDate reservation={live ?? found} />;
}

interface FoundReservationsProps extends PropsWithChildren {
  title: string;
  reservations: Reservation[];
}

export function FoundReservations({
  title,
  reservations,
  children,
}: FoundReservationsProps): ReactNode {
  return (
    <ListSection title={title}>
      {reservations.map((found) => (
        <FoundRow key={found.id} found={found} />
      ))}
      {children}
    </ListSection>
  );
}
