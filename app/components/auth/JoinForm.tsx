import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import type { JoinLink } from "@domain/join-link";
import { signInBody, type SignInBody } from "@domain/schemas/accounts";
import { check } from "@domain/schemas/check";
import { join } from "@/actions/join-link";
import { failureCodeOf } from "@/api/client";
import { Callout } from "@/components/common/Callout";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useTranslator } from "@/hooks/use-translator";
import { FixedEmailField } from "./AccountFields";
import { PasswordField } from "./PasswordField";
import { PasswordForm } from "./PasswordForm";

export function JoinForm({ address, email, code }: JoinLink): ReactNode {
  const t = useTranslator();
  const { form, failure, ...progress } = useCheckedForm<{ password: string }, SignInBody>({
    initial: { password: "" },
    read: ({ password }) => check(signInBody, { email, code, password }),
    send: (body) => join(address, body),
  });
  const refusal = failureCodeOf(failure);
  const isExplained = refusal === "wrong_code" || refusal === "email_in_use";
  return (
    <FormProvider {...form}>
      <PasswordForm {...progress} label={t("joinNow")} failure={isExplained ? undefined : failure}>
        <FixedEmailField email={email} />
        <PasswordField
          testID="auth-password"
          name="password"
          label={t("password")}
          isNew
          submit={progress.submit}
        />
        {isExplained && <Callout tone="alert" icon="alert-circle" text={t(`join_${refusal}`)} />}
      </PasswordForm>
    </FormProvider>
  );
}
