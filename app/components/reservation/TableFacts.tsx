import { useState, type ReactNode } from "react";
import { daysOfNight, nightOf } from "@domain/nights";
import { CAPACITY_FIELD } from "@domain/occupancy";
import type { Reservation, Venue } from "@domain/schemas/records";
import { meaningOf } from "@domain/statuses";
import { isInRoom, mayLeave } from "@domain/tables/holds";
import { stayOf } from "@domain/tables/stays";
import { assignTables, markLeft } from "@/actions/parties";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { LinkLine } from "@/components/common/LinkLine";
import { Moment } from "@/components/common/Moment";
import { Panel } from "@/components/common/Panel";
import { ExtendButton } from "@/components/tables/ExtendButton";
import { TableSheet } from "@/components/tables/TableSheet";
import { useWatchedDays } from "@/hooks/use-day";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useRunningNight, useTableWarning } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { valueText } from "@/i18n/draft-text";
import { useClock } from "@/stores/clock";

interface TableFactsProps {
  venue: Venue;
  reservation: Reservation;
}

function StayActions({ venue, reservation }: TableFactsProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const hasLeft = reservation.leftAt !== null;
  const isTonight = useRunningNight() === nightOf(reservation);
  const mayGo = useClock(({ minute }) => mayLeave(reservation, minute));
  useDoubleTapGuard(hasLeft);
  if (!(isTonight && mayGo) && stayOf(reservation, venue) === null) return null;
  const leaving = isInRoom(reservation) ? "floorLeft" : "floorRelease";
  return (
    <ButtonGroup>
      <ExtendButton party={reservation} />
      {isTonight && mayGo && (
        <AppButton
          testID="detail-left"
          icon={hasLeft ? "arrow-undo-outline" : "exit-outline"}
          label={t(hasLeft ? "holdAgain" : leaving)}
          disabled={offline}
          onPress={() => markLeft(reservation.id, !hasLeft)}
        />
      )}
    </ButtonGroup>
  );
}

/** Where the party sits, and whether it still does. */
export function TableFacts({ venue, reservation }: TableFactsProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [isChoosing, setChoosing] = useState(false);
  const { id, tableType, tableNumbers, leftAt } = reservation;
  const mayEdit = usePermission("editReservations") && meaningOf(reservation).holdsTable;
  useWatchedDays(daysOfNight(nightOf(reservation)));
  const warning = useTableWarning(reservation);
  const hasTables = venue[CAPACITY_FIELD[tableType]] > 0;
  if (!(mayEdit && hasTables) && tableNumbers.length === 0 && leftAt === null) return null;
  return (
    <Panel>
      <LinkLine
        icon="location-outline"
        title={t("tableNumbers")}
        detail={valueText(t, venue, "tableNumbers", reservation)}
        disabled={!mayEdit || offline}
        onPress={() => setChoosing(true)}
      />
      {warning !== undefined && <Callout tone="over" icon="warning" text={warning} />}
      {leftAt !== null && (
        <Box accessible className="flex-row flex-wrap gap-x-1">
          <AppText size="label">
            {t(meaningOf(reservation).isPresent ? "leftAt" : "releasedAt")}
          </AppText>
          <Moment instant={Date.parse(leftAt)} />
        </Box>
      )}
      {mayEdit && <StayActions venue={venue} reservation={reservation} />}
      {isChoosing && (
        <TableSheet
          party={reservation}
          onChoose={(numbers) => assignTables(id, numbers)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Panel>
  );
}
