import { useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { signInBody } from "@domain/schemas/accounts";
import { failureCodeOf } from "@/api/client";
import { AccountFields } from "@/components/auth/AccountFields";
import { WelcomeMark } from "@/components/auth/WelcomeMark";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { FailureNote } from "@/components/common/FailureNote";
import { FormTextField } from "@/components/common/FormTextField";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { LanguageChoice } from "@/components/settings/DeviceSettings";
import { useAccountForm } from "@/hooks/use-account-form";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { useSession } from "@/stores/session";
import { signIn } from "@/actions/session";

export function SignInScreen({ navigation }: StackProps<"SignIn">): ReactNode {
  const t = useTranslator();
  const wasEnded = useSession((session) => session.wasEnded);
  const [hasCode, setHasCode] = useState(false);
  const { form, submit, isBusy, failure } = useAccountForm(
    signInBody,
    { code: "" },
    (address, body) => signIn(address, { ...body, code: body.code || undefined })
  );
  if (failureCodeOf(failure) === "code_required" && !hasCode) setHasCode(true);

  return (
    <FormProvider {...form}>
      <ScrollingPage title={t("signIn")}>
        <WelcomeMark text={t("signInLead")} />
        {wasEnded && (
          <Callout tone="over" icon="log-out-outline" text={t("failure_unauthenticated")} />
        )}
        <Panel>
          <AccountFields isNewPassword={hasCode} onSubmit={submit} />
          {hasCode && (
            <FormTextField
              testID="auth-code"
              name="code"
              label={t("code")}
              hint={t("codeHint")}
              autoFocus
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="one-time-code"
              onSubmitEditing={submit}
            />
          )}
          <FailureNote failure={failure} />
          {!hasCode && (
            <AppButton weight="bare" label={t("haveCode")} onPress={() => setHasCode(true)} />
          )}
          <AppButton
            testID="auth-submit"
            weight="filled"
            label={t("signIn")}
            isBusy={isBusy}
            onPress={submit}
          />
        </Panel>
        <AppButton label={t("toSignUp")} onPress={() => navigation.navigate("SignUp")} />
        <LanguageChoice />
      </ScrollingPage>
    </FormProvider>
  );
}
