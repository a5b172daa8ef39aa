import { useEffect, type ReactNode } from "react";
import { editDraft } from "@/actions/draft-opening";
import { keepDraft, type FormPlace } from "@/actions/stored-drafts";
import { AbsentReservation } from "@/components/reservation/AbsentReservation";
import { ReservationForm } from "@/components/reservation/ReservationForm";
import { useIsDeleted } from "@/hooks/use-day";
import { useFirstSeen } from "@/hooks/use-first-seen";
import { useReservationDetail } from "@/hooks/use-history";
import type { StackProps } from "@/navigation/routes";
import { reportFault } from "@/utils/faults";

const placeOf = (id: string): FormPlace => ({ name: "EditReservation", params: { id } });

function EditForm({ id }: { id: string }): ReactNode {
  const detail = useReservationDetail(id);
  const original = useFirstSeen(id);
  const isGone = useIsDeleted(id) && !original;
  useEffect(() => {
    if (isGone) keepDraft(placeOf(id), null).catch(reportFault);
  }, [isGone, id]);
  if (!original) return <AbsentReservation id={id} read={detail} />;
  return (
    <ReservationForm
      place={placeOf(id)}
      fresh={() => editDraft(original)}
      mayHaveLater={detail.value?.laterInSeries !== 0}
    />
  );
}

export function EditReservationScreen({ route }: StackProps<"EditReservation">): ReactNode {
  return <EditForm key={route.params.id} id={route.params.id} />;
}
