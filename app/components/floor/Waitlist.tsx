import { useState, type ReactNode } from "react";
import { freeAt } from "@domain/tables/free";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import type { VenueTables } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import type { Queued } from "@/hooks/use-queue";
import { useTranslator } from "@/hooks/use-translator";
import { useWideWindow } from "@/hooks/use-wide-window";
import { waitText } from "@/i18n/floor-text";
import { StayPrompt } from "./StayPrompt";
import { WaitingRow } from "./WaitingRow";
import { WaitSheet } from "./WaitSheet";

const SHOWN_AT_FIRST = { phone: 3, wide: 10 };

interface WaitlistProps {
  tables: VenueTables;
  queue: Queued[];
  onSeat?: (id: string) => void;
}

function fullestType(tables: VenueTables): TableType {
  const offered = TABLE_TYPES.filter((type) => tables.byType[type].capacity > 0);
  const free = (tableType: TableType): number => freeAt(tables, { tableType, at: tables.now });
  return offered.sort((a, b) => free(a) - free(b))[0] ?? "normal";
}

export function Waitlist({ tables, queue, onSeat }: WaitlistProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const mayEdit = usePermission("editReservations");
  const limit = SHOWN_AT_FIRST[useWideWindow() ? "wide" : "phone"];
  const [showsAll, setShowsAll] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = queue.find(({ party }) => party.id === editedId)?.party;
  const shown = queue.filter(({ ready }, place) => showsAll || ready || place < limit);
  const stayOf = ({ party }: Queued): number | null => tables.byType[party.tableType].usualStay;
  return (
    <Box className="overflow-hidden rounded-panel border border-divider bg-panel">
      <Box className="min-h-touch flex-row items-center gap-2 pl-2.5">
        <Box className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText role="heading" aria-level={2} weight="heavy">
            {t("waitlist")}
          </AppText>
          <AppText size="label" ink="quiet">
            {queue.length > 0 ? t("waitCount", { count: queue.length }) : t("waitNobody")}
          </AppText>
        </Box>
        {mayEdit && (
          <AppButton
            iconOnly
            icon="person-add-outline"
            weight="bare"
            label={t("waitAdd")}
            disabled={offline}
            onPress={() => setAdding(true)}
          />
        )}
      </Box>
      {shown.map((queued) => (
        <WaitingRow
          key={queued.party.id}
          party={queued.party}
          wait={waitText(t, queued, stayOf(queued))}
          isReady={queued.ready}
          onSeat={onSeat}
          onEdit={setEditedId}
        />
      ))}
      {shown.length < queue.length && (
        <AppButton
          weight="bare"
          label={t("waitShowAll", { count: queue.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {queue.some((queued) => stayOf(queued) === null) && (
        <Box className="p-1.5">
          <StayPrompt />
        </Box>
      )}
      {isAdding && <WaitSheet tableType={fullestType(tables)} onClose={() => setAdding(false)} />}
      {edited && (
        <WaitSheet tableType={edited.tableType} party={edited} onClose={() => setEditedId(null)} />
      )}
    </Box>
  );
}
