import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { useGuest } from "@/hooks/use-guest";
import { useTranslator } from "@/hooks/use-translator";
import { useKnownGuest } from "@/stores/guests";
import { GuestFacts } from "./GuestFacts";
import { GuestLink } from "./GuestLink";

interface GuestSummaryProps {
  guestId: string | null | undefined;
  /** Leads to the guest's page. Without it, a guest of whom nothing is known draws nothing. */
  opensPage?: boolean;
}

function Summary({ id, opensPage }: { id: string; opensPage?: boolean }): ReactNode {
  const t = useTranslator();
  const stored = useKnownGuest(id);
  const guest = useGuest(id).value ?? stored;
  if (opensPage) {
    return (
      <Box testID="guest-summary" className="rounded-panel border border-divider bg-panel">
        <GuestLink id={id} title={t("openGuestPage")}>
          {guest && <GuestFacts guest={guest} />}
        </GuestLink>
      </Box>
    );
  }
  if (!guest || !(guest.note || guest.visits + guest.noShows + guest.cancellations > 0))
    return null;
  return (
    <Box testID="guest-summary" className="rounded-field border border-divider bg-well p-2.5">
      <GuestFacts guest={guest} />
    </Box>
  );
}

export function GuestSummary({ guestId, opensPage }: GuestSummaryProps): ReactNode {
  return guestId ? <Summary id={guestId} opensPage={opensPage} /> : null;
}
