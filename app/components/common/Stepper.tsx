import type { ReactNode, Ref } from "react";
import { type TextInput } from "react-native";
import type { Bounds } from "@domain/limits";
import { countOf } from "@domain/text";
import type { BoundField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";
import { AppButton } from "./AppButton";
import { Box } from "./Elements";
import { TextField } from "./TextField";
import { Labelled } from "./Labelled";

interface StepperProps extends BoundField<string> {
  label: string;
  bounds: Bounds;
  attach?: Ref<TextInput>;
}

export function Stepper({
  label,
  value,
  onChange,
  problem,
  bounds,
  disabled,
  attach,
}: StepperProps): ReactNode {
  const t = useTranslator();
  const count = countOf(value) || 0;
  const step = (by: number): void =>
    onChange(String(Math.min(bounds.max, Math.max(bounds.min, count + by))));
  return (
    <Labelled inline label={label} problem={problem}>
      <Box className="flex-row gap-1.5">
        <AppButton
          iconOnly
          icon="remove"
          label={t("decrease", { label })}
          disabled={disabled || count <= bounds.min}
          onPress={() => step(-1)}
        />
        <TextField
          ref={attach}
          label={label}
          problem={problem}
          value={value}
          onChangeText={onChange}
          readOnly={disabled}
          inputMode="numeric"
          selectTextOnFocus
          className="min-w-[4rem] text-center web:w-[4rem]"
        />
        <AppButton
          iconOnly
          icon="add"
          label={t("increase", { label })}
          disabled={disabled || count >= bounds.max}
          onPress={() => step(1)}
        />
      </Box>
    </Labelled>
  );
}
