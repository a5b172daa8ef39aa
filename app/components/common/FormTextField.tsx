import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useField } from "@/hooks/use-field";
import { TextField, type TextFieldProps } from "./TextField";
import { Labelled } from "./Labelled";

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  hint?: string;
  /** The field that the keyboard's return key leads to. */
  next?: string;
  onTyped?: () => void;
}

export const EMAIL_KEYBOARD = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export function FormTextField({
  name,
  hint,
  next,
  onTyped,
  ...field
}: FormTextFieldProps): ReactNode {
  const { setFocus } = useFormContext();
  const { value, onChange, attach, problem, disabled } = useField(name);
  function type(text: string): void {
    onChange(text);
    onTyped?.();
  }
  return (
    <Labelled label={field.label} hint={hint} problem={problem}>
      <TextField
        ref={attach}
        value={value}
        onChangeText={type}
        problem={problem}
        readOnly={disabled}
        {...(next && {
          enterKeyHint: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => setFocus(next),
        })}
        {...field}
      />
    </Labelled>
  );
}
