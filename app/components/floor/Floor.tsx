import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { daysOfNight } from "@domain/nights";
import { totalCapacityOf } from "@domain/occupancy";
import { arrivalsOf, fullestType } from "@domain/tables/floor";
import type { TableType } from "@domain/vocabulary";
import { Box } from "@/components/common/Elements";
import { NoTables } from "@/components/tables/NoTables";
import { useBoardHeight } from "@/hooks/use-board-height";
import { useWatchedDays } from "@/hooks/use-day";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useQueue } from "@/hooks/use-queue";
import { useWindowShape } from "@/hooks/use-window-shape";
import { placingOf, tablesOnTap, type PickedParty } from "./placing";
import { PlacingBar } from "./PlacingBar";
import { BESIDE_FROM, COLUMN_WIDTH, heightOnPhone } from "./room";
import { TileGrid } from "./TileGrid";
import { TileSheet } from "./TileSheet";
import { WaitSheet } from "./WaitSheet";
import { WhoIsNext } from "./WhoIsNext";

/** The running night's tables as they are now, and who is next. */
export function Floor(): ReactNode {
  const night = useRunningNight();
  useWatchedDays(daysOfNight(night));
  const tables = useNightTables(night);
  const queue = useQueue(tables);
  const { width } = useWindowDimensions();
  const height = useBoardHeight("floor");
  const isBeside = useWindowShape() !== "low" && width >= BESIDE_FROM;
  const offline = useOffline();
  const maySeat = usePermission("editReservations") && !offline;
  const [picked, setPicked] = useState<PickedParty | null>(null);
  const [opened, setOpened] = useState<{ type: TableType; number: number } | null>(null);
  // Held here, since turning a tablet draws the waitlist anew, which would drop what was typed.
  const [waitSheet, setWaitSheet] = useState<{ id?: string } | null>(null);
  const edited = queue?.find(({ party }) => party.id === waitSheet?.id)?.party;
  const placing = picked && tables && maySeat ? placingOf(picked, tables, queue ?? []) : null;
  if (picked && !placing) setPicked(null);
  if (waitSheet?.id && !edited) setWaitSheet(null);
  useDoubleTapGuard(picked?.id);

  function pressTile(type: TableType, number: number): void {
    if (placing) place(tablesOnTap(placing.party, type, number), type);
    else setOpened({ type, number });
  }

  function place(tableNumbers: number[], type: TableType): void {
    setPicked(null);
    placing?.place(tableNumbers, type);
  }

  function pick(id: string): void {
    setPicked((before) => (before?.id === id ? null : { id, purpose: "seat" }));
  }

  function move(id: string): void {
    setOpened(null);
    setPicked({ id, purpose: "move" });
  }

  if (!tables || totalCapacityOf(tables.venue) === 0) {
    return <NoTables night={night} isKnown={tables !== null} />;
  }

  const arrivals = arrivalsOf(tables);
  const { late, due, soon } = arrivals;
  const waiting = queue?.length ?? 0;
  const counts = { late: late.length, due: due.length, soon: soon.length, waiting };
  const next = (
    <WhoIsNext
      {...{ tables, arrivals, queue, counts, isBeside }}
      pickedId={picked?.id}
      onSeat={maySeat ? pick : undefined}
      onEditWaiting={(id) => setWaitSheet({ id })}
    />
  );
  const bar = placing && (
    <PlacingBar
      tables={tables}
      placing={placing}
      onPlace={place}
      onCancel={() => setPicked(null)}
    />
  );
  return (
    <Box testID="floor" className="flex-1 flex-row">
      {isBeside && next}
      <TileGrid
        tables={tables}
        placing={placing}
        header={bar ?? (!isBeside && next)}
        mostWidth={isBeside ? width - COLUMN_WIDTH : width}
        mostHeight={isBeside || bar ? height : height - heightOnPhone(counts)}
        onPress={pressTile}
      />
      {opened && (
        <TileSheet tables={tables} {...opened} onMove={move} onClose={() => setOpened(null)} />
      )}
      {waitSheet && (
        <WaitSheet
          tableType={edited?.tableType ?? fullestType(tables)}
          party={edited}
          onClose={() => setWaitSheet(null)}
        />
      )}
    </Box>
  );
}
