import { clsx } from "clsx";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useGrowingField } from "@/hooks/use-growing-field";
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

export function TextField({ label, problem, className, ref, ...input }: TextFieldProps): ReactNode {
  const { quiet } = useShades();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current!, []);
  useGrowingField(field, input.value);
  return (
    <TextInput
      ref={field}
      aria-label={label}
      aria-invalid={problem !== undefined}
      placeholderTextColor={quiet}
      className={clsx(fieldLook(problem), input.readOnly && "opacity-60", className)}
      {...input}
    />
  );
}
