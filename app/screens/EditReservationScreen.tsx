import { useState, type ReactNode } from "react";
import { AbsentReservation } from "@/components/reservation/AbsentReservation";
import { ReservationForm } from "@/components/reservation/ReservationForm";
import { useReservation } from "@/hooks/use-day";
import { useHistory } from "@/hooks/use-history";
import type { StackProps } from "@/navigation/routes";

function AwaitedReservation({ id }: { id: string }): ReactNode {
  return <AbsentReservation id={id} read={useHistory(id)} />;
}

/** Holds on to the record as first seen, so that a change elsewhere takes nothing typed away. */
export function EditReservationScreen({ route }: StackProps<"EditReservation">): ReactNode {
  const current = useReservation(route.params.id);
  const [original, setOriginal] = useState(current);
  if (current && !original) setOriginal(current);
  return original ? (
    <ReservationForm original={original} />
  ) : (
    <AwaitedReservation id={route.params.id} />
  );
}
