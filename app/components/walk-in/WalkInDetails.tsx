import { useState, type ReactNode } from "react";
import { NAME_LENGTH } from "@domain/limits";
import type { WalkIn } from "@domain/schemas/records";
import { stayEndTime } from "@domain/tables/stays";
import { tidyLine } from "@domain/text";
import { TABLE_TYPES } from "@domain/vocabulary";
import { assignTables, markLeft } from "@/actions/parties";
import { editWalkIn, removeWalkIn } from "@/actions/walk-ins";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Confirmation } from "@/components/common/Confirmation";
import { Labelled } from "@/components/common/Labelled";
import { LinkLine } from "@/components/common/LinkLine";
import { Segments } from "@/components/common/Segments";
import { Sheet } from "@/components/common/Sheet";
import { TextField } from "@/components/common/TextField";
import { ExtendButton } from "@/components/tables/ExtendButton";
import { TableChooser } from "@/components/tables/TableSheet";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { partyNameText, tableNamesText } from "@/i18n/table-text";
import { useClock } from "@/stores/clock";
import { useSession } from "@/stores/session";
import { PartySizes } from "./PartySizes";

const STEP_TITLES = {
  size: "walkInQuestion",
  table: "tableChoose",
  delete: "walkInDeleteQuestion",
} as const;

interface WalkInDetailsProps {
  walkIn: WalkIn;
  onClose: () => void;
}

/** Each choice is saved as it is made, and a typed name whenever the host moves on from it. */
export function WalkInDetails({ walkIn, onClose }: WalkInDetailsProps): ReactNode {
  const { id, leftAt } = walkIn;
  const t = useTranslator();
  const offline = useOffline();
  const mayEdit = usePermission("editReservations");
  const venue = useSession((session) => session.venue);
  const offsets = useClock((clock) => clock.offsets);
  const [step, setStep] = useState<keyof typeof STEP_TITLES | null>(null);
  const [typedName, setTypedName] = useState<string | null>(null);
  if (!venue) return null;

  function saveName(): void {
    if (typedName !== null) void editWalkIn(id, { guestName: tidyLine(typedName) || null });
    setTypedName(null);
  }
  const thenGoTo = (next: typeof step) => (): void => {
    saveName();
    setStep(next);
  };
  const back = thenGoTo(null);
  function close(): void {
    saveName();
    onClose();
  }

  if (step && mayEdit) {
    return (
      <Sheet title={t(STEP_TITLES[step])} onClose={back}>
        {step === "size" && (
          <PartySizes
            onChoose={(partySize) => {
              void editWalkIn(id, { partySize });
              back();
            }}
          />
        )}
        {step === "table" && (
          <TableChooser
            party={walkIn}
            onChoose={(numbers) => {
              void assignTables(id, numbers);
              back();
            }}
          />
        )}
        {step === "delete" && (
          <Confirmation
            detail={t("walkInDeleteDetail")}
            label={t("delete")}
            disabled={offline}
            onPress={() => removeWalkIn(id)}
            onCancel={back}
          />
        )}
      </Sheet>
    );
  }

  const end = leftAt === null && stayEndTime(walkIn, venue, offsets);
  const isFixed = offline || !mayEdit;
  return (
    <Sheet title={partyNameText(t, walkIn)} onClose={close}>
      <AppText ink="quiet" className="-mt-2">
        {end ? `${walkIn.time}–${end}` : walkIn.time} · {t(`table_${walkIn.tableType}`)}
      </AppText>
      {mayEdit && (
        <Labelled label={t("walkInName")}>
          <TextField
            testID="walk-in-name"
            label={t("walkInName")}
            value={typedName ?? walkIn.guestName ?? ""}
            onChangeText={setTypedName}
            onSubmitEditing={saveName}
            maxLength={NAME_LENGTH.max}
            readOnly={offline}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Labelled>
      )}
      <LinkLine
        icon="people-outline"
        title={t("people", { count: walkIn.partySize })}
        disabled={isFixed}
        onPress={thenGoTo("size")}
      />
      <LinkLine
        icon="location-outline"
        title={tableNamesText(t, venue, walkIn) ?? t(mayEdit ? "tableChoose" : "tableNone")}
        disabled={isFixed}
        onPress={thenGoTo("table")}
      />
      {mayEdit && (
        <>
          <Segments
            label={t("walkInType")}
            options={TABLE_TYPES}
            value={walkIn.tableType}
            nameOf={(type) => t(`type_${type}`)}
            disabled={offline}
            onChange={(tableType) => {
              saveName();
              void editWalkIn(id, { tableType });
            }}
          />
          <ButtonGroup>
            <AppButton
              iconOnly
              icon="trash-outline"
              tone="alert"
              label={t("delete")}
              disabled={offline}
              onPress={thenGoTo("delete")}
            />
            <ExtendButton party={walkIn} />
            <AppButton
              label={t(leftAt ? "walkInBack" : "rowLeave")}
              disabled={offline}
              onPress={() => {
                close();
                void markLeft(id, leftAt === null);
              }}
            />
          </ButtonGroup>
          <AppButton weight="filled" label={t("done")} onPress={close} />
        </>
      )}
    </Sheet>
  );
}
