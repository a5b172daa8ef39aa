import type { ReactNode } from "react";
import { ReservationForm } from "@/components/reservation/ReservationForm";
import type { StackProps } from "@/navigation/routes";

export function NewReservationScreen({ route }: StackProps<"NewReservation">): ReactNode {
  return <ReservationForm date={route.params?.date} />;
}
