import type { ReactNode } from "react";
import type { DayOccupancy, TableLoad } from "@domain/occupancy";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { tablesText } from "@/i18n/occupancy-text";
import { TABLE_ICONS } from "@/theme/symbols";

/** A type's count of the day, as the brief card has it. */
export function TypeCount({ type, load }: { type: TableType; load: TableLoad }): ReactNode {
  const ink = load.over > 0 ? "over" : undefined;
  return (
    <Box className="flex-row flex-wrap items-center justify-center gap-x-0.5">
      <AppIcon name={TABLE_ICONS[type]} size="small" ink={ink} />
      <AppText testID={`occupancy-${type}`} figure weight="heavy" ink={ink}>
        {tablesText(load)}
      </AppText>
      {ink && <AppIcon name="warning" size="tiny" ink={ink} />}
    </Box>
  );
}

/** For a day that has no answers by the clock, whose place the names take. */
export function NamedCounts({ byType }: Pick<DayOccupancy, "byType">): ReactNode {
  const t = useTranslator();
  return (
    <Box className="flex-row flex-wrap gap-1">
      {TABLE_TYPES.map((type) => (
        <Box key={type} className="grow basis-[4.5rem] items-center pt-0.5">
          <TypeCount type={type} load={byType[type]} />
          <AppText size="caption" ink="quiet">
            {t(`type_${type}`)}
          </AppText>
        </Box>
      ))}
    </Box>
  );
}
