import { useState, type ReactNode } from "react";
import { deleteReservation } from "@/actions/reservations";
import { UnsureWrite } from "@/utils/request-failure";
import { AppButton } from "@/components/common/AppButton";
import { Confirmation } from "@/components/common/Confirmation";
import { Sheet } from "@/components/common/Sheet";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { showToast } from "@/stores/toast";
import { reportFault } from "@/utils/faults";

interface DeleteReservationProps {
  id: string;
  name: string;
  disabled: boolean;
  onDeleted: () => void;
}

export function DeleteReservation({
  id,
  name,
  disabled,
  onDeleted,
}: DeleteReservationProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [isAsking, setAsking] = useState(false);
  const { run, isBusy, failure } = useAttempt();
  const close = (): void => setAsking(false);

  function finish(): void {
    close();
    showToast({ text: t("deletedFor", { name }) });
    onDeleted();
  }
  function awaitOutcome(thrown: unknown): never {
    if (thrown instanceof UnsureWrite)
      thrown.isSaved.then((isGone) => isGone && finish()).catch(reportFault);
    throw thrown;
  }

  return (
    <>
      <AppButton
        tone="alert"
        icon="trash-outline"
        label={t("deleteReservation")}
        disabled={offline || disabled}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet title={t("deleteQuestion")} isLocked={isBusy} onClose={close}>
          <Confirmation
            detail={t("deleteDetail", { name })}
            label={t("delete")}
            onPress={() => run(() => deleteReservation(id).then(finish, awaitOutcome))}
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
