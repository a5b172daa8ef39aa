import { useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { passwordChangeBody, type PasswordChangeBody } from "@domain/schemas/accounts";
import { check } from "@domain/schemas/check";
import { authRequests } from "@/api/auth";
import { failureCodeOf } from "@/api/client";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Panel } from "@/components/common/Panel";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { FixedEmailField } from "./AccountFields";
import { PasswordField } from "./PasswordField";
import { PasswordForm } from "./PasswordForm";

function Fields({ email, onChanged }: { email: string; onChanged: () => void }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const { form, failure, ...progress } = useCheckedForm<PasswordChangeBody, PasswordChangeBody>({
    initial: { password: "", newPassword: "" },
    read: (typed) => check(passwordChangeBody, typed),
    send: (body) => authRequests.replaceOwnPassword(body).then(onChanged),
  });
  const isUnsure = failureCodeOf(failure) === "unreachable";
  return (
    <FormProvider {...form}>
      <PasswordForm
        {...progress}
        label={t("replaceOwnPassword")}
        failure={isUnsure ? undefined : failure}
        disabled={offline}
      >
        <FixedEmailField email={email} />
        <PasswordField name="password" label={t("presentPassword")} submit={progress.submit} />
        <PasswordField name="newPassword" label={t("newPassword")} isNew submit={progress.submit} />
        <AppText size="label" ink="quiet">
          {t("changePasswordHint")}
        </AppText>
        {isUnsure && <Callout tone="over" icon="warning" text={t("passwordUnsure")} />}
      </PasswordForm>
    </FormProvider>
  );
}

/** The form goes once it is sent, which is how a password manager learns that it worked. */
export function NewPasswordForm({ email }: { email: string }): ReactNode {
  const t = useTranslator();
  const [isChanged, setChanged] = useState(false);
  return (
    <Panel title={t("password")}>
      {isChanged ? (
        <Callout tone="good" icon="checkmark-circle" text={t("passwordChanged")} />
      ) : (
        <Fields email={email} onChanged={() => setChanged(true)} />
      )}
    </Panel>
  );
}
