import type { PropsWithChildren, ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { FailureNote } from "@/components/common/FailureNote";
import { FormElement, SUBMITS_ITSELF } from "./FormElement";

interface PasswordFormProps extends PropsWithChildren {
  label: string;
  submit: () => void;
  isBusy: boolean;
  failure: unknown;
  disabled?: boolean;
}

/** The fields and the one button of a form that password managers fill and save. */
export function PasswordForm({
  submit,
  failure,
  children,
  ...button
}: PasswordFormProps): ReactNode {
  return (
    <FormElement onSubmit={submit}>
      {children}
      <FailureNote failure={failure} />
      <AppButton
        testID="auth-submit"
        weight="filled"
        onPress={() => SUBMITS_ITSELF || submit()}
        {...button}
      />
    </FormElement>
  );
}
