import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import type { VenueTables } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import type { Queued } from "@/hooks/use-queue";
import { useTranslator } from "@/hooks/use-translator";
import { waitText } from "@/i18n/floor-text";
import { foremost } from "./room";
import { StayPrompt } from "./StayPrompt";
import { WaitingRow } from "./WaitingRow";

interface WaitlistProps {
  tables: VenueTables;
  queue: Queued[];
  /** How many there is room for. */
  places: number;
  isUnfolded: boolean;
  /** One of the parties waits for a type that has no usual stay. */
  lacksStay: boolean;
  pickedId?: string;
  onFold: () => void;
  onSeat?: (id: string) => void;
  onEdit: (id?: string) => void;
}

export function Waitlist(props: WaitlistProps): ReactNode {
  const { tables, queue, places, isUnfolded, lacksStay, pickedId, onFold, onSeat, onEdit } = props;
  const t = useTranslator();
  const offline = useOffline();
  const mayEdit = usePermission("editReservations");
  const fitting = foremost(queue, places);
  const stayOf = ({ party }: Queued): number | null => tables.byType[party.tableType].usualStay;
  return (
    <Box className="overflow-hidden rounded-panel border border-divider bg-panel">
      <Box className="min-h-touch flex-row items-center pl-2.5">
        <Box className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText role="heading" aria-level={2} weight="heavy">
            {t("waitlist")}
          </AppText>
          <AppText size="label" ink="quiet">
            {queue.length > 0 ? t("waitCount", { count: queue.length }) : t("waitNobody")}
          </AppText>
        </Box>
        {fitting.length < queue.length && (
          <AppButton
            iconOnly
            icon={isUnfolded ? "chevron-up" : "chevron-down"}
            weight="bare"
            label={isUnfolded ? t("floorFewer") : t("waitShowAll", { count: queue.length })}
            onPress={onFold}
          />
        )}
        {mayEdit && (
          <AppButton
            iconOnly
            icon="person-add-outline"
            weight="bare"
            label={t("waitAdd")}
            disabled={offline}
            onPress={() => onEdit()}
          />
        )}
      </Box>
      {(isUnfolded ? queue : fitting).map((queued) => (
        <WaitingRow
          key={queued.party.id}
          party={queued.party}
          wait={waitText(t, queued, stayOf(queued))}
          isReady={queued.ready}
          isPicked={queued.party.id === pickedId}
          onSeat={onSeat}
          onEdit={onEdit}
        />
      ))}
      {lacksStay && (
        <Box className="p-1.5">
          <StayPrompt />
        </Box>
      )}
    </Box>
  );
}
