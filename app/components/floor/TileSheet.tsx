import type { ReactNode } from "react";
import { clashesWith, holdsByTable } from "@domain/tables/clashes";
import { hasRoomFor, isDue, runningHolds, walkingIn } from "@domain/tables/floor";
import { isInRoom } from "@domain/tables/holds";
import type { TableType } from "@domain/vocabulary";
import { addWalkIn } from "@/actions/walk-ins";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Sheet } from "@/components/common/Sheet";
import { PartyCard } from "@/components/tables/PartyCard";
import { PartySizes } from "@/components/walk-in/PartySizes";
import type { VenueTables } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { holdsText, tableText, tableWarningText } from "@/i18n/table-text";

interface TileSheetProps {
  tables: VenueTables;
  type: TableType;
  number: number;
  onMove: (id: string) => void;
  onClose: () => void;
}

/** Who has the table and who is next on it. While nobody sits there, it takes a walk-in. */
export function TileSheet({ tables, type, number, onMove, onClose }: TileSheetProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const maySeat = usePermission("editReservations") && !offline;
  const onTable = holdsByTable(tables.byType[type].holds).get(number) ?? [];
  const running = runningHolds(onTable, tables.now);
  const holds = running.filter(({ from }, place) => place === 0 || from <= tables.now);
  const later = running.filter((hold) => !holds.includes(hold));
  const takesWalkIn = maySeat && !holds.some(({ party }) => isInRoom(party));
  const walkIn = { ...walkingIn(type, tables.now), tableNumbers: [number] };
  const warning =
    tableWarningText(t, tables, walkIn, clashesWith(tables, walkIn)) ??
    (hasRoomFor(tables, walkIn) ? undefined : t("tableNoRoom"));

  function seatWalkIn(partySize: number): void {
    onClose();
    addWalkIn({ tableType: type, partySize, tableNumbers: [number] });
  }

  const cardsOf = (shown: typeof holds): ReactNode =>
    shown.map((hold) => (
      <PartyCard key={hold.party.id} tables={tables} hold={hold} onMove={onMove} onDone={onClose} />
    ));
  const title = `${tableText(t, tables.venue, type, number)} · ${t(`type_${type}`)}`;
  return (
    <Sheet title={title} onClose={onClose}>
      {cardsOf(holds.filter((hold) => isDue(hold, tables.now)))}
      {takesWalkIn && (
        <>
          <AppText role="heading" aria-level={3} weight="strong">
            {t("floorWalkInHere")}
          </AppText>
          {warning && <Callout tone="over" icon="warning" text={warning} />}
          <PartySizes onChoose={seatWalkIn} />
        </>
      )}
      {cardsOf(holds.filter((hold) => !isDue(hold, tables.now)))}
      {later.length > 0 && (
        <AppText ink="quiet">
          {t("floorAfterwards", { party: holdsText(t, tables.night, later) })}
        </AppText>
      )}
      {holds.length === 0 && !takesWalkIn && <AppText ink="quiet">{t("floorNobodyHere")}</AppText>}
    </Sheet>
  );
}
