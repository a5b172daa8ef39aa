import type { ReactNode } from "react";
import { NIGHT_TIMES } from "@domain/nights";
import { fieldLook } from "@/components/common/TextField";
import { useIsFirstDraw } from "@/hooks/use-first-draw";
import type { WhenPickerProps } from "./WhenPickers";

function controlOf({ label, value, onChange, problem, disabled }: WhenPickerProps): object {
  return {
    "aria-label": label,
    "aria-invalid": problem !== undefined,
    className: `${fieldLook(problem)} w-full`,
    value,
    disabled,
    onChange: ({ target }: { target: { value: string } }) => onChange(target.value),
  };
}

export function DayField(field: WhenPickerProps): ReactNode {
  return <input type="date" {...controlOf(field)} />;
}

// A browser's time field follows the device's 12-hour setting, and most ignore the step.
export function QuarterHourField(field: WhenPickerProps): ReactNode {
  const times = useIsFirstDraw() ? [field.value] : NIGHT_TIMES;
  return (
    <select {...controlOf(field)}>
      {times.map((time) => (
        <option key={time}>{time}</option>
      ))}
    </select>
  );
}
