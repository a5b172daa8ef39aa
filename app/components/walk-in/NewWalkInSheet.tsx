import { useState, type ReactNode } from "react";
import { availabilityAt } from "@domain/tables/free";
import type { TableType } from "@domain/vocabulary";
import { addWalkIn } from "@/actions/walk-ins";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Sheet } from "@/components/common/Sheet";
import { laterPart } from "@/components/shell/later-part";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { offerWalkIn, useNewWalkIn } from "@/stores/walk-in-choice";
import { PartySizes } from "./PartySizes";

const WaitSheet = laterPart("WaitSheet");

const close = (): void => offerWalkIn(null);

function SheetOfType({ tableType }: { tableType: TableType }): ReactNode {
  const t = useTranslator();
  const [isQueueing, setQueueing] = useState(false);
  const tables = useNightTables(useRunningNight());
  if (!tables) return null;
  const type = t(`type_${tableType}`);
  const { free, nextFree } = availabilityAt(tables, tables.now)[tableType];

  function seat(partySize: number): void {
    close();
    addWalkIn({ tableType, partySize });
  }

  return (
    <Sheet title={t("walkInTitle", { type })} onClose={close}>
      {free <= 0 && (
        <Callout
          tone="over"
          icon="hourglass-outline"
          text={nextFree ? t("walkInFreeFrom", { time: nextFree.time }) : t("walkInNoneFree")}
        >
          <AppButton
            testID="offer-waitlist"
            weight="filled"
            label={t("waitAdd")}
            onPress={() => setQueueing(true)}
          />
        </Callout>
      )}
      <AppText weight="strong" ink="quiet">
        {t(free > 0 ? "walkInQuestion" : "waitSeatAnyway")}
      </AppText>
      <PartySizes onChoose={seat} />
      {isQueueing && <WaitSheet tableType={tableType} onClose={close} />}
    </Sheet>
  );
}

/** Seats a party by its size alone. With nothing free it offers the waitlist, and still seats. */
export function NewWalkInSheet(): ReactNode {
  const tableType = useNewWalkIn((choice) => choice.tableType);
  return tableType && <SheetOfType tableType={tableType} />;
}
