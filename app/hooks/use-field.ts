import { useController, type RefCallBack } from "react-hook-form";
import { fieldProblemText } from "@/i18n/problem-text";
import { useTranslator } from "./use-translator";

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  problem?: string;
  disabled?: boolean;
}

/** One field of the surrounding form. `attach` lets the form focus it when it is wrong. */
export function useField<Value = string>(
  name: string
): BoundField<Value> & { attach: RefCallBack } {
  const t = useTranslator();
  const { field, fieldState } = useController({ name });
  const problem = fieldState.error && fieldProblemText(t, name, fieldState.error.type);
  const { value, onChange, ref: attach, disabled } = field;
  return { value, onChange, attach, problem, disabled };
}
