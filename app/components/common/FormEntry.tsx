import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useField } from "@/hooks/use-field";
import { Entry, type EntryProps } from "./Entry";
import { Labelled } from "./Labelled";

interface FormEntryProps extends EntryProps {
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

export function FormEntry({ name, hint, next, ...entry }: FormEntryProps): ReactNode {
  const { setFocus } = useFormContext();
  const { value, onChange, attach, problem } = useField(name);
  return (
    <Labelled label={entry.label} hint={hint} problem={problem}>
      <Entry
        ref={attach}
        value={value}
        onChangeText={onChange}
        problem={problem}
        {...(next && {
          enterKeyHint: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => setFocus(next),
        })}
        {...entry}
      />
    </Labelled>
  );
}
