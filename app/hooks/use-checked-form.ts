import { useEffect } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { RequestFailure } from "@/utils/request-failure";
import { useAttempt } from "./use-attempt";

export type Reading<Body> =
  { value: Body; problems?: undefined } | { problems: Record<string, string> };

interface FormRules<Typed, Body> {
  initial: DefaultValues<Typed>;
  /** Turns what was typed into what is sent, by the rules that the server applies too. */
  read: (typed: Typed) => Reading<Body>;
}

interface FormProgress<Typed extends FieldValues, Body> {
  form: UseFormReturn<Typed, unknown, Body>;
  isBusy: boolean;
  failure: unknown;
}

export interface CheckedForm<Typed extends FieldValues, Body> extends FormProgress<Typed, Body> {
  submit: () => void;
}

interface LockingForm<Typed extends FieldValues, Body> extends FormProgress<Typed, Body> {
  /** Locks the fields while the write runs, and marks those that the server refuses. */
  attempt: (write: () => Promise<unknown>) => Promise<void>;
}

/** For a form that has something to ask between checking and sending. */
export function useLockingForm<Typed extends FieldValues, Body>({
  initial,
  read,
}: FormRules<Typed, Body>): LockingForm<Typed, Body> {
  const { isBusy, failure, run } = useAttempt();
  const form = useForm<Typed, unknown, Body>({
    defaultValues: initial,
    disabled: isBusy,
    resolver(typed) {
      const reading = read(typed);
      if (!reading.problems) return { values: reading.value, errors: {} };
      const errors = Object.entries(reading.problems).map(([field, type]) => [field, { type }]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed> };
    },
  });

  // The library checks only the field that changed, but a date can also mend a time.
  const { subscribe, getValues, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const fields = Object.keys(getValues()) as Path<Typed>[];
          const wrong = fields.filter((field) => field !== name && getFieldState(field).invalid);
          if (name && wrong.length > 0) void trigger(wrong);
        },
      }),
    [subscribe, getValues, getFieldState, trigger]
  );

  function markRefusedFields(refusal: unknown): never {
    const fields = refusal instanceof RequestFailure ? refusal.fields : {};
    for (const [field, type] of Object.entries(fields))
      form.setError(field as Path<Typed>, { type });
    throw refusal;
  }

  return { form, isBusy, failure, attempt: (write) => run(() => write().catch(markRefusedFields)) };
}

export function useCheckedForm<Typed extends FieldValues, Body>({
  send,
  ...rules
}: FormRules<Typed, Body> & { send: (body: Body) => Promise<unknown> }): CheckedForm<Typed, Body> {
  const { form, attempt, isBusy, failure } = useLockingForm(rules);
  function submit(): void {
    if (!isBusy) void form.handleSubmit((body) => attempt(() => send(body)))();
  }
  return { form, submit, isBusy, failure };
}
