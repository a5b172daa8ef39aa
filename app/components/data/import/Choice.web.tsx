import type { ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { fieldLook } from "@/components/common/TextField";

interface ChoiceProps {
  label: string;
  detail?: string;
  value: string;
  options: [value: string, name: string][];
  onChange: (value: string) => void;
}

export function Choice({ label, detail, value, options, onChange }: ChoiceProps): ReactNode {
  return (
    <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Box className="shrink grow basis-[7rem]">
        <AppText weight="strong">{label}</AppText>
        {detail && (
          <AppText size="label" ink="quiet" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </Box>
      <select
        aria-label={label}
        className={`${fieldLook()} w-[12rem] max-w-full`}
        value={value}
        onChange={({ target }) => onChange(target.value)}
      >
        {options.map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </Box>
  );
}
