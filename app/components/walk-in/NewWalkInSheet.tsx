import { useState, type ReactNode } from "react";
import type { TypeAvailability } from "@domain/tables/free";
import type { TableType } from "@domain/vocabulary";
import { addWalkIn } from "@/actions/walk-ins";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Sheet } from "@/components/common/Sheet";
import { laterPart } from "@/components/shell/later-part";
import { useTranslator } from "@/hooks/use-translator";
import { PartySizes } from "./PartySizes";

const WaitSheet = laterPart("WaitSheet");

interface NewWalkInSheetProps {
  tableType: TableType;
  answer: TypeAvailability;
  onClose: () => void;
}

/** Seats a party by its size alone. With nothing free it offers the waitlist, and still seats. */
export function NewWalkInSheet({ tableType, answer, onClose }: NewWalkInSheetProps): ReactNode {
  const t = useTranslator();
  const [isQueueing, setQueueing] = useState(false);
  const type = t(`type_${tableType}`);
  const { free, nextFree } = answer;

  function seat(partySize: number): void {
    onClose();
    addWalkIn({ tableType, partySize });
  }

  return (
    <Sheet title={t("walkInTitle", { type })} onClose={onClose}>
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
      {isQueueing && <WaitSheet tableType={tableType} onClose={onClose} />}
    </Sheet>
  );
}
