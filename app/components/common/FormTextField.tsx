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
}

export const EMAIL_KEYBOARD = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export function FormTextField({ name, hint, next, ...field }: FormTextFieldProps): ReactNode {
  const { setFocus } = useFormContext();
  const { value, onChange, attach, problem, disabled } = useField(name);
  return (
    <Labelled label={field.label} hint={hint} problem={problem}>
      <TextField
        ref={attach}
        value={value}
        onChangeText={onChange}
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
