import { useState, type ReactNode } from "react";
import { daysOfNight } from "@domain/nights";
import { totalCapacityOf } from "@domain/occupancy";
import { allHolds } from "@domain/tables/holds";
import { shownPeriod } from "@domain/tables/lanes";
import { assignTables } from "@/actions/parties";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { Sheet } from "@/components/common/Sheet";
import { NoTables } from "@/components/tables/NoTables";
import { PartyCard } from "@/components/tables/PartyCard";
import { TableChooser } from "@/components/tables/TableSheet";
import { useWatchedDays } from "@/hooks/use-day";
import { useNightTables, type VenueTables } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { TimelineGrid } from "./TimelineGrid";

interface BarSheetProps {
  tables: VenueTables;
  id: string;
  onClose: () => void;
}

function BarSheet({ tables, id, onClose }: BarSheetProps): ReactNode {
  const t = useTranslator();
  const [isMoving, setMoving] = useState(false);
  const hold = allHolds(tables).find(({ party }) => party.id === id);
  if (!hold) return null;

  function move(tableNumbers: number[]): void {
    onClose();
    assignTables(id, tableNumbers);
  }

  return (
    <Sheet title={t(isMoving ? "tableChoose" : `table_${hold.party.tableType}`)} onClose={onClose}>
      {isMoving ? (
        <TableChooser party={hold.party} onChoose={move} />
      ) : (
        <PartyCard tables={tables} hold={hold} onMove={() => setMoving(true)} onDone={onClose} />
      )}
    </Sheet>
  );
}

/** A row for each table along one night, which is named by the date of its evening. */
export function Timeline({ night }: { night: string }): ReactNode {
  const t = useTranslator();
  useWatchedDays(daysOfNight(night));
  const tables = useNightTables(night);
  const [openId, setOpenId] = useState<string | null>(null);
  const holds = tables ? allHolds(tables) : [];
  if (openId !== null && !holds.some(({ party }) => party.id === openId)) setOpenId(null);
  if (!tables || totalCapacityOf(tables.venue) + holds.length === 0) {
    return <NoTables night={night} isKnown={tables !== null} />;
  }
  const shown = shownPeriod(tables, tables.venue);
  if (!shown) {
    return (
      <Box className="px-3">
        <Callout tone="quiet" icon="moon-outline" text={t("timelineClosed")} />
      </Box>
    );
  }
  return (
    <Box className="flex-1">
      <TimelineGrid key={night} tables={tables} shown={shown} onOpen={setOpenId} />
      {openId !== null && <BarSheet tables={tables} id={openId} onClose={() => setOpenId(null)} />}
    </Box>
  );
}
