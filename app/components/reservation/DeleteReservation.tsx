import { useState, type ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { AppButton } from "@/components/common/AppButton";
import { Confirmation } from "@/components/common/Confirmation";
import { Sheet } from "@/components/common/Sheet";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { removeReservation } from "@/actions/reservations";

export function DeleteReservation({
  reservation,
  onDeleted,
}: {
  reservation: Reservation;
  onDeleted: () => void;
}): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [isAsking, setAsking] = useState(false);
  const { run, isBusy, failure } = useAttempt();
  const close = (): void => setAsking(false);
  const remove = (): Promise<void> => removeReservation(reservation.id).then(close).then(onDeleted);
  return (
    <>
      <AppButton
        tone="alert"
        icon="trash-outline"
        label={t("deleteReservation")}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet title={t("deleteQuestion")} onClose={close}>
          <Confirmation
            detail={t("deleteDetail", { name: reservation.guestName })}
            label={t("delete")}
            onPress={() => run(remove)}
            onCancel={close}
            disabled={offline}
            isBusy={isBusy}
            failure={failure}
          />
        </Sheet>
      )}
    </>
  );
}
