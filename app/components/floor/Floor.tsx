import { useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { daysOfNight } from "@domain/nights";
import { totalCapacityOf } from "@domain/occupancy";
import type { TableType } from "@domain/vocabulary";
import { Box } from "@/components/common/Elements";
import { NoTables } from "@/components/tables/NoTables";
import { useWatchedDays } from "@/hooks/use-day";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useQueue } from "@/hooks/use-queue";
import { useWideWindow } from "@/hooks/use-wide-window";
import { Arrivals } from "./Arrivals";
import { placingOf, tablesOnTap, type PickedParty } from "./placing";
import { PlacingBar } from "./PlacingBar";
import { TileGrid } from "./TileGrid";
import { TileSheet } from "./TileSheet";
import { Waitlist } from "./Waitlist";

/** The running night's tables as they are now, and who is next. */
export function Floor(): ReactNode {
  const night = useRunningNight();
  useWatchedDays(daysOfNight(night));
  const tables = useNightTables(night);
  const queue = useQueue(tables);
  const isWide = useWideWindow();
  const offline = useOffline();
  const maySeat = usePermission("editReservations") && !offline;
  const [picked, setPicked] = useState<PickedParty | null>(null);
  const [opened, setOpened] = useState<{ type: TableType; number: number } | null>(null);
  const placing = picked && tables && maySeat ? placingOf(picked, tables, queue ?? []) : null;
  if (picked && !placing) setPicked(null);
  useDoubleTapGuard(picked?.id);

  function pressTile(type: TableType, number: number): void {
    if (placing) place(tablesOnTap(placing.party, type, number), type);
    else setOpened({ type, number });
  }

  function place(tableNumbers: number[], type: TableType): void {
    setPicked(null);
    placing?.place(tableNumbers, type);
  }

  function move(id: string): void {
    setOpened(null);
    setPicked({ id, purpose: "move" });
  }

  if (!tables || totalCapacityOf(tables.venue) === 0) {
    return <NoTables night={night} isKnown={tables !== null} />;
  }

  const onSeat = maySeat ? (id: string): void => setPicked({ id, purpose: "seat" }) : undefined;
  const arrivals = <Arrivals tables={tables} pickedId={picked?.id} onSeat={onSeat} />;
  const waitlist = queue && <Waitlist tables={tables} queue={queue} onSeat={onSeat} />;
  return (
    <Box testID="floor" className="flex-1 flex-row">
      {isWide && (
        <Box className="w-[18.5rem] max-w-[40%] shrink-0 gap-2 pb-2 pl-3">
          <ScrollView tabIndex={0} className="shrink grow-0">
            {arrivals}
          </ScrollView>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="max-h-[50%] shrink-0 grow-0"
          >
            {waitlist}
          </ScrollView>
        </Box>
      )}

      <TileGrid
        tables={tables}
        placing={placing}
        header={
          placing ? (
            <PlacingBar
              tables={tables}
              placing={placing}
              onPlace={place}
              onCancel={() => setPicked(null)}
            />
          ) : (
            !isWide && (
              <Box className="gap-2 pb-1">
                {arrivals}
                {waitlist}
              </Box>
            )
          )
        }
        onPress={pressTile}
      />
      {opened && (
        <TileSheet tables={tables} {...opened} onMove={move} onClose={() => setOpened(null)} />
      )}
    </Box>
  );
}
