import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import type { Status } from "@domain/vocabulary";
import { setRoundStatus } from "@/actions/reservations";
import { chooseStatus } from "@/actions/rows";
import { FailureNote } from "@/components/common/FailureNote";
import { Sheet } from "@/components/common/Sheet";
import { Spinner } from "@/components/common/Spinner";
import { RoundScope } from "@/components/reservation/RoundScope";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { partyNameText } from "@/i18n/table-text";
import { showToast } from "@/stores/toast";

interface RoundStatusProps {
  reservation: Reservation;
  status: Status;
  onClose: () => void;
}

/** Asks whether cancelling one date of a weekly round takes the later ones with it. */
export function RoundStatus({ reservation, status, onClose }: RoundStatusProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const { run, isBusy, failure } = useAttempt();
  const { id } = reservation;
  const name = partyNameText(t, reservation);

  async function setForRound(next: Status): Promise<void> {
    await setRoundStatus(id, next);
    onClose();
    showToast({ subject: id, text: t("roundCancelled", { name }) });
  }

  return (
    <Sheet title={t("cancelRound", { name })} isLocked={isBusy} onClose={onClose}>
      <FailureNote failure={failure} />
      {isBusy && <Spinner />}
      <RoundScope
        disabled={offline || isBusy}
        onChoose={(later) => (later ? run(() => setForRound(status)) : chooseStatus(id, status))}
      />
    </Sheet>
  );
}
