import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { stateOfHold } from "@domain/tables/floor";
import { isInRoom, mayLeave, meaningOfParty, type Hold } from "@domain/tables/holds";
import { isDuring } from "@domain/nights";
import { markLeft, setStatus } from "@/actions/parties";
import { callGuest } from "@/actions/rows";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { LinkLine } from "@/components/common/LinkLine";
import { WalkInDetails } from "@/components/walk-in/WalkInDetails";
import { useTableWarning, type NightParty, type VenueTables } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { holdPeriodText } from "@/i18n/floor-text";
import { partyNameText, tableNamesText } from "@/i18n/table-text";
import { WASHES } from "@/theme/tones";
import { ExtendButton } from "./ExtendButton";
import { HOLD_TONES } from "./tile-facts";

interface PartyCardProps {
  tables: VenueTables;
  hold: Hold<NightParty>;
  onMove: (id: string) => void;
  /** Closes the sheet that it stands in. */
  onDone: () => void;
}

/** A party on the floor or the timeline, with all that can be done to it there. */
export function PartyCard({ tables, hold, onMove, onDone }: PartyCardProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const offline = useOffline();
  const [isEditing, setEditing] = useState(false);
  const { party } = hold;
  const { id } = party;
  const state = stateOfHold(hold, tables.now);
  const mayEdit = usePermission("editReservations");
  const warning = useTableWarning(party);
  const isReservation = "status" in party;
  const isAwaited = meaningOfParty(party).isAwaited;

  const closingFirst = (act: () => unknown) => (): void => {
    onDone();
    act();
  };
  const facts = [
    holdPeriodText(t, tables, hold),
    t("people", { count: party.partySize }),
    tableNamesText(t, tables.venue, party),
  ];

  return (
    <Box className="gap-2">
      <Box className={clsx("rounded-field px-2.5 py-1.5", WASHES[HOLD_TONES[state]])}>
        <AppText size="label" weight="strong" ink={HOLD_TONES[state]}>
          {t(`floorState_${state}`)}
        </AppText>
        <LinkLine
          title={partyNameText(t, party)}
          detail={facts.filter(Boolean).join(" · ")}
          disabled={!isReservation && !mayEdit}
          onPress={
            isReservation
              ? closingFirst(() => navigation.navigate("Detail", { id }))
              : () => setEditing(true)
          }
        />
      </Box>
      {warning && <Callout tone="over" icon="warning" text={warning} />}
      <ButtonGroup>
        {isReservation && isAwaited && party.phone !== "" && (
          <AppButton icon="call" label={t("call")} onPress={() => callGuest(party.phone)} />
        )}
        {mayEdit && state !== "over" && (
          <>
            {isAwaited && (
              <AppButton
                label={t("floorChangeTime")}
                disabled={offline}
                onPress={closingFirst(() => navigation.navigate("EditReservation", { id }))}
              />
            )}
            <AppButton
              icon="swap-horizontal"
              label={t(party.tableNumbers.length > 0 ? "floorMove" : "tableChoose")}
              disabled={offline}
              onPress={() => onMove(id)}
            />
            <ExtendButton party={party} onExtended={onDone} />
            {mayLeave(party, tables.now) && (
              <AppButton
                weight={isInRoom(party) ? "filled" : "outlined"}
                label={t(isInRoom(party) ? "floorLeft" : "floorRelease")}
                disabled={offline}
                onPress={closingFirst(() => markLeft(id))}
              />
            )}
            {isAwaited && isDuring(tables.night, tables.now) && (
              <AppButton
                weight="filled"
                label={t("status_arrived")}
                disabled={offline}
                onPress={closingFirst(() => setStatus(id, "arrived"))}
              />
            )}
          </>
        )}
      </ButtonGroup>
      {/* iOS shows a second sheet only from inside the first. */}
      {isEditing && !isReservation && (
        <WalkInDetails walkIn={party} onClose={() => setEditing(false)} />
      )}
    </Box>
  );
}
