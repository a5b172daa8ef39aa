import type { ReactNode } from "react";
import { monthOf, shiftMonth, type DayRange } from "@domain/days";
import type { FieldProblems } from "@domain/errors";
import { EARLIEST_DATE } from "@domain/files/vocabulary";
import { YEARS_AHEAD } from "@domain/limits";
import { periodOf } from "@domain/review";
import { Chip } from "@/components/common/Chip";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { fieldLook } from "@/components/common/TextField";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";

interface RangeFieldsProps {
  range: DayRange;
  problems?: FieldProblems;
  onChange: (range: DayRange) => void;
}

export function RangeFields({ range, problems, onChange }: RangeFieldsProps): ReactNode {
  const t = useTranslator();
  const today = useClock((clock) => clock.today);
  const lastBookable = shiftMonth(today, 12 * YEARS_AHEAD);
  const presets = [
    ["month", monthOf(today)],
    ["lastMonth", monthOf(shiftMonth(today, -1))],
    ["year", periodOf("year", today)],
    ["coming", { from: today, to: lastBookable }],
    ["all", { from: EARLIEST_DATE, to: lastBookable }],
  ] as const;

  function fieldOf(end: keyof DayRange, label: string): ReactNode {
    const code = problems?.[end];
    const problem = code && t(code === "before_from" ? "exportBeforeFrom" : "exportNeedsDate");
    return (
      <Box className="shrink grow basis-[9.5rem]">
        <Labelled label={label} problem={problem}>
          <input
            type="date"
            aria-label={label}
            aria-invalid={problem !== undefined}
            className={`${fieldLook(problem)} w-full`}
            value={range[end]}
            onChange={({ target }) => onChange({ ...range, [end]: target.value })}
          />
        </Labelled>
      </Box>
    );
  }

  return (
    <>
      <Box className="flex-row flex-wrap gap-x-1.5">
        {presets.map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`exportRange_${name}`)}
            isOn={preset.from === range.from && preset.to === range.to}
            onPress={() => onChange(preset)}
          />
        ))}
      </Box>
      <Box className="flex-row flex-wrap gap-3">
        {fieldOf("from", t("exportFrom"))}
        {fieldOf("to", t("exportTo"))}
      </Box>
    </>
  );
}
