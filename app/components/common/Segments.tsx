import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Box } from "./Elements";
import { Labelled } from "./Labelled";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

interface SegmentsProps<Value> {
  label: string;
  hint?: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  nameOf: (option: Value) => string;
  detailOf?: (option: Value) => ReactNode;
  disabled?: boolean;
}

export function Segments<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
  nameOf,
  detailOf,
  disabled,
}: SegmentsProps<Value>): ReactNode {
  return (
    <Labelled label={label} hint={hint}>
      <Box
        role="radiogroup"
        aria-label={label}
        className={clsx("flex-row flex-wrap gap-1.5", disabled && "opacity-40")}
      >
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            disabled={disabled}
            onPress={() => onChange(option)}
            className={clsx(
              "grow basis-[5.25rem] items-center justify-center rounded-field border px-1 py-1.5",
              option === value ? "border-accent-ink bg-accent-wash" : "border-divider bg-well"
            )}
          >
            <AppText
              weight="strong"
              ink={option === value ? "accent" : "plain"}
              className="text-center"
            >
              {nameOf(option)}
            </AppText>
            {detailOf?.(option)}
          </Tappable>
        ))}
      </Box>
    </Labelled>
  );
}
