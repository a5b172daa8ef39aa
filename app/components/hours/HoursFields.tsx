import type { ReactNode } from "react";
import { closesAfterOpening, type Hours } from "@domain/hours";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { AppText } from "@/components/common/AppText";
import { DayField, QuarterHourField } from "@/components/reservation/WhenPickers";
import type { BoundField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";

export const EVENING_HOURS: Hours = { opens: "18:00", closes: "02:00" };

export const hoursText = ({ opens, closes }: Hours): string => `${opens}–${closes}`;

export function HoursFields({ value, onChange }: BoundField<Hours>): ReactNode {
  const t = useTranslator();
  const problem = closesAfterOpening(value) ? undefined : t("hoursOrder");
  const field = (name: keyof Hours, label: string): ReactNode => (
    <Box className="grow basis-[6rem]">
      <Labelled label={label}>
        <QuarterHourField
          label={label}
          value={value[name]}
          onChange={(time) => onChange({ ...value, [name]: time })}
          problem={name === "closes" ? problem : undefined}
        />
      </Labelled>
    </Box>
  );
  return (
    <Box className="gap-1">
      <Box className="flex-row flex-wrap gap-2">
        {field("opens", t("hoursOpens"))}
        {field("closes", t("hoursCloses"))}
      </Box>
      <AppText role={problem ? "alert" : undefined} size="label" ink={problem ? "alert" : "quiet"}>
        {problem ?? t("hoursNightHint")}
      </AppText>
    </Box>
  );
}

export function HoursDateField(field: BoundField<string> & { label: string }): ReactNode {
  return (
    <Labelled label={field.label} problem={field.problem}>
      <DayField {...field} />
    </Labelled>
  );
}
