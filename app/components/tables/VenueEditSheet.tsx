import type { ReactNode } from "react";
import type { VenueEditBody } from "@domain/schemas/venue";
import { saveVenue } from "@/actions/settings";
import { FailureNote } from "@/components/common/FailureNote";
import { Sheet } from "@/components/common/Sheet";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";

export interface VenueSaving {
  save: (changes: VenueEditBody) => void;
  isBusy: boolean;
  disabled: boolean;
}

interface VenueEditSheetProps {
  title: string;
  onClose: () => void;
  children: (saving: VenueSaving) => ReactNode;
}

/** Closes once its change is stored. After a failure it stays open, with all that was chosen. */
export function VenueEditSheet({ title, onClose, children }: VenueEditSheetProps): ReactNode {
  const offline = useOffline();
  const { run, isBusy, failure } = useAttempt();
  const save = (changes: VenueEditBody): void => void run(() => saveVenue(changes).then(onClose));
  return (
    <Sheet title={title} onClose={onClose} isLocked={isBusy}>
      <FailureNote failure={failure} />
      {children({ save, isBusy, disabled: offline || isBusy })}
    </Sheet>
  );
}
