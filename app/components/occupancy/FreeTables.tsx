import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { CAPACITY_FIELD, type DayOccupancy } from "@domain/occupancy";
import { availabilityAt } from "@domain/tables/free";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { freeText } from "@/i18n/occupancy-text";
import { offerWalkIn } from "@/stores/walk-in-choice";
import { WASHES } from "@/theme/tones";
import { NamedCounts, TypeCount } from "./TypeCount";

const SHAPE = "grow basis-[4.5rem] items-center justify-center rounded-field";

interface FreeAnswerProps extends PropsWithChildren {
  type: TableType;
  text: string;
  isFree: boolean;
  /** Nobody can be seated at a type that the venue lacks, or wait for it. */
  exists: boolean;
}

function FreeAnswer({ type, text, isFree, exists, children }: FreeAnswerProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const maySeat = usePermission("editReservations") && exists;
  const tone = isFree ? "good" : "quiet";
  const shared = { testID: `free-${type}`, "aria-label": `${t(`type_${type}`)}: ${text}` };
  const answer = (
    <Box className="max-w-full flex-row items-center gap-0.5">
      {maySeat && isFree && !offline && <AppIcon name="walk-outline" ink={tone} />}
      <AppText
        size="label"
        weight={isFree ? "heavy" : "strong"}
        ink={isFree ? tone : "plain"}
        className="shrink text-center"
      >
        {text}
      </AppText>
    </Box>
  );
  if (!maySeat) {
    return (
      <Box {...shared} accessible role="group" className={clsx(SHAPE, WASHES[tone], "py-[3px]")}>
        {children}
        {answer}
      </Box>
    );
  }
  return (
    <Tappable
      {...shared}
      accessibilityHint={t("freeWalkInHint")}
      disabled={offline}
      onPress={() => offerWalkIn(type)}
      className={clsx(SHAPE, offline ? "border border-divider" : WASHES[tone])}
    >
      {children}
      {answer}
    </Tappable>
  );
}

/** Each type's answer by the clock, which is also its button for a walk-in. */
export function FreeTables({ counts }: { counts?: DayOccupancy["byType"] }): ReactNode {
  const t = useTranslator();
  const tables = useNightTables(useRunningNight());
  if (!tables) return counts && <NamedCounts byType={counts} />;
  const answers = availabilityAt(tables, tables.now);
  return (
    <Box className={clsx("flex-row flex-wrap gap-y-1", counts ? "gap-x-1" : "gap-x-2.5")}>
      {TABLE_TYPES.map((type) => (
        <FreeAnswer
          key={type}
          type={type}
          text={freeText(t, answers[type])}
          isFree={answers[type].free > 0}
          exists={tables.venue[CAPACITY_FIELD[type]] > 0}
        >
          {counts && <TypeCount type={type} load={counts[type]} />}
        </FreeAnswer>
      ))}
    </Box>
  );
}
