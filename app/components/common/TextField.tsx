import { clsx } from "clsx";
import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useShades } from "@/hooks/use-scheme";

export interface TextFieldProps extends TextInputProps {
  label: string;
  problem?: string;
  ref?: Ref<TextInput>;
}

// Safari zooms the page on a field whose text is under 16 px.
export const fieldLook = (problem?: string): string =>
  clsx(
    "min-h-touch rounded-field border bg-well px-3 py-2 font-regular text-field text-ink",
    problem ? "border-alert-ink" : "border-divider"
  );

export function TextField({ label, problem, className, ...input }: TextFieldProps): ReactNode {
  const { quiet } = useShades();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={problem !== undefined}
      placeholderTextColor={quiet}
      className={clsx(fieldLook(problem), className)}
      {...input}
    />
  );
}
