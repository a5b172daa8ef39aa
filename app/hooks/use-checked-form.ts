import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { RequestFailure } from "@/api/client";
import { useAttempt } from "./use-attempt";

export type Reading<Body> =
  { value: Body; problems?: undefined } | { problems: Record<string, string> };

interface FormPlan<Typed, Body> {
  initial: DefaultValues<Typed>;
  /** Turns what was typed into what is sent, by the rules that the server applies too. */
  read: (typed: Typed) => Reading<Body>;
  send: (body: Body) => Promise<unknown>;
}

export interface CheckedForm<Typed extends FieldValues, Body> {
  form: UseFormReturn<Typed, unknown, Body>;
  submit: () => void;
  isBusy: boolean;
  failure: unknown;
}

export function useCheckedForm<Typed extends FieldValues, Body>({
  initial,
  read,
  send,
}: FormPlan<Typed, Body>): CheckedForm<Typed, Body> {
  const { isBusy, failure, run } = useAttempt();
  const form = useForm<Typed, unknown, Body>({
    defaultValues: initial,
    resolver(typed) {
      const reading = read(typed);
      if (!reading.problems) return { values: reading.value, errors: {} };
      const errors = Object.entries(reading.problems).map(([field, type]) => [field, { type }]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed> };
    },
  });

  function markRefusedFields(refusal: unknown): never {
    const fields = refusal instanceof RequestFailure ? refusal.fields : {};
    for (const [field, type] of Object.entries(fields))
      form.setError(field as Path<Typed>, { type });
    throw refusal;
  }

  function submit(): void {
    if (!isBusy) void form.handleSubmit((body) => run(() => send(body).catch(markRefusedFields)))();
  }

  return { form, submit, isBusy, failure };
}
