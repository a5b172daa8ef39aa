import { useState, type ReactNode } from "react";
import { isDeletedByErasing } from "@domain/erasing";
import type { GuestWithReservations } from "@domain/schemas/guests";
import { eraseGuest } from "@/actions/guests";
import { AppButton } from "@/components/common/AppButton";
import { Confirmation } from "@/components/common/Confirmation";
import { Sheet } from "@/components/common/Sheet";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";

interface EraseGuestProps {
  guest: GuestWithReservations;
  onErased: () => void;
}

export function EraseGuest({ guest, onErased }: EraseGuestProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const { run, isBusy, failure } = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const now = useClock(({ minute }) => minute);
  const coming = guest.reservations.filter((each) => isDeletedByErasing(each, now)).length;
  const past = guest.reservations.length - coming;
  const detail = [
    t("eraseGuestDetail"),
    ...(coming > 0 ? [t("eraseGuestComing", { count: coming })] : []),
    ...(past > 0 ? [t("eraseGuestPast", { count: past })] : []),
  ].join("\n\n");
  return (
    <>
      <AppButton
        tone="alert"
        icon="trash-outline"
        label={t("eraseGuest")}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet
          title={t("eraseGuestQuestion", { name: guest.guestName })}
          isLocked={isBusy}
          onClose={close}
        >
          <Confirmation
            detail={detail}
            failure={failure}
            label={t("eraseGuestForGood")}
            isBusy={isBusy}
            disabled={offline}
            onPress={() => run(() => eraseGuest(guest.id).then(onErased))}
            onCancel={close}
          />
        </Sheet>
      )}
    </>
  );
}
