import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { newDraft } from "@/actions/draft-opening";
import { keyOfPlace } from "@/actions/stored-drafts";
import { AbsentReservation } from "@/components/reservation/AbsentReservation";
import { ReservationForm } from "@/components/reservation/ReservationForm";
import { useFirstSeen } from "@/hooks/use-first-seen";
import { useReservationDetail } from "@/hooks/use-history";
import type { NewReservationParams, StackProps } from "@/navigation/routes";

function NewForm({
  params,
  like,
}: {
  params: NewReservationParams;
  like?: Reservation;
}): ReactNode {
  const place = { name: "NewReservation", params } as const;
  return (
    <ReservationForm
      key={keyOfPlace(place)}
      place={place}
      fresh={(venue) => newDraft(venue, params, like)}
    />
  );
}

function BookAgain({ params, id }: { params: NewReservationParams; id: string }): ReactNode {
  const detail = useReservationDetail(id);
  const like = useFirstSeen(id);
  return like ? (
    <NewForm params={params} like={like} />
  ) : (
    <AbsentReservation id={id} read={detail} />
  );
}

const NO_PARAMS = {};

export function NewReservationScreen({ route }: StackProps<"NewReservation">): ReactNode {
  const params: NewReservationParams = route.params ?? NO_PARAMS;
  if (!params.like) return <NewForm params={params} />;
  return <BookAgain key={params.like} params={params} id={params.like} />;
}
