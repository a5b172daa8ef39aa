import type { ReactNode } from "react";
import type { ListFilter } from "@domain/day-list";
import { TABLE_TYPES } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { Chip } from "@/components/common/Chip";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { ClosedNote } from "@/components/day-list/ClosedNote";
import { NightSheetLink } from "@/components/day-list/NightSheetLink";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { TABLE_ICONS } from "@/theme/symbols";
import { NextUp } from "./NextUp";
import { ViewSwitch, type ViewChoice } from "./ViewSwitch";

interface FilterChoice {
  filter: ListFilter | undefined;
  onFilter: (filter: ListFilter | undefined) => void;
}

function FilterChips({ filter, onFilter }: FilterChoice): ReactNode {
  const t = useTranslator();
  return (
    <Box role="group" aria-label={t("filterRows")} className="flex-row flex-wrap gap-x-1">
      {(["expected", "here"] as const).map((presence) => {
        const isOn = filter?.presence === presence;
        return (
          <Chip
            key={presence}
            testID={`filter-${presence}`}
            label={t(`filter_${presence}`)}
            isOn={isOn}
            onPress={() => onFilter({ ...filter, presence: isOn ? undefined : presence })}
          />
        );
      })}
      {TABLE_TYPES.map((type) => {
        const isOn = filter?.tableType === type;
        return (
          <Chip
            key={type}
            testID={`filter-${type}`}
            iconOnly
            icon={TABLE_ICONS[type]}
            label={t(`type_${type}`)}
            isOn={isOn}
            onPress={() => onFilter({ ...filter, tableType: isOn ? undefined : type })}
          />
        );
      })}
    </Box>
  );
}

interface ListToolsProps extends FilterChoice, ViewChoice {
  date: string;
  onShowNow: () => void;
}

/** The line between the card and the rows. The chips are open for as long as there is a filter. */
export function ListTools({
  date,
  filter,
  onFilter,
  onShowNow,
  ...choice
}: ListToolsProps): ReactNode {
  const t = useTranslator();
  const isRunning = useIsRunningList(date);
  const closedNote = <ClosedNote date={date} />;
  return (
    <>
      <Box className="flex-row flex-wrap items-center justify-end">
        <Box className="shrink grow basis-[6rem]">
          {isRunning ? <NextUp onPress={onShowNow}>{closedNote}</NextUp> : closedNote}
        </Box>
        {isRunning ? (
          <Tappable
            testID="open-filter"
            aria-label={t("filterRows")}
            aria-expanded={filter !== undefined}
            onPress={() => onFilter(filter ? undefined : {})}
            className="items-center justify-center"
          >
            <AppIcon name={filter ? "close" : "filter-outline"} size="large" ink="accent" />
          </Tappable>
        ) : (
          <NightSheetLink date={date} iconOnly />
        )}
        <ViewSwitch {...choice} />
      </Box>
      {isRunning && filter && <FilterChips filter={filter} onFilter={onFilter} />}
    </>
  );
}
