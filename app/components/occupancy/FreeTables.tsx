import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { availabilityAt } from "@domain/tables/free";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { NewWalkInSheet } from "@/components/walk-in/NewWalkInSheet";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { freeText } from "@/i18n/occupancy-text";
import { WASHES } from "@/theme/tones";

const SHAPE = "grow basis-[5rem] flex-row items-center justify-center gap-0.5 rounded-field px-1";

interface FreeAnswerProps {
  type: TableType;
  text: string;
  isFree: boolean;
  onPress: (type: TableType) => void;
}

function FreeAnswer({ type, text, isFree, onPress }: FreeAnswerProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const maySeat = usePermission("editReservations");
  const tone = isFree ? "good" : "quiet";
  const shared = { testID: `free-${type}`, "aria-label": `${t(`type_${type}`)}: ${text}` };
  const answer = (
    <AppText
      size="label"
      weight="heavy"
      ink={isFree ? tone : "plain"}
      className="shrink text-center"
    >
      {text}
    </AppText>
  );
  if (!maySeat) {
    return (
      <Box {...shared} accessible role="group" className={clsx(SHAPE, WASHES[tone], "py-1")}>
        {answer}
      </Box>
    );
  }
  return (
    <Tappable
      {...shared}
      accessibilityHint={t("freeWalkInHint")}
      disabled={offline}
      onPress={() => onPress(type)}
      className={clsx(SHAPE, offline ? "border border-divider" : WASHES[tone])}
    >
      {isFree && !offline && <AppIcon name="walk-outline" ink={tone} />}
      {answer}
    </Tappable>
  );
}

/** Each type's answer by the clock, which is also its button for a walk-in. */
export function FreeTables(): ReactNode {
  const t = useTranslator();
  const tables = useNightTables(useRunningNight());
  const [chosen, choose] = useState<TableType | null>(null);
  if (!tables) return null;
  const answers = availabilityAt(tables, tables.now);
  return (
    <Box className="flex-row flex-wrap gap-x-2.5 gap-y-1">
      {TABLE_TYPES.map((type) => (
        <FreeAnswer
          key={type}
          type={type}
          text={freeText(t, answers[type])}
          isFree={answers[type].free > 0}
          onPress={choose}
        />
      ))}
      {chosen && (
        <NewWalkInSheet tableType={chosen} answer={answers[chosen]} onClose={() => choose(null)} />
      )}
    </Box>
  );
}
