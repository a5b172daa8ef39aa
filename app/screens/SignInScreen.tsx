import { useEffect, useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { signInBody } from "@domain/schemas/accounts";
import { openJoinLink } from "@/actions/join-link";
import { signIn } from "@/actions/session";
import { failureCodeOf } from "@/api/client";
import { AccountFields } from "@/components/auth/AccountFields";
import { SUBMITS_ITSELF } from "@/components/auth/FormElement";
import { PasswordForm } from "@/components/auth/PasswordForm";
import { PasteLinkButton } from "@/components/auth/PasteLinkButton";
import { WelcomeMark } from "@/components/auth/WelcomeMark";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { FormTextField } from "@/components/common/FormTextField";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { LanguageChoice } from "@/components/settings/DeviceSettings";
import { useAccountForm } from "@/hooks/use-account-form";
import { useSignUpOffer } from "@/hooks/use-sign-up-offer";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { CAN_CHOOSE_SERVER } from "@/services/server-default";
import { useSession } from "@/stores/session";

export function SignInScreen({ navigation }: StackProps<"SignIn">): ReactNode {
  const t = useTranslator();
  const wasEnded = useSession((session) => session.wasEnded);
  const [hasCode, setHasCode] = useState(false);
  const { form, ...progress } = useAccountForm(signInBody, { code: "" }, (address, body) =>
    signIn(address, { ...body, code: body.code || undefined })
  );
  const { getValues, subscribe } = form;
  // Only a finished address is asked, so no half-typed host hears from this phone.
  const [address, setAddress] = useState(() => getValues("address"));
  const offersSignUp = useSignUpOffer(address);
  if (failureCodeOf(progress.failure) === "code_required" && !hasCode) setHasCode(true);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void Object.values(values).some(openJoinLink),
      }),
    [subscribe]
  );

  return (
    <FormProvider {...form}>
      <ScrollingPage title={t("signIn")}>
        <WelcomeMark text={t("signInLead")} />
        {wasEnded && (
          <Callout tone="over" icon="log-out-outline" text={t("failure_unauthenticated")} />
        )}
        {CAN_CHOOSE_SERVER && <PasteLinkButton />}
        <Panel>
          <PasswordForm {...progress} label={t("signIn")}>
            <AccountFields
              isNewPassword={hasCode}
              submit={progress.submit}
              onAddressLeft={() => setAddress(getValues("address"))}
            />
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
                onSubmitEditing={SUBMITS_ITSELF ? undefined : progress.submit}
              />
            )}
          </PasswordForm>
          {!hasCode && (
            <AppButton weight="bare" label={t("haveCode")} onPress={() => setHasCode(true)} />
          )}
        </Panel>
        {offersSignUp && (
          <AppButton
            label={t("toSignUp")}
            onPress={() =>
              navigation.navigate(
                "SignUp",
                CAN_CHOOSE_SERVER ? { address: getValues("address") } : undefined
              )
            }
          />
        )}
        <LanguageChoice />
      </ScrollingPage>
    </FormProvider>
  );
}
